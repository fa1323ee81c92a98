import type {ReadContext} from '../booking-source.types';
import type {RateLimit} from './api-provider.types';

const MIN_POLL_INTERVAL_MS = 5_000;
const MAX_POLL_INTERVAL_MS = 60_000;
// The host's other integrations share the limits, so polling uses a tenth of each.
const LIMIT_DIVISOR = 10;
// All connections share the limit of the server's address. Half of it is left to webhooks' syncs.
const ADDRESS_LIMIT_DIVISOR = 2;

function getIntervalMs(requestCount: number, limit: RateLimit): number {
  return Math.ceil((requestCount * limit.windowMs) / limit.requestCount);
}

export async function getPollIntervalMs(
  requestCount: number,
  rateLimits: RateLimit[],
  context: Pick<ReadContext, 'countConnections'>,
): Promise<number> {
  const intervalsMs = rateLimits.map(limit =>
    getIntervalMs(requestCount * LIMIT_DIVISOR, limit),
  );
  const intervalMs = Math.min(
    Math.max(MIN_POLL_INTERVAL_MS, ...intervalsMs),
    MAX_POLL_INTERVAL_MS,
  );
  const addressLimit = rateLimits.find(limit => limit.scope === 'address');
  if (addressLimit === undefined) {
    return intervalMs;
  }
  const sharedRequestCount = requestCount * (await context.countConnections());
  return Math.max(
    intervalMs,
    getIntervalMs(sharedRequestCount * ADDRESS_LIMIT_DIVISOR, addressLimit),
  );
}
