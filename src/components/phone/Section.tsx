import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import type {Theme} from '../../themes/Theme';
import {useStyles} from '../../themes/ThemeContext';
import {AppText} from '../AppText';
import {Card} from '../Card';

/** Rows in one card, with a divider between them. */
export function Section({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles(createStyles);
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {title ? <SectionTitle title={title} /> : null}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider bold horizontalInset />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

export function SectionTitle({title}: {title: string}): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <AppText
      accessibilityRole="header"
      size="small"
      weight="semiBold"
      tone="neutral"
      style={styles.title}>
      {title}
    </AppText>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    card: {overflow: 'hidden'},
    title: {
      paddingTop: spacing.xs,
      paddingBottom: spacing.sm,
      paddingHorizontal: spacing.xs,
    },
  });
