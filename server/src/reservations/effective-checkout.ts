import type {CheckoutOverride} from './checkout-override.entity';
import type {CheckoutTrigger, Reservation} from './reservation.entity';

export type BookedTimes = Pick<
  Reservation,
  'departureAt' | 'lateCheckoutAt' | 'endedAt'
>;
export type OverrideEntry = Pick<
  CheckoutOverride,
  'source' | 'requestedAt' | 'checkoutAt'
>;

export interface EffectiveCheckout {
  checkoutAt: Date;
  checkoutTrigger: CheckoutTrigger;
}

export function getPlannedEnd({
  departureAt,
  lateCheckoutAt,
}: BookedTimes): Date {
  return lateCheckoutAt ?? departureAt;
}

/** The booking's own end: a late checkout and a cancellation count, the guest's overrides do not. */
export function getBookedEnd(times: BookedTimes): Date {
  const plannedEnd = getPlannedEnd(times);
  return times.endedAt !== null && times.endedAt < plannedEnd
    ? times.endedAt
    : plannedEnd;
}

/** Rule 7. `overrides` is in `requestedAt` order. */
export function getEffectiveCheckout(
  times: BookedTimes,
  overrides: OverrideEntry[],
): EffectiveCheckout {
  let immediate: EffectiveCheckout | null = null;
  let scheduled: EffectiveCheckout | null = null;

  for (const {source, requestedAt, checkoutAt} of overrides) {
    switch (source) {
      case 'guestNow':
        immediate ??= {checkoutAt: requestedAt, checkoutTrigger: 'guest'};
        break;
      case 'hostNow':
        immediate ??= {checkoutAt: requestedAt, checkoutTrigger: 'host'};
        break;
      case 'guestScheduled':
        scheduled = checkoutAt && {checkoutAt, checkoutTrigger: 'guest'};
        break;
      case 'extension':
        if (scheduled !== null && scheduled.checkoutAt > requestedAt) {
          scheduled = null;
        }
        break;
      case 'guestResumed':
        immediate = null;
        scheduled = null;
        break;
    }
  }

  const booked: EffectiveCheckout = {
    checkoutAt: getBookedEnd(times),
    checkoutTrigger: 'schedule',
  };
  return [immediate, scheduled].reduce<EffectiveCheckout>(
    (earliest, candidate) =>
      candidate && candidate.checkoutAt < earliest.checkoutAt
        ? candidate
        : earliest,
    booked,
  );
}
