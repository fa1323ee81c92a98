import {z} from 'zod';
import type {Booking, Unit} from '../api/api-provider.types';
import {createStatusSchema} from '../api/booking-status';
import {
  dateSchema,
  idSchema,
  optionalTextSchema,
  optionalTimeSchema,
} from '../source-values';

const UNASSIGNED_UNIT_ID = '0';
const MAX_UNIT_COUNT = 1_000;

export const pageSchema = z
  .object({
    success: z.literal(true),
    data: z.array(z.unknown()),
    pages: z.object({nextPageExists: z.boolean()}).nullish(),
  })
  .transform(({data, pages}) => ({
    items: data,
    hasMore: pages?.nextPageExists ?? false,
  }));

const roomTypeSchema = z.object({
  id: idSchema,
  name: optionalTextSchema,
  qty: z.int().min(0).max(MAX_UNIT_COUNT),
  units: z.array(z.object({id: idSchema, name: optionalTextSchema})).nullish(),
});

export const propertySchema = z
  .object({
    name: optionalTextSchema,
    checkInStart: optionalTimeSchema,
    checkOutEnd: optionalTimeSchema,
    roomTypes: z.array(roomTypeSchema),
  })
  .transform((property): Unit[] => {
    const units = property.roomTypes.flatMap(mapRoomType);
    const isSingleUnit = units.filter(unit => !unit.linkedUnitIds).length === 1;
    return units.map(unit => ({
      ...unit,
      name: isSingleUnit ? (property.name ?? unit.name) : unit.name,
      groupName: isSingleUnit ? null : property.name,
      timeZone: null,
      defaultCheckInTime: property.checkInStart,
      defaultCheckoutTime: property.checkOutEnd,
    }));
  });

function mapRoomType(
  roomType: z.output<typeof roomTypeSchema>,
): Pick<Unit, 'externalId' | 'name' | 'linkedUnitIds'>[] {
  const typeName = roomType.name ?? roomType.id;
  // Units that the host has not named are numbered from 1.
  const sourceUnits = roomType.units?.length
    ? roomType.units
    : Array.from({length: roomType.qty}, (_, index) => ({
        id: String(index + 1),
        name: null,
      }));
  const isSingleUnit = sourceUnits.length === 1;
  const units = sourceUnits.map(unit => ({
    externalId: `${roomType.id}-${unit.id}`,
    name: isSingleUnit ? typeName : `${typeName} ${unit.name ?? unit.id}`,
  }));
  const unassignedUnit = {
    externalId: `${roomType.id}-${UNASSIGNED_UNIT_ID}`,
    name: typeName,
    linkedUnitIds: isSingleUnit ? units.map(unit => unit.externalId) : [],
  };
  return [...units, unassignedUnit];
}

const SOURCE_STATUSES = {
  confirmed: ['confirmed', 'new'],
  cancelled: ['cancelled'],
  notStay: ['request', 'inquiry', 'black'],
};

/** The default filter omits cancelled bookings, so requests name every status. */
export const ALL_STATUSES = Object.values(SOURCE_STATUSES).flat();

export const bookingSchema = z
  .object({
    id: idSchema,
    roomId: idSchema,
    unitId: idSchema.nullish(),
    status: createStatusSchema(SOURCE_STATUSES),
    subStatus: optionalTextSchema,
    arrival: dateSchema,
    departure: dateSchema,
    firstName: optionalTextSchema,
  })
  .transform((booking): Booking => ({
    id: booking.id,
    status:
      booking.status === 'confirmed' && booking.subStatus === 'noShow'
        ? 'cancelled'
        : booking.status,
    guestFirstName: booking.firstName,
    segments: [
      {
        unitId: `${booking.roomId}-${booking.unitId ?? UNASSIGNED_UNIT_ID}`,
        arrival: {date: booking.arrival, time: null},
        departure: {date: booking.departure, time: null},
      },
    ],
  }));
