import {describe, expect} from 'vitest';
import {FakeIcalServer} from './fakes/fake-ical-server';
import {PRIVATE_MARKER} from './fakes/fake-provider-server';
import {API_SERVERS, createSourceTest, CURRENT_BOOKING} from './source-test';

const LARGEST_PAGE_SIZE = 500;
const NEXT_BOOKING = {
  id: 2,
  unitId: 1,
  arrivalDate: '2027-03-07',
  departureDate: '2027-03-09',
};

describe.concurrent.each(
  Object.entries({ical: FakeIcalServer, ...API_SERVERS}),
)('%s', (_id, Server) => {
  const it = createSourceTest(Server);

  it('reads the dates and first name of a stay', async ({
    server,
    connection,
  }) => {
    server.addBooking(CURRENT_BOOKING);

    expect(await connection.readStays()).toEqual([
      {
        id: expect.any(String),
        unit: server.getPropertyExternalId(1),
        name: 'Ana',
        status: 'confirmed',
        arrivalDate: '2027-03-04',
        departureDate: '2027-03-07',
      },
    ]);
  });

  it('reads an account without bookings', async ({server, connection}) => {
    expect(await connection.readSnapshot()).toMatchObject({
      properties: [{externalId: server.getPropertyExternalId(1)}],
      stays: [],
      skippedRecords: [],
    });
  });

  it('reads a stay without a name', async ({server, connection}) => {
    server.addBooking({...CURRENT_BOOKING, firstName: null});

    expect(await connection.readStays()).toMatchObject([{name: null}]);
  });

  it('returns an equal snapshot when nothing changed', async ({
    server,
    connection,
  }) => {
    server.addBooking({...CURRENT_BOOKING, status: 'inHouse'});
    const firstSnapshot = await connection.readSnapshot();

    expect(await connection.readSnapshot()).toEqual(firstSnapshot);
  });

  it('passes on no field outside the allowlist', async ({
    server,
    connection,
  }) => {
    server.addBooking(CURRENT_BOOKING);
    server.addBooking({
      ...NEXT_BOOKING,
      arrivalDate: `2027-03-07${PRIVATE_MARKER}`,
    });

    const snapshot = await connection.readSnapshot();

    expect(snapshot.stays).not.toEqual([]);
    expect(JSON.stringify(snapshot)).not.toContain(PRIVATE_MARKER);
  });

  it('sends only GET requests apart from token requests', async ({
    server,
    connection,
  }) => {
    server.addBooking(CURRENT_BOOKING);
    await connection.readSnapshot();
    server.removeBooking(1);

    await connection.readSnapshot();

    const dataRequests = server.requests.filter(
      request => !request.isTokenRequest,
    );
    expect(new Set(dataRequests.map(request => request.method))).toEqual(
      new Set(['GET']),
    );
  });

  it.for([
    ['an extension', {arrivalDate: '2027-03-04', departureDate: '2027-03-10'}],
    [
      'a shift by one day',
      {arrivalDate: '2027-03-03', departureDate: '2027-03-06'},
    ],
    [
      'a move beyond the polled window',
      {arrivalDate: '2027-06-23', departureDate: '2027-06-27'},
    ],
    [
      'a move before the polled window',
      {arrivalDate: '2027-02-01', departureDate: '2027-02-03'},
    ],
  ] as const)(
    'keeps the id of a stay after %s',
    async ([, dates], {server, connection}) => {
      server.addBooking(CURRENT_BOOKING);
      const [{id}] = await connection.readStays();

      server.updateBooking(1, dates);

      expect(await connection.readStays()).toMatchObject([
        {id, status: 'confirmed', ...dates},
      ]);
    },
  );

  it('keeps consecutive stays of guests with one name apart', async ({
    server,
    connection,
  }) => {
    server.addBooking(CURRENT_BOOKING);
    server.addBooking(NEXT_BOOKING);

    const stays = await connection.readStays();

    expect(new Set(stays.map(stay => stay.id)).size).toBe(2);
  });

  it.for(['cancelled', 'noShow'] as const)(
    'cancels the stay of a %s booking',
    async (status, {server, connection}) => {
      server.addBooking(CURRENT_BOOKING);
      const [{id}] = await connection.readStays();

      server.updateBooking(1, {status});

      expect(await connection.readStays()).toMatchObject([
        {id, status: 'cancelled'},
      ]);
    },
  );

  it('does not cancel the stay of an absent booking', async ({
    server,
    connection,
  }) => {
    server.addBooking(CURRENT_BOOKING);
    await connection.readSnapshot();

    server.removeBooking(1);

    expect(await connection.readStays()).toEqual([]);
  });

  it('imports neither tentative nor unknown statuses', async ({
    server,
    connection,
  }) => {
    server.addBooking({...NEXT_BOOKING, id: 2, status: 'unknown'});
    server.addBooking({...NEXT_BOOKING, id: 3, status: 'tentative'});
    server.addBooking(CURRENT_BOOKING);

    expect(await connection.readStays()).toMatchObject([
      {arrivalDate: '2027-03-04'},
    ]);
  });

  it('does not cancel a stay whose status becomes unknown', async ({
    server,
    connection,
  }) => {
    server.addBooking(CURRENT_BOOKING);
    await connection.readSnapshot();

    server.updateBooking(1, {status: 'unknown'});

    expect(
      (await connection.readStays()).filter(stay => stay.status !== 'unknown'),
    ).toEqual([]);
  });

  it('skips and reports a malformed record, and imports the rest', async ({
    server,
    connection,
  }) => {
    server.addBooking({...NEXT_BOOKING, departureDate: '2027-03-32'});
    server.addBooking(CURRENT_BOOKING);

    expect(await connection.readSnapshot()).toMatchObject({
      stays: [{guestFirstName: 'Ana'}],
      skippedRecords: [
        {recordType: 'stay', recordId: expect.stringMatching(/2$/)},
      ],
    });
  });

  it('leaves a stay unchanged when its departure precedes its arrival', async ({
    server,
    connection,
  }) => {
    server.addBooking(CURRENT_BOOKING);
    const [stay] = await connection.readStays();

    server.updateBooking(1, {
      arrivalDate: '2027-03-06',
      departureDate: '2027-03-04',
    });

    expect(await connection.readStays()).toEqual([
      {...stay, status: 'unknown'},
    ]);
  });

  it('reads every page', async ({server, connection}) => {
    for (let id = 2; id <= LARGEST_PAGE_SIZE + 1; id++) {
      server.addBooking({
        id,
        unitId: 1,
        arrivalDate: '2027-03-20',
        departureDate: '2027-03-21',
      });
    }
    server.addBooking(CURRENT_BOOKING);

    const stays = await connection.readStays();

    expect(stays).toHaveLength(LARGEST_PAGE_SIZE + 1);
    expect(stays).toContainEqual(
      expect.objectContaining({arrivalDate: '2027-03-04'}),
    );
  });
});
