import {useMutation} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {requestMagicLink} from '../../../api/generated';
import {AppText} from '../../../components/AppText';
import {IconBadge} from '../../../components/IconBadge';
import {Banner} from '../../../components/phone/Banner';
import {Button} from '../../../components/phone/Button';
import {useErrorMessage} from '../../../hooks/phone/useErrorMessage';
import {useApiClient, useToast} from '../../../hooks/phone/usePhoneRuntime';
import type {Theme} from '../../../themes/Theme';
import {useStyles} from '../../../themes/ThemeContext';

interface MailSentNoticeProps {
  email: string;
  banner: ReactNode;
  onResent(): void;
  onChangeEmail(): void;
}

export function MailSentNotice({
  email,
  banner,
  onResent,
  onChangeEmail,
}: MailSentNoticeProps): ReactElement {
  const {t} = useTranslation('host');
  const styles = useStyles(createStyles);
  const client = useApiClient();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const resend = useMutation({
    mutationFn: () => requestMagicLink({client, body: {email}}),
    onSuccess() {
      showToast(t('signIn.resent'));
      onResent();
    },
  });

  return (
    <>
      <IconBadge name="email-check" size={64} />
      <View style={styles.group}>
        <AppText accessibilityRole="header" size="heading" weight="extraBold">
          {t('signIn.sentTitle')}
        </AppText>
        <AppText>{t('signIn.sentMessage', {email})}</AppText>
        <AppText size="small" tone="neutral">
          {t('signIn.sentHint')}
        </AppText>
      </View>
      {resend.isError ? (
        <Banner tone="error" message={getErrorMessage(resend.error)} />
      ) : (
        banner
      )}
      <View style={styles.group}>
        <Button
          label={t('signIn.resend')}
          variant="secondary"
          isLoading={resend.isPending}
          onPress={() => resend.mutate()}
        />
        <Button
          label={t('signIn.changeEmail')}
          variant="text"
          onPress={onChangeEmail}
        />
      </View>
    </>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({group: {gap: spacing.md}});
