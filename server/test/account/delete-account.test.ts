import {expect, it} from 'vitest';
import {AlertsService} from '../../src/alerts/alerts.service';
import {openDeviceStream} from '../support/event-stream';
import {createProperty, signInHost} from '../support/factories';
import {insertRun, insertStay} from '../support/row-factories';
import {useTestServer} from '../support/test-server';
import {createTv} from '../support/tv-client';

const server = useTestServer();

async function createAccount() {
  const host = await signInHost(server);
  const property = await createProperty(server, host);
  await insertStay(server, property);
  const tv = await createTv(server, property, {roomLabel: 'Loft'});
  await insertRun(server, property, tv);
  await server.app.get(AlertsService).raiseAlert(server.dataSource.manager, {
    hostId: host.id,
    type: 'setupIncomplete',
    dedupeKey: 'key',
    propertyId: property.id,
  });
  return {host, property, tv};
}

async function listNonEmptyTables() {
  const tableNames = [];
  for (const {target, tableName} of server.dataSource.entityMetadatas) {
    if (await server.dataSource.manager.exists(target)) {
      tableNames.push(tableName);
    }
  }
  return tableNames;
}

it('leaves nothing but the TV registrations', async () => {
  const {host} = await createAccount();

  const response = await server.request('DELETE', '/account', {
    token: host.token,
  });

  expect(response.status).toBe(204);
  expect(await listNonEmptyTables()).toEqual(['device']);
});

it('tells the TVs that they are unlinked', async () => {
  const {host, tv} = await createAccount();
  const stream = await openDeviceStream(server, tv);

  await server.request('DELETE', '/account', {token: host.token});

  await stream.waitForEvent('scheduleChanged');
  expect(await tv.getSchedule()).toMatchObject({
    property: null,
    roomLabel: null,
    stays: [],
  });
});

it('keeps the data of other hosts', async () => {
  const {host} = await createAccount();
  const other = await createAccount();

  await server.request('DELETE', '/account', {token: host.token});

  const response = await server.request(
    'GET',
    `/properties/${other.property.id}`,
    {token: other.host.token},
  );
  expect(response.body).toMatchObject({
    deviceCount: 1,
    currentStay: {guestFirstName: 'Ana'},
  });
});
