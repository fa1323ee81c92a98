import {fireEvent, screen} from '@testing-library/react-native';
import {FAKE_ADMIN_PIN} from '../../../dev/fakes/tv/FakeTvRuntime';
import {
  createAdminView,
  createGuestHomeState,
  VIEW_NOW_MS,
} from '../../../dev/fakes/tv/tvViewFactories';
import {ADMIN_HOLD_DURATION_MS} from '../../../src/hooks/tv/useAdminGesture';
import {INACTIVITY_TIMEOUT_MS} from '../../../src/screens/tv/admin/InactivityTimeout';
import {MINUTE_MS} from '../../../src/utils/timeUnits';
import {enterPin, performAdminGesture} from './adminSteps';
import {
  advanceTime,
  getButton,
  pressControl,
  queryHeading,
  renderTvApp,
} from './renderTvApp';

describe('gesture', () => {
  it('opens the PIN pad after Back and Menu are held and released', async () => {
    const {holdKeys} = await renderTvApp(createGuestHomeState());

    await holdKeys(['back', 'menu'], ADMIN_HOLD_DURATION_MS);

    expect(queryHeading('Enter admin PIN')).toBeOnTheScreen();
  });

  it('opens the PIN pad after Select is held on the logo', async () => {
    const {holdKeys} = await renderTvApp(createGuestHomeState());
    fireEvent(getButton('Afterstay'), 'focus');

    await holdKeys(['select'], ADMIN_HOLD_DURATION_MS);

    expect(queryHeading('Enter admin PIN')).toBeOnTheScreen();
  });

  it('ignores a shorter hold', async () => {
    const {holdKeys} = await renderTvApp(createGuestHomeState());

    await holdKeys(['back', 'menu'], ADMIN_HOLD_DURATION_MS - 1);
    await advanceTime(ADMIN_HOLD_DURATION_MS);

    expect(queryHeading('Enter admin PIN')).toBeNull();
  });

  it.each(['back', 'menu', 'select'] as const)(
    'ignores %s held alone, away from the logo',
    async key => {
      const {holdKeys} = await renderTvApp(createGuestHomeState());

      await holdKeys([key], ADMIN_HOLD_DURATION_MS);

      expect(queryHeading('Enter admin PIN')).toBeNull();
    },
  );

  it('lets the next Back close the PIN pad', async () => {
    const {pressBack} = await performAdminGesture(createGuestHomeState());

    await pressBack();

    expect(queryHeading('Welcome, Ana')).toBeOnTheScreen();
  });
});

describe('PIN pad', () => {
  it('opens Admin with the right PIN', async () => {
    await performAdminGesture(createGuestHomeState());

    await enterPin(FAKE_ADMIN_PIN);

    expect(getButton('Close admin')).toBeOnTheScreen();
  });

  it('shows the remaining attempts after a wrong PIN', async () => {
    await performAdminGesture(createGuestHomeState());

    await enterPin('1111');

    expect(screen.getByText('Wrong PIN. 4 tries left.')).toBeOnTheScreen();
  });

  it('empties the entry after a wrong PIN', async () => {
    await performAdminGesture(createGuestHomeState());

    await enterPin('1111');

    expect(screen.getByLabelText('0 of 4 digits entered')).toBeOnTheScreen();
  });

  it('deletes the last digit', async () => {
    await performAdminGesture(createGuestHomeState());
    await enterPin('12');

    await pressControl('Delete');

    expect(screen.getByLabelText('1 of 4 digits entered')).toBeOnTheScreen();
  });

  it('shows a countdown in place of the keys while it is locked', async () => {
    const {setState} = await performAdminGesture(createGuestHomeState());

    await setState({
      admin: createAdminView({pinLockedUntilMs: Date.now() + MINUTE_MS}),
    });

    expect(screen.getByText('Try again in 1:00.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: '5'})).toBeNull();
  });

  it('shows the keys again when the lockout ends', async () => {
    await performAdminGesture(
      createGuestHomeState({
        admin: createAdminView({pinLockedUntilMs: VIEW_NOW_MS + MINUTE_MS}),
      }),
    );

    await advanceTime(MINUTE_MS);

    expect(getButton('5')).toBeOnTheScreen();
  });

  it('closes after two minutes without input', async () => {
    await performAdminGesture(createGuestHomeState());

    await advanceTime(INACTIVITY_TIMEOUT_MS);

    expect(queryHeading('Welcome, Ana')).toBeOnTheScreen();
  });
});
