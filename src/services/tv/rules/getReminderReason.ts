import type {MissingRight} from '../../../api/generated';
import type {DeviceRights} from '../../../native/tv/DeviceCleaner';
import type {StoredSchedule} from '../../../stores/StoredTvState';
import type {ReminderReason} from '../../../stores/TvViewState';
import {DAY_MS} from '../../../utils/timeUnits';
import type {ClockReading} from './trustedClock';

export const OFFLINE_REMINDER_AFTER_MS = DAY_MS;

export function getReminderReason(
  schedule: StoredSchedule | null,
  rights: DeviceRights,
  clock: ClockReading,
): ReminderReason | null {
  if (!schedule?.property) {
    return 'unlinked';
  }
  if (listMissingRights(rights).length > 0) {
    return 'missingRights';
  }
  if (!clock.isTrusted) {
    return 'untrustedClock';
  }
  return clock.nowMs >= schedule.serverTimeMs + OFFLINE_REMINDER_AFTER_MS
    ? 'offline'
    : null;
}

export function listMissingRights(rights: DeviceRights): MissingRight[] {
  return [
    ...(rights.canClearApps ? [] : (['clearApps'] as const)),
    ...(rights.canRemoveAccounts ? [] : (['removeAccounts'] as const)),
  ];
}
