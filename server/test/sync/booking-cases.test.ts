import {describe, expect, it} from 'vitest';
import type {BookingSource} from '../../src/booking-sources/booking-source.types';
import {FakeApaleoServer} from '../booking-sources/fakes/fake-apaleo-server';
import {FakeCloudbedsServer} from '../booking-sources/fakes/fake-cloudbeds-server';
import {FakeGuestyServer} from '../booking-sources/fakes/fake-guesty-server';
import {FakeHostawayServer} from '../booking-sources/fakes/fake-hostaway-server';
import {
  createCalendar,
  FakeIcalServer,
} from '../booking-sources/fakes/fake-ical-server';
import type {FakeProviderServer} from '../booking-sources/fakes/fake-provider-server';
import {signInHost} from '../support/factories';
import {useTestServer} from '../support/test-server';
import {
  connectProvider,
  createConnectionInput,
  readRowVersions,
  startProvider,
} from './sync-fixtures';

const sources: BookingSource[] = [];
const server = useTestServer(() => ({bookingSources: sources}));

/** Connects one unit in UTC with Ana's booking 1, and links a TV. */
async function connectBooking(
  provider: FakeProviderServer,
  now: string,
  arrivalDate: string,
  departureDate: string,
) {
  server.clock.setNow(now);
  await startProvider(sources, provider);
  provider.addUnit({id: 1, timeZone: 'UTC'});
  provider.addBooking({id: 1, unitId: 1, arrivalDate, departureDate});
  const connection = await connectProvider(server, provider);
  return {provider, connection, tv: await connection.linkTv()};
}

function connectMarchBooking(
  provider: FakeProviderServer = new FakeIcalServer(),
) {
  return connectBooking(
    provider,
    '2027-03-05T12:00:00Z',
    '2027-03-04',
    '2027-03-07',
  );
}

function serveEvent(
  feed: FakeProviderServer,
  productId: string,
  summary: string,
  startDate: string,
  endDate: string,
) {
  const event = [
    `UID:${startDate}`,
    `DTSTART;VALUE=DATE:${startDate}`,
    `DTEND;VALUE=DATE:${endDate}`,
    `SUMMARY:${summary}`,
  ];
  feed.replyOverride = {status: 200, body: createCalendar([event], productId)};
}

describe('a read without the stay in progress', () => {
  it.each([
    {
      name: 'status 500',
      Provider: FakeHostawayServer,
      reply: {status: 500, body: {}},
    },
    {
      name: 'an HTML body from an API',
      Provider: FakeHostawayServer,
      reply: {status: 200, body: '<html>Maintenance</html>'},
    },
    {
      name: 'an HTML body from a feed',
      Provider: FakeIcalServer,
      reply: {status: 200, body: '<html>Maintenance</html>'},
    },
    {
      name: 'success: false',
      Provider: FakeCloudbedsServer,
      reply: {status: 200, body: {success: false}},
    },
    {
      name: 'a calendar without events',
      Provider: FakeIcalServer,
      reply: {status: 200, body: createCalendar([])},
    },
  ])(
    'changes no schedule and starts no run: $name',
    async ({Provider, reply}) => {
      const {provider, connection, tv} = await connectMarchBooking(
        new Provider(),
      );
      const {stays} = await tv.getSchedule();
      provider.replyOverride = reply;

      await connection.sync();

      expect(stays).toHaveLength(1);
      expect((await tv.getSchedule()).stays).toEqual(stays);
      expect(await connection.listRuns()).toEqual([]);
    },
  );
});

describe('a feed', () => {
  it('keeps one stay when its UID and departure change', async () => {
    const {provider, connection} = await connectMarchBooking();
    const [{id}] = await connection.listReservations();
    provider.removeBooking(1);
    provider.addBooking({
      id: 2,
      unitId: 1,
      arrivalDate: '2027-03-04',
      departureDate: '2027-03-08',
    });

    await connection.sync();

    expect(await connection.listReservations()).toMatchObject([
      {id, checkoutAt: new Date('2027-03-08T11:00:00Z')},
    ]);
    expect(await connection.listRuns()).toEqual([]);
  });

  it('resumes the same stay when a late extension has a new UID', async () => {
    const {provider, connection} = await connectMarchBooking();
    const [{id}] = await connection.listReservations();
    provider.removeBooking(1);
    provider.addBooking({
      id: 2,
      unitId: 1,
      arrivalDate: '2027-03-04',
      departureDate: '2027-03-08',
    });
    server.clock.setNow('2027-03-07T11:30:00Z');

    await connection.sync();

    expect(await connection.listReservations()).toMatchObject([
      {id, checkoutAt: new Date('2027-03-08T11:00:00Z')},
    ]);
  });

  it.each([
    {firstName: 'Ana', hasCurrentStay: false},
    {firstName: null, hasCurrentStay: true},
  ])(
    'after a sign-out, hasCurrentStay is $hasCurrentStay for a new UID named $firstName',
    async ({firstName, hasCurrentStay}) => {
      const {provider, connection} = await connectMarchBooking();
      const [{id, propertyId}] = await connection.listReservations();
      await connection.request('POST', `/properties/${propertyId}/sign-out`, {
        reservationId: id,
      });
      provider.removeBooking(1);
      provider.addBooking({
        id: 2,
        unitId: 1,
        firstName,
        arrivalDate: '2027-03-04',
        departureDate: '2027-03-07',
      });
      server.clock.advance({hours: 1});

      await connection.sync();

      expect((await connection.getPropertyDetail()).currentStay !== null).toBe(
        hasCurrentStay,
      );
    },
  );

  it('signs the guest out when a new UID with the same arrival has another name', async () => {
    const {provider, connection} = await connectMarchBooking();
    provider.removeBooking(1);
    provider.addBooking({
      id: 2,
      unitId: 1,
      firstName: 'Mateo',
      arrivalDate: '2027-03-04',
      departureDate: '2027-03-08',
    });
    server.clock.advance({hours: 1});

    await connection.sync();

    expect(
      (await connection.getPropertyDetail()).currentStay.guestFirstName,
    ).toBe('Mateo');
    expect(await connection.listRuns()).toHaveLength(1);
  });

  it('keeps one stay, with the run on the new date, when both dates change', async () => {
    const {provider, connection} = await connectBooking(
      new FakeIcalServer(),
      '2027-06-20T12:00:00Z',
      '2027-06-24',
      '2027-06-28',
    );
    provider.updateBooking(1, {
      arrivalDate: '2027-06-23',
      departureDate: '2027-06-27',
    });

    await connection.sync();
    server.clock.setNow('2027-06-27T11:00:00Z');

    expect(await connection.listReservations()).toHaveLength(1);
    expect(await connection.listRuns()).toMatchObject([
      {startedAt: '2027-06-27T11:00:00.000Z'},
    ]);
  });

  it('has no run on the old date after an extension in mid-stay', async () => {
    const {provider, connection, tv} = await connectBooking(
      new FakeIcalServer(),
      '2027-05-11T12:00:00Z',
      '2027-05-09',
      '2027-05-12',
    );
    provider.updateBooking(1, {departureDate: '2027-05-15'});

    await connection.sync();
    server.clock.setNow('2027-05-12T11:00:00Z');

    expect(await connection.listRuns()).toEqual([]);
    expect((await tv.getSchedule()).stays).toMatchObject([
      {checkoutAt: '2027-05-15T11:00:00.000Z'},
    ]);
  });

  it('imports no stay from a block that moves daily', async () => {
    const feed = await startProvider(sources, new FakeIcalServer());
    const productId = '-//Airbnb Inc//Hosting Calendar 1.0//EN';
    serveEvent(
      feed,
      productId,
      'Airbnb (Not available)',
      '20300610',
      '20300611',
    );
    const connection = await connectProvider(server, feed);
    serveEvent(
      feed,
      productId,
      'Airbnb (Not available)',
      '20300611',
      '20300612',
    );
    server.clock.advance({days: 1});

    expect((await connection.sync()).status).toBe('ok');
    expect(await connection.listReservations()).toEqual([]);
  });

  it('from Booking.com fails the connection test as unsupported', async () => {
    const feed = await startProvider(sources, new FakeIcalServer());
    serveEvent(
      feed,
      '-//admin.booking.com\\\\\\, b.v.//NONSGML v1.0//EN',
      'CLOSED - Not available',
      '20300610',
      '20300611',
    );
    const {token} = await signInHost(server);

    const response = await server.request('POST', '/connections/test', {
      token,
      body: createConnectionInput(feed),
    });

    expect(response.body).toMatchObject({
      isOk: false,
      failure: 'feedUnsupported',
    });
  });

  it('has a run between two consecutive guests of the same name', async () => {
    const {provider, connection} = await connectBooking(
      new FakeIcalServer(),
      '2027-03-05T12:00:00Z',
      '2027-03-01',
      '2027-03-08',
    );
    provider.addBooking({
      id: 2,
      unitId: 1,
      arrivalDate: '2027-03-08',
      departureDate: '2027-03-15',
    });

    await connection.sync();
    server.clock.setNow('2027-03-08T11:00:00Z');

    expect(await connection.listReservations()).toHaveLength(2);
    expect(await connection.listRuns()).toMatchObject([
      {startedAt: '2027-03-08T11:00:00.000Z'},
    ]);
  });
});

describe('times', () => {
  it('ignores another notation of the same departure instant', async () => {
    const {provider, connection} = await connectMarchBooking(
      new FakeApaleoServer(),
    );
    provider.updateBooking(1, {
      overrides: {departure: '2027-03-07T11:00:00+01:00'},
    });
    await connection.sync();
    const versions = await readRowVersions(server, 'reservation');
    provider.updateBooking(1, {overrides: {departure: '2027-03-07T10:00:00Z'}});

    const events = await connection.collectHostEvents(() => connection.sync());

    expect(events).toEqual([]);
    expect(await readRowVersions(server, 'reservation')).toEqual(versions);
    expect(await connection.listReservations()).toMatchObject([
      {status: 'confirmed', checkoutAt: new Date('2027-03-07T10:00:00Z')},
    ]);
  });

  it('leaves 25 hours from 11:00 to 11:00 across the end of daylight saving time', async () => {
    server.clock.setNow('2027-11-06T11:00:00-04:00');
    const hostaway = await startProvider(sources, new FakeHostawayServer());
    hostaway.addUnit({id: 1, timeZone: 'America/New_York'});
    hostaway.addBooking({
      id: 1,
      unitId: 1,
      arrivalDate: '2027-11-04',
      departureDate: '2027-11-07',
    });
    const tv = await (await connectProvider(server, hostaway)).linkTv();

    const schedule = await tv.getSchedule();

    expect(schedule).toMatchObject({
      serverTime: '2027-11-06T15:00:00.000Z',
      stays: [{checkoutAt: '2027-11-07T16:00:00.000Z'}],
    });
  });

  it("reads Guesty's local time marked as UTC in the listing's zone", async () => {
    server.clock.setNow('2027-01-18T12:00:00Z');
    const guesty = await startProvider(sources, new FakeGuestyServer());
    guesty.addUnit({id: 1, timeZone: 'America/New_York'});
    guesty.addBooking({
      id: 1,
      unitId: 1,
      arrivalDate: '2027-01-17',
      departureDate: '2027-01-20',
      overrides: {checkOut: '2027-01-20T11:00:00.000Z'},
    });

    const connection = await connectProvider(server, guesty);

    expect(await connection.listCheckouts()).toEqual([
      '2027-01-20T16:00:00.000Z',
    ]);
  });

  it('asks the host for a missing zone and schedules nothing', async () => {
    const hostaway = await startProvider(sources, new FakeHostawayServer());
    hostaway.addUnit({id: 1, timeZone: null});
    hostaway.addBooking({
      id: 1,
      unitId: 1,
      arrivalDate: '2030-06-08',
      departureDate: '2030-06-12',
    });

    const connection = await connectProvider(server, hostaway);

    expect(await connection.getPropertyDetail()).toMatchObject({
      timeZone: null,
      problems: ['timeZoneMissing'],
    });
    expect(await connection.listReservations()).toEqual([]);
  });
});

describe('Hostaway', () => {
  it('imports only the new stay, and cancels none, from a page with unknown statuses', async () => {
    const {provider, connection} = await connectMarchBooking(
      new FakeHostawayServer(),
    );
    const dates = {
      unitId: 1,
      arrivalDate: '2027-03-10',
      departureDate: '2027-03-12',
    };
    provider.updateBooking(1, {overrides: {status: 'futureValue'}});
    provider.addBooking({id: 2, ...dates, overrides: {status: 'futureValue'}});
    provider.addBooking({id: 3, ...dates, overrides: {status: 'inquiry'}});
    provider.addBooking({
      id: 4,
      ...dates,
      firstName: 'Mateo',
      overrides: {status: 'new'},
    });

    await connection.sync();

    expect(await connection.listReservations()).toMatchObject([
      {guestFirstName: 'Ana', endedAt: null},
      {guestFirstName: 'Mateo', endedAt: null},
    ]);
  });

  it('finds the current stay on the last page', async () => {
    const pageSize = 100;
    const hostaway = await startProvider(sources, new FakeHostawayServer());
    hostaway.addUnit({id: 1});
    for (let id = 1; id <= pageSize; id++) {
      hostaway.addBooking({
        id,
        unitId: 1,
        firstName: 'Mateo',
        arrivalDate: '2030-06-20',
        departureDate: '2030-06-21',
      });
    }
    hostaway.addBooking({
      id: pageSize + 1,
      unitId: 1,
      arrivalDate: '2030-06-08',
      departureDate: '2030-06-12',
    });

    const connection = await connectProvider(server, hostaway);

    expect(await connection.listReservations()).toHaveLength(pageSize + 1);
    expect(
      (await connection.getPropertyDetail()).currentStay.guestFirstName,
    ).toBe('Ana');
  });
});

describe('a 40-room Apaleo hotel', {timeout: 120_000}, () => {
  it('has a run only in the vacated room after a room move', async () => {
    const apaleo = await startProvider(sources, new FakeApaleoServer());
    const roomIds = Array.from({length: 40}, (_, index) => index + 1);
    roomIds.forEach(id => apaleo.addUnit({id}));
    for (const id of roomIds.slice(0, -1)) {
      apaleo.addBooking({
        id,
        unitId: id,
        firstName: id === 7 ? 'Ana' : 'Mateo',
        status: 'inHouse',
        arrivalDate: '2030-06-08',
        departureDate: '2030-06-12',
      });
    }
    const connection = await connectProvider(server, apaleo);
    for (const id of roomIds) {
      await connection.linkTv(apaleo.getPropertyExternalId(id));
    }
    apaleo.updateBooking(7, {unitId: 40});
    server.clock.advance({hours: 1});

    await connection.sync();

    const vacatedRoom = await connection.findProperty(
      apaleo.getPropertyExternalId(7),
    );
    const newRoom = await connection.getPropertyDetail(
      apaleo.getPropertyExternalId(40),
    );
    expect(await connection.listRuns()).toMatchObject([
      {propertyId: vacatedRoom.id, deviceCount: 1},
    ]);
    expect(newRoom.currentStay.guestFirstName).toBe('Ana');
  });
});
