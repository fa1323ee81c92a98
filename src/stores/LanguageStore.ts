import type {i18n} from 'i18next';
import {createStore, type StoreApi} from 'zustand';
import type {Language} from '../api/generated';
import {zLanguage} from '../api/generated/zod.gen';
import {resolveLanguage} from '../i18n/languages';
import type {SharedDependencies} from '../native/SharedDependencies';
import {OptionalStoredValue} from './OptionalStoredValue';

export interface LanguageState {
  /** Null follows the system language. */
  chosenLanguage: Language | null;
  restoreLanguage(): Promise<void>;
  chooseLanguage(language: Language | null): Promise<void>;
}

export type LanguageStore = StoreApi<LanguageState>;

export function createLanguageStore(
  dependencies: Pick<
    SharedDependencies,
    'storage' | 'crashReporter' | 'systemLocale'
  >,
  translator: i18n,
): LanguageStore {
  const storedLanguage = new OptionalStoredValue(
    dependencies,
    'language',
    zLanguage,
  );

  return createStore<LanguageState>(set => {
    const applyLanguage = async (
      chosenLanguage: Language | null,
    ): Promise<void> => {
      set({chosenLanguage});
      await translator.changeLanguage(
        chosenLanguage ?? resolveLanguage(dependencies.systemLocale),
      );
    };

    return {
      chosenLanguage: null,

      async restoreLanguage() {
        await applyLanguage(await storedLanguage.readValue());
      },

      async chooseLanguage(language) {
        await applyLanguage(language);
        await storedLanguage.writeValue(language);
      },
    };
  });
}
