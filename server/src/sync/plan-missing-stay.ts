import {HOUR_MS} from '../common/time-units';
import type {ReservationInput} from '../reservations/derive-reservation';
import {getPlannedEnd} from '../reservations/effective-checkout';
import type {Reservation} from '../reservations/reservation.entity';
import {cancelStay, hasStarted} from './plan-reported-stay';
import type {StayPeriod} from './resolve-stay-times';

const MISSING_SYNC_COUNT_TO_DROP = 3;
const MISSING_DURATION_TO_DROP_MS = HOUR_MS;

/**
 * Rule 3, for a stay that a complete sync does not list. `activeStays` are the property's listed
 * stays that have not ended.
 */
export function planMissingStay(
  stay: Reservation,
  activeStays: StayPeriod[],
  now: Date,
): ReservationInput {
  const endedAt = findDisplacement(stay, activeStays, now);
  if (hasStarted(stay, now)) {
    return {...stay, endedAt};
  }

  const missingSince = stay.missingSince ?? now;
  const missingSyncCount = Math.min(
    stay.missingSyncCount + 1,
    MISSING_SYNC_COUNT_TO_DROP,
  );
  const isDropped =
    missingSyncCount === MISSING_SYNC_COUNT_TO_DROP &&
    now.getTime() - missingSince.getTime() >= MISSING_DURATION_TO_DROP_MS;
  return isDropped
    ? cancelStay(stay, now)
    : {...stay, endedAt, missingSince, missingSyncCount};
}

/** The first arrival of an overlapping stay. It can be in the future, so an offline TV has it. */
function findDisplacement(
  stay: Reservation,
  activeStays: StayPeriod[],
  now: Date,
): Date | null {
  const plannedEnd = getPlannedEnd(stay);
  const arrivalsMs = activeStays
    .filter(
      other =>
        other.arrivalAt < plannedEnd && other.departureAt > stay.arrivalAt,
    )
    .map(other => other.arrivalAt.getTime());
  return arrivalsMs.length === 0
    ? null
    : new Date(Math.max(now.getTime(), Math.min(...arrivalsMs)));
}
