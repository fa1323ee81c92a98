import {getBookedEnd} from '../reservations/effective-checkout';
import {buildTimeline} from '../reservations/stay-timeline';
import type {StayDto} from './schedule.dto';
import type {StayRow} from './schedule.query';

/** A TV that holds a stay owes a result even when the server did not know that it holds it. */
function owesResult(stay: StayRow, activeStayId: string | null): boolean {
  if (stay.deviceResult !== null) {
    return stay.deviceResult === 'pending';
  }
  return !stay.isCheckoutProcessed || stay.id === activeStayId;
}

function toStayDto(
  stay: StayRow,
  activeStayId: string | null,
  now: Date,
): StayDto {
  const hasEnded = stay.checkoutAt <= now;
  return {
    id: stay.id,
    // Rule 18: a departed guest's name must not return to the TV's storage.
    guestFirstName: hasEnded ? null : stay.guestFirstName,
    arrivalAt: stay.arrivalAt,
    departureAt: getBookedEnd(stay),
    checkoutAt: stay.checkoutAt,
    runId: stay.runId,
    trigger: stay.checkoutTrigger,
    isReported: hasEnded && !owesResult(stay, activeStayId),
  };
}

/**
 * A stay that rule 5 omits, or that ended before its arrival, is still listed for a TV that has
 * to clear it. It then has no duration, so that no other TV can start it.
 */
export function listScheduleStays(
  rows: StayRow[],
  activeStayId: string | null,
  now: Date,
): StayDto[] {
  const timeline = buildTimeline(rows);
  const timelineIds = new Set(timeline.map(stay => stay.id));
  const staysToClear = rows
    .filter(
      stay =>
        !timelineIds.has(stay.id) &&
        (stay.id === activeStayId || stay.deviceResult === 'pending'),
    )
    .map(stay => ({...stay, arrivalAt: stay.checkoutAt}));
  return [...timeline, ...staysToClear]
    .sort(
      (first, second) =>
        first.checkoutAt.getTime() - second.checkoutAt.getTime(),
    )
    .map(stay => toStayDto(stay, activeStayId, now));
}
