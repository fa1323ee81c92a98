import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useDependencies} from '../../../hooks/phone/usePhoneRuntime';
import type {QrScanner} from '../../../native/phone/QrScanner';
import {queryKeys} from '../../../services/phone/QueryKeys';

interface CameraPermission {
  /** Undefined until the host answers. */
  status: Awaited<ReturnType<QrScanner['requestPermission']>> | undefined;
  /** The permission is requested again when the app returns from the system's settings. */
  openSettings(): void;
}

export function useCameraPermission(): CameraPermission {
  const {qrScanner, openAppSettings} = useDependencies();
  const [isInSettings, setIsInSettings] = useState(false);
  const {data, isError} = useQuery({
    queryKey: queryKeys.cameraPermission,
    networkMode: 'always',
    gcTime: 0,
    // Android's permission prompt itself backgrounds the app, so a request on every return would loop.
    refetchOnWindowFocus: isInSettings,
    queryFn() {
      setIsInSettings(false);
      return qrScanner.requestPermission();
    },
  });
  return {
    status: isError ? 'unavailable' : data,
    openSettings() {
      setIsInSettings(true);
      void openAppSettings();
    },
  };
}
