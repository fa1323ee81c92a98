import {z} from 'zod';
import type {Booking, Unit} from '../api/api-provider.types';
import {createStatusSchema} from '../api/booking-status';
import {
  dateSchema,
  idSchema,
  optionalTextSchema,
  optionalTimeSchema,
  optionalTimeZoneSchema,
} from '../source-values';

export const recordsSchema = z.array(z.unknown());

// Guesty's reference shows both forms.
export const listingPageSchema = z.union([
  z.object({results: recordsSchema, count: z.number().nullish()}),
  recordsSchema.transform(results => ({results, count: null})),
]);

export const reservationPageSchema = z
  .object({
    results: recordsSchema,
    pagination: z.object({hasMore: z.boolean()}),
  })
  .transform(({results, pagination}) => ({
    items: results,
    hasMore: pagination.hasMore,
  }));

export const guestSchema = z.object({firstName: optionalTextSchema});

const listingFields = {
  _id: idSchema,
  title: optionalTextSchema,
  nickname: optionalTextSchema,
  type: optionalTextSchema,
  timezone: optionalTimeZoneSchema,
  defaultCheckInTime: optionalTimeSchema,
  defaultCheckOutTime: optionalTimeSchema,
};

export const LISTING_FIELD_NAMES = Object.keys(listingFields).join(' ');

export const listingSchema = z
  .object(listingFields)
  .transform((listing): Unit => ({
    externalId: listing._id,
    name: listing.nickname ?? listing.title ?? listing._id,
    groupName: null,
    timeZone: listing.timezone,
    defaultCheckInTime: listing.defaultCheckInTime,
    defaultCheckoutTime: listing.defaultCheckOutTime,
    // The parent of a multi-unit listing holds the reservations that have no unit yet.
    ...(listing.type === 'MTL' && {linkedUnitIds: []}),
  }));

const guestStatusSchema = createStatusSchema({
  inHouse: ['checked_in'],
  checkedOut: ['checked_out'],
  cancelled: ['no_show'],
});

const reservationFields = {
  status: createStatusSchema({
    confirmed: ['confirmed'],
    cancelled: ['canceled'],
    notStay: [
      'reserved',
      'awaiting_payment',
      'inquiry',
      'closed',
      'declined',
      'expired',
    ],
  }),
  guestId: idSchema.nullish(),
  guestStay: z.object({status: guestStatusSchema.nullish()}).nullish(),
};

// `checkIn` and `checkOut` are not read: accounts report local times with a `Z` suffix in them.
const dateFields = {
  checkInDateLocalized: dateSchema,
  checkOutDateLocalized: dateSchema,
};

const listedReservationSchema = z.object({
  ...reservationFields,
  reservationId: idSchema,
  stay: z.array(z.object({...dateFields, listingId: idSchema})).min(1),
});

export const reservationSchema =
  listedReservationSchema.transform(mapReservation);

/** The read by id names the same values differently. */
export const reservationDetailsSchema = z
  .object({
    ...reservationFields,
    _id: idSchema,
    stay: z
      .array(
        z.object({
          ...dateFields,
          unitId: idSchema.nullish(),
          unitTypeId: idSchema,
        }),
      )
      .min(1),
  })
  .transform(reservation =>
    mapReservation({
      ...reservation,
      reservationId: reservation._id,
      stay: reservation.stay.map(stay => ({
        ...stay,
        listingId: stay.unitId ?? stay.unitTypeId,
      })),
    }),
  );

function mapReservation(
  reservation: z.output<typeof listedReservationSchema>,
): Booking {
  const guestStatus = reservation.guestStay?.status ?? 'unknown';
  const hasGuestStatus =
    reservation.status === 'confirmed' && guestStatus !== 'unknown';
  return {
    id: reservation.reservationId,
    status: hasGuestStatus ? guestStatus : reservation.status,
    segments: reservation.stay.map((stay, index) => ({
      unitId: stay.listingId,
      guestId: reservation.guestId ?? undefined,
      arrival: {date: stay.checkInDateLocalized, time: null},
      departure: {date: stay.checkOutDateLocalized, time: null},
      // A check-in starts only the first unit of a split stay.
      status:
        hasGuestStatus && guestStatus === 'inHouse' && index > 0
          ? 'confirmed'
          : undefined,
    })),
  };
}
