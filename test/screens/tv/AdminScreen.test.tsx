import {screen} from '@testing-library/react-native';
import {FAKE_ADMIN_PIN} from '../../../dev/fakes/tv/FakeTvRuntime';
import {
  createAdminView,
  createClearPassView,
  createGuestHomeState,
  createUnlinkedState,
} from '../../../dev/fakes/tv/tvViewFactories';
import {INACTIVITY_TIMEOUT_MS} from '../../../src/screens/tv/admin/InactivityTimeout';
import type {AdminView} from '../../../src/stores/TvViewState';
import {enterPin, performAdminGesture} from './adminSteps';
import {
  advanceTime,
  getButton,
  listPreferredFocusLabels,
  pressControl,
  queryHeading,
} from './renderTvApp';

async function openAdmin(admin: Partial<AdminView> = {}) {
  const tv = await performAdminGesture(
    createGuestHomeState({admin: createAdminView(admin)}),
  );
  await enterPin(FAKE_ADMIN_PIN);
  return tv;
}

describe('status', () => {
  it('shows the property, the room and the stay', async () => {
    await openAdmin();

    expect(queryHeading('Harbour House')).toBeOnTheScreen();
    expect(
      screen.getByText('Loft · Occupied until Sun 11:00'),
    ).toBeOnTheScreen();
  });

  it('names the missing right', async () => {
    await openAdmin({missingRights: ['removeAccounts']});

    expect(screen.getByText('Setup incomplete')).toBeOnTheScreen();
    expect(
      screen.getByLabelText(/^Remove accounts: Not allowed/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Clear app data: Allowed')).toBeOnTheScreen();
  });

  it('has only the status and the link code on a TV that was never linked', async () => {
    await performAdminGesture(createUnlinkedState());

    const controlLabels = screen
      .getAllByRole(/button|switch/)
      .map(control => control.props.accessibilityLabel);

    expect(controlLabels).toEqual(['Close admin', 'New code']);
  });
});

describe('actions', () => {
  it('says when the sign-ins are cleared before guest mode is turned on', async () => {
    const {runtime} = await openAdmin({guestMode: false});
    jest.spyOn(runtime, 'previewGuestMode').mockReturnValue({when: 'now'});

    await pressControl('Guest mode', 'switch');

    expect(screen.getByText(/is signed out right away/)).toBeOnTheScreen();
  });

  it.each([
    [true, 'Turn off'],
    [false, 'Turn on'],
  ])('inverts guestMode=%p with "%s"', async (guestMode, confirmLabel) => {
    const {runtime} = await openAdmin({guestMode});
    const setGuestMode = jest.spyOn(runtime, 'setGuestMode');
    await pressControl('Guest mode', 'switch');

    await pressControl(confirmLabel);

    expect(setGuestMode.mock.calls).toEqual([[!guestMode]]);
  });

  it('keeps an account that the host confirms', async () => {
    await openAdmin();
    await pressControl('System accounts');

    await pressControl('owner@example.com', 'switch');

    expect(
      screen.getByRole('switch', {name: 'owner@example.com'}),
    ).toBeChecked();
  });

  it('has no switch for the setup account', async () => {
    await openAdmin();

    await pressControl('System accounts');

    expect(screen.getByText('Setup account · always kept')).toBeOnTheScreen();
    expect(
      screen.queryByRole('switch', {name: 'harbour.tv@example.com'}),
    ).toBeNull();
  });

  it("opens the TV's settings", async () => {
    const {runtime} = await openAdmin();
    const openSystemSettings = jest.spyOn(runtime, 'openSystemSettings');

    await pressControl('TV settings');

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('asks before it releases the ownership', async () => {
    const {runtime} = await openAdmin();
    const releaseOwnership = jest.spyOn(runtime, 'releaseOwnership');

    await pressControl('Release ownership');

    expect(listPreferredFocusLabels()).toEqual(['Cancel']);
    expect(releaseOwnership).not.toHaveBeenCalled();
  });

  it('releases the ownership once it is confirmed', async () => {
    const {runtime} = await openAdmin();
    const releaseOwnership = jest.spyOn(runtime, 'releaseOwnership');
    await pressControl('Release ownership');

    await pressControl('Release for good');

    expect(releaseOwnership).toHaveBeenCalledTimes(1);
  });
});

describe('closing', () => {
  it('closes after two minutes without input, with a dialog open too', async () => {
    await openAdmin();
    await pressControl('System accounts');

    await advanceTime(INACTIVITY_TIMEOUT_MS);

    expect(queryHeading('System accounts')).toBeNull();
    expect(queryHeading('Welcome, Ana')).toBeOnTheScreen();
  });

  it('restarts the timeout at each key press', async () => {
    const {holdKeys} = await openAdmin();
    await advanceTime(INACTIVITY_TIMEOUT_MS - 1);

    await holdKeys(['other'], 0);
    await advanceTime(INACTIVITY_TIMEOUT_MS - 1);

    expect(getButton('Close admin')).toBeOnTheScreen();
  });

  it('returns to Guest Home on Back, not to the PIN pad', async () => {
    const {pressBack} = await openAdmin();

    await pressBack();

    expect(queryHeading('Welcome, Ana')).toBeOnTheScreen();
  });

  it('closes when a checkout starts', async () => {
    const {setState} = await openAdmin();

    await setState({
      screen: 'checkoutProgress',
      clearPass: createClearPassView(['pending']),
    });

    expect(queryHeading('Signing you out')).toBeOnTheScreen();
  });

  it('stays open when guest mode is turned off', async () => {
    const {setState} = await openAdmin();

    await setState({
      screen: 'guestModeOff',
      stay: null,
      admin: createAdminView({guestMode: false}),
    });

    expect(screen.getByRole('switch', {name: 'Guest mode'})).not.toBeChecked();
  });

  it('closes when a TV without a PIN is linked', async () => {
    const {setState} = await performAdminGesture(createUnlinkedState());

    await setState(createGuestHomeState());

    expect(queryHeading('Welcome, Ana')).toBeOnTheScreen();
  });
});
