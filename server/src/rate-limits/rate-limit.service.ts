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

function createRateLimitedException(remainingMs: number): ApiException {
  return new ApiException(
    HttpStatus.TOO_MANY_REQUESTS,
    'rateLimited',
    `Too many attempts; retry in ${Math.ceil(remainingMs / 1000)} s`,
  );
}

/** Fixed-window counters that all instances share. Keys are hashed, so the table holds no address. */
@Injectable()
export class RateLimitService {
  constructor(private readonly dataSource: DataSource) {}

  /** Counts one attempt for `key`, and throws 429 when it exceeds `rule`. */
  async consumeAttempt(rule: RateLimitRule, key: string): Promise<void> {
    const remainingMs = await this.countAttempt(rule, key);
    if (remainingMs !== null) {
      throw createRateLimitedException(remainingMs);
    }
  }

  /** Throws 429 when `key` has reached the limit of `rule`, without counting an attempt. */
  async assertAttemptsRemain(rule: RateLimitRule, key: string): Promise<void> {
    const counter = await this.createLimiter(rule).get(hashToken(key));
    if (counter?.remainingPoints === 0) {
      throw createRateLimitedException(counter.msBeforeNext);
    }
  }

  /** Returns null when the attempt is within `rule`, else the milliseconds until the window ends. */
  async countAttempt(rule: RateLimitRule, key: string): Promise<number | null> {
    try {
      await this.createLimiter(rule).consume(hashToken(key));
      return null;
    } catch (rejection) {
      if (rejection instanceof RateLimiterRes) {
        return rejection.msBeforeNext;
      }
      throw rejection;
    }
  }

  private createLimiter(rule: RateLimitRule): RateLimiterPostgres {
    return new RateLimiterPostgres({
      storeClient: this.dataSource,
      storeType: 'typeorm',
      tableName: 'rate_limit',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: rule.name,
      points: rule.maxCount,
      duration: rule.windowSeconds,
    });
  }
}
