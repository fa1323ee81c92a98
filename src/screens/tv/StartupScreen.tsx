import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Logo} from '../../components/Logo';
import {AdminLogo} from '../../components/tv/AdminLogo';
import {ScreenFrame} from '../../components/tv/ScreenFrame';
import type {Theme} from '../../themes/Theme';
import {useStyles, useTheme} from '../../themes/ThemeContext';

export function StartupScreen(): ReactElement {
  const {t} = useTranslation('tv');
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  return (
    <ScreenFrame logo={<AdminLogo hasPreferredFocus />}>
      <View style={styles.content}>
        <Logo size={88} />
        <AppText role="heading" size="heading" weight="bold">
          {t('startup')}
        </AppText>
        <ActivityIndicator
          aria-label={t('startup')}
          color={colors.tones.accent.text}
        />
      </View>
    </ScreenFrame>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    content: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xl,
    },
  });
