import {type EntityManager, MoreThan} from 'typeorm';
import {Reservation} from './reservation.entity';

export type StayTimes = Pick<
  Reservation,
  'id' | 'arrivalAt' | 'startsAt' | 'checkoutAt'
>;

/** False for a stay that was cancelled before its arrival, or was first seen after its end. */
export function hasDuration({startsAt, checkoutAt}: StayTimes): boolean {
  return startsAt <= checkoutAt;
}

export function compareStays(first: StayTimes, second: StayTimes): number {
  return (
    first.startsAt.getTime() - second.startsAt.getTime() ||
    first.arrivalAt.getTime() - second.arrivalAt.getTime() ||
    (first.id < second.id ? -1 : 1)
  );
}

/**
 * Rule 5: orders one property's stays and removes their overlaps. A stay that starts second
 * arrives at the first one's checkout, and is omitted when nothing of it remains.
 */
export function buildTimeline<Stay extends StayTimes>(stays: Stay[]): Stay[] {
  const timeline: Stay[] = [];
  for (const stay of stays.filter(hasDuration).sort(compareStays)) {
    const previous = timeline.at(-1);
    if (previous === undefined || previous.checkoutAt <= stay.arrivalAt) {
      timeline.push(stay);
    } else if (previous.checkoutAt < stay.checkoutAt) {
      timeline.push({...stay, arrivalAt: previous.checkoutAt});
    }
  }
  return timeline;
}

export interface PropertyStays {
  currentStay: Reservation | null;
  upcomingStays: Reservation[];
}

/** The stays of a property that have not ended, with rule 5 applied. */
export async function loadPropertyStays(
  manager: EntityManager,
  propertyId: string,
  now: Date,
): Promise<PropertyStays> {
  const stays = await manager.findBy(Reservation, {
    propertyId,
    checkoutAt: MoreThan(now),
  });
  // A stay that another displaces at its arrival (rule 3) ends when it starts.
  const timeline = buildTimeline(
    stays.filter(stay => stay.startsAt < stay.checkoutAt),
  );
  return {
    currentStay: timeline.find(stay => stay.arrivalAt <= now) ?? null,
    upcomingStays: timeline.filter(stay => stay.arrivalAt > now),
  };
}
