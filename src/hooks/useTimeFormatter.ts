import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {ClockFormat} from '../api/generated';
import {resolveLanguage} from '../i18n/languages';
import {
  formatDay,
  formatDuration,
  formatRelativeDay,
  formatTime,
  type TimeFormat,
} from '../utils/timeFormat';

export interface TimeFormatter {
  format: TimeFormat;
  formatTime(instantMs: number): string;
  /** `Sun 11:00`. */
  formatDayAndTime(instantMs: number, nowMs: number): string;
  formatRelativeDay(instantMs: number, nowMs: number): string;
  /** `Today 11:00`. */
  formatRelativeDayAndTime(instantMs: number, nowMs: number): string;
  formatDuration(durationMs: number): string;
  /** `14 h 20 min left`. */
  formatRemainingTime(durationMs: number): string;
}

/** Binds the time formats to the current language. */
export function useTimeFormatter(
  timeZone: string,
  clockFormat: ClockFormat,
): TimeFormatter {
  const {t, i18n} = useTranslation('common');
  const language = resolveLanguage(i18n.language);
  return useMemo(() => {
    const format = {timeZone, clockFormat, language};
    return {
      format,
      formatTime: instantMs => formatTime(instantMs, format),
      formatDayAndTime: (instantMs, nowMs) =>
        `${formatDay(instantMs, nowMs, format)} ${formatTime(instantMs, format)}`,
      formatRelativeDay: (instantMs, nowMs) =>
        formatRelativeDay(instantMs, nowMs, format, t),
      formatRelativeDayAndTime: (instantMs, nowMs) =>
        `${formatRelativeDay(instantMs, nowMs, format, t)} ${formatTime(instantMs, format)}`,
      formatDuration: durationMs => formatDuration(durationMs, t),
      formatRemainingTime: durationMs =>
        t('duration.remaining', {duration: formatDuration(durationMs, t)}),
    };
  }, [timeZone, clockFormat, language, t]);
}
