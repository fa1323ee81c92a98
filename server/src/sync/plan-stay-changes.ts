import {isDeepStrictEqual} from 'node:util';
import type {SourceStay} from '../booking-sources/booking-source.types';
import type {ReservationInput} from '../reservations/derive-reservation';
import {getBookedEnd} from '../reservations/effective-checkout';
import type {Reservation} from '../reservations/reservation.entity';
import {compareStays} from '../reservations/stay-timeline';
import {planMissingStay} from './plan-missing-stay';
import {type PlannedProperty, planReportedStay} from './plan-reported-stay';
import {getLocalDate} from './resolve-stay-times';

const COMPARED_COLUMNS = [
  'externalId',
  'guestFirstName',
  'sourceArrival',
  'sourceDeparture',
  'arrivalAt',
  'departureAt',
  'endedAt',
  'missingSince',
  'missingSyncCount',
] as const;

export interface StayComparison {
  property: PlannedProperty;
  /** The property's imported reservations. Manual stays take no part in a sync. */
  storedStays: Reservation[];
  sourceStays: SourceStay[];
  /** A feed can give a stay a new identifier (rule 4). */
  isFeed: boolean;
  /** False when an unreadable record could be one of the stays that seem to be missing. */
  isComplete: boolean;
  now: Date;
}

/** Compares one property's stays with its source, and returns only those to create or change. */
export function planStayChanges(
  comparison: StayComparison,
): ReservationInput[] {
  const {property, storedStays, sourceStays, isComplete, now} = comparison;
  const {matches, missingStays} = matchStays(comparison);
  const storedById = new Map(storedStays.map(stay => [stay.id, stay]));
  const findStored = ({id}: ReservationInput): Reservation | undefined =>
    id === undefined ? undefined : storedById.get(id);

  const reported = sourceStays.flatMap(source =>
    planReportedStay(source, matches.get(source), property, now),
  );
  const activeStays = reported.filter(
    stay =>
      stay.endedAt === null &&
      stay.departureAt > now &&
      !isSignedOut(findStored(stay), now),
  );
  const missing = isComplete
    ? missingStays.map(stay => planMissingStay(stay, activeStays, now))
    : [];
  return [...reported, ...missing].filter(stay =>
    isChanged(stay, findStored(stay)),
  );
}

/** Rule 4: whether a feed's event is the stored stay under a new identifier. */
export function isSameFeedStay(
  source: SourceStay,
  stored: Reservation,
  timeZone: string | null,
): boolean {
  const arrivalDate = getLocalDate(source.arrival, timeZone);
  const areNamesDifferent =
    source.guestFirstName !== null &&
    stored.guestFirstName !== null &&
    source.guestFirstName.toLowerCase() !== stored.guestFirstName.toLowerCase();
  return (
    source.status === 'confirmed' &&
    arrivalDate !== null &&
    arrivalDate === getLocalDate(stored.sourceArrival, timeZone) &&
    !areNamesDifferent
  );
}

function matchStays({
  property,
  storedStays,
  sourceStays,
  isFeed,
  now,
}: StayComparison): {
  matches: Map<SourceStay, Reservation>;
  missingStays: Reservation[];
} {
  // A booking that moved to a later period has several reservations; the last one is current.
  const storedByExternalId = new Map(
    [...storedStays].sort(compareStays).map(stay => [stay.externalId, stay]),
  );
  const listedIds = new Set<string | null>(
    sourceStays.map(stay => stay.externalId),
  );
  const missingStays = new Set(
    storedStays.filter(
      stay => !listedIds.has(stay.externalId) && getBookedEnd(stay) > now,
    ),
  );

  const matches = new Map<SourceStay, Reservation>();
  for (const source of sourceStays) {
    const stored =
      storedByExternalId.get(source.externalId) ??
      [...missingStays].find(
        stay =>
          isFeed &&
          !isSignedOut(stay, now) &&
          isSameFeedStay(source, stay, property.timeZone),
      );
    if (stored !== undefined) {
      matches.set(source, stored);
      missingStays.delete(stored);
    }
  }
  return {matches, missingStays: [...missingStays]};
}

/** The guest or the host ended the stay ahead of its booking. */
function isSignedOut(stay: Reservation | undefined, now: Date): boolean {
  return (
    stay !== undefined &&
    stay.checkoutAt <= now &&
    stay.checkoutAt < getBookedEnd(stay)
  );
}

function isChanged(
  planned: ReservationInput,
  stored: Reservation | undefined,
): boolean {
  return (
    stored === undefined ||
    COMPARED_COLUMNS.some(
      column => !isDeepStrictEqual(planned[column], stored[column]),
    )
  );
}
