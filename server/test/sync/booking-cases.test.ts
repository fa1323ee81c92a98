import {describe, expect, it} from 'vitest';
import {FakeApaleoServer} from '../booking-sources/fakes/fake-apaleo-server';
import {FakeCloudbedsServer} from '../booking-sources/fakes/fake-cloudbeds-server';
import {FakeGuestyServer} from '../booking-sources/fakes/fake-guesty-server';
import {FakeHostawayServer} from '../booking-sources/fakes/fake-hostaway-server';
import {
  createCalendar,
  FakeIcalServer,
} from '../booking-sources/fakes/fake-ical-server';
import {connectProvider, readRowVersions, startProvider} from './sync-fixtures';
import {useProviderServer} from './booking-fixtures';

const {sources, server, connectMarchBooking} = useProviderServer();

it('imports a unit whose name is cut in the middle of an emoji', async () => {
  const {provider, connection} = await connectMarchBooking(
    new FakeHostawayServer(),
  );
  provider.addUnit({id: 2, name: 'Sea View \ud83c'});

  expect(await connection.sync()).toMatchObject({
    status: 'ok',
    propertyCount: 2,
  });
});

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

  it('reports a missing zone instead of scheduling in UTC', async () => {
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
