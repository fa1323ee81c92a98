import type {HostNotification} from '../../../src/native/phone/Notifier';
import type {FakeQrScanner} from '../../fakes/phone/FakeQrScanner';

/** What the control panel and the end-to-end tests can do to the phone from outside. */
export interface PhoneControls {
  openUrl(url: string): void;
  scanner: FakeQrScanner;
  setConnected(isConnected: boolean): void;
  setClockOffset(offsetMs: number): void;
  listNotifications(): HostNotification[];
}

declare global {
  interface Window {
    phoneControls?: PhoneControls;
  }
}
