import {z} from 'zod';
import type {Booking, Segment} from '../api/api-provider.types';
import {createStatusSchema} from '../api/booking-status';
import {MAX_SAME_DAY_GAP_MS} from '../api/stay-periods';
import {
  idSchema,
  instantSchema,
  optionalTextSchema,
  optionalTimeSchema,
  optionalTimeZoneSchema,
} from '../source-values';

export const hotelSchema = z.object({
  id: idSchema,
  name: optionalTextSchema,
  timeZone: optionalTimeZoneSchema,
});

export const unitSchema = z.object({
  id: idSchema,
  name: optionalTextSchema,
  // A unit that belongs to no group has no type.
  unitGroup: z.object({type: z.string().nullish()}).nullish(),
});

export const timeSlicesSchema = z
  .object({
    timeSliceDefinitions: z.array(
      z.object({
        template: optionalTextSchema,
        checkInTime: optionalTimeSchema,
        checkOutTime: optionalTimeSchema,
      }),
    ),
  })
  .optional();

const referenceSchema = z.object({id: idSchema});

const reservationFieldsSchema = z.object({
  id: idSchema,
  status: createStatusSchema({
    confirmed: ['Confirmed', 'InHouse'],
    checkedOut: ['CheckedOut'],
    cancelled: ['Canceled', 'NoShow'],
  }),
  arrival: instantSchema,
  departure: instantSchema,
  checkInTime: instantSchema.nullish(),
  primaryGuest: z.object({firstName: optionalTextSchema}).nullish(),
  unit: referenceSchema.nullish(),
  assignedUnits: z
    .array(
      z.object({
        unit: referenceSchema,
        timeRanges: z
          .array(z.object({from: instantSchema, to: instantSchema}))
          .min(1),
      }),
    )
    .nullish(),
});

type Reservation = z.output<typeof reservationFieldsSchema>;

export const reservationSchema = reservationFieldsSchema.transform(
  (reservation): Booking => ({
    id: reservation.id,
    status: reservation.status,
    guestFirstName: reservation.primaryGuest?.firstName,
    segments: mapSegments(reservation),
  }),
);

/** A range can follow the hotel's default times, so the reservation's own times win at both ends. */
function mapSegments(reservation: Reservation): Segment[] {
  const {arrival, departure, unit, assignedUnits} = reservation;
  const ranges = (assignedUnits ?? []).flatMap(assignment =>
    assignment.timeRanges
      .filter(range => range.from < departure)
      .map(range => ({
        ...range,
        unitId: assignment.unit.id,
      })),
  );
  if (ranges.length === 0 && unit) {
    ranges.push({from: arrival, to: departure, unitId: unit.id});
  }
  return ranges.map(({from, to, unitId}) => {
    const isFirst =
      ranges.every(other => other.from >= from) && isSameDay(from, arrival);
    const isLast =
      ranges.every(other => other.to <= to) && isSameDay(to, departure);
    return {
      unitId,
      arrival: {instant: isFirst ? arrival : from},
      departure: {instant: isLast || to > departure ? departure : to},
      checkedInAt: isFirst ? reservation.checkInTime : null,
    };
  });
}

function isSameDay(firstInstant: string, secondInstant: string): boolean {
  return (
    Math.abs(Date.parse(firstInstant) - Date.parse(secondInstant)) <=
    MAX_SAME_DAY_GAP_MS
  );
}
