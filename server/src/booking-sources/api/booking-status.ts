import {z} from 'zod';
import type {BookingStatus} from './api-provider.types';

/** Providers add statuses without notice, so a value that is not listed maps to `unknown`. */
export function createStatusSchema(
  valuesByStatus: Partial<Record<BookingStatus, string[]>>,
): z.ZodType<BookingStatus> {
  const entries = Object.entries(valuesByStatus) as [BookingStatus, string[]][];
  return z
    .string()
    .transform(
      value =>
        entries.find(([, values]) => values.includes(value))?.[0] ?? 'unknown',
    );
}
