// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import {createInstance, type i18n} from 'i18next';
import type {Language} from '../api/generated';
import {commonResources} from './commonResources';
import {LANGUAGES} from './languages';

/** The texts of each namespace, by language. */
export type NamespaceResources = Record<string, Record<Language, object>>;

/** Each app passes only its own namespaces, which keeps the other app's texts out of its bundle. */
export function createI18n(
  language: Language,
  namespaces: NamespaceResources,
): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: {},
    initAsync: false,
    // Texts are rendered as text, never as HTML.
    interpolation: {escapeValue: false},
  });
  for (const [namespace, texts] of Object.entries({
    common: commonResources,
    ...namespaces,
  })) {
    for (const textLanguage of LANGUAGES) {
      instance.addResourceBundle(textLanguage, namespace, texts[textLanguage]);
    }
  }
  return instance;
}
