import {memo, useId, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {
  Defs,
  LinearGradient,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import {useTheme} from '../themes/ThemeContext';

/** Fills its parent; render it as the first child. */
export const GradientBackground = memo(
  function GradientBackgroundView(): ReactElement {
    const {gradient, glow, glowOpacity} = useTheme().colors.background;
    const id = useId();
    return (
      <View aria-hidden style={styles.background}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={`${id}base`} x1="0.25" y1="0" x2="0.75" y2="1">
              {gradient.map((color, index) => (
                <Stop
                  key={color}
                  offset={index / (gradient.length - 1)}
                  stopColor={color}
                />
              ))}
            </LinearGradient>
            <RadialGradient id={`${id}glow`} cx="0.9" cy="0" r="0.55">
              <Stop offset={0} stopColor={glow} stopOpacity={glowOpacity} />
              <Stop offset={1} stopColor={glow} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${id}base)`} />
          <Rect width="100%" height="100%" fill={`url(#${id}glow)`} />
        </Svg>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  background: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'none',
  },
});
