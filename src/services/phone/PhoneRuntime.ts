import {MutationCache, QueryCache, QueryClient} from '@tanstack/react-query';
import {isAxiosError} from 'axios';
import type {CrashReporter} from '../../native/CrashReporter';
import type {PhoneDependencies} from '../../native/phone/PhoneDependencies';
import {createLinkStore, type LinkStore} from '../../stores/LinkStore';
import {createToastStore, type ToastStore} from '../../stores/ToastStore';
import {
  createHostSession,
  restoreHostSession,
  type HostSession,
} from './HostSession';

export interface PhoneRuntime extends HostSession {
  queryClient: QueryClient;
  linkStore: LinkStore;
  toastStore: ToastStore;
}

export function createPhoneRuntime(
  dependencies: PhoneDependencies,
): PhoneRuntime {
  return {
    ...createHostSession(dependencies),
    queryClient: createQueryClient(dependencies.crashReporter),
    linkStore: createLinkStore(dependencies),
    toastStore: createToastStore(),
  };
}

/** Loads the stored state and the link that started the app. It never rejects. */
export async function restorePhoneRuntime(
  runtime: PhoneRuntime,
): Promise<void> {
  const {deepLinks, notifier, crashReporter} = runtime.dependencies;
  const {restoreScreenLink, receiveUrl} = runtime.linkStore.getState();
  await Promise.all([restoreHostSession(runtime), restoreScreenLink()]);
  try {
    const url =
      (await deepLinks.getInitialUrl()) ?? (await notifier.getInitialUrl());
    if (url) {
      receiveUrl(url);
    }
  } catch (error) {
    crashReporter.reportError(error, 'links.initialUrl');
  }
}

/** Clears the ended session's cache and notifications, which the next host must not see. */
export function clearHostData({queryClient, dependencies}: PhoneRuntime): void {
  queryClient.clear();
  dependencies.notifier
    .cancelAllNotifications()
    .catch(error =>
      dependencies.crashReporter.reportError(error, 'alerts.cancel'),
    );
}

function createQueryClient(crashReporter: CrashReporter): QueryClient {
  // The screens explain failed requests. Anything else, such as an invalid reply, is a defect.
  const onError = (error: Error): void => {
    if (!isAxiosError(error)) {
      crashReporter.reportError(error, 'api.request');
    }
  };
  return new QueryClient({
    queryCache: new QueryCache({onError}),
    mutationCache: new MutationCache({onError}),
    defaultOptions: {
      // The API client has already retried.
      queries: {retry: false},
      // A command fails offline. A queued "Sign out now" would run at a time the host did not choose.
      mutations: {networkMode: 'always'},
    },
  });
}
