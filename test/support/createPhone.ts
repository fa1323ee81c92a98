import {InMemoryApiServer} from '../../dev/api/InMemoryApiServer';
import {FakeCrashReporter} from '../../dev/fakes/FakeCrashReporter';
import {FakeNetworkMonitor} from '../../dev/fakes/FakeNetworkMonitor';
import {FakeStorage} from '../../dev/fakes/FakeStorage';
import {FakeDateTimePicker} from '../../dev/fakes/phone/FakeDateTimePicker';
import {FakeDeepLinks} from '../../dev/fakes/phone/FakeDeepLinks';
import {FakeNotifier} from '../../dev/fakes/phone/FakeNotifier';
import {FakePhotoPicker} from '../../dev/fakes/phone/FakePhotoPicker';
import {FakeQrScanner} from '../../dev/fakes/phone/FakeQrScanner';
import type {PhoneDependencies} from '../../src/native/phone/PhoneDependencies';
import {buildAccount, buildOverview, buildPage, NOW} from './hostFactories';

export const SESSION_TOKEN = 'session-token';

export type Phone = ReturnType<typeof createPhone>;

/** A phone in Lisbon at `NOW`, and a server whose lists are empty until a test sets their routes. */
export function createPhone({
  isSignedIn = true,
  initialUrl = null as string | null,
  systemLocale = 'en-GB',
} = {}) {
  const server = new InMemoryApiServer();
  server.setNowMs(Date.parse(NOW));
  for (const path of ['properties', 'runs', 'alerts', 'connections']) {
    server.setRoute(`GET /${path}`, () => buildPage([]));
  }
  server.setRoute('GET /properties/overview', () => buildOverview());
  server.setRoute('GET /account', () => buildAccount());

  const fakes = {
    storage: new FakeStorage(),
    secureStorage: new FakeStorage(),
    networkMonitor: new FakeNetworkMonitor(),
    crashReporter: new FakeCrashReporter(),
    deepLinks: new FakeDeepLinks(initialUrl),
    notifier: new FakeNotifier(),
    qrScanner: new FakeQrScanner(),
    photoPicker: new FakePhotoPicker(),
    copyText: jest.fn(),
    openAppSettings: jest.fn(async () => {}),
  };
  if (isSignedIn) {
    fakes.secureStorage.items.set('sessionToken', SESSION_TOKEN);
  }
  let randomByte = 0;
  const dependencies: PhoneDependencies = {
    ...fakes,
    serverUrl: server.url,
    httpAdapter: server.httpAdapter,
    eventStreamTransport: server.eventStreamTransport,
    appVersion: '1.0.0',
    systemLocale,
    systemTimeZone: 'Europe/Lisbon',
    uses24HourClock: true,
    getNowMs: () => server.getNowMs(),
    getRandomBytes: byteCount =>
      Uint8Array.from({length: byteCount}, () => ++randomByte),
    DateTimePicker: FakeDateTimePicker,
  };
  return {...fakes, server, dependencies};
}
