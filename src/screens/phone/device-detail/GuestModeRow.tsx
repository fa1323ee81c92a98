import {useMutation} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {previewGuestMode, type Device} from '../../../api/generated';
import {ConfirmDialog} from '../../../components/phone/ConfirmDialog';
import {SwitchRow} from '../../../components/phone/SwitchRow';
import {useErrorMessage} from '../../../hooks/phone/useErrorMessage';
import {useApiClient, useToast} from '../../../hooks/phone/usePhoneRuntime';
import {getDeviceName} from '../../../services/phone/DisplayNames';
import {useDeviceUpdate} from './useDeviceUpdate';

export function GuestModeRow({device}: {device: Device}): ReactElement {
  const {t} = useTranslation('host');
  const client = useApiClient();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const saveDevice = useDeviceUpdate(device.id);
  const [isDisabling, setIsDisabling] = useState(false);
  // Rule 15: enabling can clear the TV at once, so the host is told beforehand, from a fresh reply.
  const preview = useMutation({
    mutationFn: async () =>
      (await previewGuestMode({client, path: {id: device.id}})).data,
    onError: error => showToast(getErrorMessage(error), 'error'),
  });
  const name = getDeviceName(device);

  return (
    <>
      <SwitchRow
        icon="account-check-outline"
        title={t('guestMode.title')}
        subtitle={t(device.guestMode ? 'guestMode.on' : 'guestMode.off')}
        value={device.guestMode}
        isDisabled={preview.isPending}
        onChange={isEnabled =>
          isEnabled ? preview.mutate() : setIsDisabling(true)
        }
      />
      {preview.isSuccess && (
        <ConfirmDialog
          icon="account-check-outline"
          title={t('guestMode.enableTitle', {name})}
          message={t(`clearing.${preview.data.when}`)}
          confirmLabel={t('guestMode.enable')}
          isDestructive={preview.data.when === 'now'}
          onConfirm={() =>
            saveDevice({guestMode: true}, t('guestMode.enabled'))
          }
          onClose={preview.reset}
        />
      )}
      {isDisabling && (
        <ConfirmDialog
          icon="account-off-outline"
          title={t('guestMode.disableTitle', {name})}
          message={t('guestMode.disableMessage')}
          confirmLabel={t('guestMode.disable')}
          isDestructive
          onConfirm={() =>
            saveDevice({guestMode: false}, t('guestMode.disabled'))
          }
          onClose={() => setIsDisabling(false)}
        />
      )}
    </>
  );
}
