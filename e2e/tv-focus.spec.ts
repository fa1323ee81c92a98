import {expect} from '@playwright/test';
import {
  createAppViews,
  createGuestHomeState,
  createRoomReadyState,
  createStayView,
  createUnlinkedState,
  VIEW_CHECKOUT_MS,
} from '../dev/fakes/tv/tvViewFactories';
import {DAY_MS} from '../src/utils/timeUnits';
import {test, type TvStatePage} from './support/TvStatePage';

const guestHomeState = createGuestHomeState({
  apps: createAppViews(13),
  stay: createStayView({
    wifi: {ssid: 'Harbour Guest', password: 'seaview-2027'},
    hostNote: 'Coffee is in the tin.',
  }),
});

async function expectEveryControlReachable(tv: TvStatePage) {
  const controls = await tv.page
    .getByRole('button')
    .or(tv.page.getByRole('switch'))
    .all();
  expect(controls.length).toBeGreaterThan(1);
  for (const control of controls) {
    await tv.moveFocusTo(control);
    await expect(control).toBeInViewport({ratio: 1});
  }
}

test('the arrow keys reach every control of Guest Home', async ({tv}) => {
  await tv.renderState(guestHomeState);

  await expectEveryControlReachable(tv);
});

test('the arrow keys reach every control of the setup screen', async ({tv}) => {
  await tv.renderState(createUnlinkedState());
  await tv.openSetup();

  await expectEveryControlReachable(tv);
});

test('the arrow keys reach every control of Admin', async ({tv}) => {
  await tv.renderState(guestHomeState);
  await tv.openAdmin();

  await expectEveryControlReachable(tv);
});

test('the footer is two presses below the first of 40 apps', async ({tv}) => {
  await tv.renderState(createGuestHomeState({apps: createAppViews(40)}));

  await tv.page.keyboard.press('ArrowDown');
  await tv.page.keyboard.press('ArrowDown');

  await expect(tv.getButton('English')).toBeFocused();
});

test('the arrow keys reach the first day of a two-week stay', async ({tv}) => {
  const departureAtMs = VIEW_CHECKOUT_MS + 13 * DAY_MS;
  await tv.renderState(
    createGuestHomeState({
      stay: createStayView({departureAtMs, checkoutAtMs: departureAtMs}),
    }),
  );
  await tv.selectControl('Check out');
  await tv.selectControl('Set checkout time');

  await tv.page.keyboard.press('ArrowLeft');
  await tv.selectControl(tv.page.getByRole('radio', {name: 'Today'}));

  await expect(tv.getButton('21:00')).toBeFocused();
});

test('a dialog keeps the focus in every direction', async ({tv}) => {
  await tv.renderState(guestHomeState);
  await tv.selectControl('Check out');

  for (const key of [
    'ArrowDown',
    'ArrowLeft',
    'ArrowRight',
    'ArrowUp',
    'ArrowUp',
    'ArrowUp',
  ]) {
    await tv.page.keyboard.press(key);

    await expect(
      tv.page.getByRole('dialog').locator('button:focus'),
    ).toBeVisible();
  }
});

for (const [opener, state] of [
  ['Check out', guestHomeState],
  ['English', guestHomeState],
  ['Wi-Fi', guestHomeState],
  ['A note from your host', guestHomeState],
  ['Start watching', createRoomReadyState()],
] as const) {
  test(`Back returns the focus to "${opener}"`, async ({tv}) => {
    await tv.renderState(state);
    await tv.selectControl(opener);
    await expect(tv.page.getByRole('dialog')).toBeVisible();

    await tv.pressBack();

    await expect(tv.getButton(opener)).toBeFocused();
  });
}

test('the focus returns to the first app when Admin closes', async ({tv}) => {
  await tv.renderState(guestHomeState);
  await tv.openAdmin();

  await tv.selectControl('Close admin');

  await expect(tv.getButton('Netflix')).toBeFocused();
});

test("a phone's camera reads the Wi-Fi card", async ({tv}) => {
  await tv.renderState(guestHomeState);

  expect(await tv.scanQrCode()).toBe(
    'WIFI:T:WPA;S:Harbour Guest;P:seaview-2027;;',
  );
});
