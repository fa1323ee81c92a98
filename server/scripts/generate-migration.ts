import {spawnSync} from 'node:child_process';
import {dropDatabase, recreateDatabase} from '../dev/database';
import {exitWithError} from '../src/common/exit-with-error';

const DATABASE_NAME = `afterstay_schema_${process.pid}`;

/** Runs TypeORM's migration:generate against a temporary database that has only the committed migrations. */
async function main(): Promise<void> {
  const databaseUrl = await recreateDatabase(DATABASE_NAME);
  const {status} = spawnSync(
    process.execPath,
    [
      '-r',
      'ts-node/register',
      require.resolve('typeorm/cli.js'),
      'migration:generate',
      '--pretty',
      '-d',
      'scripts/data-source.ts',
      ...process.argv.slice(2),
    ],
    {stdio: 'inherit', env: {...process.env, DATABASE_URL: databaseUrl}},
  );
  await dropDatabase(DATABASE_NAME);
  process.exitCode = status ?? 1;
}

main().catch(exitWithError);
