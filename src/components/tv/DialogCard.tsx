import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {Theme, Tone} from '../../themes/Theme';
import {useStyles} from '../../themes/ThemeContext';
import {AppText} from '../AppText';
import {Card} from '../Card';
import type {IconName} from '../Icon';
import {IconBadge} from '../IconBadge';

export interface DialogCardProps {
  icon?: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** A row of buttons at the bottom. */
  actions: ReactNode;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The centered content of a `TvModal`. */
export function DialogCard({
  icon,
  tone,
  title,
  message,
  actions,
  style,
  children,
}: DialogCardProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Card style={[styles.card, style]}>
      <View style={styles.heading}>
        {icon && <IconBadge name={icon} tone={tone} size={52} />}
        <AppText role="heading" size="title" weight="bold" isCentered>
          {title}
        </AppText>
        {message && (
          <AppText tone="neutral" isCentered>
            {message}
          </AppText>
        )}
      </View>
      {children && <View style={styles.body}>{children}</View>}
      <View style={styles.actions}>{actions}</View>
    </Card>
  );
}

const createStyles = ({colors, spacing}: Theme) =>
  StyleSheet.create({
    card: {
      width: 520,
      gap: spacing.lg,
      paddingVertical: spacing.xl,
      paddingHorizontal: spacing.xxl,
      backgroundColor: colors.surface.overlay,
    },
    heading: {alignItems: 'center', gap: spacing.sm},
    body: {gap: spacing.sm},
    actions: {
      flexDirection: 'row',
      justifyContent: 'center',
      gap: spacing.lg,
      marginTop: spacing.xs,
    },
  });
