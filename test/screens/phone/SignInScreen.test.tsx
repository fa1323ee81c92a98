import {screen} from '@testing-library/react-native';
import {SCREEN_LINK_LIFETIME_MS} from '../../../src/stores/LinkStore';
import {
  createPhone,
  SESSION_TOKEN,
  type Phone,
} from '../../support/createPhone';
import {buildRun, RUN_ID} from '../../support/hostFactories';
import {
  enterText,
  openUrl,
  pressControl,
  renderPhoneApp,
} from '../../support/renderPhoneApp';

const SIGN_IN_URL = 'afterstay://sign-in?token=mail-token';

function createSignedOutPhone(initialUrl: string | null = null) {
  const phone = createPhone({isSignedIn: false, initialUrl});
  phone.server.setRoute('POST /auth/magic', () => undefined);
  phone.server.setRoute('POST /auth/verify', () => ({
    sessionToken: SESSION_TOKEN,
  }));
  phone.server.setRoute('GET /runs/:id', () => buildRun());
  return phone;
}

async function requestLink(email = 'host@example.com') {
  await enterText('E-mail', email);
  await pressControl('Send sign-in link');
}

async function restartWithUrl(phone: Phone, url: string) {
  screen.unmount();
  jest.spyOn(phone.deepLinks, 'getInitialUrl').mockResolvedValue(url);
  await renderPhoneApp(phone);
}

describe('requesting a link', () => {
  it('sends the address without the spaces around it', async () => {
    const {server} = await renderPhoneApp(createSignedOutPhone());

    await requestLink(' host@example.com ');

    expect(server.getRequests('POST /auth/magic')).toMatchObject([
      {body: {email: 'host@example.com'}},
    ]);
  });

  it('names the address that the link was sent to', async () => {
    await renderPhoneApp(createSignedOutPhone());

    await requestLink(' host@example.com ');

    expect(
      screen.getByText(/We sent a sign-in link to host@example.com/),
    ).toBeOnTheScreen();
  });

  it('refuses a malformed address without a request', async () => {
    const {server} = await renderPhoneApp(createSignedOutPhone());

    await requestLink('host@');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /Enter an e-mail address/,
    );
    expect(server.getRequests('POST /auth/magic')).toEqual([]);
  });

  it('keeps the address when the request is rate limited', async () => {
    const {server} = await renderPhoneApp(createSignedOutPhone());
    server.setFault({type: 'refuse', statusCode: 429, code: 'rateLimited'});

    await requestLink();

    expect(screen.getByRole('alert')).toHaveTextContent(/Too many attempts/);
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
      'host@example.com',
    );
  });

  it('sends the link again', async () => {
    const {server} = await renderPhoneApp(createSignedOutPhone());
    await requestLink();

    await pressControl('Send again');

    expect(server.getRequests('POST /auth/magic')).toHaveLength(2);
  });

  it('returns to the typed address for a correction', async () => {
    await renderPhoneApp(createSignedOutPhone());
    await requestLink('hots@example.com');

    await pressControl('Use another address');

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
      'hots@example.com',
    );
  });
});

describe('opening the mailed link', () => {
  it('stores the session token in the keychain only', async () => {
    const phone = await renderPhoneApp(createSignedOutPhone());

    await openUrl(phone, SIGN_IN_URL);

    expect(phone.secureStorage.items.get('sessionToken')).toBe(SESSION_TOKEN);
    expect([...phone.storage.items.values()].join()).not.toContain(
      SESSION_TOKEN,
    );
  });

  it('signs in when the link starts the app', async () => {
    const {server} = await renderPhoneApp(createSignedOutPhone(SIGN_IN_URL));

    expect(
      await screen.findByRole('header', {name: 'Properties'}),
    ).toBeOnTheScreen();
    expect(server.getRequests('POST /auth/verify')).toMatchObject([
      {body: {token: 'mail-token'}},
    ]);
  });

  it('says that the link has expired', async () => {
    const phone = await renderPhoneApp(createSignedOutPhone());
    phone.server.setFault({
      type: 'refuse',
      statusCode: 410,
      code: 'signInLinkExpired',
    });

    await openUrl(phone, SIGN_IN_URL);

    expect(screen.getByRole('alert')).toHaveTextContent(
      /expired or was already used/,
    );
  });

  it('retries the same link after a network failure', async () => {
    const phone = await renderPhoneApp(createSignedOutPhone());
    phone.server.setFault({type: 'unreachable'});
    await openUrl(phone, SIGN_IN_URL);
    phone.server.setFault(null);

    await pressControl('Try again');

    expect(
      await screen.findByRole('header', {name: 'Properties'}),
    ).toBeOnTheScreen();
  });

  it('does not switch the account of a signed-in host', async () => {
    const phone = await renderPhoneApp();

    await openUrl(phone, SIGN_IN_URL);

    expect(screen.getByText('You’re already signed in')).toBeOnTheScreen();
    expect(phone.server.getRequests('POST /auth/verify')).toEqual([]);
  });
});

describe('a link opened while signed out', () => {
  it('asks to sign in before linking a TV', async () => {
    await renderPhoneApp(createSignedOutPhone('afterstay://link/K7QM4XTD'));

    expect(
      screen.getByText('Sign in to finish linking your TV.'),
    ).toBeOnTheScreen();
  });

  it('opens after sign-in', async () => {
    const phone = await renderPhoneApp(
      createSignedOutPhone(`afterstay://runs/${RUN_ID}`),
    );

    await openUrl(phone, SIGN_IN_URL);

    expect(
      await screen.findByText('Everything is signed out'),
    ).toBeOnTheScreen();
  });

  it('opens after a sign-in that restarts the app', async () => {
    const phone = await renderPhoneApp(
      createSignedOutPhone(`afterstay://runs/${RUN_ID}`),
    );

    await restartWithUrl(phone, SIGN_IN_URL);

    expect(
      await screen.findByText('Everything is signed out'),
    ).toBeOnTheScreen();
  });

  it('is dropped when the host returns much later', async () => {
    const phone = await renderPhoneApp(
      createSignedOutPhone(`afterstay://runs/${RUN_ID}`),
    );
    phone.server.setNowMs(phone.server.getNowMs() + SCREEN_LINK_LIFETIME_MS);

    await restartWithUrl(phone, SIGN_IN_URL);

    expect(
      await screen.findByRole('header', {name: 'Properties'}),
    ).toBeOnTheScreen();
    expect(phone.server.getRequests('GET /runs/:id')).toEqual([]);
  });
});
