import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Device} from '../../../api/generated';
import {zUpdateDeviceBody} from '../../../api/generated/zod.gen';
import {FormSheet} from '../../../components/phone/FormSheet';
import {TextField} from '../../../components/phone/TextField';
import {useZodForm} from '../../../hooks/phone/useZodForm';
import {useDeviceUpdate} from './useDeviceUpdate';

const MAX_ROOM_LABEL_LENGTH = zUpdateDeviceBody.shape.roomLabel
  .unwrap()
  .unwrap().maxLength;

export function RenameSheet({
  device,
  onClose,
}: {
  device: Device;
  onClose(): void;
}): ReactElement {
  const {t} = useTranslation('host');
  const saveDevice = useDeviceUpdate(device.id);
  const form = useZodForm({
    initialValues: {roomLabel: device.roomLabel ?? ''},
    schema: zUpdateDeviceBody,
    toRequest: ({roomLabel}) => ({roomLabel: roomLabel.trim() || null}),
    onSubmit: changes => saveDevice(changes, t('device.renamed')).then(onClose),
  });
  return (
    <FormSheet title={t('device.rename')} form={form} onClose={onClose}>
      <TextField
        name="roomLabel"
        label={t('device.roomLabel')}
        hint={t('device.roomLabelHint')}
        counterLimit={MAX_ROOM_LABEL_LENGTH ?? undefined}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
