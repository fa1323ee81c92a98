import {isDeepStrictEqual} from 'node:util';
import type {ReservationInput} from '../reservations/derive-reservation';
import type {Reservation} from '../reservations/reservation.entity';
import {isSignedOut, matchStays, type StayMatchInput} from './match-stays';
import {planMissingStay} from './plan-missing-stay';
import {planReportedStay} from './plan-reported-stay';

const COMPARED_COLUMNS = [
  'externalId',
  'guestFirstName',
  'sourceArrival',
  'sourceDeparture',
  'arrivalAt',
  'departureAt',
  'endedAt',
  'missingSince',
  'missingSyncCount',
] as const;

interface StayComparison extends StayMatchInput {
  /** False when an unreadable record could be one of the stays that seem to be missing. */
  isComplete: boolean;
}

/** Compares one property's stays with its source, and returns only those to create or change. */
export function planStayChanges(
  comparison: StayComparison,
): ReservationInput[] {
  const {property, storedStays, sourceStays, isComplete, now} = comparison;
  const {matches, missingStays} = matchStays(comparison);
  const storedById = new Map(storedStays.map(stay => [stay.id, stay]));
  const findStored = ({id}: ReservationInput): Reservation | undefined =>
    id === undefined ? undefined : storedById.get(id);

  const reported = sourceStays.flatMap(source =>
    planReportedStay(source, matches.get(source), property, now),
  );
  const activeStays = reported.filter(
    stay =>
      stay.endedAt === null &&
      stay.departureAt > now &&
      !isSignedOut(findStored(stay), now),
  );
  const missing = isComplete
    ? missingStays.map(stay => planMissingStay(stay, activeStays, now))
    : [];
  return [...reported, ...missing].filter(stay =>
    isChanged(stay, findStored(stay)),
  );
}

function isChanged(
  planned: ReservationInput,
  stored: Reservation | undefined,
): boolean {
  return (
    stored === undefined ||
    COMPARED_COLUMNS.some(
      column => !isDeepStrictEqual(planned[column], stored[column]),
    )
  );
}
