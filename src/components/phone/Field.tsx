import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import type {Theme} from '../../themes/Theme';
import {useStyles} from '../../themes/ThemeContext';
import {AppText} from '../AppText';
import {CONTROL_HEIGHT_DP} from './metrics';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

/** The label above a control, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & {children: ReactNode}): ReactElement {
  const styles = useStyles(createStyles);
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      <AppText
        aria-hidden
        size="small"
        weight="semiBold"
        tone="neutral"
        style={styles.text}>
        {label}
      </AppText>
      {children}
      {note ? (
        <AppText
          role={error ? 'alert' : undefined}
          aria-live="polite"
          size="small"
          tone={error ? 'error' : 'neutral'}
          style={styles.text}>
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

/** The box that every control shares. */
export function getControlStyle(
  {colors, radii}: Theme,
  state: {isFocused?: boolean; hasError?: boolean},
): ViewStyle {
  const validColor = state.isFocused
    ? colors.tones.accent.text
    : colors.tones.neutral.border;
  return {
    minHeight: CONTROL_HEIGHT_DP,
    backgroundColor: colors.surface.card,
    borderColor: state.hasError ? colors.tones.error.text : validColor,
    borderWidth: 1.5,
    borderRadius: radii.lg,
  };
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    field: {gap: spacing.sm - 2},
    text: {paddingHorizontal: spacing.xs},
  });
