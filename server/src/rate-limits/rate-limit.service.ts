import {HttpStatus, Injectable} from '@nestjs/common';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import {DataSource} from 'typeorm';
import {ApiException} from '../common/api-exception';
import {hashToken} from '../crypto/tokens';

export interface RateLimitRule {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

/** Fixed-window counters that all instances share. */
@Injectable()
export class RateLimitService {
  constructor(private readonly dataSource: DataSource) {}

  /** Counts one attempt for `key`, and throws 429 when it exceeds `rule`. */
  async consumeAttempt(rule: RateLimitRule, key: string): Promise<void> {
    const remainingMs = await this.countAttempt(rule, key);
    if (remainingMs !== null) {
      throw new ApiException(
        HttpStatus.TOO_MANY_REQUESTS,
        'rateLimited',
        `Too many attempts; retry in ${Math.ceil(remainingMs / 1000)} s`,
      );
    }
  }

  /** Returns null when the attempt is within `rule`, else the milliseconds until the window ends. */
  async countAttempt(rule: RateLimitRule, key: string): Promise<number | null> {
    const limiter = new RateLimiterPostgres({
      storeClient: this.dataSource,
      storeType: 'typeorm',
      tableName: 'rate_limit',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: rule.name,
      points: rule.maxCount,
      duration: rule.windowSeconds,
    });
    try {
      // The hash keeps e-mail and IP addresses out of the table, and bounds the key's length.
      await limiter.consume(hashToken(key));
      return null;
    } catch (rejection) {
      if (rejection instanceof RateLimiterRes) {
        return rejection.msBeforeNext;
      }
      throw rejection;
    }
  }
}
