import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {isTransientError} from '../../api/apiErrors';
import {AppText} from '../../components/AppText';
import {Logo} from '../../components/Logo';
import {Banner} from '../../components/phone/Banner';
import {ScreenFrame} from '../../components/phone/ScreenFrame';
import {Spinner} from '../../components/phone/Spinner';
import {useErrorMessage} from '../../hooks/phone/useErrorMessage';
import {usePhoneRuntime} from '../../hooks/phone/usePhoneRuntime';
import {
  useSignInVerification,
  type SignInVerification,
} from '../../hooks/phone/useSignInVerification';
import type {Theme} from '../../themes/Theme';
import {useStyles} from '../../themes/ThemeContext';
import {EmailForm} from './sign-in/EmailForm';
import {MailSentNotice} from './sign-in/MailSentNotice';

export function SignInScreen(): ReactElement {
  const {t} = useTranslation('host');
  const styles = useStyles(createStyles);
  const verification = useSignInVerification();
  const [email, setEmail] = useState('');
  const [isMailSent, setIsMailSent] = useState(false);

  if (verification.isPending) {
    return (
      <ScreenFrame>
        <View style={[styles.content, styles.progress]}>
          <Logo size={64} />
          <Spinner />
          <AppText tone="neutral">{t('signIn.verifying')}</AppText>
        </View>
      </ScreenFrame>
    );
  }

  const banner = <SignInBanner verification={verification} />;
  return (
    <ScreenFrame>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {isMailSent ? (
          <MailSentNotice
            email={email}
            banner={banner}
            onResent={verification.reset}
            onChangeEmail={() => setIsMailSent(false)}
          />
        ) : (
          <>
            <Logo size={64} />
            <View style={styles.texts}>
              <AppText
                accessibilityRole="header"
                size="heading"
                weight="extraBold">
                {t('signIn.headline')}
              </AppText>
              <AppText tone="neutral">{t('signIn.introduction')}</AppText>
            </View>
            {banner}
            <EmailForm
              initialEmail={email}
              onSent={sentEmail => {
                verification.reset();
                setEmail(sentEmail);
                setIsMailSent(true);
              }}
            />
          </>
        )}
      </ScrollView>
    </ScreenFrame>
  );
}

/** Says why the host is asked to sign in, when there is a particular reason. */
function SignInBanner({
  verification,
}: {
  verification: SignInVerification;
}): ReactElement | null {
  const {t} = useTranslation('host');
  const getErrorMessage = useErrorMessage();
  const {sessionStore, linkStore} = usePhoneRuntime();
  const hasExpired = useStore(sessionStore, state => state.hasExpired);
  const isLinkingTv = useStore(
    linkStore,
    state => state.screenLink?.type === 'link',
  );

  if (verification.isError) {
    const retryAction = {
      label: t('actions.tryAgain'),
      onPress: () => verification.mutate(verification.variables),
    };
    return (
      <Banner
        tone="error"
        message={getErrorMessage(verification.error)}
        action={isTransientError(verification.error) ? retryAction : undefined}
      />
    );
  }
  if (isLinkingTv) {
    return (
      <Banner
        tone="accent"
        icon="television"
        message={t('signIn.linkPending')}
      />
    );
  }
  return hasExpired ? (
    <Banner tone="accent" message={t('errors.unauthorized')} />
  ) : null;
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    content: {
      flexGrow: 1,
      justifyContent: 'center',
      gap: spacing.xl,
      padding: spacing.xl,
      paddingBottom: spacing.xxxl,
    },
    progress: {alignItems: 'center'},
    texts: {gap: spacing.md},
  });
