import {z} from 'zod';
import type {Booking, BookingStatus} from '../api/api-provider.types';
import {createStatusSchema} from '../api/booking-status';
import {
  dateSchema,
  idSchema,
  optionalTextSchema,
  optionalTimeSchema,
  optionalTimeZoneSchema,
} from '../source-values';

// Failures also arrive as HTTP 200 with `success: false`, which these schemas reject.
const success = z.literal(true);

export const listSchema = z.object({
  success,
  data: z.array(z.unknown()),
  total: z.number().nullish(),
});

export const hotelSchema = z.object({
  propertyID: idSchema,
  propertyName: optionalTextSchema,
  propertyTimezone: optionalTimeZoneSchema,
});

export const hotelDetailsSchema = z.object({
  success,
  data: z.object({
    propertyPolicy: z
      .object({
        propertyCheckInTime: optionalTimeSchema,
        propertyCheckOutTime: optionalTimeSchema,
      })
      .nullish(),
  }),
});

export const roomListSchema = z.object({
  success,
  data: z.array(z.object({rooms: z.array(z.unknown())})),
});

export const roomSchema = z.object({
  roomID: idSchema,
  roomName: optionalTextSchema,
  isPrivate: z.boolean().nullish(),
  isVirtual: z.boolean().nullish(),
  linkedRoomIDs: z.array(idSchema).nullish(),
});

export const guestSchema = z.object({
  success,
  data: z.object({firstName: optionalTextSchema}),
});

export const lookupSchema = z.object({
  success: z.boolean(),
  data: z.unknown().optional(),
});

/** Lookups need the hotel's id too, so booking and guest ids are `<propertyID>/<id>`. */
export function splitScopedId(scopedId: string): {
  propertyID: string;
  id: string;
} {
  const [propertyID, id] = scopedId.split('/');
  return {propertyID, id};
}

const reservationFields = {
  propertyID: idSchema,
  reservationID: idSchema,
  status: createStatusSchema({
    confirmed: ['confirmed', 'checked_in'],
    checkedOut: ['checked_out'],
    cancelled: ['canceled', 'no_show'],
    notStay: ['not_confirmed'],
  }),
};

const roomStatusSchema = createStatusSchema({
  confirmed: ['not_checked_in'],
  inHouse: ['in_house'],
  checkedOut: ['checked_out'],
  cancelled: ['cancelled'],
});

// An unassigned room has a null or empty id.
const optionalIdSchema = z.union([idSchema, z.literal('')]).nullish();

const listedReservationSchema = z.object({
  ...reservationFields,
  guestID: optionalIdSchema,
  rooms: z.array(
    z.object({
      roomID: optionalIdSchema,
      guestID: optionalIdSchema,
      roomCheckIn: dateSchema,
      roomCheckOut: dateSchema,
      roomStatus: roomStatusSchema.nullish(),
    }),
  ),
});

export const reservationSchema = listedReservationSchema
  // Unassigned rooms are listed too, so an empty list is incomplete and vacates nothing.
  .refine(({status, rooms}) => status !== 'confirmed' || rooms.length > 0, {
    path: ['rooms'],
  })
  .transform(mapReservation);

/** `getReservation` names the same values differently, and has no status per room. */
export const reservationDetailsSchema = z
  .object({
    ...reservationFields,
    assigned: z.array(
      z.object({
        roomID: idSchema,
        guestID: optionalIdSchema,
        startDate: dateSchema,
        endDate: dateSchema,
      }),
    ),
  })
  .transform(({assigned, ...reservation}) =>
    mapReservation({
      ...reservation,
      rooms: assigned.map(room => ({
        ...room,
        roomCheckIn: room.startDate,
        roomCheckOut: room.endDate,
      })),
    }),
  );

function mapReservation(
  reservation: z.output<typeof listedReservationSchema>,
): Booking {
  const {propertyID, status} = reservation;
  return {
    id: `${propertyID}/${reservation.reservationID}`,
    status,
    segments: reservation.rooms.flatMap(room => {
      const guestID = room.guestID || reservation.guestID;
      if (!room.roomID) {
        return [];
      }
      return {
        unitId: room.roomID,
        guestId: guestID ? `${propertyID}/${guestID}` : undefined,
        arrival: {date: room.roomCheckIn, time: null},
        departure: {date: room.roomCheckOut, time: null},
        status: getRoomStatus(status, room.roomStatus),
      };
    }),
  };
}

/** A room that is still in house outlives the checkout of its reservation. */
function getRoomStatus(
  reservationStatus: BookingStatus,
  roomStatus: BookingStatus | null | undefined,
): BookingStatus | undefined {
  const isRoomStatusDecisive =
    reservationStatus === 'confirmed' ||
    (reservationStatus === 'checkedOut' && roomStatus === 'inHouse');
  return isRoomStatusDecisive ? (roomStatus ?? undefined) : undefined;
}
