import axios, {
  type AxiosError,
  type AxiosInstance,
  type AxiosResponse,
} from 'axios';
import axiosRetry, {exponentialDelay} from 'axios-retry';
import {MINUTE_MS} from '../../common/time-units';
import {BookingSourceError} from '../booking-source.error';
import {getRetryAfterMs} from './retry-after';

const RETRY_COUNT = 2;
const BACKOFF_FACTOR_MS = 100;
// A longer wait fails the read instead, and the scheduler observes `retryAfterMs`.
const MAX_RETRY_AFTER_MS = 3_000;
const DEFAULT_RETRY_AFTER_MS = MINUTE_MS;

interface HttpClientOptions {
  timeoutMs: number;
  maxResponseBytes: number;
  /** Awaited before every attempt, retries included. */
  acquirePermit?: () => Promise<unknown>;
}

/** Resolves with the text of any 2xx to 4xx response except 429. Follows no redirect. */
export function createHttpClient(options: HttpClientOptions): AxiosInstance {
  const client = axios.create({
    headers: {'User-Agent': 'Afterstay'},
    responseType: 'text',
    maxContentLength: options.maxResponseBytes,
    // A redirect would forward credential headers, and a proxy would bypass the address filter.
    maxRedirects: 0,
    proxy: false,
    validateStatus: status => status < 500 && status !== 429,
  });
  client.interceptors.request.use(async config => {
    await options.acquirePermit?.();
    // Unlike axios's `timeout`, the signal also ends a response that arrives slowly.
    config.signal = AbortSignal.timeout(options.timeoutMs);
    return config;
  });
  axiosRetry(client, {
    retries: RETRY_COUNT,
    retryCondition: isRetryable,
    retryDelay: (retryNumber, {response}) =>
      Math.max(
        exponentialDelay(retryNumber, undefined, BACKOFF_FACTOR_MS),
        getRetryAfterMs(response) ?? 0,
      ),
  });
  return client;
}

function isRetryable({config, response, code}: AxiosError): boolean {
  // A repeated token request could spend a daily token quota.
  if (config?.method !== 'get') {
    return false;
  }
  if (!response) {
    return code === 'ECONNRESET';
  }
  const retryAfterMs = getRetryAfterMs(response);
  if (response.status === 429) {
    return retryAfterMs !== undefined && retryAfterMs <= MAX_RETRY_AFTER_MS;
  }
  return response.status >= 500 && (retryAfterMs ?? 0) <= MAX_RETRY_AFTER_MS;
}

/** Replaces an axios error, which holds the URL, headers and body. Other errors pass through. */
export function sanitizeHttpError(error: unknown): unknown {
  if (!axios.isAxiosError(error)) {
    return error;
  }
  const httpStatus = error.response?.status;
  const retryAfterMs = getRetryAfterMs(error.response);
  return httpStatus === 429
    ? new BookingSourceError('providerRateLimited', {
        httpStatus,
        retryAfterMs: retryAfterMs ?? DEFAULT_RETRY_AFTER_MS,
      })
    : new BookingSourceError('providerUnreachable', {httpStatus, retryAfterMs});
}

export function isRefusal({status}: AxiosResponse): boolean {
  return status === 401 || status === 403;
}
