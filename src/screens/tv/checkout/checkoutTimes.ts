import {toLocalDateTime, type TimeFormat} from '../../../utils/timeFormat';
import {MINUTE_MS} from '../../../utils/timeUnits';

const MIN_LEAD_TIME_MS = 15 * MINUTE_MS;
/** Every UTC offset is a multiple of this, so the times are quarter hours in any zone. */
const TIME_STEP_MS = 15 * MINUTE_MS;

export interface CheckoutDay {
  /** Local midnight. */
  startMs: number;
  /** Never empty. */
  timesMs: number[];
}

/** The quarter hours from 15 minutes after `nowMs`, and `departureAtMs` itself, by local day. */
export function listCheckoutDays(
  nowMs: number,
  departureAtMs: number,
  format: TimeFormat,
): CheckoutDay[] {
  const days: CheckoutDay[] = [];
  let dayEndMs = -Infinity;
  for (const timeMs of listCheckoutTimes(nowMs, departureAtMs)) {
    if (timeMs > dayEndMs) {
      const localTime = toLocalDateTime(timeMs, format);
      dayEndMs = localTime.endOf('day').toMillis();
      days.push({startMs: localTime.startOf('day').toMillis(), timesMs: []});
    }
    days[days.length - 1].timesMs.push(timeMs);
  }
  return days;
}

function listCheckoutTimes(nowMs: number, departureAtMs: number): number[] {
  const earliestMs = nowMs + MIN_LEAD_TIME_MS;
  if (departureAtMs < earliestMs) {
    return [];
  }
  const firstMs = Math.ceil(earliestMs / TIME_STEP_MS) * TIME_STEP_MS;
  const stepCount = Math.ceil((departureAtMs - firstMs) / TIME_STEP_MS);
  return [
    ...Array.from(
      {length: stepCount},
      (_, index) => firstMs + index * TIME_STEP_MS,
    ),
    departureAtMs,
  ];
}
