import {describe, expect, it} from 'vitest';
import type {SourceStay} from '../../src/booking-sources/booking-source.types';
import {signInHost} from '../support/factories';
import {
  createSourceProperty,
  createSourceStay,
  FakeBookingSource,
} from '../support/fake-booking-source';
import {useTestServer} from '../support/test-server';
import {connectFakeAccount} from '../sync/sync-fixtures';

const source = new FakeBookingSource();
const server = useTestServer(() => ({bookingSources: [source]}));

// In progress at the clock's start, 2030-06-10 12:00 UTC.
const INPUT = {
  guestFirstName: 'Noor',
  arrivalDate: '2030-06-09',
  arrivalTime: '15:00',
  departureDate: '2030-06-12',
  departureTime: '11:00',
};
const CHECKOUT = '2030-06-12T09:00:00.000Z';

async function connectProperty(
  stays: SourceStay[] = [],
  timeZone: string | null = 'Europe/Paris',
) {
  const {account, connection} = await connectFakeAccount(server, source, {
    properties: [createSourceProperty({timeZone})],
    stays,
  });
  const {id: propertyId} = await connection.findProperty();
  const createStay = (changes = {}) =>
    connection.request('POST', `/properties/${propertyId}/manual-stays`, {
      ...INPUT,
      ...changes,
    });
  return {account, connection, propertyId, createStay};
}

async function createStayInProgress() {
  const {account, connection, propertyId, createStay} = await connectProperty();
  const path = `/manual-stays/${(await createStay()).body.id}`;
  return {account, connection, propertyId, path};
}

describe('creating a manual stay', () => {
  it("reads its times in the property's zone", async () => {
    const {createStay} = await connectProperty();

    const response = await createStay();

    expect(response.body).toMatchObject({
      guestFirstName: 'Noor',
      isManual: true,
      arrivalAt: '2030-06-09T13:00:00.000Z',
      checkoutAt: CHECKOUT,
    });
  });

  it('stores a blank name as none', async () => {
    const {createStay} = await connectProperty();

    expect(
      (await createStay({guestFirstName: '  '})).body.guestFirstName,
    ).toBeNull();
  });

  it('gives it a run at its checkout', async () => {
    const {connection} = await createStayInProgress();
    await connection.linkTv();

    server.clock.setNow(CHECKOUT);

    expect(await connection.listRuns()).toMatchObject([{startedAt: CHECKOUT}]);
  });

  it.each([
    {code: 'departureBeforeArrival', changes: {arrivalDate: '2030-06-13'}},
    {code: 'departureInPast', changes: {departureDate: '2030-06-10'}},
    {code: 'invalidInput', changes: {departureDate: '2030-06-31'}},
    {code: 'stayOverlaps', changes: {departureDate: '2030-06-21'}},
  ])('is refused with $code', async ({code, changes}) => {
    const {connection, createStay} = await connectProperty([
      createSourceStay('2030-06-20', '2030-06-22'),
    ]);

    const response = await createStay(changes);

    expect(response.body.code).toBe(code);
    expect(await connection.listReservations()).toHaveLength(1);
  });

  it('is refused without a time zone', async () => {
    const {connection, createStay} = await connectProperty([], null);

    expect((await createStay()).body.code).toBe('timeZoneMissing');
    expect(await connection.listReservations()).toEqual([]);
  });

  it('lets it end at the next arrival', async () => {
    const {createStay} = await connectProperty([
      createSourceStay('2030-06-12', '2030-06-14'),
    ]);

    expect((await createStay({departureTime: '15:00'})).status).toBe(201);
  });

  it('stores one stay when the request is sent twice at once', async () => {
    const {connection, createStay} = await connectProperty();

    await Promise.all([createStay(), createStay()]);

    expect(await connection.listReservations()).toHaveLength(1);
  });
});

describe('a manual stay', () => {
  it('can be extended', async () => {
    const {connection, path} = await createStayInProgress();

    await connection.request('PUT', path, {
      ...INPUT,
      departureDate: '2030-06-13',
    });

    expect(await connection.listCheckouts()).toEqual([
      '2030-06-13T09:00:00.000Z',
    ]);
  });

  it('can be renamed after a sync imported an overlapping stay', async () => {
    const {account, connection, path} = await createStayInProgress();
    account.stays = [createSourceStay('2030-06-11', '2030-06-14')];
    await connection.sync();

    const response = await connection.request('PUT', path, {
      ...INPUT,
      guestFirstName: 'Nora',
    });

    expect(response.body.guestFirstName).toBe('Nora');
  });

  it.each([
    {code: 'stayStarted', now: '2030-06-10T12:00:00Z'},
    {code: 'stayEnded', now: CHECKOUT},
  ])('cannot move to a future period at $now: $code', async ({code, now}) => {
    const {connection, path} = await createStayInProgress();
    server.clock.setNow(now);

    const response = await connection.request('PUT', path, {
      ...INPUT,
      arrivalDate: '2030-06-20',
      departureDate: '2030-06-22',
    });

    expect(response.body.code).toBe(code);
    expect(await connection.listCheckouts()).toEqual([CHECKOUT]);
  });

  it('starts a run when it is cancelled in progress', async () => {
    const {connection, path} = await createStayInProgress();
    await connection.linkTv();
    server.clock.advance({hours: 1});

    await connection.request('DELETE', path);

    expect(await connection.listRuns()).toMatchObject([
      {startedAt: '2030-06-10T13:00:00.000Z'},
    ]);
  });

  it('is untouched by syncs that list an overlapping stay instead', async () => {
    const {account, connection} = await createStayInProgress();
    const [manualStay] = await connection.listReservations();
    account.stays = [createSourceStay('2030-06-10', '2030-06-14')];

    for (let syncIndex = 0; syncIndex < 4; syncIndex++) {
      server.clock.advance({hours: 1});
      await connection.sync();
    }

    expect(await connection.listReservations()).toContainEqual(manualStay);
  });

  it.each(['PUT', 'DELETE'])(
    'of another host gives 404 to %s',
    async method => {
      const {connection, path} = await createStayInProgress();
      const {token} = await signInHost(server);

      const response = await server.request(method, path, {
        token,
        body: {...INPUT, departureDate: '2030-06-13'},
      });

      expect(response.status).toBe(404);
      expect(await connection.listCheckouts()).toEqual([CHECKOUT]);
    },
  );
});

describe('an imported stay', () => {
  it('cannot be cancelled as a manual one', async () => {
    const {connection} = await connectProperty([
      createSourceStay('2030-06-09', '2030-06-12'),
    ]);
    const [{id}] = await connection.listReservations();

    const response = await connection.request('DELETE', `/manual-stays/${id}`);

    expect(response.status).toBe(404);
    expect(await connection.listCheckouts()).toEqual([CHECKOUT]);
  });
});
