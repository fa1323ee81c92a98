import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import type {DateTimePickerProps} from '../../phone/DateTimePicker';
import {
  formatPickerValue,
  parsePickerValue,
  PICKER_TIME_ZONE,
} from './pickerValues';

/** The library's own component resets the dialog whenever a callback's identity changes. */
export function AndroidPickerDialog({
  mode,
  value,
  is24Hour,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const confirmDate = useEffectEvent((date: Date) =>
    onConfirm(formatPickerValue(mode, date)),
  );
  const cancelPicker = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      is24Hour,
      value: parsePickerValue(mode, value),
      timeZoneName: PICKER_TIME_ZONE,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelPicker(),
    });
    return () => {
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode, value, is24Hour]);

  return null;
}
