import {apaleoProvider} from './apaleo/apaleo.provider';
import {ApiBookingSource} from './api/api-booking-source';
import {beds24Provider} from './beds24/beds24.provider';
import type {BookingSource} from './booking-source.types';
import {cloudbedsProvider} from './cloudbeds/cloudbeds.provider';
import {guestyProvider} from './guesty/guesty.provider';
import {hostawayProvider} from './hostaway/hostaway.provider';
import {IcalBookingSource} from './ical/ical-booking-source';

const REQUEST_TIMEOUT_MS = 10_000;

const API_PROVIDERS = [
  hostawayProvider,
  guestyProvider,
  beds24Provider,
  apaleoProvider,
  cloudbedsProvider,
];

export interface BookingSourceOptions {
  /** Feed hosts that are exempt from the HTTPS and private-address checks. */
  allowedHosts?: string[];
  /** Origins by provider id, which replace the providers' own. */
  baseUrls?: Record<string, string>;
  timeoutMs?: number;
}

export function createBookingSources({
  allowedHosts = [],
  baseUrls = {},
  timeoutMs = REQUEST_TIMEOUT_MS,
}: BookingSourceOptions): BookingSource[] {
  return [
    new IcalBookingSource({allowedHosts, timeoutMs}),
    ...API_PROVIDERS.map(
      provider =>
        new ApiBookingSource(provider, {
          origin: baseUrls[provider.description.id],
          timeoutMs,
        }),
    ),
  ];
}
