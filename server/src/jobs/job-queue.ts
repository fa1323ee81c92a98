import {setTimeout as delay} from 'node:timers/promises';
import {
  Injectable,
  Logger,
  type OnModuleDestroy,
  type OnModuleInit,
} from '@nestjs/common';
import {
  Logger as WorkerLogger,
  run,
  type Runner,
  type RunnerOptions,
  runOnce,
  type TaskList,
} from 'graphile-worker';
import {Pool} from 'pg';
import {DataSource, type EntityManager} from 'typeorm';
import {Ticker} from '../clock/ticker';
import {Settings} from '../config/settings';

const CONCURRENT_JOB_COUNT = 4;
/** One connection for each worker, and one each to listen, to record outcomes and to reset locks. */
const WORKER_POOL_SIZE = CONCURRENT_JOB_COUNT + 3;
const DEFAULT_MAX_ATTEMPTS = 15;
const RECOVERY_INTERVAL_MS = 60_000;
const DATABASE_RETRY_INTERVAL_MS = 1000;
const ABANDONED_AFTER_MINUTES = 10;

interface JobOptions {
  maxAttempts?: number;
  /** Lower numbers run first; the default is 0. */
  priority?: number;
}

/** Retried background jobs, stored in PostgreSQL by graphile-worker. */
@Injectable()
export class JobQueue implements OnModuleInit, OnModuleDestroy {
  private readonly logger = new Logger(JobQueue.name);
  private readonly taskList: TaskList = {};
  private readonly pool: Pool;
  private runner: Runner | null = null;
  private isShuttingDown = false;

  constructor(
    settings: Settings,
    private readonly dataSource: DataSource,
    private readonly ticker: Ticker,
  ) {
    // A runner removes the error listeners of its own pool when it stops, and a later error would end the process.
    this.pool = new Pool({
      connectionString: settings.databaseUrl,
      max: WORKER_POOL_SIZE,
    });
    const logError = (error: Error): void => this.logger.warn(error.message);
    this.pool.on('error', logError);
    this.pool.on('connect', client => client.on('error', logError));
  }

  onModuleInit(): void {
    this.ticker.register('unlockAbandonedJobs', RECOVERY_INTERVAL_MS, () =>
      this.unlockAbandonedJobs(),
    );
  }

  async onModuleDestroy(): Promise<void> {
    this.isShuttingDown = true;
    await this.runner?.stop();
    await this.pool.end();
  }

  registerTask<Payload>(
    name: string,
    execute: (payload: Payload) => Promise<unknown>,
  ): void {
    this.taskList[name] = async payload => {
      try {
        await execute(payload as Payload);
      } finally {
        await this.waitForDatabase();
      }
    };
  }

  /** The job exists only if the transaction of `manager` commits. */
  async addJob(
    manager: EntityManager,
    name: string,
    payload: object,
    options: JobOptions = {},
  ): Promise<void> {
    const {maxAttempts = DEFAULT_MAX_ATTEMPTS, priority = 0} = options;
    await manager.query(
      'SELECT 1 FROM graphile_worker.add_job($1, $2, max_attempts => $3, priority => $4)',
      [name, JSON.stringify(payload), maxAttempts, priority],
    );
  }

  /** Call before `Ticker.start`. A runner that a database error has stopped is replaced at the next tick. */
  start(): void {
    this.ticker.register('startJobRunner', DATABASE_RETRY_INTERVAL_MS, () =>
      this.startRunner(),
    );
  }

  /** Runs jobs one after another until none is due, and records their outcomes. */
  async runDueJobs(): Promise<void> {
    await runOnce(this.getRunnerOptions());
  }

  private async startRunner(): Promise<void> {
    if (this.runner !== null || this.isShuttingDown) {
      return;
    }
    const runner = await run({
      ...this.getRunnerOptions(),
      concurrency: CONCURRENT_JOB_COUNT,
      parsedCronItems: [],
    });
    runner.events.once('stop', () => (this.runner = null));
    this.runner = runner;
    if (this.isShuttingDown) {
      await runner.stop();
    }
  }

  /** graphile-worker tries only once to record a job's outcome, and a job without one is repeated. */
  private async waitForDatabase(): Promise<void> {
    while (!this.isShuttingDown) {
      try {
        await this.dataSource.query('SELECT 1');
        return;
      } catch {
        await delay(DATABASE_RETRY_INTERVAL_MS);
      }
    }
  }

  private getRunnerOptions(): RunnerOptions {
    return {
      pgPool: this.pool,
      taskList: this.taskList,
      // Nest's shutdown hooks stop the runner.
      noHandleSignals: true,
      // Without batching, nothing awaits the write of a job's outcome: a runner
      // stops before it commits, and its failure is an unhandled rejection.
      preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
      // The metadata of a log call is dropped, because it holds the job's payload.
      logger: new WorkerLogger(
        () => (level, message) =>
          this.logger[String(level) === 'error' ? 'error' : 'debug'](message),
      ),
    };
  }

  /** graphile-worker itself leaves the jobs of a killed instance locked for four hours. */
  private async unlockAbandonedJobs(): Promise<void> {
    await this.dataSource.query(
      `SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
       FROM graphile_worker.jobs WHERE locked_at < now() - make_interval(mins => $1)`,
      [ABANDONED_AFTER_MINUTES],
    );
  }
}
