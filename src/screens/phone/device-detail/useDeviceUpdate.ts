import {updateDevice, type UpdateDeviceData} from '../../../api/generated';
import {useCommand} from '../../../hooks/phone/useCommand';
import {useToast} from '../../../hooks/phone/usePhoneRuntime';

type DeviceChanges = UpdateDeviceData['body'];

/** Returns a function that saves `changes` and then shows `successMessage`. */
export function useDeviceUpdate(
  deviceId: string,
): (changes: DeviceChanges, successMessage: string) => Promise<void> {
  const showToast = useToast();
  const update = useCommand((client, body: DeviceChanges) =>
    updateDevice({client, path: {id: deviceId}, body}),
  );
  return async (changes, successMessage) => {
    await update.mutateAsync(changes);
    showToast(successMessage);
  };
}
