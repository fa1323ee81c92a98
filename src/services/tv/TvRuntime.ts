import type {StoreApi} from 'zustand/vanilla';
import type {Language} from '../../api/generated';
import type {DeviceAccount} from '../../native/tv/DeviceCleaner';
import type {TvViewState, WatchingChoice} from '../../stores/TvViewState';

export interface LinkCodeView {
  code: string;
  /** The content of the QR code. */
  url: string;
  expiresAtMs: number;
}

export type PinResult =
  | {status: 'accepted'}
  | {status: 'rejected'; remainingAttemptCount: number}
  | {status: 'locked'; lockedUntilMs: number};

/** An account that was on the TV at its first link (rule 14). */
export interface SystemAccountView extends DeviceAccount {
  /** The setup account is always kept. */
  isSetupAccount: boolean;
  isKept: boolean;
}

/** What enabling guest mode does to the current sign-ins (rule 15). */
export type GuestModeClearing =
  {when: 'now'} | {when: 'atCheckout'; atMs: number} | {when: 'beforeNextStay'};

/** The TV's services, as the screens and the entry point see them. */
export interface TvRuntime {
  store: Pick<
    StoreApi<TvViewState>,
    'getState' | 'getInitialState' | 'subscribe'
  >;
  /** Resolves once the stored state is shown or an overdue run has ended. */
  start(): Promise<void>;
  stop(): void;
  /** The server's time, continued by the monotonic clock (rule 10). */
  getNowMs(): number;

  /** Rejects when the app cannot be opened. */
  launchApp(packageName: string): Promise<void>;
  /** Works offline, like the next three commands. Each resolves before the pass that it causes. */
  checkOutNow(): Promise<void>;
  /** `checkoutAtMs` equal to the stay's `departureAtMs` restores the booking's checkout. */
  scheduleCheckout(checkoutAtMs: number): Promise<void>;
  startWatching(kind: WatchingChoice['kind']): Promise<void>;
  setGuestLanguage(language: Language): Promise<void>;

  /** Rejects with the API client's error, like `requestSetupMail`. */
  createLinkCode(): Promise<LinkCodeView>;
  requestSetupMail(email: string): Promise<void>;

  /** Rejects when secure storage fails. */
  verifyPin(pin: string): Promise<PinResult>;
  previewGuestMode(): GuestModeClearing;
  setGuestMode(isEnabled: boolean): Promise<void>;
  listSystemAccounts(): Promise<SystemAccountView[]>;
  setAccountKept(account: DeviceAccount, isKept: boolean): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Irreversible. Afterwards the TV only shows the manual reminder. */
  releaseOwnership(): Promise<void>;
}
