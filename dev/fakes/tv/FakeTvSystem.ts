import type {Unsubscribe} from '../../../src/native/Subscription';
import type {TvSystem, TvSystemEvent} from '../../../src/native/tv/TvSystem';

/** `setTimeout` fires at once for a longer delay. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

export interface FakeTvSystemOptions {
  /** The true time. Call `checkAlarm` after making it jump. */
  getRealTimeMs?: () => number;
  /** Must differ from that of the previous instance on the same storage. */
  bootCount?: number;
}

/** One boot of a TV. */
export class FakeTvSystem implements TvSystem {
  private readonly getRealTimeMs: () => number;
  private readonly bootCount: number;
  private readonly bootTimeMs: number;
  private readonly listeners = new Set<(event: TvSystemEvent) => void>();
  private systemClockErrorMs = 0;
  private isAfterstayInFront = true;
  private alarmElapsedMs: number | null = null;
  private alarmTimer?: ReturnType<typeof setTimeout>;

  constructor({
    getRealTimeMs = () => Date.now(),
    bootCount = 1,
  }: FakeTvSystemOptions = {}) {
    this.getRealTimeMs = getRealTimeMs;
    this.bootCount = bootCount;
    this.bootTimeMs = getRealTimeMs();
  }

  emitEvent(event: TvSystemEvent): void {
    [...this.listeners].forEach(listener => listener(event));
  }

  /** Puts the system clock `errorMs` ahead of the true time. */
  setSystemClockError(errorMs: number): void {
    this.systemClockErrorMs = errorMs;
    this.emitEvent('timeChanged');
  }

  setInForeground(isInForeground: boolean): void {
    if (this.isAfterstayInFront !== isInForeground) {
      this.isAfterstayInFront = isInForeground;
      this.emitEvent(isInForeground ? 'resumed' : 'otherAppShown');
    }
  }

  /** Null when no alarm is pending. */
  getAlarmDelayMs(): number | null {
    return this.alarmElapsedMs === null
      ? null
      : this.alarmElapsedMs - this.getElapsedRealtimeMs();
  }

  /** Fires the alarm if it is due, and otherwise restarts its timer. */
  checkAlarm(): void {
    const delayMs = this.getAlarmDelayMs();
    if (delayMs !== null && delayMs <= 0) {
      this.cancelAlarm();
      this.emitEvent('alarm');
    } else if (this.alarmElapsedMs !== null) {
      this.setAlarm(this.alarmElapsedMs);
    }
  }

  getSystemTimeMs(): number {
    return this.getRealTimeMs() + this.systemClockErrorMs;
  }

  getElapsedRealtimeMs(): number {
    return this.getRealTimeMs() - this.bootTimeMs;
  }

  getBootCount(): number {
    return this.bootCount;
  }

  isInForeground(): boolean {
    return this.isAfterstayInFront;
  }

  setAlarm(elapsedRealtimeMs: number): void {
    this.cancelAlarm();
    this.alarmElapsedMs = elapsedRealtimeMs;
    const delayMs = elapsedRealtimeMs - this.getElapsedRealtimeMs();
    this.alarmTimer = setTimeout(
      () => this.checkAlarm(),
      Math.min(delayMs, MAX_TIMER_DELAY_MS),
    );
  }

  cancelAlarm(): void {
    clearTimeout(this.alarmTimer);
    this.alarmElapsedMs = null;
  }

  subscribe(listener: (event: TvSystemEvent) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
