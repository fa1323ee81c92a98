import {Mutex} from 'async-mutex';
import {SECOND_MS} from '../../utils/timeUnits';
import {ClearPass} from './device/ClearPass';
import {refreshRights} from './device/deviceInventory';
import {DevicePolicies} from './device/DevicePolicies';
import {formatCheckoutNotice} from './device/formatCheckoutNotice';
import type {SystemAccounts} from './device/SystemAccounts';
import {applyActivation} from './rules/activeStay';
import {
  getNextAction,
  type NextAction,
  type PassAction,
} from './rules/getNextAction';
import {getNextDeadlineMs} from './rules/getNextDeadline';
import {recordPass, recordSkippedRun} from './rules/recordResults';
import type {TvContext} from './TvContext';

/** A pass that starts later than this may have missed an extension (rule 12). */
const OVERDUE_AFTER_MS = 5 * SECOND_MS;

/** Executes what `getNextAction` decides (rule 11). */
export class Reconciler {
  private readonly mutex = new Mutex();
  private readonly policies: DevicePolicies;
  private wasOtherAppShown = false;
  private hasWoken = false;
  private isStopped = false;

  /** `attemptSync` resolves within a bounded time, also when it fails. */
  constructor(
    private readonly context: TvContext,
    private readonly systemAccounts: SystemAccounts,
    private readonly attemptSync: () => Promise<void>,
  ) {
    this.policies = new DevicePolicies(context);
  }

  /** Idempotent and serialized. It never rejects: after a failure the next call tries again. */
  reconcileDeviceState(): Promise<void> {
    const {statusStore, crashReporter} = this.context;
    return this.mutex.runExclusive(async () => {
      const startedAtMs = this.context.stateStore.readClock().scheduleTimeMs;
      let hasFailed = false;
      try {
        await refreshRights(this.context);
        await this.systemAccounts.loadBaseline().catch(error => {
          crashReporter.reportError(error, 'accounts.baseline');
        });
        await this.executeDueActions();
      } catch (error) {
        hasFailed = true;
        crashReporter.reportError(error, 'checkout.reconcile');
      }
      await this.policies.applyMode(
        this.context.stateStore.getTimeline().isManaged ? 'guest' : 'ordinary',
      );
      statusStore.setState({pass: null, isWaiting: hasFailed});
      this.setAlarm(startedAtMs);
    });
  }

  /** Rule 20. The next reconciliation decides whether it happened outside a stay. */
  noteOtherAppShown(): void {
    this.wasOtherAppShown = true;
  }

  /** After a boot or standby, the schedule can be outdated and the system clock wrong. */
  noteWake(): void {
    this.hasWoken = true;
  }

  findNextAction(): NextAction | null {
    const {stateStore} = this.context;
    const {schedule, record} = stateStore.getState();
    const {scheduleTimeMs} = stateStore.readClock();
    return getNextAction(schedule, record, scheduleTimeMs);
  }

  /** A pass that is running still ends. */
  stop(): void {
    this.isStopped = true;
    this.context.system.cancelAlarm();
  }

  /** Runs `task` while no pass can run. */
  runExclusive(task: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(task);
  }

  private async executeDueActions(): Promise<void> {
    let hasAttemptedSync = false;
    while (!this.isStopped) {
      await this.recordOtherAppShown();
      const action = this.findNextAction();
      if (action === null) {
        this.hasWoken = false;
        return;
      }
      if (!hasAttemptedSync && this.needsSyncAttempt(action)) {
        hasAttemptedSync = true;
        this.context.statusStore.setState({isWaiting: true});
        await this.attemptSync();
      } else {
        await this.executeAction(action);
      }
    }
  }

  private async recordOtherAppShown(): Promise<void> {
    const {stateStore} = this.context;
    const {activeStay, isClearRequired} = stateStore.getState().record;
    const wasShownOutsideStay =
      this.wasOtherAppShown &&
      (activeStay === null || !stateStore.getTimeline().isManaged);
    this.wasOtherAppShown = false;
    if (wasShownOutsideStay && !isClearRequired) {
      await stateStore.updateRecord({isClearRequired: true});
    }
  }

  private needsSyncAttempt(action: NextAction): boolean {
    if (action.type === 'startStay' || action.type === 'skipRun') {
      return this.hasWoken;
    }
    if (action.type !== 'runPass') {
      return false;
    }
    const {stateStore} = this.context;
    const {schedule, record} = stateStore.getState();
    const lastOverride = record.localOverrides.slice(-1)[0];
    const isRequestedByGuest =
      lastOverride?.source === 'guestNow' &&
      lastOverride.stayId === record.activeStay?.lastKnown.id;
    const confirmedAtMs = Math.max(action.dueAtMs, schedule?.serverTimeMs ?? 0);
    const isLate =
      stateStore.readClock().nowMs - confirmedAtMs > OVERDUE_AFTER_MS;
    return this.hasWoken || (isLate && !isRequestedByGuest);
  }

  private async executeAction(action: NextAction): Promise<void> {
    const {stateStore, createUuid} = this.context;
    const state = stateStore.getState();
    const nowMs = stateStore.readClock().scheduleTimeMs;
    switch (action.type) {
      case 'applyActivation':
        return stateStore.updateRecord(
          applyActivation(
            state.record,
            action.activation,
            stateStore.getTimeline(),
            nowMs,
            createUuid(),
          ),
        );
      case 'runPass':
        return this.runPass(action);
      case 'skipRun':
        return stateStore.updateState(
          recordSkippedRun(state, action.run, nowMs, createUuid),
        );
      case 'startStay':
        return stateStore.updateRecord({
          activeStay: action.activeStay,
          requestedStay: null,
          guestLanguage: null,
        });
      case 'showNotice':
        return this.showNotice(action.checkoutAtMs);
    }
  }

  private async runPass(action: PassAction): Promise<void> {
    const {stateStore, statusStore, crashReporter, createUuid} = this.context;
    const {record} = stateStore.getState();
    const isFullPass = action.scope === 'everything';
    // The stored time shows that this pass is due, even if a power cut resets the clock.
    await stateStore.saveState();
    await this.policies.applyMode('clearing');
    const isGuestWatching = !isFullPass && record.activeStay !== null;
    if (statusStore.getState().rights.canClearApps && !isGuestWatching) {
      await this.context.appLauncher.bringToFront().catch(error => {
        crashReporter.reportError(error, 'checkout.bringToFront');
      });
    }
    const result = await new ClearPass(
      this.context,
      this.systemAccounts,
      action.reason === 'checkout' ? 'checkout' : 'preparation',
      isFullPass ? null : record.failedItems,
    ).run();
    const nowMs = stateStore.readClock().scheduleTimeMs;
    await stateStore.updateState(
      recordPass(stateStore.getState(), action, result, nowMs, createUuid),
    );
    await this.systemAccounts.pruneBaseline().catch(error => {
      crashReporter.reportError(error, 'accounts.baseline');
    });
  }

  private async showNotice(checkoutAtMs: number): Promise<void> {
    const {stateStore, statusStore, appLauncher, crashReporter} = this.context;
    const state = stateStore.getState();
    const {activeStay} = state.record;
    await stateStore.updateRecord({
      activeStay: activeStay && {
        ...activeStay,
        announcedCheckoutAtMs: checkoutAtMs,
      },
    });
    // The notice promises a sign-out, so a TV that cannot make it shows none.
    if (
      statusStore.getState().rights.canClearApps &&
      stateStore.readClock().isTrusted
    ) {
      const {systemLocale} = this.context;
      await appLauncher
        .showNotice(formatCheckoutNotice(state, systemLocale, checkoutAtMs))
        .catch(error => crashReporter.reportError(error, 'checkout.notice'));
    }
  }

  /** A deadline that has passed since `startedAtMs` may have been missed, so it fires at once. */
  private setAlarm(startedAtMs: number): void {
    const {stateStore, system} = this.context;
    const {schedule, record} = stateStore.getState();
    const {nowMs, isTrusted} = stateStore.readClock();
    const deadlineMs = getNextDeadlineMs(
      schedule,
      record,
      Math.min(startedAtMs, nowMs),
    );
    if (deadlineMs === null || !isTrusted || this.isStopped) {
      system.cancelAlarm();
    } else {
      system.setAlarm(system.getElapsedRealtimeMs() + deadlineMs - nowMs);
    }
  }
}
