import type {ClearStatus} from '../../../src/api/generated';
import type {LaunchableApp} from '../../../src/native/tv/AppLauncher';
import type {
  AdminView,
  ClearItemView,
  ClearPassView,
  PropertyView,
  StayView,
  TvViewState,
} from '../../../src/stores/TvViewState';
import {createFakeApps} from './fakeApps';

/** A Saturday evening in Lisbon, 14 h 20 min before the checkout. */
export const VIEW_NOW_MS = Date.parse('2027-01-09T20:40:00Z');
export const VIEW_CHECKOUT_MS = Date.parse('2027-01-10T11:00:00Z');

export function createAppViews(appCount: number): LaunchableApp[] {
  return createFakeApps(appCount).map(({packageName, label}) => ({
    packageName,
    label,
    bannerUri: null,
    iconUri: null,
  }));
}

export function createPropertyView(
  overrides: Partial<PropertyView> = {},
): PropertyView {
  return {
    name: 'Harbour House',
    groupName: null,
    roomLabel: 'Loft',
    timeZone: 'Europe/Lisbon',
    clockFormat: '24h',
    ...overrides,
  };
}

export function createStayView(overrides: Partial<StayView> = {}): StayView {
  return {
    id: 'stay-1',
    isBooked: true,
    hasArrived: true,
    guestFirstName: 'Ana',
    checkoutAtMs: VIEW_CHECKOUT_MS,
    departureAtMs: VIEW_CHECKOUT_MS,
    wifi: null,
    hostNote: null,
    ...overrides,
  };
}

export function createAdminView(overrides: Partial<AdminView> = {}): AdminView {
  return {
    hasPin: true,
    pinLockedUntilMs: null,
    isLinked: true,
    guestMode: true,
    deviceState: 'occupied',
    serverStatus: 'connected',
    missingRights: [],
    pendingUploadCount: 0,
    appVersion: '1.0.0',
    deviceModel: 'Streamer 4K',
    ...overrides,
  };
}

/** One app for each of `appStatuses`; the accounts are pending. */
export function createClearPassView(
  appStatuses: (ClearStatus | 'retrying')[],
): ClearPassView {
  return {
    purpose: 'checkout',
    apps: createAppViews(appStatuses.length).map((app, index) => ({
      ...app,
      ...createClearItemView(appStatuses[index]),
    })),
    accounts: createClearItemView('pending'),
  };
}

function createClearItemView(status: ClearStatus | 'retrying'): ClearItemView {
  return {
    status: status === 'retrying' ? 'clearing' : status,
    error: status === 'failed' ? 'refused' : null,
    isRetrying: status === 'retrying',
  };
}

/** Ana's stay on a linked TV. */
export function createGuestHomeState(
  overrides: Partial<TvViewState> = {},
): TvViewState {
  return {
    screen: 'guestHome',
    language: 'en',
    property: createPropertyView(),
    photoUri: null,
    stay: createStayView(),
    apps: createAppViews(10),
    reminderReason: null,
    clearPass: null,
    lastResult: null,
    unclearedItems: null,
    watchingChoices: [],
    admin: createAdminView(),
    ...overrides,
  };
}

/** A TV that was never linked. */
export function createUnlinkedState(
  overrides: Partial<TvViewState> = {},
): TvViewState {
  return createGuestHomeState({
    screen: 'unlinkedHome',
    property: null,
    stay: null,
    reminderReason: 'unlinked',
    admin: createAdminView({
      hasPin: false,
      isLinked: false,
      deviceState: 'unlinked',
    }),
    ...overrides,
  });
}

/** Just after an early checkout, with every choice of "Start watching". */
export function createRoomReadyState(
  overrides: Partial<TvViewState> = {},
): TvViewState {
  return createGuestHomeState({
    screen: 'roomReady',
    stay: null,
    lastResult: {
      result: 'ready',
      finishedAtMs: VIEW_NOW_MS,
      clearedAppCount: 10,
    },
    watchingChoices: [
      {kind: 'stillStaying', endsAtMs: VIEW_CHECKOUT_MS},
      {kind: 'checkingIn', endsAtMs: Date.parse('2027-01-13T11:00:00Z')},
      {kind: 'justWatching', endsAtMs: Date.parse('2027-01-10T00:40:00Z')},
    ],
    admin: createAdminView({deviceState: 'ready'}),
    ...overrides,
  });
}
