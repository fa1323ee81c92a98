import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type {ReactElement} from 'react';
import type {Tone} from '../themes/Theme';
import {useTheme} from '../themes/ThemeContext';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Takes precedence over `tone`. */
  color?: string;
}

/** A decorative icon; the text or label beside it carries the meaning. */
export function Icon({name, size = 20, tone, color}: IconProps): ReactElement {
  const {colors} = useTheme();
  const toneColor = tone ? colors.tones[tone].text : colors.text.primary;
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? toneColor}
    />
  );
}
