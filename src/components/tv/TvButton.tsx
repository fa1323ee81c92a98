import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Theme} from '../../themes/Theme';
import {useStyles, useTheme} from '../../themes/ThemeContext';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {Focusable, type FocusableProps} from './Focusable';
import {getFocusColors} from './focusColors';

interface TvButtonProps extends Pick<
  FocusableProps,
  'label' | 'hasPreferredFocus' | 'style'
> {
  icon?: IconName;
  onPress(): void;
}

export function TvButton({
  icon,
  ...focusableProps
}: TvButtonProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  return (
    <Focusable {...focusableProps} focusScale={1.05}>
      {isFocused => {
        const {fill, text} = getFocusColors(theme, isFocused);
        return (
          <View style={[styles.button, {backgroundColor: fill}]}>
            {icon && <Icon name={icon} color={text} />}
            <AppText
              weight="semiBold"
              numberOfLines={1}
              style={[styles.label, {color: text}]}>
              {focusableProps.label}
            </AppText>
          </View>
        );
      }}
    </Focusable>
  );
}

const createStyles = ({colors, radii, spacing}: Theme) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      height: 44,
      paddingHorizontal: spacing.xl - spacing.xs,
      borderRadius: radii.full,
      borderWidth: 1,
      borderColor: colors.ui.border,
    },
    label: {flexShrink: 1},
  });
