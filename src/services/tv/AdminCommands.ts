import type {DeviceRecord} from '../../stores/StoredTvState';
import type {Reconciler} from './Reconciler';
import {applyActivation, getClearTimeMs} from './rules/activeStay';
import {getTimeline} from './rules/timeline';
import type {TvContext} from './TvContext';
import type {GuestModeClearing} from './TvRuntime';

type LocalGuestMode = NonNullable<DeviceRecord['localGuestMode']>;

/** What the host changes on the Admin screen. */
export class AdminCommands {
  constructor(
    private readonly context: TvContext,
    private readonly reconciler: Reconciler,
  ) {}

  /** Rule 15: applies the activation to a copy of the record. */
  previewGuestMode(): GuestModeClearing {
    const {stateStore, createUuid} = this.context;
    const {schedule, record} = stateStore.getState();
    const nowMs = stateStore.readClock().scheduleTimeMs;
    const activated = applyActivation(
      record,
      this.createChange(true).activation,
      stateStore.getTimeline(),
      nowMs,
      createUuid(),
    );
    if (activated.activeStay === null) {
      return {when: 'beforeNextStay'};
    }
    const timeline = getTimeline(schedule, activated, nowMs);
    const atMs = getClearTimeMs(activated.activeStay, timeline, nowMs);
    return atMs <= nowMs ? {when: 'now'} : {when: 'atCheckout', atMs};
  }

  /** Applies at once, offline too, and is queued for the server. */
  async setGuestMode(isEnabled: boolean): Promise<void> {
    const {stateStore} = this.context;
    const {schedule, record, uploads} = stateStore.getState();
    if (
      !schedule?.property ||
      stateStore.getTimeline().isManaged === isEnabled
    ) {
      return;
    }
    const change = this.createChange(isEnabled);
    const body = {
      guestMode: isEnabled,
      activationId: change.activation.id,
      stayId: change.activation.stayId,
      requestedAt: new Date(stateStore.readClock().nowMs).toISOString(),
    };
    await stateStore.updateState({
      record: {...record, localGuestMode: change},
      uploads: [...uploads, {id: change.uploadId, type: 'guestMode', body}],
    });
    void this.reconciler.reconcileDeviceState();
  }

  async releaseOwnership(): Promise<void> {
    const {deviceCleaner} = this.context;
    await this.reconciler.runExclusive(() => deviceCleaner.releaseOwnership());
    await this.reconciler.reconcileDeviceState();
  }

  private createChange(guestMode: boolean): LocalGuestMode {
    const id = this.context.createUuid();
    const {stayInProgress} = this.context.stateStore.getTimeline();
    const activation = {id, stayId: stayInProgress?.id ?? null};
    return {uploadId: id, guestMode, activation};
  }
}
