import {CHECKOUT_TIME, expect, test} from './support/fixtures';
import {HOST_EMAIL} from './support/TestHost';

const HULU_PACKAGE_NAME = 'com.hulu.livingroomplus';

test('a host connects Hostaway from the phone', async ({
  host,
  hostaway,
  openPhone,
}) => {
  hostaway.addUnit({id: 1, name: 'Harbour House'});
  const phone = await openPhone({sessionToken: host.sessionToken});
  const [accountId, apiKey] = Object.values(hostaway.credential);
  await phone.tapButton('Connect a booking system');
  await phone.tapButton('Hostaway');
  await phone.fillField('Account ID', accountId);
  await phone.fillField('API key', ` ${apiKey} `);

  await phone.tapButton('Save');
  await expect(phone.getButton('Copy address')).toBeVisible();
  await phone.tapButton('Back');

  await expect(phone.getButton(/^Harbour House/)).toBeVisible();
});

test('a link opened while signed out continues after sign-in', async ({
  server,
  home: _home,
  openPhone,
  openTv,
}) => {
  const phone = await openPhone();
  const linkUrl = await (await openTv()).showLinkCode();
  await expect(phone.getButton('Send sign-in link')).toBeVisible();
  await phone.openWebLink(linkUrl);
  await phone.fillField('E-mail', HOST_EMAIL);
  await phone.tapButton('Send sign-in link');
  await expect.poll(() => server.dev.listMail()).toHaveLength(2);

  await phone.openWebLink((await server.waitForMail(HOST_EMAIL)).links[0]);

  await expect(phone.getText('Google TV Streamer')).toBeVisible();
});

test('"Sign out now" on the phone clears the TV', async ({
  openOccupiedTv,
  openPhoneAtHome,
}) => {
  const tv = await openOccupiedTv();
  const phone = await openPhoneAtHome();

  await phone.tapButton('Sign out now');
  await phone.tapButton('Sign out');

  await expect(tv.getText('Room ready')).toBeVisible();
  expect(await tv.listSignIns()).toEqual([]);
});

test('a late checkout keeps the guest signed in past the booking’s checkout', async ({
  server,
  openOccupiedTv,
  openPhoneAtHome,
}) => {
  const tv = await openOccupiedTv();
  const phone = await openPhoneAtHome();
  await phone.tapButton('Late checkout');
  await phone.pickDateTime(/^Time/, '13:30');
  await phone.tapButton('Save');
  await expect(tv.getText(/^Checkout Sun 13:30/)).toBeVisible();

  await server.setClock(CHECKOUT_TIME);

  await expect(
    tv.getText(/^Checkout Sun 13:30 · 2 h (30|29) min left$/),
  ).toBeVisible();
  expect(await tv.listSignIns()).toContain('Netflix');
});

test('a partial checkout shows a notification that opens its result', async ({
  server,
  openOccupiedTv,
  openPhoneAtHome,
}) => {
  await openOccupiedTv('Loft', {failingNames: [HULU_PACKAGE_NAME]});
  const phone = await openPhoneAtHome();

  await server.setClock(CHECKOUT_TIME);
  await phone.pressNotification('Sign-out incomplete at Harbour House');

  await expect(phone.getText('1 app may still be signed in')).toBeVisible();
});

test('a partial checkout sends a mail without the guest’s name', async ({
  server,
  openOccupiedTv,
}) => {
  await openOccupiedTv('Loft', {failingNames: [HULU_PACKAGE_NAME]});

  await server.setClock(CHECKOUT_TIME);

  expect(
    (await server.waitForMail(HOST_EMAIL, /Harbour House/)).text,
  ).not.toContain('Ana');
});

test('"Try again" on the phone finishes a partial checkout', async ({
  server,
  host,
  openOccupiedTv,
  openPhone,
}) => {
  const tv = await openOccupiedTv('Loft', {failingNames: [HULU_PACKAGE_NAME]});
  await server.setClock(CHECKOUT_TIME);
  await expect(tv.getText('Sign-out incomplete')).toBeVisible();
  await tv.setDeviceState({failingNames: []});
  const phone = await openPhone({sessionToken: host.sessionToken});
  await phone.openTab('Activity');
  await phone.tapButton(/^Harbour House.*Scheduled checkout/);

  await phone.tapButton('Try again');

  await expect(tv.getText('Room ready')).toBeVisible();
  await expect(phone.getText('Everything is signed out')).toBeVisible();
});

test('deleting the account unlinks its TVs', async ({
  host,
  openOccupiedTv,
  openPhone,
}) => {
  const tv = await openOccupiedTv();
  const phone = await openPhone({sessionToken: host.sessionToken});
  await phone.openTab('Account');

  await phone.tapButton('Delete account');
  await phone.tapButton('Delete everything');

  await expect(tv.getButton('Set up')).toBeVisible();
  await expect(phone.getButton('Send sign-in link')).toBeVisible();
});
