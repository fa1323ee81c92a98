import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '../../../../src/utils/timeUnits';
import {hasDuration, listPeriods} from './bookings';
import type {NetworkState} from './ModelServer';
import {ACCOUNT_NAMES, APP_NAMES, type SimulatedTv} from './SimulatedTv';

const LOST_CLOCK_ERROR_MS = -1000 * DAY_MS;
const ITEM_NAMES = [...APP_NAMES, ...ACCOUNT_NAMES];
const DURATIONS_MS = [
  15 * MINUTE_MS,
  ...[1, 2, 4, 9, 26].map(hours => hours * HOUR_MS),
];
const NETWORK_STATES: NetworkState[] = [
  'online',
  'online',
  'offline',
  'offline',
  'uploadsFail',
  'acknowledgementsLost',
];

/** `first` and `second` select the step's parameters. */
type StepAction = (tv: SimulatedTv, first: number, second: number) => unknown;

const pickItem = <Item>(items: readonly Item[], index: number) =>
  items[index % items.length];
const pickDurationMs = (index: number) => pickItem(DURATIONS_MS, index);

/** What hosts, booking systems and the property's other TVs do. */
const SERVER_STEPS: Record<string, StepAction> = {
  book({server}, first, second) {
    const lastDepartureMs = Math.max(
      Date.now(),
      ...server.bookings.map(booking => booking.departureAtMs),
    );
    const arrivalAtMs = pickItem(
      [
        Date.now(),
        lastDepartureMs,
        Date.now() + HOUR_MS,
        lastDepartureMs + 3 * HOUR_MS,
      ],
      first,
    );
    const departureAtMs = arrivalAtMs + pickDurationMs(second);
    const isFree = server.bookings.every(
      booking =>
        booking.departureAtMs <= Math.max(arrivalAtMs, booking.arrivalAtMs) ||
        booking.arrivalAtMs >= departureAtMs,
    );
    if (isFree) {
      const booking = {
        id: server.createId(),
        runId: server.createId(),
        arrivalAtMs,
        departureAtMs,
        log: [],
      };
      server.bookings = [...server.bookings, booking];
    }
  },
  /** Extends the stay that arrived last, even after its checkout, and over later stays. */
  extend({server}, first) {
    const booking = listPeriods(server.bookings)
      .filter(period => hasDuration(period) && period.arrivalAtMs <= Date.now())
      .at(-1)?.booking;
    if (booking) {
      const departureAtMs =
        Math.max(booking.departureAtMs, Date.now()) + pickDurationMs(first);
      server.changeBooking(
        booking.id,
        {departureAtMs},
        server.createLogEntry('extension'),
      );
    }
  },
  cancel({server}, first) {
    const booking = pickItem(
      server.bookings.filter(({departureAtMs}) => departureAtMs > Date.now()),
      first,
    );
    if (booking) {
      server.changeBooking(booking.id, {departureAtMs: Date.now()});
    }
  },
  signOutFromPhone({server}) {
    const period = server.getPeriodInProgress();
    if (period) {
      server.changeBooking(
        period.booking.id,
        {},
        server.createLogEntry('hostNow'),
      );
    } else {
      server.requestClear('fullPass', server.createId());
    }
  },
  retryFromPhone({server}) {
    server.requestClear(
      'retry',
      server.results.at(-1)?.runId ?? server.createId(),
    );
  },
  checkOutOnOtherTv({server}, first, second) {
    const period = server.getPeriodInProgress();
    if (period) {
      const entry = pickItem(
        [
          server.createLogEntry('guestNow'),
          server.createLogEntry(
            'guestScheduled',
            Date.now() + pickDurationMs(second),
          ),
        ],
        first,
      );
      server.changeBooking(period.booking.id, {}, entry);
    }
  },
  setGuestMode({server}, first) {
    server.guestMode = first % 3 > 0;
    if (server.guestMode) {
      const stayId = server.getPeriodInProgress()?.booking.id ?? null;
      server.activation = {id: server.createId(), stayId};
    }
  },
};

/** What a person in front of the TV does. */
const VIEWER_STEPS: Record<string, StepAction> = {
  /** Opens an app with the remote's own button, which works on any screen. */
  signIn(tv, first) {
    const name = pickItem(ITEM_NAMES, first);
    const isAccount = ACCOUNT_NAMES.includes(name);
    if (tv.oracle.signIns.has(name)) {
      return;
    }
    tv.system.emitEvent('otherAppShown');
    if (isAccount) {
      tv.device.addAccount({type: 'com.google', name});
    } else {
      tv.device.signIn(name);
    }
    tv.oracle.addSignIn(name, isAccount, tv.view);
  },
  async checkOutNow(tv) {
    if (tv.view.stay) {
      tv.oracle.releaseSignIns();
      await tv.runtime.checkOutNow();
    }
  },
  async scheduleCheckout(tv, first) {
    // Before the arrival, a time turns an early check-in into an unbooked stay, which the oracle does not follow.
    const isEarlyCheckIn =
      tv.oracle.session?.isChosen && !tv.view.stay?.guestFirstName;
    if (tv.view.stay?.isBooked && !isEarlyCheckIn) {
      await tv.runtime.scheduleCheckout(
        tv.runtime.getNowMs() + pickDurationMs(first),
      );
    }
  },
  async startWatching(tv, first) {
    const choice = pickItem(tv.view.watchingChoices, first);
    if (choice) {
      tv.oracle.chosenAtMs = choice.kind === 'stillStaying' ? null : Date.now();
      await tv.runtime.startWatching(choice.kind);
    }
  },
};

/** Time, and the faults of the device and its network. */
const DEVICE_STEPS: Record<string, StepAction> = {
  wait: (tv, first) => tv.advanceTime(pickDurationMs(first)),
  setNetwork(tv, first) {
    tv.network = pickItem(NETWORK_STATES, first);
    tv.applyNetwork();
    tv.server.sendEvent();
  },
  cutPower: tv => tv.power.cutPower(),
  powerOn(tv, first) {
    tv.server.delaySchedules();
    if (!tv.power.isOn) {
      tv.powerOn(pickItem([0, 0, LOST_CLOCK_ERROR_MS], first));
    } else if (tv.isAsleep) {
      tv.isAsleep = false;
      tv.applyNetwork();
      tv.system.emitEvent('screenOn');
    }
  },
  enterStandby(tv) {
    tv.isAsleep = true;
    tv.applyNetwork();
  },
  /** After an offline boot the system clock is all that the TV has, so it does not jump ahead then. */
  setSystemClock(tv, first) {
    const errorsMs = [
      0,
      LOST_CLOCK_ERROR_MS,
      ...(tv.hasSyncedSinceBoot ? [3 * DAY_MS, -HOUR_MS] : []),
    ];
    if (tv.isAwake) {
      tv.system.setSystemClockError(pickItem(errorsMs, first));
    }
  },
  setFailingItem({device}, first, second) {
    const names = [pickItem(ITEM_NAMES, first)];
    device.store.setState(
      pickItem(
        [
          {failingNames: names, hangingNames: []},
          {failingNames: [], hangingNames: names},
          {failingNames: [], hangingNames: []},
        ],
        second,
      ),
    );
  },
};

export interface Step {
  name: string;
  first: number;
  second: number;
  /** The power fails at this start or end of a native call, storage call or request. */
  powerCutIndex: number | null;
}

export const STEP_NAMES = Object.keys({
  ...SERVER_STEPS,
  ...VIEWER_STEPS,
  ...DEVICE_STEPS,
});

export async function executeStep(
  tv: SimulatedTv,
  {name, first, second, powerCutIndex}: Step,
) {
  const armPowerCut = () => tv.power.cutPowerAfter(powerCutIndex ?? Infinity);
  if (name in SERVER_STEPS) {
    SERVER_STEPS[name](tv, first, second);
    armPowerCut();
    tv.server.sendEvent();
  } else if (name in DEVICE_STEPS) {
    armPowerCut();
    await DEVICE_STEPS[name](tv, first, second);
    if (name === 'powerOn') {
      armPowerCut();
    }
  } else if (tv.isAwake) {
    await VIEWER_STEPS[name](tv, first, second);
    tv.collectOverrides();
    // A sign-in takes longer than the write that notes the other app.
    if (name !== 'signIn') {
      armPowerCut();
    }
  }
  await tv.waitUntilIdle();
  tv.power.cutPowerAfter(Infinity);
  if (tv.power.isOn) {
    tv.oracle.chosenAtMs = null;
  }
  // No two steps share an instant, so the order of overrides is defined.
  await tv.advanceTime(SECOND_MS);
}
