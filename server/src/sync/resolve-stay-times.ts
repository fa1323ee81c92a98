import {DateTime} from 'luxon';
import type {SourceTime} from '../booking-sources/booking-source.types';

export interface TimeSettings {
  timeZone: string | null;
  defaultCheckInTime: string;
  defaultCheckoutTime: string;
}

export interface StayPeriod {
  arrivalAt: Date;
  departureAt: Date;
}

const MIDNIGHT = '00:00';
const MAX_CACHED_INSTANTS = 50_000;

// Every poll resolves the same few local times again, and zone lookups are its main CPU cost.
const instantMsByLocalTime = new Map<string, number>();

/**
 * A time that a zone transition skips or repeats resolves to the later instant,
 * so that a checkout is never early.
 */
export function resolveLocalTime(
  date: string,
  time: string,
  timeZone: string,
): Date {
  const key = `${date}T${time} ${timeZone}`;
  let instantMs = instantMsByLocalTime.get(key);
  if (instantMs === undefined) {
    const candidates = DateTime.fromISO(`${date}T${time}`, {
      zone: timeZone,
    }).getPossibleOffsets();
    instantMs = Math.max(...candidates.map(value => value.toMillis()));
    if (instantMsByLocalTime.size >= MAX_CACHED_INSTANTS) {
      instantMsByLocalTime.clear();
    }
    instantMsByLocalTime.set(key, instantMs);
  }
  return new Date(instantMs);
}

/** The property-local `YYYY-MM-DD`, or null for an instant without a time zone. */
export function getLocalDate(
  value: SourceTime,
  timeZone: string | null,
): string | null {
  if ('date' in value) {
    return value.date;
  }
  return timeZone === null
    ? null
    : DateTime.fromISO(value.instant, {zone: timeZone}).toISODate();
}

/** Returns null when a local time needs the time zone and the property has none. */
export function resolveStayTimes(
  arrival: SourceTime,
  departure: SourceTime,
  {timeZone, defaultCheckInTime, defaultCheckoutTime}: TimeSettings,
): StayPeriod | null {
  if ('instant' in arrival && 'instant' in departure) {
    return {
      arrivalAt: new Date(arrival.instant),
      departureAt: new Date(departure.instant),
    };
  }
  if (timeZone === null) {
    return null;
  }
  const resolveTime = (value: SourceTime, defaultTime: string): Date =>
    'instant' in value
      ? new Date(value.instant)
      : resolveLocalTime(value.date, value.time ?? defaultTime, timeZone);

  const arrivalAt = resolveTime(arrival, defaultCheckInTime);
  const isSameDayWithoutTime =
    'date' in departure &&
    departure.time === null &&
    departure.date === getLocalDate(arrival, timeZone);
  const departureAt = isSameDayWithoutTime
    ? resolveLocalTime(getNextDate(departure.date), MIDNIGHT, timeZone)
    : resolveTime(departure, defaultCheckoutTime);

  // A day booking can end before the default check-in time.
  return arrivalAt < departureAt
    ? {arrivalAt, departureAt}
    : {arrivalAt: resolveTime(arrival, MIDNIGHT), departureAt};
}

function getNextDate(date: string): string {
  return DateTime.fromISO(date, {zone: 'utc'})
    .plus({days: 1})
    .toFormat('yyyy-MM-dd');
}
