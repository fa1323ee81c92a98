import {describe, expect} from 'vitest';
import {API_SERVERS, createSourceTest, CURRENT_BOOKING} from './source-test';

const {hostaway, guesty, apaleo, cloudbeds} = API_SERVERS;

const FIRST_NIGHTS = {arrivalDate: '2027-03-04', departureDate: '2027-03-06'};
const LAST_NIGHT = {arrivalDate: '2027-03-06', departureDate: '2027-03-07'};

describe.concurrent.each(Object.entries({hostaway, apaleo, cloudbeds}))(
  '%s multi-room bookings',
  (_id, Server) => {
    const it = createSourceTest(Server);
    const createRooms = (unitIds: number[]) =>
      unitIds.map(unitId => ({...CURRENT_BOOKING, unitId}));

    it('cancels only the room that is removed', async ({
      server,
      connection,
    }) => {
      [2, 3].forEach(id => server.addUnit({id, parentId: 100}));
      server.addBooking({
        ...CURRENT_BOOKING,
        unitId: 2,
        segments: createRooms([2, 3]),
      });
      const [first, second] = await connection.readStays();

      server.updateBooking(1, {segments: createRooms([3])});

      expect(await connection.readStays()).toEqual([
        second,
        {...first, status: 'cancelled'},
      ]);
    });
  },
);

describe.concurrent.each(Object.entries({guesty, apaleo, cloudbeds}))(
  '%s front desk',
  (_id, Server) => {
    const it = createSourceTest(Server);

    it('ends only the stay that is checked out', async ({
      server,
      connection,
    }) => {
      server.addUnit({id: 2});
      server.addBooking({...CURRENT_BOOKING, status: 'inHouse'});
      server.addBooking({
        ...CURRENT_BOOKING,
        id: 2,
        unitId: 2,
        status: 'inHouse',
      });
      const [first, second] = await connection.readStays();

      server.updateBooking(1, {status: 'checkedOut'});

      expect(await connection.readStays()).toEqual([
        {...first, status: 'checkedOut'},
        second,
      ]);
    });

    it('gives each room of a split stay its own dates', async ({
      server,
      connection,
    }) => {
      server.addUnit({id: 2});
      const segments = [
        {unitId: 1, ...FIRST_NIGHTS},
        {unitId: 2, ...LAST_NIGHT},
      ];
      server.addBooking({...CURRENT_BOOKING, segments});

      expect(await connection.readStays()).toMatchObject([
        {unit: server.getPropertyExternalId(1), ...FIRST_NIGHTS},
        {unit: server.getPropertyExternalId(2), ...LAST_NIGHT},
      ]);
    });

    it('joins consecutive periods in one room', async ({
      server,
      connection,
    }) => {
      const segments = [
        {unitId: 1, ...LAST_NIGHT},
        {unitId: 1, ...FIRST_NIGHTS},
      ];
      server.addBooking({...CURRENT_BOOKING, segments});

      expect(await connection.readStays()).toMatchObject([
        {arrivalDate: '2027-03-04', departureDate: '2027-03-07'},
      ]);
    });

    it('keeps the id of a return to a room when the first period is removed', async ({
      server,
      connection,
    }) => {
      server.addUnit({id: 2});
      const segments = [
        {unitId: 1, arrivalDate: '2027-03-04', departureDate: '2027-03-05'},
        {unitId: 2, arrivalDate: '2027-03-05', departureDate: '2027-03-06'},
        {unitId: 1, ...LAST_NIGHT},
      ];
      server.addBooking({...CURRENT_BOOKING, segments});
      const [first, second, third] = await connection.readStays();

      server.updateBooking(1, {segments: segments.slice(1)});

      expect(await connection.readStays()).toEqual([
        second,
        third,
        {...first, status: 'cancelled'},
      ]);
    });
  },
);

describe.concurrent.each(Object.entries({guesty, cloudbeds}))(
  '%s check-ins without a time',
  (_id, Server) => {
    const it = createSourceTest(Server);
    const arrivingBooking = {...CURRENT_BOOKING, arrivalDate: '2027-03-05'};

    it('starts an early stay when its check-in is first observed', async ({
      server,
      connection,
    }) => {
      server.addBooking(arrivingBooking);
      await connection.readSnapshot();
      server.updateBooking(1, {status: 'inHouse'});
      await connection.readSnapshot();

      connection.now = new Date('2027-03-06T08:00:00Z');

      expect((await connection.readSnapshot()).stays).toMatchObject([
        {arrival: {instant: '2027-03-05T12:00:00.000Z'}},
      ]);
    });

    it('keeps the booked arrival after a later check-in', async ({
      server,
      connection,
    }) => {
      server.addBooking(arrivingBooking);
      await connection.readSnapshot();

      connection.now = new Date('2027-03-05T19:00:00Z');
      server.updateBooking(1, {status: 'inHouse'});

      expect((await connection.readSnapshot()).stays).toMatchObject([
        {arrival: {date: '2027-03-05', time: null}},
      ]);
    });
  },
);
