import {describe, expect} from 'vitest';
import type {FakeRequest} from './fakes/fake-provider.types';
import {API_SERVERS, createSourceTest, CURRENT_BOOKING} from './source-test';

const {guesty, cloudbeds} = API_SERVERS;

const isNameRequest = (request: FakeRequest) =>
  /getGuest|guests-crud/.test(request.path);

describe.each(Object.entries({guesty, cloudbeds}))(
  '%s name lookups',
  (_id, Server) => {
    const it = createSourceTest(Server);

    it('requests a name only once', async ({server, connection}) => {
      server.addBooking(CURRENT_BOOKING);
      await connection.readSnapshot();

      expect(await connection.readStays()).toMatchObject([{name: 'Ana'}]);
      expect(server.requests.filter(isNameRequest)).toHaveLength(1);
    });

    it('requests no name for a distant arrival', async ({
      server,
      connection,
    }) => {
      server.addBooking({
        ...CURRENT_BOOKING,
        arrivalDate: '2027-03-20',
        departureDate: '2027-03-21',
      });

      await connection.readSnapshot();

      expect(server.requests.filter(isNameRequest)).toEqual([]);
    });

    it('imports the stay when the name request is refused', async ({
      server,
      connection,
    }) => {
      server.addBooking(CURRENT_BOOKING);
      server.queueReply({status: 400}, isNameRequest);

      expect(await connection.readStays()).toMatchObject([
        {name: null, status: 'confirmed'},
      ]);
    });

    it('spreads many name requests over several reads', async ({
      server,
      connection,
    }) => {
      for (let id = 1; id <= 8; id++) {
        server.addBooking({...CURRENT_BOOKING, id});
      }
      const countNames = async () =>
        (await connection.readStays()).filter(stay => stay.name).length;

      expect([await countNames(), await countNames()]).toEqual([5, 8]);
    });
  },
);
