import {shallow} from 'zustand/vanilla/shallow';
import {
  isProtectedPackage,
  selectPackagesToClear,
} from '../rules/selectPackages';
import type {TvContext} from '../TvContext';

/** Keeps the previous value when Android fails, like `refreshApps`. */
export async function refreshRights(context: TvContext): Promise<void> {
  const {deviceCleaner, statusStore, crashReporter} = context;
  try {
    const rights = await deviceCleaner.getRights();
    if (!shallow(rights, statusStore.getState().rights)) {
      statusStore.setState({rights});
    }
  } catch (error) {
    crashReporter.reportError(error, 'inventory.rights');
  }
}

export async function refreshApps(context: TvContext): Promise<void> {
  const {appLauncher, deviceCleaner, statusStore, crashReporter} = context;
  try {
    const [launchableApps, packages, essentialNames] = await Promise.all([
      appLauncher.listApps(),
      deviceCleaner.listPackages(),
      deviceCleaner.listEssentialPackageNames(),
    ]);
    const clearedNames = selectPackagesToClear(packages, essentialNames).map(
      app => app.packageName,
    );
    const apps = launchableApps
      .filter(app => !isProtectedPackage(app.packageName, essentialNames))
      .map(app => ({
        ...app,
        isCleared: clearedNames.includes(app.packageName),
      }));
    statusStore.setState({apps});
  } catch (error) {
    crashReporter.reportError(error, 'inventory.apps');
  }
}
