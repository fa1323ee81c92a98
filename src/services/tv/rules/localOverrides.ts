import type {LocalOverride, StoredStay} from '../../../stores/StoredTvState';

/**
 * Rule 7, for the overrides that the schedule may not include yet. Applying one
 * that it already includes changes nothing.
 */
export function applyLocalOverrides(
  stay: StoredStay,
  overrides: LocalOverride[],
  serverTimeMs: number,
  nowMs: number,
): StoredStay {
  return overrides
    .filter(override => override.stayId === stay.id)
    .reduce(
      (current, override) =>
        applyOverride(current, override, serverTimeMs, nowMs),
      stay,
    );
}

function applyOverride(
  stay: StoredStay,
  override: LocalOverride,
  serverTimeMs: number,
  nowMs: number,
): StoredStay {
  switch (override.source) {
    case 'guestNow': {
      // "Now" stays due when the clock is corrected backwards.
      const checkoutAtMs = Math.min(override.checkoutAtMs, nowMs);
      return checkoutAtMs < stay.checkoutAtMs
        ? setGuestCheckout(stay, checkoutAtMs)
        : stay;
    }
    case 'guestScheduled':
      return applyScheduledTime(stay, override, serverTimeMs);
    case 'guestResumed':
      return stay.checkoutAtMs <= override.requestedAtMs
        ? setGuestCheckout(stay, stay.departureAtMs)
        : stay;
  }
}

function applyScheduledTime(
  stay: StoredStay,
  override: LocalOverride,
  serverTimeMs: number,
): StoredStay {
  const isExtended = stay.departureAtMs > override.previousDepartureAtMs;
  const isSetElsewhere =
    stay.trigger !== 'schedule' &&
    stay.checkoutAtMs !== override.previousCheckoutAtMs;
  const isEndedElsewhere = isSetElsewhere && stay.checkoutAtMs <= serverTimeMs;
  if (isExtended || isEndedElsewhere) {
    return stay;
  }
  // Only the server knows which of two TVs asked last. Until then the later time clears no one early.
  return setGuestCheckout(
    stay,
    isSetElsewhere
      ? Math.max(stay.checkoutAtMs, override.checkoutAtMs)
      : override.checkoutAtMs,
  );
}

function setGuestCheckout(stay: StoredStay, checkoutAtMs: number): StoredStay {
  return checkoutAtMs < stay.departureAtMs
    ? {...stay, checkoutAtMs, trigger: 'guest'}
    : {...stay, checkoutAtMs: stay.departureAtMs, trigger: 'schedule'};
}
