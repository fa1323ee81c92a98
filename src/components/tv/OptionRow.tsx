import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Theme} from '../../themes/Theme';
import {useStyles, useTheme} from '../../themes/ThemeContext';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {Focusable, type FocusableProps} from './Focusable';
import {getFocusColors} from './focusColors';

/** The height of a row without a description. */
export const OPTION_ROW_HEIGHT_DP = 44;

export interface OptionRowProps extends Omit<
  FocusableProps,
  'children' | 'focusScale'
> {
  icon?: IconName;
  /** A second line. */
  description?: string;
  /** A short text at the end of the row. */
  detail?: string;
}

/** A full-width choice: a button, a radio button or a switch, by `role`. */
export function OptionRow({
  icon,
  description,
  detail,
  ...focusableProps
}: OptionRowProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const {label, role, isChecked = false} = focusableProps;
  return (
    <Focusable {...focusableProps} focusScale={1.03}>
      {isFocused => {
        const {fill, text, secondaryText} = getFocusColors(theme, isFocused);
        const isSelectedRadio = role === 'radio' && isChecked;
        return (
          <View
            style={[
              styles.row,
              {backgroundColor: fill},
              isSelectedRadio && !isFocused && styles.selectedRow,
            ]}>
            {icon && <Icon name={icon} size={22} color={text} />}
            <View style={styles.texts}>
              <AppText
                weight="semiBold"
                numberOfLines={1}
                style={{color: text}}>
                {label}
              </AppText>
              {description && (
                <AppText size="small" style={{color: secondaryText}}>
                  {description}
                </AppText>
              )}
            </View>
            {detail && (
              <AppText
                size="small"
                weight="medium"
                style={{color: secondaryText}}>
                {detail}
              </AppText>
            )}
            {isSelectedRadio && <Icon name="check" color={text} />}
            {role === 'switch' && (
              <View style={[styles.track, isChecked && styles.checkedTrack]}>
                <View style={styles.thumb} />
              </View>
            )}
          </View>
        );
      }}
    </Focusable>
  );
}

const createStyles = ({colors, radii, spacing}: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: OPTION_ROW_HEIGHT_DP,
      paddingVertical: spacing.sm,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.md,
    },
    selectedRow: {backgroundColor: colors.accent.button},
    texts: {flex: 1},
    track: {
      width: 44,
      padding: 3,
      borderRadius: radii.full,
      backgroundColor: colors.focus.secondaryText,
    },
    checkedTrack: {
      alignItems: 'flex-end',
      backgroundColor: colors.accent.button,
    },
    thumb: {
      width: 20,
      height: 20,
      borderRadius: radii.full,
      backgroundColor: colors.text.onAccent,
    },
  });
