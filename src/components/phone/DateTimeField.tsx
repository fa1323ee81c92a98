import {DateTime} from 'luxon';
import {useState, type ReactElement} from 'react';
import {useDependencies} from '../../hooks/phone/usePhoneRuntime';
import {usePropertyTime} from '../../hooks/phone/usePropertyTime';
import type {FieldProps} from './Field';
import {SelectField} from './SelectField';

interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** A wall-clock value: `YYYY-MM-DD` or `HH:mm`, by `mode`. */
  value: string;
  onChange(value: string): void;
}

/** A date or a time of day, chosen with the platform's picker. */
export function DateTimeField({
  mode,
  value,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const {DateTimePicker, uses24HourClock} = useDependencies();
  // UTC has every wall-clock time, which a zone with daylight saving does not.
  const {format, formatTime} = usePropertyTime('UTC');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateTime = DateTime.fromISO(value, {
    zone: 'UTC',
    locale: format.language,
  });
  return (
    <>
      <SelectField
        {...fieldProps}
        valueLabel={
          mode === 'date'
            ? dateTime.toLocaleString({
                weekday: 'short',
                month: 'short',
                day: 'numeric',
              })
            : formatTime(dateTime.toMillis())
        }
        icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode={mode}
          value={value}
          title={fieldProps.label}
          is24Hour={uses24HourClock}
          onConfirm={pickedValue => {
            setIsPickerOpen(false);
            onChange(pickedValue);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
