import {describe, expect} from 'vitest';
import {API_SERVERS, createSourceTest, CURRENT_BOOKING} from './source-test';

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
    'assigns unitId %s to a room type’s only unit',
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
