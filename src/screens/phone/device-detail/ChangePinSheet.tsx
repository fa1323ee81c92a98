import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Device} from '../../../api/generated';
import {zUpdateDeviceBody} from '../../../api/generated/zod.gen';
import {FormSheet} from '../../../components/phone/FormSheet';
import {PinField} from '../../../components/phone/PinField';
import {useDependencies} from '../../../hooks/phone/usePhoneRuntime';
import {useZodForm} from '../../../hooks/phone/useZodForm';
import {generateAdminPin} from '../../../services/phone/AdminPin';
import {useDeviceUpdate} from './useDeviceUpdate';

export function ChangePinSheet({
  device,
  onClose,
}: {
  device: Device;
  onClose(): void;
}): ReactElement {
  const {t} = useTranslation('host');
  const {getRandomBytes} = useDependencies();
  const saveDevice = useDeviceUpdate(device.id);
  const [adminPin] = useState(() => generateAdminPin(getRandomBytes));
  const form = useZodForm({
    initialValues: {adminPin},
    schema: zUpdateDeviceBody,
    toRequest: values => values,
    onSubmit: changes =>
      saveDevice(changes, t('device.pinChanged')).then(onClose),
  });
  return (
    <FormSheet title={t('device.changePin')} form={form} onClose={onClose}>
      <PinField hint={t('device.pinHint')} />
    </FormSheet>
  );
}
