import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getApiError} from '../../../api/apiErrors';
import {zSetupMailRequest} from '../../../api/generated/zod.gen';
import {DialogCard} from '../../../components/tv/DialogCard';
import {TvButton} from '../../../components/tv/TvButton';
import {SCREEN_MARGIN_Y_DP} from '../../../components/tv/tvConstants';
import {TvModal} from '../../../components/tv/TvModal';
import {useTvRuntime} from '../../../hooks/tv/TvContext';
import {useCommand} from '../../../hooks/tv/useCommand';
import {EmailField} from './EmailField';

type MailFailure = 'invalidInput' | 'rateLimited' | 'unreachable';

interface SetupMailDialogProps {
  email: string;
  onChangeEmail(email: string): void;
  onClose(): void;
}

export function SetupMailDialog({
  email,
  onChangeEmail,
  onClose,
}: SetupMailDialogProps): ReactElement {
  const {t} = useTranslation('tv');
  const runtime = useTvRuntime();
  const runCommand = useCommand();
  const [status, setStatus] = useState<'editing' | 'sending' | 'sent'>(
    'editing',
  );
  const [failure, setFailure] = useState<MailFailure | null>(null);

  async function sendMail(): Promise<void> {
    const request = zSetupMailRequest.safeParse({email: email.trim()});
    if (!request.success) {
      setFailure('invalidInput');
      return;
    }
    setFailure(null);
    setStatus('sending');
    try {
      await runtime.requestSetupMail(request.data.email);
      setStatus('sent');
    } catch (error) {
      setFailure(getMailFailure(error));
      setStatus('editing');
    }
  }

  return (
    <TvModal onRequestClose={onClose}>
      {status === 'sent' ? (
        <DialogCard
          key="sent"
          icon="email-check"
          tone="success"
          title={t('setupMail.sentTitle')}
          message={t('setupMail.sentMessage', {email: email.trim()})}
          actions={
            <TvButton label={t('close')} hasPreferredFocus onPress={onClose} />
          }
        />
      ) : (
        <DialogCard
          title={t('setupMail.title')}
          message={t('setupMail.message')}
          style={styles.form}
          actions={
            <>
              <TvButton label={t('cancel')} onPress={onClose} />
              <TvButton
                icon="send"
                label={t(
                  status === 'sending' ? 'setupMail.sending' : 'setupMail.send',
                )}
                onPress={() => runCommand(sendMail)}
              />
            </>
          }>
          <EmailField
            value={email}
            error={failure && t(`setupMail.failures.${failure}`)}
            onChangeText={onChangeEmail}
            onSubmit={() => runCommand(sendMail)}
          />
        </DialogCard>
      )}
    </TvModal>
  );
}

function getMailFailure(error: unknown): MailFailure {
  const code = getApiError(error)?.code;
  return code === 'invalidInput' || code === 'rateLimited'
    ? code
    : 'unreachable';
}

const styles = StyleSheet.create({
  // The TV's keyboard covers the lower half of the screen.
  form: {position: 'absolute', top: SCREEN_MARGIN_Y_DP},
});
