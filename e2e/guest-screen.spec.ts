import {PNG} from 'pngjs';
import {CHECKOUT_TIME, expect, test as baseTest} from './support/fixtures';
import type {PhonePage} from './support/PhonePage';
import type {TvPage} from './support/TvPage';

const test = baseTest.extend<{tv: TvPage; phone: PhonePage}>({
  tv: ({openOccupiedTv}, provide) => openOccupiedTv().then(provide),
  /** On the Guest screen settings of the TV's property. */
  phone: async ({tv: _tv, openPhoneAtHome}, provide) => {
    const phone = await openPhoneAtHome();
    await phone.tapButton(/^Guest screen/);
    await provide(phone);
  },
});

function createRedPhoto() {
  const photo = new PNG({width: 1600, height: 1200});
  photo.data.fill(Buffer.from([255, 0, 0, 255]));
  return {
    name: 'photo.png',
    mimeType: 'image/png',
    buffer: PNG.sync.write(photo),
  };
}

async function isBackdropRed(tv: TvPage) {
  const [red, , blue] = PNG.sync.read(
    await tv.page.screenshot({clip: {x: 940, y: 200, width: 4, height: 4}}),
  ).data;
  return red > 2 * blue;
}

async function restartOffline(tv: TvPage) {
  await tv.setConnected(false);
  await tv.setPoweredOn(true);
}

test('a photo becomes the TV’s backdrop, also offline', async ({phone, tv}) => {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton('Add photo');
  await (await fileChooser).setFiles(createRedPhoto());
  await expect.poll(() => isBackdropRed(tv)).toBe(true);

  await restartOffline(tv);

  await expect.poll(() => isBackdropRed(tv)).toBe(true);
});

test('the Wi-Fi shows as a QR code with escaped characters, also offline', async ({
  phone,
  tv,
}) => {
  await phone.fillField('Network name', 'Harbour; Guest');
  await phone.fillField('Password', 'sea:view,"27\\');
  await phone.tapButton('Save');
  await expect(tv.getText('Harbour; Guest')).toBeVisible();

  await restartOffline(tv);
  await tv.selectControl(/^Wi-Fi/);

  expect(await tv.scanQrCode()).toBe(
    'WIFI:T:WPA;S:Harbour\\; Guest;P:sea\\:view\\,\\"27\\\\;;',
  );
});

test('the host’s note shows as plain text, also offline', async ({
  phone,
  tv,
}) => {
  const note = '<b>Bom dia!</b> The {{bakery}} opens at 7.';
  await phone.fillField('Note for guests', note);
  await phone.tapButton('Save');
  await expect(tv.getText(note)).toBeVisible();

  await restartOffline(tv);

  await expect(tv.getText(note)).toBeVisible();
});

test('a hidden app leaves the grid and is still cleared', async ({
  server,
  phone,
  tv,
}) => {
  await phone.page.getByRole('switch', {name: /^Netflix/}).click();
  await phone.tapButton('Save');
  await expect(tv.getButton('Netflix')).toBeHidden();

  await server.setClock(CHECKOUT_TIME);

  await expect(tv.getText('Room ready')).toBeVisible();
  expect(await tv.listSignIns()).toEqual([]);
});

test('the TV follows the property’s language', async ({phone, tv}) => {
  await phone.chooseOption(/^Language/, 'Deutsch');

  await phone.tapButton('Save');

  await expect(tv.getText('Willkommen, Ana')).toBeVisible();
});

test('the TV follows the property’s clock format', async ({phone, tv}) => {
  await phone.chooseOption(/^Clock/, /^12-hour/);

  await phone.tapButton('Save');

  await expect(tv.getText(/11:00 AM/)).toBeVisible();
});

test('a guest’s language resets at checkout', async ({server, tv}) => {
  await tv.selectControl(/English/);
  await tv.selectControl(tv.page.getByLabel('Français'));
  await expect(tv.getText('Bienvenue, Ana')).toBeVisible();

  await server.setClock(CHECKOUT_TIME);

  await expect(tv.getText('Room ready')).toBeVisible();
});

test('a manual stay is greeted and signed out like a booked one', async ({
  server,
  tv,
  openPhoneAtHome,
}) => {
  const phone = await openPhoneAtHome();
  await phone.tapButton(/^Add a stay/);
  await phone.fillField(/^Guest’s first name/, 'Inês');
  await phone.pickDateTime(/^Arrival/, '2027-01-18');
  await phone.pickDateTime(/^Departure/, '2027-01-20');
  await phone.tapButton('Save');
  await expect(phone.getButton(/^Inês/)).toBeVisible();
  await server.setClock('2027-01-18T15:00:00Z');
  await expect(tv.getText('Welcome, Inês')).toBeVisible();
  await tv.signInGuest();

  await server.setClock('2027-01-20T11:00:00Z');

  await expect(tv.getText('Room ready')).toBeVisible();
  expect(await tv.listSignIns()).toEqual([]);
});
