import DateTimePicker from '@react-native-community/datetimepicker';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, Pressable, StyleSheet, View} from 'react-native';
import {Button} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../../components/AppText';
import type {Theme} from '../../../themes/Theme';
import {useStyles, useTheme} from '../../../themes/ThemeContext';
import type {DateTimePickerProps} from '../../phone/DateTimePicker';
import {
  formatPickerValue,
  parsePickerValue,
  PICKER_TIME_ZONE,
} from './pickerValues';

/** iOS has no picker dialog, only an inline control. It takes the clock format from the system. */
export function IosPickerSheet({
  mode,
  value,
  title,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const {t} = useTranslation();
  const {isDark, spacing} = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [date, setDate] = useState(() => parsePickerValue(mode, value));

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Pressable accessible={false} style={styles.scrim} onPress={onCancel} />
      <View style={[styles.sheet, {paddingBottom: insets.bottom + spacing.md}]}>
        <View style={styles.header}>
          <Button onPress={onCancel}>{t('actions.cancel')}</Button>
          <AppText
            role="heading"
            weight="semiBold"
            isCentered
            style={styles.title}>
            {title}
          </AppText>
          <Button onPress={() => onConfirm(formatPickerValue(mode, date))}>
            {t('actions.done')}
          </Button>
        </View>
        <DateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={date}
          timeZoneName={PICKER_TIME_ZONE}
          themeVariant={isDark ? 'dark' : 'light'}
          onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        />
      </View>
    </Modal>
  );
}

const createStyles = ({colors, radii, spacing}: Theme) =>
  StyleSheet.create({
    scrim: {...StyleSheet.absoluteFill, backgroundColor: colors.surface.scrim},
    sheet: {
      marginTop: 'auto',
      alignItems: 'center',
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
      backgroundColor: colors.surface.overlay,
    },
    header: {flexDirection: 'row', alignItems: 'center', padding: spacing.sm},
    title: {flex: 1},
  });
