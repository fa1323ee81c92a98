import {useTranslation} from 'react-i18next';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../utils/timeUnits';
import {getDayOffset, toLocalDateTime} from '../../utils/timeFormat';
import {useNow} from '../useNow';
import {useTimeFormatter, type TimeFormatter} from '../useTimeFormatter';
import {useDependencies} from './usePhoneRuntime';

export interface PropertyTime extends TimeFormatter {
  /** Advances each minute. */
  nowMs: number;
  /** `Lisbon time`, or null when the property has the phone's UTC offset. */
  zoneNote: string | null;
  /** `Today 11:00`, from an ISO instant. */
  formatInstant(instant: string): string;
  /** `today 11:00`: as `formatInstant`, for the middle of a sentence. */
  formatInlineInstant(instant: string): string;
  /** `5 min ago`, from an ISO instant. */
  formatAge(instant: string): string;
}

/** Formats times in a property's zone, or in the phone's when `timeZone` is null. */
export function usePropertyTime(timeZone: string | null): PropertyTime {
  const {t} = useTranslation('host');
  const {getNowMs, systemTimeZone, uses24HourClock} = useDependencies();
  const nowMs = useNow(getNowMs, MINUTE_MS);
  const formatter = useTimeFormatter(
    timeZone ?? systemTimeZone,
    uses24HourClock ? '24h' : '12h',
  );
  const now = toLocalDateTime(nowMs, formatter.format);
  const isPhoneTime = now.offset === now.setZone(systemTimeZone).offset;
  const city = formatter.format.timeZone.replace(/.*\//, '').replace(/_/g, ' ');

  return {
    ...formatter,
    nowMs,
    zoneNote: isPhoneTime ? null : t('property.zoneTime', {city}),
    formatInstant: instant =>
      formatter.formatRelativeDayAndTime(Date.parse(instant), nowMs),
    formatInlineInstant(instant) {
      const instantMs = Date.parse(instant);
      const text = formatter.formatRelativeDayAndTime(instantMs, nowMs);
      const startsWithWeekday =
        Math.abs(getDayOffset(instantMs, nowMs, formatter.format)) > 1;
      return startsWithWeekday
        ? text
        : text.charAt(0).toLowerCase() + text.slice(1);
    },
    formatAge(instant) {
      const ageMs = nowMs - Date.parse(instant);
      if (ageMs < MINUTE_MS) {
        return t('age.now');
      }
      if (ageMs < HOUR_MS) {
        return t('age.minutes', {amount: Math.floor(ageMs / MINUTE_MS)});
      }
      return ageMs < 2 * DAY_MS
        ? t('age.hours', {amount: Math.floor(ageMs / HOUR_MS)})
        : t('age.days', {amount: Math.floor(ageMs / DAY_MS)});
    },
  };
}
