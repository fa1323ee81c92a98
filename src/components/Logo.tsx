import {useId, type ReactElement} from 'react';
import Svg, {Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import {useTheme} from '../themes/ThemeContext';

const CRESCENT_PATH = 'M31 15.03A17 17 0 1 0 46.6 40.7A17 17 0 0 1 31 15.03Z';

export function Logo({size}: {size: number}): ReactElement {
  const {accent, text} = useTheme().colors;
  const gradientId = useId();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset={0} stopColor={accent.primary} />
          <Stop offset={1} stopColor={accent.secondary} />
        </LinearGradient>
      </Defs>
      <Rect width={64} height={64} rx={18} fill={`url(#${gradientId})`} />
      <Path d={CRESCENT_PATH} fill={text.onAccent} />
    </Svg>
  );
}
