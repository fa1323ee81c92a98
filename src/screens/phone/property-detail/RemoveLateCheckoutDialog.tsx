import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {removeLateCheckout, type Reservation} from '../../../api/generated';
import {ConfirmDialog} from '../../../components/phone/ConfirmDialog';
import {useCommand} from '../../../hooks/phone/useCommand';
import {useToast} from '../../../hooks/phone/usePhoneRuntime';

interface RemoveLateCheckoutDialogProps {
  stay: Reservation;
  onRemoved(): void;
  onClose(): void;
}

export function RemoveLateCheckoutDialog({
  stay,
  onRemoved,
  onClose,
}: RemoveLateCheckoutDialogProps): ReactElement {
  const {t} = useTranslation('host');
  const showToast = useToast();
  const remove = useCommand(client =>
    removeLateCheckout({client, path: {id: stay.id}}),
  );
  return (
    <ConfirmDialog
      icon="clock-remove-outline"
      title={t('lateCheckout.removeTitle')}
      message={t('lateCheckout.removeMessage')}
      confirmLabel={t('lateCheckout.removeConfirm')}
      isDestructive
      errorMessages={{wouldEndCurrentStay: t('lateCheckout.cannotRemove')}}
      onConfirm={async () => {
        await remove.mutateAsync();
        showToast(t('lateCheckout.removed'));
        onRemoved();
      }}
      onClose={onClose}
    />
  );
}
