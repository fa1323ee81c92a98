import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import type {Theme} from '../../themes/Theme';
import {useStyles, useTheme} from '../../themes/ThemeContext';
import {Icon, type IconName} from '../Icon';
import {getControlStyle} from './Field';
import {TOUCH_TARGET_DP} from './metrics';

export interface TextBoxProps extends TextInputProps {
  icon?: IconName;
  trailing?: ReactNode;
  hasError?: boolean;
}

/** A text input in its box, without a label. */
export function TextBox({
  icon,
  trailing,
  hasError,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextBoxProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, getControlStyle(theme, {isFocused, hasError})]}>
      {icon && <Icon name={icon} tone="neutral" />}
      <TextInput
        placeholderTextColor={theme.colors.text.placeholder}
        selectionColor={theme.colors.accent.primary}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multilineInput,
          style,
        ]}
      />
      {trailing}
    </View>
  );
}

const createStyles = ({colors, fonts, fontSizes, spacing}: Theme) =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingLeft: spacing.md + 2,
      paddingRight: spacing.xs,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: TOUCH_TARGET_DP,
      paddingVertical: spacing.md,
      paddingHorizontal: 0,
      color: colors.text.primary,
      fontFamily: fonts.regular,
      fontSize: fontSizes.body,
      // The box's border shows the focus.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multilineInput: {
      minHeight: 120,
      marginRight: spacing.sm,
      // The character counter is below the text.
      marginBottom: spacing.xl + spacing.xs,
      paddingBottom: 0,
      textAlignVertical: 'top',
    },
  });
