import {useState, type ReactElement} from 'react';
import {Button, Modal, StyleSheet, Text, TextInput, View} from 'react-native';
import type {DateTimePickerProps} from '../../../src/native/phone/DateTimePicker';

const FORMATS = {
  date: {hint: 'YYYY-MM-DD', pattern: /^\d{4}-\d\d-\d\d$/},
  time: {hint: 'HH:mm', pattern: /^([01]\d|2[0-3]):[0-5]\d$/},
};

/** Takes the value as text, in place of the platform's picker. */
export function FakeDateTimePicker({
  mode,
  value,
  title,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [text, setText] = useState(value);
  const format = FORMATS[mode];

  return (
    <Modal transparent onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <Text>{`${title} (${format.hint})`}</Text>
          <TextInput
            aria-label="Picker value"
            autoFocus
            value={text}
            onChangeText={setText}
            style={styles.input}
          />
          <Button
            title="Confirm picker"
            disabled={!format.pattern.test(text)}
            onPress={() => onConfirm(text)}
          />
          <Button title="Cancel picker" color="#5B6478" onPress={onCancel} />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    padding: 32,
    backgroundColor: 'rgba(0,0,0,0.6)',
  },
  dialog: {gap: 12, padding: 16, borderRadius: 12, backgroundColor: '#FFFFFF'},
  input: {padding: 12, borderWidth: 1, borderRadius: 8, fontSize: 20},
});
