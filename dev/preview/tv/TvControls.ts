import type {LinkCodeView} from '../../../src/services/tv/TvRuntime';
import type {FakeAppLauncher} from '../../fakes/tv/FakeAppLauncher';
import type {FakeDeviceCleaner} from '../../fakes/tv/FakeDeviceCleaner';

export interface TvStatus {
  isPoweredOn: boolean;
  isConnected: boolean;
  /** The apps and the guest accounts that are signed in. */
  signedInLabels: string[];
  /** The content of the newest QR code that the TV has shown. */
  linkUrl: string | null;
}

/** What the control panel and the end-to-end tests can do to a TV from outside. */
export interface TvControls {
  device: FakeDeviceCleaner;
  launcher: FakeAppLauncher;
  getStatus(): TvStatus;
  /** Reloads the page, so that only stored state survives. */
  setPoweredOn(isPoweredOn: boolean): void;
  setConnected(isConnected: boolean): void;
  setClockOffset(offsetMs: number): void;
  /** Signs in to a few apps and adds a Google account, as a guest does. */
  signInGuest(): void;
  createLinkCode(): Promise<LinkCodeView>;
}

declare global {
  interface Window {
    tvControls?: TvControls;
  }
}
