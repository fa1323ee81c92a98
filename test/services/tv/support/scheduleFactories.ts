import {pbkdf2Sync, randomUUID} from 'node:crypto';
import type {SeededSchedule} from '../../../../dev/api/tvRoutes';
import type {
  ClearRequest,
  ScheduleProperty,
  Stay,
} from '../../../../src/api/generated';
import {HOUR_MS} from '../../../../src/utils/timeUnits';

/** Saturday, 20:00 in the property's zone. */
export const START_MS = Date.parse('2027-01-09T20:00:00Z');
export const ADMIN_PIN = '4821';

export const getTimeMs = (hourOffset: number) =>
  START_MS + Math.round(hourOffset * HOUR_MS);

export const getInstant = (hourOffset: number) =>
  new Date(getTimeMs(hourOffset)).toISOString();

/** A stay between two offsets from `START_MS`, in hours. */
export function createStay(
  guestFirstName: string | null,
  arrivalHour: number,
  departureHour: number,
): Stay {
  return {
    id: randomUUID(),
    guestFirstName,
    arrivalAt: getInstant(arrivalHour),
    departureAt: getInstant(departureHour),
    checkoutAt: getInstant(departureHour),
    runId: randomUUID(),
    trigger: 'schedule',
    isReported: false,
  };
}

/** The stay as the server lists it after an extension or a cancellation. */
export function moveDeparture(stay: Stay, departureHour: number): Stay {
  const departureAt = getInstant(departureHour);
  const runId = departureAt > stay.checkoutAt ? randomUUID() : stay.runId;
  return {...stay, departureAt, checkoutAt: departureAt, runId};
}

export function createClearRequest(
  kind: ClearRequest['kind'],
  requestedHour: number,
  runId: string = randomUUID(),
): ClearRequest {
  return {
    id: randomUUID(),
    runId,
    kind,
    requestedAt: getInstant(requestedHour),
  };
}

export function createActivation(stay?: Stay) {
  return {id: randomUUID(), stayId: stay?.id ?? null};
}

export function createProperty(
  changes: Partial<ScheduleProperty> = {},
): ScheduleProperty {
  return {
    id: 'aaaaaaaa-0000-4000-8000-000000000001',
    name: 'Harbour House',
    groupName: null,
    timeZone: 'Europe/Lisbon',
    language: 'en',
    clockFormat: '24h',
    photoId: null,
    wifi: null,
    hostNote: null,
    hiddenPackageNames: [],
    ...changes,
  };
}

export function createPinHash(pin: string) {
  const salt = Buffer.from(`salt of ${pin.length} digits`);
  const iterationCount = 10;
  const hash = pbkdf2Sync(pin, salt, iterationCount, 32, 'sha256');
  return {
    saltHex: salt.toString('hex'),
    iterationCount,
    hashHex: hash.toString('hex'),
  };
}

/** The schedule of a TV that the host links at `START_MS`. */
export function createLinkedSchedule(stays: Stay[]): SeededSchedule {
  const start = getInstant(0);
  return {
    guestMode: true,
    roomLabel: 'Loft',
    adminPinHash: createPinHash(ADMIN_PIN),
    property: createProperty(),
    activation: createActivation(
      stays.find(stay => stay.arrivalAt <= start && start < stay.checkoutAt),
    ),
    stays,
    clearRequests: [],
  };
}
