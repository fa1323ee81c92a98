import {randomBytes} from 'node:crypto';
import {AppModule} from '../src/app.module';
import {createBookingSources} from '../src/booking-sources/create-booking-sources';
import {exitWithError} from '../src/common/exit-with-error';
import {parseSettings} from '../src/config/settings';
import {createApp, startServer} from '../src/create-app';
import {recreateDatabase} from './database';
import {DemoFeed} from './demo-feed';
import {DevClock} from './dev-clock';
import {DevController} from './dev.controller';
import {FakeProviders} from './fake-providers';
import {MailInbox} from './mail-inbox';
import {seedDatabase} from './seed-database';

const {
  PORT = '3000',
  DEV_DATABASE_NAME = 'afterstay_dev',
  DEV_SEED,
  PROVIDER_BASE_URLS = '{}',
} = process.env;

async function main(): Promise<void> {
  const databaseUrl = await recreateDatabase(DEV_DATABASE_NAME);
  const clock = new DevClock();
  const inbox = new MailInbox();
  const providers = new FakeProviders();
  const demoFeed = new DemoFeed(providers.feed);
  await Promise.all([inbox.start(), providers.start()]);

  const settings = parseSettings({
    // The /dev routes need no token, so by default only this machine reaches them.
    LISTEN_ADDRESS: 'localhost',
    LOG_LEVEL: 'warn',
    DATABASE_POOL_SIZE: '10',
    PUBLIC_URL: `http://localhost:${PORT}`,
    OUTBOUND_ALLOWED_HOSTS: 'localhost,127.0.0.1',
    ...process.env,
    DATABASE_URL: databaseUrl,
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Afterstay <mail@example.com>',
    CREDENTIAL_ENCRYPTION_KEY: randomBytes(32).toString('base64'),
  });
  const redirectedBaseUrls: Record<string, string> =
    JSON.parse(PROVIDER_BASE_URLS);
  const bookingSources = createBookingSources({
    allowedHosts: settings.outboundAllowedHosts,
    baseUrls: {...providers.getBaseUrls(), ...redirectedBaseUrls},
  });

  const appModule = AppModule.register({settings, clock, bookingSources});
  const app = await createApp(
    {
      ...appModule,
      controllers: [...(appModule.controllers ?? []), DevController],
      providers: [
        {provide: DevClock, useValue: clock},
        {provide: MailInbox, useValue: inbox},
        {provide: DemoFeed, useValue: demoFeed},
      ],
    },
    settings,
  );
  app.enableCors({methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE']});
  await app.init();
  if (DEV_SEED !== 'none') {
    await seedDatabase(
      app,
      providers,
      demoFeed,
      Object.keys(redirectedBaseUrls),
    );
  }
  await startServer(app, settings);
  console.log(`The dev server listens on ${await app.getUrl()}`);
}

main().catch(exitWithError);
