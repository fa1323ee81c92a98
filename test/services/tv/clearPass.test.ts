import {SETUP_ACCOUNT} from '../../../dev/fakes/tv/FakeDeviceCleaner';
import {CLEAR_TIMEOUT_MS} from '../../../src/services/tv/device/ClearPass';
import {DAY_MS, MINUTE_MS, SECOND_MS} from '../../../src/utils/timeUnits';
import {createStay} from './support/scheduleFactories';
import {startCheckout} from './support/startCheckout';
import {
  advanceTime,
  GUEST_ACCOUNT,
  NETFLIX,
  setUpFakeTime,
  startLinkedTv,
} from './support/TestTv';

setUpFakeTime();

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

  it('clears the other apps when one never answers', async () => {
    const tv = await startCheckout({hangingNames: [NETFLIX]});

    await advanceTime(2 * CLEAR_TIMEOUT_MS);

    expect(tv.signIns).toEqual([NETFLIX]);
  });

  it('reports a timeout for an app that never answers', async () => {
    const tv = await startCheckout({hangingNames: [NETFLIX]});

    await advanceTime(2 * CLEAR_TIMEOUT_MS);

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

  it('shows no grid while the packages cannot be listed', async () => {
    const tv = await startLinkedTv([createStay('Ana', -5, 2)]);
    tv.device.listPackages = () => Promise.reject(new Error('Binder died'));

    await tv.advanceToHour(2);

    expect(tv.view.screen).toBe('loading');
  });

  it('runs again within a minute after the packages could not be listed', async () => {
    const tv = await startLinkedTv([createStay('Ana', -5, 2)]);
    const listPackages = jest
      .spyOn(tv.device, 'listPackages')
      .mockRejectedValue(new Error('Binder died'));
    await tv.advanceToHour(2);

    listPackages.mockRestore();
    await advanceTime(MINUTE_MS);

    expect(tv.signIns).toEqual([]);
  });
});

describe('the update block', () => {
  it('is set before the first app is cleared', async () => {
    const tv = await startLinkedTv([createStay('Ana', -5, 2)]);
    const blockStates = new Set<boolean>();
    tv.device.clearAppData = async () => {
      blockStates.add(tv.device.areUpdatesBlocked());
      return true;
    };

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
