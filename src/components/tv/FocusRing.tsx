import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../themes/ThemeContext';

const RING_OFFSET_DP = 5;

/** Surrounds its parent, whose corners have `radius`. */
export function FocusRing({radius}: {radius: number}): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.ring,
        {borderColor: colors.focus.fill, borderRadius: radius + RING_OFFSET_DP},
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ring: {position: 'absolute', inset: -RING_OFFSET_DP, borderWidth: 3},
});
