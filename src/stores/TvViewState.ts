import type {
  ClearError,
  ClearStatus,
  ClockFormat,
  DeviceState,
  Language,
  MissingRight,
  Wifi,
} from '../api/generated';
import type {LaunchableApp} from '../native/tv/AppLauncher';

export type TvScreen =
  /** Storage is being read, or a due action waits for its sync attempt. */
  | 'loading'
  | 'unlinkedHome'
  /** Linked, with guest mode off: an ordinary TV. */
  | 'guestModeOff'
  | 'guestHome'
  | 'checkoutProgress'
  /** Between stays. It says "Room ready" only while `unclearedItems` is null. */
  | 'roomReady';

/** Why the TV cannot promise an automatic sign-out. */
export type ReminderReason =
  'unlinked' | 'missingRights' | 'offline' | 'untrustedClock';

export interface PropertyView {
  name: string;
  groupName: string | null;
  roomLabel: string | null;
  timeZone: string | null;
  clockFormat: ClockFormat;
}

export interface StayView {
  id: string;
  /** False for "Just watching", which ends on this TV only and has no time picker. */
  isBooked: boolean;
  /** False during an early check-in, when a checkout ends the stay on this TV only. */
  hasArrived: boolean;
  /** At most 20 characters. Null when it is missing, and before the arrival. */
  guestFirstName: string | null;
  /** The effective checkout. */
  checkoutAtMs: number;
  /** The booking's own checkout, which is the latest time that a guest can choose. */
  departureAtMs: number;
  /** Null outside a booked stay, like `hostNote`. */
  wifi: Wifi | null;
  hostNote: string | null;
}

export interface ClearItemView {
  status: ClearStatus;
  error: ClearError | null;
  /** The first attempt failed; the second one is waiting or running. */
  isRetrying: boolean;
}

export interface ClearAppView extends ClearItemView, LaunchableApp {}

export interface ClearPassView {
  /** `checkout` ends a stay; `preparation` runs between stays or before one. */
  purpose: 'checkout' | 'preparation';
  apps: ClearAppView[];
  /** Null in a retry of apps only. */
  accounts: ClearItemView | null;
}

export interface LastResultView {
  result: 'ready' | 'partial';
  finishedAtMs: number;
  clearedAppCount: number;
}

/** What may still be signed in (rule 16). */
export interface UnclearedItemsView {
  appLabels: string[];
  hasAccounts: boolean;
  /** The pass lacked rights or could not list the accounts, so the items may be in use or absent. */
  isUnverified: boolean;
}

/** A choice of "Start watching" (rule 19). `endsAtMs` is when its sign-ins are cleared. */
export interface WatchingChoice {
  kind: 'stillStaying' | 'checkingIn' | 'justWatching';
  endsAtMs: number;
}

export interface AdminView {
  /** False on a TV that was never linked: no PIN, only the status and the QR code. */
  hasPin: boolean;
  /** The keypad is locked until then, on the clock of `getNowMs`. */
  pinLockedUntilMs: number | null;
  isLinked: boolean;
  guestMode: boolean;
  deviceState: DeviceState;
  /** `refused` is a 401: the TV registers again and has to be linked again. */
  serverStatus: 'connecting' | 'connected' | 'unreachable' | 'refused';
  missingRights: MissingRight[];
  pendingUploadCount: number;
  appVersion: string;
  deviceModel: string;
}

/** Everything that the TV's screens show. A field keeps its identity until its content changes. */
export interface TvViewState {
  screen: TvScreen;
  language: Language;
  property: PropertyView | null;
  photoUri: string | null;
  /** Null on Guest Home only when the TV lacks rights or a trusted clock between stays. */
  stay: StayView | null;
  /** The grid: without the hidden apps and the apps that are still not cleared. */
  apps: LaunchableApp[];
  reminderReason: ReminderReason | null;
  clearPass: ClearPassView | null;
  lastResult: LastResultView | null;
  unclearedItems: UnclearedItemsView | null;
  /** Empty unless `screen` is `roomReady`. */
  watchingChoices: WatchingChoice[];
  admin: AdminView;
}
