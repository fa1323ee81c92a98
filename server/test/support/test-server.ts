import {randomBytes} from 'node:crypto';
import {afterAll, afterEach, beforeAll, beforeEach} from 'vitest';
import {dropDatabase, recreateDatabase} from '../../dev/database';
import {MailInbox} from '../../dev/mail-inbox';
import type {AppOptions} from '../../src/app.module';
import {parseSettings} from '../../src/config/settings';
import type {PinoLogger} from '../../src/http/pino-logger';
import {FakeClock, TEST_START_TIME} from './fake-clock';
import {TestInstance} from './test-instance';

export {TEST_START_TIME};

export const PUBLIC_URL = 'https://afterstay.example';

interface TestServerOptions {
  bookingSources?: AppOptions['bookingSources'];
  /** Overrides of the settings, by variable name. */
  environment?: Record<string, string>;
  logger?: PinoLogger;
}

export function createDatabaseName() {
  return `afterstay_test_${randomBytes(6).toString('hex')}`;
}

/** An instance with its own database, clock and SMTP inbox. It runs background work only in `runDueWork`. */
export class TestServer extends TestInstance {
  readonly clock = new FakeClock();
  readonly inbox = new MailInbox();
  appOptions!: AppOptions;

  private readonly databaseName = createDatabaseName();
  private extraInstances: TestInstance[] = [];

  async start({bookingSources = [], environment, logger}: TestServerOptions) {
    await this.inbox.start();
    const settings = parseSettings({
      DATABASE_URL: await recreateDatabase(this.databaseName),
      DATABASE_POOL_SIZE: '10',
      SMTP_URL: this.inbox.smtpUrl,
      MAIL_FROM: 'Afterstay <mail@afterstay.example>',
      PUBLIC_URL,
      CREDENTIAL_ENCRYPTION_KEY: randomBytes(32).toString('base64'),
      OUTBOUND_ALLOWED_HOSTS: '127.0.0.1',
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
      ...environment,
    });
    this.appOptions = {settings, clock: this.clock, bookingSources};
    await this.listen(this.appOptions, logger);
  }

  /** Starts another instance on the same database, until the end of the current test. */
  async startInstance() {
    const instance = new TestInstance();
    await instance.listen(this.appOptions);
    this.extraInstances.push(instance);
    return instance;
  }

  async stopExtraInstances() {
    await Promise.all(
      this.extraInstances.splice(0).map(instance => instance.app.close()),
    );
  }

  async reset() {
    const deletions = this.dataSource.entityMetadatas.map(
      ({tableName}) => `DELETE FROM "${tableName}";`,
    );
    await this.dataSource.query(
      `SELECT graphile_worker.force_unlock_workers(array_agg(locked_by)) FROM graphile_worker.jobs;
       SELECT 1 FROM graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs)); ${deletions.join('')}`,
    );
    this.clock.setNow(TEST_START_TIME);
    this.inbox.messages = [];
    this.inbox.isAvailable = true;
  }

  async stop() {
    await this.app?.close();
    await this.inbox.stop();
    await dropDatabase(this.databaseName);
  }
}

/** Runs one server for the calling test file, and resets its state before each test. */
export function useTestServer(
  getOptions: () => TestServerOptions | Promise<TestServerOptions> = () => ({}),
) {
  const server = new TestServer();
  beforeAll(async () => server.start(await getOptions()));
  beforeEach(() => server.reset());
  afterEach(() => server.stopExtraInstances());
  afterAll(() => server.stop());
  return server;
}
