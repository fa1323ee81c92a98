import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Theme} from '../../themes/Theme';
import {useStyles} from '../../themes/ThemeContext';
import {AppText} from '../AppText';
import {SCREEN_MARGIN_X_DP, SCREEN_MARGIN_Y_DP} from './tvConstants';

interface SidePanelProps {
  title: string;
  message: string;
  widthDp: number;
  children: ReactNode;
}

/** The content of a `TvModal` that holds a list, at the right edge. */
export function SidePanel({
  title,
  message,
  widthDp,
  children,
}: SidePanelProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.panel, {width: widthDp}]}>
      <AppText role="heading" size="heading" weight="bold">
        {title}
      </AppText>
      <AppText tone="neutral" style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const createStyles = ({colors, spacing}: Theme) =>
  StyleSheet.create({
    panel: {
      flex: 1,
      alignSelf: 'flex-end',
      gap: spacing.sm,
      paddingTop: SCREEN_MARGIN_Y_DP + spacing.md,
      paddingBottom: SCREEN_MARGIN_Y_DP,
      paddingLeft: spacing.xxl,
      paddingRight: SCREEN_MARGIN_X_DP,
      borderLeftWidth: 1,
      borderColor: colors.ui.border,
      backgroundColor: colors.surface.overlay,
    },
    message: {marginBottom: spacing.md},
  });
