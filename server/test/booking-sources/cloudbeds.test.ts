import {describe, expect} from 'vitest';
import {API_SERVERS, createSourceTest, CURRENT_BOOKING} from './source-test';

describe('cloudbeds', () => {
  const it = createSourceTest(API_SERVERS.cloudbeds);

  it.for([
    ['11:30:00', '11:30'],
    ['9:00', '09:00'],
    ['1:30 PM', '13:30'],
    ['12pm', '12:00'],
    ['flexible', null],
  ] as const)(
    'reads the policy time %s as %s',
    async ([checkoutTime, expected], {server, connection}) => {
      server.removeUnit(1);
      server.addUnit({id: 1, checkoutTime});

      expect((await connection.readSnapshot()).properties).toMatchObject([
        {defaultCheckoutTime: expected},
      ]);
    },
  );

  it('fails the read when only the reservations fail with HTTP 200', async ({
    server,
    connection,
  }) => {
    server.queueReply(
      {status: 200, body: {success: false, data: []}},
      ({path}) => path.endsWith('getReservations'),
    );

    expect((await connection.readError()).failure).toBe('responseMalformed');
  });

  it.for(['checkedOut', 'cancelled'] as const)(
    'ends only the %s room of a reservation',
    async (status, {server, connection}) => {
      server.addUnit({id: 2});
      const rooms = [CURRENT_BOOKING, {...CURRENT_BOOKING, unitId: 2}];
      server.addBooking({
        ...CURRENT_BOOKING,
        status: 'inHouse',
        segments: rooms,
      });
      const [first, second] = await connection.readStays();

      server.updateBooking(1, {segments: [rooms[0], {...rooms[1], status}]});

      expect(await connection.readStays()).toEqual([
        first,
        {...second, status},
      ]);
    },
  );

  it('leaves a stay unchanged when its reservation lists no rooms', async ({
    server,
    connection,
  }) => {
    server.addBooking(CURRENT_BOOKING);
    const [stay] = await connection.readStays();

    server.updateBooking(1, {overrides: {rooms: []}});

    expect(await connection.readStays()).toEqual([
      {...stay, status: 'unknown'},
    ]);
  });

  it('separates consecutive guests of one reservation in one room', async ({
    server,
    connection,
  }) => {
    const segments = [
      {
        unitId: 1,
        guestId: 1,
        arrivalDate: '2027-03-04',
        departureDate: '2027-03-06',
      },
      {
        unitId: 1,
        guestId: 2,
        arrivalDate: '2027-03-06',
        departureDate: '2027-03-07',
      },
    ];
    server.addBooking({...CURRENT_BOOKING, segments});

    expect(await connection.readStays()).toHaveLength(2);
  });

  it('assigns a virtual room’s booking to its physical rooms', async ({
    server,
    connection,
  }) => {
    server.addUnit({id: 2});
    server.addUnit({
      id: 3,
      overrides: {isVirtual: true, linkedRoomIDs: ['400100-1', '400100-2']},
    });
    server.addBooking({...CURRENT_BOOKING, unitId: 3});

    expect(await connection.readStays()).toMatchObject([
      {unit: '400100-1'},
      {unit: '400100-2'},
    ]);
  });

  it('makes no property of a dormitory bed', async ({server, connection}) => {
    server.addUnit({id: 2, overrides: {isPrivate: false}});

    expect((await connection.readSnapshot()).properties).toMatchObject([
      {name: 'Room 1'},
    ]);
  });

  it('fails the read when the provider ignores paging', async ({
    server,
    connection,
  }) => {
    server.replyOverride = {
      status: 200,
      body: {success: true, data: [{propertyID: '1'}]},
    };

    expect((await connection.readError()).failure).toBe('responseMalformed');
  });

  it('does not send the API key to a redirect target', async ({
    server,
    connection,
  }) => {
    server.queueReply({
      status: 302,
      headers: {location: `${server.origin}/elsewhere`},
    });

    await connection.readError();

    expect(server.requests).toHaveLength(1);
  });
});
