import pTimeout from 'p-timeout';
import {REQUEST_TIMEOUT_MS} from '../../../api/ApiClient';
import {EventStream} from '../../../api/EventStream';
import type {AdminPin} from '../AdminPin';
import {coalesceCalls} from '../coalesceCalls';
import {applySchedule} from '../rules/applySchedule';
import {anchorToServer} from '../rules/trustedClock';
import type {TvContext} from '../TvContext';
import {reportUnexpectedError} from './reportUnexpectedError';
import type {Registration, TvApi} from './TvApi';

/** Keeps the stored schedule current: by the event stream, or by polling while that is down. */
export class ScheduleSync {
  private stream: {token: string; events: EventStream} | null = null;
  private isStreamOpen = false;
  private isCurrent = false;
  private isStopped = false;
  private isNetworkConnected = true;
  private onNetworkConnected: (() => void) | null = null;

  constructor(
    private readonly context: TvContext,
    private readonly api: TvApi,
    private readonly adminPin: AdminPin,
    private readonly onSynced: () => void,
  ) {}

  /** Never rejects. One request runs at a time, so replies cannot arrive out of order. */
  readonly syncSchedule = coalesceCalls(async () => {
    const {statusStore, crashReporter} = this.context;
    if (this.isStopped) {
      return;
    }
    try {
      this.openStream(await this.api.getRegistration());
      await this.fetchSchedule();
      this.isCurrent = true;
      this.onSynced();
    } catch (error) {
      this.isCurrent = false;
      if (statusStore.getState().serverStatus !== 'refused') {
        statusStore.setState({serverStatus: 'unreachable'});
      }
      reportUnexpectedError(crashReporter, error, 'schedule.sync');
    }
  });

  pollSchedule(): void {
    if (!this.isStreamOpen || !this.isCurrent) {
      void this.syncSchedule();
    }
  }

  /** For a TV that woke or regained its network: the old connection may be dead. */
  reconnect(): void {
    this.isStreamOpen = false;
    this.stream?.events.connect();
    void this.syncSchedule();
  }

  setNetworkConnected(isConnected: boolean): void {
    const wasConnected = this.isNetworkConnected;
    this.isNetworkConnected = isConnected;
    if (isConnected && !wasConnected) {
      this.reconnect();
      this.onNetworkConnected?.();
    } else if (!isConnected && wasConnected) {
      void this.syncSchedule();
    }
  }

  /** Rule 12's one attempt. It includes the seconds that Wi-Fi needs after standby. */
  async attemptSync(): Promise<void> {
    const syncWithReconnection = async (): Promise<void> => {
      await this.syncSchedule();
      if (!this.isCurrent && !this.isNetworkConnected) {
        await new Promise<void>(resolve => (this.onNetworkConnected = resolve));
        await this.syncSchedule();
      }
    };
    await pTimeout(syncWithReconnection(), {
      milliseconds: REQUEST_TIMEOUT_MS,
      message: false,
    });
    this.onNetworkConnected = null;
  }

  /** The TV is unlinked from now on. Its queued uploads belong to the refused registration. */
  async handleRefusal(): Promise<void> {
    const {stateStore, statusStore} = this.context;
    const {record, uploads, droppedUploadCount} = stateStore.getState();
    this.closeStream();
    this.isCurrent = false;
    statusStore.setState({serverStatus: 'refused'});
    await stateStore.updateState({
      schedule: null,
      record: {...record, localOverrides: [], localGuestMode: null},
      uploads: [],
      droppedUploadCount: droppedUploadCount + uploads.length,
    });
  }

  stop(): void {
    this.isStopped = true;
    this.closeStream();
  }

  private async fetchSchedule(): Promise<void> {
    const {stateStore, statusStore, system} = this.context;
    const stateAtRequest = stateStore.getState();
    const stayId = this.getStayIdToFollow();
    const requestedAtMs = system.getElapsedRealtimeMs();
    const reply = await this.api.getSchedule(stayId);
    const roundTripMs = system.getElapsedRealtimeMs() - requestedAtMs;
    const state = stateStore.getState();
    await stateStore.updateState({
      ...applySchedule(state, stateAtRequest, reply),
      clockAnchor: anchorToServer(
        state.clockAnchor,
        system,
        Date.parse(reply.serverTime),
        roundTripMs,
      ),
    });
    if (reply.adminPinHash) {
      await this.adminPin.saveHash(reply.adminPinHash);
    }
    // "Refused" stays on Admin until the TV is linked again, since it explains the lost link.
    if (reply.property || statusStore.getState().serverStatus !== 'refused') {
      statusStore.setState({serverStatus: 'connected'});
    }
    // A stay that started during the request is omitted from the reply if it was cancelled.
    if (this.getStayIdToFollow() !== stayId) {
      void this.syncSchedule();
    }
  }

  private getStayIdToFollow(): string | null {
    const {activeStay} = this.context.stateStore.getState().record;
    return activeStay?.isBooked ? activeStay.lastKnown.id : null;
  }

  private openStream({id, deviceToken}: Registration): void {
    if (this.isStopped || this.stream?.token === deviceToken) {
      return;
    }
    this.closeStream();
    const syncSchedule = (): void => {
      void this.syncSchedule();
    };
    const events = new EventStream({
      transport: this.context.eventStreamTransport,
      url: `${this.context.serverUrl}/devices/${id}/events`,
      token: deviceToken,
      onOpen: () => {
        this.isStreamOpen = true;
        syncSchedule();
      },
      onClose: () => (this.isStreamOpen = false),
      onEvent: syncSchedule,
      // The schedule request confirms the refusal, and then `handleRefusal` follows.
      onUnauthorized: () => {
        this.isStreamOpen = false;
        syncSchedule();
      },
    });
    this.stream = {token: deviceToken, events};
    events.connect();
  }

  private closeStream(): void {
    this.stream?.events.stop();
    this.stream = null;
    this.isStreamOpen = false;
  }
}
