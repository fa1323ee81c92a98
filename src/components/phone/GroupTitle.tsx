import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Theme} from '../../themes/Theme';
import {useStyles} from '../../themes/ThemeContext';
import {AppText} from '../AppText';

/** The heading of a group of fields in a long form. */
export function GroupTitle({
  title,
  description,
}: {
  title: string;
  description?: string;
}): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.group}>
      <AppText accessibilityRole="header" size="title" weight="bold">
        {title}
      </AppText>
      {description ? (
        <AppText size="small" tone="neutral">
          {description}
        </AppText>
      ) : null}
    </View>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    group: {
      gap: spacing.xs,
      marginTop: spacing.md,
      paddingHorizontal: spacing.xs,
    },
  });
