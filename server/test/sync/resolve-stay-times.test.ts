import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {DAY_MS, MINUTE_MS} from '../../src/common/time-units';
import {resolveStayTimes} from '../../src/sync/resolve-stay-times';

const FIRST_INSTANT_MS = Date.UTC(2026, 0, 1);
const LAST_INSTANT_MS = Date.UTC(2032, 0, 1);
const SEED = 20_270_110;
const TIME_ZONES = Intl.supportedValuesOf('timeZone');
const SETTINGS = {
  timeZone: 'America/New_York',
  defaultCheckInTime: '15:00',
  defaultCheckoutTime: '11:00',
};

describe('resolveStayTimes', () => {
  it.each([
    {
      name: 'uses the default time',
      date: '2027-01-20',
      time: null,
      expected: '2027-01-20T16:00:00Z',
    },
    {
      name: "prefers the booking's time",
      date: '2027-01-20',
      time: '13:30',
      expected: '2027-01-20T18:30:00Z',
    },
    {
      name: 'moves a skipped time later',
      date: '2027-03-14',
      time: '02:30',
      expected: '2027-03-14T07:30:00Z',
    },
    {
      name: 'takes the second of a repeated time',
      date: '2027-11-07',
      time: '01:30',
      expected: '2027-11-07T06:30:00Z',
    },
    {
      name: 'ends a same-day booking without times at midnight',
      date: '2027-01-18',
      time: null,
      expected: '2027-01-19T05:00:00Z',
    },
  ])('$name', ({date, time, expected}) => {
    const times = resolveStayTimes(
      {date: '2027-01-18', time: null},
      {date, time},
      SETTINGS,
    );

    expect(times?.departureAt).toEqual(new Date(expected));
  });

  it('starts a day booking at midnight when it ends before the default check-in', () => {
    const times = resolveStayTimes(
      {date: '2027-01-18', time: null},
      {date: '2027-01-18', time: '14:00'},
      SETTINGS,
    );

    expect(times?.arrivalAt).toEqual(new Date('2027-01-18T05:00:00Z'));
  });

  it('resolves no local time without a time zone', () => {
    const times = resolveStayTimes(
      {instant: '2027-01-18T15:00:00Z'},
      {date: '2027-01-20', time: '11:00'},
      {...SETTINGS, timeZone: null},
    );

    expect(times).toBeNull();
  });

  it('needs no time zone for instants', () => {
    const times = resolveStayTimes(
      {instant: '2027-01-18T15:00:00Z'},
      {instant: '2027-01-20T11:00:00Z'},
      {...SETTINGS, timeZone: null},
    );

    expect(times?.departureAt).toEqual(new Date('2027-01-20T11:00:00Z'));
  });
});

/** An oracle that uses only `Intl`. A wall time is in milliseconds, as if the zone were UTC. */
class ZoneOracle {
  private readonly format;

  constructor(timeZone: string) {
    this.format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      timeZoneName: 'longOffset',
    });
  }

  getOffsetMs(instantMs: number) {
    const [, sign, hours = 0, minutes = 0] =
      /GMT(?:([+-])(\d\d):(\d\d))?$/.exec(this.format.format(instantMs))!;
    return (
      (sign === '-' ? -1 : 1) *
      (Number(hours) * 60 + Number(minutes)) *
      MINUTE_MS
    );
  }

  /** The last instant that shows the wall time; for a skipped one, by the offset before the gap. */
  getInstantMs(wallTimeMs: number) {
    const [byOffsetBefore, byOffsetAfter] = [-DAY_MS, DAY_MS].map(
      shiftMs => wallTimeMs - this.getOffsetMs(wallTimeMs + shiftMs),
    );
    return byOffsetAfter + this.getOffsetMs(byOffsetAfter) === wallTimeMs
      ? byOffsetAfter
      : byOffsetBefore;
  }

  /** The wall time at which each transition begins, found by bisection. */
  listTransitions(
    startMs = FIRST_INSTANT_MS,
    endMs = LAST_INSTANT_MS,
  ): number[] {
    const isChanged = this.getOffsetMs(startMs) !== this.getOffsetMs(endMs);
    if (!isChanged && endMs - startMs <= 20 * DAY_MS) {
      return [];
    }
    if (endMs - startMs === MINUTE_MS) {
      return [endMs + this.getOffsetMs(startMs)];
    }
    const middleMs =
      startMs + Math.floor((endMs - startMs) / MINUTE_MS / 2) * MINUTE_MS;
    return [
      ...this.listTransitions(startMs, middleMs),
      ...this.listTransitions(middleMs, endMs),
    ];
  }
}

function expectOracleInstant(
  timeZone: string,
  oracle: ZoneOracle,
  wallTimeMs: number,
) {
  const [date, time] = new Date(wallTimeMs)
    .toISOString()
    .slice(0, 16)
    .split('T');

  const times = resolveStayTimes(
    {instant: '2020-01-01T00:00:00Z'},
    {date, time: null},
    {...SETTINGS, timeZone, defaultCheckoutTime: time},
  );

  expect(times?.departureAt, `${date} ${time} ${timeZone}`).toEqual(
    new Date(oracle.getInstantMs(wallTimeMs)),
  );
}

describe('departure instants agree with Intl', {timeout: 120_000}, () => {
  it('at any minute in every time zone', () => {
    const minutes = fc.integer({
      min: FIRST_INSTANT_MS / MINUTE_MS,
      max: LAST_INSTANT_MS / MINUTE_MS,
    });

    for (const [zoneIndex, timeZone] of TIME_ZONES.entries()) {
      const oracle = new ZoneOracle(timeZone);
      fc.assert(
        fc.property(minutes, minute =>
          expectOracleInstant(timeZone, oracle, minute * MINUTE_MS),
        ),
        {seed: SEED + zoneIndex, numRuns: 10},
      );
    }
  });

  it('around every transition of every time zone', () => {
    const transitions = TIME_ZONES.flatMap(timeZone => {
      const oracle = new ZoneOracle(timeZone);
      return oracle
        .listTransitions()
        .map(wallTimeMs => ({timeZone, oracle, wallTimeMs}));
    });

    expect(transitions.length).toBeGreaterThan(1000);
    for (const [
      index,
      {timeZone, oracle, wallTimeMs},
    ] of transitions.entries()) {
      fc.assert(
        fc.property(fc.integer({min: -150, max: 150}), minutes =>
          expectOracleInstant(
            timeZone,
            oracle,
            wallTimeMs + minutes * MINUTE_MS,
          ),
        ),
        {seed: SEED + index, numRuns: 10, examples: [[-60], [-1], [0], [60]]},
      );
    }
  });
});
