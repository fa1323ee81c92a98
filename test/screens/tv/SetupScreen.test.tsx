import {fireEvent, screen} from '@testing-library/react-native';
import {
  createAppViews,
  createGuestHomeState,
  createUnlinkedState,
} from '../../../dev/fakes/tv/tvViewFactories';
import {MINUTE_MS, SECOND_MS} from '../../../src/utils/timeUnits';
import {
  advanceTime,
  getButton,
  listPreferredFocusLabels,
  pressControl,
  queryHeading,
  renderTvApp,
} from './renderTvApp';

async function openSetup() {
  const tv = await renderTvApp(createUnlinkedState());
  await pressControl('Set up');
  await pressControl('Skip demo');
  return tv;
}

async function requestMail(email: string) {
  await pressControl('Request setup by e-mail');
  fireEvent.changeText(screen.getByLabelText('E-mail address'), email);
  await pressControl('Send');
}

it('shows the manual reminder on Unlinked Home', async () => {
  await renderTvApp(createUnlinkedState());

  expect(
    screen.getByText('Please sign out of your apps before you leave'),
  ).toBeOnTheScreen();
});

it('starts Unlinked Home with the focus on Set up', async () => {
  await renderTvApp(createUnlinkedState());

  expect(listPreferredFocusLabels()).toEqual(['Set up']);
});

describe('Demo', () => {
  it("plays on the TV's own apps", async () => {
    await renderTvApp(createUnlinkedState());
    await pressControl('Set up');

    await advanceTime(SECOND_MS);

    expect(screen.getByLabelText('Netflix: Signed out')).toBeOnTheScreen();
    expect(screen.getByLabelText('Plex: Waiting')).toBeOnTheScreen();
  });

  it.each([0, 3])('ends on the link code with %i apps', async appCount => {
    await renderTvApp(createUnlinkedState({apps: createAppViews(appCount)}));
    await pressControl('Set up');

    for (let elapsedSeconds = 0; elapsedSeconds < 8; elapsedSeconds += 1) {
      await advanceTime(SECOND_MS);
    }

    expect(screen.getByText('K7QM 4XTD')).toBeOnTheScreen();
  });
});

describe('link code', () => {
  it('counts down', async () => {
    await openSetup();

    await advanceTime(18 * SECOND_MS);

    expect(screen.getByText('Expires in 9:42')).toBeOnTheScreen();
  });

  it('is hidden once it has expired', async () => {
    await openSetup();

    await advanceTime(10 * MINUTE_MS);

    expect(screen.getByText('Code expired')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Link QR code')).toBeNull();
  });

  it('is replaced on request', async () => {
    await openSetup();
    await advanceTime(10 * MINUTE_MS);

    await pressControl('New code');

    expect(screen.getByText('Expires in 10:00')).toBeOnTheScreen();
  });

  it('offers a retry when the server is unreachable', async () => {
    const {runtime} = await openSetup();
    runtime.isFailing = true;

    await pressControl('New code');

    expect(screen.getByText('Can’t reach Afterstay')).toBeOnTheScreen();
    expect(getButton('Try again')).toBeOnTheScreen();
  });
});

describe('setup by e-mail', () => {
  it('sends the address without surrounding spaces', async () => {
    const {runtime} = await openSetup();
    const requestSetupMail = jest.spyOn(runtime, 'requestSetupMail');

    await requestMail(' host@example.com ');

    expect(requestSetupMail.mock.calls).toEqual([['host@example.com']]);
  });

  it('confirms that the mail was sent', async () => {
    await openSetup();

    await requestMail('host@example.com');

    expect(queryHeading('Check your inbox')).toBeOnTheScreen();
  });

  it('shows that it is sending', async () => {
    const {runtime} = await openSetup();
    jest
      .spyOn(runtime, 'requestSetupMail')
      .mockReturnValue(new Promise(() => {}));

    await requestMail('host@example.com');

    expect(getButton('Sending…')).toBeOnTheScreen();
  });

  it('refuses an incomplete address without a request', async () => {
    const {runtime} = await openSetup();
    const requestSetupMail = jest.spyOn(runtime, 'requestSetupMail');

    await requestMail('host@');

    expect(screen.getByText(/^Enter a full address/)).toBeOnTheScreen();
    expect(requestSetupMail).not.toHaveBeenCalled();
  });

  it('keeps the address when the dialog is closed and opened again', async () => {
    await openSetup();
    await requestMail('host@');

    await pressControl('Cancel');
    await pressControl('Request setup by e-mail');

    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('host@');
  });

  it('keeps the address after a failure', async () => {
    const {runtime} = await openSetup();
    runtime.isFailing = true;

    await requestMail('host@example.com');

    expect(screen.getByText(/^Couldn’t send/)).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(
      'host@example.com',
    );
  });
});

it('returns to Unlinked Home on Back', async () => {
  const {pressBack} = await openSetup();

  await pressBack();

  expect(listPreferredFocusLabels()).toEqual(['Set up']);
});

it('is replaced by Guest Home when the TV is linked', async () => {
  const {setState} = await openSetup();

  await setState(createGuestHomeState());

  expect(queryHeading('Welcome, Ana')).toBeOnTheScreen();
});
