import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {Theme} from '../../themes/Theme';
import {useStyles} from '../../themes/ThemeContext';

/** Below this width, at normal text size, a column's label no longer fits on one line. */
const MIN_COLUMN_WIDTH_DP = 136;

/** Children of equal width, side by side, or stacked when the text is too large for that. */
export function Columns({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles(createStyles);
  const minWidth = MIN_COLUMN_WIDTH_DP * useWindowDimensions().fontScale;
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
