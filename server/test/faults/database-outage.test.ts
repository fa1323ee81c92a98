import {expect, it} from 'vitest';
import {blockWrites} from '../support/block-writes';
import {openDeviceStream} from '../support/event-stream';
import {ANA, createRental, createRentalAtCheckout} from '../support/rental';
import {useTestServer} from '../support/test-server';
import {FAILED_PASS} from '../support/tv-client';
import {
  connectProvider,
  EXTENDED_CHECKOUT,
  startProvider,
  terminateConnections,
  waitForMailRecipients,
} from './fault-fixtures';
import {startProcess} from './process-instance';
import {startTcpProxy} from './tcp-proxy';

/** Enough for the tasks that run every second to fail more than once. */
const OUTAGE_CONNECTION_ATTEMPT_COUNT = 15;

const server = useTestServer();

async function startProcessBehindProxy(
  environment: Record<string, string> = {},
) {
  const database = await startTcpProxy(server.appOptions.settings.databaseUrl);
  const instance = await startProcess(server, {
    ...environment,
    DATABASE_URL: database.url,
  });
  const endOutage = async () => {
    await expect
      .poll(database.getRefusedCount)
      .toBeGreaterThan(OUTAGE_CONNECTION_ATTEMPT_COUNT);
    database.resumeConnections();
  };
  return {instance, startOutage: database.refuseConnections, endOutage};
}

it('tells a TV of a change that was published while LISTEN was down', async () => {
  const {tv, bookStay} = await createRental(server);
  const {instance, startOutage, endOutage} = await startProcessBehindProxy();
  const stream = await openDeviceStream(instance, tv);

  startOutage();
  const stay = await bookStay();
  await endOutage();

  await stream.waitForEvent('scheduleChanged');
  expect(await tv.connectTo(instance).getStays()).toMatchObject([
    {id: stay.id},
  ]);
});

it('starts the run of a checkout that was reached during an outage', async () => {
  const rental = await createRental(server);
  const stay = await rental.bookStay(ANA);
  const {instance, startOutage, endOutage} = await startProcessBehindProxy();

  startOutage();
  await instance.setNow(ANA.departureAt);
  await endOutage();

  await expect.poll(rental.listRuns).toMatchObject([{id: stay.runId}]);
});

it('answers an upload during an outage with a status that the TV retries', async () => {
  const {tv, stay} = await createRentalAtCheckout(server);
  const {instance, startOutage} = await startProcessBehindProxy();

  startOutage();
  const response = await tv.connectTo(instance).uploadResults(stay);

  expect(response.status).toBeGreaterThanOrEqual(500);
});

it('sends mail again after an outage', async () => {
  const rental = await createRentalAtCheckout(server);
  const {startOutage, endOutage} = await startProcessBehindProxy();

  startOutage();
  await rental.tv.uploadResults(rental.stay, FAILED_PASS);
  await endOutage();

  expect(await waitForMailRecipients(server)).toEqual([rental.host.email]);
});

it('does not repeat a mail that was delivered during an outage', async () => {
  const rental = await createRentalAtCheckout(server);
  const smtp = await startTcpProxy(server.inbox.smtpUrl);
  smtp.holdConnections();
  const {startOutage, endOutage} = await startProcessBehindProxy({
    SMTP_URL: smtp.url,
  });
  await rental.tv.uploadResults(rental.stay, FAILED_PASS);
  await expect.poll(smtp.getHeldCount).toBe(1);

  startOutage();
  smtp.resumeConnections();
  await expect.poll(() => server.inbox.messages).toHaveLength(1);
  await endOutage();

  expect(await waitForMailRecipients(server)).toEqual([rental.host.email]);
});

it('sends later mail after it lost the connection that was recording a job', async () => {
  const smtp = await startTcpProxy(server.inbox.smtpUrl);
  smtp.holdConnections();
  const instance = await startProcess(server, {SMTP_URL: smtp.url});
  await server.request('POST', '/auth/magic', {
    body: {email: 'first@example.com'},
  });
  await expect.poll(smtp.getHeldCount).toBe(1);
  const jobs = await blockWrites(server, 'graphile_worker._private_jobs');
  smtp.resumeConnections();
  await jobs.waitForBlockedWrite('delete');

  await terminateConnections(server);
  await jobs.releaseLock();
  await server.request('POST', '/auth/magic', {
    body: {email: 'second@example.com'},
  });

  await expect
    .poll(() => server.inbox.messages)
    .toMatchObject([{to: 'first@example.com'}, {to: 'second@example.com'}]);
  await expect
    .poll(() => instance.request('GET', '/health'))
    .toMatchObject({status: 200});
});

/** Terminates the database connection of an upload that has stored its results, but not its alert. */
async function interruptUpload() {
  const rental = await createRentalAtCheckout(server);
  const tv = rental.tv.connectTo(await startProcess(server));
  const uploadResults = () => tv.uploadResults(rental.stay, FAILED_PASS);
  const alerts = await blockWrites(server, 'alert');
  const upload = uploadResults();
  await alerts.waitForBlockedWrite();
  await terminateConnections(server);
  const response = await upload;
  await alerts.releaseLock();
  return {...rental, response, uploadResults};
}

it('stores nothing of an upload whose connection is terminated', async () => {
  const {response, listRuns} = await interruptUpload();

  expect(response.status).toBe(500);
  expect(await listRuns()).toMatchObject([{reportedDeviceCount: 0}]);
});

it('stores the retry of an upload whose connection was terminated', async () => {
  const {host, listRuns, uploadResults} = await interruptUpload();

  await expect.poll(uploadResults).toMatchObject({status: 204});

  expect(await listRuns()).toMatchObject([{reportedDeviceCount: 1}]);
  expect(await waitForMailRecipients(server)).toEqual([host.email]);
});

it('repeats a sync whose connection is terminated', async () => {
  const {provider, environment} = await startProvider();
  const instance = await startProcess(server, environment);
  const account = await connectProvider(server, instance, provider);
  const reservations = await blockWrites(server, 'reservation');
  account.extendStay();
  await account.sendWebhook(instance);
  await reservations.waitForBlockedWrite('insert');

  await terminateConnections(server);
  await reservations.releaseLock();

  await expect
    .poll(async () => {
      // A failed sync is retried after a delay on the instance's clock.
      server.clock.advance({seconds: 1});
      await instance.setNow(server.clock.getNow().toISOString());
      return account.getCheckouts();
    })
    .toEqual([EXTENDED_CHECKOUT]);
});
