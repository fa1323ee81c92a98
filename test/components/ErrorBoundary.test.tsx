import {act, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {Text} from 'react-native';
import {FakeCrashReporter} from '../../dev/fakes/FakeCrashReporter';
import {
  ErrorBoundary,
  RECOVERY_DELAY_MS,
} from '../../src/components/ErrorBoundary';
import {createI18n} from '../../src/i18n/createI18n';

beforeEach(() => {
  jest.useFakeTimers();
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});
afterEach(() => jest.restoreAllMocks());

function renderFailingChild() {
  const crashReporter = new FakeCrashReporter();
  const child = {isFailing: true};
  function Child() {
    if (child.isFailing) {
      throw new Error('Render failed');
    }
    return <Text>Content</Text>;
  }
  render(
    <I18nextProvider i18n={createI18n('en', {})}>
      <ErrorBoundary crashReporter={crashReporter}>
        <Child />
      </ErrorBoundary>
    </I18nextProvider>,
  );
  return {crashReporter, child};
}

test('reports a render error', () => {
  const {crashReporter} = renderFailingChild();

  expect(crashReporter.reports).toEqual([
    {error: new Error('Render failed'), operation: 'render'},
  ]);
});

test('shows its children again without any input', () => {
  const {child} = renderFailingChild();

  child.isFailing = false;
  act(() => jest.advanceTimersByTime(RECOVERY_DELAY_MS));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
