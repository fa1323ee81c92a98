import type {
  BookingSourceError,
  ConnectionFailure,
} from '../booking-sources/booking-source.error';
import type {SourceSnapshot} from '../booking-sources/booking-source.types';
import {MINUTE_MS} from '../common/time-units';
import type {Connection} from '../connections/connection.entity';

const MIN_RETRY_DELAY_MS = 10_000;
const MAX_RETRY_DELAY_MS = 2 * MINUTE_MS;
const REVOKED_RETRY_DELAY_MS = 15 * MINUTE_MS;
const FAILURE_DURATION_TO_ALERT_MS = 15 * MINUTE_MS;

/** The failures that only a new credential is likely to end. */
const REVOKING_FAILURES: ConnectionFailure[] = [
  'credentialRefused',
  'feedNotFound',
];

export type ConnectionHealth = Pick<
  Connection,
  | 'status'
  | 'failure'
  | 'failingSince'
  | 'skippedRecordCount'
  | 'lastSyncAt'
  | 'lastAttemptAt'
  | 'nextPollAt'
>;

export function getHealthAfterSuccess(
  snapshot: SourceSnapshot,
  startedAt: Date,
): ConnectionHealth {
  return {
    status: 'ok',
    failure: null,
    failingSince: null,
    skippedRecordCount: snapshot.skippedRecords.length,
    lastSyncAt: startedAt,
    lastAttemptAt: startedAt,
    nextPollAt: new Date(startedAt.getTime() + snapshot.pollIntervalMs),
  };
}

export function getHealthAfterFailure(
  previous: ConnectionHealth,
  {failure, retryAfterMs}: BookingSourceError,
  startedAt: Date,
  now: Date,
): ConnectionHealth {
  const isRevoked = REVOKING_FAILURES.includes(failure);
  const failingSince = previous.failingSince ?? now;
  // Waiting as long as the outage has lasted doubles the delay with each attempt.
  const outageMs = now.getTime() - failingSince.getTime();
  const backoffMs = isRevoked
    ? REVOKED_RETRY_DELAY_MS
    : Math.min(Math.max(outageMs, MIN_RETRY_DELAY_MS), MAX_RETRY_DELAY_MS);
  return {
    status: isRevoked ? 'revoked' : 'failing',
    failure,
    failingSince,
    skippedRecordCount: previous.skippedRecordCount,
    lastSyncAt: previous.lastSyncAt,
    lastAttemptAt: startedAt,
    nextPollAt: new Date(
      now.getTime() + Math.max(backoffMs, retryAfterMs ?? 0),
    ),
  };
}

export function isAlertDue(
  {failingSince}: ConnectionHealth,
  now: Date,
): boolean {
  return (
    failingSince !== null &&
    now.getTime() - failingSince.getTime() >= FAILURE_DURATION_TO_ALERT_MS
  );
}
