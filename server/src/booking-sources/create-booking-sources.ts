import type {BookingSource} from './booking-source.types';

export interface BookingSourceOptions {
  allowedHosts?: string[];
  baseUrls?: Record<string, string>;
}

export function createBookingSources(
  _options: BookingSourceOptions,
): BookingSource[] {
  return [];
}
