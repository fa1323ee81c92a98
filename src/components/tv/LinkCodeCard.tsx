import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useCountdown} from '../../hooks/tv/useCountdown';
import {useLinkCode, type LinkCodeRequest} from '../../hooks/tv/useLinkCode';
import type {Theme} from '../../themes/Theme';
import {useStyles, useTheme} from '../../themes/ThemeContext';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {IconBadge} from '../IconBadge';
import {QrCode} from './QrCode';
import {TvButton} from './TvButton';

const QR_CODE_SIZE_DP = 204;
const CODE_GROUP_LENGTH = 4;

/** The one-time link code as a QR code and as text, with its countdown. */
export function LinkCodeCard(): ReactElement {
  const {t} = useTranslation('tv');
  const styles = useStyles(createStyles);
  const {request, refreshCode} = useLinkCode();
  return (
    <Card style={styles.card}>
      <AppText weight="semiBold" isCentered>
        {t('linkCode.title')}
      </AppText>
      <View style={styles.content}>
        <LinkCodeContent request={request} />
      </View>
      <TvButton
        icon="refresh"
        label={t(request.status === 'failed' ? 'tryAgain' : 'linkCode.refresh')}
        onPress={refreshCode}
      />
    </Card>
  );
}

function LinkCodeContent({request}: {request: LinkCodeRequest}): ReactElement {
  const {t} = useTranslation('tv');
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const countdown = useCountdown(
    request.status === 'loaded' ? request.linkCode.expiresAtMs : null,
  );

  if (request.status === 'loading') {
    return (
      <ActivityIndicator
        size="large"
        aria-label={t('linkCode.loading')}
        color={colors.tones.accent.text}
      />
    );
  }
  if (request.status === 'failed' || countdown === null) {
    const problem = request.status === 'failed' ? 'unreachable' : 'expired';
    return (
      <>
        <IconBadge
          name={
            problem === 'expired' ? 'timer-sand-complete' : 'cloud-off-outline'
          }
          tone="warning"
          size={64}
        />
        <AppText size="subtitle" weight="semiBold" isCentered>
          {t(`linkCode.${problem}.title`)}
        </AppText>
        <AppText size="small" tone="neutral" isCentered>
          {t(`linkCode.${problem}.message`)}
        </AppText>
      </>
    );
  }
  const {code, url} = request.linkCode;
  return (
    <>
      <QrCode
        value={url}
        label={t('linkCode.qrCode')}
        sizeDp={QR_CODE_SIZE_DP}
      />
      <AppText
        testID="link-code"
        size="title"
        weight="bold"
        style={styles.code}>
        {`${code.slice(0, CODE_GROUP_LENGTH)} ${code.slice(CODE_GROUP_LENGTH)}`}
      </AppText>
      <AppText size="small" tone="neutral" style={styles.countdown}>
        {t('linkCode.expiresIn', {countdown})}
      </AppText>
    </>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    card: {
      width: 280,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.md,
      padding: spacing.lg + spacing.xs,
    },
    content: {
      height: 280,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
    },
    code: {marginTop: spacing.xs, letterSpacing: 4},
    countdown: {marginTop: -spacing.xs, fontVariant: ['tabular-nums']},
  });
