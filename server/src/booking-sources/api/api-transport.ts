import {createHash} from 'node:crypto';
import type {ReadContext} from '../booking-source.types';
import {createHttpClient, sanitizeHttpError} from '../http/http-client';
import type {ApiProvider} from './api-provider.types';
import {OAuthSession, type SendRequest} from './oauth-session';

const MAX_RESPONSE_BYTES = 30 * 1024 * 1024;
const FIXED_WINDOW_COUNT = 4;

export interface TransportOptions {
  /** Replaces the origin of the provider's API and token URLs. */
  origin?: string;
  timeoutMs: number;
}

/** Returns a function that sends authenticated, rate-limited requests for one read. */
export function createApiTransport(
  provider: ApiProvider,
  context: ReadContext,
  {origin, timeoutMs}: TransportOptions,
): SendRequest {
  const {authentication, description} = provider;
  const {credential} = context;
  const resolveUrl = (url: string): string =>
    origin ? new URL(new URL(url).pathname, origin).href : url;
  const client = createHttpClient({
    timeoutMs,
    maxResponseBytes: MAX_RESPONSE_BYTES,
    acquirePermit: () => acquirePermits(provider, context),
  });
  const sendRequest: SendRequest = request =>
    client
      .request<string>({baseURL: resolveUrl(provider.baseUrl), ...request})
      .catch((error: unknown) => {
        throw sanitizeHttpError(error);
      });

  if (authentication.type === 'apiKey') {
    const headers = {
      [authentication.headerName]: credential[authentication.fieldName],
    };
    return request => sendRequest({...request, headers});
  }
  // The key covers the secret too: a client id alone must not unlock another host's token.
  const tokenKey = createKey(
    description.id,
    description.fields.map(field => credential[field.name]),
  );
  const session = new OAuthSession(
    {...authentication, tokenUrl: resolveUrl(authentication.tokenUrl)},
    tokenKey,
    context,
    sendRequest,
  );
  return request => session.sendAuthorizedRequest(request);
}

async function acquirePermits(
  provider: ApiProvider,
  context: ReadContext,
): Promise<void> {
  const accountId = context.credential[provider.accountFieldName];
  for (const {scope, requestCount, windowMs} of provider.rateLimits) {
    await context.requestLimiter.acquirePermit({
      key: createKey(provider.description.id, [
        windowMs,
        scope === 'account' ? accountId : null,
      ]),
      // A provider's sliding window overlaps at most one more fixed window than it contains.
      requestCount: Math.floor(requestCount / (FIXED_WINDOW_COUNT + 1)),
      windowMs: windowMs / FIXED_WINDOW_COUNT,
    });
  }
}

function createKey(providerId: string, values: unknown[]): string {
  return `${providerId}:${createHash('sha256').update(JSON.stringify(values)).digest('base64url')}`;
}
