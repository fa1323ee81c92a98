import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Theme} from '../../themes/Theme';
import {useStyles} from '../../themes/ThemeContext';
import {ListRow, type ListRowProps} from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'isDisabled'
> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so the track only draws its state. */
export function SwitchRow({
  value,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={[styles.thumb, value && styles.checkedThumb]} />
        </View>
      }
    />
  );
}

const createStyles = ({colors, radii}: Theme) =>
  StyleSheet.create({
    track: {
      width: 50,
      padding: 3,
      borderWidth: 1.5,
      borderColor: colors.text.placeholder,
      borderRadius: radii.full,
    },
    checkedTrack: {
      alignItems: 'flex-end',
      backgroundColor: colors.accent.button,
      borderColor: colors.accent.button,
    },
    thumb: {
      width: 21,
      height: 21,
      borderRadius: radii.full,
      backgroundColor: colors.text.placeholder,
    },
    checkedThumb: {backgroundColor: colors.text.onAccent},
  });
