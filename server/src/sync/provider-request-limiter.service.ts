import {setTimeout as delay} from 'node:timers/promises';
import {Injectable} from '@nestjs/common';
import {BookingSourceError} from '../booking-sources/booking-source.error';
import type {
  RequestLimiter,
  RequestQuota,
} from '../booking-sources/booking-source.types';
import {RateLimitService} from '../rate-limits/rate-limit.service';

/** Enough for the next window of a 10 s quota; a longer wait is left to the next poll. */
const MAX_WAIT_MS = 20_000;

/** Keeps the requests of all connections and instances within a provider's limits. */
@Injectable()
export class ProviderRequestLimiter implements RequestLimiter {
  constructor(private readonly rateLimits: RateLimitService) {}

  async acquirePermit({
    key,
    requestCount,
    windowMs,
  }: RequestQuota): Promise<void> {
    const rule = {
      name: `provider-${windowMs}`,
      maxCount: requestCount,
      windowSeconds: windowMs / 1000,
    };
    let totalWaitMs = 0;
    for (;;) {
      const retryAfterMs = await this.rateLimits.countAttempt(rule, key);
      if (retryAfterMs === null) {
        return;
      }
      totalWaitMs += retryAfterMs;
      if (totalWaitMs > MAX_WAIT_MS) {
        throw new BookingSourceError('providerRateLimited', {retryAfterMs});
      }
      await delay(retryAfterMs);
    }
  }
}
