import type {DeviceRecord, StoredSchedule} from '../../../stores/StoredTvState';
import {NOTICE_LEAD_MS} from './getNextAction';
import {OFFLINE_REMINDER_AFTER_MS} from './getReminderReason';
import {getTimeline} from './timeline';
import {EARLY_CHECK_IN_WINDOW_MS, TURNOVER_MS} from './watchingChoices';

/** The next instant at which time alone can change the next action or the screen. */
export function getNextDeadlineMs(
  schedule: StoredSchedule | null,
  record: DeviceRecord,
  nowMs: number,
): number | null {
  const {isManaged, stays, activeStay} = getTimeline(schedule, record, nowMs);
  if (schedule === null || !isManaged) {
    return null;
  }
  const deadlinesMs = [
    schedule.serverTimeMs + OFFLINE_REMINDER_AFTER_MS,
    (record.lastStay?.checkoutAtMs ?? -Infinity) + TURNOVER_MS,
    ...(activeStay ? [activeStay, ...stays] : stays).flatMap(stay => [
      stay.arrivalAtMs - EARLY_CHECK_IN_WINDOW_MS,
      stay.arrivalAtMs - NOTICE_LEAD_MS,
      stay.arrivalAtMs,
      stay.checkoutAtMs - NOTICE_LEAD_MS,
      stay.checkoutAtMs,
      stay.departureAtMs,
    ]),
  ].filter(deadlineMs => deadlineMs > nowMs);
  return deadlinesMs.length > 0 ? Math.min(...deadlinesMs) : null;
}
