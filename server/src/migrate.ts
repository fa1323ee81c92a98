import {exitWithError} from './common/exit-with-error';
import {parseDatabaseUrl} from './config/settings';
import {migrateDatabase} from './database/migrate-database';

async function main(): Promise<void> {
  await migrateDatabase(parseDatabaseUrl(process.env));
  process.stdout.write('The database schema is up to date.\n');
}

main().catch(exitWithError);
