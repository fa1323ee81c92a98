import {createContext, useContext} from 'react';
import type {ApiClient} from '../../api/ApiClient';
import type {PhoneDependencies} from '../../native/phone/PhoneDependencies';
import type {PhoneRuntime} from '../../services/phone/PhoneRuntime';
import type {ToastState} from '../../stores/ToastStore';

export const PhoneRuntimeContext = createContext<PhoneRuntime | null>(null);

export function usePhoneRuntime(): PhoneRuntime {
  const runtime = useContext(PhoneRuntimeContext);
  if (!runtime) {
    throw new Error('usePhoneRuntime requires a PhoneRuntimeContext provider');
  }
  return runtime;
}

export function useDependencies(): PhoneDependencies {
  return usePhoneRuntime().dependencies;
}

export function useApiClient(): ApiClient {
  return usePhoneRuntime().client;
}

export function useToast(): ToastState['showToast'] {
  return usePhoneRuntime().toastStore.getState().showToast;
}
