import {expect, it} from 'vitest';
import {ALERT_TYPES, type Alert} from '../../src/alerts/alert.entity';
import {AlertsService} from '../../src/alerts/alerts.service';
import {openEventStream} from '../support/event-stream';
import {createProperty, signInHost} from '../support/factories';
import {PUBLIC_URL, useTestServer} from '../support/test-server';

const RUN_ID = '0b9d6c1e-5a53-4c0e-9d55-1f6f2f0c7a11';

const server = useTestServer();

async function createHostWithProperty(propertyValues = {}) {
  const host = await signInHost(server);
  const property = await createProperty(server, host, propertyValues);
  const alert = {
    hostId: host.id,
    type: 'partialCheckout',
    dedupeKey: 'key',
    propertyId: property.id,
  } as const;
  const raiseAlert = (values: Partial<Alert> = {}) =>
    server.dataSource.transaction(manager =>
      server.app.get(AlertsService).raiseAlert(manager, {...alert, ...values}),
    );
  return {host, property, alert, raiseAlert};
}

async function listAlerts(token: string, query = '') {
  return (await server.request('GET', `/alerts${query}`, {token})).body;
}

it('mails the host the property, the rooms and a link to the run', async () => {
  const {host, raiseAlert} = await createHostWithProperty({
    groupName: 'Hotel Aurora',
    name: 'Room 12',
  });

  await raiseAlert({runId: RUN_ID, roomLabels: ['Loft', 'Bedroom']});
  await server.runDueJobs();

  expect(server.inbox.messages).toMatchObject([
    {
      to: host.email,
      subject: 'Some apps may still be signed in at Hotel Aurora · Room 12',
      text: expect.stringContaining('Loft and Bedroom'),
      links: [`${PUBLIC_URL}/open/runs/${RUN_ID}`],
    },
  ]);
});

it.each(ALERT_TYPES)('names the subject of a %s alert', async type => {
  const {property, raiseAlert} = await createHostWithProperty();

  await raiseAlert({type, connectionId: property.connectionId});
  await server.runDueJobs();

  expect(server.inbox.messages[0].subject).toContain('Harbour House');
});

it('treats markup in a name as text', async () => {
  const {raiseAlert} = await createHostWithProperty({name: '<b>Loft</b>'});

  await raiseAlert();
  await server.runDueJobs();

  expect(server.inbox.messages[0].html).toContain('&lt;b&gt;Loft');
  expect(server.inbox.messages[0].html).not.toContain('<b>');
});

it('reports an incident once when it is raised concurrently', async () => {
  const {host, raiseAlert} = await createHostWithProperty();

  await Promise.all([raiseAlert(), raiseAlert(), raiseAlert()]);
  await server.runDueJobs();

  expect((await listAlerts(host.token)).items).toHaveLength(1);
  expect(server.inbox.messages).toHaveLength(1);
});

it('sends no mail when the transaction rolls back', async () => {
  const {alert} = await createHostWithProperty();

  const transaction = server.dataSource.transaction(async manager => {
    await server.app.get(AlertsService).raiseAlert(manager, alert);
    throw new Error('rollback');
  });
  await expect(transaction).rejects.toThrow('rollback');
  await server.runDueJobs();

  expect(server.inbox.messages).toEqual([]);
});

it('notifies the open app', async () => {
  const {host, raiseAlert} = await createHostWithProperty();
  const stream = await openEventStream(server, '/events', host.token);

  await raiseAlert();

  expect(await stream.waitForEvent('alertRaised')).toEqual({});
});

it('pages the alerts, newest first', async () => {
  const {host, raiseAlert} = await createHostWithProperty();
  for (const label of ['first', 'second', 'third']) {
    await raiseAlert({dedupeKey: label, roomLabels: [label]});
    server.clock.advance({minutes: 1});
  }

  const firstPage = await listAlerts(host.token, '?limit=2');
  const secondPage = await listAlerts(
    host.token,
    `?limit=2&cursor=${firstPage.nextCursor}`,
  );

  expect(firstPage.items).toMatchObject([
    {roomLabels: ['third']},
    {roomLabels: ['second']},
  ]);
  expect(secondPage).toMatchObject({
    items: [{roomLabels: ['first']}],
    nextCursor: null,
  });
});
