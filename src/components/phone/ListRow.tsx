import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import type {Theme, Tone} from '../../themes/Theme';
import {useStyles} from '../../themes/ThemeContext';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {IconBadge} from '../IconBadge';
import {StatusChip} from '../StatusChip';
import {CONTROL_HEIGHT_DP} from './metrics';

export interface Status {
  label: string;
  icon: IconName;
  tone: Tone;
}

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Sets the title in regular weight, for a row of minor interest. */
  isPlain?: boolean;
  icon?: IconName;
  /** Colors the icon and the title. */
  tone?: Tone;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** A chip beside the title, or below it when both do not fit. */
  status?: Status;
  /** A pressable row without a status has a chevron by default; null removes it. */
  trailing?: ReactNode;
  role?: 'button' | 'radio' | 'switch';
  isChecked?: boolean;
  isExpanded?: boolean;
  isDisabled?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  isPlain = false,
  icon,
  tone,
  leading,
  status,
  trailing,
  role = 'button',
  isChecked,
  isExpanded,
  isDisabled,
  onPress,
}: ListRowProps): ReactElement {
  const styles = useStyles(createStyles);
  const hasChevron = trailing === undefined && onPress !== undefined && !status;
  const content = (
    <View style={styles.row}>
      {leading ?? (icon && <IconBadge name={icon} tone={tone ?? 'neutral'} />)}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText
            weight={isPlain ? 'regular' : 'semiBold'}
            tone={tone}
            style={styles.title}>
            {title}
          </AppText>
          {status && <StatusChip {...status} />}
        </View>
        {subtitle ? (
          <AppText size="small" tone="neutral">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {hasChevron ? <Icon name="chevron-right" tone="neutral" /> : trailing}
    </View>
  );
  if (!onPress) {
    return content;
  }
  return (
    <TouchableRipple
      role={role}
      accessibilityLabel={[title, status?.label, subtitle]
        .filter(Boolean)
        .join(', ')}
      aria-checked={isChecked}
      aria-expanded={isExpanded}
      disabled={isDisabled}
      onPress={onPress}>
      {content}
    </TouchableRipple>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: CONTROL_HEIGHT_DP,
      paddingVertical: spacing.md,
      paddingHorizontal: spacing.lg,
    },
    texts: {flex: 1, gap: 2},
    titleLine: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
      rowGap: 2,
    },
    title: {flexShrink: 1},
  });
