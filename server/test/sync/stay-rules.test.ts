import {describe, expect, it} from 'vitest';
import type {SourceStay} from '../../src/booking-sources/booking-source.types';
import {
  createSourceProperty,
  createSourceStay,
  FakeBookingSource,
} from '../support/fake-booking-source';
import {TEST_START_TIME, useTestServer} from '../support/test-server';
import {
  connectFakeAccount,
  readRowVersions,
  runDueSyncs,
} from './sync-fixtures';

const source = new FakeBookingSource();
const server = useTestServer(() => ({bookingSources: [source]}));

// The clock starts on 2030-06-10 at 12:00 UTC.
const CURRENT_STAY = createSourceStay('2030-06-08', '2030-06-12');
const CURRENT_CHECKOUT = '2030-06-12T11:00:00.000Z';
const FUTURE_STAY = createSourceStay('2030-06-20', '2030-06-22');

async function connectStays(...stays: SourceStay[]) {
  const {account, connection} = await connectFakeAccount(server, source, {
    stays,
  });
  const syncStays = (...nextStays: SourceStay[]) => {
    account.stays = nextStays;
    return connection.sync();
  };
  return {account, connection, syncStays};
}

function createMateoStay(arrivalDate: string, departureDate: string) {
  return createSourceStay(arrivalDate, departureDate, {
    externalId: 'b',
    guestFirstName: 'Mateo',
  });
}

describe('a reported stay', () => {
  it.each(['cancelled', 'checkedOut'] as const)(
    'ends at once when it is %s in mid-stay',
    async status => {
      const {connection, syncStays} = await connectStays(CURRENT_STAY);
      await connection.linkTv();
      server.clock.advance({hours: 1});

      await syncStays({...CURRENT_STAY, status});

      expect(await connection.listRuns()).toMatchObject([
        {startedAt: '2030-06-10T13:00:00.000Z'},
      ]);
    },
  );

  it('starts no run when it is cancelled before arrival', async () => {
    const nextStay = createMateoStay('2030-06-12', '2030-06-14');
    const {connection, syncStays} = await connectStays(CURRENT_STAY, nextStay);
    await connection.linkTv();

    await syncStays(CURRENT_STAY, {...nextStay, status: 'cancelled'});

    expect(await connection.listRuns()).toEqual([]);
    expect(await connection.getPropertyDetail()).toMatchObject({
      currentStay: {guestFirstName: 'Ana'},
      upcomingStays: [],
    });
  });

  it('keeps its end when later syncs repeat the cancellation', async () => {
    const {connection, syncStays} = await connectStays(CURRENT_STAY);
    await syncStays({...CURRENT_STAY, status: 'cancelled'});
    server.clock.advance({hours: 1});

    await connection.sync();

    expect(await connection.listCheckouts()).toEqual([TEST_START_TIME]);
  });

  it('resumes when the source confirms it again', async () => {
    const {connection, syncStays} = await connectStays(CURRENT_STAY);
    await syncStays({...CURRENT_STAY, status: 'cancelled'});
    server.clock.advance({minutes: 5});

    await syncStays(CURRENT_STAY);

    expect(await connection.listReservations()).toMatchObject([
      {status: 'confirmed', checkoutAt: new Date(CURRENT_CHECKOUT)},
    ]);
  });

  it('does not take the TVs from a later stay when the source confirms it again', async () => {
    const mateoStay = createMateoStay('2030-06-10', '2030-06-11');
    const {connection, syncStays} = await connectStays(CURRENT_STAY);
    await syncStays({...CURRENT_STAY, status: 'cancelled'}, mateoStay);
    server.clock.setNow('2030-06-10T18:00:00Z');

    await syncStays(CURRENT_STAY, mateoStay);

    expect(
      (await connection.getPropertyDetail()).currentStay.guestFirstName,
    ).toBe('Mateo');
  });

  it('resumes when it is extended after its departure', async () => {
    const {connection, syncStays} = await connectStays(CURRENT_STAY);
    server.clock.setNow('2030-06-12T11:30:00Z');

    await syncStays(createSourceStay('2030-06-08', '2030-06-13'));

    expect(await connection.listCheckouts()).toEqual([
      '2030-06-13T11:00:00.000Z',
    ]);
  });

  it('ends at once when its departure moves into the past', async () => {
    const {connection, syncStays} = await connectStays(CURRENT_STAY);
    await connection.linkTv();
    server.clock.advance({hours: 1});

    await syncStays(createSourceStay('2030-06-08', '2030-06-10'));

    expect(await connection.listRuns()).toHaveLength(1);
  });

  it('arrives at the front-desk check-in', async () => {
    const stay = createSourceStay('2030-06-10', '2030-06-12');
    const {connection, syncStays} = await connectStays(stay);

    await syncStays({...stay, checkedInAt: '2030-06-10T11:58:00Z'});

    expect((await connection.getPropertyDetail()).currentStay.arrivalAt).toBe(
      '2030-06-10T11:58:00.000Z',
    );
  });

  it('ends, and is booked anew, when its arrival moves to a future day', async () => {
    const {connection, syncStays} = await connectStays(CURRENT_STAY);
    server.clock.advance({hours: 1});

    await syncStays(createSourceStay('2030-06-11', '2030-06-12'));
    await connection.sync();

    expect(await connection.listCheckouts()).toEqual([
      '2030-06-10T13:00:00.000Z',
      CURRENT_CHECKOUT,
    ]);
  });

  it('continues when its arrival is corrected to a later day that has passed', async () => {
    const {connection, syncStays} = await connectStays(CURRENT_STAY);

    await syncStays(createSourceStay('2030-06-09', '2030-06-12'));

    expect(await connection.listCheckouts()).toEqual([CURRENT_CHECKOUT]);
  });

  it('continues when its arrival moves to later on the same day', async () => {
    const stay = createSourceStay('2030-06-10', '2030-06-12', {
      arrival: {date: '2030-06-10', time: '10:00'},
    });
    const {connection, syncStays} = await connectStays(stay);

    await syncStays({...stay, arrival: {date: '2030-06-10', time: '18:00'}});

    expect((await connection.getPropertyDetail()).currentStay).toMatchObject({
      checkoutAt: CURRENT_CHECKOUT,
    });
  });

  it('is unchanged by an unknown status', async () => {
    const {connection, syncStays} = await connectStays(FUTURE_STAY);
    const versions = await readRowVersions(server, 'reservation');

    await syncStays({...FUTURE_STAY, status: 'unknown'});

    expect(await readRowVersions(server, 'reservation')).toEqual(versions);
    expect(await connection.listReservations()).toHaveLength(1);
  });

  it('waits for the stay that started, although its own arrival is earlier', async () => {
    const {connection, syncStays} = await connectStays(CURRENT_STAY);
    server.clock.advance({hours: 1});

    await syncStays(CURRENT_STAY, createMateoStay('2030-06-07', '2030-06-14'));

    expect(await connection.getPropertyDetail()).toMatchObject({
      currentStay: {guestFirstName: 'Ana', checkoutAt: CURRENT_CHECKOUT},
      upcomingStays: [{guestFirstName: 'Mateo', arrivalAt: CURRENT_CHECKOUT}],
    });
  });

  it('is not imported when it has already ended', async () => {
    const {connection} = await connectStays(
      createSourceStay('2030-06-08', '2030-06-10'),
    );

    expect(await connection.listReservations()).toEqual([]);
  });

  it('does not get its purged name back', async () => {
    const {connection} = await connectStays(CURRENT_STAY);
    server.clock.setNow('2030-06-13T11:01:00Z');
    await runDueSyncs(server);

    await connection.sync();

    expect(await connection.listReservations()).toMatchObject([
      {guestFirstName: null},
    ]);
  });

  it("keeps the host's late checkout while the source's departure is the same", async () => {
    const {connection, syncStays} = await connectStays(CURRENT_STAY);
    const [{id}] = await connection.listReservations();
    await connection.request('PUT', `/reservations/${id}/late-checkout`, {
      checkoutAt: '2030-06-12T14:00:00Z',
    });
    server.clock.setNow('2030-06-12T12:00:00Z');

    await syncStays({...CURRENT_STAY, guestFirstName: 'Anna'});

    expect(await connection.listCheckouts()).toEqual([
      '2030-06-12T14:00:00.000Z',
    ]);
  });
});

describe('a missing stay', () => {
  it('is never dropped once it has started', async () => {
    const {connection, syncStays} = await connectStays(CURRENT_STAY);

    for (let syncIndex = 0; syncIndex < 4; syncIndex++) {
      server.clock.advance({hours: 1});
      await syncStays();
    }

    expect(await connection.listCheckouts()).toEqual([CURRENT_CHECKOUT]);
  });

  it.each([
    {outcome: 'dropped', syncMinutes: [0, 30, 60], status: 'cancelled'},
    {outcome: 'kept', syncMinutes: [0, 1, 2, 59], status: 'confirmed'},
    {outcome: 'kept', syncMinutes: [0, 120], status: 'confirmed'},
  ])(
    'that has not started is $outcome after syncs at minutes $syncMinutes',
    async ({syncMinutes, status}) => {
      const {connection, syncStays} = await connectStays(FUTURE_STAY);

      for (const minutes of syncMinutes) {
        server.clock.setNow(TEST_START_TIME);
        server.clock.advance({minutes});
        await syncStays();
      }

      expect(await connection.listReservations()).toMatchObject([{status}]);
    },
  );

  it('is counted from zero after it reappears', async () => {
    const {connection, syncStays} = await connectStays(FUTURE_STAY);
    await syncStays();
    await syncStays();
    await syncStays(FUTURE_STAY);
    server.clock.advance({hours: 2});

    await syncStays();

    expect(await connection.listReservations()).toMatchObject([
      {status: 'confirmed'},
    ]);
  });

  it('ends when an overlapping stay arrives, and not before', async () => {
    const {connection, syncStays} = await connectStays(CURRENT_STAY);

    await syncStays(createMateoStay('2030-06-11', '2030-06-14'));

    expect(await connection.listCheckouts()).toEqual([
      '2030-06-11T15:00:00.000Z',
      '2030-06-14T11:00:00.000Z',
    ]);
  });

  it('gets its departure back when the overlapping stay is cancelled', async () => {
    const mateoStay = createMateoStay('2030-06-11', '2030-06-14');
    const {connection, syncStays} = await connectStays(CURRENT_STAY);
    await syncStays(mateoStay);

    await syncStays({...mateoStay, status: 'cancelled'});

    expect((await connection.getPropertyDetail()).currentStay.checkoutAt).toBe(
      CURRENT_CHECKOUT,
    );
  });

  it('is not ended by an overlapping stay that was signed out', async () => {
    const {connection, syncStays} = await connectStays(CURRENT_STAY);
    const {id, currentStay} = await connection.getPropertyDetail();
    await connection.request('POST', `/properties/${id}/sign-out`, {
      reservationId: currentStay.id,
    });
    server.clock.setNow('2030-06-10T16:00:00Z');
    await syncStays(CURRENT_STAY, createMateoStay('2030-06-10', '2030-06-14'));

    await syncStays(CURRENT_STAY);

    expect(
      (await connection.getPropertyDetail()).currentStay.guestFirstName,
    ).toBe('Mateo');
  });

  it('is not ended while an unidentified record could be that stay', async () => {
    const {account, connection, syncStays} = await connectStays(CURRENT_STAY);
    account.skippedRecords = [
      {recordType: 'stay', recordId: null, invalidFields: ['id']},
    ];

    await syncStays(createMateoStay('2030-06-09', '2030-06-14'));

    expect(
      (await connection.getPropertyDetail()).currentStay.guestFirstName,
    ).toBe('Ana');
  });
});

describe('a property', () => {
  it('keeps its TVs and is flagged when it disappears from the source', async () => {
    const {account, connection} = await connectStays();
    await connection.linkTv();
    account.properties = [];

    await connection.sync();

    expect(await connection.getPropertyDetail()).toMatchObject({
      deviceCount: 1,
      problems: ['missingFromSource'],
    });
  });

  it('loses the flag when it returns', async () => {
    const {account, connection} = await connectStays();
    account.properties = [];
    await connection.sync();
    account.properties = [createSourceProperty()];

    await connection.sync();

    expect((await connection.getPropertyDetail()).problems).toEqual([]);
  });

  it('is not flagged when its record is malformed', async () => {
    const {account, connection} = await connectStays();
    account.properties = [];
    account.skippedRecords = [
      {recordType: 'property', recordId: 'loft', invalidFields: ['name']},
    ];

    await connection.sync();

    expect((await connection.getPropertyDetail()).problems).toEqual([]);
  });

  it("reschedules its stays when the source's checkout time changes", async () => {
    const {account, connection} = await connectStays(CURRENT_STAY);
    account.properties = [createSourceProperty({defaultCheckoutTime: '12:30'})];

    await connection.sync();

    expect(await connection.listCheckouts()).toEqual([
      '2030-06-12T12:30:00.000Z',
    ]);
  });

  it('keeps its time zone when the source stops giving one', async () => {
    const {account, connection} = await connectStays(CURRENT_STAY);
    account.properties = [createSourceProperty({timeZone: null})];

    await connection.sync();

    expect((await connection.findProperty()).timeZone).toBe('UTC');
  });
});

describe("the host's time settings", () => {
  it('reschedule the stays without a sync', async () => {
    const {connection} = await connectStays(
      CURRENT_STAY,
      createMateoStay('2030-06-20', '2030-06-22'),
    );
    const {id} = await connection.findProperty();

    await connection.request('PATCH', `/properties/${id}`, {
      timeZone: 'America/New_York',
    });

    expect(await connection.listCheckouts()).toEqual([
      '2030-06-12T15:00:00.000Z',
      '2030-06-22T15:00:00.000Z',
    ]);
  });

  it('survive a sync', async () => {
    const {connection} = await connectStays(CURRENT_STAY);
    const {id} = await connection.findProperty();
    await connection.request('PATCH', `/properties/${id}`, {
      defaultCheckoutTime: '10:00',
    });

    await connection.sync();

    expect(await connection.listCheckouts()).toEqual([
      '2030-06-12T10:00:00.000Z',
    ]);
  });

  it('keep a late checkout', async () => {
    const {connection} = await connectStays(CURRENT_STAY);
    const [{id, propertyId}] = await connection.listReservations();
    await connection.request('PUT', `/reservations/${id}/late-checkout`, {
      checkoutAt: '2030-06-12T14:00:00Z',
    });

    await connection.request('PATCH', `/properties/${propertyId}`, {
      defaultCheckoutTime: '10:00',
    });

    expect(await connection.listCheckouts()).toEqual([
      '2030-06-12T14:00:00.000Z',
    ]);
  });

  it('are refused when they would end the stay in progress', async () => {
    const {connection} = await connectStays(CURRENT_STAY);
    const {id} = await connection.findProperty();
    server.clock.setNow('2030-06-12T10:30:00Z');

    const response = await connection.request('PATCH', `/properties/${id}`, {
      defaultCheckoutTime: '10:00',
    });

    expect(response.body.code).toBe('wouldEndCurrentStay');
    expect(await connection.listCheckouts()).toEqual([CURRENT_CHECKOUT]);
    expect((await connection.findProperty()).defaultCheckoutTime).toBe('11:00');
  });

  it('import the stays that waited for a time zone', async () => {
    const {connection} = await connectFakeAccount(server, source, {
      properties: [createSourceProperty({timeZone: null})],
      stays: [CURRENT_STAY],
    });
    const {id} = await connection.findProperty();

    await connection.request('PATCH', `/properties/${id}`, {
      timeZone: 'Europe/Paris',
    });
    await runDueSyncs(server);

    expect(await connection.listCheckouts()).toEqual([
      '2030-06-12T09:00:00.000Z',
    ]);
  });
});
