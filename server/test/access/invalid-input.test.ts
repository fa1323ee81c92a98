import {beforeEach, expect, it} from 'vitest';
import {RateLimit} from '../../src/rate-limits/rate-limit.entity';
import {FakeBookingSource} from '../support/fake-booking-source';
import type {RequestOptions} from '../support/test-instance';
import {useTestServer} from '../support/test-server';
import {type Operation, OPERATIONS} from './api-operations';
import {createTenant, readAllRows, type Tenant} from './tenant';
import {getValidBody, getValidPath, getValidToken} from './valid-requests';

const JSON_OPERATIONS = OPERATIONS.filter(({hasJsonBody}) => hasJsonBody);
const OVERSIZED_BODY = JSON.stringify({text: 'a'.repeat(300_000)});
const UNEXPECTED_VALUES = [
  undefined,
  null,
  true,
  -1,
  1.5,
  1e30,
  '',
  'a'.repeat(5000),
  '0000-01-01T00:00:00Z',
  '2999-12-31T23:59:59Z',
  '2030-02-30',
  [],
  [null],
  [[]],
  {},
  {constructor: null},
];
const UNEXPECTED_QUERY_VALUES = [
  '',
  '%00',
  '%ff',
  '-1',
  '1e30',
  'a'.repeat(5000),
  ...['null', '["\\u0000"]', '["0000-01-01T00:00:00Z", 1]'].map(json =>
    Buffer.from(json).toString('base64url'),
  ),
];

const source = new FakeBookingSource();
const server = useTestServer(() => ({bookingSources: [source]}));
let tenant: Tenant;

beforeEach(async () => {
  tenant = await createTenant(server, source);
});

function sendRequest(
  operation: Operation,
  options: RequestOptions,
  path = getValidPath(operation, tenant),
) {
  return server.request(operation.method, path, {
    token: getValidToken(operation, tenant),
    ...options,
  });
}

/** Returns one copy of `body` for each field, at any depth, with that field set to `value`. */
function replaceEachField(body: object, value: unknown): object[] {
  return Object.entries(body).flatMap(([key, child]) => {
    const replacements = [
      value,
      ...(typeof child === 'object' && child !== null
        ? replaceEachField(child, value)
        : []),
    ];
    return replacements.map(replacement =>
      Object.assign(structuredClone(body), {[key]: replacement}),
    );
  });
}

it.each([
  ['an oversized body', {body: OVERSIZED_BODY}, 'payloadTooLarge'],
  ['truncated JSON', {body: '{"name":'}, 'invalidInput'],
  ['an empty body', {body: ''}, 'invalidInput'],
  ['a JSON array', {body: '[]'}, 'invalidInput'],
  ['a JSON string', {body: '"text"'}, 'invalidInput'],
  [
    'deep nesting',
    {body: `{"name":${'['.repeat(10_000)}${']'.repeat(10_000)}}`},
    'invalidInput',
  ],
  [
    'an XML body',
    {body: '<name/>', headers: {'content-type': 'application/xml'}},
    'unsupportedMediaType',
  ],
])(
  'refuses %s on every route that takes JSON',
  async (_name, options, expectedCode) => {
    const rowsBefore = await readAllRows(server);

    for (const operation of JSON_OPERATIONS) {
      expect
        .soft((await sendRequest(operation, options)).body.code, operation.id)
        .toBe(expectedCode);
    }

    expect(await readAllRows(server)).toEqual(rowsBefore);
  },
);

it.each([
  ['a NUL character', 'a\0b'],
  ['an unpaired surrogate', 'a\ud800b'],
])('refuses %s in every field', async (_name, text) => {
  const rowsBefore = await readAllRows(server);

  for (const operation of JSON_OPERATIONS) {
    for (const body of replaceEachField(
      getValidBody(operation, tenant),
      text,
    )) {
      expect
        .soft((await sendRequest(operation, {body})).body.code, operation.id)
        .toBe('invalidInput');
    }
  }

  expect(await readAllRows(server)).toEqual(rowsBefore);
});

it.each(JSON_OPERATIONS)(
  'answers no unexpected field value of $id with a server error',
  async operation => {
    const bodies = UNEXPECTED_VALUES.flatMap(value =>
      replaceEachField(getValidBody(operation, tenant), value),
    );

    for (const body of bodies) {
      const {status} = await sendRequest(operation, {body});
      expect.soft(status, JSON.stringify(body).slice(0, 400)).toBeLessThan(500);
      // A rate limit would otherwise answer before the value reaches the service.
      await server.dataSource.manager.deleteAll(RateLimit);
    }
  },
);

it.each(OPERATIONS.filter(({queryNames}) => queryNames.length > 0))(
  'answers no unexpected query of $id with a server error',
  async operation => {
    const queries = operation.queryNames.flatMap(name => [
      ...UNEXPECTED_QUERY_VALUES.map(value => `${name}=${value}`),
      `${name}=1&${name}=2`,
    ]);

    for (const query of queries) {
      const {status} = await sendRequest(
        operation,
        {},
        `${getValidPath(operation, tenant)}?${query}`,
      );
      expect.soft([200, 400], query.slice(0, 100)).toContain(status);
    }
  },
);

it.each([
  ['a word', 'undefined'],
  ['a NUL character', '%00'],
  ['invalid percent-encoding', '%zz'],
  ['5,000 characters', 'a'.repeat(5000)],
])(
  'refuses %s as the path parameter of every route',
  async (_name, parameter) => {
    for (const operation of OPERATIONS.filter(({path}) => path.includes('{'))) {
      const response = await sendRequest(
        operation,
        {body: getValidBody(operation, tenant)},
        operation.path.replace(/\{\w+\}/, parameter),
      );
      expect
        .soft(['invalidInput', 'notFound'], operation.id)
        .toContain(response.body.code);
    }
  },
);

it.each([
  ['JSON', {body: {photo: 'text'}}],
  [
    'multipart without a boundary',
    {body: 'text', headers: {'content-type': 'multipart/form-data'}},
  ],
  [
    'truncated multipart',
    {
      body: '--x\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\nabc',
      headers: {'content-type': 'multipart/form-data; boundary=x'},
    },
  ],
])('refuses %s as a photo upload', async (_name, options) => {
  const response = await sendRequest(
    OPERATIONS.find(({id}) => id === 'uploadPropertyPhoto')!,
    options,
  );

  expect(response.status).toBe(400);
});
