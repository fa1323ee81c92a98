import {DateTime} from 'luxon';
import type {KnownStay, SourceStay, SourceTime} from '../booking-source.types';
import {createStay} from '../source-values';
import type {Booking, Segment, Unit} from './api-provider.types';
import {assignStayIds, mergeSegments} from './stay-periods';

interface MappingContext {
  unitsById: Map<string, Unit>;
  /** The known stays of this booking. */
  knownStays: KnownStay[];
  now: Date;
}

export interface GuestStay {
  stay: SourceStay;
  guestId?: string;
}

/** Maps a booking to one stay per unit and period, and cancels the known stays that it left. */
export function mapBookingToStays(
  booking: Booking,
  context: MappingContext,
): GuestStay[] {
  const {unitsById, knownStays} = context;
  if (booking.status === 'notStay') {
    return [];
  }
  if (booking.status === 'unknown') {
    return knownStays.map(stay => ({stay: createStay(stay, 'unknown')}));
  }
  // A cancelled room of a live booking is vacated, and must not extend an adjacent segment.
  const segments = booking.segments.filter(
    segment => segment.status !== 'cancelled',
  );
  const periods = mergeSegments(
    segments.flatMap(segment => resolveUnits(segment, unitsById)),
  );
  const periodsById = assignStayIds(booking.id, periods, knownStays);
  const stays = [...periodsById].map(([externalId, period]) => ({
    stay: createPeriodStay(externalId, booking, period, context),
    guestId: period.guestId,
  }));

  // An unlisted unit can be the same room under a new id, so it proves no room move.
  const hasUnlistedUnit = segments.some(
    segment => !unitsById.has(segment.unitId),
  );
  const hasEnded =
    booking.status === 'cancelled' || booking.status === 'checkedOut';
  if (hasUnlistedUnit && !hasEnded) {
    return stays;
  }
  const vacatedStays = knownStays.filter(
    stay => !periodsById.has(stay.externalId),
  );
  return [
    ...stays,
    ...vacatedStays.map(stay => ({stay: createStay(stay, 'cancelled')})),
  ];
}

function resolveUnits(
  segment: Segment,
  unitsById: Map<string, Unit>,
): Segment[] {
  const unitIds = unitsById.get(segment.unitId)?.linkedUnitIds ?? [
    segment.unitId,
  ];
  return unitIds.map(unitId => ({...segment, unitId}));
}

function createPeriodStay(
  externalId: string,
  booking: Booking,
  period: Segment,
  {unitsById, knownStays, now}: MappingContext,
): SourceStay {
  const knownStay = knownStays.find(stay => stay.externalId === externalId);
  const status = period.status ?? booking.status;
  const stay = {
    externalId,
    propertyExternalId: period.unitId,
    guestFirstName: booking.guestFirstName ?? null,
    arrival: period.arrival,
    departure: period.departure,
    checkedInAt: period.checkedInAt ?? null,
  };
  if (status === 'inHouse') {
    const arrival = getObservedArrival(
      period,
      knownStay,
      unitsById.get(period.unitId),
      now,
    );
    return {...stay, arrival, status: 'confirmed'};
  }
  return {...stay, status: status === 'notStay' ? 'unknown' : status};
}

/** An early check-in without a recorded time starts the stay when a read first observes it. */
function getObservedArrival(
  {arrival}: Segment,
  knownStay: KnownStay | undefined,
  unit: Unit | undefined,
  now: Date,
): SourceTime {
  if (!knownStay || !unit?.timeZone || 'instant' in arrival) {
    return arrival;
  }
  const instant =
    'instant' in knownStay.arrival
      ? knownStay.arrival.instant
      : now.toISOString();
  const observedAt = DateTime.fromISO(instant, {zone: unit.timeZone});
  const isEarly =
    observedAt.toISODate() === arrival.date &&
    observedAt.toFormat('HH:mm') < (unit.defaultCheckInTime ?? '24:00');
  return isEarly ? {instant} : arrival;
}
