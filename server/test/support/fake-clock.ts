import {DateTime, type DurationLike} from 'luxon';
import {Clock} from '../../src/clock/clock';

export const TEST_START_TIME = '2030-06-10T12:00:00.000Z';

/** A clock that moves only when a test moves it. */
export class FakeClock extends Clock {
  private now = new Date(TEST_START_TIME);

  getNow() {
    return new Date(this.now);
  }

  setNow(now: Date | string) {
    this.now = new Date(now);
  }

  advance(duration: DurationLike) {
    this.now = DateTime.fromJSDate(this.now, {zone: 'utc'})
      .plus(duration)
      .toJSDate();
  }
}
