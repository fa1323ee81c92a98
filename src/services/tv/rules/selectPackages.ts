import type {InstalledPackage} from '../../../native/tv/DeviceCleaner';
import {STREAMING_PACKAGE_NAMES} from './streamingCatalog';

/** Clearing these breaks the TV, its store or its tuner channels. */
const PLATFORM_PACKAGE_NAMES = new Set([
  'com.android.vending',
  'com.android.tv.settings',
  'com.android.providers.tv',
  'com.google.android.tvlauncher',
  'com.google.android.apps.tv.launcherx',
  'com.google.android.tungsten.setupwraith',
  'com.google.android.apps.mediashell',
  'com.google.android.gms',
  'com.google.android.gsf',
  'com.google.android.inputmethod.latin',
  'com.amazon.tv.launcher',
  'com.amazon.tv.settings.v2',
  'com.amazon.tv.oobe',
  'com.amazon.venezia',
  'com.amazon.tv.livetv',
]);

/**
 * A streaming app that also offers its channels as a TV input is among
 * `essentialPackageNames`. It holds a sign-in all the same, so it is not protected.
 */
export function isProtectedPackage(
  packageName: string,
  essentialPackageNames: string[],
): boolean {
  return (
    PLATFORM_PACKAGE_NAMES.has(packageName) ||
    (essentialPackageNames.includes(packageName) &&
      !STREAMING_PACKAGE_NAMES.has(packageName))
  );
}

/** Rule 14: the packages that a pass clears. */
export function selectPackagesToClear(
  packages: InstalledPackage[],
  essentialPackageNames: string[],
): InstalledPackage[] {
  return packages.filter(
    ({packageName, isSystem}) =>
      (!isSystem || STREAMING_PACKAGE_NAMES.has(packageName)) &&
      !isProtectedPackage(packageName, essentialPackageNames),
  );
}
