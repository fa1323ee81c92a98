import type {DateTimePickerProps} from '../../phone/DateTimePicker';

type PickerMode = DateTimePickerProps['mode'];

/** The pickers run in UTC, where every wall-clock time exists exactly once. */
export const PICKER_TIME_ZONE = 'UTC';

export function parsePickerValue(mode: PickerMode, value: string): Date {
  return new Date(
    mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`,
  );
}

export function formatPickerValue(mode: PickerMode, date: Date): string {
  const [isoDate, isoTime] = date.toISOString().split('T');
  return mode === 'date' ? isoDate : isoTime.slice(0, 'HH:mm'.length);
}
