import {DateTime} from 'luxon';
import type {
  ManualStayInput,
  PropertyDetail,
  Reservation,
} from '../../../api/generated';

export type StayValues = ManualStayInput & {guestFirstName: string};

/** The values of `stay`, as wall-clock times in `zone`. */
export function getStayValues(stay: Reservation, zone: string): StayValues {
  const arrival = DateTime.fromISO(stay.arrivalAt, {zone});
  const departure = DateTime.fromISO(stay.departureAt, {zone});
  return {
    guestFirstName: stay.guestFirstName ?? '',
    arrivalDate: arrival.toISODate()!,
    arrivalTime: toTimeOfDay(arrival),
    departureDate: departure.toISODate()!,
    departureTime: toTimeOfDay(departure),
  };
}

/** One night at the property's usual times, from today or from the day that its present guest leaves. */
export function createStayValues(
  property: PropertyDetail,
  zone: string,
  nowMs: number,
): StayValues {
  const arrivalMs = property.currentStay
    ? Date.parse(property.currentStay.departureAt)
    : nowMs;
  const arrivalDate = DateTime.fromMillis(arrivalMs, {zone}).toISODate()!;
  return {
    guestFirstName: '',
    arrivalDate,
    arrivalTime: property.defaultCheckInTime,
    departureDate: addDays(arrivalDate, 1),
    departureTime: property.defaultCheckoutTime,
  };
}

/** The departure moves only when the new arrival reaches it, and then keeps the number of nights. */
export function moveArrivalDate(
  values: StayValues,
  arrivalDate: string,
): StayValues {
  const departureDate =
    arrivalDate < values.departureDate
      ? values.departureDate
      : addDays(arrivalDate, Math.max(0, countNights(values)));
  return {...values, arrivalDate, departureDate};
}

export function countNights({
  arrivalDate,
  departureDate,
}: ManualStayInput): number {
  return parseDate(departureDate).diff(parseDate(arrivalDate), 'days').days;
}

export function isDepartureAfterArrival(stay: ManualStayInput): boolean {
  return (
    `${stay.departureDate}T${stay.departureTime}` >
    `${stay.arrivalDate}T${stay.arrivalTime}`
  );
}

function addDays(date: string, dayCount: number): string {
  return parseDate(date).plus({days: dayCount}).toISODate()!;
}

function parseDate(date: string): DateTime {
  return DateTime.fromISO(date, {zone: 'UTC'});
}

/** A picker's value has Latin digits, whatever the phone's locale. */
function toTimeOfDay(dateTime: DateTime): string {
  return dateTime.toFormat('HH:mm', {locale: 'en'});
}
