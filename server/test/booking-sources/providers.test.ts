import {describe, expect} from 'vitest';
import {API_SERVERS, createSourceTest, CURRENT_BOOKING} from './source-test';

describe.concurrent('hostaway', () => {
  const it = createSourceTest(API_SERVERS.hostaway);

  it.for([
    ['14:00', '14:00'],
    ['00:00', '00:00'],
    [undefined, null],
  ] as const)(
    'reads the checkout hour %s as %s',
    async ([departureTime, time], {server, connection}) => {
      server.addBooking({...CURRENT_BOOKING, departureTime});

      expect((await connection.readSnapshot()).stays).toMatchObject([
        {departure: {time}},
      ]);
    },
  );

  it('skips a reservation with an unreadable checkout hour', async ({
    server,
    connection,
  }) => {
    server.addBooking({...CURRENT_BOOKING, overrides: {checkOutTime: 'late'}});

    expect(await connection.readSnapshot()).toMatchObject({
      stays: [],
      skippedRecords: [{recordId: '1', invalidFields: ['checkOutTime']}],
    });
  });

  it('imports no reservation with placeholder dates', async ({
    server,
    connection,
  }) => {
    server.addBooking({...CURRENT_BOOKING, overrides: {isDatesUnspecified: 1}});

    expect(await connection.readStays()).toEqual([]);
  });

  it('imports an owner stay', async ({server, connection}) => {
    server.addBooking({...CURRENT_BOOKING, overrides: {status: 'ownerStay'}});

    expect(await connection.readStays()).toMatchObject([{status: 'confirmed'}]);
  });

  it('omits archived listings', async ({server, connection}) => {
    server.addUnit({id: 2, overrides: {specialStatus: 'archived'}});

    expect((await connection.readSnapshot()).properties).toMatchObject([
      {externalId: '1'},
    ]);
  });

  it('requests the units of a listing that does not say whether it has any', async ({
    server,
    connection,
  }) => {
    [2, 3].forEach(id =>
      server.addUnit({id, parentId: 100, overrides: {listingUnits: undefined}}),
    );

    expect((await connection.readSnapshot()).properties.slice(1)).toMatchObject(
      [
        {name: 'Room 2', groupName: 'Building 100'},
        {name: 'Room 3', groupName: 'Building 100'},
      ],
    );
  });

  it('polls a small account with two requests', async ({
    server,
    connection,
  }) => {
    server.addBooking(CURRENT_BOOKING);

    await connection.readSnapshot();

    expect(
      server.requests.filter(request => !request.isTokenRequest),
    ).toHaveLength(2);
  });

  it('removes control characters from a name', async ({server, connection}) => {
    server.addBooking({...CURRENT_BOOKING, firstName: ' Ana\u0000\nMaría '});

    expect(await connection.readStays()).toMatchObject([{name: 'Ana María'}]);
  });
});

describe('apaleo', () => {
  const it = createSourceTest(API_SERVERS.apaleo);

  it('groups rooms under the hotel and omits other units', async ({
    server,
    connection,
  }) => {
    server.addUnit({id: 2, overrides: {unitGroup: {type: 'ParkingLot'}}});

    expect((await connection.readSnapshot()).properties).toMatchObject([
      {name: 'Room 1', groupName: 'Hotel Miradouro'},
    ]);
  });

  it.for(['2027-03-07T11:00:00+01:00', '2027-03-07T10:00:00Z'])(
    'normalizes the departure %s to UTC',
    async (departure, {server, connection}) => {
      server.addBooking({...CURRENT_BOOKING, overrides: {departure}});

      expect((await connection.readSnapshot()).stays).toMatchObject([
        {departure: {instant: '2027-03-07T10:00:00.000Z'}},
      ]);
    },
  );

  it('prefers a late checkout to the end of the assigned range', async ({
    server,
    connection,
  }) => {
    server.addBooking({...CURRENT_BOOKING, departureTime: '17:00'});

    expect((await connection.readSnapshot()).stays).toMatchObject([
      {departure: {instant: '2027-03-07T17:00:00.000Z'}},
    ]);
  });

  it('applies the check-in only to the first room of a split stay', async ({
    server,
    connection,
  }) => {
    server.addUnit({id: 2});
    server.addBooking({
      ...CURRENT_BOOKING,
      status: 'inHouse',
      segments: [
        {unitId: 1, arrivalDate: '2027-03-04', departureDate: '2027-03-06'},
        {unitId: 2, arrivalDate: '2027-03-06', departureDate: '2027-03-07'},
      ],
      overrides: {checkInTime: '2027-03-04T13:20:00+01:00'},
    });

    expect((await connection.readSnapshot()).stays).toMatchObject([
      {checkedInAt: '2027-03-04T12:20:00.000Z'},
      {checkedInAt: null},
    ]);
  });

  it('uses the unit of a reservation without assigned ranges', async ({
    server,
    connection,
  }) => {
    server.addBooking({
      ...CURRENT_BOOKING,
      overrides: {assignedUnits: undefined},
    });

    expect(await connection.readStays()).toMatchObject([
      {unit: 'LIS-1', status: 'confirmed'},
    ]);
  });
});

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

  it('places a virtual room’s booking in its physical rooms', async ({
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

describe('guesty', () => {
  const it = createSourceTest(API_SERVERS.guesty);

  it.for(['2027-03-07T11:00:00.000Z', '2027-03-07T16:00:00.000Z'])(
    'uses the local date and the listing’s time when checkOut is %s',
    async (checkOut, {server, connection}) => {
      server.addUnit({id: 2, timeZone: 'America/New_York'});
      const dates = {
        checkInDateLocalized: '2027-03-04',
        checkOutDateLocalized: '2027-03-07',
        checkOut,
      };
      server.addBooking({
        ...CURRENT_BOOKING,
        overrides: {checkOut, stay: [{listingId: '2', ...dates}]},
      });

      expect((await connection.readSnapshot()).stays[0].departure).toEqual({
        date: '2027-03-07',
        time: null,
      });
    },
  );

  it('accepts listings as a bare array', async ({server, connection}) => {
    const isListingRequest = ({path}: {path: string}) =>
      path.endsWith('listings');
    server.queueReply(
      {status: 200, body: [{_id: 'a', title: 'Loft'}]},
      isListingRequest,
    );
    server.queueReply({status: 200, body: []}, isListingRequest);

    expect((await connection.readSnapshot()).properties).toMatchObject([
      {name: 'Loft'},
    ]);
  });

  it('requests only the first name of a guest', async ({
    server,
    connection,
  }) => {
    server.addBooking(CURRENT_BOOKING);

    await connection.readSnapshot();

    expect(server.requests.at(-1)?.query.toString()).toBe('fields=firstName');
  });
});

describe('beds24', () => {
  const it = createSourceTest(API_SERVERS.beds24);

  it('reads 24:00 as the end of the departure day', async ({
    server,
    connection,
  }) => {
    server.addUnit({id: 2, checkoutTime: '24:00'});

    expect(
      (await connection.readSnapshot()).properties[1].defaultCheckoutTime,
    ).toBe('23:59');
  });

  it.for([0, null])(
    'places unitId %s in a room type’s only unit',
    async (unitId, {server, connection}) => {
      server.addBooking({...CURRENT_BOOKING, overrides: {unitId}});

      expect(await connection.readStays()).toMatchObject([{unit: '1-1'}]);
    },
  );

  it('numbers the units that have no name', async ({server, connection}) => {
    server.addUnit({
      id: 2,
      name: 'Inn',
      overrides: {roomTypes: [{id: 7, name: 'Twin', qty: 2}]},
    });

    expect((await connection.readSnapshot()).properties.slice(1)).toMatchObject(
      [
        {externalId: '7-1', name: 'Twin 1', groupName: 'Inn'},
        {externalId: '7-2', name: 'Twin 2', groupName: 'Inn'},
      ],
    );
  });

  it('imports no blocked dates', async ({server, connection}) => {
    server.addBooking({...CURRENT_BOOKING, overrides: {status: 'black'}});

    expect(await connection.readStays()).toEqual([]);
  });
});
