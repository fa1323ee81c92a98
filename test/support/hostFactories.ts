import type {
  Account,
  Alert,
  AppResult,
  Device,
  PropertyDetail,
  PropertyOverview,
  Reservation,
  RunDetail,
} from '../../src/api/generated';

/** Sunday 09:41 in Lisbon. */
export const NOW = '2027-01-10T09:41:00.000Z';

export function createId(index: number) {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export const PROPERTY_ID = createId(1);
export const CONNECTION_ID = createId(2);
export const DEVICE_ID = createId(3);
export const STAY_ID = createId(4);
export const RUN_ID = createId(5);

export function buildPage<Item>(
  items: Item[],
  nextCursor: string | null = null,
) {
  return {items, nextCursor};
}

export function buildAccount(): Account {
  return {id: createId(6), email: 'host@example.com', createdAt: NOW};
}

export function buildOverview(
  overrides: Partial<PropertyOverview> = {},
): PropertyOverview {
  return {
    propertyCount: 0,
    leavingTodayCount: 0,
    deviceCount: 0,
    onlineDeviceCount: 0,
    problemCount: 0,
    ...overrides,
  };
}

export function buildStay(overrides: Partial<Reservation> = {}): Reservation {
  return {
    id: STAY_ID,
    guestFirstName: 'Ana',
    arrivalAt: '2027-01-07T15:00:00.000Z',
    departureAt: '2027-01-10T11:00:00.000Z',
    checkoutAt: '2027-01-10T11:00:00.000Z',
    status: 'confirmed',
    isManual: false,
    hasLateCheckout: false,
    ...overrides,
  };
}

export function buildDevice(overrides: Partial<Device> = {}): Device {
  return {
    id: DEVICE_ID,
    propertyId: PROPERTY_ID,
    model: 'Google TV Streamer',
    roomLabel: 'Loft',
    guestMode: true,
    state: 'occupied',
    isOnline: true,
    lastSeenAt: NOW,
    appVersion: '1.0.0',
    missingRights: [],
    hasDroppedUploads: false,
    lastRun: null,
    ...overrides,
  };
}

/** A detail has every field of a summary, so it serves the list too. */
export function buildProperty(
  overrides: Partial<PropertyDetail> = {},
): PropertyDetail {
  return {
    id: PROPERTY_ID,
    name: 'Harbour House',
    groupName: null,
    connectionId: CONNECTION_ID,
    timeZone: 'Europe/Lisbon',
    status: 'occupied',
    problems: [],
    deviceCount: 1,
    onlineDeviceCount: 1,
    nextCheckoutAt: '2027-01-10T11:00:00.000Z',
    defaultCheckInTime: '15:00',
    defaultCheckoutTime: '11:00',
    connection: {
      id: CONNECTION_ID,
      provider: 'hostaway',
      providerName: 'Hostaway',
      status: 'ok',
      lastSyncAt: NOW,
    },
    currentStay: buildStay(),
    upcomingStays: [],
    devices: [buildDevice()],
    ...overrides,
  };
}

export function buildAppResult(
  label: string,
  overrides: Partial<AppResult> = {},
): AppResult {
  const packageName = `com.example.${label.toLowerCase().replace(/\W/g, '')}`;
  return {packageName, label, status: 'done', error: null, ...overrides};
}

type RunDevice = RunDetail['devices'][number];

export function buildRunDevice(overrides: Partial<RunDevice> = {}): RunDevice {
  return {
    deviceId: DEVICE_ID,
    roomLabel: 'Loft',
    model: 'Google TV Streamer',
    result: 'ready',
    finishedAt: '2027-01-10T09:00:20.000Z',
    isRetryPending: false,
    apps: [buildAppResult('Netflix'), buildAppResult('YouTube')],
    accounts: {status: 'done', error: null},
    ...overrides,
  };
}

export function buildRun(overrides: Partial<RunDetail> = {}): RunDetail {
  return {
    id: RUN_ID,
    propertyId: PROPERTY_ID,
    propertyName: 'Harbour House',
    groupName: null,
    timeZone: 'Europe/Lisbon',
    trigger: 'schedule',
    startedAt: '2027-01-10T09:00:00.000Z',
    finishedAt: '2027-01-10T09:00:20.000Z',
    result: 'ready',
    deviceCount: 1,
    reportedDeviceCount: 1,
    failedAppCount: 0,
    devices: [buildRunDevice()],
    ...overrides,
  };
}

export function buildAlert(overrides: Partial<Alert> = {}): Alert {
  return {
    id: createId(7),
    type: 'partialCheckout',
    createdAt: NOW,
    propertyId: PROPERTY_ID,
    propertyName: 'Harbour House',
    runId: RUN_ID,
    connectionId: null,
    connectionName: null,
    roomLabels: ['Loft'],
    ...overrides,
  };
}
