import {z} from 'zod';
import type {Booking, Unit} from '../api/api-provider.types';
import {createStatusSchema} from '../api/booking-status';
import {
  dateSchema,
  idSchema,
  optionalTextSchema,
  optionalTimeZoneSchema,
} from '../source-values';

export const listSchema = z.object({
  status: z.literal('success'),
  result: z.array(z.unknown()),
  count: z.number().nullish(),
});

export const itemSchema = z.object({
  status: z.literal('success'),
  result: z.looseObject({}),
});

const hourSchema = z
  .int()
  .min(0)
  .max(23)
  .transform(hour => `${String(hour).padStart(2, '0')}:00`);

export const listingSchema = z.object({
  id: idSchema,
  name: optionalTextSchema,
  internalListingName: optionalTextSchema,
  timeZoneName: optionalTimeZoneSchema,
  checkInTimeStart: hourSchema.nullable().catch(null),
  checkOutTime: hourSchema.nullable().catch(null),
  listingUnits: z.array(z.object({})).nullable().catch(null),
});

export const listingUnitSchema = z.object({
  id: idSchema,
  name: optionalTextSchema,
});

export function mapListing(
  listing: z.output<typeof listingSchema>,
  listingUnits: z.output<typeof listingUnitSchema>[] | null,
): Unit[] {
  const wholeListing: Unit = {
    externalId: listing.id,
    name: listing.internalListingName ?? listing.name ?? listing.id,
    groupName: null,
    timeZone: listing.timeZoneName,
    defaultCheckInTime: listing.checkInTimeStart,
    defaultCheckoutTime: listing.checkOutTime,
  };
  if (!listingUnits) {
    return [wholeListing];
  }
  const units = listingUnits.map(unit => ({
    ...wholeListing,
    externalId: `${listing.id}-${unit.id}`,
    name: unit.name ?? unit.id,
    groupName: wholeListing.name,
  }));
  // A reservation that names no unit is unassigned, unless there is only one unit.
  const linkedUnitIds =
    units.length === 1 ? units.map(unit => unit.externalId) : [];
  return [...units, {...wholeListing, linkedUnitIds}];
}

const statusSchema = createStatusSchema({
  confirmed: ['new', 'modified', 'confirmed', 'ownerStay'],
  cancelled: ['cancelled'],
  notStay: [
    'pending',
    'unconfirmed',
    'awaitingPayment',
    'awaitingGuestVerification',
    'declined',
    'expired',
    'inquiry',
    'inquiryPreapproved',
    'inquiryDenied',
    'inquiryTimedout',
    'inquiryNotPossible',
  ],
});

export const reservationSchema = z
  .object({
    id: idSchema,
    listingMapId: idSchema,
    status: statusSchema,
    guestFirstName: optionalTextSchema,
    arrivalDate: dateSchema,
    departureDate: dateSchema,
    checkInTime: hourSchema.nullable().catch(null),
    // An unreadable hour can be a late checkout, so the listing's default does not replace it.
    checkOutTime: hourSchema.nullish(),
    isDatesUnspecified: z.number().nullish(),
    reservationUnit: z.array(z.object({listingUnitId: idSchema})).nullish(),
  })
  .transform((reservation): Booking => {
    const {listingMapId, reservationUnit} = reservation;
    const unitIds = reservationUnit?.length
      ? reservationUnit.map(unit => `${listingMapId}-${unit.listingUnitId}`)
      : [listingMapId];
    return {
      id: reservation.id,
      status: reservation.isDatesUnspecified ? 'notStay' : reservation.status,
      guestFirstName: reservation.guestFirstName,
      segments: unitIds.map(unitId => ({
        unitId,
        arrival: {date: reservation.arrivalDate, time: reservation.checkInTime},
        departure: {
          date: reservation.departureDate,
          time: reservation.checkOutTime ?? null,
        },
      })),
    };
  });
