import {createRoot} from 'react-dom/client';
import {createTvRuntime} from '../../../src/services/tv/createTvRuntime';
import type {TvRuntime} from '../../../src/services/tv/TvRuntime';
import {TvApp} from '../../../src/TvApp';
import {DevServerClient} from '../../DevServerClient';
import {FakeNetworkMonitor} from '../../fakes/FakeNetworkMonitor';
import {FakeAppLauncher} from '../../fakes/tv/FakeAppLauncher';
import {
  FakeDeviceCleaner,
  SETUP_ACCOUNT,
} from '../../fakes/tv/FakeDeviceCleaner';
import {FakePhotoCache} from '../../fakes/tv/FakePhotoCache';
import {subscribeToClockOffset} from '../browser/clockChannel';
import {createSharedDependencies} from '../browser/createSharedDependencies';
import {pageSettings} from '../browser/pageSettings';
import {BANNER_FONT, drawBanner} from './drawBanner';
import {fetchPhotoUri} from './fetchPhotoUri';
import {readHardwareState, updateHardwareState} from './hardwareState';
import {KeyboardRemoteControl} from './KeyboardRemoteControl';
import {PreviewFocusGuide} from './PreviewFocusGuide';
import {PreviewPressable} from './PreviewPressable';
import {PreviewTvClock} from './PreviewTvClock';
import {restoreFocusAfterModals} from './restoreFocusAfterModals';
import {routeKeysToForegroundApp, SystemOverlays} from './SystemOverlays';

const GUEST_ACCOUNT = {type: 'com.google', name: 'guest@example.com'};
const GUEST_APP_COUNT = 4;

const [{clockOffsetMs}] = await Promise.all([
  new DevServerClient(pageSettings.serverUrl).getState(),
  document.fonts.load(BANNER_FONT),
]);

updateHardwareState({bootCount: readHardwareState().bootCount + 1});
const hardware = readHardwareState();
const clock = new PreviewTvClock(clockOffsetMs, hardware.bootCount);
const device = new FakeDeviceCleaner(hardware.device);
device.store.subscribe(state => updateHardwareState({device: state}));
const launcher = new FakeAppLauncher(device, clock.system, app =>
  drawBanner(app.label),
);
const network = new FakeNetworkMonitor();
network.setConnected(hardware.isConnected);

const sharedDependencies = createSharedDependencies(network);
const runtime = createTvRuntime({
  ...sharedDependencies,
  deviceModel: 'Google TV Streamer',
  deviceCleaner: device,
  appLauncher: launcher,
  system: clock.system,
  photoCache: new FakePhotoCache(sharedDependencies.storage, fetchPhotoUri),
  createUuid: () => crypto.randomUUID(),
});

let linkUrl: string | null = null;
/** Lets the control panel "scan" the QR code that a screen shows. */
const observedRuntime: TvRuntime = {
  ...runtime,
  async createLinkCode() {
    const linkCode = await runtime.createLinkCode();
    linkUrl = linkCode.url;
    return linkCode;
  },
};

function listSignedInLabels(): string[] {
  const {packages, signedInPackageNames, accounts} = device.store.getState();
  return [
    ...packages
      .filter(app => signedInPackageNames.includes(app.packageName))
      .map(app => app.label),
    ...accounts
      .map(account => account.name)
      .filter(name => name !== SETUP_ACCOUNT.name),
  ];
}

window.tvControls = {
  device,
  launcher,
  getStatus: () => ({
    isPoweredOn: hardware.isPoweredOn,
    isConnected: network.isConnected,
    signedInLabels: listSignedInLabels(),
    linkUrl,
  }),
  setPoweredOn: isPoweredOn => {
    runtime.stop();
    updateHardwareState({isPoweredOn});
    location.reload();
  },
  setConnected: isConnected => {
    updateHardwareState({isConnected});
    network.setConnected(isConnected);
  },
  setClockOffset: offsetMs => clock.setOffset(offsetMs, network.isConnected),
  signInGuest: () => {
    device.store
      .getState()
      .packages.slice(0, GUEST_APP_COUNT)
      .forEach(app => device.signIn(app.packageName));
    device.addAccount(GUEST_ACCOUNT);
  },
  createLinkCode: () => runtime.createLinkCode(),
};
subscribeToClockOffset(window.tvControls.setClockOffset);

if (hardware.isPoweredOn) {
  routeKeysToForegroundApp(device, launcher);
  const input = {
    remoteControl: new KeyboardRemoteControl(),
    FocusGuide: PreviewFocusGuide,
    Pressable: PreviewPressable,
  };
  void runtime.start();
  const rootElement = document.getElementById('root') as HTMLElement;
  restoreFocusAfterModals(rootElement);
  createRoot(rootElement).render(
    <>
      <TvApp
        runtime={observedRuntime}
        input={input}
        crashReporter={sharedDependencies.crashReporter}
      />
      <SystemOverlays device={device} launcher={launcher} />
    </>,
  );
}
