import {screen} from '@testing-library/react-native';
import {createRoomReadyState} from '../../../dev/fakes/tv/tvViewFactories';
import {MINUTE_MS} from '../../../src/utils/timeUnits';
import {
  advanceTime,
  pressControl,
  queryHeading,
  renderTvApp,
} from './renderTvApp';

it('summarizes the checkout', async () => {
  await renderTvApp(createRoomReadyState());

  expect(
    screen.getByText('10 apps signed out and all accounts removed at 20:40.'),
  ).toBeOnTheScreen();
});

it('claims no sign-out on a TV that has had no checkout', async () => {
  await renderTvApp(createRoomReadyState({lastResult: null}));

  expect(queryHeading('Room ready')).toBeOnTheScreen();
  expect(screen.queryByText(/signed out/)).toBeNull();
});

it('names what may still be signed in, in place of "Room ready"', async () => {
  await renderTvApp(
    createRoomReadyState({
      unclearedItems: {
        appLabels: ['Hulu'],
        hasAccounts: true,
        isUnverified: false,
      },
    }),
  );

  expect(queryHeading('Room ready')).toBeNull();
  expect(screen.getByText('Hulu')).toBeOnTheScreen();
  expect(screen.getByText('Accounts on this TV')).toBeOnTheScreen();
});

it('shows the manual reminder after a day offline', async () => {
  await renderTvApp(createRoomReadyState({reminderReason: 'offline'}));

  expect(
    screen.getByText('Please sign out of your apps before you leave'),
  ).toBeOnTheScreen();
});

it('shifts its content each minute', async () => {
  await renderTvApp(createRoomReadyState());
  const initialStyle = screen.getByTestId('burn-in-shift').props.style;

  await advanceTime(MINUTE_MS);

  expect(screen.getByTestId('burn-in-shift').props.style).not.toEqual(
    initialStyle,
  );
});

it('says how long the sign-ins of an early check-in remain', async () => {
  await renderTvApp(createRoomReadyState());

  await pressControl('Start watching');

  expect(
    screen.getByText(/until the booking ends, Wed 11:00/),
  ).toBeOnTheScreen();
});

it.each([
  ['I’m still staying', 'stillStaying'],
  ['I’m checking in', 'checkingIn'],
  ['Just watching', 'justWatching'],
])('starts watching with "%s"', async (label, expectedKind) => {
  const {runtime} = await renderTvApp(createRoomReadyState());
  const startWatching = jest.spyOn(runtime, 'startWatching');
  await pressControl('Start watching');

  await pressControl(label);

  expect(startWatching.mock.calls).toEqual([[expectedKind]]);
});
