import type {SourceStay} from '../booking-sources/booking-source.types';
import type {ReservationInput} from '../reservations/derive-reservation';
import {getBookedEnd} from '../reservations/effective-checkout';
import type {Reservation} from '../reservations/reservation.entity';
import {
  getLocalDate,
  resolveStayTimes,
  type StayPeriod,
  type TimeSettings,
} from './resolve-stay-times';

export type PlannedProperty = TimeSettings & {id: string};

export function hasStarted(stay: Reservation, now: Date): boolean {
  return stay.startsAt <= now && stay.startsAt <= stay.checkoutAt;
}

/** Returns what the reservations of one reported stay should be, changed or not. */
export function planReportedStay(
  source: SourceStay,
  stored: Reservation | undefined,
  property: PlannedProperty,
  now: Date,
): ReservationInput[] {
  const times =
    source.status === 'confirmed' ? resolveSourceTimes(source, property) : null;
  const openStay = stored && getBookedEnd(stored) > now ? stored : undefined;

  if (times === null) {
    return openStay ? [planStayWithoutTimes(source, openStay, now)] : [];
  }
  // Past stays are history. Leaving them alone also keeps a purged name from being imported again.
  if (times.departureAt <= now && openStay === undefined) {
    return [];
  }

  const reported: ReservationInput = {
    id: stored?.id,
    propertyId: property.id,
    externalId: source.externalId,
    guestFirstName: source.guestFirstName ?? stored?.guestFirstName ?? null,
    sourceArrival: source.arrival,
    sourceDeparture: source.departure,
    arrivalAt: times.arrivalAt,
    departureAt: times.departureAt,
    status: 'confirmed',
    endedAt: null,
    missingSince: null,
    missingSyncCount: 0,
  };
  if (stored === undefined || !hasStarted(stored, now)) {
    return [reported];
  }
  if (isLaterPeriod(reported, stored, property.timeZone, now)) {
    const newStay = {...reported, id: undefined};
    return openStay ? [cancelStay(openStay, now), newStay] : [newStay];
  }
  // The guest may be present, so only a check-in moves a started stay's arrival later.
  const isArrivalAccepted =
    times.arrivalAt < stored.arrivalAt ||
    (source.checkedInAt !== null && times.arrivalAt <= now);
  const arrivalAt = isArrivalAccepted ? times.arrivalAt : stored.arrivalAt;
  return [{...reported, arrivalAt}];
}

export function cancelStay(stay: Reservation, now: Date): ReservationInput {
  return {...stay, status: 'cancelled', endedAt: now};
}

function resolveSourceTimes(
  {arrival, departure, checkedInAt}: SourceStay,
  property: PlannedProperty,
): StayPeriod | null {
  const times = resolveStayTimes(arrival, departure, property);
  if (times === null || times.departureAt <= times.arrivalAt) {
    return null;
  }
  return checkedInAt !== null && new Date(checkedInAt) < times.departureAt
    ? {...times, arrivalAt: new Date(checkedInAt)}
    : times;
}

function planStayWithoutTimes(
  {status}: SourceStay,
  stay: Reservation,
  now: Date,
): ReservationInput {
  switch (status) {
    case 'cancelled':
      return cancelStay(stay, now);
    case 'checkedOut':
      return {...stay, endedAt: now};
    case 'confirmed':
    case 'unknown':
      return {...stay, endedAt: null, missingSince: null, missingSyncCount: 0};
  }
}

/**
 * Rule 2: an arrival moved to a later day ends a started stay. A later day that has already
 * begun is only a correction, since the booking still has the guest in the property.
 */
function isLaterPeriod(
  reported: ReservationInput,
  stored: Reservation,
  timeZone: string | null,
  now: Date,
): boolean {
  if (reported.arrivalAt >= stored.departureAt) {
    return true;
  }
  if (reported.arrivalAt <= now) {
    return false;
  }
  const reportedDate = getLocalDate(reported.sourceArrival, timeZone);
  const storedDate = getLocalDate(stored.sourceArrival, timeZone);
  return (
    reportedDate !== null && storedDate !== null && reportedDate > storedDate
  );
}
