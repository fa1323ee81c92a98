import {ToastAndroid} from 'react-native';
import NativeAppLauncher from '../../specs/NativeAppLauncher';
import type {AppLauncher} from '../../tv/AppLauncher';

/** Android queues toasts, and a long one lasts only 3.5 s. */
const TOASTS_PER_NOTICE = 3;

export const androidAppLauncher: AppLauncher = {
  listApps: () => NativeAppLauncher.listApps(),
  launchApp: packageName => NativeAppLauncher.launchApp(packageName),
  openSystemSettings: () => NativeAppLauncher.openSystemSettings(),
  bringToFront: () => NativeAppLauncher.bringToFront(),

  // An overlay window needs a permission that a device owner cannot grant itself.
  async showNotice(text) {
    for (let index = 0; index < TOASTS_PER_NOTICE; index += 1) {
      ToastAndroid.show(text, ToastAndroid.LONG);
    }
  },
};
