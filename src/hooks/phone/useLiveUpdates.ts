import {focusManager} from '@tanstack/react-query';
import {useEffect, useSyncExternalStore} from 'react';
import {EventStream} from '../../api/EventStream';
import {notifyNewAlerts} from '../../services/phone/AlertService';
import {QueryInvalidator} from '../../services/phone/QueryInvalidator';
import {useIsOnline} from './useIsOnline';
import {usePhoneRuntime} from './usePhoneRuntime';

/** Keeps the host's event stream open while the app is online and in the foreground. */
export function useLiveUpdates(sessionToken: string): void {
  const runtime = usePhoneRuntime();
  const isOnline = useIsOnline();
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );

  useEffect(() => {
    if (!isOnline || !isInForeground) {
      return;
    }
    const invalidator = new QueryInvalidator(runtime.queryClient);
    const stream = new EventStream({
      transport: runtime.dependencies.eventStreamTransport,
      url: `${runtime.dependencies.serverUrl}/events`,
      token: sessionToken,
      onOpen() {
        invalidator.invalidateAll();
        void notifyNewAlerts(runtime);
      },
      // The stream reconnects by itself, and `onOpen` then refetches.
      onClose() {},
      onEvent(name, data) {
        if (name === 'changed') {
          invalidator.handleChangeEvent(data);
        } else if (name === 'alertRaised') {
          void notifyNewAlerts(runtime);
        }
      },
      onUnauthorized() {
        void runtime.sessionStore.getState().endSession('expired');
      },
    });
    stream.connect();
    return () => stream.stop();
  }, [runtime, sessionToken, isOnline, isInForeground]);
}
