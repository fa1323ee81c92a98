import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import type {Tone} from '../themes/Theme';
import {useTheme} from '../themes/ThemeContext';
import {Icon, type IconName} from './Icon';

interface IconBadgeProps {
  name: IconName;
  tone?: Tone;
  size?: number;
  /** Adds a faint outer ring, for a screen's main icon. */
  hasHalo?: boolean;
}

const HALO_SCALE = 1.28;

export function IconBadge({
  name,
  tone = 'accent',
  size = 40,
  hasHalo = false,
}: IconBadgeProps): ReactElement {
  const {colors} = useTheme();
  const badge = (
    <View
      style={[styles.circle, getCircleStyle(size, colors.tones[tone].fill)]}>
      <Icon name={name} size={Math.round(size / 2)} tone={tone} />
    </View>
  );
  if (!hasHalo) {
    return badge;
  }
  return (
    <View
      style={[
        styles.circle,
        getCircleStyle(size * HALO_SCALE, colors.surface.card),
      ]}>
      {badge}
    </View>
  );
}

function getCircleStyle(diameter: number, backgroundColor: string): ViewStyle {
  return {
    width: diameter,
    height: diameter,
    borderRadius: diameter / 2,
    backgroundColor,
  };
}

const styles = StyleSheet.create({
  circle: {alignItems: 'center', justifyContent: 'center'},
});
