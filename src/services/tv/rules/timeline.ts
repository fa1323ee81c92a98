import type {
  DeviceRecord,
  StoredActivation,
  StoredSchedule,
  StoredStay,
} from '../../../stores/StoredTvState';
import {applyLocalOverrides} from './localOverrides';

/** The schedule as it applies on this TV: with the changes that were made here. */
export interface Timeline {
  /** The TV is linked and in guest mode. Otherwise it is an ordinary TV. */
  isManaged: boolean;
  activation: StoredActivation | null;
  /** The booked stays, in order. At most one is in progress. */
  stays: StoredStay[];
  /** The current times of the record's `activeStay`. */
  activeStay: StoredStay | null;
  stayInProgress: StoredStay | null;
  nextStay: StoredStay | null;
}

export function getTimeline(
  schedule: StoredSchedule | null,
  record: DeviceRecord,
  nowMs: number,
): Timeline {
  const applyOverrides = (stay: StoredStay): StoredStay =>
    applyLocalOverrides(
      stay,
      record.localOverrides,
      schedule?.serverTimeMs ?? 0,
      nowMs,
    );
  const stays = removeOverlaps((schedule?.stays ?? []).map(applyOverrides));
  const liveStays = stays.filter(
    stay => hasDuration(stay) && stay.checkoutAtMs > nowMs,
  );
  const lastKnown = record.activeStay?.lastKnown;
  const settings = record.localGuestMode ?? schedule;
  return {
    isManaged: Boolean(schedule?.property && settings?.guestMode),
    activation: settings?.activation ?? null,
    stays,
    // Absence is not cancellation (rule 3): an omitted stay keeps its times.
    activeStay: lastKnown
      ? (stays.find(({id}) => id === lastKnown.id) ?? applyOverrides(lastKnown))
      : null,
    stayInProgress: liveStays.find(stay => stay.arrivalAtMs <= nowMs) ?? null,
    nextStay: liveStays.find(stay => stay.arrivalAtMs > nowMs) ?? null,
  };
}

/** False for a stay that ended before it began, such as one cancelled in advance. */
export function hasDuration(stay: StoredStay): boolean {
  return stay.arrivalAtMs < stay.checkoutAtMs;
}

/** Rule 5. The server's stays do not overlap, but a local override can move a checkout later. */
function removeOverlaps(stays: StoredStay[]): StoredStay[] {
  let occupiedUntilMs = -Infinity;
  return stays.map(stay => {
    if (!hasDuration(stay)) {
      return stay;
    }
    const arrivalAtMs = Math.max(stay.arrivalAtMs, occupiedUntilMs);
    occupiedUntilMs = Math.max(occupiedUntilMs, stay.checkoutAtMs);
    return arrivalAtMs === stay.arrivalAtMs ? stay : {...stay, arrivalAtMs};
  });
}
