import {createI18n} from '../../../i18n/createI18n';
import de from '../../../i18n/locales/de/notices.json';
import en from '../../../i18n/locales/en/notices.json';
import es from '../../../i18n/locales/es/notices.json';
import fr from '../../../i18n/locales/fr/notices.json';
import type {StoredTvState} from '../../../stores/StoredTvState';
import {formatTime} from '../../../utils/timeFormat';
import {getLanguage} from '../deriveViewState';

// The notice also shows while no screen is mounted, so it has its own instance.
const i18n = createI18n('en', {notices: {en, es, fr, de}});

export function formatCheckoutNotice(
  state: StoredTvState,
  systemLocale: string,
  checkoutAtMs: number,
): string {
  const property = state.schedule?.property;
  const language = getLanguage(state, systemLocale);
  const time = formatTime(checkoutAtMs, {
    language,
    timeZone: property?.timeZone ?? 'system',
    clockFormat: property?.clockFormat ?? '24h',
  });
  return i18n.t('checkoutSoon', {ns: 'notices', lng: language, time});
}
