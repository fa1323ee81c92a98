import {useSyncExternalStore} from 'react';
import {MINUTE_MS, SECOND_MS} from '../../utils/timeUnits';
import {useTimeFormatter, type TimeFormatter} from '../useTimeFormatter';
import {useTvRuntime, useTvState} from './TvContext';

interface TvTime extends TimeFormatter {
  nowMs: number;
}

/** The current time and the property's formats. The caller renders again each minute. */
export function useTvTime(): TvTime {
  const runtime = useTvRuntime();
  const property = useTvState(state => state.property);
  const formatter = useTimeFormatter(
    property?.timeZone ?? 'system',
    property?.clockFormat ?? '24h',
  );
  useSyncExternalStore(subscribeToSeconds, () =>
    Math.floor(runtime.getNowMs() / MINUTE_MS),
  );
  return {...formatter, nowMs: runtime.getNowMs()};
}

/** The clock jumps when the server corrects it, so the minute is polled, not predicted. */
function subscribeToSeconds(listener: () => void): () => void {
  const timer = setInterval(listener, SECOND_MS);
  return () => clearInterval(timer);
}
