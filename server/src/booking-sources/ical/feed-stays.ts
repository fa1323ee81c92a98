import type ICAL from 'ical.js';
import {BookingSourceError} from '../booking-source.error';
import type {
  ReadContext,
  SkippedRecord,
  SourceStay,
} from '../booking-source.types';
import {
  createStay,
  getDateWindow,
  getOrderingMs,
  idSchema,
} from '../source-values';
import {parseEventSummary} from './event-summary';
import {getEventTimes} from './event-times';
import type {Feed} from './parse-feed';

export const FEED_PROPERTY_ID = 'feed';

// These producers label every reservation, so any other event of theirs is not known to be one.
const LABELING_PRODUCER = /airbnb|homeaway|vrbo/i;
const BOOKING_COM_PRODUCER = /\bbooking\.com/i;
const BOOKING_COM_SUMMARY = 'CLOSED - Not available';

type EventResult = SourceStay | SkippedRecord | null;

export function getFeedStays(
  feed: Feed,
  {now, knownStays}: ReadContext,
): {stays: SourceStay[]; skippedRecords: SkippedRecord[]} {
  if (isBookingComFeed(feed)) {
    throw new BookingSourceError('feedUnsupported');
  }
  const windowStartMs = Date.parse(getDateWindow(now).firstDepartureDate);
  const knownStaysById = new Map(
    knownStays.map(stay => [stay.externalId, stay]),
  );
  const isRelevant = (stay: SourceStay): boolean =>
    getOrderingMs(stay.departure) >= windowStartMs ||
    knownStaysById.has(stay.externalId);

  const results = feed.events
    .map(event => readEvent(event, feed))
    .filter(result => !!result);
  const skippedRecords = results.filter(result => 'recordType' in result);
  const eventStays = results
    .filter(result => 'externalId' in result)
    .filter(isRelevant);
  const unreadStays = skippedRecords.flatMap(({recordId}) => {
    const knownStay = knownStaysById.get(recordId ?? '');
    return knownStay ? [createStay(knownStay, 'unknown')] : [];
  });

  const staysById = new Map<string, SourceStay>();
  for (const stay of [...eventStays.sort(compareDuplicates), ...unreadStays]) {
    if (!staysById.has(stay.externalId)) {
      staysById.set(stay.externalId, stay);
    } else if (stay.status !== 'unknown') {
      skippedRecords.push(createSkippedRecord(stay.externalId, 'UID'));
    }
  }
  return {stays: [...staysById.values()], skippedRecords};
}

/** Booking.com exports unavailable ranges, which hide the checkout between two stays. */
function isBookingComFeed({productId, events}: Feed): boolean {
  return (
    BOOKING_COM_PRODUCER.test(productId) ||
    (events.length > 0 &&
      events.every(event => getText(event, 'summary') === BOOKING_COM_SUMMARY))
  );
}

/** Of events with one `UID`, the first is kept: the one that cannot cause an early checkout. */
function compareDuplicates(first: SourceStay, second: SourceStay): number {
  return (
    Number(second.status === 'confirmed') -
      Number(first.status === 'confirmed') ||
    getOrderingMs(second.departure) - getOrderingMs(first.departure)
  );
}

function readEvent(event: ICAL.Component | null, feed: Feed): EventResult {
  const uid = idSchema.safeParse(getText(event, 'uid')).data ?? null;
  if (!event) {
    return createSkippedRecord(uid, 'VEVENT');
  }
  try {
    return mapEvent(event, uid, feed);
  } catch {
    // ical.js decodes values lazily, so a malformed time zone rule throws only here.
    return createSkippedRecord(uid, 'VEVENT');
  }
}

function mapEvent(
  event: ICAL.Component,
  uid: string | null,
  feed: Feed,
): EventResult {
  const status = getText(event, 'status').toUpperCase() || 'CONFIRMED';
  const {kind, guestFirstName} = parseEventSummary(getText(event, 'summary'));
  if (
    status === 'TENTATIVE' ||
    (kind === 'notStay' && status !== 'CANCELLED')
  ) {
    return null;
  }
  if (status !== 'CONFIRMED' && status !== 'CANCELLED') {
    return createSkippedRecord(uid, 'STATUS');
  }
  if (
    status === 'CONFIRMED' &&
    kind === 'unrecognized' &&
    LABELING_PRODUCER.test(feed.productId)
  ) {
    return createSkippedRecord(uid, 'SUMMARY');
  }
  if (event.hasProperty('rrule')) {
    return createSkippedRecord(uid, 'RRULE');
  }
  const {arrival, departure} = getEventTimes(event, feed.timeZones);
  if (!arrival) {
    return createSkippedRecord(uid, 'DTSTART');
  }
  if (!departure || getOrderingMs(departure) < getOrderingMs(arrival)) {
    return createSkippedRecord(uid, 'DTEND');
  }
  const externalId = uid ?? `arrival:${getOrderingMs(arrival)}`;
  return createStay(
    {
      externalId,
      propertyExternalId: FEED_PROPERTY_ID,
      guestFirstName,
      arrival,
      departure,
    },
    status === 'CANCELLED' ? 'cancelled' : 'confirmed',
  );
}

// The raw jCal value is read because decoding a value of an unexpected type can throw.
function getText(event: ICAL.Component | null, name: string): string {
  const value: unknown = event?.getFirstProperty(name)?.jCal[3];
  return typeof value === 'string' ? value.trim() : '';
}

function createSkippedRecord(
  recordId: string | null,
  invalidField: string,
): SkippedRecord {
  return {recordType: 'stay', recordId, invalidFields: [invalidField]};
}
