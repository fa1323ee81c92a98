import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import type {Theme} from '../../themes/Theme';
import {useStyles} from '../../themes/ThemeContext';
import {Card} from '../Card';

const PULSE_DURATION_MS = 800;
const CARD_COUNT = 4;

/** Pulsing cards in place of content that is loading. */
export function Skeleton(): ReactElement {
  const {t} = useTranslation('host');
  const styles = useStyles(createStyles);
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(
    () => ({opacity: opacity.get()}),
    [opacity],
  );
  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.45, {duration: PULSE_DURATION_MS}), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      style={[styles.skeleton, pulseStyle]}>
      {Array.from({length: CARD_COUNT}, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={[styles.line, styles.titleLine]} />
          <View style={styles.line} />
        </Card>
      ))}
    </Animated.View>
  );
}

const createStyles = ({colors, spacing, radii}: Theme) =>
  StyleSheet.create({
    skeleton: {gap: spacing.md},
    card: {gap: spacing.md, padding: spacing.lg},
    line: {
      width: '75%',
      height: 12,
      borderRadius: radii.sm,
      backgroundColor: colors.surface.raised,
    },
    titleLine: {width: '45%', height: 18},
  });
