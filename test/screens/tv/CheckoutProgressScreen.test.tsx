import {screen} from '@testing-library/react-native';
import {
  createClearPassView,
  createGuestHomeState,
} from '../../../dev/fakes/tv/tvViewFactories';
import type {ClearPassView} from '../../../src/stores/TvViewState';
import {queryHeading, renderTvApp} from './renderTvApp';

function renderProgress(clearPass: ClearPassView) {
  return renderTvApp(
    createGuestHomeState({screen: 'checkoutProgress', clearPass}),
  );
}

it.each([
  ['pending', 'Netflix: Waiting'],
  ['clearing', 'Netflix: Signing out…'],
  ['retrying', 'Netflix: Trying again…'],
  ['done', 'Netflix: Signed out'],
  ['failed', 'Netflix: Couldn’t sign out'],
] as const)('shows the row of a %s app', async (status, expectedLabel) => {
  await renderProgress(createClearPassView([status]));

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('shows the accounts row', async () => {
  await renderProgress(createClearPassView(['done']));

  expect(
    screen.getByLabelText('Accounts on this TV: Waiting'),
  ).toBeOnTheScreen();
});

it('does not count a failed app as progress', async () => {
  await renderProgress(createClearPassView(['done', 'failed', 'clearing']));

  expect(screen.getByLabelText('Sign-out progress')).toHaveAccessibilityValue({
    now: 1,
    max: 4,
  });
});

it('does not address a guest in a pass between stays', async () => {
  await renderProgress({
    ...createClearPassView(['clearing']),
    purpose: 'preparation',
  });

  expect(queryHeading('Getting the TV ready')).toBeOnTheScreen();
});

it('stays on the screen on Back', async () => {
  const {pressBack} = await renderProgress(createClearPassView(['clearing']));

  expect(await pressBack()).toBe(true);
  expect(queryHeading('Signing you out')).toBeOnTheScreen();
});
