import {randomUUID} from 'node:crypto';
import {AlertsService} from '../../src/alerts/alerts.service';
import {PropertyPhoto} from '../../src/guest-screens/property-photo.entity';
import {signInHost} from '../support/factories';
import {
  createSourceProperty,
  createSourceStay,
  type FakeBookingSource,
} from '../support/fake-booking-source';
import {insertDevice, insertRun} from '../support/row-factories';
import type {TestServer} from '../support/test-server';

/** Creates a host with one resource of every kind. */
export async function createTenant(
  server: TestServer,
  source: FakeBookingSource,
) {
  const {manager} = server.dataSource;
  const host = await signInHost(server);
  const [apiKey, unusedApiKey] = [randomUUID(), randomUUID()];
  source.addAccount(apiKey).stays = [
    createSourceStay('2030-06-08', '2030-06-11'),
  ];
  source.addAccount(unusedApiKey).properties = [
    createSourceProperty({externalId: 'cottage'}),
  ];

  const {body: connection} = await server.request('POST', '/connections', {
    token: host.token,
    body: {provider: 'fake', credential: {apiKey}},
  });
  const [property] = (await server.request('GET', '/properties', host)).body
    .items;
  const {currentStay: stay} = (
    await server.request('GET', `/properties/${property.id}`, host)
  ).body;
  const {body: manualStay} = await server.request(
    'POST',
    `/properties/${property.id}/manual-stays`,
    {
      token: host.token,
      body: {
        arrivalDate: '2030-06-20',
        arrivalTime: '15:00',
        departureDate: '2030-06-22',
        departureTime: '11:00',
      },
    },
  );
  const device = await insertDevice(server, property);
  const unlinkedDevice = await insertDevice(server, null);
  const {body: linkCode} = await server.request(
    'POST',
    `/devices/${unlinkedDevice.id}/link-codes`,
    unlinkedDevice,
  );
  const run = await insertRun(server, property, device, {
    result: 'partial',
    failedAppCount: 1,
    finishedAt: server.clock.getNow(),
  });
  await manager.insert(PropertyPhoto, {
    propertyId: property.id,
    image: Buffer.from('image'),
    thumbnail: Buffer.from('thumbnail'),
  });
  await server.app.get(AlertsService).raiseAlert(manager, {
    hostId: host.id,
    type: 'partialCheckout',
    dedupeKey: run.id,
    propertyId: property.id,
    runId: run.id,
  });

  return {
    host,
    apiKey,
    unusedApiKey,
    connection,
    property,
    stay,
    manualStay,
    device,
    linkCode,
    run,
  };
}

export type Tenant = Awaited<ReturnType<typeof createTenant>>;

/** Every row, except the rate limit counters, which a refused attempt may increase. */
export async function readAllRows(server: TestServer) {
  const tableNames = server.dataSource.entityMetadatas
    .map(metadata => metadata.tableName)
    .filter(name => name !== 'rate_limit');
  const selections = tableNames.map(
    name => `SELECT to_jsonb(stored) AS stored_row FROM "${name}" stored`,
  );
  return server.dataSource.query(
    `${selections.join(' UNION ALL ')} ORDER BY 1`,
  );
}
