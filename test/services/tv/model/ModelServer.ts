import {setImmediate as waitForMicrotasks} from 'node:timers/promises';
import {AxiosError} from 'axios';
import type {
  EventStreamRequest,
  EventStreamTransport,
} from '../../../../src/api/EventStreamTransport';
import type {
  ClearRequest,
  OverrideRequest,
  RunResults,
  Schedule,
} from '../../../../src/api/generated';
import type {Upload} from '../../../../src/stores/StoredTvState';
import {createProperty} from '../support/scheduleFactories';
import {
  findPeriodInProgress,
  getCheckout,
  hasDuration,
  listPeriods,
  type Booking,
  type LogEntry,
  type Period,
} from './bookings';

export type NetworkState =
  'online' | 'offline' | 'uploadsFail' | 'acknowledgementsLost';

/** The server's state when it sent a schedule. A change replaces `bookings`, so this stays as it was. */
export interface Snapshot {
  bookings: Booking[];
  guestMode: boolean;
  activation: {id: string; stayId: string | null};
}

const NETWORK_ERROR = new AxiosError('Network Error', AxiosError.ERR_NETWORK);

const formatInstant = (timeMs: number) => new Date(timeMs).toISOString();

export function toLogEntry({
  id,
  source,
  requestedAt,
  checkoutAt,
}: OverrideRequest): LogEntry {
  return {
    id,
    source,
    requestedAtMs: Date.parse(requestedAt),
    checkoutAtMs: Date.parse(checkoutAt ?? requestedAt),
  };
}

/** One property and its server, as the TV's API and event stream show them. */
export class ModelServer {
  bookings: Booking[] = [];
  guestMode = true;
  activation: Snapshot['activation'];
  clearRequests: ClearRequest[] = [];
  readonly results: (RunResults & {runId: string})[] = [];
  network: NetworkState = 'online';
  onScheduleSent = (_: Snapshot) => {};
  private readonly streams = new Set<EventStreamRequest>();
  private idCount = 0;
  private pendingDelay?: Promise<void>;

  constructor() {
    this.activation = {id: this.createId(), stayId: null};
  }

  /** Valid UUIDs that repeat from run to run. */
  readonly createId = () =>
    `00000000-0000-4000-8000-${String(++this.idCount).padStart(12, '0')}`;

  /** Delays schedule replies until the microtask queue is empty. */
  delaySchedules() {
    this.pendingDelay = waitForMicrotasks();
  }

  getPeriodInProgress() {
    return findPeriodInProgress(listPeriods(this.bookings));
  }

  /** Changes a booking, and reissues its run id as rule 13 says. */
  changeBooking(id: string, changes: Partial<Booking>, entry?: LogEntry) {
    this.bookings = this.bookings.map(booking => {
      if (booking.id !== id) {
        return booking;
      }
      const log = entry ? [...booking.log, entry] : booking.log;
      const changed = {...booking, ...changes, log};
      const isMovedLater =
        getCheckout(changed).checkoutAtMs >
        Math.max(getCheckout(booking).checkoutAtMs, Date.now());
      return isMovedLater ? {...changed, runId: this.createId()} : changed;
    });
  }

  createLogEntry(
    source: LogEntry['source'],
    checkoutAtMs = Date.now(),
  ): LogEntry {
    return {
      id: this.createId(),
      source,
      requestedAtMs: Date.now(),
      checkoutAtMs,
    };
  }

  requestClear(kind: ClearRequest['kind'], runId: string) {
    const requestedAt = formatInstant(Date.now());
    this.clearRequests.push({id: this.createId(), runId, kind, requestedAt});
  }

  listUnreportedPeriods() {
    return listPeriods(this.bookings).filter(
      period =>
        hasDuration(period) &&
        period.checkoutAtMs <= Date.now() &&
        !this.hasResult(period),
    );
  }

  sendEvent(name = 'scheduleChanged') {
    if (this.network !== 'offline') {
      this.streams.forEach(stream =>
        stream.onText(`event: ${name}\ndata: {}\n\n`),
      );
    }
  }

  readonly eventStreamTransport: EventStreamTransport = {
    open: stream => {
      this.streams.add(stream);
      void Promise.resolve().then(() => this.sendEvent('ping'));
      return {close: () => this.streams.delete(stream)};
    },
  };

  readonly api = {
    getRegistration: async () => ({id: 'tv', deviceToken: 'token'}),
    getSchedule: async (activeStayId: string | null) => {
      await this.pendingDelay;
      this.failOn('offline');
      const {bookings, guestMode, activation} = this;
      this.onScheduleSent({bookings, guestMode, activation});
      return this.createSchedule(activeStayId);
    },
    sendUpload: async (upload: Upload) => {
      this.failOn('offline', 'uploadsFail');
      this.storeUpload(upload);
      this.failOn('acknowledgementsLost');
    },
    sendHeartbeat: async () => {},
    reportApps: async () => {},
  };

  private failOn(...states: NetworkState[]) {
    if (states.includes(this.network)) {
      throw NETWORK_ERROR;
    }
  }

  private hasResult({booking}: Period) {
    return this.results.some(result => result.runId === booking.runId);
  }

  private storeUpload(upload: Upload) {
    const booking = this.bookings.find(({id}) => id === upload.body.stayId);
    if (upload.type === 'results') {
      const {startedAt, clearRequestId} = upload.body;
      const isCurrentCheckout =
        booking && Date.parse(startedAt) >= getCheckout(booking).checkoutAtMs;
      this.results.push({
        ...upload.body,
        runId: isCurrentCheckout ? booking.runId : upload.runId,
      });
      this.clearRequests = this.clearRequests.filter(
        ({id}) => id !== clearRequestId,
      );
    } else if (
      upload.type === 'override' &&
      booking &&
      !booking.log.some(({id}) => id === upload.id)
    ) {
      this.changeBooking(booking.id, {}, toLogEntry(upload.body));
      this.sendEvent();
    }
  }

  private createSchedule(activeStayId: string | null): Schedule {
    const nowMs = Date.now();
    const stays = listPeriods(this.bookings)
      .filter(
        period =>
          period.booking.id === activeStayId ||
          (hasDuration(period) &&
            (period.booking.departureAtMs > nowMs || !this.hasResult(period))),
      )
      .map(period => ({
        id: period.booking.id,
        guestFirstName: period.checkoutAtMs > nowMs ? 'Ana' : null,
        arrivalAt: formatInstant(period.arrivalAtMs),
        departureAt: formatInstant(period.booking.departureAtMs),
        checkoutAt: formatInstant(period.checkoutAtMs),
        runId: period.booking.runId,
        trigger: period.trigger,
        isReported: period.checkoutAtMs <= nowMs && this.hasResult(period),
      }));
    return {
      serverTime: formatInstant(nowMs),
      guestMode: this.guestMode,
      roomLabel: null,
      adminPinHash: null,
      property: createProperty({timeZone: 'UTC'}),
      activation: this.activation,
      stays,
      clearRequests: this.clearRequests,
    };
  }
}
