import {createRoot} from 'react-dom/client';
import type {PhoneDependencies} from '../../../src/native/phone/PhoneDependencies';
import {PhoneApp} from '../../../src/PhoneApp';
import {DevServerClient} from '../../DevServerClient';
import {FakeNetworkMonitor} from '../../fakes/FakeNetworkMonitor';
import {FakeDateTimePicker} from '../../fakes/phone/FakeDateTimePicker';
import {FakeDeepLinks} from '../../fakes/phone/FakeDeepLinks';
import {FakeNotifier} from '../../fakes/phone/FakeNotifier';
import {FakeQrScanner} from '../../fakes/phone/FakeQrScanner';
import {subscribeToClockOffset} from '../browser/clockChannel';
import {createSharedDependencies} from '../browser/createSharedDependencies';
import {pageSettings} from '../browser/pageSettings';
import {filePhotoPicker} from './filePhotoPicker';
import {showNotificationBanner} from './showNotificationBanner';

let {clockOffsetMs} = await new DevServerClient(
  pageSettings.serverUrl,
).getState();

const network = new FakeNetworkMonitor();
const deepLinks = new FakeDeepLinks(pageSettings.initialUrl);
const qrScanner = new FakeQrScanner();
const notifier: FakeNotifier = new FakeNotifier(notification =>
  showNotificationBanner(notification, () =>
    notifier.pressNotification(notification),
  ),
);

const dependencies: PhoneDependencies = {
  ...createSharedDependencies(network),
  systemTimeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  uses24HourClock: true,
  getNowMs: () => Date.now() + clockOffsetMs,
  getRandomBytes: byteCount =>
    crypto.getRandomValues(new Uint8Array(byteCount)),
  copyText: text => navigator.clipboard.writeText(text),
  openAppSettings: async () => {
    qrScanner.permission = 'granted';
  },
  deepLinks,
  notifier,
  qrScanner,
  photoPicker: filePhotoPicker,
  DateTimePicker: FakeDateTimePicker,
};

window.phoneControls = {
  openUrl: url => deepLinks.openUrl(url),
  scanner: qrScanner,
  notifier,
  setConnected: isConnected => network.setConnected(isConnected),
  setClockOffset: offsetMs => {
    clockOffsetMs = offsetMs;
  },
};
subscribeToClockOffset(window.phoneControls.setClockOffset);

createRoot(document.getElementById('root') as HTMLElement).render(
  <PhoneApp dependencies={dependencies} />,
);
