import NativeTvSystem from '../../specs/NativeTvSystem';
import type {TvSystem, TvSystemEvent} from '../../tv/TvSystem';

export const androidTvSystem: TvSystem = {
  getSystemTimeMs: () => Date.now(),
  getElapsedRealtimeMs: () => NativeTvSystem.getElapsedRealtimeMs(),
  getBootCount: () => NativeTvSystem.getBootCount(),
  isInForeground: () => NativeTvSystem.isInForeground(),
  setAlarm: elapsedRealtimeMs => NativeTvSystem.setAlarm(elapsedRealtimeMs),
  cancelAlarm: () => NativeTvSystem.cancelAlarm(),

  subscribe(listener) {
    const subscription = NativeTvSystem.onSystemEvent(event =>
      listener(event as TvSystemEvent),
    );
    return () => subscription.remove();
  },
};
