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
  // Someone at another TV, or the host, has ended the stay since the guest saw it.
  const isEndedElsewhere =
    stay.trigger !== 'schedule' &&
    stay.checkoutAtMs <= serverTimeMs &&
    stay.checkoutAtMs !== override.previousCheckoutAtMs;

  switch (override.source) {
    case 'guestNow': {
      // "Now" stays due when the clock is corrected backwards.
      const checkoutAtMs = Math.min(override.checkoutAtMs, nowMs);
      return checkoutAtMs < stay.checkoutAtMs
        ? setGuestCheckout(stay, checkoutAtMs)
        : stay;
    }
    case 'guestScheduled': {
      const isExtended = stay.departureAtMs > override.previousDepartureAtMs;
      return isExtended || isEndedElsewhere
        ? stay
        : setGuestCheckout(stay, override.checkoutAtMs);
    }
    case 'guestResumed':
      return stay.checkoutAtMs <= override.requestedAtMs
        ? setGuestCheckout(stay, stay.departureAtMs)
        : stay;
  }
}

function setGuestCheckout(stay: StoredStay, checkoutAtMs: number): StoredStay {
  return checkoutAtMs < stay.departureAtMs
    ? {...stay, checkoutAtMs, trigger: 'guest'}
    : {...stay, checkoutAtMs: stay.departureAtMs, trigger: 'schedule'};
}
