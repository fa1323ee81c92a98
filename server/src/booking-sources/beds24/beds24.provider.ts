import {MINUTE_MS} from '../../common/time-units';
import type {ApiProvider, Booking, Unit} from '../api/api-provider.types';
import type {ApiReader} from '../api/api-reader';
import {beds24Description} from './beds24.description';
import {
  ALL_STATUSES,
  bookingSchema,
  pageSchema,
  propertySchema,
} from './beds24.schemas';

export const beds24Provider: ApiProvider = {
  description: beds24Description,
  baseUrl: 'https://beds24.com/api/v2',
  accountFieldName: 'token',
  authentication: {type: 'apiKey', headerName: 'token', fieldName: 'token'},
  rateLimits: [{scope: 'account', requestCount: 100, windowMs: 5 * MINUTE_MS}],

  async readAccount(reader, window) {
    const [units, bookings] = await Promise.all([
      listUnits(reader),
      listBookings(reader, {
        departureFrom: window.firstDepartureDate,
        arrivalTo: window.lastArrivalDate,
      }),
    ]);
    return {units, bookings};
  },

  getBookings: (reader, bookingIds) => listBookings(reader, {id: bookingIds}),
};

async function listUnits(reader: ApiReader): Promise<Unit[]> {
  const records = await reader.readPages(({pageNumber}) =>
    reader.getResource(
      'properties',
      {includeAllRooms: true, page: pageNumber},
      pageSchema,
    ),
  );
  return reader.parseProperties(records, propertySchema).flat();
}

async function listBookings(
  reader: ApiReader,
  filter: Record<string, string | string[]>,
): Promise<Booking[]> {
  const records = await reader.readPages(({pageNumber}) =>
    reader.getResource(
      'bookings',
      {...filter, status: ALL_STATUSES, page: pageNumber},
      pageSchema,
    ),
  );
  return reader.parseBookings(records, bookingSchema);
}
