import type {TvSystem} from '../../../native/tv/TvSystem';
import type {ClockAnchor} from '../../../stores/StoredTvState';

export interface ClockReading {
  /** The best estimate of the time. Without a trusted clock it is a lower bound. */
  nowMs: number;
  /** The time that deadlines are compared with. Without a trusted clock it does not advance. */
  scheduleTimeMs: number;
  isTrusted: boolean;
}

/** Rule 10: the server's clock plus the monotonic clock, or else a plausible system clock. */
export function readClock(
  anchor: ClockAnchor | null,
  system: TvSystem,
): ClockReading {
  if (anchor !== null && hasServerTime(anchor, system)) {
    return createTrustedReading(continueAnchor(anchor, system));
  }
  const systemTimeMs = system.getSystemTimeMs();
  if (anchor === null || systemTimeMs >= anchor.timeMs) {
    return createTrustedReading(systemTimeMs);
  }
  return {
    nowMs: continueAnchor(anchor, system),
    scheduleTimeMs: anchor.timeMs,
    isTrusted: false,
  };
}

/** Moves `anchor` to the current time, which then is "the last stored time". */
export function advanceAnchor(
  anchor: ClockAnchor | null,
  system: TvSystem,
): ClockAnchor | null {
  if (anchor === null) {
    return null;
  }
  if (hasServerTime(anchor, system)) {
    // One reading for both fields; with two, the anchor would drift at each write.
    const elapsedRealtimeMs = system.getElapsedRealtimeMs();
    const timeMs = anchor.timeMs + elapsedRealtimeMs - anchor.elapsedRealtimeMs;
    return {...anchor, timeMs, elapsedRealtimeMs};
  }
  const {nowMs, isTrusted} = readClock(anchor, system);
  return isTrusted ? createAnchor(nowMs, false, system) : anchor;
}

/**
 * The true time is between `serverTimeMs` and `roundTripMs` later. An estimate
 * in that range is kept, so that a slow reply does not set the clock back.
 */
export function anchorToServer(
  anchor: ClockAnchor | null,
  system: TvSystem,
  serverTimeMs: number,
  roundTripMs: number,
): ClockAnchor {
  const estimateMs =
    anchor !== null && hasServerTime(anchor, system)
      ? continueAnchor(anchor, system)
      : serverTimeMs;
  const timeMs = Math.min(
    Math.max(estimateMs, serverTimeMs),
    serverTimeMs + roundTripMs,
  );
  return createAnchor(timeMs, true, system);
}

function hasServerTime(anchor: ClockAnchor, system: TvSystem): boolean {
  return anchor.isFromServer && anchor.bootCount === system.getBootCount();
}

/** After a reboot this omits the time without power. */
function continueAnchor(anchor: ClockAnchor, system: TvSystem): number {
  const isSameBoot = anchor.bootCount === system.getBootCount();
  const startMs = isSameBoot ? anchor.elapsedRealtimeMs : 0;
  return anchor.timeMs + system.getElapsedRealtimeMs() - startMs;
}

function createAnchor(
  timeMs: number,
  isFromServer: boolean,
  system: TvSystem,
): ClockAnchor {
  return {
    timeMs,
    isFromServer,
    elapsedRealtimeMs: system.getElapsedRealtimeMs(),
    bootCount: system.getBootCount(),
  };
}

function createTrustedReading(nowMs: number): ClockReading {
  return {nowMs, scheduleTimeMs: nowMs, isTrusted: true};
}
