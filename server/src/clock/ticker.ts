import {Injectable, Logger, type OnModuleDestroy} from '@nestjs/common';

interface PeriodicTask {
  name: string;
  intervalMs: number;
  execute: () => Promise<unknown>;
  execution: Promise<unknown> | null;
}

/** Runs periodic tasks on every instance; each task claims its own work in PostgreSQL. */
@Injectable()
export class Ticker implements OnModuleDestroy {
  private readonly logger = new Logger(Ticker.name);
  private readonly tasks: PeriodicTask[] = [];
  private timers: NodeJS.Timeout[] = [];

  register(
    name: string,
    intervalMs: number,
    execute: () => Promise<unknown>,
  ): void {
    this.tasks.push({name, intervalMs, execute, execution: null});
  }

  start(): void {
    this.timers = this.tasks.map(task =>
      setInterval(() => this.startTask(task), task.intervalMs),
    );
    this.tasks.forEach(task => this.startTask(task));
  }

  /** Runs each task once, in registration order, and rejects with the first failure. */
  async runTasks(): Promise<void> {
    for (const task of this.tasks) {
      await task.execute();
    }
  }

  async onModuleDestroy(): Promise<void> {
    this.timers.forEach(clearInterval);
    await Promise.all(this.tasks.map(task => task.execution));
  }

  /** Skips the tick while the task's previous execution is still in progress. */
  private startTask(task: PeriodicTask): void {
    task.execution ??= task
      .execute()
      .catch((error: unknown) =>
        this.logger.error({
          error,
          task: task.name,
          message: 'Periodic task failed',
        }),
      )
      .finally(() => {
        task.execution = null;
      });
  }
}
