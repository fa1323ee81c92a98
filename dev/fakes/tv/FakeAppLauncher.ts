import {createStore} from 'zustand/vanilla';
import type {
  AppLauncher,
  LaunchableApp,
} from '../../../src/native/tv/AppLauncher';
import type {InstalledPackage} from '../../../src/native/tv/DeviceCleaner';
import type {FakeDeviceCleaner} from './FakeDeviceCleaner';
import type {FakeTvSystem} from './FakeTvSystem';

const SETTINGS_PACKAGE_NAME = 'com.android.tv.settings';

export interface FakeLauncherState {
  /** Null while Afterstay is in front. */
  foregroundPackageName: string | null;
  /** Every notice so far, oldest first. */
  notices: string[];
  /** Apps that fail to open. */
  brokenPackageNames: string[];
}

/** Lists the apps of `device`, and tells `system` which app is in front. */
export class FakeAppLauncher implements AppLauncher {
  readonly store = createStore<FakeLauncherState>(() => ({
    foregroundPackageName: null,
    notices: [],
    brokenPackageNames: [],
  }));

  constructor(
    private readonly device: FakeDeviceCleaner,
    private readonly system: FakeTvSystem,
    private readonly getBannerUri: (
      app: InstalledPackage,
    ) => string | null = () => null,
  ) {}

  async listApps(): Promise<LaunchableApp[]> {
    const packages = await this.device.listPackages();
    return packages
      .filter(app => app.isLaunchable)
      .map(app => ({
        packageName: app.packageName,
        label: app.label,
        bannerUri: this.getBannerUri(app),
        iconUri: null,
      }));
  }

  async launchApp(packageName: string): Promise<void> {
    if (this.store.getState().brokenPackageNames.includes(packageName)) {
      throw new Error(`ActivityNotFoundException: ${packageName}`);
    }
    this.showApp(packageName);
  }

  async openSystemSettings(): Promise<void> {
    this.showApp(SETTINGS_PACKAGE_NAME);
  }

  async bringToFront(): Promise<void> {
    this.showApp(null);
  }

  async showNotice(text: string): Promise<void> {
    this.store.setState(({notices}) => ({notices: [...notices, text]}));
  }

  private showApp(foregroundPackageName: string | null): void {
    this.store.setState({foregroundPackageName});
    this.system.setInForeground(foregroundPackageName === null);
  }
}
