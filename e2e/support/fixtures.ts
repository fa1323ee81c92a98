import {
  test as baseTest,
  expect,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import type {FakeDeviceState} from '../../dev/fakes/tv/FakeDeviceCleaner';
import {FakeApaleoServer} from '../../server/test/booking-sources/fakes/fake-apaleo-server';
import {FakeHostawayServer} from '../../server/test/booking-sources/fakes/fake-hostaway-server';
import {FakeIcalServer} from '../../server/test/booking-sources/fakes/fake-ical-server';
import {PhonePage} from './PhonePage';
import {TestHost} from './TestHost';
import {TestServer} from './TestServer';
import {TvPage} from './TvPage';

export {expect};

/** A Saturday evening in Lisbon, where winter time is UTC. */
export const START_TIME = '2027-01-16T20:40:00Z';
export const CHECKOUT_TIME = '2027-01-17T11:00:00Z';
export const ANA_BOOKING = {
  id: 1,
  unitId: 1,
  firstName: 'Ana',
  arrivalDate: '2027-01-14',
  departureDate: '2027-01-17',
};

/** Chromium logs every 4xx reply as an error, also one that the app handles. */
const REFUSED_REQUEST_MESSAGE =
  /^Failed to load resource: the server responded with a status of 4/;

interface PhoneOptions {
  /** Without it, the phone starts on Sign In. */
  sessionToken?: string;
  width?: number;
  colorScheme?: 'dark' | 'light';
  locale?: string;
  /** The deep link that starts the app. */
  link?: string;
}

interface Fixtures {
  /** With the dev seed the clock starts at the real time; without it, at `START_TIME`. */
  hasSeed: boolean;
  feed: FakeIcalServer;
  hostaway: FakeHostawayServer;
  apaleo: FakeApaleoServer;
  server: TestServer;
  host: TestHost;
  /** Harbour House on Hostaway, where Ana stays until `CHECKOUT_TIME`. */
  home: {propertyId: string; connectionId: string; webhookUrl: string};
  /** The test fails if a page opened here logs an error or a warning. */
  openPage(options: BrowserContextOptions): Promise<Page>;
  openTv(device?: Partial<FakeDeviceState>): Promise<TvPage>;
  /** A TV of `home` that shows Guest Home, with the guest signed in to its apps. */
  openOccupiedTv(
    roomLabel?: string,
    device?: Partial<FakeDeviceState>,
  ): Promise<TvPage>;
  openPhone(options?: PhoneOptions): Promise<PhonePage>;
  /** The signed-in phone of `host`, on the Property Detail of `home`. */
  openPhoneAtHome(): Promise<PhonePage>;
}

function provideProvider(Provider) {
  // Playwright reads a fixture's dependencies from its first parameter's pattern.
  return async ({}, provide) => {
    const provider = await new Provider().start();
    await provide(provider);
    await provider.stop();
  };
}

export const test = baseTest.extend<Fixtures>({
  hasSeed: [false, {option: true}],
  feed: provideProvider(FakeIcalServer),
  hostaway: provideProvider(FakeHostawayServer),
  apaleo: provideProvider(FakeApaleoServer),

  server: async (
    {baseURL, hasSeed, hostaway, apaleo},
    provide,
    {parallelIndex},
  ) => {
    const port = Number(new URL(baseURL!).port) + 1 + parallelIndex;
    const server = await TestServer.start({
      port,
      databaseName: `afterstay_e2e_${port}`,
      hasSeed,
      providerBaseUrls: {hostaway: hostaway.origin, apaleo: apaleo.origin},
    });
    if (!hasSeed) {
      await server.setClock(START_TIME);
    }
    await provide(server);
    await server.stop();
  },

  host: async ({server}, provide) => {
    const host = new TestHost(server);
    await host.signIn();
    await provide(host);
  },

  home: async ({host, hostaway}, provide) => {
    hostaway.addUnit({id: 1, name: 'Harbour House'});
    hostaway.addBooking(ANA_BOOKING);
    const connection = await host.connectProvider(hostaway);
    const property = await host.findProperty('Harbour House');
    await provide({
      propertyId: property.id,
      connectionId: connection.id,
      webhookUrl: connection.webhookUrl!,
    });
  },

  // It depends on `server` so that the pages close before the server stops.
  openPage: async ({browser, server: _server}, provide) => {
    const pages: Page[] = [];
    const consoleProblems: string[] = [];
    await provide(async options => {
      const page = await browser.newPage(options);
      pages.push(page);
      page.on('pageerror', error =>
        consoleProblems.push(error.stack ?? error.message),
      );
      page.on('console', message => {
        if (
          ['error', 'warning'].includes(message.type()) &&
          !REFUSED_REQUEST_MESSAGE.test(message.text())
        ) {
          consoleProblems.push(message.text());
        }
      });
      return page;
    });
    for (const [index, page] of pages.entries()) {
      if (test.info().status !== test.info().expectedStatus) {
        await page.screenshot({
          path: test.info().outputPath(`page-${index}.png`),
        });
      }
      await page.close();
    }
    expect(consoleProblems).toEqual([]);
  },

  openTv: async ({openPage, server}, provide) => {
    await provide(async (device = {}) => {
      const page = await openPage({
        viewport: {width: 960, height: 540},
        deviceScaleFactor: 1.5,
      });
      await page.addInitScript(
        hardware => (localStorage['tv/hardware'] ??= hardware),
        JSON.stringify({device: {clearDelayMs: 600, ...device}}),
      );
      await page.goto(
        `/tv.html?${new URLSearchParams({device: 'tv', server: server.url})}`,
      );
      await page.waitForFunction(() => window.tvControls);
      server.clockListeners.push(offsetMs =>
        page.evaluate(
          value => window.tvControls!.setClockOffset(value),
          offsetMs,
        ),
      );
      return new TvPage(page);
    });
  },

  openOccupiedTv: async ({openTv, host, home}, provide) => {
    await provide(async (roomLabel, device) => {
      const tv = await openTv(device);
      await host.linkTv(tv, home.propertyId, roomLabel);
      await expect(tv.getText('Welcome, Ana')).toBeVisible();
      await tv.signInGuest();
      return tv;
    });
  },

  openPhone: async ({openPage, server}, provide) => {
    await provide(
      async ({
        sessionToken,
        width = 390,
        colorScheme = 'dark',
        locale = 'en-US',
        link,
      } = {}) => {
        const viewport = {width, height: width < 360 ? 640 : 844};
        const page = await openPage({
          viewport,
          colorScheme,
          locale,
          permissions: ['clipboard-read', 'clipboard-write'],
        });
        if (sessionToken) {
          await page.addInitScript(
            token => localStorage.setItem('phone/keychain/sessionToken', token),
            sessionToken,
          );
        }
        await page.goto(
          `/phone.html?${new URLSearchParams({device: 'phone', server: server.url, ...(link && {link})})}`,
        );
        await page.waitForFunction(() => window.phoneControls);
        server.clockListeners.push(offsetMs =>
          page.evaluate(
            value => window.phoneControls!.setClockOffset(value),
            offsetMs,
          ),
        );
        return new PhonePage(page);
      },
    );
  },

  openPhoneAtHome: async ({openPhone, host, home: _home}, provide) => {
    await provide(async () => {
      const phone = await openPhone({sessionToken: host.sessionToken});
      await phone.openProperty('Harbour House');
      return phone;
    });
  },
});
