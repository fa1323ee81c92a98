export interface LaunchableApp {
  packageName: string;
  label: string;
  /** The app's 16:9 TV banner, or null when it has none. */
  bannerUri: string | null;
  iconUri: string | null;
}

/** Shows and opens other apps. It cannot clear anything. */
export interface AppLauncher {
  listApps(): Promise<LaunchableApp[]>;
  /** Rejects when the app cannot be opened. */
  launchApp(packageName: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  bringToFront(): Promise<void>;
  /** Shows `text` for a few seconds over whichever app is in front. */
  showNotice(text: string): Promise<void>;
}
