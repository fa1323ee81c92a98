import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import type {Theme, Tone} from '../../themes/Theme';
import {useStyles} from '../../themes/ThemeContext';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {StatusChip} from '../StatusChip';
import type {Status} from './ListRow';

export interface SummaryDetail {
  icon: IconName;
  text: string;
  tone?: Tone;
}

interface SummaryItemProps {
  title: string;
  /** What a screen reader says in place of `title`. */
  fullTitle?: string;
  status: Status;
  details: SummaryDetail[];
  onPress(): void;
}

/** The pressable content of a list's card: a title, its status, and a few facts. */
export function SummaryItem({
  title,
  fullTitle = title,
  status,
  details,
  onPress,
}: SummaryItemProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <TouchableRipple
      accessibilityRole="button"
      accessibilityLabel={[
        fullTitle,
        status.label,
        ...details.map(detail => detail.text),
      ].join(', ')}
      onPress={onPress}>
      <View style={styles.item}>
        <View style={styles.titleLine}>
          <AppText
            size="subtitle"
            weight="semiBold"
            numberOfLines={3}
            style={styles.text}>
            {title}
          </AppText>
          <StatusChip {...status} />
        </View>
        <View style={styles.details}>
          {details.map(({icon, text, tone = 'neutral'}) => (
            <View key={icon} style={styles.detail}>
              <Icon name={icon} size={16} tone={tone} />
              <AppText size="small" tone={tone} style={styles.text}>
                {text}
              </AppText>
            </View>
          ))}
        </View>
      </View>
    </TouchableRipple>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    item: {
      gap: spacing.sm,
      paddingVertical: spacing.md + 2,
      paddingHorizontal: spacing.lg,
    },
    titleLine: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.xs,
    },
    details: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: spacing.md,
      rowGap: spacing.xs,
    },
    detail: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm - 2,
      maxWidth: '100%',
    },
    text: {flexShrink: 1},
  });
