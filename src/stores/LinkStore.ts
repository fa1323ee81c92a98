import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand';
import type {PhoneDependencies} from '../native/phone/PhoneDependencies';
import {
  parseAppUrl,
  screenLinkSchema,
  type ScreenLink,
} from '../navigation/AppLink';
import {OptionalStoredValue} from './OptionalStoredValue';
import {HOUR_MS} from '../utils/timeUnits';

export const SCREEN_LINK_LIFETIME_MS = HOUR_MS;

const storedLinkSchema = z.object({
  link: screenLinkSchema,
  receivedAtMs: z.number(),
});

/** The links that were received and not yet acted on. */
export interface LinkState {
  signInToken: string | null;
  /** Stored, because the system may end the app while the host looks for the sign-in mail. */
  screenLink: ScreenLink | null;
  restoreScreenLink(): Promise<void>;
  receiveUrl(url: string): void;
  clearSignInToken(): void;
  clearScreenLink(): void;
}

export type LinkStore = StoreApi<LinkState>;

export function createLinkStore(dependencies: PhoneDependencies): LinkStore {
  const storedLink = new OptionalStoredValue(
    dependencies,
    'screenLink',
    storedLinkSchema,
  );

  return createStore<LinkState>((set, get) => ({
    signInToken: null,
    screenLink: null,

    async restoreScreenLink() {
      const stored = await storedLink.readValue();
      if (
        stored &&
        dependencies.getNowMs() - stored.receivedAtMs < SCREEN_LINK_LIFETIME_MS
      ) {
        set({screenLink: get().screenLink ?? stored.link});
      }
    },

    receiveUrl(url) {
      const link = parseAppUrl(url);
      if (link?.type === 'signIn') {
        set({signInToken: link.token});
      } else if (link) {
        void storedLink.writeValue({
          link,
          receivedAtMs: dependencies.getNowMs(),
        });
        set({screenLink: link});
      }
    },

    clearSignInToken() {
      set({signInToken: null});
    },

    clearScreenLink() {
      void storedLink.writeValue(null);
      set({screenLink: null});
    },
  }));
}
