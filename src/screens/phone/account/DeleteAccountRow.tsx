import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {deleteAccount} from '../../../api/generated';
import {ConfirmDialog} from '../../../components/phone/ConfirmDialog';
import {ListRow} from '../../../components/phone/ListRow';
import {usePhoneRuntime, useToast} from '../../../hooks/phone/usePhoneRuntime';

export function DeleteAccountRow({email}: {email: string}): ReactElement {
  const {t} = useTranslation('host');
  const {client, sessionStore} = usePhoneRuntime();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon="delete-outline"
        tone="error"
        title={t('account.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          icon="delete-outline"
          title={t('account.deleteTitle')}
          message={t('account.deleteMessage', {email})}
          confirmLabel={t('account.deleteConfirm')}
          isDestructive
          onConfirm={async () => {
            await deleteAccount({client});
            showToast(t('account.deleted'));
            await sessionStore.getState().endSession('signedOut');
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
