import type {RateLimit} from './api-provider.types';

const MIN_POLL_INTERVAL_MS = 5_000;
const MAX_POLL_INTERVAL_MS = 60_000;
// The host's other integrations share the limits, so polling uses a tenth of each.
const LIMIT_DIVISOR = 10;

export function getPollIntervalMs(
  requestCount: number,
  rateLimits: RateLimit[],
): number {
  const intervalsMs = rateLimits.map(limit =>
    Math.ceil(
      (requestCount * LIMIT_DIVISOR * limit.windowMs) / limit.requestCount,
    ),
  );
  return Math.min(
    Math.max(MIN_POLL_INTERVAL_MS, ...intervalsMs),
    MAX_POLL_INTERVAL_MS,
  );
}
