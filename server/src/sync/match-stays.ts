import type {SourceStay} from '../booking-sources/booking-source.types';
import {getBookedEnd} from '../reservations/effective-checkout';
import type {Reservation} from '../reservations/reservation.entity';
import {compareStays} from '../reservations/stay-timeline';
import {hasStarted, type PlannedProperty} from './plan-reported-stay';
import {getLocalDate} from './resolve-stay-times';

export interface StayMatchInput {
  property: PlannedProperty;
  /** The property's imported reservations. Manual stays take no part in a sync. */
  storedStays: Reservation[];
  sourceStays: SourceStay[];
  /** A feed can give a stay a new identifier (rule 4). */
  isFeed: boolean;
  now: Date;
}

interface StayMatches {
  matches: Map<SourceStay, Reservation>;
  /** Stored stays that have not ended and that the source does not list. */
  missingStays: Reservation[];
}

export function matchStays({
  property,
  storedStays,
  sourceStays,
  isFeed,
  now,
}: StayMatchInput): StayMatches {
  // Of several reservations with one identifier, the one that ends last is current.
  const storedByExternalId = new Map(
    storedStays
      .toSorted(compareBookedEnds)
      .map(stay => [stay.externalId, stay]),
  );
  const listedIds = new Set<string | null>(
    sourceStays.map(stay => stay.externalId),
  );
  const unlistedStays = new Set(
    storedStays.filter(stay => !listedIds.has(stay.externalId)),
  );

  const matches = new Map<SourceStay, Reservation>();
  const duplicateStays: Reservation[] = [];
  for (const source of sourceStays) {
    const listed = storedByExternalId.get(source.externalId);
    const adopter = [...unlistedStays].find(
      stay =>
        isFeed &&
        canAdoptIdentifier(stay, source, now) &&
        isSameFeedStay(source, stay, property.timeZone) &&
        (listed === undefined || isDuplicateOf(listed, stay, now)),
    );
    if (adopter !== undefined) {
      matches.set(source, adopter);
      unlistedStays.delete(adopter);
      if (listed !== undefined) {
        duplicateStays.push(listed);
      }
    } else if (listed !== undefined) {
      matches.set(source, listed);
    }
  }
  return {
    matches,
    missingStays: [...unlistedStays, ...duplicateStays].filter(
      stay => getBookedEnd(stay) > now,
    ),
  };
}

function compareBookedEnds(first: Reservation, second: Reservation): number {
  return (
    getBookedEnd(first).getTime() - getBookedEnd(second).getTime() ||
    compareStays(first, second)
  );
}

/**
 * A feed can list a stay's new identifier before it drops the old one. The resulting second
 * reservation must not displace the stay in progress, which only a name can identify here.
 */
function isDuplicateOf(
  listed: Reservation,
  unlisted: Reservation,
  now: Date,
): boolean {
  return (
    listed.guestFirstName !== null &&
    unlisted.guestFirstName !== null &&
    hasStarted(unlisted, now) &&
    unlisted.checkoutAt > now &&
    compareStays(unlisted, listed) < 0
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

/** The guest or the host ended the stay ahead of its booking. */
export function isSignedOut(stay: Reservation | undefined, now: Date): boolean {
  return (
    stay !== undefined &&
    stay.checkoutAt <= now &&
    stay.checkoutAt < getBookedEnd(stay)
  );
}

/**
 * Without names, an event that follows a sign-out is more likely the same night resold, and
 * that guest must not inherit the sign-out.
 */
function canAdoptIdentifier(
  stay: Reservation,
  source: SourceStay,
  now: Date,
): boolean {
  const hasBothNames =
    stay.guestFirstName !== null && source.guestFirstName !== null;
  const wasEnded = stay.endedAt !== null && stay.endedAt <= now;
  return !wasEnded && (hasBothNames || !isSignedOut(stay, now));
}
