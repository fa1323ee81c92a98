import {FakeTvSystem} from '../../fakes/tv/FakeTvSystem';

/** Makes a TV's clocks follow the dev server's settable clock. */
export class PreviewTvClock {
  readonly system: FakeTvSystem;
  private monotonicOffsetMs: number;

  constructor(
    private offsetMs: number,
    bootCount: number,
  ) {
    this.monotonicOffsetMs = offsetMs;
    this.system = new FakeTvSystem({
      getRealTimeMs: () => Date.now() + this.monotonicOffsetMs,
      bootCount,
    });
  }

  /** A connected TV gets the new time from the server; advancing its monotonic clock too would count the jump twice. */
  setOffset(offsetMs: number, isConnected: boolean): void {
    if (!isConnected) {
      this.monotonicOffsetMs += Math.max(0, offsetMs - this.offsetMs);
    }
    this.offsetMs = offsetMs;
    this.system.setSystemClockError(offsetMs - this.monotonicOffsetMs);
    this.system.checkAlarm();
  }
}
