import {useEffect, useState, type ReactElement} from 'react';
import {createPortal} from 'react-dom';
import {useStore} from 'zustand';
import type {FakeAppLauncher} from '../../fakes/tv/FakeAppLauncher';
import type {FakeDeviceCleaner} from '../../fakes/tv/FakeDeviceCleaner';

const NOTICE_DURATION_MS = 8_000;

interface SystemOverlaysProps {
  device: FakeDeviceCleaner;
  launcher: FakeAppLauncher;
}

/** What Android shows over Afterstay: the app that the guest opened, and notices. */
export function SystemOverlays({
  device,
  launcher,
}: SystemOverlaysProps): ReactElement {
  const {foregroundPackageName, notices} = useStore(launcher.store);
  const {packages, signedInPackageNames} = useStore(device.store);
  const [dismissedNoticeCount, setDismissedNoticeCount] = useState(0);
  const label =
    packages.find(app => app.packageName === foregroundPackageName)?.label ??
    'Settings';

  useEffect(() => {
    const timer = setTimeout(
      () => setDismissedNoticeCount(notices.length),
      NOTICE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [notices]);

  return createPortal(
    <>
      {foregroundPackageName !== null && (
        <div className="foreground-app" role="application" aria-label={label}>
          <strong>{label}</strong>
          {signedInPackageNames.includes(foregroundPackageName)
            ? 'Signed in.'
            : 'Signed out. Enter signs in.'}{' '}
          Escape returns to Afterstay.
        </div>
      )}
      {notices.length > dismissedNoticeCount && (
        <div className="notice" role="status">
          {notices.at(-1)}
        </div>
      )}
    </>,
    document.body,
  );
}

/** Gives the keys to the app in front. Call it before any other key listener is added. */
export function routeKeysToForegroundApp(
  device: FakeDeviceCleaner,
  launcher: FakeAppLauncher,
): void {
  const handleKey = (event: KeyboardEvent): void => {
    const {foregroundPackageName} = launcher.store.getState();
    if (foregroundPackageName === null) {
      return;
    }
    event.preventDefault();
    event.stopImmediatePropagation();
    if (event.type === 'keydown' && event.key === 'Enter') {
      device.signIn(foregroundPackageName);
    } else if (event.type === 'keyup' && event.key === 'Escape') {
      void launcher.bringToFront();
    }
  };
  addEventListener('keydown', handleKey, true);
  addEventListener('keyup', handleKey, true);
}
