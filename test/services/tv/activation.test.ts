import {TV_ROUTES} from '../../../dev/api/tvRoutes';
import {
  createLinkedSchedule,
  createStay,
  getTimeMs,
} from './support/scheduleFactories';
import {
  NETFLIX,
  setUpFakeTime,
  startLinkedTv,
  startUnlinkedTv,
} from './support/TestTv';

setUpFakeTime();

const ana = createStay('Ana', -5, 2);
const mateo = createStay('Mateo', 6, 30);

describe('linking (rule 15)', () => {
  it('assigns the stay in progress without clearing', async () => {
    const tv = await startUnlinkedTv({signedInPackageNames: [NETFLIX]});

    await tv.updateSchedule(createLinkedSchedule([ana]));

    expect(tv.view.stay?.guestFirstName).toBe('Ana');
    expect(tv.signIns).toEqual([NETFLIX]);
  });

  it('clears an assigned stay that ended before the TV received the link', async () => {
    const tv = await startUnlinkedTv({signedInPackageNames: [NETFLIX]});
    await tv.setOnline(false);
    await tv.updateSchedule(createLinkedSchedule([ana, mateo]));
    await tv.advanceToHour(7);

    await tv.setOnline(true);

    expect(tv.signIns).toEqual([]);
    expect(tv.view.stay?.guestFirstName).toBe('Mateo');
  });

  it("clears first when the TV still has another property's stay", async () => {
    const tv = await startLinkedTv([ana]);

    await tv.updateSchedule(createLinkedSchedule([createStay('Iris', -1, 40)]));

    expect(tv.signIns).toEqual([]);
    expect(tv.view.stay?.guestFirstName).toBe('Iris');
  });

  it("reports that pass under its own run id, not the other property's", async () => {
    const tv = await startLinkedTv([ana]);

    await tv.updateSchedule(createLinkedSchedule([]));

    expect(tv.results).toMatchObject([{stayId: null, trigger: 'host'}]);
    expect(tv.results[0].runId).not.toBe(ana.runId);
  });

  it('clears nothing when the TV is linked to the same stay again', async () => {
    const tv = await startLinkedTv([ana]);

    await tv.updateSchedule(createLinkedSchedule([ana]));

    expect(tv.signIns).toEqual([NETFLIX]);
  });

  it('clears nothing after unlinking, not even at the checkout', async () => {
    const tv = await startLinkedTv([ana]);

    await tv.updateSchedule({property: null, activation: null, stays: []});
    await tv.wakeAtHour(3);

    expect(tv.signIns).toEqual([NETFLIX]);
    expect(tv.view).toMatchObject({
      screen: 'unlinkedHome',
      reminderReason: 'unlinked',
    });
  });

  it('assigns no stay without a clear at a later power-on', async () => {
    const tv = await startLinkedTv([mateo]);
    tv.cutPower();
    jest.setSystemTime(getTimeMs(7));

    await tv.powerOn();

    expect(tv.signIns).toEqual([]);
  });
});

describe('guest mode (rule 15)', () => {
  async function startTvWithoutGuestMode() {
    const tv = await startLinkedTv([ana, mateo]);
    await tv.updateSchedule({guestMode: false});
    return tv;
  }

  it('makes an ordinary TV when it is off', async () => {
    const tv = await startTvWithoutGuestMode();

    await tv.wakeAtHour(3);

    expect(tv.view).toMatchObject({
      screen: 'guestModeOff',
      reminderReason: null,
    });
    expect(tv.device.store.getState()).toMatchObject({
      signedInPackageNames: [NETFLIX],
      hasGuestPolicies: false,
      updatePolicy: {systemUpdates: 'unset'},
    });
  });

  it('changes at once on Admin, while the server does not know', async () => {
    const tv = await startLinkedTv([ana]);
    tv.server.setFault({type: 'unreachable'}, TV_ROUTES.setGuestMode);

    await tv.runCommand(runtime => runtime.setGuestMode(false));
    await tv.updateSchedule({});

    expect(tv.view.screen).toBe('guestModeOff');
  });

  it('tells the server which stay it has assigned', async () => {
    const tv = await startTvWithoutGuestMode();

    await tv.runCommand(runtime => runtime.setGuestMode(true));

    expect(tv.server.getRequests(TV_ROUTES.setGuestMode)).toMatchObject([
      {body: {guestMode: true, stayId: ana.id}},
    ]);
  });

  it('previews a clear at the checkout during the same stay', async () => {
    const tv = await startTvWithoutGuestMode();

    expect(tv.runtime.previewGuestMode()).toEqual({
      when: 'atCheckout',
      atMs: getTimeMs(2),
    });
  });

  it('previews an immediate clear during a later stay', async () => {
    const tv = await startTvWithoutGuestMode();

    await tv.wakeAtHour(7);

    expect(tv.runtime.previewGuestMode()).toEqual({when: 'now'});
  });

  it('clears at once when it is enabled during a later stay', async () => {
    const tv = await startTvWithoutGuestMode();
    await tv.wakeAtHour(7);

    await tv.runCommand(runtime => runtime.setGuestMode(true));

    expect(tv.signIns).toEqual([]);
  });

  it('clears an early check-in when the TV was used without guest mode meanwhile', async () => {
    const tv = await startLinkedTv([mateo]);
    await tv.runCommand(runtime => runtime.startWatching('checkingIn'));
    await tv.updateSchedule({guestMode: false});
    await tv.runCommand(runtime => runtime.launchApp(NETFLIX));
    tv.device.signIn(NETFLIX);

    await tv.runCommand(runtime => runtime.setGuestMode(true));

    expect(tv.signIns).toEqual([]);
  });

  it('previews a clear before the next stay when none is in progress', async () => {
    const tv = await startLinkedTv([mateo]);
    await tv.updateSchedule({guestMode: false});

    expect(tv.runtime.previewGuestMode()).toEqual({when: 'beforeNextStay'});
  });
});
