import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Theme, Tone} from '../themes/Theme';
import {useStyles, useTheme} from '../themes/ThemeContext';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface StatusChipProps {
  label: string;
  icon: IconName;
  tone: Tone;
  /** The TV's size, with a border. */
  isLarge?: boolean;
}

export function StatusChip({
  label,
  icon,
  tone,
  isLarge = false,
}: StatusChipProps): ReactElement {
  const styles = useStyles(createStyles);
  const {fill, border} = useTheme().colors.tones[tone];
  return (
    <View
      style={[
        styles.chip,
        isLarge && styles.largeChip,
        {backgroundColor: fill, borderColor: border},
      ]}>
      <Icon name={icon} size={isLarge ? 18 : 14} tone={tone} />
      <AppText
        size={isLarge ? 'body' : 'caption'}
        weight="semiBold"
        tone={tone}
        style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const createStyles = ({spacing, radii}: Theme) =>
  StyleSheet.create({
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      maxWidth: '100%',
      gap: spacing.xs,
      paddingVertical: spacing.xs,
      paddingHorizontal: spacing.sm + 2,
      borderRadius: radii.card,
    },
    largeChip: {
      alignSelf: 'flex-start',
      gap: spacing.sm,
      paddingVertical: spacing.sm - 2,
      paddingHorizontal: spacing.lg,
      borderWidth: 1,
    },
    label: {flexShrink: 1},
  });
