import {screen} from '@testing-library/react-native';
import {RECOVERY_DELAY_MS} from '../../../src/components/ErrorBoundary';
import {createPhone} from '../../support/createPhone';
import {
  buildPage,
  buildProperty,
  buildRun,
  RUN_ID,
} from '../../support/hostFactories';
import {
  advanceTime,
  pressControl,
  renderPhoneApp,
} from '../../support/renderPhoneApp';

afterEach(() => jest.restoreAllMocks());

it('does not open the initial link again after a render error', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = createPhone({initialUrl: `afterstay://runs/${RUN_ID}`});
  phone.server.setRoute('GET /runs/:id', () => buildRun());
  phone.server.setRoute('GET /properties', () => buildPage([buildProperty()]));
  jest.spyOn(phone.qrScanner, 'Camera').mockImplementation(() => {
    throw new Error('The camera failed to render');
  });
  await renderPhoneApp(phone);
  await pressControl('Back');
  await pressControl('Link TV');
  await screen.findByText('Something went wrong');

  await advanceTime(RECOVERY_DELAY_MS);
  await advanceTime(100);

  expect(screen.getByRole('header', {name: 'Properties'})).toBeOnTheScreen();
});
