import type {DeviceState} from '../../../api/generated';
import type {StoredTvState} from '../../../stores/StoredTvState';

export function getDeviceState(
  {schedule, record}: StoredTvState,
  isPassRunning: boolean,
): DeviceState {
  if (isPassRunning) {
    return 'checkingOut';
  }
  if (!schedule?.property) {
    return 'unlinked';
  }
  if (!(record.localGuestMode ?? schedule).guestMode) {
    return 'idle';
  }
  if (record.activeStay !== null) {
    return 'occupied';
  }
  if (record.failedItems !== null) {
    return 'error';
  }
  return record.lastPass === null ? 'idle' : 'ready';
}
