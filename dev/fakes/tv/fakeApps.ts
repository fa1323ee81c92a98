import type {InstalledPackage} from '../../../src/native/tv/DeviceCleaner';

export const AFTERSTAY_PACKAGE_NAME = 'app.afterstay.tv';

export function createFakeApp(
  packageName: string,
  label: string,
  isSystem = false,
): InstalledPackage {
  return {packageName, label, isSystem, isLaunchable: true};
}

/** As on most TVs, the first three are preinstalled. */
export const FAKE_APPS: InstalledPackage[] = [
  createFakeApp('com.netflix.ninja', 'Netflix', true),
  createFakeApp('com.google.android.youtube.tv', 'YouTube', true),
  createFakeApp('com.amazon.amazonvideo.livingroom', 'Prime Video', true),
  createFakeApp('com.disney.disneyplus', 'Disney+'),
  createFakeApp('com.wbd.hbomax', 'HBO Max'),
  createFakeApp('com.hulu.livingroomplus', 'Hulu'),
  createFakeApp('com.apple.atve.androidtv.appletv', 'Apple TV'),
  createFakeApp('com.spotify.tv.android', 'Spotify'),
  createFakeApp('com.cbs.ott', 'Paramount+'),
  createFakeApp('com.plexapp.android', 'Plex'),
];

/** `appCount` apps: those of `FAKE_APPS`, then numbered ones. */
export function createFakeApps(appCount: number): InstalledPackage[] {
  return Array.from(
    {length: appCount},
    (_, index) =>
      FAKE_APPS[index] ??
      createFakeApp(`com.example.channel${index + 1}`, `Channel ${index + 1}`),
  );
}
