import {useState, type ReactElement, type ReactNode} from 'react';
import type {PressableProps, StyleProp, ViewStyle} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useTvInput} from '../../hooks/tv/TvContext';

const FOCUS_ANIMATION_DURATION_MS = 150;

export interface FocusableProps {
  label: string;
  role?: PressableProps['role'];
  /** For the roles `radio` and `switch`. */
  isChecked?: boolean;
  /** Takes the focus on mount, and whenever it becomes true. */
  hasPreferredFocus?: boolean;
  focusScale?: number;
  style?: StyleProp<ViewStyle>;
  onPress?(): void;
  onFocus?(): void;
  onBlur?(): void;
  children(isFocused: boolean): ReactNode;
}

/** The base of every control. Only its content scales, so the layout and the focus search are unaffected. */
export function Focusable({
  label,
  role = 'button',
  isChecked,
  hasPreferredFocus = false,
  focusScale = 1.06,
  style,
  onPress,
  onFocus,
  onBlur,
  children,
}: FocusableProps): ReactElement {
  const {Pressable} = useTvInput();
  const [isFocused, setIsFocused] = useState(false);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(
    () => ({transform: [{scale: scale.value}]}),
    [scale],
  );

  function animateScale(targetScale: number): void {
    scale.value = withTiming(targetScale, {
      duration: FOCUS_ANIMATION_DURATION_MS,
    });
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      hasTVPreferredFocus={hasPreferredFocus}
      style={style}
      onPress={() => onPress?.()}
      onFocus={() => {
        setIsFocused(true);
        animateScale(focusScale);
        onFocus?.();
      }}
      onBlur={() => {
        setIsFocused(false);
        animateScale(1);
        onBlur?.();
      }}>
      <Animated.View style={scaleStyle}>{children(isFocused)}</Animated.View>
    </Pressable>
  );
}
