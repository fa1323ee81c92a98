import {Any, type EntityManager, MoreThan} from 'typeorm';
import {groupBy} from '../common/group-by';
import {Device} from '../devices/device.entity';
import {Reservation} from './reservation.entity';
import {compareStays, hasDuration} from './stay-timeline';

function isResuming(stored: Reservation, row: Reservation, now: Date): boolean {
  const hasEnded = hasDuration(stored) && stored.checkoutAt <= now;
  return hasEnded && row.arrivalAt <= now && row.checkoutAt > now;
}

/**
 * Rule 9: returns the ids of the `rows` that would resume after their checkout, but must not,
 * because a later stay is in progress. A stay that a guest started early on a TV counts.
 */
export async function findBlockedResumptions(
  manager: EntityManager,
  rows: Reservation[],
  storedById: Map<string, Reservation>,
  now: Date,
): Promise<Set<string>> {
  const endedStays = rows.flatMap(row => {
    const stored = storedById.get(row.id);
    return stored && isResuming(stored, row, now) ? [stored] : [];
  });
  if (endedStays.length === 0) {
    return new Set();
  }

  const propertyId = Any(endedStays.map(stay => stay.propertyId));
  const devices = await manager.find(Device, {
    select: {id: true, activeStayId: true},
    where: {propertyId},
  });
  const activeStayIds = new Set(devices.map(device => device.activeStayId));
  const storedNeighbors = await manager.findBy(Reservation, {
    propertyId,
    checkoutAt: MoreThan(now),
  });
  // A stay that is being saved replaces its stored version.
  const neighbors = new Map(
    [...storedNeighbors, ...rows].map(stay => [stay.id, stay]),
  );
  const staysInProgress = groupBy(
    [...neighbors.values()].filter(
      stay =>
        stay.checkoutAt > now &&
        (stay.startsAt <= now || activeStayIds.has(stay.id)),
    ),
    stay => stay.propertyId,
  );

  const blockedStays = endedStays.filter(ended =>
    staysInProgress
      .get(ended.propertyId)
      ?.some(
        other =>
          other.id !== ended.id &&
          compareStays(ended, storedById.get(other.id) ?? other) < 0,
      ),
  );
  return new Set(blockedStays.map(stay => stay.id));
}
