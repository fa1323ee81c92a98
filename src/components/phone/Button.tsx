import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import type {Theme, ThemeColors} from '../../themes/Theme';
import {useStyles, useTheme} from '../../themes/ThemeContext';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {CONTROL_HEIGHT_DP, TOUCH_TARGET_DP} from './metrics';
import {Spinner} from './Spinner';

type ButtonVariant = 'primary' | 'secondary' | 'selected' | 'text' | 'danger';

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  /** Shows only the icon; a screen reader still says the label. */
  isLabelHidden?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Paper's own button cuts a long label to one line; this one wraps. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLabelHidden = false,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles(createStyles);
  const color = getLabelColor(variant, useTheme().colors);
  return (
    <TouchableRipple
      accessibilityRole="button"
      accessibilityLabel={label}
      aria-busy={isLoading}
      borderless
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        isDisabled && styles.disabled,
        style,
      ]}>
      <View style={[styles.content, isCompact && styles.compactContent]}>
        {isLoading && <Spinner color={color} />}
        {icon && !isLoading && <Icon name={icon} color={color} />}
        {!isLabelHidden && (
          <AppText
            size={isCompact ? 'small' : 'body'}
            weight="semiBold"
            isCentered
            style={[styles.label, {color}]}>
            {label}
          </AppText>
        )}
      </View>
    </TouchableRipple>
  );
}

function getLabelColor(variant: ButtonVariant, colors: ThemeColors): string {
  return {
    primary: colors.text.onAccent,
    secondary: colors.text.primary,
    selected: colors.tones.accent.text,
    text: colors.tones.accent.text,
    danger: colors.tones.error.text,
  }[variant];
}

const createStyles = ({isDark, colors, spacing, radii}: Theme) =>
  StyleSheet.create({
    button: {justifyContent: 'center', borderRadius: radii.lg},
    primary: {backgroundColor: colors.accent.button},
    secondary: {
      // A gray fill reads as disabled on a light background.
      backgroundColor: isDark ? colors.surface.raised : colors.surface.card,
      borderColor: colors.tones.neutral.border,
      borderWidth: 1,
    },
    selected: {
      backgroundColor: colors.tones.accent.fill,
      borderColor: colors.tones.accent.text,
      borderWidth: 1,
    },
    text: {},
    danger: {
      backgroundColor: colors.tones.error.fill,
      borderColor: colors.tones.error.border,
      borderWidth: 1,
    },
    disabled: {opacity: 0.5},
    content: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      minHeight: CONTROL_HEIGHT_DP,
      paddingVertical: spacing.sm,
      paddingHorizontal: spacing.xl,
    },
    compactContent: {
      gap: spacing.sm - 2,
      minHeight: TOUCH_TARGET_DP,
      paddingHorizontal: spacing.md + 2,
    },
    label: {flexShrink: 1},
  });
