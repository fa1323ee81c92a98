import {randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';
import {Session} from '../../src/auth/session.entity';
import {CheckoutOverride} from '../../src/reservations/checkout-override.entity';
import {openDeviceStream} from '../support/event-stream';
import {ANA, createRental, createRentalAtCheckout} from '../support/rental';
import {useTestServer} from '../support/test-server';
import {createTv, FAILED_PASS} from '../support/tv-client';
import {
  connectProvider,
  EXTENDED_CHECKOUT,
  startProvider,
  waitForMailRecipients,
} from './fault-fixtures';
import {type ProcessInstance, startTwoProcesses} from './process-instance';

const server = useTestServer();

function setClocks(instances: ProcessInstance[], now: string) {
  return Promise.all(instances.map(instance => instance.setNow(now)));
}

/** Sends the request three times to each instance at once, and returns the sorted statuses. */
async function sendDuplicates(
  instances: ProcessInstance[],
  sendRequest: (instance: ProcessInstance) => Promise<{status: number}>,
) {
  const responses = await Promise.all(
    [...instances, ...instances, ...instances].map(sendRequest),
  );
  return responses.map(response => response.status).sort();
}

it("delivers one instance's webhook to a TV on the other", async () => {
  const {provider, environment} = await startProvider();
  const [first, second] = await startTwoProcesses(server, environment);
  const account = await connectProvider(server, first, provider);
  const tv = account.tv.connectTo(second);
  const stream = await openDeviceStream(second, tv);

  account.extendStay();
  await account.sendWebhook(first);

  await stream.waitForEvent('scheduleChanged');
  expect(await tv.getStays()).toMatchObject([{checkoutAt: EXTENDED_CHECKOUT}]);
});

it('starts one run when both instances reach a checkout', async () => {
  const rental = await createRental(server);
  await rental.addTv('Bedroom');
  const stay = await rental.bookStay(ANA);
  const instances = await startTwoProcesses(server);

  await setClocks(instances, ANA.departureAt);

  await expect
    .poll(rental.listRuns)
    .toMatchObject([{id: stay.runId, deviceCount: 2}]);
});

it('sends one alert when both instances find silent TVs', async () => {
  const rental = await createRentalAtCheckout(server);
  const instances = await startTwoProcesses(server);

  await setClocks(instances, '2030-06-12T10:00:00Z');

  await expect.poll(rental.listAlerts).toMatchObject([{type: 'deviceSilent'}]);
  expect(await waitForMailRecipients(server)).toEqual([rental.host.email]);
});

it('makes one run of an override that both instances receive', async () => {
  const rental = await createRental(server);
  const stay = await rental.bookStay();
  const instances = await startTwoProcesses(server);
  const id = randomUUID();

  const statuses = await sendDuplicates(instances, instance =>
    rental.tv.connectTo(instance).sendOverride(stay, 'guestNow', {id}),
  );

  expect(statuses).toEqual([204, 204, 204, 204, 204, 204]);
  expect(await server.dataSource.manager.count(CheckoutOverride)).toBe(1);
  await expect
    .poll(rental.listRuns)
    .toMatchObject([{id: stay.runId, trigger: 'guest'}]);
});

it('sends one alert for an upload that both instances receive', async () => {
  const rental = await createRentalAtCheckout(server);
  const instances = await startTwoProcesses(server);

  const statuses = await sendDuplicates(instances, instance =>
    rental.tv.connectTo(instance).uploadResults(rental.stay, FAILED_PASS),
  );

  expect(statuses).toEqual([204, 204, 204, 204, 204, 204]);
  expect(await rental.listRuns()).toMatchObject([
    {reportedDeviceCount: 1, failedAppCount: 1},
  ]);
  expect(await waitForMailRecipients(server)).toEqual([rental.host.email]);
});

it('accepts once a link code that both instances receive', async () => {
  const {host, property} = await createRental(server);
  const newTv = await createTv(server, null);
  const body = {
    code: await newTv.createLinkCode(),
    propertyId: property.id,
    adminPin: '4821',
  };
  const instances = await startTwoProcesses(server);

  const statuses = await sendDuplicates(instances, instance =>
    instance.request('POST', '/link', {token: host.token, body}),
  );

  expect(statuses).toEqual([201, 410, 410, 410, 410, 410]);
});

it('accepts once a sign-in token that both instances receive', async () => {
  const instances = await startTwoProcesses(server);
  await instances[0].request('POST', '/auth/magic', {
    body: {email: 'host@example.com'},
  });
  await waitForMailRecipients(server);
  const token = new URL(server.inbox.messages[0].links[0]).searchParams.get(
    'token',
  );

  const statuses = await sendDuplicates(instances, instance =>
    instance.request('POST', '/auth/verify', {body: {token}}),
  );

  expect(statuses).toEqual([200, 410, 410, 410, 410, 410]);
  expect(await server.dataSource.manager.count(Session)).toBe(1);
});
