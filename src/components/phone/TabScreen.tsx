import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {Theme} from '../../themes/Theme';
import {useStyles} from '../../themes/ThemeContext';
import {AppText} from '../AppText';
import {Button, type ButtonProps} from './Button';
import {TOUCH_TARGET_DP} from './metrics';
import {ScreenFrame} from './ScreenFrame';

/** Below this width, at normal text size, the action's label does not fit beside the title. */
const MIN_LABELED_ACTION_WIDTH_DP = 360;

interface TabScreenProps {
  title: string;
  action?: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>;
  /** A list or a scroll view; it fills the screen below the title. */
  children: ReactNode;
}

/** The first screen of a tab. */
export function TabScreen({
  title,
  action,
  children,
}: TabScreenProps): ReactElement {
  const styles = useStyles(createStyles);
  const {width, fontScale} = useWindowDimensions();
  return (
    <ScreenFrame>
      <View style={styles.header}>
        <AppText
          accessibilityRole="header"
          size="heading"
          weight="extraBold"
          style={styles.title}>
          {title}
        </AppText>
        {action && (
          <Button
            {...action}
            isCompact
            isLabelHidden={width / fontScale < MIN_LABELED_ACTION_WIDTH_DP}
            style={styles.action}
          />
        )}
      </View>
      {children}
    </ScreenFrame>
  );
}

const createStyles = ({spacing, radii}: Theme) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      alignContent: 'center',
      gap: spacing.sm,
      minHeight: TOUCH_TARGET_DP + 2 * spacing.md,
      paddingVertical: spacing.md,
      paddingHorizontal: spacing.lg,
    },
    title: {flexShrink: 1},
    action: {borderRadius: radii.full},
  });
