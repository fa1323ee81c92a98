import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  signOutProperty,
  type PropertyDetail,
  type Reservation,
} from '../../../api/generated';
import {ConfirmDialog} from '../../../components/phone/ConfirmDialog';
import {useCommand} from '../../../hooks/phone/useCommand';
import {useToast} from '../../../hooks/phone/usePhoneRuntime';
import {getPropertyTitle} from '../../../services/phone/DisplayNames';

interface SignOutDialogProps {
  property: PropertyDetail;
  /** Null between stays. */
  stay: Reservation | null;
  onClose(): void;
}

export function SignOutDialog({
  property,
  stay,
  onClose,
}: SignOutDialogProps): ReactElement {
  const {t} = useTranslation('host');
  const showToast = useToast();
  const signOut = useCommand(client =>
    signOutProperty({
      client,
      path: {id: property.id},
      body: {reservationId: stay?.id ?? null},
    }),
  );
  const titleWithoutName = t(
    stay ? 'signOutNow.titleGuest' : 'signOutNow.titleVacant',
  );

  return (
    <ConfirmDialog
      icon="logout"
      title={
        stay?.guestFirstName
          ? t('signOutNow.titleNamed', {name: stay.guestFirstName})
          : titleWithoutName
      }
      message={t('signOutNow.message', {
        count: property.devices.filter(device => device.guestMode).length,
        property: getPropertyTitle(property),
      })}
      confirmLabel={t('signOutNow.confirm')}
      isDestructive
      onConfirm={async () => {
        await signOut.mutateAsync();
        showToast(t('signOutNow.done'));
      }}
      onClose={onClose}
    />
  );
}
