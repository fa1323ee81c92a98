import {memo, type ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import Svg, {
  Defs,
  LinearGradient,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import {useTvState} from '../../hooks/tv/TvContext';
import {useTheme} from '../../themes/ThemeContext';

/** At the top edge, white text keeps 4.5:1 on a white photo. Colored text lies in the darker areas. */
const TOP_SCRIM_OPACITY = 0.58;
const BOTTOM_SCRIM_OPACITY = 0.9;
const TEXT_SCRIM_OPACITY = 0.62;
const TEXT_CENTERS = {
  topLeft: {cx: 0.2, cy: 0.27},
  center: {cx: 0.5, cy: 0.55},
};

interface PhotoBackdropProps {
  /** Where the screen's text is. The scrim is darker there. */
  textPosition: keyof typeof TEXT_CENTERS;
}

/** The property's photo under a scrim. Without a photo, the app's gradient shows. */
export const PhotoBackdrop = memo(function PhotoBackdropView({
  textPosition,
}: PhotoBackdropProps): ReactElement | null {
  const photoUri = useTvState(state => state.photoUri);
  const color = useTheme().colors.background.primary;
  if (photoUri === null) {
    return null;
  }
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Image
        testID="property-photo"
        source={{uri: photoUri}}
        resizeMode="cover"
        style={StyleSheet.absoluteFill}
      />
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id="baseScrim" x1="0" y1="0" x2="0" y2="1">
              <Stop
                offset={0.3}
                stopColor={color}
                stopOpacity={TOP_SCRIM_OPACITY}
              />
              <Stop
                offset={0.95}
                stopColor={color}
                stopOpacity={BOTTOM_SCRIM_OPACITY}
              />
            </LinearGradient>
            <RadialGradient
              id="textScrim"
              {...TEXT_CENTERS[textPosition]}
              r={0.62}>
              <Stop
                offset={0.3}
                stopColor={color}
                stopOpacity={TEXT_SCRIM_OPACITY}
              />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#baseScrim)" />
          <Rect width="100%" height="100%" fill="url(#textScrim)" />
        </Svg>
      </View>
    </View>
  );
});
