import type {Language} from '../api/generated';

/** Each language in its own words, so that a reader finds theirs in any locale. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
};

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

/** Maps a BCP 47 tag such as `de-AT` to a supported language, by default English. */
export function resolveLanguage(locale: string): Language {
  return LANGUAGES.find(language => locale.split('-')[0] === language) ?? 'en';
}
