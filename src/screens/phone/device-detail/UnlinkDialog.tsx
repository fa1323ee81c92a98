import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  unlinkDevice,
  type Device,
  type PropertyDetail,
} from '../../../api/generated';
import {ConfirmDialog} from '../../../components/phone/ConfirmDialog';
import {useCommand} from '../../../hooks/phone/useCommand';
import {useToast} from '../../../hooks/phone/usePhoneRuntime';
import {
  getDeviceName,
  getPropertyTitle,
} from '../../../services/phone/DisplayNames';

interface UnlinkDialogProps {
  device: Device;
  property: PropertyDetail;
  onClose(): void;
}

export function UnlinkDialog({
  device,
  property,
  onClose,
}: UnlinkDialogProps): ReactElement {
  const {t} = useTranslation('host');
  const navigation = useNavigation();
  const showToast = useToast();
  const unlink = useCommand(client =>
    unlinkDevice({client, path: {id: device.id}}),
  );
  return (
    <ConfirmDialog
      icon="link-variant-off"
      title={t('device.unlinkTitle', {name: getDeviceName(device)})}
      message={t('device.unlinkMessage', {
        property: getPropertyTitle(property),
      })}
      confirmLabel={t('device.unlinkConfirm')}
      isDestructive
      onConfirm={async () => {
        await unlink.mutateAsync();
        showToast(t('device.unlinked'));
        navigation.goBack();
      }}
      onClose={onClose}
    />
  );
}
