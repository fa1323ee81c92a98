import {
  createAppViews,
  createGuestHomeState,
  createPropertyView,
  createStayView,
  VIEW_NOW_MS,
} from '../../dev/fakes/tv/tvViewFactories';
import type {TvViewState} from '../../src/stores/TvViewState';
import {HOUR_MS} from '../../src/utils/timeUnits';
import {test} from '../support/TvStatePage';
import {SUNSET_PHOTO_URI, WHITE_PHOTO_URI} from './tvPhotos';

const wifi = {ssid: 'Harbour Guest', password: 'seaview-2027'};
const hostNote =
  'Make yourself at home! Coffee is in the blue tin, and the bakery on the corner opens at seven.\n\nPlease leave the keys on the kitchen table. Enjoy your stay, Marta';
const fullState = createGuestHomeState({
  photoUri: SUNSET_PHOTO_URI,
  stay: createStayView({wifi, hostNote}),
});
const longTextState = createGuestHomeState({
  language: 'de',
  apps: createAppViews(40),
  property: createPropertyView({
    groupName: 'Grandhotel am Alten Hafen',
    name: 'Panoramasuite 412',
    roomLabel: 'Schlafzimmer mit Blick auf den Leuchtturm',
  }),
  stay: createStayView({
    guestFirstName: 'Maximiliane-Wilhelma',
    wifi: {
      ssid: 'Grandhotel-am-Alten-Hafen-Gaeste',
      password: 'Leuchtturm7'.repeat(6).slice(0, 63),
    },
    hostNote: 'Frühstück gibt es von 7 bis 10 Uhr.\n'
      .repeat(14)
      .slice(0, 500)
      .trim(),
  }),
});

const STATES: Record<string, TvViewState> = {
  startup: createGuestHomeState({screen: 'loading', property: null}),
  'guest-home': createGuestHomeState({stay: createStayView({wifi})}),
  'guest-home-everything': fullState,
  'guest-home-white-photo': {...fullState, photoUri: WHITE_PHOTO_URI},
  'guest-home-nothing': createGuestHomeState({
    apps: createAppViews(3),
    stay: createStayView({guestFirstName: null}),
  }),
  'guest-home-no-apps': createGuestHomeState({apps: []}),
  'guest-home-german-40-apps': longTextState,
  'guest-home-german-every-warning': {
    ...longTextState,
    reminderReason: 'missingRights',
    unclearedItems: {
      appLabels: ['Tubi'],
      hasAccounts: true,
      isUnverified: true,
    },
  },
  'guest-home-spanish': createGuestHomeState({
    language: 'es',
    stay: createStayView({
      guestFirstName: null,
      wifi: {...wifi, password: null},
    }),
  }),
  'guest-home-french-12h': createGuestHomeState({
    language: 'fr',
    property: createPropertyView({clockFormat: '12h'}),
    stay: createStayView({guestFirstName: 'Zoë Ярослава', wifi, hostNote}),
  }),
  'guest-home-offline': createGuestHomeState({reminderReason: 'offline'}),
  'guest-home-setup-incomplete': createGuestHomeState({
    stay: null,
    reminderReason: 'missingRights',
  }),
  'guest-home-uncleared-apps': createGuestHomeState({
    unclearedItems: {
      appLabels: ['Tubi', 'Peacock'],
      hasAccounts: false,
      isUnverified: false,
    },
  }),
  'guest-home-unbooked': createGuestHomeState({
    stay: createStayView({
      isBooked: false,
      guestFirstName: null,
      checkoutAtMs: VIEW_NOW_MS + 4 * HOUR_MS,
    }),
  }),
  'guest-mode-off': createGuestHomeState({screen: 'guestModeOff', stay: null}),
};

for (const [name, state] of Object.entries(STATES)) {
  test(name, async ({tv}) => {
    await tv.renderState(state);
    await tv.captureScreen(name);
  });
}

test('apps without banners, and a launch failure', async ({tv}) => {
  await tv.renderState(createGuestHomeState(), false);
  await tv.failCommands();
  await tv.selectControl('Hulu');
  await tv.captureScreen('guest-home-launch-failure');
});

test('scrolled grid', async ({tv}) => {
  await tv.renderState(createGuestHomeState({apps: createAppViews(40)}));
  await tv.moveFocusTo('Channel 21');
  await tv.captureScreen('guest-home-scrolled');
});

test('Wi-Fi, note and language', async ({tv}) => {
  await tv.renderState(fullState);
  await tv.moveFocusTo('Wi-Fi');
  await tv.captureScreen('wifi-focused');
  await tv.selectControl('Wi-Fi');
  await tv.captureScreen('wifi-dialog');
  await tv.pressBack();
  await tv.moveFocusTo('A note from your host');
  await tv.captureScreen('note-focused');
  await tv.selectControl('A note from your host');
  await tv.captureScreen('note-dialog');
  await tv.pressBack();
  await tv.selectControl('English');
  await tv.captureScreen('language-panel');
});

test('the longest Wi-Fi and note', async ({tv}) => {
  await tv.renderState(longTextState);
  await tv.selectControl('WLAN');
  await tv.captureScreen('wifi-dialog-long');
  await tv.pressBack();
  await tv.selectControl('Nachricht von Ihrem Gastgeber');
  await tv.selectControl('Weiterlesen');
  await tv.captureScreen('note-dialog-long');
});
