import type {i18n} from 'i18next';
import {createApiClient, type ApiClient} from '../../api/ApiClient';
import {createI18n} from '../../i18n/createI18n';
import {resolveLanguage} from '../../i18n/languages';
import {phoneResources} from '../../i18n/phoneResources';
import type {PhoneDependencies} from '../../native/phone/PhoneDependencies';
import {
  createLanguageStore,
  type LanguageStore,
} from '../../stores/LanguageStore';
import {createSessionStore, type SessionStore} from '../../stores/SessionStore';

/** The host's session, language and API client: what both the screens and the background task need. */
export interface HostSession {
  dependencies: PhoneDependencies;
  client: ApiClient;
  translator: i18n;
  sessionStore: SessionStore;
  languageStore: LanguageStore;
}

export function createHostSession(
  dependencies: PhoneDependencies,
): HostSession {
  const translator = createI18n(
    resolveLanguage(dependencies.systemLocale),
    phoneResources,
  );
  const sessionStore = createSessionStore(dependencies);
  return {
    dependencies,
    translator,
    sessionStore,
    languageStore: createLanguageStore(dependencies, translator),
    client: createApiClient({
      serverUrl: dependencies.serverUrl,
      httpAdapter: dependencies.httpAdapter,
      getToken: () => sessionStore.getState().sessionToken,
      onUnauthorized: () => {
        void sessionStore.getState().endSession('expired');
      },
    }),
  };
}

export async function restoreHostSession({
  sessionStore,
  languageStore,
}: HostSession): Promise<void> {
  await Promise.all([
    sessionStore.getState().restoreSession(),
    languageStore.getState().restoreLanguage(),
  ]);
}
