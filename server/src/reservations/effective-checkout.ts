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

interface EffectiveCheckout {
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

/**
 * Rule 7. `overrides` is in `requestedAt` order. An override that lies before the arrival is
 * void: it comes from a TV with an outdated schedule, and must not end a later booking.
 */
export function getEffectiveCheckout(
  times: BookedTimes & Pick<Reservation, 'arrivalAt'>,
  overrides: OverrideEntry[],
): EffectiveCheckout {
  let immediate: EffectiveCheckout | null = null;
  let scheduled: EffectiveCheckout | null = null;

  const createCheckout = (
    checkoutAt: Date | null,
    checkoutTrigger: CheckoutTrigger,
  ): EffectiveCheckout | null =>
    checkoutAt !== null && checkoutAt >= times.arrivalAt
      ? {checkoutAt, checkoutTrigger}
      : null;

  for (const {source, requestedAt, checkoutAt} of overrides) {
    switch (source) {
      case 'guestNow':
        immediate ??= createCheckout(requestedAt, 'guest');
        break;
      case 'hostNow':
        immediate ??= createCheckout(requestedAt, 'host');
        break;
      case 'guestScheduled':
        scheduled = createCheckout(checkoutAt, 'guest');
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
