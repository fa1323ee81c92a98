import {z} from 'zod';
import {MINUTE_MS} from '../../common/time-units';
import type {ApiProvider, Booking, Unit} from '../api/api-provider.types';
import {type ApiReader, createPage} from '../api/api-reader';
import type {DateWindow} from '../source-values';
import {apaleoDescription} from './apaleo.description';
import {
  hotelSchema,
  reservationSchema,
  timeSlicesSchema,
  unitSchema,
} from './apaleo.schemas';

const PAGE_SIZE = 500;
const RESERVATIONS_PATH = 'booking/v1/reservations';
const WITH_UNITS = {expand: 'assignedUnits'};

export const apaleoProvider: ApiProvider = {
  description: apaleoDescription,
  baseUrl: 'https://api.apaleo.com',
  accountFieldName: 'clientId',
  authentication: {
    type: 'oauth',
    tokenUrl: 'https://identity.apaleo.com/connect/token',
    createTokenRequest: ({clientId, clientSecret}) => ({
      auth: {username: clientId, password: clientSecret},
    }),
  },
  rateLimits: [{scope: 'account', requestCount: 3_500, windowMs: MINUTE_MS}],

  async readAccount(reader, window) {
    const [units, bookings] = await Promise.all([
      listUnits(reader),
      listBookings(reader, window),
    ]);
    return {units, bookings};
  },

  async getBookings(reader, bookingIds) {
    const records = await Promise.all(
      bookingIds.map(id =>
        reader.findResource(
          `${RESERVATIONS_PATH}/${encodeURIComponent(id)}`,
          WITH_UNITS,
          z.looseObject({}),
        ),
      ),
    );
    return reader.parseBookings(records.filter(Boolean), reservationSchema);
  },
};

function listRecords(
  reader: ApiReader,
  path: string,
  listName: 'properties' | 'units' | 'reservations',
  query: Record<string, string> = {},
): Promise<unknown[]> {
  // An empty page is a 204 without a body.
  const pageSchema = z
    .looseObject({})
    .transform((body): unknown => ({count: body.count, items: body[listName]}))
    .pipe(z.object({count: z.number().nullish(), items: z.array(z.unknown())}))
    .optional();
  return reader.readPages(async ({pageNumber, previousItems}) => {
    const pageQuery = {...query, pageNumber, pageSize: PAGE_SIZE};
    const page = await reader.getResource(path, pageQuery, pageSchema);
    return createPage(page?.items ?? [], {
      previousItems,
      pageSize: PAGE_SIZE,
      totalCount: page?.count,
    });
  });
}

async function listUnits(reader: ApiReader): Promise<Unit[]> {
  const records = await listRecords(
    reader,
    'inventory/v1/properties',
    'properties',
  );
  const hotels = reader.parseProperties(records, hotelSchema);
  return (
    await Promise.all(hotels.map(hotel => listHotelUnits(reader, hotel)))
  ).flat();
}

async function listHotelUnits(
  reader: ApiReader,
  hotel: z.output<typeof hotelSchema>,
): Promise<Unit[]> {
  const [records, timeSlices] = await Promise.all([
    listRecords(reader, 'inventory/v1/units', 'units', {
      propertyId: hotel.id,
      expand: 'unitGroup',
    }),
    reader.getResource(
      `settings/v1/properties/${encodeURIComponent(hotel.id)}/time-slice-definitions`,
      {},
      timeSlicesSchema,
    ),
  ]);
  const overnight = timeSlices?.timeSliceDefinitions.find(
    slice => slice.template === 'OverNight',
  );
  return reader.parseProperties(records, unitSchema).map(unit => ({
    externalId: unit.id,
    name: unit.name ?? unit.id,
    groupName: hotel.name ?? hotel.id,
    timeZone: hotel.timeZone,
    defaultCheckInTime: overnight?.checkInTime ?? null,
    defaultCheckoutTime: overnight?.checkOutTime ?? null,
    ...(unit.unitGroup?.type !== 'BedRoom' && {linkedUnitIds: []}),
  }));
}

async function listBookings(
  reader: ApiReader,
  window: DateWindow,
): Promise<Booking[]> {
  const records = await listRecords(reader, RESERVATIONS_PATH, 'reservations', {
    ...WITH_UNITS,
    dateFilter: 'Stay',
    // Apaleo rejects fractional seconds.
    from: `${window.firstDepartureDate}T00:00:00Z`,
    to: `${window.lastArrivalDate}T00:00:00Z`,
    sort: 'arrival:asc',
  });
  return reader.parseBookings(records, reservationSchema);
}
