import type {TFunction} from 'i18next';
import {DateTime} from 'luxon';
import type {ClockFormat, Language} from '../api/generated';
import {MINUTE_MS} from './timeUnits';

export interface TimeFormat {
  /** An IANA name, or `system` for the device's own zone. */
  timeZone: string;
  language: Language;
  clockFormat: ClockFormat;
}

/** A weekday alone is ambiguous from this many days away. */
const WEEK_DAY_COUNT = 7;

export function toLocalDateTime(
  instantMs: number,
  format: TimeFormat,
): DateTime {
  return DateTime.fromMillis(instantMs, {
    zone: format.timeZone,
    locale: format.language,
  });
}

/** Calendar days from `nowMs` to `instantMs` in the format's zone: 1 is tomorrow. */
export function getDayOffset(
  instantMs: number,
  nowMs: number,
  format: TimeFormat,
): number {
  const day = toLocalDateTime(instantMs, format).startOf('day');
  const today = toLocalDateTime(nowMs, format).startOf('day');
  return Math.round(day.diff(today, 'days').days);
}

/** `11:00` or `11:00 AM`. */
export function formatTime(instantMs: number, format: TimeFormat): string {
  return toLocalDateTime(instantMs, format).toFormat(
    format.clockFormat === '24h' ? 'HH:mm' : 'h:mm a',
    // Other locales read AM and PM from Intl's formatToParts, which Hermes on iOS splits incorrectly.
    {locale: 'en'},
  );
}

/** `Sun`, or `Sun, Jan 24` when the day is a week or more from `nowMs`. */
export function formatDay(
  instantMs: number,
  nowMs: number,
  format: TimeFormat,
): string {
  const isWithinWeek =
    Math.abs(getDayOffset(instantMs, nowMs, format)) < WEEK_DAY_COUNT;
  return toLocalDateTime(instantMs, format).toLocaleString(
    isWithinWeek
      ? {weekday: 'short'}
      : {weekday: 'short', month: 'short', day: 'numeric'},
  );
}

/** `Today`, `Tomorrow` or `Yesterday`, otherwise as `formatDay`. */
export function formatRelativeDay(
  instantMs: number,
  nowMs: number,
  format: TimeFormat,
  t: TFunction<'common'>,
): string {
  switch (getDayOffset(instantMs, nowMs, format)) {
    case -1:
      return t('day.yesterday');
    case 0:
      return t('day.today');
    case 1:
      return t('day.tomorrow');
    default:
      return formatDay(instantMs, nowMs, format);
  }
}

/** `14 h 20 min`, or `20 min` under an hour. It rounds up, so `0 min` means that the time is over. */
export function formatDuration(
  durationMs: number,
  t: TFunction<'common'>,
): string {
  const minuteCount = Math.max(0, Math.ceil(durationMs / MINUTE_MS));
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  return hours > 0
    ? t('duration.hoursAndMinutes', {hours, minutes})
    : t('duration.minutes', {minutes});
}
