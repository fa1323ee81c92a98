import {SETUP_ACCOUNT} from '../../../dev/fakes/tv/FakeDeviceCleaner';
import {MINUTE_MS} from '../../../src/utils/timeUnits';
import {createClearRequest, createStay} from './support/scheduleFactories';
import {
  advanceTime,
  GUEST_ACCOUNT,
  HULU,
  NETFLIX,
  setUpFakeTime,
  startLinkedTv,
} from './support/TestTv';

setUpFakeTime();

const ana = createStay('Ana', -5, 2);
const mateo = createStay('Mateo', 6, 30);
const NO_RIGHTS = {canClearApps: false, canRemoveAccounts: false};

async function failCheckout(failingNames = [NETFLIX]) {
  const tv = await startLinkedTv([ana, mateo], {failingNames});
  tv.device.addAccount(GUEST_ACCOUNT);
  await tv.advanceToHour(2);
  return tv;
}

describe('after a failure (rule 16)', () => {
  it('names the apps that may still be signed in', async () => {
    const tv = await failCheckout();

    expect(tv.view.unclearedItems).toEqual({
      appLabels: ['Netflix'],
      hasAccounts: false,
      isUnverified: false,
    });
    expect(tv.view.lastResult?.result).toBe('partial');
  });

  it('reports the error state in the heartbeat', async () => {
    const tv = await failCheckout();

    expect(tv.lastHeartbeat?.state).toBe('error');
  });

  it('amends the run with a retry of only the failed app before the next stay', async () => {
    const tv = await failCheckout();
    tv.device.store.setState({failingNames: []});

    await tv.advanceToHour(6);

    expect(tv.results[1]).toMatchObject({
      runId: ana.runId,
      apps: [{packageName: NETFLIX, status: 'done'}],
      accounts: null,
    });
  });

  it('starts the next stay without a notice after a successful retry', async () => {
    const tv = await failCheckout();
    tv.device.store.setState({failingNames: []});

    await tv.advanceToHour(6);

    expect(tv.view).toMatchObject({screen: 'guestHome', unclearedItems: null});
  });

  it('keeps an app that fails again out of the grid', async () => {
    const tv = await failCheckout();

    await tv.advanceToHour(6);

    expect(tv.view.stay?.id).toBe(mateo.id);
    expect(tv.view.apps.map(app => app.packageName)).not.toContain(NETFLIX);
  });

  it("retries on the host's request", async () => {
    const tv = await failCheckout();
    tv.device.store.setState({failingNames: []});
    const request = createClearRequest('retry', 2, ana.runId);

    await tv.updateSchedule({clearRequests: [request]});

    expect(tv.results.slice(1)).toMatchObject([
      {runId: ana.runId, clearRequestId: request.id},
    ]);
    expect(tv.view.lastResult).toMatchObject({
      result: 'ready',
      clearedAppCount: 10,
    });
  });

  it("keeps the next guest's apps and accounts in a retry", async () => {
    const tv = await failCheckout([NETFLIX, GUEST_ACCOUNT.name]);
    const mateosAccount = {type: 'com.google', name: 'mateo@example.com'};
    await tv.advanceToHour(7);
    tv.device.signIn(HULU);
    tv.device.addAccount(mateosAccount);
    tv.device.store.setState({failingNames: []});

    await tv.updateSchedule({
      clearRequests: [createClearRequest('retry', 7, ana.runId)],
    });

    expect(tv.signIns).toEqual([HULU]);
    expect(tv.accounts).toEqual([SETUP_ACCOUNT, mateosAccount]);
  });

  it('counts a failed app as cleared once it is uninstalled', async () => {
    const tv = await failCheckout();
    tv.device.store.setState(({packages}) => ({packages: packages.slice(1)}));

    await tv.advanceToHour(6);

    expect(tv.view.unclearedItems).toBeNull();
  });

  it('skips a retry when nothing is left', async () => {
    const tv = await failCheckout([]);

    await tv.updateSchedule({
      clearRequests: [createClearRequest('retry', 2, ana.runId)],
    });

    expect(tv.results[1].outcome).toBe('skipped');
  });
});

describe('a TV without rights', () => {
  it('shows the reminder', async () => {
    const tv = await startLinkedTv([ana], {rights: NO_RIGHTS});

    expect(tv.view.reminderReason).toBe('missingRights');
  });

  it('tells the server what is missing', async () => {
    const tv = await startLinkedTv([ana], {rights: NO_RIGHTS});

    expect(tv.lastHeartbeat?.missingRights).toEqual([
      'clearApps',
      'removeAccounts',
    ]);
  });

  it('reports every item of a checkout as failed', async () => {
    const tv = await startLinkedTv([ana], {rights: NO_RIGHTS});

    await tv.advanceToHour(2);

    const {apps, accounts} = tv.results[0];
    expect(new Set([...apps, accounts].map(item => item?.error))).toEqual(
      new Set(['missingRights']),
    );
    expect(tv.crashReporter.reports).toEqual([]);
  });

  it('still shows all its apps after a checkout', async () => {
    const tv = await startLinkedTv([ana], {rights: NO_RIGHTS});

    await tv.advanceToHour(2);

    expect(tv.view).toMatchObject({screen: 'guestHome', stay: null});
    expect(tv.view.apps).toHaveLength(10);
  });

  it('keeps its uncleared items unverified after getting its rights', async () => {
    const tv = await startLinkedTv([ana], {rights: NO_RIGHTS});
    await tv.advanceToHour(2);

    tv.device.store.setState({
      rights: {canClearApps: true, canRemoveAccounts: true},
    });
    await advanceTime(MINUTE_MS);

    expect(tv.view.unclearedItems?.isUnverified).toBe(true);
  });

  it('announces no sign-out', async () => {
    const tv = await startLinkedTv([ana], {rights: NO_RIGHTS});

    await tv.advanceToHour(1.9);

    expect(tv.launcher.store.getState().notices).toEqual([]);
  });

  it('drops the reminder within a minute of getting its rights', async () => {
    const tv = await startLinkedTv([ana], {rights: NO_RIGHTS});

    tv.device.store.setState({
      rights: {canClearApps: true, canRemoveAccounts: true},
    });
    await advanceTime(MINUTE_MS);

    expect(tv.view.reminderReason).toBeNull();
  });

  it('applies the guest policies within a minute of getting its rights', async () => {
    const tv = await startLinkedTv([ana], {rights: NO_RIGHTS});

    tv.device.store.setState({
      rights: {canClearApps: true, canRemoveAccounts: true},
    });
    await advanceTime(MINUTE_MS);

    expect(tv.device.store.getState().hasGuestPolicies).toBe(true);
  });

  it('is what remains after the host releases ownership', async () => {
    const tv = await startLinkedTv([ana]);

    await tv.runCommand(runtime => runtime.releaseOwnership());

    expect(tv.view.reminderReason).toBe('missingRights');
    expect(tv.signIns).toEqual([NETFLIX]);
  });
});
