import type {ComponentType} from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** A wall-clock value without a zone: `YYYY-MM-DD` or `HH:mm`, by `mode`. */
  value: string;
  title: string;
  is24Hour: boolean;
  onConfirm(value: string): void;
  onCancel(): void;
}

/** The platform's picker. It is open while it is mounted. */
export type DateTimePickerComponent = ComponentType<DateTimePickerProps>;
