import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {LinkCodeCard} from '../../../components/tv/LinkCodeCard';
import {ScreenFrame} from '../../../components/tv/ScreenFrame';
import {TvButton} from '../../../components/tv/TvButton';
import {useTvNavigation} from '../../../navigation/tvRoutes';
import type {Theme} from '../../../themes/Theme';
import {useStyles} from '../../../themes/ThemeContext';
import {SetupMailDialog} from './SetupMailDialog';

const STEPS = ['openApp', 'scanCode', 'pickProperty'] as const;

export function SetupScreen(): ReactElement {
  const {t} = useTranslation('tv');
  const styles = useStyles(createStyles);
  const navigation = useTvNavigation();
  const [isMailDialogOpen, setIsMailDialogOpen] = useState(false);
  // Kept here, so that closing the dialog does not lose an address typed with a remote.
  const [email, setEmail] = useState('');
  return (
    <ScreenFrame>
      <View style={styles.content}>
        <View style={styles.instructions}>
          <AppText role="heading" size="display" weight="extraBold">
            {t('setup.title')}
          </AppText>
          <AppText tone="neutral" style={styles.message}>
            {t('setup.message')}
          </AppText>
          {STEPS.map((step, index) => (
            <View key={step} style={styles.step}>
              <View style={styles.stepNumber}>
                <AppText size="small" weight="bold">
                  {index + 1}
                </AppText>
              </View>
              <AppText>{t(`setup.steps.${step}`)}</AppText>
            </View>
          ))}
          <View style={styles.actions}>
            <TvButton
              icon="email"
              label={t('setupMail.title')}
              hasPreferredFocus
              onPress={() => setIsMailDialogOpen(true)}
            />
            <TvButton
              icon="replay"
              label={t('setup.replay')}
              onPress={() => navigation.replace('Demo')}
            />
          </View>
        </View>
        <LinkCodeCard />
      </View>
      {isMailDialogOpen && (
        <SetupMailDialog
          email={email}
          onChangeEmail={setEmail}
          onClose={() => setIsMailDialogOpen(false)}
        />
      )}
    </ScreenFrame>
  );
}

const createStyles = ({colors, radii, spacing}: Theme) =>
  StyleSheet.create({
    content: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xxl,
    },
    instructions: {flex: 1, gap: spacing.md},
    message: {marginBottom: spacing.sm},
    step: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    stepNumber: {
      width: 30,
      height: 30,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      backgroundColor: colors.surface.raised,
    },
    actions: {flexDirection: 'row', gap: spacing.lg, marginTop: spacing.lg},
  });
