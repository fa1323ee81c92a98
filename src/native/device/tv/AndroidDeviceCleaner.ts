import NativeDeviceCleaner from '../../specs/NativeDeviceCleaner';
import type {DeviceCleaner} from '../../tv/DeviceCleaner';

export const androidDeviceCleaner: DeviceCleaner = {
  getRights: () => NativeDeviceCleaner.getRights(),
  listPackages: () => NativeDeviceCleaner.listPackages(),
  listEssentialPackageNames: () =>
    NativeDeviceCleaner.listEssentialPackageNames(),
  clearAppData: packageName => NativeDeviceCleaner.clearAppData(packageName),
  listAccounts: () => NativeDeviceCleaner.listAccounts(),
  removeAccount: ({type, name}) =>
    NativeDeviceCleaner.removeAccount(type, name),
  setUpdatePolicy: policy => NativeDeviceCleaner.setUpdatePolicy(policy),
  setGuestPolicies: isEnabled =>
    NativeDeviceCleaner.setGuestPolicies(isEnabled),
  releaseOwnership: () => NativeDeviceCleaner.releaseOwnership(),
};
