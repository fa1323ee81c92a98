import {TurboModuleRegistry, type TurboModule} from 'react-native';

interface LaunchableApp {
  packageName: string;
  label: string;
  bannerUri: string | null;
  iconUri: string | null;
}

export interface Spec extends TurboModule {
  listApps(): Promise<LaunchableApp[]>;
  launchApp(packageName: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  bringToFront(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AppLauncher');
