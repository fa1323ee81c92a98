import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import type {Theme} from '../../../themes/Theme';
import {useStyles} from '../../../themes/ThemeContext';

interface EmailFieldProps {
  value: string;
  error: string | null;
  onChangeText(value: string): void;
  onSubmit(): void;
}

export function EmailField({
  value,
  error,
  onChangeText,
  onSubmit,
}: EmailFieldProps): ReactElement {
  const {t} = useTranslation('tv');
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <>
      <AppText size="small" weight="medium" tone="neutral">
        {t('setupMail.field')}
      </AppText>
      <TextInput
        aria-label={t('setupMail.field')}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        // Keeps the focus in the field, for a correction after a failure.
        submitBehavior="submit"
        value={value}
        style={[styles.input, isFocused && styles.focusedInput]}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {error !== null && (
        <View role="alert" aria-live="polite" style={styles.error}>
          <Icon name="alert-circle" size={18} tone="error" />
          <AppText size="small" tone="error" style={styles.errorText}>
            {error}
          </AppText>
        </View>
      )}
    </>
  );
}

const createStyles = ({colors, fonts, fontSizes, radii, spacing}: Theme) =>
  StyleSheet.create({
    input: {
      height: 48,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.md,
      borderWidth: 3,
      borderColor: 'transparent',
      backgroundColor: colors.surface.raised,
      color: colors.text.primary,
      fontFamily: fonts.medium,
      fontSize: fontSizes.subtitle,
    },
    focusedInput: {borderColor: colors.focus.fill},
    error: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    errorText: {flex: 1},
  });
