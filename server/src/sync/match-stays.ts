import type {SourceStay} from '../booking-sources/booking-source.types';
import {getBookedEnd} from '../reservations/effective-checkout';
import type {Reservation} from '../reservations/reservation.entity';
import {compareStays} from '../reservations/stay-timeline';
import type {PlannedProperty} from './plan-reported-stay';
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
  // A booking that moved to a later period has several reservations; the last one is current.
  const storedByExternalId = new Map(
    storedStays.toSorted(compareStays).map(stay => [stay.externalId, stay]),
  );
  const listedIds = new Set<string | null>(
    sourceStays.map(stay => stay.externalId),
  );
  const unlistedStays = new Set(
    storedStays.filter(stay => !listedIds.has(stay.externalId)),
  );

  const matches = new Map<SourceStay, Reservation>();
  for (const source of sourceStays) {
    const stored =
      storedByExternalId.get(source.externalId) ??
      [...unlistedStays].find(
        stay =>
          isFeed &&
          canAdoptIdentifier(stay, source, now) &&
          isSameFeedStay(source, stay, property.timeZone),
      );
    if (stored !== undefined) {
      matches.set(source, stored);
      unlistedStays.delete(stored);
    }
  }
  return {
    matches,
    missingStays: [...unlistedStays].filter(stay => getBookedEnd(stay) > now),
  };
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
