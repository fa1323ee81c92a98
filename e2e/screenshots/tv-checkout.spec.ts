import {
  createAppViews,
  createClearPassView,
  createGuestHomeState,
  createRoomReadyState,
  createStayView,
  VIEW_CHECKOUT_MS,
  VIEW_NOW_MS,
} from '../../dev/fakes/tv/tvViewFactories';
import type {ClearPassView, TvViewState} from '../../src/stores/TvViewState';
import {DAY_MS, MINUTE_MS} from '../../src/utils/timeUnits';
import {test} from '../support/TvStatePage';
import {SUNSET_PHOTO_URI, WHITE_PHOTO_URI} from './tvPhotos';

function createProgressState(clearPass: ClearPassView) {
  return createGuestHomeState({screen: 'checkoutProgress', clearPass});
}

function createStateWithDeparture(departureAtMs: number) {
  return createGuestHomeState({
    stay: createStayView({departureAtMs, checkoutAtMs: departureAtMs}),
  });
}

const everyStatusPass = createClearPassView([
  'done',
  'failed',
  'done',
  'retrying',
  'clearing',
  'pending',
  'pending',
]);
const longPass = createClearPassView([
  ...Array(24).fill('done'),
  ...Array(4).fill('clearing'),
  ...Array(12).fill('pending'),
]);

const STATES: Record<string, TvViewState> = {
  progress: createProgressState(
    createClearPassView([
      'done',
      'done',
      'done',
      'done',
      'clearing',
      'clearing',
      'pending',
    ]),
  ),
  'progress-every-status': createProgressState(everyStatusPass),
  'progress-french': {...createProgressState(everyStatusPass), language: 'fr'},
  'progress-40-apps': createProgressState({
    ...longPass,
    purpose: 'preparation',
  }),
  'room-ready': createRoomReadyState(),
  'room-ready-photo': createRoomReadyState({
    photoUri: SUNSET_PHOTO_URI,
    lastResult: null,
  }),
  'room-ready-white-photo-offline': createRoomReadyState({
    photoUri: WHITE_PHOTO_URI,
    reminderReason: 'offline',
  }),
  'partial-result': createRoomReadyState({
    unclearedItems: {
      appLabels: ['Hulu', 'Plex'],
      hasAccounts: false,
      isUnverified: false,
    },
  }),
  'partial-result-german-40-apps': createRoomReadyState({
    language: 'de',
    reminderReason: 'offline',
    unclearedItems: {
      appLabels: createAppViews(40).map(app => app.label),
      hasAccounts: true,
      isUnverified: false,
    },
  }),
};

for (const [name, state] of Object.entries(STATES)) {
  test(name, async ({tv}) => {
    await tv.renderState(state);
    await tv.captureScreen(name);
  });
}

test('Check Out', async ({tv}) => {
  await tv.renderState(createGuestHomeState());
  await tv.selectControl('Check out');
  await tv.captureScreen('check-out-options');
  await tv.selectControl('Check out now');
  await tv.captureScreen('check-out-confirmation');
  await tv.pressBack();
  await tv.selectControl('Set checkout time');
  await tv.moveFocusTo('10:30');
  await tv.captureScreen('check-out-times');
});

test('times of a two-week stay, in German', async ({tv}) => {
  await tv.renderState({
    ...createStateWithDeparture(VIEW_CHECKOUT_MS + 13 * DAY_MS),
    language: 'de',
  });
  await tv.selectControl('Auschecken');
  await tv.selectControl('Check-out-Zeit festlegen');
  await tv.captureScreen('check-out-times-two-weeks');
});

test('Check Out with 10 minutes left', async ({tv}) => {
  await tv.renderState(createStateWithDeparture(VIEW_NOW_MS + 10 * MINUTE_MS));
  await tv.selectControl('Check out');
  await tv.captureScreen('check-out-imminent');
});

test('Check Out during an early check-in', async ({tv}) => {
  await tv.renderState(
    createGuestHomeState({
      stay: createStayView({hasArrived: false, guestFirstName: null}),
    }),
  );
  await tv.selectControl('Check out');
  await tv.selectControl('Check out now');
  await tv.captureScreen('check-out-early-check-in');
});

test('Start watching', async ({tv}) => {
  await tv.renderState(createRoomReadyState());
  await tv.selectControl('Start watching');
  await tv.moveFocusTo('I’m checking in');
  await tv.captureScreen('start-watching');
});
