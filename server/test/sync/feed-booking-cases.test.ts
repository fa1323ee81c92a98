import {describe, expect, it} from 'vitest';
import {
  createCalendar,
  FakeIcalServer,
} from '../booking-sources/fakes/fake-ical-server';
import type {FakeProviderServer} from '../booking-sources/fakes/fake-provider-server';
import {signInHost} from '../support/factories';
import {
  connectProvider,
  createConnectionInput,
  startProvider,
} from './sync-fixtures';
import {useProviderServer} from './booking-fixtures';

const {sources, server, connectBooking, connectMarchBooking} =
  useProviderServer();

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
