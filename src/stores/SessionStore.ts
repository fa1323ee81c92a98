import {createStore, type StoreApi} from 'zustand';
import type {PhoneDependencies} from '../native/phone/PhoneDependencies';

const SESSION_TOKEN_KEY = 'sessionToken';

export type SessionDependencies = Pick<
  PhoneDependencies,
  'secureStorage' | 'crashReporter'
>;

export interface SessionState {
  sessionToken: string | null;
  /** The server ended the last session, and Sign In says so. */
  hasExpired: boolean;
  restoreSession(): Promise<void>;
  startSession(sessionToken: string): Promise<void>;
  endSession(reason: 'signedOut' | 'expired'): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore({
  secureStorage,
  crashReporter,
}: SessionDependencies): SessionStore {
  // After a keychain failure the session still holds until the app closes.
  const reportFailure = (error: unknown): null => {
    crashReporter.reportError(error, 'session.keychain');
    return null;
  };

  return createStore<SessionState>(set => ({
    sessionToken: null,
    hasExpired: false,

    async restoreSession() {
      set({
        sessionToken: await secureStorage
          .getItem(SESSION_TOKEN_KEY)
          .catch(reportFailure),
      });
    },

    async startSession(sessionToken) {
      await secureStorage
        .setItem(SESSION_TOKEN_KEY, sessionToken)
        .catch(reportFailure);
      set({sessionToken, hasExpired: false});
    },

    async endSession(reason) {
      set({sessionToken: null, hasExpired: reason === 'expired'});
      await secureStorage.removeItem(SESSION_TOKEN_KEY).catch(reportFailure);
    },
  }));
}
