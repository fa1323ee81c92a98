import {
  formatPickerValue,
  parsePickerValue,
} from '../../src/native/device/phone/pickerValues';

it.each([
  ['date', '2027-03-28'],
  ['date', '2028-02-29'],
  ['time', '00:00'],
  ['time', '23:59'],
])('returns the unchanged %s %s', (mode, value) => {
  expect(formatPickerValue(mode, parsePickerValue(mode, value))).toBe(value);
});

it('reads the picked time in UTC', () => {
  expect(formatPickerValue('time', new Date('2027-03-28T02:30:00Z'))).toBe(
    '02:30',
  );
});
