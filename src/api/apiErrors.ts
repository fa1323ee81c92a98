import {isAxiosError} from 'axios';
import type {ApiError} from './generated';
import {zApiError} from './generated/zod.gen';

const REQUEST_TIMEOUT_STATUS = 408;
const TOO_MANY_REQUESTS_STATUS = 429;
export const UNAUTHORIZED_STATUS = 401;

/** The HTTP status of a failed request, or null when no reply arrived. */
export function getStatusCode(error: unknown): number | null {
  return isAxiosError(error) ? (error.response?.status ?? null) : null;
}

/** The server's error reply, or null when the failure has none. */
export function getApiError(error: unknown): ApiError | null {
  return isAxiosError(error)
    ? (zApiError.safeParse(error.response?.data).data ?? null)
    : null;
}

/** The request timed out or found no network. */
export function isNetworkError(error: unknown): boolean {
  return isAxiosError(error) && error.response === undefined;
}

/** The same request can succeed later: no reply, 408, 429 or 5xx. */
export function isTransientError(error: unknown): boolean {
  const statusCode = getStatusCode(error);
  if (statusCode === null) {
    return isNetworkError(error);
  }
  return (
    statusCode >= 500 ||
    statusCode === REQUEST_TIMEOUT_STATUS ||
    statusCode === TOO_MANY_REQUESTS_STATUS
  );
}
