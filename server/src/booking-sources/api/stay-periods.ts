import {HOUR_MS} from '../../common/time-units';
import type {KnownStay} from '../booking-source.types';
import {compareArrivals, getOrderingMs} from '../source-values';
import type {Segment} from './api-provider.types';

// Consecutive nights can leave a gap from checkout time to check-in time. A night elsewhere
// leaves at least 23 hours.
export const MAX_SAME_DAY_GAP_MS = 20 * HOUR_MS;

/** Joins a guest's consecutive segments in one unit, so that no checkout falls between them. */
export function mergeSegments(segments: Segment[]): Segment[] {
  const periods: Segment[] = [];
  for (const segment of segments.toSorted(compareArrivals)) {
    const previous = periods.find(period => isContinuation(period, segment));
    if (!previous) {
      periods.push({...segment});
    } else if (
      getOrderingMs(segment.departure) >= getOrderingMs(previous.departure)
    ) {
      previous.departure = segment.departure;
      previous.status = segment.status;
    }
  }
  return periods;
}

function isContinuation(period: Segment, segment: Segment): boolean {
  return (
    period.unitId === segment.unitId &&
    period.guestId === segment.guestId &&
    getOrderingMs(segment.arrival) - getOrderingMs(period.departure) <=
      MAX_SAME_DAY_GAP_MS
  );
}

/**
 * Gives each period the id `<booking>:<unit>:<index>`. A period keeps the id of the known stay
 * that it overlaps, because a changed id would end that stay when another period is removed.
 */
export function assignStayIds(
  bookingId: string,
  periods: Segment[],
  knownStays: KnownStay[],
): Map<string, Segment> {
  const periodsById = new Map<string, Segment>();
  const orderedStays = knownStays.toSorted(compareArrivals);
  const newPeriods = periods.filter(period => {
    const knownStay = orderedStays.find(
      stay => !periodsById.has(stay.externalId) && isOverlapping(stay, period),
    );
    if (knownStay) {
      periodsById.set(knownStay.externalId, period);
    }
    return !knownStay;
  });
  for (const period of newPeriods) {
    const idPrefix = `${encodeURIComponent(bookingId)}:${period.unitId}`;
    let index = periods
      .filter(other => other.unitId === period.unitId)
      .indexOf(period);
    while (periodsById.has(`${idPrefix}:${index}`)) {
      index++;
    }
    periodsById.set(`${idPrefix}:${index}`, period);
  }
  return periodsById;
}

export function getBookingId({externalId}: KnownStay): string {
  return decodeURIComponent(externalId.slice(0, externalId.indexOf(':')));
}

function isOverlapping(stay: KnownStay, period: Segment): boolean {
  return (
    stay.propertyExternalId === period.unitId &&
    getOrderingMs(stay.arrival) < getOrderingMs(period.departure) &&
    getOrderingMs(period.arrival) < getOrderingMs(stay.departure)
  );
}
