import {beforeEach, describe, expect, it} from 'vitest';
import {FakeBookingSource} from '../support/fake-booking-source';
import {useTestServer} from '../support/test-server';
import {type Operation, OPERATIONS} from './api-operations';
import {createTenant, readAllRows, type Tenant} from './tenant';
import {getValidBody, getValidPath, getValidToken} from './valid-requests';

const PROTECTED_OPERATIONS = OPERATIONS.filter(
  ({caller}) => caller !== 'anyone',
);
const RESOURCE_OPERATIONS = PROTECTED_OPERATIONS.filter(
  ({id, path}) =>
    path.includes('{id}') || ['previewLink', 'linkDevice'].includes(id),
);
const LIST_OPERATIONS = OPERATIONS.filter(({queryNames}) =>
  queryNames.includes('cursor'),
);
/** Their own test files cover the success of the routes that stream or take a file. */
const NON_JSON_OPERATION_IDS = ['streamDeviceEvents', 'uploadPropertyPhoto'];

const source = new FakeBookingSource();
const server = useTestServer(() => ({bookingSources: [source]}));
let owner: Tenant;

beforeEach(async () => {
  owner = await createTenant(server, source);
});

function requestOwnerResource(operation: Operation, token: string | undefined) {
  return server.request(operation.method, getValidPath(operation, owner), {
    token,
    body: getValidBody(operation, owner),
  });
}

it('has exactly these public routes', () => {
  const publicIds = OPERATIONS.filter(({caller}) => caller === 'anyone').map(
    ({id}) => id,
  );

  expect(publicIds.sort()).toEqual([
    'getHealth',
    'receiveWebhook',
    'registerDevice',
    'requestMagicLink',
    'verifyMagicLink',
  ]);
});

it.each([
  ['no token', () => undefined],
  ['an unknown token', () => 'unknown'],
  [
    'the token of the other kind of caller',
    ({caller}: Operation) =>
      caller === 'host' ? owner.device.token : owner.host.token,
  ],
])('answers every other route with 401 for %s', async (_name, getToken) => {
  const rowsBefore = await readAllRows(server);

  for (const operation of PROTECTED_OPERATIONS) {
    const {body} = await requestOwnerResource(operation, getToken(operation));
    expect
      .soft(body, operation.id)
      .toMatchObject({statusCode: 401, code: 'unauthorized'});
  }

  expect(await readAllRows(server)).toEqual(rowsBefore);
});

describe('the resources of a host', () => {
  it.each(
    RESOURCE_OPERATIONS.filter(({id}) => !NON_JSON_OPERATION_IDS.includes(id)),
  )('accept $id from their owner', async operation => {
    const response = await requestOwnerResource(
      operation,
      getValidToken(operation, owner),
    );

    expect(response.status, JSON.stringify(response.body)).toBeLessThan(300);
  });

  it.each(RESOURCE_OPERATIONS)(
    'answer $id from another $caller with 404',
    async operation => {
      const other = await createTenant(server, source);
      const rowsBefore = await readAllRows(server);

      const response = await requestOwnerResource(
        operation,
        getValidToken(operation, other),
      );

      expect(response.status).toBe(404);
      expect(await readAllRows(server)).toEqual(rowsBefore);
    },
  );

  it.each(LIST_OPERATIONS)(
    'are absent from $id of another host',
    async operation => {
      const other = await createTenant(server, source);
      const [ownerItem] = (
        await requestOwnerResource(operation, owner.host.token)
      ).body.items;

      const {body} = await requestOwnerResource(operation, other.host.token);

      expect(body.items).toHaveLength(1);
      expect(body.items[0].id).not.toBe(ownerItem.id);
    },
  );

  it.each([
    [
      'a connection filter',
      (other: Tenant) =>
        server.request(
          'GET',
          `/properties?connectionId=${owner.connection.id}`,
          other.host,
        ),
    ],
    [
      'a property filter',
      (other: Tenant) =>
        server.request(
          'GET',
          `/runs?propertyId=${owner.property.id}`,
          other.host,
        ),
    ],
    [
      'the active stay of a TV',
      (other: Tenant) =>
        server.request(
          'GET',
          `/devices/${other.device.id}/schedule?activeStayId=${owner.stay.id}`,
          other.device,
        ),
    ],
  ])('are not revealed through %s', async (_name, sendRequest) => {
    const {body} = await sendRequest(await createTenant(server, source));

    expect(JSON.stringify(body)).not.toMatch(
      new RegExp(`${owner.property.id}|${owner.stay.id}`),
    );
  });

  it("ignore another TV's override of their stay", async () => {
    const other = await createTenant(server, source);
    const rowsBefore = await readAllRows(server);
    const body = getValidBody(
      OPERATIONS.find(({id}) => id === 'createOverride')!,
      owner,
    );

    const response = await server.request(
      'POST',
      `/devices/${other.device.id}/override`,
      {token: other.device.token, body},
    );

    expect(response.status).toBe(404);
    expect(await readAllRows(server)).toEqual(rowsBefore);
  });
});
