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
