import type {FakeNotifier} from '../../fakes/phone/FakeNotifier';
import type {FakeQrScanner} from '../../fakes/phone/FakeQrScanner';

/** What the control panel and the end-to-end tests can do to the phone from outside. */
export interface PhoneControls {
  openUrl(url: string): void;
  scanner: FakeQrScanner;
  notifier: FakeNotifier;
  setConnected(isConnected: boolean): void;
  setClockOffset(offsetMs: number): void;
}

declare global {
  interface Window {
    phoneControls?: PhoneControls;
  }
}
