import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {signOut} from '../../../api/generated';
import {ConfirmDialog} from '../../../components/phone/ConfirmDialog';
import {ListRow} from '../../../components/phone/ListRow';
import {usePhoneRuntime} from '../../../hooks/phone/usePhoneRuntime';

export function SignOutRow(): ReactElement {
  const {t} = useTranslation('host');
  const {client, sessionStore} = usePhoneRuntime();
  const [isConfirming, setIsConfirming] = useState(false);

  const endSession = async (): Promise<void> => {
    // The token's only copy leaves the phone, also when the server cannot be told.
    await signOut({client}).catch(() => {});
    await sessionStore.getState().endSession('signedOut');
  };

  return (
    <>
      <ListRow
        icon="logout"
        title={t('account.signOut')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          icon="logout"
          title={t('account.signOutTitle')}
          message={t('account.signOutMessage')}
          confirmLabel={t('account.signOut')}
          onConfirm={endSession}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
