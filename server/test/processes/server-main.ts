import 'reflect-metadata';
import {DataSource} from 'typeorm';
import {AppModule} from '../../src/app.module';
import {createBookingSources} from '../../src/booking-sources/create-booking-sources';
import {SystemClock} from '../../src/clock/clock';
import {Ticker} from '../../src/clock/ticker';
import {exitWithError} from '../../src/common/exit-with-error';
import {parseSettings} from '../../src/config/settings';
import {createApp, startServer} from '../../src/create-app';
import {migrateDatabase} from '../../src/database/migrate-database';
import {FakeClock} from '../support/fake-clock';
import {connectToParent} from './parent-channel';

const {PROVIDER_BASE_URLS = '{}', FAKE_NOW} = process.env;

/** src/main.ts, with only the providers of PROVIDER_BASE_URLS, and a frozen clock if FAKE_NOW is set. */
async function main(): Promise<void> {
  const settings = parseSettings(process.env);
  await migrateDatabase(settings.databaseUrl);

  const baseUrls: Record<string, string> = JSON.parse(PROVIDER_BASE_URLS);
  const bookingSources = createBookingSources({
    allowedHosts: settings.outboundAllowedHosts,
    baseUrls,
  }).filter(source => source.description.id in baseUrls);
  const fakeClock = new FakeClock();
  fakeClock.setNow(FAKE_NOW ?? new Date());
  const clock = FAKE_NOW ? fakeClock : new SystemClock();
  const app = await createApp(
    AppModule.register({settings, clock, bookingSources}),
    settings,
  );
  await startServer(app, settings);

  let statementCount = 0;
  connectToParent(await app.getUrl(), {
    setNow: now => fakeClock.setNow(now),
    getStatementCount: () => statementCount,
    startCountingStatements: () => {
      // The periodic tasks' statements would be counted too.
      void app.get(Ticker).onModuleDestroy();
      app
        .get(DataSource)
        .subscribers.push({beforeQuery: () => void statementCount++});
    },
  });
}

main().catch(exitWithError);
