export interface DeviceRights {
  /** The app is the device owner, on Android 9 or later. */
  canClearApps: boolean;
  canRemoveAccounts: boolean;
}

export interface InstalledPackage {
  packageName: string;
  label: string;
  isSystem: boolean;
  isLaunchable: boolean;
}

export interface DeviceAccount {
  type: string;
  name: string;
}

export interface UpdatePolicy {
  systemUpdates: 'unset' | 'windowed' | 'postponed';
  /** Minutes after local midnight; both are 0 unless `systemUpdates` is `windowed`. */
  windowStartMinute: number;
  windowEndMinute: number;
  isAppInstallBlocked: boolean;
}

/** The device-owner operations. Each method is one Android call and decides nothing. */
export interface DeviceCleaner {
  getRights(): Promise<DeviceRights>;
  listPackages(): Promise<InstalledPackage[]>;
  /** This app, and the HOME handlers, input methods and TV inputs found at runtime. */
  listEssentialPackageNames(): Promise<string[]>;
  /** Resolves to false when Android refuses. May never settle. */
  clearAppData(packageName: string): Promise<boolean>;
  /** In Android's order, which starts with the oldest account of each type. */
  listAccounts(): Promise<DeviceAccount[]>;
  /** Resolves to false when the authenticator refuses. May never settle. */
  removeAccount(account: DeviceAccount): Promise<boolean>;
  setUpdatePolicy(policy: UpdatePolicy): Promise<void>;
  /** Applies or undoes the guest-mode policies: the HOME alias and automatic time. */
  setGuestPolicies(isEnabled: boolean): Promise<void>;
  /** Undoes every policy, then gives up device ownership. Irreversible. */
  releaseOwnership(): Promise<void>;
}
