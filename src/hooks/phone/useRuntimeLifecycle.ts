import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {
  clearHostData,
  restorePhoneRuntime,
  type PhoneRuntime,
} from '../../services/phone/PhoneRuntime';

/** Connects `runtime` to the system's events, and returns whether its stored state has loaded. */
export function useRuntimeLifecycle(runtime: PhoneRuntime): boolean {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    const {deepLinks, notifier, networkMonitor} = runtime.dependencies;
    const {receiveUrl} = runtime.linkStore.getState();
    const appStateSubscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state !== 'background'),
    );
    const unsubscribes = [
      () => appStateSubscription.remove(),
      networkMonitor.subscribe(isConnected =>
        onlineManager.setOnline(isConnected),
      ),
      runtime.sessionStore.subscribe((state, previousState) => {
        if (
          state.sessionToken === null &&
          previousState.sessionToken !== null
        ) {
          clearHostData(runtime);
        }
      }),
      deepLinks.subscribe(receiveUrl),
      notifier.subscribeToPresses(receiveUrl),
    ];
    void restorePhoneRuntime(runtime).then(() => setIsRestored(true));
    return () => unsubscribes.forEach(unsubscribe => unsubscribe());
  }, [runtime]);

  return isRestored;
}
