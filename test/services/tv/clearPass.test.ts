import {createFakeApp, FAKE_APPS} from '../../../dev/fakes/tv/fakeApps';
import {SETUP_ACCOUNT} from '../../../dev/fakes/tv/FakeDeviceCleaner';
import {CLEAR_TIMEOUT_MS} from '../../../src/services/tv/device/ClearPass';
import {DAY_MS, MINUTE_MS, SECOND_MS} from '../../../src/utils/timeUnits';
import {createActivation, createStay} from './support/scheduleFactories';
import {
  advanceTime,
  GUEST_ACCOUNT,
  NETFLIX,
  setUpFakeTime,
  startLinkedTv,
} from './support/TestTv';

setUpFakeTime();

async function startCheckout(
  deviceState: Parameters<typeof startLinkedTv>[1] = {},
) {
  const tv = await startLinkedTv([createStay('Ana', -5, 2)], deviceState);
  tv.device.addAccount(GUEST_ACCOUNT);
  tv.device.signIn('com.plexapp.android');
  await tv.advanceToHour(2);
  return tv;
}

describe('a clear pass', () => {
  it('works on 4 apps at a time', async () => {
    const tv = await startCheckout({clearDelayMs: SECOND_MS});

    await advanceTime(SECOND_MS);

    expect(tv.view.clearPass?.apps.map(app => app.status)).toEqual([
      ...Array(4).fill('done'),
      ...Array(4).fill('clearing'),
      ...Array(2).fill('pending'),
    ]);
  });

  it('removes the accounts after the apps', async () => {
    const tv = await startCheckout({clearDelayMs: SECOND_MS});

    await advanceTime(3 * SECOND_MS);

    expect(tv.signIns).toEqual([]);
    expect(tv.view.clearPass?.accounts?.status).toBe('clearing');
  });

  it('retries a failed app once', async () => {
    const tv = await startCheckout({
      clearDelayMs: SECOND_MS,
      failingNames: [NETFLIX],
    });
    tv.device.store.setState({failingNames: []});

    await advanceTime(SECOND_MS);
    const rowDuringRetry = tv.view.clearPass?.apps[0];
    await advanceTime(10 * SECOND_MS);

    expect(rowDuringRetry).toMatchObject({
      status: 'clearing',
      isRetrying: true,
    });
    expect(tv.view.lastResult?.result).toBe('ready');
  });

  it('times out on an app that never answers, and clears the others', async () => {
    const tv = await startCheckout({hangingNames: [NETFLIX]});

    await advanceTime(2 * CLEAR_TIMEOUT_MS);

    expect(tv.signIns).toEqual([NETFLIX]);
    expect(tv.results[0].apps[0]).toEqual({
      packageName: NETFLIX,
      label: 'Netflix',
      status: 'failed',
      error: 'timeout',
    });
  });

  it('counts an account as failed when it is still listed after a reported success', async () => {
    const tv = await startLinkedTv([createStay('Ana', -5, 2)]);
    tv.device.addAccount(GUEST_ACCOUNT);
    tv.device.removeAccount = async () => true;

    await tv.advanceToHour(2);

    expect(tv.results[0].accounts).toEqual({
      status: 'failed',
      error: 'refused',
    });
  });

  it('sends no account name to the server', async () => {
    const tv = await startCheckout({failingNames: [GUEST_ACCOUNT.name]});

    expect(JSON.stringify(tv.server.requests)).not.toContain(
      GUEST_ACCOUNT.name,
    );
  });

  it('completes after a power cut, even when the clock was lost', async () => {
    const tv = await startCheckout({clearDelayMs: SECOND_MS});
    await advanceTime(SECOND_MS);
    tv.cutPower();
    await tv.setOnline(false);

    await tv.powerOn({systemClockErrorMs: -100 * DAY_MS});
    await advanceTime(MINUTE_MS);

    expect(tv.signIns).toEqual([]);
    expect(tv.accounts).toEqual([SETUP_ACCOUNT]);
  });

  it('still clears when storage cannot be written', async () => {
    const tv = await startLinkedTv([createStay('Ana', -5, 2)]);
    tv.storage.setItem = () => Promise.reject(new Error('Disk full'));

    await tv.advanceToHour(2);

    expect(tv.signIns).toEqual([]);
    expect(tv.view.screen).toBe('roomReady');
  });

  it('shows no grid while the packages cannot be listed, and tries again', async () => {
    const tv = await startLinkedTv([createStay('Ana', -5, 2)]);
    const listPackages = jest
      .spyOn(tv.device, 'listPackages')
      .mockRejectedValue(new Error('Binder died'));

    await tv.advanceToHour(2);
    const screenAfterFailure = tv.view.screen;
    listPackages.mockRestore();
    await advanceTime(MINUTE_MS);

    expect(screenAfterFailure).toBe('loading');
    expect(tv.signIns).toEqual([]);
  });
});

describe('the update block', () => {
  it('is set before the first app is cleared', async () => {
    const tv = await startLinkedTv([createStay('Ana', -5, 2)]);
    const blockStates = new Set<boolean>();
    tv.device.clearAppData = async () =>
      Boolean(blockStates.add(tv.device.areUpdatesBlocked()));

    await tv.advanceToHour(2);

    expect([...blockStates]).toEqual([true]);
  });

  it('holds a pushed update until the run ends', async () => {
    const tv = await startCheckout({clearDelayMs: SECOND_MS});

    tv.device.pushUpdate();
    const statusDuringRun = tv.device.store.getState().updateStatus;
    await advanceTime(10 * SECOND_MS);

    expect(statusDuringRun).toBe('waiting');
    expect(tv.device.store.getState().updateStatus).toBe('installed');
  });

  it('is reported in the heartbeat', async () => {
    const tv = await startCheckout({clearDelayMs: SECOND_MS});

    expect(tv.lastHeartbeat).toMatchObject({
      state: 'checkingOut',
      updateDeferred: true,
    });
  });

  it('is released after a pass that throws', async () => {
    const tv = await startLinkedTv([createStay('Ana', -5, 2)]);
    tv.device.listPackages = () => Promise.reject(new Error('Binder died'));

    await tv.advanceToHour(2);

    expect(tv.device.areUpdatesBlocked()).toBe(false);
  });

  it('is released after a crash, even when storage is lost', async () => {
    const tv = await startCheckout({clearDelayMs: SECOND_MS});
    tv.cutPower();
    tv.storage.items.clear();
    await tv.setOnline(false);

    await tv.powerOn();

    expect(tv.device.areUpdatesBlocked()).toBe(false);
  });

  it('does not stop the pass when Android refuses it', async () => {
    const tv = await startLinkedTv([createStay('Ana', -5, 2)]);
    tv.device.setUpdatePolicy = () =>
      Promise.reject(new Error('SecurityException'));

    await tv.advanceToHour(2);

    expect(tv.signIns).toEqual([]);
  });
});

describe('what a pass clears (rule 14)', () => {
  const SECOND_ACCOUNT = {type: 'com.google', name: 'office@example.com'};

  it.each([
    [
      'clears an installed app',
      createFakeApp('com.example.browser', 'Browser'),
      true,
    ],
    [
      'clears an app without a launcher entry',
      {...createFakeApp('com.example.vpn', 'VPN'), isLaunchable: false},
      true,
    ],
    [
      'clears a preinstalled app of the catalog',
      createFakeApp('com.amazon.avod', 'Prime', true),
      true,
    ],
    [
      'spares another preinstalled app',
      createFakeApp('com.vendor.gallery', 'Gallery', true),
      false,
    ],
    [
      'spares the store',
      createFakeApp('com.android.vending', 'Play Store'),
      false,
    ],
    ['spares Afterstay', createFakeApp('app.afterstay.tv', 'Afterstay'), false],
  ])('%s', async (_, app, isCleared) => {
    const tv = await startCheckout({
      packages: [...FAKE_APPS, app],
      signedInPackageNames: [app.packageName],
    });

    expect(tv.signIns).toEqual(isCleared ? [] : [app.packageName]);
  });

  it('clears a streaming app that is also a TV input', async () => {
    const tv = await startLinkedTv([createStay('Ana', -5, 2)]);
    tv.device.listEssentialPackageNames = async () => [NETFLIX];

    await tv.advanceToHour(2);

    expect(tv.signIns).toEqual([]);
  });

  it('removes an account from before the link that the host has not confirmed', async () => {
    const tv = await startCheckout({accounts: [SETUP_ACCOUNT, SECOND_ACCOUNT]});

    expect(tv.accounts).toEqual([SETUP_ACCOUNT]);
  });

  it('keeps an account that the host has confirmed, after a restart too', async () => {
    const tv = await startLinkedTv([createStay('Ana', -5, 2)], {
      accounts: [SETUP_ACCOUNT, SECOND_ACCOUNT],
    });
    await tv.runtime.setAccountKept(SECOND_ACCOUNT, true);

    await tv.restart();
    await tv.advanceToHour(2);

    expect(tv.accounts).toEqual([SETUP_ACCOUNT, SECOND_ACCOUNT]);
  });

  it('still knows the setup account after Android has hidden it during a pass', async () => {
    const tv = await startLinkedTv(
      [createStay('Ana', -5, 2), createStay('Mateo', 6, 30)],
      {accounts: [SETUP_ACCOUNT, SECOND_ACCOUNT]},
    );
    const listAccounts = jest
      .spyOn(tv.device, 'listAccounts')
      .mockResolvedValue([]);
    await tv.advanceToHour(7);
    listAccounts.mockRestore();

    await tv.advanceToHour(30);

    expect(tv.accounts).toEqual([SETUP_ACCOUNT]);
  });

  it('never removes the setup account', async () => {
    const tv = await startLinkedTv([createStay('Ana', -5, 2)]);
    await tv.runtime.setAccountKept(SETUP_ACCOUNT, false);

    await tv.advanceToHour(2);

    expect(tv.accounts).toEqual([SETUP_ACCOUNT]);
  });

  it("does not take a guest's account for the setup account of a TV that had none", async () => {
    const tv = await startCheckout({accounts: []});

    expect(tv.accounts).toEqual([]);
  });

  it('offers only the accounts of the first link for confirmation', async () => {
    const tv = await startLinkedTv([], {
      accounts: [SETUP_ACCOUNT, SECOND_ACCOUNT],
    });
    tv.device.addAccount(GUEST_ACCOUNT);

    await tv.updateSchedule({activation: createActivation()});

    expect(await tv.runtime.listSystemAccounts()).toEqual([
      {...SETUP_ACCOUNT, isSetupAccount: true, isKept: true},
      {...SECOND_ACCOUNT, isSetupAccount: false, isKept: false},
    ]);
  });
});
