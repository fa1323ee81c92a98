import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Unsubscribe} from '../../native/Subscription';
import type {TvSystemEvent} from '../../native/tv/TvSystem';
import type {TvViewState} from '../../stores/TvViewState';
import {updateViewStore} from '../../stores/TvViewStore';
import {MINUTE_MS, SECOND_MS} from '../../utils/timeUnits';
import {AdminPin} from './AdminPin';
import {deriveViewState} from './deriveViewState';
import {refreshApps, refreshRights} from './device/deviceInventory';
import {SystemAccounts} from './device/SystemAccounts';
import {Reconciler} from './Reconciler';
import {PhotoSync} from './server/PhotoSync';
import {ScheduleSync} from './server/ScheduleSync';
import {StatusReporter} from './server/StatusReporter';
import type {TvApi, TvApiFactory} from './server/TvApi';
import {UploadQueue} from './server/UploadQueue';
import type {TvContext} from './TvContext';

const POLL_INTERVAL_MS = 15 * SECOND_MS;
const HEARTBEAT_INTERVAL_MS = MINUTE_MS;

/** Creates the TV's services, and connects them to each other, to timers and to Android's events. */
export class TvServices {
  readonly viewStore: StoreApi<TvViewState>;
  readonly api: TvApi;
  readonly adminPin: AdminPin;
  readonly systemAccounts: SystemAccounts;
  readonly reconciler: Reconciler;
  private readonly scheduleSync: ScheduleSync;
  private readonly uploadQueue: UploadQueue;
  private readonly statusReporter: StatusReporter;
  private readonly photoSync: PhotoSync;
  private subscriptions: Unsubscribe[] = [];
  private newestUploadId: string | undefined;
  private isStopped = false;

  constructor(
    private readonly context: TvContext,
    createApi: TvApiFactory,
  ) {
    this.viewStore = createStore(() => deriveViewState(context));
    this.api = createApi(() => {
      void this.handleRefusal();
    });
    this.adminPin = new AdminPin(context);
    this.systemAccounts = new SystemAccounts(context);
    this.reconciler = new Reconciler(context, this.systemAccounts, () =>
      this.scheduleSync.attemptSync(),
    );
    this.scheduleSync = new ScheduleSync(
      context,
      this.api,
      this.adminPin,
      () => {
        this.startReconciliation();
        this.sendPendingRequests();
      },
    );
    this.uploadQueue = new UploadQueue(context, this.api, () => {
      void this.scheduleSync.syncSchedule();
    });
    this.statusReporter = new StatusReporter(context, this.api);
    this.photoSync = new PhotoSync(context, this.api);
  }

  async start(): Promise<void> {
    const {context} = this;
    const {stateStore, statusStore, system, networkMonitor} = context;
    await stateStore.loadState();
    await Promise.all([
      this.adminPin.loadPin(),
      refreshRights(context),
      refreshApps(context),
    ]);
    if (this.isStopped) {
      return;
    }
    // Nothing observed the TV while the process was not running.
    if (!system.isInForeground()) {
      this.reconciler.noteOtherAppShown();
    }
    this.subscriptions = [
      stateStore.subscribe(() => this.handleStateChange()),
      statusStore.subscribe(() => this.handleStateChange()),
      system.subscribe(event => {
        void this.handleSystemEvent(event);
      }),
      networkMonitor.subscribe(isConnected =>
        this.scheduleSync.setNetworkConnected(isConnected),
      ),
      startInterval(POLL_INTERVAL_MS, () => {
        this.scheduleSync.pollSchedule();
        this.sendPendingRequests();
      }),
      startInterval(HEARTBEAT_INTERVAL_MS, () => {
        void this.statusReporter.sendHeartbeat();
        void stateStore.saveState();
        this.startReconciliation();
      }),
    ];
    void this.photoSync.syncPhoto();
    await this.handleSystemEvent('screenOn');
  }

  stop(): void {
    this.isStopped = true;
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.scheduleSync.stop();
    this.reconciler.stop();
  }

  private async handleSystemEvent(event: TvSystemEvent): Promise<void> {
    if (event === 'otherAppShown') {
      this.reconciler.noteOtherAppShown();
    } else if (event === 'screenOn') {
      this.reconciler.noteWake();
      this.scheduleSync.reconnect();
      void this.showAfterstayIfDue();
    } else if (event === 'packagesChanged') {
      await refreshApps(this.context);
      this.statusReporter.sendPendingReports();
    }
    await this.reconciler.reconcileDeviceState();
  }

  /** Rule 20, and an overdue run, which must not leave an earlier guest's app in front. */
  private async showAfterstayIfDue(): Promise<void> {
    const {stateStore, statusStore, appLauncher, crashReporter} = this.context;
    const {activeStay} = stateStore.getState().record;
    const isPassDue = this.reconciler.findNextAction()?.type === 'runPass';
    if (
      !stateStore.getTimeline().isManaged ||
      !statusStore.getState().rights.canClearApps ||
      (activeStay?.hasGreeted && !isPassDue)
    ) {
      return;
    }
    try {
      if (activeStay) {
        void stateStore.updateRecord({
          activeStay: {...activeStay, hasGreeted: true},
        });
      }
      await appLauncher.bringToFront();
    } catch (error) {
      crashReporter.reportError(error, 'screenOn.bringToFront');
    }
  }

  private handleStateChange(): void {
    const {stateStore, statusStore} = this.context;
    const {pass, isWaiting} = statusStore.getState();
    // A state with an action due lasts a moment. Showing it would flash a wrong screen.
    if (pass || isWaiting || this.reconciler.findNextAction() === null) {
      updateViewStore(this.viewStore, deriveViewState(this.context));
      this.statusReporter.sendHeartbeatIfChanged();
    }
    const newestUploadId = stateStore.getState().uploads.slice(-1)[0]?.id;
    if (newestUploadId !== this.newestUploadId) {
      this.newestUploadId = newestUploadId;
      void this.uploadQueue.flushUploads();
    }
  }

  private async handleRefusal(): Promise<void> {
    this.statusReporter.resetReports();
    await this.scheduleSync.handleRefusal();
    this.startReconciliation();
  }

  private sendPendingRequests(): void {
    void this.uploadQueue.flushUploads();
    void this.photoSync.syncPhoto();
    this.statusReporter.sendPendingReports();
  }

  private startReconciliation(): void {
    void this.reconciler.reconcileDeviceState();
  }
}

function startInterval(intervalMs: number, task: () => void): Unsubscribe {
  const timer = setInterval(task, intervalMs);
  return () => clearInterval(timer);
}
