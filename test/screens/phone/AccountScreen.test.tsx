import {focusManager} from '@tanstack/react-query';
import {act, screen} from '@testing-library/react-native';
import {createPhone} from '../../support/createPhone';
import {buildPage, buildProperty} from '../../support/hostFactories';
import {
  openUrl,
  pressControl,
  pressInDialog,
  renderPhoneApp,
} from '../../support/renderPhoneApp';

async function openAccount(phone = createPhone()) {
  phone.server.setRoute('DELETE /auth/session', () => undefined);
  phone.server.setRoute('DELETE /account', () => undefined);
  await renderPhoneApp(phone);
  await pressControl('Account');
  return phone;
}

async function chooseGerman() {
  await pressControl(/^Language/);
  await pressControl('Deutsch', 'radio');
}

async function returnFromBackground() {
  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));
}

describe('language', () => {
  it('follows the system by default', async () => {
    await renderPhoneApp(createPhone({systemLocale: 'fr-CA'}));

    expect(screen.getByRole('header', {name: 'Logements'})).toBeOnTheScreen();
  });

  it('changes at once', async () => {
    await openAccount();

    await chooseGerman();

    expect(screen.getByRole('header', {name: 'Konto'})).toBeOnTheScreen();
  });

  it('survives a restart', async () => {
    const phone = await openAccount();
    await chooseGerman();

    screen.unmount();
    await renderPhoneApp(phone);

    expect(screen.getByRole('header', {name: 'Unterkünfte'})).toBeOnTheScreen();
  });

  it('ignores a malformed stored value', async () => {
    const phone = createPhone();
    phone.storage.items.set('language', '{"version":1,"val');

    await renderPhoneApp(phone);

    expect(screen.getByRole('header', {name: 'Properties'})).toBeOnTheScreen();
  });
});

it('opens the system settings when notifications are off', async () => {
  const phone = createPhone();
  phone.notifier.isPermissionGranted = false;
  await openAccount(phone);

  await pressControl(/^Notifications, Off/);

  expect(phone.openAppSettings).toHaveBeenCalledTimes(1);
});

it('shows that notifications were turned on in the system settings', async () => {
  const phone = createPhone();
  phone.notifier.isPermissionGranted = false;
  await openAccount(phone);
  await pressControl(/^Notifications, Off/);

  phone.notifier.isPermissionGranted = true;
  await returnFromBackground();

  expect(await screen.findByText(/^On\. Alerts/)).toBeOnTheScreen();
});

it('does not ask for notifications again at each return to the app', async () => {
  const phone = createPhone();
  const requestPermission = jest.spyOn(phone.notifier, 'requestPermission');
  await openAccount(phone);

  await returnFromBackground();

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

describe('signing out', () => {
  it('ends the session on the server', async () => {
    const {server} = await openAccount();

    await pressControl('Sign out');
    await pressInDialog('Sign out');

    expect(server.getRequests('DELETE /auth/session')).toHaveLength(1);
  });

  it('removes the token from the keychain', async () => {
    const {secureStorage} = await openAccount();

    await pressControl('Sign out');
    await pressInDialog('Sign out');

    expect(secureStorage.items.has('sessionToken')).toBe(false);
  });

  it('works without the server', async () => {
    const {server} = await openAccount();
    server.setFault({type: 'unreachable'});

    await pressControl('Sign out');
    await pressInDialog('Sign out');

    expect(
      screen.getByRole('button', {name: 'Send sign-in link'}),
    ).toBeOnTheScreen();
  });

  it('closes the event stream', async () => {
    const {server} = await openAccount();

    await pressControl('Sign out');
    await pressInDialog('Sign out');

    expect(server.getOpenStreamCount()).toBe(0);
  });
});

describe('deleting the account', () => {
  it('names the account and sends nothing before the confirmation', async () => {
    const {server} = await openAccount();

    await pressControl('Delete account');

    expect(screen.getByText(/This deletes host@example.com/)).toBeOnTheScreen();
    expect(server.getRequests('DELETE /account')).toEqual([]);
  });

  it('sends the request after the confirmation', async () => {
    const {server} = await openAccount();

    await pressControl('Delete account');
    await pressControl('Delete everything');

    expect(server.getRequests('DELETE /account')).toHaveLength(1);
  });

  it('returns to Sign In', async () => {
    await openAccount();

    await pressControl('Delete account');
    await pressControl('Delete everything');

    expect(
      screen.getByRole('button', {name: 'Send sign-in link'}),
    ).toBeOnTheScreen();
  });

  it('stays signed in when the request fails', async () => {
    const {server, secureStorage} = await openAccount();
    server.setFault({type: 'unreachable'}, 'DELETE /account');

    await pressControl('Delete account');
    await pressControl('Delete everything');

    expect(screen.getByRole('alert')).toHaveTextContent(/can’t be reached/);
    expect(secureStorage.items.has('sessionToken')).toBe(true);
  });
});

describe('a 401 reply', () => {
  async function expireSession() {
    const phone = createPhone();
    phone.server.setRoute('GET /properties', () =>
      buildPage([buildProperty()]),
    );
    phone.server.setFault(
      {type: 'refuse', statusCode: 401, code: 'unauthorized'},
      'GET /account',
    );
    return openAccount(phone);
  }

  it('returns to Sign In with the reason', async () => {
    await expireSession();

    expect(
      screen.getByText('Your session has ended. Sign in again.'),
    ).toBeOnTheScreen();
  });

  it('leaves no cached data for the next host', async () => {
    const phone = await expireSession();
    phone.server.setRoute('POST /auth/verify', () => ({
      sessionToken: 'next-token',
    }));
    phone.server.setFault({type: 'delay', delayMs: 5_000}, 'GET /properties');

    await openUrl(phone, 'afterstay://sign-in?token=mail-token');

    expect(screen.getByRole('header', {name: 'Properties'})).toBeOnTheScreen();
    expect(screen.queryByText('Harbour House')).toBeNull();
  });
});
