import {HOUR_MS, MINUTE_MS} from '../../common/time-units';
import type {ApiProvider, Booking, Unit} from '../api/api-provider.types';
import {type ApiReader, createPage} from '../api/api-reader';
import type {DateWindow} from '../source-values';
import {guestyDescription} from './guesty.description';
import {
  guestSchema,
  LISTING_FIELD_NAMES,
  listingPageSchema,
  listingSchema,
  recordsSchema,
  reservationDetailsSchema,
  reservationPageSchema,
  reservationSchema,
} from './guesty.schemas';

const ORIGIN = 'https://open-api.guesty.com';
const PAGE_SIZE = 100;

// With the daily renewal at expiry, this stays within the quota of 5 tokens in 24 hours.
const TOKEN_RENEWAL_INTERVAL_MS = 8 * HOUR_MS;

export const guestyProvider: ApiProvider = {
  description: guestyDescription,
  baseUrl: `${ORIGIN}/v1`,
  accountFieldName: 'clientId',
  authentication: {
    type: 'oauth',
    tokenUrl: `${ORIGIN}/oauth2/token`,
    renewalIntervalMs: TOKEN_RENEWAL_INTERVAL_MS,
    createTokenRequest: ({clientId, clientSecret}) => ({
      form: {
        client_id: clientId,
        client_secret: clientSecret,
        scope: 'open-api',
      },
    }),
  },
  rateLimits: [
    {scope: 'account', requestCount: 5_000, windowMs: HOUR_MS},
    {scope: 'account', requestCount: 120, windowMs: MINUTE_MS},
    {scope: 'account', requestCount: 15, windowMs: 1_000},
  ],

  async readAccount(reader, window) {
    const [units, bookings] = await Promise.all([
      listUnits(reader),
      listBookings(reader, window),
    ]);
    return {units, bookings};
  },

  async getBookings(reader, bookingIds) {
    const query = {'reservationIds[]': bookingIds};
    const records = await reader.findResource(
      'reservations-v3',
      query,
      recordsSchema,
    );
    return reader.parseBookings(records ?? [], reservationDetailsSchema, '_id');
  },

  async getGuestFirstName(reader, guestId) {
    const path = `guests-crud/${encodeURIComponent(guestId)}`;
    return (await reader.getResource(path, {fields: 'firstName'}, guestSchema))
      .firstName;
  },
};

async function listUnits(reader: ApiReader): Promise<Unit[]> {
  const records = await reader.readPages(async ({previousItems}) => {
    const {results, count} = await reader.getResource(
      'listings',
      {
        fields: LISTING_FIELD_NAMES,
        active: true,
        limit: PAGE_SIZE,
        skip: previousItems.length,
      },
      listingPageSchema,
    );
    return createPage(results, {
      previousItems,
      pageSize: PAGE_SIZE,
      totalCount: count,
    });
  });
  return reader.parseProperties(records, listingSchema, '_id');
}

async function listBookings(
  reader: ApiReader,
  window: DateWindow,
): Promise<Booking[]> {
  const records = await reader.readPages(({previousItems}) =>
    reader.getResource(
      'reservations-v3/search',
      {
        'filter[checkOut][gte]': window.firstDepartureDate,
        'filter[checkIn][lte]': window.lastArrivalDate,
        'filter[status]': 'confirmed,canceled',
        // In ascending order, a reservation that is created during paging shifts no page.
        sort: '_id',
        limit: PAGE_SIZE,
        skip: previousItems.length,
      },
      reservationPageSchema,
    ),
  );
  return reader.parseBookings(records, reservationSchema, 'reservationId');
}
