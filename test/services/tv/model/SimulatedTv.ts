import {setImmediate as waitForMicrotasks} from 'node:timers/promises';
import {FakeCrashReporter} from '../../../../dev/fakes/FakeCrashReporter';
import {FakeNetworkMonitor} from '../../../../dev/fakes/FakeNetworkMonitor';
import {FakeStorage} from '../../../../dev/fakes/FakeStorage';
import {FakeAppLauncher} from '../../../../dev/fakes/tv/FakeAppLauncher';
import {createFakeApp} from '../../../../dev/fakes/tv/fakeApps';
import {FakeDeviceCleaner} from '../../../../dev/fakes/tv/FakeDeviceCleaner';
import {FakePhotoCache} from '../../../../dev/fakes/tv/FakePhotoCache';
import {FakeTvSystem} from '../../../../dev/fakes/tv/FakeTvSystem';
import type {DeviceAccount} from '../../../../src/native/tv/DeviceCleaner';
import {createTvRuntime} from '../../../../src/services/tv/createTvRuntime';
import type {TvApi} from '../../../../src/services/tv/server/TvApi';
import type {TvRuntime} from '../../../../src/services/tv/TvRuntime';
import type {StoredTvState} from '../../../../src/stores/StoredTvState';
import {TV_STATE_KEY} from '../../../../src/stores/TvStateStorage';
import {SECOND_MS} from '../../../../src/utils/timeUnits';
import {PowerSupply} from '../support/PowerSupply';
import {ModelServer, type NetworkState} from './ModelServer';
import {Oracle} from './Oracle';

export const APP_NAMES = ['app.one', 'app.two', 'app.three'];
export const ACCOUNT_NAMES = ['first@example.com', 'second@example.com'];

const IDLE_POLL_INTERVAL_MS = 10 * SECOND_MS;
const MAX_IDLE_POLL_COUNT = 200;

/** The real services on a fake device, observed by the oracle. */
export class SimulatedTv {
  readonly server = new ModelServer();
  readonly oracle = new Oracle(this.server);
  readonly device = new FakeDeviceCleaner({
    packages: APP_NAMES.map(name => createFakeApp(name, name)),
  });
  readonly crashReporter = new FakeCrashReporter();
  /** The passes and failures that the screen has shown. The server must receive each. */
  readonly shownPassTimesMs = new Set<number>();
  readonly shownFailedApps = new Set<string>();
  system!: FakeTvSystem;
  runtime!: TvRuntime;
  power!: PowerSupply;
  isAsleep = false;
  hasSyncedSinceBoot = false;
  /** The network as it is while the TV is awake. */
  network: NetworkState = 'online';
  private readonly storage = new FakeStorage();
  private readonly networkMonitor = new FakeNetworkMonitor();
  private bootCount = 0;

  constructor() {
    const {device, oracle} = this;
    const clearAppData = device.clearAppData.bind(device);
    const removeAccount = device.removeAccount.bind(device);
    device.clearAppData = name =>
      this.checkRemoval(name, () => clearAppData(name));
    device.removeAccount = (account: DeviceAccount) =>
      this.checkRemoval(account.name, () => removeAccount(account));
    device.store.subscribe(({signedInPackageNames, accounts}) => {
      const names = [
        ...signedInPackageNames,
        ...accounts.map(({name}) => name),
      ];
      [...oracle.signIns.keys()]
        .filter(name => !names.includes(name))
        .forEach(name => oracle.signIns.delete(name));
    });
  }

  get view() {
    return this.runtime.store.getState();
  }

  get isAwake() {
    return this.power.isOn && !this.isAsleep;
  }

  powerOn(systemClockErrorMs: number) {
    this.power?.cutPower();
    this.isAsleep = false;
    this.hasSyncedSinceBoot = false;
    this.applyNetwork();
    const system = new FakeTvSystem({bootCount: ++this.bootCount});
    system.setSystemClockError(systemClockErrorMs);
    const power = new PowerSupply(() => runtime.stop());
    const runtime = createTvRuntime(
      {
        serverUrl: '',
        appVersion: '1.0.0',
        deviceModel: 'Simulated TV',
        systemLocale: 'en',
        httpAdapter: () => Promise.reject(new Error('The model has no HTTP')),
        eventStreamTransport: this.server.eventStreamTransport,
        storage: power.connect(this.storage),
        secureStorage: new FakeStorage(),
        deviceCleaner: power.connect(this.device),
        appLauncher: power.connect(new FakeAppLauncher(this.device, system)),
        photoCache: new FakePhotoCache(new FakeStorage()),
        networkMonitor: this.networkMonitor,
        crashReporter: this.crashReporter,
        system,
        createUuid: this.server.createId,
      },
      () => power.connect(this.server.api as TvApi),
    );
    Object.assign(this, {system, power, runtime});
    runtime.store.subscribe(view => power.isOn && this.oracle.checkView(view));
    void runtime.start();
  }

  applyNetwork() {
    this.server.network = this.isAsleep ? 'offline' : this.network;
    if (!this.isAsleep) {
      this.networkMonitor.setConnected(this.network !== 'offline');
    }
  }

  /** Passes to the oracle the overrides that the TV has queued for the server. */
  collectOverrides() {
    const {uploads}: StoredTvState = JSON.parse(
      this.storage.items.get(TV_STATE_KEY)!,
    );
    for (const upload of uploads) {
      if (upload.type === 'override') {
        this.oracle.guestOverrides.set(upload.id, upload.body);
      }
    }
  }

  /** Only the native alarm fires on the way, and not even that in standby. */
  async advanceTime(durationMs: number) {
    const targetMs = Date.now() + durationMs;
    while (Date.now() < targetMs) {
      const delayMs = this.isAwake ? this.system.getAlarmDelayMs() : null;
      jest.setSystemTime(
        Math.min(targetMs, Date.now() + (delayMs ?? Infinity)),
      );
      if (this.isAwake) {
        this.system.checkAlarm();
        await this.waitUntilIdle();
      }
    }
  }

  /** Lets the TV finish its work, then checks what holds between two steps. */
  async waitUntilIdle() {
    await waitForMicrotasks();
    for (let pollCount = 0; this.isAwake && this.isBusy(); pollCount++) {
      if (pollCount === MAX_IDLE_POLL_COUNT) {
        throw new Error(
          `view.screen is still ${this.view.screen} after ${pollCount} polls`,
        );
      }
      await jest.advanceTimersByTimeAsync(IDLE_POLL_INTERVAL_MS);
    }
    if (!this.isAwake) {
      return;
    }
    const {oracle, view} = this;
    this.hasSyncedSinceBoot ||= this.network !== 'offline';
    if (this.hasSyncedSinceBoot) {
      oracle.confirmLastSchedule();
    }
    oracle.checkIdleView(view);
    if (this.device.areUpdatesBlocked()) {
      oracle.violations.push('Updates are blocked outside a pass');
    }
    if (view.lastResult) {
      this.shownPassTimesMs.add(view.lastResult.finishedAtMs);
    }
    view.unclearedItems?.appLabels.forEach(name =>
      this.shownFailedApps.add(name),
    );
  }

  private isBusy() {
    return ['loading', 'checkoutProgress'].includes(this.view.screen);
  }

  private checkRemoval(name: string, remove: () => Promise<boolean>) {
    this.oracle.checkClearAttempt(name, this.view);
    if (!this.device.areUpdatesBlocked()) {
      this.oracle.violations.push(
        `Updates are not blocked while ${name} is cleared`,
      );
    }
    return remove();
  }
}
