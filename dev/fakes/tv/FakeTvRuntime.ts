import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Language} from '../../../src/api/generated';
import type {DeviceAccount} from '../../../src/native/tv/DeviceCleaner';
import type {
  GuestModeClearing,
  LinkCodeView,
  PinResult,
  SystemAccountView,
  TvRuntime,
} from '../../../src/services/tv/TvRuntime';
import type {TvViewState} from '../../../src/stores/TvViewState';
import {MINUTE_MS} from '../../../src/utils/timeUnits';

export const FAKE_ADMIN_PIN = '2580';
const LINK_CODE_LIFETIME_MS = 10 * MINUTE_MS;

/** Shows any view state without the TV's services, for screen tests and screenshots. It applies no checkout rule. */
export class FakeTvRuntime implements TvRuntime {
  readonly store: StoreApi<TvViewState>;
  /** While true, the commands that need the network, the storage or another app reject. */
  isFailing = false;
  systemAccounts: SystemAccountView[] = [
    {
      type: 'com.google',
      name: 'harbour.tv@example.com',
      isSetupAccount: true,
      isKept: true,
    },
    {
      type: 'com.google',
      name: 'owner@example.com',
      isSetupAccount: false,
      isKept: false,
    },
  ];

  constructor(state: TvViewState) {
    this.store = createStore(() => state);
  }

  start: TvRuntime['start'] = () => this.settleCommand();
  launchApp: TvRuntime['launchApp'] = () => this.settleCommand();
  checkOutNow: TvRuntime['checkOutNow'] = () => this.settleCommand();
  scheduleCheckout: TvRuntime['scheduleCheckout'] = () => this.settleCommand();
  startWatching: TvRuntime['startWatching'] = () => this.settleCommand();
  requestSetupMail: TvRuntime['requestSetupMail'] = () => this.settleCommand();
  setGuestMode: TvRuntime['setGuestMode'] = () => this.settleCommand();
  openSystemSettings: TvRuntime['openSystemSettings'] = () =>
    this.settleCommand();
  releaseOwnership: TvRuntime['releaseOwnership'] = () => this.settleCommand();

  stop(): void {}

  getNowMs(): number {
    return Date.now();
  }

  async setGuestLanguage(language: Language): Promise<void> {
    this.store.setState({language});
  }

  async createLinkCode(): Promise<LinkCodeView> {
    await this.settleCommand();
    return {
      code: 'K7QM4XTD',
      url: 'https://afterstay.example.com/link/K7QM4XTD',
      expiresAtMs: this.getNowMs() + LINK_CODE_LIFETIME_MS,
    };
  }

  async verifyPin(pin: string): Promise<PinResult> {
    return pin === FAKE_ADMIN_PIN
      ? {status: 'accepted'}
      : {status: 'rejected', remainingAttemptCount: 4};
  }

  previewGuestMode(): GuestModeClearing {
    return {when: 'beforeNextStay'};
  }

  async listSystemAccounts(): Promise<SystemAccountView[]> {
    return this.systemAccounts;
  }

  async setAccountKept({name}: DeviceAccount, isKept: boolean): Promise<void> {
    this.systemAccounts = this.systemAccounts.map(account =>
      account.name === name ? {...account, isKept} : account,
    );
  }

  private async settleCommand(): Promise<void> {
    if (this.isFailing) {
      throw new Error('FakeTvRuntime.isFailing is true.');
    }
  }
}
