import {CHECKOUT_TIME, expect, test} from './support/fixtures';

const LINK_TIMEOUT_MS = 5_000;

test('check 3: scanning the QR code links the TV with guest mode on', async ({
  host,
  home: _home,
  openPhone,
  openTv,
}) => {
  const phone = await openPhone({sessionToken: host.sessionToken});
  const tv = await openTv();
  const linkUrl = await tv.showLinkCode();

  await phone.tapButton('Link TV');
  await phone.scanQrCode(linkUrl);
  await phone.chooseOption(/^Property, /, /^Harbour House/);
  await phone.fillField('Room label (optional)', 'Loft');
  await phone.tapButton('Link');

  await expect(tv.getText('Welcome, Ana')).toBeVisible({
    timeout: LINK_TIMEOUT_MS,
  });
  await phone.tapButton(/^Loft/);
  await expect(
    phone.page.getByRole('switch', {name: /^Guest mode/}),
  ).toBeChecked();
});

test('check 10: an offline TV signs out, and the phone gets the result after it reconnects', async ({
  server,
  host,
  openOccupiedTv,
  openPhone,
}) => {
  const tv = await openOccupiedTv();
  await tv.setConnected(false);
  await server.setClock(CHECKOUT_TIME);
  await expect(tv.getText('Room ready')).toBeVisible();
  expect(await tv.listSignIns()).toEqual([]);
  const phone = await openPhone({sessionToken: host.sessionToken});
  await phone.openTab('Activity');
  await phone.tapButton(/^Harbour House.*Scheduled checkout/);
  await expect(phone.getText('Waiting for 1 TV')).toBeVisible();

  await tv.setConnected(true);

  await expect(phone.getText('Everything is signed out')).toBeVisible();
});

test('check 12: a link code older than 10 minutes shows "Code expired"', async ({
  server,
  host,
  home: _home,
  openPhone,
  openTv,
}) => {
  const phone = await openPhone({sessionToken: host.sessionToken});
  const linkUrl = await (await openTv()).showLinkCode();
  await server.setClock('2027-01-16T20:55:00Z');

  await phone.tapButton('Link TV');
  await phone.scanQrCode(linkUrl);

  await expect(phone.getText('Code expired, refresh on TV')).toBeVisible();
});
