import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import type {Theme} from '../themes/Theme';
import {useStyles} from '../themes/ThemeContext';

export function Card({style, ...viewProps}: ViewProps): ReactElement {
  const styles = useStyles(createStyles);
  return <View {...viewProps} style={[styles.card, style]} />;
}

const createStyles = ({colors, radii}: Theme) =>
  StyleSheet.create({
    card: {
      backgroundColor: colors.surface.card,
      borderColor: colors.ui.border,
      borderWidth: 1,
      borderRadius: radii.card,
    },
  });
