import {Duration} from 'luxon';
import {SECOND_MS} from '../../utils/timeUnits';
import {useNow} from '../useNow';
import {useTvRuntime} from './TvContext';

/** The time until `deadlineMs`, such as `9:42`. Null without a deadline, and once it has passed. */
export function useCountdown(deadlineMs: number | null): string | null {
  const runtime = useTvRuntime();
  const nowMs = useNow(() => runtime.getNowMs(), SECOND_MS);
  if (deadlineMs === null || deadlineMs <= nowMs) {
    return null;
  }
  const seconds = Math.ceil((deadlineMs - nowMs) / SECOND_MS);
  return Duration.fromObject({seconds}).toFormat(
    seconds < 3_600 ? 'm:ss' : 'h:mm:ss',
  );
}
