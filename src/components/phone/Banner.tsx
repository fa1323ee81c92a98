import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Theme, Tone} from '../../themes/Theme';
import {useStyles, useTheme} from '../../themes/ThemeContext';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {Button} from './Button';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information',
  accent: 'information',
  success: 'check-circle',
  warning: 'alert',
  error: 'alert-circle',
};

export interface BannerProps {
  tone: Tone;
  message: string;
  icon?: IconName;
  action?: {label: string; onPress(): void};
}

/** A notice within the content. */
export function Banner({
  tone,
  message,
  icon,
  action,
}: BannerProps): ReactElement {
  const styles = useStyles(createStyles);
  const {fill, border} = useTheme().colors.tones[tone];
  return (
    <View style={[styles.banner, {backgroundColor: fill, borderColor: border}]}>
      <View style={[styles.notice, action && styles.noticeWithAction]}>
        <Icon name={icon ?? TONE_ICONS[tone]} tone={tone} />
        <AppText
          role={tone === 'error' ? 'alert' : undefined}
          aria-live="polite"
          size="small"
          style={styles.message}>
          {message}
        </AppText>
      </View>
      {action && (
        <Button {...action} variant="text" isCompact style={styles.action} />
      )}
    </View>
  );
}

const createStyles = ({spacing, radii}: Theme) =>
  StyleSheet.create({
    banner: {borderWidth: 1, borderRadius: radii.lg},
    notice: {flexDirection: 'row', gap: spacing.sm + 2, padding: spacing.md},
    noticeWithAction: {paddingBottom: 0},
    message: {flex: 1},
    action: {alignSelf: 'flex-end'},
  });
