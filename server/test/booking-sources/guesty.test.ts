import {describe, expect} from 'vitest';
import {API_SERVERS, createSourceTest, CURRENT_BOOKING} from './source-test';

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
