import type {Heartbeat} from '../../../api/generated';
import type {TvStatus} from '../../../stores/TvStatusStore';
import {coalesceCalls} from '../coalesceCalls';
import {shortenLabel} from '../device/ClearPass';
import {getDeviceState} from '../rules/getDeviceState';
import {listMissingRights} from '../rules/getReminderReason';
import type {TvContext} from '../TvContext';
import {reportUnexpectedError} from './reportUnexpectedError';
import type {TvApi} from './TvApi';

/** Tells the server the TV's state and its apps. No method rejects. */
export class StatusReporter {
  private attemptedHeartbeatJson: string | null = null;
  private hasHeartbeatFailed = false;
  private reportedApps: TvStatus['apps'] = null;

  constructor(
    private readonly context: TvContext,
    private readonly api: TvApi,
  ) {}

  readonly sendHeartbeat = coalesceCalls(async () => {
    const {stateStore, crashReporter} = this.context;
    const heartbeat = this.createHeartbeat();
    this.attemptedHeartbeatJson = describeState(heartbeat);
    try {
      await this.api.sendHeartbeat(heartbeat);
      this.hasHeartbeatFailed = false;
      if (heartbeat.droppedUploadCount > 0) {
        await stateStore.updateState({
          droppedUploadCount:
            stateStore.getState().droppedUploadCount -
            heartbeat.droppedUploadCount,
        });
      }
    } catch (error) {
      this.hasHeartbeatFailed = true;
      reportUnexpectedError(crashReporter, error, 'status.heartbeat');
    }
  });

  sendHeartbeatIfChanged(): void {
    if (describeState(this.createHeartbeat()) !== this.attemptedHeartbeatJson) {
      void this.sendHeartbeat();
    }
  }

  /** Repeats what has failed or was not sent yet. */
  sendPendingReports(): void {
    if (this.hasHeartbeatFailed) {
      void this.sendHeartbeat();
    }
    void this.reportApps();
  }

  /** The server has no reports for a new registration. */
  resetReports(): void {
    this.hasHeartbeatFailed = true;
    this.reportedApps = null;
  }

  private readonly reportApps = coalesceCalls(async () => {
    const {statusStore, crashReporter} = this.context;
    const {apps} = statusStore.getState();
    if (apps === null || apps === this.reportedApps) {
      return;
    }
    try {
      await this.api.reportApps({
        apps: apps.map(app => ({
          packageName: app.packageName,
          label: shortenLabel(app),
          isCleared: app.isCleared,
        })),
      });
      this.reportedApps = apps;
    } catch (error) {
      reportUnexpectedError(crashReporter, error, 'status.apps');
    }
  });

  private createHeartbeat(): Heartbeat {
    const {stateStore, statusStore, appVersion} = this.context;
    const state = stateStore.getState();
    const {pass, rights} = statusStore.getState();
    return {
      appVersion,
      state: getDeviceState(state, pass !== null),
      activeStayId: state.record.activeStay?.lastKnown.id ?? null,
      isClearRequired: state.record.isClearRequired,
      updateDeferred: pass !== null && rights.canClearApps,
      missingRights: listMissingRights(rights),
      droppedUploadCount: state.droppedUploadCount,
    };
  }
}

/** A dropped upload waits for the next heartbeat, and does not cause one. */
function describeState(heartbeat: Heartbeat): string {
  return JSON.stringify({...heartbeat, droppedUploadCount: 0});
}
