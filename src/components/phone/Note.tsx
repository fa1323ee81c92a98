import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {Theme} from '../../themes/Theme';
import {useStyles} from '../../themes/ThemeContext';
import {AppText} from '../AppText';

/** An explanation between fields or sections, aligned with their labels. */
export function Note({text}: {text: string}): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <AppText size="small" tone="neutral" style={styles.note}>
      {text}
    </AppText>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({note: {paddingHorizontal: spacing.xs}});
