import type {DeviceRecord, StoredStay} from '../../../stores/StoredTvState';
import type {WatchingChoice} from '../../../stores/TvViewState';
import {HOUR_MS} from '../../../utils/timeUnits';
import {hasDuration, type Timeline} from './timeline';

export const EARLY_CHECK_IN_WINDOW_MS = 8 * HOUR_MS;
export const TURNOVER_MS = HOUR_MS;
export const UNBOOKED_STAY_DURATION_MS = 4 * HOUR_MS;

/** Rule 19: what "Start watching" offers between stays. */
export function getWatchingChoices(
  record: DeviceRecord,
  timeline: Timeline,
  nowMs: number,
): WatchingChoice[] {
  const choices: WatchingChoice[] = [];
  const {nextStay} = timeline;
  const resumableStay = findResumableStay(timeline, nowMs);
  if (resumableStay) {
    choices.push({kind: 'stillStaying', endsAtMs: resumableStay.departureAtMs});
  }
  if (
    nextStay &&
    nowMs >= nextStay.arrivalAtMs - EARLY_CHECK_IN_WINDOW_MS &&
    nowMs >= (record.lastStay?.checkoutAtMs ?? -Infinity) + TURNOVER_MS
  ) {
    choices.push({kind: 'checkingIn', endsAtMs: nextStay.checkoutAtMs});
  }
  choices.push({
    kind: 'justWatching',
    endsAtMs: Math.min(
      nowMs + UNBOOKED_STAY_DURATION_MS,
      nextStay?.arrivalAtMs ?? Infinity,
    ),
  });
  return choices;
}

/** The latest stay that was signed out before its booking's departure, which is still ahead. */
export function findResumableStay(
  {stays}: Timeline,
  nowMs: number,
): StoredStay | null {
  const resumableStays = stays.filter(
    stay =>
      hasDuration(stay) &&
      stay.checkoutAtMs <= nowMs &&
      nowMs < stay.departureAtMs,
  );
  return resumableStays.pop() ?? null;
}
