import {render, screen, userEvent} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {Keyboard} from 'react-native';
import {SelectField} from '../../src/components/phone/SelectField';
import {createI18n} from '../../src/i18n/createI18n';
import {phoneResources} from '../../src/i18n/phoneResources';

it('dismisses the keyboard, which would cover the options', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  render(
    <I18nextProvider i18n={createI18n('en', phoneResources)}>
      <SelectField label="Time zone" valueLabel="Lisbon" onPress={() => {}} />
    </I18nextProvider>,
  );

  await userEvent.press(screen.getByRole('button'));

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
