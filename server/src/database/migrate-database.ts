import {Logger as WorkerLogger, runMigrations} from 'graphile-worker';
import {DataSource} from 'typeorm';
import {createDataSourceOptions} from './data-source-options';

/** Applies pending migrations, ours and the job queue's. Concurrent callers run one after another. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const dataSource = await new DataSource(
    createDataSourceOptions(databaseUrl),
  ).initialize();
  try {
    // The lock belongs to this query runner's connection, and ends with it.
    await dataSource
      .createQueryRunner()
      .query(`SELECT pg_advisory_lock(hashtext('afterstay.migrations'))`);
    await dataSource.runMigrations();
    await runMigrations({
      connectionString: databaseUrl,
      logger: new WorkerLogger(() => () => {}),
    });
  } finally {
    await dataSource.destroy();
  }
}
