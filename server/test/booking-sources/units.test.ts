import {describe, expect} from 'vitest';
import {API_SERVERS, createSourceTest, CURRENT_BOOKING} from './source-test';

const {hostaway, guesty, apaleo, cloudbeds} = API_SERVERS;

const FIRST_NIGHTS = {arrivalDate: '2027-03-04', departureDate: '2027-03-06'};
const LAST_NIGHT = {arrivalDate: '2027-03-06', departureDate: '2027-03-07'};

describe.concurrent.each(Object.entries(API_SERVERS))(
  '%s units',
  (providerId, Server) => {
    const it = createSourceTest(Server);

    it('reads the name, zone and default times', async ({
      server,
      connection,
    }) => {
      server.removeUnit(1);
      server.addUnit({
        id: 1,
        name: 'Loft',
        timeZone: 'Asia/Tokyo',
        checkInTime: '16:00',
        checkoutTime: '09:00',
      });

      expect((await connection.readSnapshot()).properties).toMatchObject([
        {
          name: 'Loft',
          timeZone: providerId === 'beds24' ? null : 'Asia/Tokyo',
          defaultCheckInTime: '16:00',
          defaultCheckoutTime: '09:00',
        },
      ]);
    });

    it.for([null, 'Lisbon time'])(
      'assumes no zone for %s',
      async (timeZone, {server, connection}) => {
        server.removeUnit(1);
        server.addUnit({id: 1, timeZone});

        expect((await connection.readSnapshot()).properties).toMatchObject([
          {timeZone: null},
        ]);
      },
    );

    it('reads every page of units', async ({server, connection}) => {
      for (let id = 2; id <= 501; id++) {
        server.addUnit({id});
      }

      expect((await connection.readSnapshot()).properties).toHaveLength(501);
    });

    it('makes each unit of a multi-unit listing a property', async ({
      server,
      connection,
    }) => {
      server.addUnit({id: 2, parentId: 100});
      server.addUnit({id: 3, parentId: 100});

      const {properties} = await connection.readSnapshot();

      expect(properties.map(property => property.externalId)).toEqual(
        [1, 2, 3].map(id => server.getPropertyExternalId(id)),
      );
    });

    it('cancels only the vacated unit after a room move', async ({
      server,
      connection,
    }) => {
      [2, 3, 4].forEach(id => server.addUnit({id, parentId: 100}));
      server.addBooking({...CURRENT_BOOKING, unitId: 2});
      server.addBooking({
        ...CURRENT_BOOKING,
        id: 2,
        unitId: 4,
        firstName: 'Mateo',
      });
      await connection.readSnapshot();

      server.updateBooking(1, {unitId: 3});

      expect(await connection.readStays()).toMatchObject([
        {
          unit: server.getPropertyExternalId(3),
          name: 'Ana',
          status: 'confirmed',
        },
        {
          unit: server.getPropertyExternalId(2),
          name: 'Ana',
          status: 'cancelled',
        },
        {
          unit: server.getPropertyExternalId(4),
          name: 'Mateo',
          status: 'confirmed',
        },
      ]);
    });

    it('imports no stay for an unassigned booking', async ({
      server,
      connection,
    }) => {
      [2, 3].forEach(id => server.addUnit({id, parentId: 100}));
      server.addBooking({...CURRENT_BOOKING, unitId: null});

      expect(await connection.readSnapshot()).toMatchObject({
        stays: [],
        skippedRecords: [],
      });
    });

    it('cancels the stay of a unit that is unassigned again', async ({
      server,
      connection,
    }) => {
      [2, 3].forEach(id => server.addUnit({id, parentId: 100}));
      server.addBooking({...CURRENT_BOOKING, unitId: 2});
      const [{id}] = await connection.readStays();

      server.updateBooking(1, {unitId: null});

      expect(await connection.readStays()).toMatchObject([
        {id, status: 'cancelled'},
      ]);
    });

    it('does not take an unlisted unit for a room move', async ({
      server,
      connection,
    }) => {
      server.addBooking(CURRENT_BOOKING);
      await connection.readSnapshot();

      server.updateBooking(1, {unitId: 999});

      expect(await connection.readStays()).toEqual([]);
    });

    it('does not cancel the stay of a unit that disappears', async ({
      server,
      connection,
    }) => {
      server.addUnit({id: 2});
      server.addBooking(CURRENT_BOOKING);
      await connection.readSnapshot();

      server.removeUnit(1);

      expect(await connection.readStays()).toEqual([]);
    });

    it('skips and reports a malformed unit', async ({server, connection}) => {
      server.addUnit({
        id: 2,
        overrides: {id: null, _id: null, roomID: null, roomTypes: null},
      });

      expect(await connection.readSnapshot()).toMatchObject({
        properties: [{name: 'Room 1'}],
        skippedRecords: [{recordType: 'property'}],
      });
    });

    it('fails the read when every unit is malformed', async ({
      server,
      connection,
    }) => {
      server.removeUnit(1);
      server.addUnit({
        id: 1,
        overrides: {id: null, _id: null, roomID: null, roomTypes: null},
      });

      expect((await connection.readError()).failure).toBe('responseMalformed');
    });

    it('keeps a stay beyond the window without reading it again', async ({
      server,
      connection,
    }) => {
      server.addBooking(CURRENT_BOOKING);
      await connection.readSnapshot();
      server.updateBooking(1, {
        arrivalDate: '2027-06-23',
        departureDate: '2027-06-27',
      });
      await connection.readSnapshot();

      expect(await connection.readStays()).toMatchObject([
        {status: 'unknown', arrivalDate: '2027-06-23'},
      ]);
    });
  },
);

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
