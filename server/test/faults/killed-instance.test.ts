import {expect, it} from 'vitest';
import {blockWrites} from '../support/block-writes';
import {ANA, createRental, createRentalAtCheckout} from '../support/rental';
import {useTestServer} from '../support/test-server';
import {FAILED_PASS} from '../support/tv-client';
import {
  connectProvider,
  EXTENDED_CHECKOUT,
  startProvider,
  waitForMailRecipients,
} from './fault-fixtures';
import {startProcess, startTwoProcesses} from './process-instance';
import {startTcpProxy} from './tcp-proxy';

const server = useTestServer();

it.each([
  {fault: 'kill', description: 'was killed'},
  {fault: 'suspend', description: 'stopped answering'},
] as const)(
  'starts the run that an instance was starting when it $description',
  async ({fault}) => {
    const rental = await createRental(server);
    await rental.addTv('Bedroom');
    const stay = await rental.bookStay(ANA);
    const [failing, survivor] = await startTwoProcesses(server);
    const runs = await blockWrites(server, 'checkout_run');
    await failing.setNow(ANA.departureAt);
    await runs.waitForBlockedWrite();

    await failing[fault]();
    await runs.releaseLock();
    await survivor.setNow(ANA.departureAt);

    await expect
      .poll(rental.listRuns)
      .toMatchObject([{id: stay.runId, deviceCount: 2}]);
  },
);

it('stores once, and alerts once for, an upload that a killed instance was storing', async () => {
  const rental = await createRentalAtCheckout(server);
  const [killed, survivor] = await startTwoProcesses(server);
  const alerts = await blockWrites(server, 'alert');
  const lostUpload = rental.tv
    .connectTo(killed)
    .uploadResults(rental.stay, FAILED_PASS)
    .catch(() => 'no reply');
  await alerts.waitForBlockedWrite();

  await killed.kill();
  await alerts.releaseLock();
  await rental.tv.connectTo(survivor).uploadResults(rental.stay, FAILED_PASS);

  expect(await lostUpload).toBe('no reply');
  expect(await rental.listRuns()).toMatchObject([
    {reportedDeviceCount: 1, failedAppCount: 1},
  ]);
  expect(await waitForMailRecipients(server)).toEqual([rental.host.email]);
});

it('repeats the sync that a killed instance was storing', async () => {
  const {provider, environment} = await startProvider();
  const killed = await startProcess(server, environment);
  const account = await connectProvider(server, killed, provider);
  const reservations = await blockWrites(server, 'reservation');
  account.extendStay();
  await account.sendWebhook(killed);
  await reservations.waitForBlockedWrite('insert');

  await killed.kill();
  await reservations.releaseLock();
  await startProcess(server, environment);

  await expect.poll(account.getCheckouts).toEqual([EXTENDED_CHECKOUT]);
});

it('sends once the mail that a killed instance was sending', async () => {
  const rental = await createRentalAtCheckout(server);
  const smtp = await startTcpProxy(server.inbox.smtpUrl);
  smtp.holdConnections();
  const killed = await startProcess(server, {SMTP_URL: smtp.url});
  await rental.tv.uploadResults(rental.stay, FAILED_PASS);
  await expect.poll(smtp.getHeldCount).toBe(1);

  await killed.kill();
  // The job's lock is timed by PostgreSQL's clock, which a test cannot advance.
  await server.dataSource.query(
    `UPDATE graphile_worker._private_jobs SET locked_at = locked_at - interval '10 minutes'`,
  );
  await startProcess(server);

  expect(await waitForMailRecipients(server)).toEqual([rental.host.email]);
});
