import {DateTime, IANAZone} from 'luxon';
import {z} from 'zod';
import {DAY_MS} from '../common/time-units';
import type {
  KnownStay,
  SourceStay,
  SourceStayStatus,
  SourceTime,
} from './booking-source.types';

const MAX_ID_LENGTH = 255;
const MAX_TEXT_LENGTH = 200;
const TIME_FORMATS = ['H:mm', 'H:mm:ss', 'h:mm a', 'h:mma', 'h a', 'ha'];
const SUPPORTED_YEAR = /^(19|2\d)\d\d-/;
// Two days cover every UTC offset and a provider whose date filters are exclusive.
const WINDOW_PAST_DAYS = 2;
// A TV's schedule holds the arrivals of the next 30 days.
const WINDOW_FUTURE_DAYS = 35;

export const idSchema = z.union([
  z
    .string()
    .max(MAX_ID_LENGTH)
    .regex(/^[^\p{Cc}\p{Cs}]+$/u),
  z.int().transform(String),
]);

export const dateSchema = z.iso.date().regex(SUPPORTED_YEAR);

export const instantSchema = z.iso
  .datetime({offset: true})
  .regex(SUPPORTED_YEAR)
  .transform(value => new Date(value).toISOString());

// The optional values below become null when unusable: none justifies skipping its record.

export const optionalTextSchema = z
  .string()
  .transform(value => {
    const text = value
      .toWellFormed()
      .replace(/[\p{Cc}\s]+/gu, ' ')
      .trim();
    return [...text].slice(0, MAX_TEXT_LENGTH).join('') || null;
  })
  .catch(null);

export const optionalTimeZoneSchema = z
  .string()
  .trim()
  .transform(name => (IANAZone.create(name).isValid ? name : null))
  .catch(null);

export const optionalTimeSchema = z
  .string()
  .trim()
  .transform(parseTimeOfDay)
  .catch(null);

function parseTimeOfDay(text: string): string | null {
  // 24:00 ends the same day, whereas the parser would return 00:00, which starts it.
  if (text.startsWith('24:00')) {
    return '23:59';
  }
  const time = TIME_FORMATS.map(format =>
    DateTime.fromFormat(text, format, {zone: 'utc', locale: 'en-US'}),
  ).find(candidate => candidate.isValid);
  return time?.toFormat('HH:mm') ?? null;
}

/** The dates that a read covers, as `YYYY-MM-DD`. */
export interface DateWindow {
  firstDepartureDate: string;
  lastArrivalDate: string;
}

export function getDateWindow(now: Date): DateWindow {
  const today = DateTime.fromJSDate(now, {zone: 'utc'});
  return {
    firstDepartureDate: today
      .minus({days: WINDOW_PAST_DAYS})
      .toFormat('yyyy-MM-dd'),
    lastArrivalDate: today
      .plus({days: WINDOW_FUTURE_DAYS})
      .toFormat('yyyy-MM-dd'),
  };
}

/** Orders the times of one source. A local date counts as its UTC midnight. */
export function getOrderingMs(time: SourceTime): number {
  return Date.parse('instant' in time ? time.instant : time.date);
}

export function compareArrivals(
  first: {arrival: SourceTime},
  second: {arrival: SourceTime},
): number {
  return getOrderingMs(first.arrival) - getOrderingMs(second.arrival);
}

export function isChronological(
  arrival: SourceTime,
  departure: SourceTime,
): boolean {
  // A departure date includes every instant of that day.
  const toleranceMs = 'instant' in arrival && 'date' in departure ? DAY_MS : 0;
  return getOrderingMs(arrival) <= getOrderingMs(departure) + toleranceMs;
}

export function createStay(
  stay: KnownStay,
  status: SourceStayStatus,
): SourceStay {
  const {externalId, propertyExternalId, guestFirstName, arrival, departure} =
    stay;
  return {
    externalId,
    propertyExternalId,
    guestFirstName,
    arrival,
    departure,
    status,
    checkedInAt: null,
  };
}
