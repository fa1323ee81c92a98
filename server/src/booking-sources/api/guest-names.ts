import {DAY_MS} from '../../common/time-units';
import {BookingSourceError} from '../booking-source.error';
import type {ReadContext, SourceStay} from '../booking-source.types';
import {getOrderingMs} from '../source-values';
import type {GuestStay} from './booking-stays';

const LOOKAHEAD_MS = 2 * DAY_MS;
const MAX_LOOKUP_COUNT = 5;

/**
 * Adds the first names that cost one request each. A stored name is reused, and only current
 * and imminent stays are looked up, a few per read.
 */
export async function addGuestNames(
  guestStays: GuestStay[],
  {knownStays, now}: ReadContext,
  getGuestFirstName: (guestId: string) => Promise<string | null>,
): Promise<SourceStay[]> {
  const storedNames = new Map(
    knownStays.map(stay => [stay.externalId, stay.guestFirstName]),
  );
  const unnamedGuestIds = guestStays.flatMap(({stay, guestId}) =>
    guestId && !storedNames.get(stay.externalId) && isImminent(stay, now)
      ? [guestId]
      : [],
  );
  const namesByGuestId = new Map<string | undefined, string | null>();
  await Promise.all(
    sampleGuestIds(unnamedGuestIds).map(async guestId => {
      namesByGuestId.set(
        guestId,
        await getGuestFirstName(guestId).catch(ignoreSourceError),
      );
    }),
  );
  return guestStays.map(({stay, guestId}) => ({
    ...stay,
    guestFirstName:
      storedNames.get(stay.externalId) ?? namesByGuestId.get(guestId) ?? null,
  }));
}

function isImminent(
  {status, arrival, departure}: SourceStay,
  now: Date,
): boolean {
  return (
    status === 'confirmed' &&
    getOrderingMs(arrival) <= now.getTime() + LOOKAHEAD_MS &&
    getOrderingMs(departure) + DAY_MS >= now.getTime()
  );
}

/** The sample is random so that guests without a first name cannot use up every read. */
function sampleGuestIds(guestIds: string[]): string[] {
  return [...new Set(guestIds)]
    .map(guestId => ({guestId, rank: Math.random()}))
    .sort((first, second) => first.rank - second.rank)
    .slice(0, MAX_LOOKUP_COUNT)
    .map(({guestId}) => guestId);
}

/** A missing greeting must not delay a changed checkout time. */
function ignoreSourceError(error: unknown): null {
  if (error instanceof BookingSourceError) {
    return null;
  }
  throw error;
}
