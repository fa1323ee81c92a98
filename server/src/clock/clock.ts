/** The source of all business time. SQL's now() is never used for it. */
export abstract class Clock {
  abstract getNow(): Date;
}

export class SystemClock extends Clock {
  getNow(): Date {
    return new Date();
  }
}
