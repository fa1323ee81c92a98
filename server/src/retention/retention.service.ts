import {Injectable, type OnModuleInit} from '@nestjs/common';
import {DateTime, type DurationLike} from 'luxon';
import {DataSource} from 'typeorm';
import {Clock} from '../clock/clock';
import {Ticker} from '../clock/ticker';
import {MINUTE_MS} from '../common/time-units';

const PURGE_INTERVAL_MS = 10 * MINUTE_MS;

/** Each statement receives, as $1, the instant that lies `retention` before now. */
const PURGE_RULES: {retention: DurationLike; sql: string}[] = [
  // The deletion of an account locks rows of these two tables in another order.
  {
    retention: 0,
    sql: `DELETE FROM magic_link_token WHERE token_hash IN (
            SELECT token_hash FROM magic_link_token WHERE expires_at <= $1 FOR UPDATE SKIP LOCKED)`,
  },
  {
    retention: 0,
    sql: `DELETE FROM session WHERE id IN (
            SELECT id FROM session WHERE expires_at <= $1 FOR UPDATE SKIP LOCKED)`,
  },
  // Until then, an expired code is answered with "Code expired" rather than "unknown".
  {retention: {days: 1}, sql: 'DELETE FROM link_code WHERE expires_at <= $1'},
  {
    retention: {days: 30},
    sql: 'DELETE FROM device WHERE linked_at IS NULL AND greatest(created_at, last_seen_at) <= $1',
  },
  // Rule 18. Rows that a sync has locked are left for the next purge, which avoids a deadlock.
  {
    retention: {hours: 24},
    sql: `UPDATE reservation SET guest_first_name = NULL WHERE id IN (
            SELECT id FROM reservation
            WHERE guest_first_name IS NOT NULL AND least(ended_at, coalesce(late_checkout_at, departure_at)) <= $1
            FOR NO KEY UPDATE SKIP LOCKED)`,
  },
];

/** Deletes data that is no longer needed. Every statement is idempotent, so all instances run it. */
@Injectable()
export class RetentionService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly ticker: Ticker,
  ) {}

  onModuleInit(): void {
    this.ticker.register('purgeExpiredData', PURGE_INTERVAL_MS, () =>
      this.purgeExpiredData(),
    );
  }

  private async purgeExpiredData(): Promise<void> {
    const now = DateTime.fromJSDate(this.clock.getNow(), {zone: 'utc'});
    for (const {retention, sql} of PURGE_RULES) {
      await this.dataSource.query(sql, [now.minus(retention).toJSDate()]);
    }
    // The rate limiter counts by the system clock.
    await this.dataSource.query('DELETE FROM rate_limit WHERE expire <= $1', [
      Date.now(),
    ]);
    await this.dataSource.query(
      `SELECT FROM graphile_worker.complete_jobs(ARRAY(
         SELECT id FROM graphile_worker.jobs WHERE attempts >= max_attempts AND locked_at IS NULL))`,
    );
  }
}
