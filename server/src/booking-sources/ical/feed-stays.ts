import type ICAL from 'ical.js';
import {BookingSourceError} from '../booking-source.error';
import type {
  ReadContext,
  SkippedRecord,
  SourceStay,
  SourceTime,
} from '../booking-source.types';
import {
  createStay,
  getDateWindow,
  getOrderingMs,
  idSchema,
  isChronological,
} from '../source-values';
import {parseEventSummary} from './event-summary';
import {getEventTimes} from './event-times';
import type {Feed} from './parse-feed';

export const FEED_PROPERTY_ID = 'feed';

// These producers label every reservation, so any other event of theirs is not known to be one.
const LABELING_PRODUCER = /airbnb|homeaway|vrbo/i;
const BOOKING_COM_PRODUCER = /\bbooking\.com/i;
const BOOKING_COM_SUMMARY = 'CLOSED - Not available';

interface FeedEvent {
  uid: string | null;
  status: string;
  summary: string;
  isRecurring: boolean;
  arrival: SourceTime | null;
  departure: SourceTime | null;
}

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
  const isHistory = ({uid, departure, isRecurring}: FeedEvent): boolean =>
    departure !== null &&
    getOrderingMs(departure) < windowStartMs &&
    !isRecurring &&
    !knownStaysById.has(uid ?? '');

  const results = feed.events
    .map(component => readEvent(component, feed.timeZones))
    .filter(event => !isHistory(event))
    .flatMap(event => mapEvent(event, feed.productId) ?? []);
  const skippedRecords = results.filter(result => 'recordType' in result);
  const eventStays = results.filter(result => 'externalId' in result);
  const unreadStays = skippedRecords.flatMap(({recordId}) => {
    const knownStay = knownStaysById.get(recordId ?? '');
    return knownStay ? [createStay(knownStay, 'unknown')] : [];
  });

  const staysById = new Map<string, SourceStay>();
  for (const stay of [...eventStays.sort(compareDuplicates), ...unreadStays]) {
    if (!staysById.has(stay.externalId)) {
      staysById.set(stay.externalId, stay);
    } else if (stay.status === 'confirmed') {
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

function readEvent(
  component: ICAL.Component | null,
  timeZones: ICAL.Component[],
): FeedEvent {
  return {
    uid: idSchema.safeParse(getText(component, 'uid')).data ?? null,
    status: getText(component, 'status').toUpperCase() || 'CONFIRMED',
    summary: getText(component, 'summary'),
    isRecurring: component?.hasProperty('rrule') ?? false,
    ...(component
      ? getEventTimes(component, timeZones)
      : {arrival: null, departure: null}),
  };
}

/** Returns null for a block or a tentative booking. */
function mapEvent(
  event: FeedEvent,
  productId: string,
): SourceStay | SkippedRecord | null {
  const {uid, status, arrival, departure} = event;
  const {kind, guestFirstName} = parseEventSummary(event.summary);
  const isCancelled = status === 'CANCELLED';
  if (status === 'TENTATIVE' || (kind === 'notStay' && !isCancelled)) {
    return null;
  }
  if (!arrival) {
    return createSkippedRecord(uid, 'DTSTART');
  }
  if (!departure || !isChronological(arrival, departure)) {
    return createSkippedRecord(uid, 'DTEND');
  }
  if (event.isRecurring) {
    return createSkippedRecord(uid, 'RRULE');
  }
  if (status !== 'CONFIRMED' && !isCancelled) {
    return createSkippedRecord(uid, 'STATUS');
  }
  if (
    kind === 'unrecognized' &&
    !isCancelled &&
    LABELING_PRODUCER.test(productId)
  ) {
    return createSkippedRecord(uid, 'SUMMARY');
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
    isCancelled ? 'cancelled' : 'confirmed',
  );
}

// The raw jCal value is read because decoding a value of an unexpected type can throw.
function getText(component: ICAL.Component | null, name: string): string {
  const value: unknown = component?.getFirstProperty(name)?.jCal[3];
  return typeof value === 'string' ? value.trim() : '';
}

function createSkippedRecord(
  recordId: string | null,
  invalidField: string,
): SkippedRecord {
  return {recordType: 'stay', recordId, invalidFields: [invalidField]};
}
