import {ANA_BOOKING, CHECKOUT_TIME, expect, test} from './support/fixtures';
import {sendWebhook} from './support/sendWebhook';

/** The specification's limit. It is shorter than the TV's polling interval, so only the event stream meets it. */
const SCHEDULE_CHANGE_TIMEOUT_MS = 5_000;

test('check 1: a fresh TV shows the manual reminder and Set up', async ({
  openTv,
}) => {
  const tv = await openTv();

  await expect(
    tv.getText('Please sign out of your apps before you leave'),
  ).toBeVisible();
  await expect(tv.getButton('Set up')).toBeVisible();
});

test('check 2: the demo keeps every sign-in and ends on the QR code', async ({
  openTv,
  server,
}) => {
  const tv = await openTv();
  await tv.signInGuest();
  const signIns = await tv.listSignIns();
  const demoShown = tv.expectTransientText('This is a checkout');

  await tv.selectControl('Set up');

  await demoShown;
  await expect(
    tv.getText('That was a demo. Nothing was signed out.'),
  ).toBeVisible();
  expect(await tv.scanQrCode()).toMatch(
    new RegExp(`^${server.url}/link/\\w{8}$`),
  );
  expect(await tv.listSignIns()).toEqual(signIns);
});

test('check 4: Guest Home greets Ana and shows the time left', async ({
  server,
  openOccupiedTv,
}) => {
  const tv = await openOccupiedTv();

  await server.setClock('2027-01-17T09:00:00Z');
  await tv.setPoweredOn(true);

  await expect(tv.getText('Welcome, Ana')).toBeVisible();
  await expect(
    tv.getText(/^Checkout Sun 11:00 · (2 h 0|1 h 59) min left$/),
  ).toBeVisible();
});

test('check 5: Check out now clears each app and the accounts', async ({
  openOccupiedTv,
}) => {
  const tv = await openOccupiedTv('Loft', {isPaused: true});

  await tv.checkOutNow();

  await expect(tv.getText('Signing you out')).toBeVisible();
  const {packages} = await tv.getDeviceState();
  const rowLabels = [...packages.map(app => app.label), 'Accounts on this TV'];
  await Promise.all(
    rowLabels.map(label => expect(tv.getText(label)).toBeVisible()),
  );
  await tv.resumeClearing();
  await expect(tv.getText('Room ready')).toBeVisible();
  expect(await tv.listSignIns()).toEqual([]);
});

test('check 6: two TVs sign out together at checkout', async ({
  server,
  openOccupiedTv,
}) => {
  const tvs = [
    await openOccupiedTv('Loft', {isPaused: true}),
    await openOccupiedTv('Bedroom', {isPaused: true}),
  ];

  await server.setClock(CHECKOUT_TIME);

  await expect
    .poll(() =>
      Promise.all(tvs.map(tv => tv.getText('Signing you out').isVisible())),
    )
    .toEqual([true, true]);
  await Promise.all(tvs.map(tv => tv.resumeClearing()));
  for (const tv of tvs) {
    await expect(tv.getText('Room ready')).toBeVisible();
    expect(await tv.listSignIns()).toEqual([]);
  }
});

test('check 7: an extension in Hostaway updates the tag within 5 s', async ({
  hostaway,
  home,
  openOccupiedTv,
}) => {
  const tv = await openOccupiedTv();

  hostaway.updateBooking(ANA_BOOKING.id, {departureDate: '2027-01-18'});
  await sendWebhook(home.webhookUrl);

  await expect(
    tv.getText(/^Checkout Mon 11:00 · 38 h \d+ min left$/),
  ).toBeVisible({timeout: SCHEDULE_CHANGE_TIMEOUT_MS});
});

test('check 8: a cancellation in Hostaway starts a run within 5 s', async ({
  hostaway,
  home,
  openOccupiedTv,
}) => {
  const tv = await openOccupiedTv('Loft', {isPaused: true});

  hostaway.updateBooking(ANA_BOOKING.id, {status: 'cancelled'});
  await sendWebhook(home.webhookUrl);

  await expect(tv.getText('Signing you out')).toBeVisible({
    timeout: SCHEDULE_CHANGE_TIMEOUT_MS,
  });
});

test('check 9: an update waits until the run ends', async ({
  server,
  openOccupiedTv,
}) => {
  const tv = await openOccupiedTv('Loft', {isPaused: true});
  await server.setClock(CHECKOUT_TIME);
  await expect(tv.getText('Signing out…')).toBeVisible();

  const signInsAtInstallation = await tv.page.evaluate(
    () =>
      new Promise(resolve => {
        const {device, getStatus} = window.tvControls!;
        device.store.subscribe(
          state =>
            state.updateStatus === 'installed' &&
            resolve(getStatus().signedInLabels),
        );
        device.pushUpdate();
        device.store.setState({isPaused: false});
      }),
  );

  expect(signInsAtInstallation).toEqual([]);
});

test('check 11: the admin gesture without the PIN leaves Admin locked', async ({
  openOccupiedTv,
}) => {
  const tv = await openOccupiedTv();

  await tv.holdBackAndMenu();
  await tv.enterPin('1111');

  await expect(tv.getText('Wrong PIN. 4 tries left.')).toBeVisible();
  await expect(tv.getText('Guest mode')).toBeHidden();
});
