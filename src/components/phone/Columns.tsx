import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {Theme} from '../../themes/Theme';
import {useStyles} from '../../themes/ThemeContext';

const DEFAULT_MIN_WIDTH_DP = 136;

interface ColumnsProps {
  /** The width that a child needs at normal text size. */
  minWidthDp?: number;
  children: ReactNode;
}

/** Children of equal width, side by side, or stacked when they do not fit. */
export function Columns({
  minWidthDp = DEFAULT_MIN_WIDTH_DP,
  children,
}: ColumnsProps): ReactElement {
  const styles = useStyles(createStyles);
  const minWidth = minWidthDp * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child =>
          child && <View style={[styles.column, {minWidth}]}>{child}</View>,
      )}
    </View>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
    column: {flex: 1},
  });
