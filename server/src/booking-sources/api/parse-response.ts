import type {AxiosResponse} from 'axios';
import type {z} from 'zod';
import {BookingSourceError} from '../booking-source.error';
import {isRefusal} from '../http/http-client';

/** Validates a JSON response. The body of a 204 is `undefined`. */
export function parseResponse<Body>(
  response: AxiosResponse<string>,
  schema: z.ZodType<Body>,
): Body {
  const httpStatus = response.status;
  if (isRefusal(response)) {
    throw new BookingSourceError('credentialRefused', {httpStatus});
  }
  if (httpStatus >= 300) {
    throw new BookingSourceError('providerUnreachable', {httpStatus});
  }
  try {
    return schema.parse(
      httpStatus === 204 ? undefined : JSON.parse(response.data),
    );
  } catch {
    // The parsers' own errors quote the body.
    throw new BookingSourceError('responseMalformed', {httpStatus});
  }
}
