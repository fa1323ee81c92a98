import type {z} from 'zod';
import type {ApiProvider, Booking, Unit} from '../api/api-provider.types';
import {type ApiReader, createPage, getRecordId} from '../api/api-reader';
import type {DateWindow} from '../source-values';
import {cloudbedsDescription} from './cloudbeds.description';
import {
  guestSchema,
  hotelDetailsSchema,
  hotelSchema,
  listSchema,
  lookupSchema,
  reservationDetailsSchema,
  reservationSchema,
  roomListSchema,
  roomSchema,
  splitScopedId,
} from './cloudbeds.schemas';

const PAGE_SIZE = 100;

type Hotel = z.output<typeof hotelSchema>;

export const cloudbedsProvider: ApiProvider = {
  description: cloudbedsDescription,
  baseUrl: 'https://api.cloudbeds.com/api/v1.3',
  accountFieldName: 'apiKey',
  authentication: {
    type: 'apiKey',
    headerName: 'x-api-key',
    fieldName: 'apiKey',
  },
  rateLimits: [{scope: 'account', requestCount: 5, windowMs: 1_000}],

  async readAccount(reader, window) {
    const records = await listRecords(reader, 'getHotels');
    const hotels = reader.parseProperties(records, hotelSchema, 'propertyID');
    const [bookings, ...units] = await Promise.all([
      listBookings(reader, hotels, window),
      ...hotels.map(hotel => listUnits(reader, hotel)),
    ]);
    return {units: units.flat(), bookings};
  },

  async getBookings(reader, bookingIds) {
    const bodies = await Promise.all(
      bookingIds
        .map(splitScopedId)
        .map(({propertyID, id}) =>
          reader.findResource(
            'getReservation',
            {propertyID, reservationID: id},
            lookupSchema,
          ),
        ),
    );
    // A deleted reservation also gives `success: false`.
    const records = bodies.flatMap(body => (body?.success ? [body.data] : []));
    return reader.parseBookings(
      records,
      reservationDetailsSchema,
      getBookingId,
    );
  },

  async getGuestFirstName(reader, guestId) {
    const {propertyID, id} = splitScopedId(guestId);
    const guest = await reader.getResource(
      'getGuest',
      {propertyID, guestID: id},
      guestSchema,
    );
    return guest.data.firstName;
  },
};

function getBookingId(record: unknown): string | null {
  const ids = [
    getRecordId(record, 'propertyID'),
    getRecordId(record, 'reservationID'),
  ];
  return ids.includes(null) ? null : ids.join('/');
}

function listRecords(
  reader: ApiReader,
  path: string,
  query: Record<string, string | boolean> = {},
): Promise<unknown[]> {
  return reader.readPages(async ({pageNumber, previousItems}) => {
    const pageQuery = {...query, pageNumber, pageSize: PAGE_SIZE};
    const {data, total} = await reader.getResource(path, pageQuery, listSchema);
    return createPage(data, {
      previousItems,
      pageSize: PAGE_SIZE,
      totalCount: total,
    });
  });
}

async function listBookings(
  reader: ApiReader,
  hotels: Hotel[],
  window: DateWindow,
): Promise<Booking[]> {
  const records = await listRecords(reader, 'getReservations', {
    propertyID: hotels.map(hotel => hotel.propertyID).join(','),
    checkOutFrom: window.firstDepartureDate,
    checkInTo: window.lastArrivalDate,
    includeAllRooms: true,
  });
  return reader.parseBookings(records, reservationSchema, getBookingId);
}

async function listUnits(reader: ApiReader, hotel: Hotel): Promise<Unit[]> {
  const {propertyID} = hotel;
  const [records, details] = await Promise.all([
    listRoomRecords(reader, propertyID),
    reader.getResource('getHotelDetails', {propertyID}, hotelDetailsSchema),
  ]);
  const policy = details.data.propertyPolicy;
  return reader.parseProperties(records, roomSchema, 'roomID').map(room => ({
    externalId: room.roomID,
    name: room.roomName ?? room.roomID,
    groupName: hotel.propertyName ?? propertyID,
    timeZone: hotel.propertyTimezone,
    defaultCheckInTime: policy?.propertyCheckInTime ?? null,
    defaultCheckoutTime: policy?.propertyCheckOutTime ?? null,
    ...(room.isVirtual && {linkedUnitIds: room.linkedRoomIDs ?? []}),
    // The checkout of one dormitory bed must not sign out the other beds' guests.
    ...(room.isPrivate === false && {linkedUnitIds: []}),
  }));
}

/** The reply counts hotels instead of rooms, so paging ends at a page without a new room. */
function listRoomRecords(
  reader: ApiReader,
  propertyID: string,
): Promise<unknown[]> {
  return reader.readPages(async ({pageNumber, previousItems}) => {
    const {data} = await reader.getResource(
      'getRooms',
      {
        propertyIDs: propertyID,
        includeRoomRelations: 1,
        pageNumber,
        pageSize: PAGE_SIZE,
      },
      roomListSchema,
    );
    const previousIds = new Set(
      previousItems.map(room => getRecordId(room, 'roomID')),
    );
    const rooms = data.flatMap(entry => entry.rooms);
    return {
      items: rooms.filter(
        room => !previousIds.has(getRecordId(room, 'roomID')),
      ),
      hasMore: true,
    };
  });
}
