import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Theme, Tone} from '../../themes/Theme';
import {useStyles} from '../../themes/ThemeContext';
import {AppText} from '../AppText';
import type {IconName} from '../Icon';
import {IconBadge} from '../IconBadge';
import {Button, type ButtonProps} from './Button';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
}

/** Fills the space of content that is not there, and says what to do next. */
export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.state}>
      <IconBadge name={icon} tone={tone} size={88} hasHalo />
      <AppText
        accessibilityRole="header"
        size="title"
        weight="bold"
        isCentered
        style={styles.title}>
        {title}
      </AppText>
      {message ? (
        <AppText tone="neutral" isCentered style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    state: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.md,
      paddingVertical: spacing.xxl,
      paddingHorizontal: spacing.sm,
    },
    title: {alignSelf: 'stretch', marginTop: spacing.sm},
    message: {alignSelf: 'stretch'},
    action: {maxWidth: '100%', marginTop: spacing.md},
  });
