import {useQuery, useQueryClient} from '@tanstack/react-query';
import {queryKeys} from '../../services/phone/QueryKeys';
import {useDependencies} from './usePhoneRuntime';

interface NotificationPermission {
  isGranted: boolean;
  /** Opens the system settings, and checks the permission again when the host returns. */
  openSettings(): Promise<void>;
}

/** Asks for notifications once per start of the app. */
export function useNotificationPermission(): NotificationPermission {
  const {notifier, openAppSettings} = useDependencies();
  const queryClient = useQueryClient();
  const queryKey = queryKeys.notificationPermission;
  const {data: isGranted = false} = useQuery({
    queryKey,
    queryFn: () => notifier.requestPermission(),
    networkMode: 'always',
    // Android's prompt pauses the app, so asking at each return to the foreground would loop.
    staleTime: Infinity,
  });
  return {
    isGranted,
    async openSettings() {
      await queryClient.invalidateQueries({queryKey, refetchType: 'none'});
      await openAppSettings();
    },
  };
}
