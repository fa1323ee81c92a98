import {Clock} from '../src/clock/clock';

/** A clock that can be set, and that keeps running from there. */
export class DevClock extends Clock {
  offsetMs = 0;

  getNow(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  setNow(now: Date): void {
    this.offsetMs = now.getTime() - Date.now();
  }
}
