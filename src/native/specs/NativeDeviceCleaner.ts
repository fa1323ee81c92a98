import {TurboModuleRegistry, type TurboModule} from 'react-native';

// Codegen does not resolve imported types, so each spec declares its own.
interface DeviceRights {
  canClearApps: boolean;
  canRemoveAccounts: boolean;
}

interface InstalledPackage {
  packageName: string;
  label: string;
  isSystem: boolean;
  isLaunchable: boolean;
}

interface UpdatePolicy {
  systemUpdates: 'unset' | 'windowed' | 'postponed';
  windowStartMinute: number;
  windowEndMinute: number;
  isAppInstallBlocked: boolean;
}

export interface Spec extends TurboModule {
  getRights(): Promise<DeviceRights>;
  listPackages(): Promise<InstalledPackage[]>;
  listEssentialPackageNames(): Promise<string[]>;
  clearAppData(packageName: string): Promise<boolean>;
  listAccounts(): Promise<{type: string; name: string}[]>;
  removeAccount(type: string, name: string): Promise<boolean>;
  setUpdatePolicy(policy: UpdatePolicy): Promise<void>;
  setGuestPolicies(isEnabled: boolean): Promise<void>;
  releaseOwnership(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DeviceCleaner');
