import {randomUUID} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';
import {getEffectiveCheckout, type OverrideEntry} from './effective-checkout';
import type {Reservation, ReservationStatus} from './reservation.entity';

/** The columns that a booking system or a manual stay owns. Without `id`, the stay is new. */
export type ReservationInput = Pick<
  Reservation,
  | 'propertyId'
  | 'externalId'
  | 'guestFirstName'
  | 'sourceArrival'
  | 'sourceDeparture'
  | 'arrivalAt'
  | 'departureAt'
> &
  Partial<
    Pick<
      Reservation,
      'id' | 'endedAt' | 'status' | 'missingSince' | 'missingSyncCount'
    >
  >;

type DerivedColumn =
  | 'startsAt'
  | 'checkoutAt'
  | 'checkoutTrigger'
  | 'runId'
  | 'isCheckoutProcessed';
export type Booking = Omit<Reservation, DerivedColumn>;

type BookingChange = 'cancelled' | 'lengthened' | 'shortened' | 'unchanged';

const STATUS_TRANSITIONS: Record<
  ReservationStatus,
  Record<BookingChange, ReservationStatus>
> = {
  confirmed: {
    cancelled: 'cancelled',
    lengthened: 'extended',
    shortened: 'confirmed',
    unchanged: 'confirmed',
  },
  extended: {
    cancelled: 'cancelled',
    lengthened: 'extended',
    shortened: 'confirmed',
    unchanged: 'extended',
  },
  cancelled: {
    cancelled: 'cancelled',
    lengthened: 'extended',
    shortened: 'confirmed',
    unchanged: 'confirmed',
  },
};

function getDepartureChange(
  input: ReservationInput,
  stored: Reservation | undefined,
): BookingChange {
  if (
    stored === undefined ||
    input.departureAt.getTime() === stored.departureAt.getTime() ||
    // A new time zone or default checkout time is not a change of the booking.
    isDeepStrictEqual(input.sourceDeparture, stored.sourceDeparture)
  ) {
    return 'unchanged';
  }
  return input.departureAt > stored.departureAt ? 'lengthened' : 'shortened';
}

export function mergeBooking(
  input: ReservationInput,
  stored: Reservation | undefined,
  now: Date,
): Booking {
  const departureChange = getDepartureChange(input, stored);
  // Rule 8: a late checkout lasts until the departure itself changes.
  const lateCheckoutAt =
    departureChange === 'unchanged' ? stored?.lateCheckoutAt : null;
  const isCancelled = input.status === 'cancelled';
  return {
    id: input.id ?? randomUUID(),
    propertyId: input.propertyId,
    externalId: input.externalId,
    guestFirstName: input.guestFirstName,
    sourceArrival: input.sourceArrival,
    sourceDeparture: input.sourceDeparture,
    arrivalAt: input.arrivalAt,
    departureAt: input.departureAt,
    lateCheckoutAt:
      lateCheckoutAt && lateCheckoutAt > input.departureAt
        ? lateCheckoutAt
        : null,
    endedAt: input.endedAt ?? (isCancelled ? (stored?.endedAt ?? now) : null),
    status:
      STATUS_TRANSITIONS[stored?.status ?? 'confirmed'][
        isCancelled ? 'cancelled' : departureChange
      ],
    missingSince: input.missingSince ?? null,
    missingSyncCount: input.missingSyncCount ?? 0,
  };
}

export function copyCheckout(
  stored: Reservation,
): Pick<Reservation, DerivedColumn> {
  const {startsAt, checkoutAt, checkoutTrigger, runId, isCheckoutProcessed} =
    stored;
  return {startsAt, checkoutAt, checkoutTrigger, runId, isCheckoutProcessed};
}

export function deriveReservation(
  booking: Booking,
  stored: Reservation | undefined,
  overrides: OverrideEntry[],
  now: Date,
): Reservation {
  const checkout = getEffectiveCheckout(booking, overrides);
  const earliestStart = booking.arrivalAt > now ? booking.arrivalAt : now;
  const newRun = {runId: randomUUID(), isCheckoutProcessed: false};
  if (stored === undefined) {
    return {...booking, ...checkout, ...newRun, startsAt: earliestStart};
  }

  const hasEnded = stored.checkoutAt <= now;
  const movesLater = checkout.checkoutAt > stored.checkoutAt;
  if (checkout.checkoutAt <= now) {
    // A checkout that is past and stays past is the same checkout: it gets no second run.
    return {
      ...booking,
      ...copyCheckout(stored),
      ...(hasEnded && movesLater ? {} : checkout),
    };
  }

  const remainsStarted =
    !hasEnded && stored.startsAt <= now && booking.arrivalAt <= now;
  return {
    ...booking,
    ...copyCheckout(stored),
    ...checkout,
    // Rule 13: a result for the earlier time must not count as the result of the later one.
    ...(movesLater ? newRun : {}),
    startsAt: remainsStarted ? stored.startsAt : earliestStart,
  };
}

const VISIBLE_COLUMNS = [
  'guestFirstName',
  'arrivalAt',
  'departureAt',
  'lateCheckoutAt',
  'endedAt',
  'status',
  'checkoutAt',
  'checkoutTrigger',
] as const;

/** False when only a sync's bookkeeping changed, which neither the TVs nor the phone show. */
export function hasVisibleChange(
  row: Reservation,
  stored: Reservation | undefined,
): boolean {
  return VISIBLE_COLUMNS.some(
    column => !isDeepStrictEqual(row[column], stored?.[column]),
  );
}
