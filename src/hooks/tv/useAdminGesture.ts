import {useEffect, useEffectEvent} from 'react';
import type {Unsubscribe} from '../../native/Subscription';
import type {
  RemoteControl,
  RemoteKeyEvent,
} from '../../native/tv/RemoteControl';
import {SECOND_MS} from '../../utils/timeUnits';
import {useTvInput} from './TvContext';

export const ADMIN_HOLD_DURATION_MS = 5 * SECOND_MS;

/** Calls `onGesture` after Back and Menu, or Select on the logo, are held for 5 s (rule 21). */
export function useAdminGesture(
  isLogoFocused: boolean,
  onGesture: () => void,
): void {
  const {remoteControl} = useTvInput();
  const handleGesture = useEffectEvent(onGesture);

  useEffect(
    () =>
      subscribeToKeyHold(remoteControl, ['back', 'menu'], () => {
        ignoreBackUntilNextPress(remoteControl);
        handleGesture();
      }),
    [remoteControl],
  );

  useEffect(
    () =>
      isLogoFocused
        ? subscribeToKeyHold(remoteControl, ['select'], () => handleGesture())
        : undefined,
    [isLogoFocused, remoteControl],
  );
}

function subscribeToKeyHold(
  remoteControl: RemoteControl,
  keys: RemoteKeyEvent['key'][],
  onHold: () => void,
): Unsubscribe {
  const heldKeys = new Set<RemoteKeyEvent['key']>();
  let holdTimer: ReturnType<typeof setTimeout> | undefined;

  const unsubscribe = remoteControl.subscribeToKeys(({key, action}) => {
    clearTimeout(holdTimer);
    if (action === 'up') {
      heldKeys.delete(key);
      return;
    }
    heldKeys.add(key);
    if (keys.every(requiredKey => heldKeys.has(requiredKey))) {
      holdTimer = setTimeout(onHold, ADMIN_HOLD_DURATION_MS);
    }
  });

  return () => {
    clearTimeout(holdTimer);
    unsubscribe();
  };
}

/** Android reports Back on release, which would close the screen that the gesture has opened. */
function ignoreBackUntilNextPress(remoteControl: RemoteControl): void {
  const removeBackHandler = remoteControl.addBackHandler(() => true);
  const unsubscribe = remoteControl.subscribeToKeys(({action}) => {
    if (action === 'down') {
      removeBackHandler();
      unsubscribe();
    }
  });
}
