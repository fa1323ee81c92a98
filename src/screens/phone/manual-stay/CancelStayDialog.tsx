import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  cancelManualStay,
  type PropertyDetail,
  type Reservation,
} from '../../../api/generated';
import {ConfirmDialog} from '../../../components/phone/ConfirmDialog';
import {useCommand} from '../../../hooks/phone/useCommand';
import {useToast} from '../../../hooks/phone/usePhoneRuntime';
import {usePropertyTime} from '../../../hooks/phone/usePropertyTime';
import {getPropertyTitle} from '../../../services/phone/DisplayNames';

interface CancelStayDialogProps {
  property: PropertyDetail;
  stay: Reservation;
  onClose(): void;
}

export function CancelStayDialog({
  property,
  stay,
  onClose,
}: CancelStayDialogProps): ReactElement {
  const {t} = useTranslation('setup');
  const navigation = useNavigation();
  const showToast = useToast();
  const time = usePropertyTime(property.timeZone);
  const hasStarted = Date.parse(stay.arrivalAt) <= time.nowMs;
  const cancel = useCommand(async client => {
    await cancelManualStay({client, path: {id: stay.id}});
    showToast(t('stay.cancelled'));
    navigation.goBack();
  });
  return (
    <ConfirmDialog
      icon="calendar-remove-outline"
      title={
        stay.guestFirstName
          ? t('stay.cancelTitleNamed', {name: stay.guestFirstName})
          : t('stay.cancelTitle')
      }
      message={t(hasStarted ? 'stay.cancelCurrent' : 'stay.cancelUpcoming', {
        property: getPropertyTitle(property),
        arrival: time.formatInlineInstant(stay.arrivalAt),
      })}
      confirmLabel={t('stay.cancel')}
      cancelLabel={t('stay.keep')}
      isDestructive
      onConfirm={() => cancel.mutateAsync()}
      onClose={onClose}
    />
  );
}
