import axios, {isCancel, type AxiosAdapter, type AxiosError} from 'axios';
import axiosRetry, {exponentialDelay} from 'axios-retry';
import {
  getStatusCode,
  isTransientError,
  UNAUTHORIZED_STATUS,
} from './apiErrors';
import {createClient, type Client} from './generated/client';

export const REQUEST_TIMEOUT_MS = 10_000;
export const REQUEST_RETRY_COUNT = 2;
const RETRY_DELAY_FACTOR_MS = 250;
const IDEMPOTENT_METHODS = ['get', 'put'];

/** The `client` argument of every generated API function. */
export type ApiClient = Client;

export interface ApiClientOptions {
  serverUrl: string;
  httpAdapter: AxiosAdapter;
  getToken(): string | null;
  /** Called when the server refuses the current token. */
  onUnauthorized(): void;
}

export function createApiClient({
  serverUrl,
  httpAdapter,
  getToken,
  onUnauthorized,
}: ApiClientOptions): ApiClient {
  const instance = axios.create({
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
  });
  axiosRetry(instance, {
    retries: REQUEST_RETRY_COUNT,
    shouldResetTimeout: true,
    retryCondition: isRetryable,
    // Retry-After is ignored: it can be minutes, and callers retry later by themselves.
    retryDelay: retryCount =>
      exponentialDelay(retryCount, undefined, RETRY_DELAY_FACTOR_MS),
  });
  instance.interceptors.response.use(undefined, (error: AxiosError) => {
    // A late 401 for an earlier token must not end the current session.
    const hasCurrentToken =
      error.config?.headers.Authorization === `Bearer ${getToken()}`;
    if (getStatusCode(error) === UNAUTHORIZED_STATUS && hasCurrentToken) {
      onUnauthorized();
    }
    throw error;
  });
  return createClient({
    axios: instance,
    baseURL: serverUrl,
    auth: () => getToken() ?? undefined,
    throwOnError: true,
  });
}

/** A POST may have taken effect before its reply was lost, so its caller decides about a retry. */
function isRetryable(error: AxiosError): boolean {
  return (
    IDEMPOTENT_METHODS.includes(error.config?.method ?? '') &&
    isTransientError(error) &&
    !isCancel(error)
  );
}
