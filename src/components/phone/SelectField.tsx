import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import type {Theme} from '../../themes/Theme';
import {useStyles, useTheme} from '../../themes/ThemeContext';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {Field, getControlStyle, type FieldProps} from './Field';

interface SelectFieldProps extends FieldProps {
  /** The chosen value as the host reads it, or null. */
  valueLabel: string | null;
  icon?: IconName;
  /** Opens a sheet or a picker. */
  onPress(): void;
}

export function SelectField({
  valueLabel,
  icon = 'chevron-down',
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const {t} = useTranslation('host');
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const text = valueLabel ?? t('fields.choose');
  return (
    <Field {...fieldProps}>
      <TouchableRipple
        accessibilityRole="button"
        accessibilityLabel={`${fieldProps.label}, ${text}`}
        borderless
        onPress={() => {
          // KeyboardAvoidingView ignores a keyboard that is open when it mounts, so it would cover the sheet.
          Keyboard.dismiss();
          onPress();
        }}
        style={[
          styles.box,
          getControlStyle(theme, {hasError: fieldProps.error !== undefined}),
        ]}>
        <View style={styles.content}>
          <AppText
            tone={valueLabel === null ? 'neutral' : undefined}
            style={styles.value}>
            {text}
          </AppText>
          <Icon name={icon} tone="neutral" />
        </View>
      </TouchableRipple>
    </Field>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    box: {justifyContent: 'center'},
    content: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.md,
      paddingHorizontal: spacing.md + 2,
    },
    value: {flex: 1},
  });
