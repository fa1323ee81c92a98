import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {IconBadge} from '../../../components/IconBadge';
import type {Theme} from '../../../themes/Theme';
import {useStyles} from '../../../themes/ThemeContext';

export const PIN_LENGTH = 4;

interface PinPromptProps {
  digitCount: number;
  /** Null before the first wrong entry. */
  remainingAttemptCount: number | null;
}

export function PinPrompt({
  digitCount,
  remainingAttemptCount,
}: PinPromptProps): ReactElement {
  const {t} = useTranslation('tv');
  const styles = useStyles(createStyles);
  return (
    <View style={styles.prompt}>
      <IconBadge name="lock" size={64} />
      <AppText role="heading" size="heading" weight="bold" isCentered>
        {t('pin.title')}
      </AppText>
      <View
        role="img"
        aria-label={t('pin.progress', {digitCount, totalCount: PIN_LENGTH})}
        style={styles.dots}>
        {Array.from({length: PIN_LENGTH}, (_, index) => (
          <View
            key={index}
            style={[styles.dot, index < digitCount && styles.filledDot]}
          />
        ))}
      </View>
      <View aria-live="polite" style={styles.message}>
        {remainingAttemptCount === null ? (
          <AppText tone="neutral" isCentered>
            {t('pin.hint')}
          </AppText>
        ) : (
          <>
            <Icon name="alert-circle" tone="error" />
            <AppText tone="error">
              {t('pin.rejected', {count: remainingAttemptCount})}
            </AppText>
          </>
        )}
      </View>
    </View>
  );
}

const createStyles = ({colors, radii, spacing}: Theme) =>
  StyleSheet.create({
    prompt: {width: 380, alignItems: 'center', gap: spacing.lg},
    dots: {flexDirection: 'row', gap: spacing.lg},
    dot: {
      width: 20,
      height: 20,
      borderRadius: radii.full,
      borderWidth: 2,
      borderColor: colors.text.secondary,
    },
    filledDot: {
      borderColor: colors.text.primary,
      backgroundColor: colors.text.primary,
    },
    message: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      marginTop: spacing.xs,
    },
  });
