import ICAL from 'ical.js';
import {DateTime, Duration, IANAZone} from 'luxon';
import {z} from 'zod';
import type {SourceTime} from '../booking-source.types';
import {dateSchema, instantSchema} from '../source-values';

const ALL_DAY_DURATION = 'P1D';

/** A jCal (RFC 7265) property: name, parameters, type and value. */
const jcalPropertySchema = z.tuple([
  z.string(),
  z.object({tzid: z.string().optional()}),
  z.string(),
  z.string().trim(),
]);

interface TimeValue {
  /** ISO 8601 date, or date and time with an optional `Z`. */
  text: string;
  zoneId?: string;
}

/** Null means that the value is absent, invalid or in a zone that cannot be resolved. */
export function getEventTimes(
  event: ICAL.Component,
  timeZones: ICAL.Component[],
): {arrival: SourceTime | null; departure: SourceTime | null} {
  const start = getTimeValue(event, 'dtstart');
  const end = event.hasProperty('dtend')
    ? getTimeValue(event, 'dtend')
    : start && addDuration(start, getTimeValue(event, 'duration')?.text);
  return {
    arrival: start && resolveTime(start, timeZones),
    departure: end && resolveTime(end, timeZones),
  };
}

// The raw value is read because ICAL.Time turns an invalid date into a nearby valid one.
function getTimeValue(event: ICAL.Component, name: string): TimeValue | null {
  const {data} = jcalPropertySchema.safeParse(
    event.getFirstProperty(name)?.toJSON(),
  );
  return data ? {text: data[3], zoneId: data[1].tzid} : null;
}

/** RFC 5545 gives an all-day event without an end a duration of one day. */
function addDuration(
  start: TimeValue,
  durationText: string | undefined,
): TimeValue | null {
  const isAllDay = !start.text.includes('T');
  const duration = Duration.fromISO(
    durationText ?? (isAllDay ? ALL_DAY_DURATION : ''),
  );
  if (!duration.isValid) {
    return null;
  }
  const end = DateTime.fromISO(start.text, {zone: 'utc'}).plus(duration);
  const text = isAllDay
    ? end.toISODate()
    : end.toISO({
        includeOffset: start.text.endsWith('Z'),
        suppressMilliseconds: true,
      });
  return text ? {...start, text} : null;
}

function resolveTime(
  {text, zoneId}: TimeValue,
  timeZones: ICAL.Component[],
): SourceTime | null {
  if (dateSchema.safeParse(text).success) {
    return {date: text, time: null};
  }
  const isUtc = text.endsWith('Z');
  const {data: utcReading} = instantSchema.safeParse(isUtc ? text : `${text}Z`);
  if (!utcReading) {
    return null;
  }
  if (isUtc) {
    return {instant: utcReading};
  }
  if (!zoneId) {
    return {date: text.slice(0, 10), time: text.slice(11, 16)};
  }
  const instant = resolveZonedTime(text, zoneId, timeZones);
  return instant ? {instant} : null;
}

/** A `TZID` that is no IANA name, as Outlook writes them, is defined by a `VTIMEZONE`. */
function resolveZonedTime(
  text: string,
  zoneId: string,
  timeZones: ICAL.Component[],
): string | null {
  if (IANAZone.create(zoneId).isValid) {
    return DateTime.fromISO(text, {zone: zoneId}).toUTC().toISO();
  }
  const definition = timeZones.find(
    zone => zone.getFirstPropertyValue('tzid') === zoneId,
  );
  if (!definition) {
    return null;
  }
  try {
    const time = ICAL.Time.fromDateTimeString(text);
    time.zone = new ICAL.Timezone(definition);
    return time.toJSDate().toISOString();
  } catch {
    // ical.js decodes a definition's rules only here.
    return null;
  }
}
