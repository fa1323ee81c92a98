import {createStore, type StoreApi} from 'zustand/vanilla';
import type {LaunchableApp} from '../native/tv/AppLauncher';
import type {DeviceRights} from '../native/tv/DeviceCleaner';
import type {AdminView, ClearItemView, ClearPassView} from './TvViewState';

export type ItemProgress = ClearItemView;

export interface AppProgress extends ItemProgress {
  packageName: string;
  label: string;
}

export interface PassProgress {
  purpose: ClearPassView['purpose'];
  apps: AppProgress[];
  accounts: ItemProgress | null;
}

/** What the TV knows only while its process runs. */
export interface TvStatus {
  /** No app may be offered: the process starts, or a due action has not begun. */
  isWaiting: boolean;
  pass: PassProgress | null;
  rights: DeviceRights;
  /** The launchable apps that are not protected, with whether a pass clears them. */
  apps: (LaunchableApp & {isCleared: boolean})[] | null;
  serverStatus: AdminView['serverStatus'];
  photoUri: string | null;
  hasPin: boolean;
  pinLockedUntilMs: number | null;
}

export type TvStatusStore = StoreApi<TvStatus>;

export function createTvStatusStore(): TvStatusStore {
  return createStore<TvStatus>(() => ({
    isWaiting: true,
    pass: null,
    rights: {canClearApps: false, canRemoveAccounts: false},
    apps: null,
    serverStatus: 'connecting',
    photoUri: null,
    hasPin: false,
    pinLockedUntilMs: null,
  }));
}
