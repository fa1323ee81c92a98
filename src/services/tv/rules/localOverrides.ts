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
  const ownOverrides = overrides.filter(({stayId}) => stayId === stay.id);
  if (isEndedElsewhere(stay, ownOverrides, serverTimeMs)) {
    // The earlier of the two ends counts, as it will on the server.
    const lastOverride = ownOverrides.slice(-1)[0];
    return lastOverride?.source === 'guestNow'
      ? applyOverride(stay, lastOverride, nowMs)
      : stay;
  }
  return ownOverrides.reduce(
    (current, override) => applyOverride(current, override, nowMs),
    stay,
  );
}

/** The host, or a guest at another TV, has ended the stay, and no override here answers that. */
function isEndedElsewhere(
  stay: StoredStay,
  overrides: LocalOverride[],
  serverTimeMs: number,
): boolean {
  const {trigger, checkoutAtMs} = stay;
  const isAnswered = overrides.some(
    ({source, requestedAtMs, previousCheckoutAtMs}) =>
      previousCheckoutAtMs === checkoutAtMs ||
      (source === 'guestResumed' && requestedAtMs >= checkoutAtMs),
  );
  return trigger !== 'schedule' && checkoutAtMs <= serverTimeMs && !isAnswered;
}

function applyOverride(
  stay: StoredStay,
  override: LocalOverride,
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
      return applyScheduledTime(stay, override);
    case 'guestResumed':
      return stay.checkoutAtMs <= override.requestedAtMs
        ? setGuestCheckout(stay, stay.departureAtMs)
        : stay;
  }
}

function applyScheduledTime(
  stay: StoredStay,
  override: LocalOverride,
): StoredStay {
  const isExtended = stay.departureAtMs > override.previousDepartureAtMs;
  if (isExtended) {
    return stay;
  }
  const isSetElsewhere =
    stay.trigger !== 'schedule' &&
    stay.checkoutAtMs !== override.previousCheckoutAtMs;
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
