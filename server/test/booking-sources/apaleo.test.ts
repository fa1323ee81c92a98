import {describe, expect} from 'vitest';
import {API_SERVERS, createSourceTest, CURRENT_BOOKING} from './source-test';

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

  it('ends a shortened stay although its assigned range is longer', async ({
    server,
    connection,
  }) => {
    server.addBooking({
      ...CURRENT_BOOKING,
      overrides: {departure: '2027-03-06T11:00:00Z'},
    });

    expect(await connection.readStays()).toMatchObject([
      {departureDate: '2027-03-06'},
    ]);
  });

  it('ignores an assigned range after the departure', async ({
    server,
    connection,
  }) => {
    server.addUnit({id: 2});
    server.addBooking({
      ...CURRENT_BOOKING,
      departureDate: '2027-03-06',
      segments: [
        {unitId: 1, arrivalDate: '2027-03-04', departureDate: '2027-03-06'},
        {unitId: 2, arrivalDate: '2027-03-06', departureDate: '2027-03-08'},
      ],
    });

    expect(await connection.readStays()).toMatchObject([
      {unit: 'LIS-1', departureDate: '2027-03-06'},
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
