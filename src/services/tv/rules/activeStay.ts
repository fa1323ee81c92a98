import type {
  ActiveStay,
  DeviceRecord,
  StoredActivation,
  StoredStay,
} from '../../../stores/StoredTvState';
import {hasDuration, type Timeline} from './timeline';

export function createActiveStay(stay: StoredStay, nowMs: number): ActiveStay {
  return {
    lastKnown: removeName(stay),
    isBooked: true,
    startedAtMs: nowMs,
    precedingStayId: null,
    hasGreeted: false,
    announcedCheckoutAtMs: null,
  };
}

export function removeName(stay: StoredStay): StoredStay {
  return {...stay, guestFirstName: null};
}

/**
 * When the sign-ins of `activeStay` are cleared: at its checkout, or when another
 * stay takes the room after it began on this TV. That can be in the past, when
 * the TV learns of the other stay late; no leak wins then.
 */
export function getClearTimeMs(
  activeStay: ActiveStay,
  timeline: Timeline,
  nowMs: number,
): number {
  const {id, arrivalAtMs, checkoutAtMs} =
    timeline.activeStay ?? activeStay.lastKnown;
  const {isBooked, startedAtMs, precedingStayId} = activeStay;
  // Rule 10: the stay began on a system clock that was ahead and has been corrected.
  const isStartInFuture = startedAtMs > nowMs;
  const wasStartedByArrival = isBooked && arrivalAtMs <= startedAtMs;
  if (isStartInFuture && wasStartedByArrival && arrivalAtMs > nowMs) {
    return nowMs;
  }
  const endsAfterStart = (stay: StoredStay): boolean =>
    isStartInFuture
      ? stay.checkoutAtMs > nowMs
      : stay.checkoutAtMs > startedAtMs && stay.id !== precedingStayId;
  const otherArrivalsMs = timeline.stays
    .filter(stay => stay.id !== id && hasDuration(stay) && endsAfterStart(stay))
    .map(stay => stay.arrivalAtMs);
  return Math.min(checkoutAtMs, ...otherArrivalsMs);
}

/** Ends `activeStay` on this TV alone: its pass reports to `runId`, not to a booking's run. */
export function endStayLocally(
  activeStay: ActiveStay,
  checkoutAtMs: number,
  runId: string,
  trigger: StoredStay['trigger'],
): ActiveStay {
  const stay = {...activeStay.lastKnown, id: runId, runId, trigger};
  return {
    ...activeStay,
    isBooked: false,
    lastKnown: {...stay, checkoutAtMs},
  };
}

/** Rules 15 and 20: what a link, or enabling guest mode, means for the current sign-ins. */
export function applyActivation(
  record: DeviceRecord,
  activation: StoredActivation,
  timeline: Timeline,
  nowMs: number,
  newRunId: string,
): DeviceRecord {
  const applied = {...record, appliedActivationId: activation.id};
  const {activeStay} = record;
  const findStay = (stayId: string | null): StoredStay | undefined =>
    timeline.stays.find(stay => stay.id === stayId);

  if (activeStay === null) {
    const stay = findStay(activation.stayId);
    return stay
      ? {
          ...applied,
          activeStay: createActiveStay(stay, nowMs),
          isClearRequired: false,
        }
      : {...applied, isClearRequired: true};
  }
  const {id} = activeStay.lastKnown;
  if (id === activation.stayId) {
    return {...applied, isClearRequired: false};
  }
  const isOfOtherProperty = activeStay.isBooked && !findStay(id);
  const isRunning = (timeline.activeStay?.checkoutAtMs ?? nowMs) > nowMs;
  // With `isClearRequired`, anyone may have signed in while this was an ordinary TV.
  if (isOfOtherProperty || (isRunning && record.isClearRequired)) {
    const endedStay = endStayLocally(activeStay, nowMs, newRunId, 'host');
    return {...applied, activeStay: endedStay};
  }
  // `getClearTimeMs` now ends `activeStay` in favor of any other stay in progress.
  return {...applied, activeStay: {...activeStay, precedingStayId: null}};
}
