import {
  buildAppResult,
  buildDevice,
  buildOverview,
  buildPage,
  buildProperty,
  buildRun,
  buildRunDevice,
  buildStay,
  createId,
  RUN_ID,
} from '../../test/support/hostFactories';
import {LONG_NAME} from './phone-support';

const LONG_ROOM_LABEL = 'Schlafzimmer im Obergeschoss, Gartenseite';

const lastRun = {
  runId: RUN_ID,
  result: 'ready',
  at: '2027-01-07T11:00:00.000Z',
} as const;

export const harbourHouse = buildProperty({
  deviceCount: 3,
  devices: [
    buildDevice({lastRun}),
    buildDevice({id: createId(11), roomLabel: 'Bedroom', lastRun}),
    buildDevice({id: createId(12), roomLabel: 'Terrace', guestMode: false}),
  ],
  upcomingStays: [
    buildStay({
      id: createId(13),
      guestFirstName: 'Mateo',
      arrivalAt: '2027-01-10T15:00:00.000Z',
      checkoutAt: '2027-01-13T11:00:00.000Z',
    }),
    buildStay({
      id: createId(14),
      guestFirstName: null,
      isManual: true,
      arrivalAt: '2027-01-22T15:00:00.000Z',
      checkoutAt: '2027-01-25T11:00:00.000Z',
    }),
  ],
});

export const propertyWithProblems = buildProperty({
  id: createId(20),
  name: LONG_NAME,
  timeZone: 'Europe/Berlin',
  problems: ['partialCheckout', 'setupIncomplete', 'deviceOffline'],
  currentStay: buildStay({
    guestFirstName: 'Maximiliane-Friederi',
    hasLateCheckout: true,
    isManual: true,
  }),
  devices: [
    buildDevice({
      roomLabel: LONG_ROOM_LABEL,
      missingRights: ['clearApps'],
      hasDroppedUploads: true,
      lastRun: {...lastRun, result: 'partial'},
    }),
    buildDevice({
      id: createId(21),
      roomLabel: null,
      isOnline: false,
      lastSeenAt: '2027-01-10T07:30:00.000Z',
    }),
  ],
});

export const vacantProperty = buildProperty({
  id: createId(30),
  name: 'Old Town Studio',
  status: 'noDevices',
  deviceCount: 0,
  nextCheckoutAt: null,
  currentStay: null,
  devices: [],
});

const properties = [
  buildProperty({
    id: createId(31),
    name: 'Dune Cottage',
    deviceCount: 2,
    problems: ['partialCheckout'],
    nextCheckoutAt: '2027-01-13T10:00:00.000Z',
  }),
  harbourHouse,
  buildProperty({
    id: createId(32),
    name: '204',
    groupName: 'Hotel Marin',
    nextCheckoutAt: '2027-01-10T12:00:00.000Z',
  }),
  buildProperty({
    id: createId(33),
    name: '205',
    groupName: 'Hotel Marin',
    status: 'ready',
    nextCheckoutAt: '2027-01-15T12:00:00.000Z',
  }),
  vacantProperty,
];

const apps = ['Netflix', 'YouTube', 'Prime Video', 'Hulu'].map(label =>
  buildAppResult(label),
);

export const readyRun = buildRun({
  id: createId(40),
  trigger: 'guest',
  startedAt: lastRun.at,
  devices: [buildRunDevice({apps})],
});

export const partialRun = buildRun({
  propertyName: 'Dune Cottage',
  result: 'partial',
  failedAppCount: 1,
  devices: [
    buildRunDevice({
      roomLabel: 'Living room',
      result: 'partial',
      apps: [
        ...apps.slice(0, 3),
        buildAppResult('Hulu', {status: 'failed', error: 'refused'}),
      ],
    }),
    buildRunDevice({deviceId: createId(11), roomLabel: 'Bedroom', apps}),
  ],
});

export const waitingRun = buildRun({
  id: createId(41),
  propertyName: LONG_NAME,
  timeZone: 'Europe/Berlin',
  trigger: 'host',
  result: 'running',
  startedAt: '2027-01-09T17:20:00.000Z',
  deviceCount: 2,
  devices: [
    buildRunDevice({
      roomLabel: LONG_ROOM_LABEL,
      result: 'pending',
      apps: [],
      accounts: null,
    }),
    buildRunDevice({
      deviceId: createId(11),
      result: 'skipped',
      apps: [],
      accounts: null,
    }),
  ],
});

export const withdrawnRun = buildRun({
  id: createId(42),
  result: 'partial',
  startedAt: '2027-01-04T11:00:00.000Z',
  devices: [buildRunDevice({result: 'withdrawn', apps: [], accounts: null})],
});

const runs = [partialRun, waitingRun, readyRun, withdrawnRun];

/** The replies of GET routes, by path. */
export const sampleReplies: Record<string, object> = {
  '/properties': buildPage(properties),
  '/properties/overview': buildOverview({
    propertyCount: 5,
    leavingTodayCount: 3,
    deviceCount: 9,
    onlineDeviceCount: 8,
    problemCount: 1,
  }),
  '/runs': buildPage(runs),
  [`/devices/${createId(12)}/guest-mode-preview`]: {when: 'now', at: null},
  ...Object.fromEntries(
    [...properties, propertyWithProblems].map(property => [
      `/properties/${property.id}`,
      property,
    ]),
  ),
  ...Object.fromEntries(runs.map(run => [`/runs/${run.id}`, run])),
};
