// The server's side of the checkout rules, written without any of the TV's code.

export interface LogEntry {
  id: string;
  source:
    'guestNow' | 'hostNow' | 'guestScheduled' | 'guestResumed' | 'extension';
  requestedAtMs: number;
  checkoutAtMs: number;
}

export interface Booking {
  id: string;
  runId: string;
  arrivalAtMs: number;
  departureAtMs: number;
  log: LogEntry[];
}

export interface Period {
  booking: Booking;
  arrivalAtMs: number;
  checkoutAtMs: number;
  trigger: 'schedule' | 'guest' | 'host';
}

/** Rule 7. */
export function getCheckout({departureAtMs, log}: Booking) {
  let immediate: LogEntry | undefined;
  let scheduled: LogEntry | undefined;
  for (const entry of [...log].sort(
    (a, b) => a.requestedAtMs - b.requestedAtMs,
  )) {
    if (entry.source === 'guestResumed') {
      immediate = scheduled = undefined;
    } else if (entry.source === 'guestScheduled') {
      scheduled = entry;
    } else if (entry.source !== 'extension') {
      immediate ??= entry;
    } else if (scheduled && scheduled.checkoutAtMs > entry.requestedAtMs) {
      scheduled = undefined;
    }
  }
  let checkout: Pick<Period, 'checkoutAtMs' | 'trigger'> = {
    checkoutAtMs: departureAtMs,
    trigger: 'schedule',
  };
  for (const entry of [immediate, scheduled]) {
    if (entry && entry.checkoutAtMs < checkout.checkoutAtMs) {
      const trigger = entry.source === 'hostNow' ? 'host' : 'guest';
      checkout = {checkoutAtMs: entry.checkoutAtMs, trigger};
    }
  }
  return checkout;
}

/** Rule 5. A booking of which nothing remains arrives at its own checkout. */
export function listPeriods(bookings: Booking[]): Period[] {
  let occupiedUntilMs = -Infinity;
  return [...bookings]
    .sort((a, b) => a.arrivalAtMs - b.arrivalAtMs)
    .map(booking => {
      const checkout = getCheckout(booking);
      const arrivalAtMs = Math.min(
        Math.max(booking.arrivalAtMs, occupiedUntilMs),
        checkout.checkoutAtMs,
      );
      if (arrivalAtMs < checkout.checkoutAtMs) {
        occupiedUntilMs = checkout.checkoutAtMs;
      }
      return {booking, arrivalAtMs, ...checkout};
    })
    .sort((a, b) => a.checkoutAtMs - b.checkoutAtMs);
}

export const hasDuration = (period: Period) =>
  period.arrivalAtMs < period.checkoutAtMs;

export const findPeriodInProgress = (periods: Period[]) =>
  periods.find(
    period =>
      period.arrivalAtMs <= Date.now() && Date.now() < period.checkoutAtMs,
  );
