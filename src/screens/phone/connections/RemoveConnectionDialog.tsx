import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {deleteConnection, type Connection} from '../../../api/generated';
import {ConfirmDialog} from '../../../components/phone/ConfirmDialog';
import {useCommand} from '../../../hooks/phone/useCommand';
import {useToast} from '../../../hooks/phone/usePhoneRuntime';
import type {PhoneNavigation} from '../../../navigation/PhoneRoutes';

export function RemoveConnectionDialog({
  connection,
  onClose,
}: {
  connection: Connection;
  onClose(): void;
}): ReactElement {
  const {t} = useTranslation('setup');
  const navigation = useNavigation<PhoneNavigation>();
  const showToast = useToast();
  const remove = useCommand(async client => {
    await deleteConnection({client, path: {id: connection.id}});
    showToast(t('remove.done'));
    // The previous screen may show one of the deleted properties.
    navigation.navigate('Tabs', {screen: 'Connections'}, {pop: true});
  });
  const consequences = [
    connection.propertyCount > 0 &&
      t('remove.properties', {count: connection.propertyCount}),
    connection.deviceCount > 0 &&
      t('remove.devices', {count: connection.deviceCount}),
    t('remove.sourceUnchanged'),
  ];
  return (
    <ConfirmDialog
      icon="trash-can-outline"
      title={t('remove.title', {name: connection.name})}
      message={consequences.filter(Boolean).join(' ')}
      confirmLabel={t('remove.confirm')}
      isDestructive
      onConfirm={() => remove.mutateAsync()}
      onClose={onClose}
    />
  );
}
