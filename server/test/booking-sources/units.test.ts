import {describe, expect} from 'vitest';
import {API_SERVERS, createSourceTest, CURRENT_BOOKING} from './source-test';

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
