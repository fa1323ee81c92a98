import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {useTheme} from '../../themes/ThemeContext';
import {AppText} from '../AppText';

const SIZE_DP = 132;
const STROKE_WIDTH_DP = 9;
const RADIUS_DP = (SIZE_DP - STROKE_WIDTH_DP) / 2;
const CIRCUMFERENCE_DP = 2 * Math.PI * RADIUS_DP;
const CIRCLE_PROPS = {
  cx: SIZE_DP / 2,
  cy: SIZE_DP / 2,
  r: RADIUS_DP,
  strokeWidth: STROKE_WIDTH_DP,
  fill: 'none',
};

interface ProgressRingProps {
  doneCount: number;
  totalCount: number;
}

export function ProgressRing({
  doneCount,
  totalCount,
}: ProgressRingProps): ReactElement {
  const {t} = useTranslation('tv');
  const {colors} = useTheme();
  return (
    <View
      role="progressbar"
      aria-label={t('progress.label')}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={doneCount}
      style={styles.ring}>
      <View style={styles.arcs}>
        <Svg width={SIZE_DP} height={SIZE_DP}>
          <Circle {...CIRCLE_PROPS} stroke={colors.ui.border} />
          {doneCount > 0 && (
            <Circle
              {...CIRCLE_PROPS}
              stroke={colors.tones.success.text}
              strokeLinecap="round"
              strokeDasharray={[
                (CIRCUMFERENCE_DP * doneCount) / totalCount,
                CIRCUMFERENCE_DP,
              ]}
            />
          )}
        </Svg>
      </View>
      <AppText size="display" weight="bold">
        {doneCount}
      </AppText>
      <AppText size="small" tone="neutral">
        {t('progress.total', {totalCount})}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE_DP,
    height: SIZE_DP,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // An SVG circle starts at three o'clock.
  arcs: {position: 'absolute', transform: [{rotate: '-90deg'}]},
});
