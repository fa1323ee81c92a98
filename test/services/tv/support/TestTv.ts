import {randomUUID} from 'node:crypto';
import {InMemoryApiServer} from '../../../../dev/api/InMemoryApiServer';
import {
  InMemoryTvRoutes,
  TV_ROUTES,
  type SeededSchedule,
} from '../../../../dev/api/tvRoutes';
import {FakeCrashReporter} from '../../../../dev/fakes/FakeCrashReporter';
import {FakeNetworkMonitor} from '../../../../dev/fakes/FakeNetworkMonitor';
import {FakeStorage} from '../../../../dev/fakes/FakeStorage';
import {FakeAppLauncher} from '../../../../dev/fakes/tv/FakeAppLauncher';
import {
  FakeDeviceCleaner,
  type FakeDeviceState,
} from '../../../../dev/fakes/tv/FakeDeviceCleaner';
import {FakePhotoCache} from '../../../../dev/fakes/tv/FakePhotoCache';
import {FakeTvSystem} from '../../../../dev/fakes/tv/FakeTvSystem';
import type {Heartbeat, RunResults, Stay} from '../../../../src/api/generated';
import {createTvRuntime} from '../../../../src/services/tv/createTvRuntime';
import type {TvRuntime} from '../../../../src/services/tv/TvRuntime';
import type {TvScreen} from '../../../../src/stores/TvViewState';
import {PowerSupply} from './PowerSupply';
import {createLinkedSchedule, getTimeMs, START_MS} from './scheduleFactories';

export const NETFLIX = 'com.netflix.ninja';
export const HULU = 'com.hulu.livingroomplus';
export const GUEST_ACCOUNT = {type: 'com.google', name: 'ana@example.com'};

/** A request that failed offline waits at most this long for its retries. */
const RETRY_BACKOFF_MS = 2_000;

/** Call once in a test file: each test gets fake timers that start at `START_MS`. */
export function setUpFakeTime() {
  beforeEach(() => jest.useFakeTimers({now: START_MS}));
  afterEach(() => jest.useRealTimers());
}

/** Runs the timers of `durationMs`, and all work that needs no further time. */
export async function advanceTime(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
}

/** The real services on a fake device, with an in-memory server. */
export class TestTv {
  readonly server = new InMemoryApiServer();
  readonly routes = new InMemoryTvRoutes(this.server);
  readonly storage = new FakeStorage();
  readonly secureStorage = new FakeStorage();
  readonly network = new FakeNetworkMonitor();
  readonly crashReporter = new FakeCrashReporter();
  readonly device: FakeDeviceCleaner;
  /** Each screen that was shown since the last power-on. */
  screens: TvScreen[] = [];
  system!: FakeTvSystem;
  launcher!: FakeAppLauncher;
  runtime!: TvRuntime;
  private power!: PowerSupply;
  private bootCount = 0;

  constructor(deviceState: Partial<FakeDeviceState> = {}) {
    this.device = new FakeDeviceCleaner(deviceState);
  }

  get view() {
    return this.runtime.store.getState();
  }

  get signIns() {
    return this.device.store.getState().signedInPackageNames;
  }

  get accounts() {
    return this.device.store.getState().accounts;
  }

  get foregroundApp() {
    return this.launcher.store.getState().foregroundPackageName;
  }

  get results() {
    return this.server
      .getRequests<RunResults>(TV_ROUTES.uploadRunResults)
      .map(({params, body}) => ({runId: params.id, ...body}));
  }

  get lastHeartbeat() {
    return this.server.getRequests<Heartbeat>(TV_ROUTES.sendHeartbeat).at(-1)
      ?.body;
  }

  async powerOn({systemClockErrorMs = 0, isInForeground = true} = {}) {
    this.bootCount += 1;
    this.system = new FakeTvSystem({bootCount: this.bootCount});
    this.system.setSystemClockError(systemClockErrorMs);
    this.system.setInForeground(isInForeground);
    this.launcher = new FakeAppLauncher(this.device, this.system);
    this.power = new PowerSupply(() => this.runtime.stop());
    this.runtime = this.createRuntime();
    this.screens = [this.view.screen];
    this.runtime.store.subscribe(({screen}, previous) => {
      if (screen !== previous.screen) {
        this.screens.push(screen);
      }
    });
    void this.runtime.start();
    await advanceTime();
  }

  cutPower() {
    this.power.cutPower();
  }

  async restart() {
    this.cutPower();
    await this.powerOn();
  }

  async setOnline(isOnline: boolean) {
    this.server.setFault(isOnline ? null : {type: 'unreachable'});
    if (isOnline) {
      // What was sent without a network never arrived.
      this.server.requests.length = 0;
    }
    this.network.setConnected(isOnline);
    await advanceTime(isOnline ? RETRY_BACKOFF_MS : 0);
  }

  async updateSchedule(changes: Partial<SeededSchedule>) {
    this.routes.updateSchedule(changes);
    await advanceTime();
  }

  /** Goes to `hourOffset` as behind a streaming app: only the native alarm fires on the way. */
  async advanceToHour(hourOffset: number) {
    const targetMs = getTimeMs(hourOffset);
    while (Date.now() < targetMs) {
      const delayMs = Math.max(0, this.system.getAlarmDelayMs() ?? Infinity);
      jest.setSystemTime(Math.min(targetMs, Date.now() + delayMs));
      this.system.checkAlarm();
      await advanceTime();
    }
  }

  /** Goes to `hourOffset` in a standby that suppresses the alarm, then turns the screen on. */
  async wakeAtHour(hourOffset: number) {
    jest.setSystemTime(getTimeMs(hourOffset));
    this.system.emitEvent('screenOn');
    await advanceTime();
  }

  /** Runs a command of the runtime and what follows from it. */
  async runCommand(command: (runtime: TvRuntime) => Promise<unknown>) {
    await command(this.runtime);
    await advanceTime();
  }

  private createRuntime() {
    const {server, power} = this;
    const photoCache = new FakePhotoCache(this.storage, async ({photoId}) => {
      if (!this.network.isConnected) {
        throw new Error('No network');
      }
      return `file:///${photoId}.jpg`;
    });
    return createTvRuntime({
      serverUrl: server.url,
      appVersion: '1.0.0',
      deviceModel: 'Test TV',
      systemLocale: 'en-GB',
      httpAdapter: power.connect(server).httpAdapter,
      eventStreamTransport: server.eventStreamTransport,
      storage: power.connect(this.storage),
      secureStorage: power.connect(this.secureStorage),
      deviceCleaner: power.connect(this.device),
      appLauncher: power.connect(this.launcher),
      photoCache: power.connect(photoCache),
      networkMonitor: this.network,
      crashReporter: this.crashReporter,
      system: this.system,
      createUuid: randomUUID,
    });
  }
}

export async function startUnlinkedTv(deviceState?: Partial<FakeDeviceState>) {
  const tv = new TestTv(deviceState);
  await tv.powerOn();
  return tv;
}

/** A TV that the host has linked at `START_MS`, with Netflix signed in. */
export async function startLinkedTv(
  stays: Stay[],
  deviceState?: Partial<FakeDeviceState>,
) {
  const tv = await startUnlinkedTv(deviceState);
  await tv.updateSchedule(createLinkedSchedule(stays));
  tv.device.signIn(NETFLIX);
  return tv;
}
