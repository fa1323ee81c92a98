import {
  Injectable,
  Logger,
  type OnModuleDestroy,
  type OnModuleInit,
} from '@nestjs/common';
import {Client} from 'pg';
import {DataSource} from 'typeorm';
import {Clock} from '../clock/clock';
import {Ticker} from '../clock/ticker';
import {Settings} from '../config/settings';
import {EVENT_CHANNEL} from './stream-event';
import {StreamRegistry} from './stream-registry';

const CONNECTION_CHECK_INTERVAL_MS = 1000;
const CONNECTION_TIMEOUT_MS = 5000;
const SESSION_CHECK_INTERVAL_MS = 30_000;

/** Passes the notifications of all instances to this instance's streams. */
@Injectable()
export class EventListener implements OnModuleInit, OnModuleDestroy {
  private readonly logger = new Logger(EventListener.name);
  private client: Client | null = null;
  private isShuttingDown = false;

  constructor(
    private readonly settings: Settings,
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly ticker: Ticker,
    private readonly streams: StreamRegistry,
  ) {}

  async onModuleInit(): Promise<void> {
    await this.connect();
    this.ticker.register(
      'checkListenConnection',
      CONNECTION_CHECK_INTERVAL_MS,
      () => this.checkConnection(),
    );
    this.ticker.register(
      'closeEndedSessionStreams',
      SESSION_CHECK_INTERVAL_MS,
      () => this.closeEndedSessionStreams(),
    );
  }

  async onModuleDestroy(): Promise<void> {
    this.isShuttingDown = true;
    await this.client?.end();
  }

  private async connect(): Promise<void> {
    this.client = new Client({
      connectionString: this.settings.databaseUrl,
      application_name: 'afterstay-listener',
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: CONNECTION_TIMEOUT_MS,
    });
    this.client.on('error', error =>
      this.logger.warn({error, message: 'LISTEN connection lost'}),
    );
    this.client.on(
      'notification',
      ({payload}) =>
        payload && this.streams.deliverNotification(JSON.parse(payload)),
    );
    await this.client.connect();
    await this.listen();
  }

  private async listen(): Promise<void> {
    await this.client?.query(`LISTEN ${EVENT_CHANNEL}`);
  }

  /** LISTEN is idempotent, and repeating it also detects a connection that was dropped without a reset. */
  private async checkConnection(): Promise<void> {
    try {
      await this.listen();
    } catch {
      await this.client?.end();
      if (!this.isShuttingDown) {
        await this.connect();
        // PostgreSQL does not replay the notifications that were sent meanwhile.
        this.streams.broadcastChange();
      }
    }
  }

  /** Covers expired sessions, and revocations whose notification was lost. */
  private async closeEndedSessionStreams(): Promise<void> {
    const endedSessions = await this.dataSource.query<{id: string}[]>(
      'SELECT unnest($1::uuid[]) AS id EXCEPT SELECT id FROM session WHERE id = ANY($1) AND expires_at > $2',
      [this.streams.listSessionIds(), this.clock.getNow()],
    );
    endedSessions.forEach(session =>
      this.streams.deliverNotification({
        recipientId: session.id,
        event: 'close',
      }),
    );
  }
}
