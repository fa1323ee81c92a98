import {TV_ROUTES} from '../../../dev/api/tvRoutes';
import {SECOND_MS} from '../../../src/utils/timeUnits';
import {
  createClearRequest,
  createStay,
  getInstant,
  getTimeMs,
  moveDeparture,
} from './support/scheduleFactories';
import {
  advanceTime,
  HULU,
  NETFLIX,
  setUpFakeTime,
  startLinkedTv,
  TestTv,
} from './support/TestTv';

setUpFakeTime();

const ana = createStay('Ana', -5, 2);
const mateo = createStay('Mateo', 12, 40);

const getChoices = (tv: TestTv) =>
  tv.view.watchingChoices.map(choice => choice.kind);

async function startReadyTv(hourOffset: number, stays = [ana, mateo]) {
  const tv = await startLinkedTv(stays);
  await tv.advanceToHour(hourOffset);
  return tv;
}

describe('"I\'m still staying" (rule 19)', () => {
  async function checkOutOffline() {
    const tv = await startLinkedTv([ana]);
    await tv.setOnline(false);
    await tv.runCommand(runtime => runtime.checkOutNow());
    return tv;
  }

  it("is offered until the booking's departure", async () => {
    const tv = await checkOutOffline();
    const choicesBefore = getChoices(tv);

    await tv.advanceToHour(2);

    expect(choicesBefore).toEqual(['stillStaying', 'justWatching']);
    expect(getChoices(tv)).toEqual(['justWatching']);
  });

  it('resumes the stay offline', async () => {
    const tv = await checkOutOffline();

    await tv.runCommand(runtime => runtime.startWatching('stillStaying'));

    expect(tv.view.stay).toMatchObject({
      id: ana.id,
      checkoutAtMs: getTimeMs(2),
    });
  });

  it('clears again at the departure', async () => {
    const tv = await checkOutOffline();
    await tv.runCommand(runtime => runtime.startWatching('stillStaying'));
    tv.device.signIn(HULU);

    await tv.advanceToHour(2);

    expect(tv.signIns).toEqual([]);
  });

  it('is offered after an overlapping stay was cancelled', async () => {
    const tv = await startLinkedTv([ana]);
    await tv.runCommand(runtime => runtime.checkOutNow());
    const signedOutAna = {...ana, checkoutAt: getInstant(0)};
    const iris = createStay('Iris', 0, 30);
    await tv.updateSchedule({stays: [signedOutAna, iris]});
    await tv.advanceToHour(1);

    await tv.updateSchedule({stays: [signedOutAna, moveDeparture(iris, 1)]});

    expect(getChoices(tv)).toEqual(['stillStaying', 'justWatching']);
  });

  it('replaces the unsent checkout, which would sign out the other TVs later', async () => {
    const tv = await checkOutOffline();
    await tv.runCommand(runtime => runtime.startWatching('stillStaying'));

    await tv.setOnline(true);

    expect(tv.server.getRequests(TV_ROUTES.createOverride)).toMatchObject([
      {body: {source: 'guestResumed', requestedAt: '2027-01-09T20:00:00.001Z'}},
    ]);
  });
});

describe('"I\'m checking in" (rule 19)', () => {
  it.each([
    ['is not offered more than 8 h before the arrival', 3.9, mateo, false],
    ['is offered from 8 h before the arrival', 4, mateo, true],
    [
      'is not offered within 1 h of the last checkout',
      2.9,
      createStay('Iris', 6, 30),
      false,
    ],
    [
      'is offered from 1 h after the last checkout',
      3,
      createStay('Iris', 6, 30),
      true,
    ],
  ])('%s', async (_, hourOffset, nextStay, isOffered) => {
    const tv = await startReadyTv(hourOffset, [ana, nextStay]);

    expect(getChoices(tv).includes('checkingIn')).toBe(isOffered);
  });

  it('does nothing when it is not offered', async () => {
    const tv = await startReadyTv(2.5);

    await tv.runCommand(runtime => runtime.startWatching('checkingIn'));

    expect(tv.view.screen).toBe('roomReady');
  });

  it('hides the name until the arrival', async () => {
    const tv = await startReadyTv(5);

    await tv.runCommand(runtime => runtime.startWatching('checkingIn'));
    const stayBeforeArrival = tv.view.stay;
    await tv.advanceToHour(12);

    expect(stayBeforeArrival).toMatchObject({
      id: mateo.id,
      hasArrived: false,
      guestFirstName: null,
    });
    expect(tv.view.stay).toMatchObject({
      hasArrived: true,
      guestFirstName: 'Mateo',
    });
  });

  it('keeps the sign-ins past the arrival', async () => {
    const tv = await startReadyTv(5);
    await tv.runCommand(runtime => runtime.startWatching('checkingIn'));
    tv.device.signIn(HULU);

    await tv.advanceToHour(13);

    expect(tv.signIns).toEqual([HULU]);
  });

  it('applies a checkout time before the arrival on this TV alone', async () => {
    const tv = await startReadyTv(5);
    await tv.runCommand(runtime => runtime.startWatching('checkingIn'));
    tv.device.signIn(HULU);

    await tv.runCommand(runtime => runtime.scheduleCheckout(getTimeMs(7)));
    await tv.advanceToHour(7);

    expect(tv.signIns).toEqual([]);
    expect(tv.server.getRequests(TV_ROUTES.createOverride)).toEqual([]);
  });

  it('does not end the booking by a checkout before the arrival', async () => {
    const tv = await startReadyTv(5);
    await tv.runCommand(runtime => runtime.startWatching('checkingIn'));
    tv.device.signIn(HULU);

    await tv.runCommand(runtime => runtime.checkOutNow());

    expect(tv.signIns).toEqual([]);
    expect(tv.server.getRequests(TV_ROUTES.createOverride)).toEqual([]);
  });
});

describe('"Just watching" (rule 19)', () => {
  async function startWatchingAtHour(hourOffset: number) {
    const tv = await startReadyTv(hourOffset);
    await tv.runCommand(runtime => runtime.startWatching('justWatching'));
    tv.device.signIn(HULU);
    return tv;
  }

  it('ends after 4 h', async () => {
    const tv = await startWatchingAtHour(3);

    await tv.advanceToHour(6.9);
    const signInsBefore = tv.signIns;
    await tv.advanceToHour(7);

    expect(signInsBefore).toEqual([HULU]);
    expect(tv.signIns).toEqual([]);
  });

  it('ends at the next arrival', async () => {
    const tv = await startWatchingAtHour(10);
    const announcedEndMs = tv.view.stay?.checkoutAtMs;

    await tv.advanceToHour(12);

    expect(announcedEndMs).toBe(getTimeMs(12));
    expect(tv.signIns).toEqual([]);
    expect(tv.view.stay?.id).toBe(mateo.id);
  });

  it('checks out on this TV alone', async () => {
    const tv = await startWatchingAtHour(3);

    await tv.runCommand(runtime => runtime.checkOutNow());

    expect(tv.results[1]).toMatchObject({
      stayId: null,
      trigger: 'guest',
      outcome: 'cleared',
    });
    expect(tv.server.getRequests(TV_ROUTES.createOverride)).toEqual([]);
  });

  it("ends on the host's request", async () => {
    const tv = await startWatchingAtHour(3);

    await tv.updateSchedule({
      clearRequests: [createClearRequest('fullPass', 3)],
    });

    expect(tv.signIns).toEqual([]);
    expect(tv.view.screen).toBe('roomReady');
  });
});

describe('use outside a stay (rule 20)', () => {
  it('keeps the sign-ins of a TV linked between stays until the next arrival', async () => {
    const tv = await startReadyTv(11.9, [mateo]);
    const signInsBefore = tv.signIns;

    await tv.advanceToHour(12);

    expect(signInsBefore).toEqual([NETFLIX]);
    expect(tv.signIns).toEqual([]);
  });

  it('clears before the next stay after another app was shown', async () => {
    const tv = await startReadyTv(3);
    await tv.launcher.launchApp(HULU);
    tv.device.signIn(HULU);
    await advanceTime();

    await tv.restart();
    await tv.advanceToHour(12);

    expect(tv.signIns).toEqual([]);
  });

  it('clears before an unbooked stay too', async () => {
    const tv = await startLinkedTv([]);

    await tv.runCommand(runtime => runtime.startWatching('justWatching'));

    expect(tv.signIns).toEqual([]);
    expect(tv.view.stay?.isBooked).toBe(false);
  });

  it('clears again when an app was opened during the checkout', async () => {
    const tv = await startLinkedTv([ana, mateo], {clearDelayMs: SECOND_MS});
    await tv.advanceToHour(2);
    await advanceTime(2 * SECOND_MS);
    await tv.launcher.launchApp(NETFLIX);
    tv.device.signIn(NETFLIX);
    await advanceTime(10 * SECOND_MS);

    await tv.advanceToHour(12);
    await advanceTime(10 * SECOND_MS);

    expect(tv.signIns).toEqual([]);
  });

  it('clears before the next stay when the process started behind another app', async () => {
    const tv = await startReadyTv(3);
    tv.cutPower();
    tv.device.signIn(HULU);

    await tv.powerOn({isInForeground: false});
    await tv.advanceToHour(12);

    expect(tv.signIns).toEqual([]);
  });

  it('runs no second pass on an unused TV', async () => {
    const tv = await startReadyTv(13);

    expect(tv.results).toHaveLength(1);
  });

  it('comes to the front at screen-on', async () => {
    const tv = await startReadyTv(3);
    await tv.launcher.launchApp(HULU);

    await tv.wakeAtHour(4);

    expect(tv.foregroundApp).toBeNull();
  });

  it('comes to the front at the first screen-on of a stay only', async () => {
    const tv = await startReadyTv(13);

    await tv.launcher.launchApp(HULU);
    await tv.wakeAtHour(14);
    const appAfterFirstWake = tv.foregroundApp;
    await tv.launcher.launchApp(HULU);
    await tv.wakeAtHour(15);

    expect(appAfterFirstWake).toBeNull();
    expect(tv.foregroundApp).toBe(HULU);
  });
});
