import {AppModule} from './app.module';
import {createBookingSources} from './booking-sources/create-booking-sources';
import {SystemClock} from './clock/clock';
import {exitWithError} from './common/exit-with-error';
import {parseSettings} from './config/settings';
import {createApp, startServer} from './create-app';
import {migrateDatabase} from './database/migrate-database';

async function main(): Promise<void> {
  const settings = parseSettings(process.env);
  await migrateDatabase(settings.databaseUrl);
  const rootModule = AppModule.register({
    settings,
    clock: new SystemClock(),
    bookingSources: createBookingSources({
      allowedHosts: settings.outboundAllowedHosts,
    }),
  });
  await startServer(await createApp(rootModule, settings), settings);
}

main().catch(exitWithError);
