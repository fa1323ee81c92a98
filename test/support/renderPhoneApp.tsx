import '@shopify/flash-list/jestSetup';
import {
  act,
  render,
  screen,
  userEvent,
  within,
} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {PhoneApp} from '../../src/PhoneApp';
import {createPhone, type Phone} from './createPhone';

// Native views report no layout under Jest, so the library's own mock supplies the insets.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

beforeEach(() => {
  jest.useFakeTimers();
});

/** Starts the app on `phone`, and waits for its first requests. */
export async function renderPhoneApp(phone: Phone = createPhone()) {
  render(<PhoneApp dependencies={phone.dependencies} />);
  await advanceTime(0);
  await advanceTime(100);
  return phone;
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function openUrl(phone: Phone, url: string) {
  await act(async () => phone.deepLinks.openUrl(url));
  await advanceTime(100);
}

export async function pressControl(name: string | RegExp, role = 'button') {
  await userEvent.setup().press(await screen.findByRole(role, {name}));
  await advanceTime(100);
}

/** For a dialog's button that has the same name as the button that opened it. */
export async function pressInDialog(name: string) {
  await userEvent
    .setup()
    .press(within(screen.UNSAFE_getByType(Modal)).getByRole('button', {name}));
  await advanceTime(100);
}

export async function sendChangeEvent(phone: Phone, topic: string) {
  phone.server.sendEvent('changed', {topic, propertyId: null});
  await advanceTime(100);
}

/** Replaces the text of the input with `label`. */
export async function enterText(label: string | RegExp, text: string) {
  await userEvent.setup().paste(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

/** Opens a date or time field and confirms `value` in the picker. */
export async function pickDateTime(fieldName: string | RegExp, value: string) {
  await pressControl(fieldName);
  await enterText('Picker value', value);
  await pressControl(/confirm picker/i);
}
