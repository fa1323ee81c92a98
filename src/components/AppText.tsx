import type {ReactElement} from 'react';
import {Text, type TextProps} from 'react-native';
import type {FontWeight, Theme, Tone} from '../themes/Theme';
import {useTheme} from '../themes/ThemeContext';

export interface AppTextProps extends TextProps {
  size?: keyof Theme['fontSizes'];
  weight?: FontWeight;
  /** `neutral` is the secondary text color. Without a tone, text has the primary color. */
  tone?: Tone;
  isCentered?: boolean;
}

export function AppText({
  size = 'body',
  weight = 'regular',
  tone,
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const {colors, fonts, fontSizes} = useTheme();
  const fontSize = fontSizes[size];
  const isHeadline = fontSize >= fontSizes.title;
  const textStyle = {
    color: tone ? colors.tones[tone].text : colors.text.primary,
    fontFamily: fonts[weight],
    fontSize,
    lineHeight: Math.round(fontSize * (isHeadline ? 1.22 : 1.4)),
    letterSpacing: isHeadline ? fontSize * -0.025 : 0,
    textAlign: isCentered ? ('center' as const) : undefined,
  };
  return <Text {...textProps} style={[textStyle, style]} />;
}
