import {createParser} from 'eventsource-parser';
import {UNAUTHORIZED_STATUS} from './apiErrors';
import type {EventStreamTransport} from './EventStreamTransport';

/** The server sends a ping on open and every 25 s. */
export const OPEN_TIMEOUT_MS = 10_000;
export const IDLE_TIMEOUT_MS = 60_000;
/** The transport keeps all text of a connection, so a connection's lifetime bounds its memory. */
export const CONNECTION_LIFETIME_MS = 10 * 60_000;
const MIN_RECONNECT_DELAY_MS = 1_000;
export const MAX_RECONNECT_DELAY_MS = 30_000;

export interface EventStreamOptions {
  transport: EventStreamTransport;
  url: string;
  token: string;
  /** Called at each (re)connection. Events may have been missed, so the caller refetches. */
  onOpen(): void;
  /** Called when a connection or an attempt fails; the stream then reconnects by itself. */
  onClose(): void;
  /** Called for every event but `ping`. */
  onEvent(name: string, data: string): void;
  /** The stream has stopped, because the server refused `token`. */
  onUnauthorized(): void;
}

/** Server-sent events over a connection that is kept open until `stop`. */
export class EventStream {
  private connection?: {close(): void};
  private failureCount = 0;
  private idleTimer?: ReturnType<typeof setTimeout>;
  private nextConnectionTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: EventStreamOptions) {}

  /** Connects now, replacing the current connection and any pending reconnection. */
  connect(): void {
    this.stop();
    const {transport, url, token, onOpen, onEvent} = this.options;
    let isOpen = false;
    const parser = createParser({
      onEvent: ({event = 'message', data}) => {
        this.restartIdleTimer(IDLE_TIMEOUT_MS);
        if (!isOpen) {
          isOpen = true;
          this.failureCount = 0;
          onOpen();
        }
        if (event !== 'ping') {
          onEvent(event, data);
        }
      },
    });
    this.restartIdleTimer(OPEN_TIMEOUT_MS);
    this.scheduleConnection(CONNECTION_LIFETIME_MS);
    this.connection = transport.open({
      url,
      headers: {Accept: 'text/event-stream', Authorization: `Bearer ${token}`},
      onText: chunk => parser.feed(chunk),
      onClose: statusCode => this.handleClose(statusCode),
    });
  }

  stop(): void {
    clearTimeout(this.idleTimer);
    clearTimeout(this.nextConnectionTimer);
    this.connection?.close();
    this.connection = undefined;
  }

  private handleClose(statusCode: number): void {
    this.stop();
    if (statusCode === UNAUTHORIZED_STATUS) {
      this.options.onUnauthorized();
      return;
    }
    this.scheduleConnection(
      Math.min(
        MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount,
        MAX_RECONNECT_DELAY_MS,
      ),
    );
    this.failureCount += 1;
    this.options.onClose();
  }

  private restartIdleTimer(timeoutMs: number): void {
    clearTimeout(this.idleTimer);
    this.idleTimer = setTimeout(() => this.handleClose(0), timeoutMs);
  }

  /** The jitter spreads out TVs that lost their connections at the same moment. */
  private scheduleConnection(maxDelayMs: number): void {
    const delayMs = maxDelayMs * (0.5 + Math.random() / 2);
    this.nextConnectionTimer = setTimeout(() => this.connect(), delayMs);
  }
}
