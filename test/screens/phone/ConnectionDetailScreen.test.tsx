import {screen} from '@testing-library/react-native';
import {createPhone} from '../../support/createPhone';
import {CONNECTION_ID} from '../../support/hostFactories';
import {
  enterText,
  openUrl,
  pressControl,
  renderPhoneApp,
} from '../../support/renderPhoneApp';
import {buildConnection, HOSTAWAY} from '../../support/setupFactories';

const SYNC_ROUTE = 'POST /connections/:id/sync';
const REPLACE_ROUTE = 'PUT /connections/:id/credential';
const DELETE_ROUTE = 'DELETE /connections/:id';

async function openConnection(connection = buildConnection()) {
  const phone = createPhone();
  phone.server.setRoute('GET /providers', () => ({items: [HOSTAWAY]}));
  for (const route of ['GET /connections/:id', SYNC_ROUTE, REPLACE_ROUTE]) {
    phone.server.setRoute(route, () => connection);
  }
  phone.server.setRoute(DELETE_ROUTE, () => {});
  await renderPhoneApp(phone);
  await openUrl(phone, `afterstay://connections/${CONNECTION_ID}`);
  await screen.findByText('Sync now');
  return phone;
}

async function replaceCredential() {
  await pressControl(/^Replace access details/);
  await enterText('Account ID', '12345');
  await enterText('API key', 'new-secret');
  await pressControl('Save');
}

it('explains a revoked credential', async () => {
  await openConnection(
    buildConnection({status: 'revoked', failure: 'credentialRefused'}),
  );

  expect(
    screen.getByText(/^The access details are no longer accepted\. /),
  ).toBeOnTheScreen();
});

it('reports skipped records', async () => {
  await openConnection(buildConnection({skippedRecordCount: 2}));

  expect(screen.getByText(/^2 entries couldn’t be read/)).toBeOnTheScreen();
});

describe('Sync now', () => {
  it('confirms a successful sync', async () => {
    await openConnection();

    await pressControl('Sync now');

    expect(screen.getByText('Bookings are up to date')).toBeOnTheScreen();
  });

  it('names the cause of a failed sync', async () => {
    const {server} = await openConnection();
    server.setRoute(SYNC_ROUTE, () =>
      buildConnection({status: 'failing', failure: 'providerUnreachable'}),
    );

    await pressControl('Sync now');

    expect(
      screen.getByText('The booking system isn’t answering'),
    ).toBeOnTheScreen();
  });
});

describe('the webhook URL', () => {
  it('comes with where to paste it', async () => {
    await openConnection();

    expect(await screen.findByText(HOSTAWAY.webhookHelp!)).toBeOnTheScreen();
  });

  it('is copied', async () => {
    const phone = await openConnection();

    await pressControl('Copy address');

    expect(phone.copyText).toHaveBeenCalledWith(buildConnection().webhookUrl);
  });

  it('is absent for a provider without webhooks', async () => {
    await openConnection(buildConnection({webhookUrl: null}));

    expect(screen.queryByText('Instant updates')).toBeNull();
  });
});

describe('replacing the credential', () => {
  it('sends the new one', async () => {
    const {server} = await openConnection();

    await replaceCredential();

    expect(server.getRequests(REPLACE_ROUTE)).toMatchObject([
      {body: {credential: {accountId: '12345', clientSecret: 'new-secret'}}},
    ]);
  });

  it('explains a credential of another account', async () => {
    const {server} = await openConnection();
    server.setFault(
      {type: 'refuse', statusCode: 422, code: 'credentialOfOtherAccount'},
      REPLACE_ROUTE,
    );

    await replaceCredential();

    expect(screen.getByText(/belongs to another account/)).toBeOnTheScreen();
  });
});

describe('removing', () => {
  it('first names what it affects', async () => {
    const {server} = await openConnection();

    await pressControl('Remove connection');

    expect(
      screen.getByText(/its 3 properties.* 5 TVs are unlinked/),
    ).toBeOnTheScreen();
    expect(server.getRequests(DELETE_ROUTE)).toEqual([]);
  });

  it('deletes the connection after the confirmation', async () => {
    const {server} = await openConnection();

    await pressControl('Remove connection');
    await pressControl('Remove');

    expect(server.getRequests(DELETE_ROUTE)).toMatchObject([
      {params: {id: CONNECTION_ID}},
    ]);
  });
});
