import {createStore, type StoreApi} from 'zustand/vanilla';
import type {
  DeviceAccount,
  DeviceCleaner,
  DeviceRights,
  InstalledPackage,
  UpdatePolicy,
} from '../../../src/native/tv/DeviceCleaner';
import {AFTERSTAY_PACKAGE_NAME, FAKE_APPS} from './fakeApps';

/** Plain data, so that it can be stored as JSON and passed to the constructor again. */
export interface FakeDeviceState {
  packages: InstalledPackage[];
  signedInPackageNames: string[];
  accounts: DeviceAccount[];
  rights: DeviceRights;
  /** Packages and accounts, by name, whose removal Android refuses. */
  failingNames: string[];
  /** Packages and accounts, by name, whose removal never settles. */
  hangingNames: string[];
  clearDelayMs: number;
  /** While true, every removal waits. */
  isPaused: boolean;
  updatePolicy: UpdatePolicy;
  updateStatus: 'none' | 'waiting' | 'installed';
  hasGuestPolicies: boolean;
}

export const SETUP_ACCOUNT = {type: 'com.google', name: 'host@example.com'};

const UNSET_POLICY: UpdatePolicy = {
  systemUpdates: 'unset',
  windowStartMinute: 0,
  windowEndMinute: 0,
  isAppInstallBlocked: false,
};

const DEFAULT_STATE: FakeDeviceState = {
  packages: FAKE_APPS,
  signedInPackageNames: [],
  accounts: [SETUP_ACCOUNT],
  rights: {canClearApps: true, canRemoveAccounts: true},
  failingNames: [],
  hangingNames: [],
  clearDelayMs: 0,
  isPaused: false,
  updatePolicy: UNSET_POLICY,
  updateStatus: 'none',
  hasGuestPolicies: false,
};

/** An Android TV's apps, accounts and policies. `store` reads, changes and observes them. */
export class FakeDeviceCleaner implements DeviceCleaner {
  readonly store: StoreApi<FakeDeviceState>;

  constructor(initialState: Partial<FakeDeviceState> = {}) {
    this.store = createStore(() => ({...DEFAULT_STATE, ...initialState}));
  }

  signIn(packageName: string): void {
    this.store.setState(({signedInPackageNames}) => ({
      signedInPackageNames: [
        ...new Set([...signedInPackageNames, packageName]),
      ],
    }));
  }

  addAccount(account: DeviceAccount): void {
    this.store.setState(({accounts}) => ({
      accounts: [
        ...accounts.filter(({name}) => name !== account.name),
        account,
      ],
    }));
  }

  /** The update installs at once, or when updates are no longer blocked. */
  pushUpdate(): void {
    this.store.setState({
      updateStatus: this.areUpdatesBlocked() ? 'waiting' : 'installed',
    });
  }

  areUpdatesBlocked(): boolean {
    const {systemUpdates, isAppInstallBlocked} =
      this.store.getState().updatePolicy;
    return systemUpdates === 'postponed' || isAppInstallBlocked;
  }

  async getRights(): Promise<DeviceRights> {
    return this.store.getState().rights;
  }

  async listPackages(): Promise<InstalledPackage[]> {
    return this.store.getState().packages;
  }

  async listEssentialPackageNames(): Promise<string[]> {
    return [AFTERSTAY_PACKAGE_NAME];
  }

  async clearAppData(packageName: string): Promise<boolean> {
    this.requireRight('canClearApps');
    const isCleared = await this.attemptRemoval(packageName);
    if (isCleared) {
      this.store.setState(({signedInPackageNames}) => ({
        signedInPackageNames: signedInPackageNames.filter(
          name => name !== packageName,
        ),
      }));
    }
    return isCleared;
  }

  async listAccounts(): Promise<DeviceAccount[]> {
    return this.store.getState().accounts;
  }

  async removeAccount(account: DeviceAccount): Promise<boolean> {
    this.requireRight('canRemoveAccounts');
    const isRemoved = await this.attemptRemoval(account.name);
    if (isRemoved) {
      this.store.setState(({accounts}) => ({
        accounts: accounts.filter(
          ({type, name}) => type !== account.type || name !== account.name,
        ),
      }));
    }
    return isRemoved;
  }

  async setUpdatePolicy(updatePolicy: UpdatePolicy): Promise<void> {
    this.requireRight('canClearApps');
    this.store.setState({updatePolicy});
    if (this.store.getState().updateStatus === 'waiting') {
      this.pushUpdate();
    }
  }

  async setGuestPolicies(hasGuestPolicies: boolean): Promise<void> {
    this.requireRight('canClearApps');
    this.store.setState({hasGuestPolicies});
  }

  async releaseOwnership(): Promise<void> {
    await this.setUpdatePolicy(UNSET_POLICY);
    this.store.setState({
      hasGuestPolicies: false,
      rights: {canClearApps: false, canRemoveAccounts: false},
    });
  }

  private requireRight(right: keyof DeviceRights): void {
    if (!this.store.getState().rights[right]) {
      throw new Error(`SecurityException: ${right} is false`);
    }
  }

  private async attemptRemoval(name: string): Promise<boolean> {
    const {failingNames, hangingNames, clearDelayMs, isPaused} =
      this.store.getState();
    if (hangingNames.includes(name)) {
      return new Promise(() => {});
    }
    if (isPaused) {
      await this.waitUntilResumed();
    }
    if (clearDelayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, clearDelayMs));
    }
    return !failingNames.includes(name);
  }

  private waitUntilResumed(): Promise<void> {
    return new Promise(resolve => {
      const unsubscribe = this.store.subscribe(({isPaused}) => {
        if (!isPaused) {
          unsubscribe();
          resolve();
        }
      });
    });
  }
}
