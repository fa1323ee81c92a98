import {randomUUID} from 'node:crypto';
import {TEST_START_TIME} from '../support/test-server';
import type {Operation} from './api-operations';
import type {Tenant} from './tenant';

const APP = {packageName: 'com.example.films', label: 'Films'};
const MANUAL_STAY = {
  guestFirstName: 'Noor',
  arrivalDate: '2030-07-01',
  arrivalTime: '15:00',
  departureDate: '2030-07-03',
  departureTime: '11:00',
};
const PROPERTY_SETTINGS = {
  name: 'Loft',
  timeZone: 'UTC',
  defaultCheckInTime: '16:00',
  defaultCheckoutTime: '12:00',
};

export function getValidPath(operation: Operation, tenant: Tenant) {
  const resourceByCollection: Record<string, {id: string}> = {
    connections: tenant.connection,
    devices: tenant.device,
    'manual-stays': tenant.manualStay,
    properties: tenant.property,
    reservations: tenant.stay,
    runs: tenant.run,
  };
  return operation.path
    .replace(
      '{id}',
      () => resourceByCollection[operation.path.split('/')[1]].id,
    )
    .replace('{webhookToken}', tenant.connection.webhookUrl.split('/').at(-1));
}

export function getValidToken({caller}: Operation, tenant: Tenant) {
  return caller === 'device' ? tenant.device.token : tenant.host.token;
}

/** Returns a body that sets every field of the operation, or undefined when it takes no JSON. */
export function getValidBody(
  operation: Operation,
  {apiKey, unusedApiKey, property, stay, linkCode}: Tenant,
) {
  const connectionInput = {
    provider: 'fake',
    credential: {apiKey: unusedApiKey},
    property: PROPERTY_SETTINGS,
  };
  const bodyByOperationId: Record<string, object> = {
    requestMagicLink: {email: 'host@example.com'},
    verifyMagicLink: {token: 'unknown'},
    testConnection: connectionInput,
    createConnection: connectionInput,
    replaceCredential: {credential: {apiKey}},
    updateProperty: PROPERTY_SETTINGS,
    updateGuestScreen: {
      language: 'de',
      clockFormat: '12h',
      wifi: {ssid: 'Loft', password: 'password'},
      hostNote: 'Enjoy!',
      hiddenPackageNames: [APP.packageName],
    },
    createManualStay: MANUAL_STAY,
    updateManualStay: MANUAL_STAY,
    setLateCheckout: {checkoutAt: '2030-06-11T14:00:00Z'},
    signOutProperty: {reservationId: stay.id},
    previewLink: {code: linkCode.code, propertyId: property.id},
    linkDevice: {
      code: linkCode.code,
      propertyId: property.id,
      roomLabel: 'Bedroom',
      adminPin: '1234',
    },
    updateDevice: {roomLabel: 'Bedroom', guestMode: false, adminPin: '1234'},
    registerDevice: {model: 'Chromecast', appVersion: '1.0.0'},
    requestSetupMail: {email: 'host@example.com'},
    createOverride: {
      id: randomUUID(),
      stayId: stay.id,
      source: 'guestScheduled',
      requestedAt: TEST_START_TIME,
      checkoutAt: '2030-06-11T08:00:00Z',
    },
    sendHeartbeat: {
      appVersion: '1.0.1',
      state: 'occupied',
      activeStayId: stay.id,
      isClearRequired: false,
      updateDeferred: false,
      missingRights: ['clearApps'],
      droppedUploadCount: 0,
    },
    reportApps: {apps: [{...APP, isCleared: true}]},
    setGuestMode: {
      guestMode: false,
      activationId: randomUUID(),
      stayId: stay.id,
      requestedAt: TEST_START_TIME,
    },
    uploadRunResults: {
      stayId: null,
      clearRequestId: null,
      trigger: 'host',
      startedAt: TEST_START_TIME,
      finishedAt: TEST_START_TIME,
      outcome: 'cleared',
      apps: [{...APP, status: 'failed', error: 'timeout'}],
      accounts: {status: 'done', error: null},
    },
  };
  if (operation.hasJsonBody && !bodyByOperationId[operation.id]) {
    throw new Error(`getValidBody has no body for ${operation.id}`);
  }
  return bodyByOperationId[operation.id];
}
