import type {z} from 'zod';
import type {ApiProvider, Booking, Unit} from '../api/api-provider.types';
import {type ApiReader, createPage, getRecordId} from '../api/api-reader';
import type {DateWindow} from '../source-values';
import {hostawayDescription} from './hostaway.description';
import {
  itemSchema,
  listingSchema,
  listingUnitSchema,
  listSchema,
  mapListing,
  reservationSchema,
} from './hostaway.schemas';

const BASE_URL = 'https://api.hostaway.com/v1';
const PAGE_SIZE = 100;
const RECENT_BOOKING_COUNT = 20;
const TOKEN_ACTIVATION_DELAY_MS = 1_000;
// Without this parameter, `listingUnits` and `reservationUnit` are empty.
const WITH_UNITS = {includeResources: 1};

export const hostawayProvider: ApiProvider = {
  description: hostawayDescription,
  baseUrl: BASE_URL,
  accountFieldName: 'accountId',
  authentication: {
    type: 'oauth',
    tokenUrl: `${BASE_URL}/accessTokens`,
    activationDelayMs: TOKEN_ACTIVATION_DELAY_MS,
    createTokenRequest: ({accountId, clientSecret}) => ({
      form: {
        client_id: accountId,
        client_secret: clientSecret,
        scope: 'general',
      },
    }),
  },
  rateLimits: [
    {scope: 'account', requestCount: 200, windowMs: 10_000},
    {scope: 'address', requestCount: 200, windowMs: 10_000},
  ],

  async readAccount(reader, window) {
    const [units, bookings] = await Promise.all([
      listUnits(reader),
      listBookings(reader, window),
    ]);
    return {units, bookings};
  },

  async getBookings(reader, bookingIds) {
    const bodies = await Promise.all(
      bookingIds.map(id =>
        reader.findResource(
          `reservations/${encodeURIComponent(id)}`,
          WITH_UNITS,
          itemSchema,
        ),
      ),
    );
    const records = bodies.flatMap(body => (body ? [body.result] : []));
    return reader.parseBookings(records, reservationSchema);
  },

  // Hostaway lists the most recently updated reservations first.
  async listRecentBookings(reader, window) {
    const {result} = await getReservationPage(
      reader,
      window,
      RECENT_BOOKING_COUNT,
    );
    return reader.parseBookings(result, reservationSchema);
  },
};

async function listUnits(reader: ApiReader): Promise<Unit[]> {
  const records = await reader.readPages(async ({previousItems}) => {
    const {result, count} = await reader.getResource(
      'listings',
      {
        ...WITH_UNITS,
        'specialStatus[]': 'active',
        limit: PAGE_SIZE,
        offset: previousItems.length,
      },
      listSchema,
    );
    return createPage(result, {
      previousItems,
      pageSize: PAGE_SIZE,
      totalCount: count,
    });
  });
  const units = await Promise.all(
    reader.parseProperties(records, listingSchema).map(async listing => {
      const unitRecords =
        listing.listingUnits?.length === 0
          ? []
          : await listUnitRecords(reader, listing.id);
      const isMultiUnit = unitRecords.length > 0;
      return mapListing(
        listing,
        isMultiUnit
          ? reader.parseProperties(unitRecords, listingUnitSchema)
          : null,
      );
    }),
  );
  return units.flat();
}

async function listUnitRecords(
  reader: ApiReader,
  listingId: string,
): Promise<unknown[]> {
  const path = `listingUnits/${encodeURIComponent(listingId)}`;
  return (await reader.findResource(path, {}, listSchema))?.result ?? [];
}

async function listBookings(
  reader: ApiReader,
  window: DateWindow,
): Promise<Booking[]> {
  const records = await reader.readPages(async ({previousItems}) => {
    const lastId = previousItems
      .map(item => getRecordId(item, 'id'))
      .findLast(id => id !== null);
    const {result, count} = await getReservationPage(
      reader,
      window,
      PAGE_SIZE,
      lastId,
    );
    return createPage(result, {
      previousItems,
      pageSize: PAGE_SIZE,
      totalCount: count,
    });
  });
  return reader.parseBookings(records, reservationSchema);
}

function getReservationPage(
  reader: ApiReader,
  window: DateWindow,
  limit: number,
  afterId?: string,
): Promise<z.output<typeof listSchema>> {
  return reader.getResource(
    'reservations',
    {
      ...WITH_UNITS,
      departureStartDate: window.firstDepartureDate,
      arrivalEndDate: window.lastArrivalDate,
      limit,
      afterId,
    },
    listSchema,
  );
}
