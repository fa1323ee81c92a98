import type {Unsubscribe} from '../Subscription';

export type TvSystemEvent =
  | 'alarm'
  | 'screenOn'
  | 'timeChanged'
  | 'packagesChanged'
  /** Afterstay came to the front. */
  | 'resumed'
  /** Another app came to the front while the screen was on. */
  | 'otherAppShown';

/** The TV's clocks, its alarm and its system broadcasts. */
export interface TvSystem {
  /** Wall clock. It can be wrong after a power cut, and it can jump. */
  getSystemTimeMs(): number;
  /** Monotonic time since boot, standby included. */
  getElapsedRealtimeMs(): number;
  /** Changes at each boot, which is when `getElapsedRealtimeMs` restarts. */
  getBootCount(): number;
  isInForeground(): boolean;
  /** Replaces the one pending alarm; it emits `alarm` at `elapsedRealtimeMs`. */
  setAlarm(elapsedRealtimeMs: number): void;
  cancelAlarm(): void;
  subscribe(listener: (event: TvSystemEvent) => void): Unsubscribe;
}
