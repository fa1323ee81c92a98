import {TV_ROUTES} from '../../../dev/api/tvRoutes';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '../../../src/utils/timeUnits';
import {
  createClearRequest,
  createStay,
  getTimeMs,
  moveDeparture,
  START_MS,
} from './support/scheduleFactories';
import {
  advanceTime,
  HULU,
  NETFLIX,
  setUpFakeTime,
  startLinkedTv,
  startUnlinkedTv,
  TestTv,
} from './support/TestTv';

setUpFakeTime();

async function bootOfflineAtHour(
  tv: TestTv,
  hourOffset: number,
  systemClockErrorMs = 0,
) {
  await tv.setOnline(false);
  tv.cutPower();
  jest.setSystemTime(getTimeMs(hourOffset));
  await tv.powerOn({systemClockErrorMs});
}

describe('the clock (rule 10)', () => {
  it("takes the server's time over the system's", async () => {
    const tv = await startUnlinkedTv();
    tv.server.setNowMs(getTimeMs(3));

    await tv.updateSchedule({});

    expect(tv.runtime.getNowMs()).toBe(getTimeMs(3));
  });

  it('ignores a system clock that jumps past the checkout', async () => {
    const tv = await startLinkedTv([createStay('Ana', -5, 2)]);
    await tv.setOnline(false);

    tv.system.setSystemClockError(DAY_MS);
    await advanceTime(MINUTE_MS);

    expect(tv.signIns).toEqual([NETFLIX]);
  });

  it('is not set back by a slow reply', async () => {
    const tv = await startLinkedTv([]);
    tv.server.setRoute(TV_ROUTES.getSchedule, () => {
      const reply = {
        ...tv.routes.schedule,
        serverTime: new Date().toISOString(),
      };
      return new Promise(resolve =>
        setTimeout(() => resolve(reply), 9 * SECOND_MS),
      );
    });

    await tv.updateSchedule({});
    await advanceTime(9 * SECOND_MS);

    expect(tv.runtime.getNowMs()).toBe(START_MS + 9 * SECOND_MS);
  });

  it('uses a plausible system clock after an offline boot', async () => {
    const tv = await startLinkedTv([createStay('Ana', -5, 2)]);
    await bootOfflineAtHour(tv, 1);

    await tv.advanceToHour(2);

    expect(tv.signIns).toEqual([]);
  });

  it('shows the reminder when the system clock is earlier than the stored time', async () => {
    const tv = await startLinkedTv([createStay('Ana', -5, 2)]);

    await bootOfflineAtHour(tv, 1, -100 * DAY_MS);

    expect(tv.view).toMatchObject({
      screen: 'guestHome',
      reminderReason: 'untrustedClock',
    });
  });

  it('starts no scheduled run on such a clock', async () => {
    const tv = await startLinkedTv([createStay('Ana', -5, 2)]);
    await bootOfflineAtHour(tv, 1, -100 * DAY_MS);

    await tv.wakeAtHour(10);
    await advanceTime(MINUTE_MS);

    expect(tv.signIns).toEqual([NETFLIX]);
  });

  it('lets the guest check out on such a clock', async () => {
    const tv = await startLinkedTv([createStay('Ana', -5, 2)]);
    await bootOfflineAtHour(tv, 1, -100 * DAY_MS);
    await advanceTime(MINUTE_MS);

    await tv.runCommand(runtime => runtime.checkOutNow());

    expect(tv.signIns).toEqual([]);
  });

  it('runs the missed checkout when the system clock is corrected', async () => {
    const tv = await startLinkedTv([createStay('Ana', -5, 2)]);
    await bootOfflineAtHour(tv, 3, -100 * DAY_MS);

    tv.system.setSystemClockError(0);
    await advanceTime(10 * SECOND_MS);

    expect(tv.signIns).toEqual([]);
  });
});

describe('a system clock that is ahead at boot (rule 10)', () => {
  const mateo = createStay('Mateo', 6, 30);
  const iris = createStay('Iris', 34, 50);

  it('answers no run of a future stay while the server is reachable', async () => {
    const tv = await startLinkedTv([mateo, iris]);
    await tv.runCommand(runtime => runtime.startWatching('justWatching'));
    await tv.advanceToHour(4);
    const resultCount = tv.results.length;
    tv.server.setFault({type: 'delay', delayMs: SECOND_MS});
    tv.cutPower();

    await tv.powerOn({systemClockErrorMs: 36 * HOUR_MS});
    await advanceTime(10 * SECOND_MS);

    expect(tv.results).toHaveLength(resultCount);
    expect(tv.screens).toEqual(['loading', 'roomReady']);
  });

  it('ends a stay that it started before the arrival, once the server has answered', async () => {
    const tv = await startLinkedTv([mateo]);
    await bootOfflineAtHour(tv, 1, 8 * HOUR_MS);
    await advanceTime(MINUTE_MS);
    tv.device.signIn(HULU);

    await tv.setOnline(true);

    expect(tv.signIns).toEqual([]);
    expect(tv.view.screen).toBe('roomReady');
  });

  it('does not merge the next two stays into one', async () => {
    const tv = await startLinkedTv([mateo, iris]);
    await bootOfflineAtHour(tv, 1, 36 * HOUR_MS);
    await advanceTime(MINUTE_MS);
    await tv.setOnline(true);
    await tv.advanceToHour(7);
    tv.device.signIn(HULU);

    await tv.advanceToHour(34);

    expect(tv.signIns).toEqual([]);
  });

  async function watchOnWrongClock() {
    const tv = await startLinkedTv([mateo]);
    await bootOfflineAtHour(tv, 1, 36 * HOUR_MS);
    await advanceTime(MINUTE_MS);
    await tv.runCommand(runtime => runtime.startWatching('justWatching'));
    tv.device.signIn(HULU);
    await tv.setOnline(true);
    return tv;
  }

  it('keeps an unbooked stay until the next arrival', async () => {
    const tv = await watchOnWrongClock();

    await tv.advanceToHour(5.9);

    expect(tv.signIns).toEqual([HULU]);
  });

  it('ends an unbooked stay at an arrival that was past by that clock', async () => {
    const tv = await watchOnWrongClock();

    await tv.advanceToHour(6);

    expect(tv.signIns).toEqual([]);
  });

  it("keeps a stay that is in progress by the server's clock too", async () => {
    const tv = await startLinkedTv([mateo]);
    await bootOfflineAtHour(tv, 7, 8 * HOUR_MS);
    await advanceTime(MINUTE_MS);
    tv.device.signIn(HULU);

    await tv.setOnline(true);

    expect(tv.signIns).toEqual([HULU]);
  });
});

describe('an overdue run (rule 12)', () => {
  it('completes before any app grid is shown', async () => {
    const tv = await startLinkedTv([
      createStay('Ana', -5, 2),
      createStay('Mateo', 6, 30),
    ]);

    await bootOfflineAtHour(tv, 7);
    await advanceTime(10 * SECOND_MS);

    expect(tv.screens).toEqual(['loading', 'checkoutProgress', 'guestHome']);
    expect(tv.signIns).toEqual([]);
  });

  it('does not run when the sync attempt finds an extension', async () => {
    const ana = createStay('Ana', -5, 2);
    const tv = await startLinkedTv([ana]);
    tv.routes.schedule = {
      ...tv.routes.schedule,
      stays: [moveDeparture(ana, 26)],
    };
    tv.server.setFault({type: 'delay', delayMs: 3 * SECOND_MS});

    await tv.wakeAtHour(7);
    await advanceTime(10 * SECOND_MS);

    expect(tv.signIns).toEqual([NETFLIX]);
    expect(tv.view.screen).toBe('guestHome');
  });

  it('waits for a network that needs a few seconds after a boot', async () => {
    const ana = createStay('Ana', -5, 2);
    const tv = await startLinkedTv([ana]);
    await bootOfflineAtHour(tv, 7);
    await tv.updateSchedule({stays: [moveDeparture(ana, 26)]});

    await advanceTime(6 * SECOND_MS);
    await tv.setOnline(true);
    await advanceTime(10 * SECOND_MS);

    expect(tv.signIns).toEqual([NETFLIX]);
  });

  it('starts after 10 s when the server does not answer', async () => {
    const tv = await startLinkedTv([createStay('Ana', -5, 2)]);
    tv.server.setFault({type: 'delay', delayMs: MINUTE_MS});

    await tv.wakeAtHour(7);
    await advanceTime(10 * SECOND_MS);

    expect(tv.signIns).toEqual([]);
  });

  it('opens no app from a screen that is out of date', async () => {
    const tv = await startLinkedTv([createStay('Ana', -5, 2)]);
    jest.setSystemTime(getTimeMs(7));

    await tv.runCommand(runtime => runtime.launchApp(NETFLIX));

    expect(tv.foregroundApp).toBeNull();
    expect(tv.signIns).toEqual([]);
  });

  it('makes one pass of several missed checkouts, and answers each run', async () => {
    const stays = [
      createStay('Ana', -5, 2),
      createStay('Mateo', 6, 30),
      createStay('Iris', 34, 50),
    ];
    const tv = await startLinkedTv(stays);

    await tv.wakeAtHour(52);

    expect(tv.results).toMatchObject([
      {runId: stays[0].runId, outcome: 'cleared'},
      {runId: stays[1].runId, outcome: 'skipped'},
      {runId: stays[2].runId, outcome: 'skipped'},
    ]);
  });

  it("drops a host's request that arrives after a later stay has begun", async () => {
    const tv = await startLinkedTv([createStay('Mateo', 6, 30)]);
    await tv.advanceToHour(7);
    tv.device.signIn(HULU);
    const request = createClearRequest('fullPass', 1);

    await tv.updateSchedule({clearRequests: [request]});

    expect(tv.signIns).toEqual([HULU]);
    expect(tv.results.at(-1)).toMatchObject({
      clearRequestId: request.id,
      outcome: 'skipped',
    });
  });

  it("executes a host's request between stays, once", async () => {
    const tv = await startLinkedTv([]);
    const request = createClearRequest('fullPass', 0);

    await tv.updateSchedule({clearRequests: [request]});
    await tv.updateSchedule({});

    expect(tv.signIns).toEqual([]);
    expect(tv.results).toMatchObject([
      {runId: request.runId, clearRequestId: request.id, trigger: 'host'},
    ]);
  });
});
