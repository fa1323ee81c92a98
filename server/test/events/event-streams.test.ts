import {expect, it} from 'vitest';
import {EventPublisher} from '../../src/events/event-publisher';
import {openDeviceStream, openEventStream} from '../support/event-stream';
import {createProperty, signInHost} from '../support/factories';
import {insertDevice} from '../support/row-factories';
import {useTestServer} from '../support/test-server';

const server = useTestServer();
const publisher = new EventPublisher();

async function dropListenConnection() {
  await server.dataSource.query(
    `SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = current_database() AND application_name = 'afterstay-listener'`,
  );
}

it('sends a ping when a stream opens', async () => {
  const stream = await openDeviceStream(
    server,
    await insertDevice(server, null),
  );

  expect(await stream.waitForEvent('ping')).toEqual({});
});

it('reaches the TV of a property on another instance', async () => {
  const property = await createProperty(server, await signInHost(server));
  const stream = await openDeviceStream(
    await server.startInstance(),
    await insertDevice(server, property),
  );

  await publisher.publishToPropertyDevices(server.dataSource.manager, [
    property.id,
  ]);

  expect(await stream.waitForEvent('scheduleChanged')).toEqual({});
});

it('sends a host none of the events of another host', async () => {
  const [host, otherHost] = [
    await signInHost(server),
    await signInHost(server),
  ];
  const stream = await openEventStream(server, '/events', host.token);

  await publisher.publishToHost(
    server.dataSource.manager,
    otherHost.id,
    'runs',
  );
  await publisher.publishToHost(
    server.dataSource.manager,
    host.id,
    'connections',
  );

  expect(await stream.waitForEvent('changed')).toEqual({
    topic: 'connections',
    propertyId: null,
  });
});

it('names no property when several of one host change', async () => {
  const host = await signInHost(server);
  const properties = [
    await createProperty(server, host),
    await createProperty(server, host),
  ];
  const stream = await openEventStream(server, '/events', host.token);

  await publisher.publishToPropertyHosts(
    server.dataSource.manager,
    properties.map(property => property.id),
    'runs',
  );

  expect(await stream.waitForEvent('changed')).toEqual({
    topic: 'runs',
    propertyId: null,
  });
});

it('sends a change event after it has replaced a lost LISTEN connection', async () => {
  const stream = await openDeviceStream(
    server,
    await insertDevice(server, null),
  );
  await dropListenConnection();

  await server.runDueWork();

  expect(await stream.waitForEvent('scheduleChanged')).toEqual({});
});

it('delivers events through the replaced LISTEN connection', async () => {
  const host = await signInHost(server);
  const stream = await openEventStream(server, '/events', host.token);
  await dropListenConnection();
  await server.runDueWork();
  const {id: propertyId} = await createProperty(server, host);

  await publisher.publishToPropertyHosts(
    server.dataSource.manager,
    [propertyId],
    'runs',
  );

  await expect
    .poll(() => stream.events)
    .toContainEqual({name: 'changed', data: {topic: 'runs', propertyId}});
});

it.each(['/auth/session', '/account'])(
  'ends the stream on another instance after DELETE %s',
  async path => {
    const host = await signInHost(server);
    const stream = await openEventStream(
      await server.startInstance(),
      '/events',
      host.token,
    );

    await server.request('DELETE', path, {token: host.token});

    await expect(stream.closed).resolves.toBeUndefined();
  },
);

it('ends the stream of an expired session', async () => {
  const stream = await openEventStream(
    server,
    '/events',
    (await signInHost(server)).token,
  );
  server.clock.advance({days: 91});

  await server.runDueWork();

  await expect(stream.closed).resolves.toBeUndefined();
});

it('ends its streams when the instance shuts down', async () => {
  const stream = await openDeviceStream(
    await server.startInstance(),
    await insertDevice(server, null),
  );

  await server.stopExtraInstances();

  await expect(stream.closed).resolves.toBeUndefined();
});
