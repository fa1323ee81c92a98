import {setTimeout as sleep} from 'node:timers/promises';
import type {AxiosRequestConfig, AxiosResponse} from 'axios';
import {z} from 'zod';
import {MINUTE_MS} from '../../common/time-units';
import {BookingSourceError} from '../booking-source.error';
import type {AccessToken, ReadContext} from '../booking-source.types';
import {isRefusal} from '../http/http-client';
import type {OAuthAuthentication} from './api-provider.types';
import {parseResponse} from './parse-response';

const EXPIRY_MARGIN_MS = MINUTE_MS;
const DEFAULT_RENEWAL_INTERVAL_MS = MINUTE_MS;

const tokenResponseSchema = z.object({
  access_token: z.string().regex(/^[!-~]+$/),
  expires_in: z.coerce.number().positive(),
});

export type SendRequest = (
  request: AxiosRequestConfig,
) => Promise<AxiosResponse<string>>;

/** Authorizes the requests of one read with a stored token, which it renews at most once. */
export class OAuthSession {
  private initialToken?: Promise<AccessToken>;
  private renewedToken?: Promise<AccessToken>;

  constructor(
    private readonly authentication: OAuthAuthentication,
    private readonly tokenKey: string,
    private readonly context: ReadContext,
    private readonly sendRequest: SendRequest,
  ) {}

  async sendAuthorizedRequest(
    request: AxiosRequestConfig,
  ): Promise<AxiosResponse<string>> {
    const token = await (this.renewedToken ??
      (this.initialToken ??= this.getToken()));
    const response = await this.sendWithToken(request, token);
    if (!isRefusal(response)) {
      return response;
    }
    const renewedToken = await (this.renewedToken ??= this.renewToken(token));
    return renewedToken.value === token.value
      ? response
      : this.sendWithToken(request, renewedToken);
  }

  private sendWithToken(
    request: AxiosRequestConfig,
    token: AccessToken,
  ): Promise<AxiosResponse<string>> {
    return this.sendRequest({
      ...request,
      headers: {Authorization: `Bearer ${token.value}`},
    });
  }

  private async getToken(): Promise<AccessToken> {
    const {tokenStore} = this.context;
    const token = await tokenStore.readToken(this.tokenKey);
    if (this.isUnexpired(token)) {
      return token;
    }
    // Another instance can store a token while this one waits for the lock.
    return tokenStore.updateToken(this.tokenKey, async storedToken =>
      this.isUnexpired(storedToken) ? storedToken : this.requestToken(0),
    );
  }

  /** A missing scope also causes refusals, so renewals are spaced to protect token quotas. */
  private renewToken(refusedToken: AccessToken): Promise<AccessToken> {
    const {renewalIntervalMs = DEFAULT_RENEWAL_INTERVAL_MS} =
      this.authentication;
    return this.context.tokenStore.updateToken(
      this.tokenKey,
      async storedToken => {
        const isStoredTokenKept =
          storedToken !== null &&
          (storedToken.value !== refusedToken.value ||
            storedToken.renewableAtMs > this.context.now.getTime());
        return isStoredTokenKept
          ? storedToken
          : this.requestToken(renewalIntervalMs);
      },
    );
  }

  private isUnexpired(token: AccessToken | null): token is AccessToken {
    return (
      token !== null &&
      token.expiresAtMs - EXPIRY_MARGIN_MS > this.context.now.getTime()
    );
  }

  private async requestToken(renewalDelayMs: number): Promise<AccessToken> {
    const {tokenUrl, activationDelayMs = 0} = this.authentication;
    const {form, auth} = this.authentication.createTokenRequest(
      this.context.credential,
    );
    const response = await this.sendRequest({
      method: 'POST',
      url: tokenUrl,
      auth,
      data: new URLSearchParams({grant_type: 'client_credentials', ...form}),
    });
    // RFC 6749, section 5.2, allows 400 for `invalid_client`.
    if (response.status === 400) {
      throw new BookingSourceError('credentialRefused', {
        httpStatus: response.status,
      });
    }
    const body = parseResponse(response, tokenResponseSchema);
    await sleep(activationDelayMs);
    const nowMs = this.context.now.getTime();
    return {
      value: body.access_token,
      expiresAtMs: nowMs + body.expires_in * 1000,
      renewableAtMs: nowMs + renewalDelayMs,
    };
  }
}
