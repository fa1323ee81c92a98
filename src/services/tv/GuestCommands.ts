import type {
  ActiveStay,
  LocalOverride,
  StoredStay,
} from '../../stores/StoredTvState';
import type {WatchingChoice} from '../../stores/TvViewState';
import type {Reconciler} from './Reconciler';
import {createActiveStay, endStayLocally} from './rules/activeStay';
import {queueOverride} from './rules/queueOverride';
import {
  findResumableStay,
  getWatchingChoices,
  UNBOOKED_STAY_DURATION_MS,
} from './rules/watchingChoices';
import type {TvContext} from './TvContext';

/**
 * What a guest does on the TV. A command applies at once, offline too. One that
 * no longer fits the state, such as a second press, does nothing.
 */
export class GuestCommands {
  constructor(
    private readonly context: TvContext,
    private readonly reconciler: Reconciler,
  ) {}

  async launchApp(packageName: string): Promise<void> {
    const {stateStore, statusStore, appLauncher} = this.context;
    const isScreenOutdated =
      statusStore.getState().pass !== null ||
      this.reconciler.findNextAction()?.type === 'runPass';
    await this.reconciler.reconcileDeviceState();
    // Until a due pass has ended, the app may hold an earlier guest's sign-in.
    if (isScreenOutdated || statusStore.getState().isWaiting) {
      return;
    }
    const {activeStay} = stateStore.getState().record;
    await stateStore.updateRecord(
      activeStay && stateStore.getTimeline().isManaged
        ? {activeStay: {...activeStay, hasGreeted: true}}
        : {isClearRequired: true},
    );
    await appLauncher.launchApp(packageName);
  }

  async checkOutNow(): Promise<void> {
    const {stateStore} = this.context;
    const {activeStay} = stateStore.getState().record;
    const stay = this.findCurrentStay();
    const nowMs = stateStore.readClock().scheduleTimeMs;
    if (activeStay === null || stay === null) {
      return;
    }
    if (activeStay.isBooked && stay.arrivalAtMs <= nowMs) {
      return this.addOverride(stay, 'guestNow', null);
    }
    await this.endStayOnThisTv(activeStay, nowMs);
  }

  async scheduleCheckout(checkoutAtMs: number): Promise<void> {
    const {activeStay} = this.context.stateStore.getState().record;
    const stay = this.findCurrentStay();
    if (!activeStay?.isBooked || stay === null) {
      return;
    }
    if (checkoutAtMs <= this.context.stateStore.readClock().nowMs) {
      return this.checkOutNow();
    }
    if (checkoutAtMs <= stay.arrivalAtMs) {
      return this.endStayOnThisTv(activeStay, checkoutAtMs);
    }
    const limitedAtMs = Math.min(checkoutAtMs, stay.departureAtMs);
    await this.addOverride(stay, 'guestScheduled', limitedAtMs);
  }

  /** Rule 19. */
  async startWatching(kind: WatchingChoice['kind']): Promise<void> {
    const {stateStore} = this.context;
    const {record} = stateStore.getState();
    const timeline = stateStore.getTimeline();
    const nowMs = stateStore.readClock().scheduleTimeMs;
    const isOffered =
      timeline.isManaged &&
      !(record.activeStay ?? record.requestedStay ?? timeline.stayInProgress) &&
      getWatchingChoices(record, timeline, nowMs).some(
        choice => choice.kind === kind,
      );
    if (!isOffered) {
      return;
    }
    const resumableStay = findResumableStay(timeline, nowMs);
    if (kind === 'stillStaying' && resumableStay) {
      return this.addOverride(resumableStay, 'guestResumed', null);
    }
    const stay =
      kind === 'checkingIn' && timeline.nextStay
        ? createActiveStay(timeline.nextStay, nowMs)
        : this.createUnbookedStay(nowMs);
    const precedingStayId = record.lastStay?.id ?? null;
    await stateStore.updateRecord({
      requestedStay: {...stay, precedingStayId, hasGreeted: true},
    });
    this.startReconciliation();
  }

  /** For an unbooked stay, and for a booking before its arrival, which whoever chose "I'm checking in" must not end. */
  private async endStayOnThisTv(
    activeStay: ActiveStay,
    endsAtMs: number,
  ): Promise<void> {
    const {stateStore, createUuid} = this.context;
    await stateStore.updateRecord({
      activeStay: endStayLocally(activeStay, endsAtMs, createUuid(), 'guest'),
    });
    this.startReconciliation();
  }

  private findCurrentStay(): StoredStay | null {
    const {stateStore} = this.context;
    const {isManaged, activeStay} = stateStore.getTimeline();
    const nowMs = stateStore.readClock().scheduleTimeMs;
    return isManaged && activeStay && activeStay.checkoutAtMs > nowMs
      ? activeStay
      : null;
  }

  private createUnbookedStay(nowMs: number): ActiveStay {
    const id = this.context.createUuid();
    const endsAtMs = nowMs + UNBOOKED_STAY_DURATION_MS;
    const stay: StoredStay = {
      id,
      guestFirstName: null,
      arrivalAtMs: nowMs,
      departureAtMs: endsAtMs,
      checkoutAtMs: endsAtMs,
      runId: id,
      trigger: 'schedule',
      isReported: false,
    };
    return {...createActiveStay(stay, nowMs), isBooked: false};
  }

  private async addOverride(
    stay: StoredStay,
    source: LocalOverride['source'],
    checkoutAtMs: number | null,
  ): Promise<void> {
    const {stateStore, createUuid} = this.context;
    const {nowMs} = stateStore.readClock();
    const request = {id: createUuid(), stay, source, checkoutAtMs};
    await stateStore.updateState(
      queueOverride(stateStore.getState(), request, nowMs),
    );
    this.startReconciliation();
  }

  /** A command resolves when it is stored, not when the pass that it causes has ended. */
  private startReconciliation(): void {
    void this.reconciler.reconcileDeviceState();
  }
}
