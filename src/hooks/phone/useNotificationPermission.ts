import {useQuery} from '@tanstack/react-query';
import {queryKeys} from '../../services/phone/QueryKeys';
import {useDependencies} from './usePhoneRuntime';

/** Asks once for notifications, and returns whether they show. It is undefined until the host answers. */
export function useNotificationPermission(): boolean | undefined {
  const {notifier} = useDependencies();
  return useQuery({
    queryKey: queryKeys.notificationPermission,
    queryFn: () => notifier.requestPermission(),
    networkMode: 'always',
    refetchOnMount: false,
  }).data;
}
