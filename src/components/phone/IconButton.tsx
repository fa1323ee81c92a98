import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import type {Tone} from '../../themes/Theme';
import {Icon, type IconName} from '../Icon';
import {TOUCH_TARGET_DP} from './metrics';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: Tone;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
}: IconButtonProps): ReactElement {
  return (
    <TouchableRipple
      accessibilityRole="button"
      accessibilityLabel={label}
      borderless
      onPress={onPress}
      style={styles.button}>
      <Icon name={icon} size={24} tone={tone} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET_DP,
    height: TOUCH_TARGET_DP,
    borderRadius: TOUCH_TARGET_DP / 2,
  },
});
