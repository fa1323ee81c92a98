import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, it, vi} from 'vitest';
import {PinoLogger} from '../../src/http/pino-logger';
import {blockWrites} from '../support/block-writes';
import {createProperty, signInHost} from '../support/factories';
import {
  createSourceStay,
  FakeBookingSource,
} from '../support/fake-booking-source';
import {ANA, createRental, createRentalAtCheckout} from '../support/rental';
import {useTestServer} from '../support/test-server';
import {FAILED_PASS} from '../support/tv-client';
import {connectFakeAccount} from '../sync/sync-fixtures';

const errorLines: string[] = [];
const logger = new PinoLogger('error', {write: line => errorLines.push(line)});
const source = new FakeBookingSource();
const server = useTestServer(() => ({bookingSources: [source], logger}));

beforeEach(() => {
  errorLines.length = 0;
});

interface DeletionTarget {
  host: {token: string};
  property: {connectionId: string};
}

async function prepareCheckout() {
  const rental = await createRental(server);
  const stay = await rental.bookStay();
  server.clock.setNow(ANA.departureAt);
  return {...rental, stay, execute: () => server.runDueWork()};
}

async function prepareSilenceAlert() {
  const rental = await createRentalAtCheckout(server);
  server.clock.advance({days: 1});
  return {...rental, execute: () => server.runDueWork()};
}

async function prepareUpload() {
  const {tv, stay, ...rental} = await createRentalAtCheckout(server);
  return {...rental, execute: () => tv.uploadResults(stay, FAILED_PASS)};
}

async function prepareUploadBeforeRun() {
  const {tv, stay, ...rental} = await prepareCheckout();
  return {...rental, execute: () => tv.uploadResults(stay)};
}

async function prepareRetry() {
  const {tv, stay, ...rental} = await createRentalAtCheckout(server);
  await tv.uploadResults(stay, FAILED_PASS);
  const path = `/runs/${stay.runId}/retry`;
  return {...rental, execute: () => rental.requestAsHost('POST', path)};
}

async function prepareOverride() {
  const {tv, ...rental} = await createRental(server);
  const stay = await rental.bookStay();
  await tv.sendOverride(stay, 'guestNow');
  await server.runDueWork();
  return {...rental, execute: () => tv.sendOverride(stay, 'guestResumed')};
}

async function prepareLateCheckout() {
  const {stay, ...rental} = await createRentalAtCheckout(server);
  const path = `/reservations/${stay.id}/late-checkout`;
  const body = {checkoutAt: '2030-06-11T13:00:00Z'};
  return {...rental, execute: () => rental.requestAsHost('PUT', path, body)};
}

async function prepareLink() {
  const rental = await createRental(server);
  const cabin = await createProperty(server, rental.host, {
    connectionId: rental.property.connectionId,
  });
  return {...rental, execute: () => rental.linkTv(rental.tv, cabin)};
}

async function prepareSetupAlert() {
  const {tv, ...rental} = await createRental(server);
  const heartbeat = {missingRights: ['clearApps']};
  return {...rental, execute: () => tv.sendHeartbeat(heartbeat)};
}

/** Enabling the guest mode of this TV raises an alert. */
async function createRentalWithIncompleteSetup() {
  const rental = await createRental(server);
  const tv = await rental.addTv('Office', {
    guestMode: false,
    missingRights: ['clearApps'],
  });
  return {...rental, tv};
}

async function prepareGuestModeOnPhone() {
  const {tv, ...rental} = await createRentalWithIncompleteSetup();
  const path = `/devices/${tv.id}`;
  const body = {guestMode: true};
  return {...rental, execute: () => rental.requestAsHost('PATCH', path, body)};
}

async function prepareGuestModeOnTv() {
  const {tv, ...rental} = await createRentalWithIncompleteSetup();
  const body = {
    guestMode: true,
    activationId: randomUUID(),
    stayId: null,
    requestedAt: server.clock.getNow(),
  };
  return {...rental, execute: () => tv.request('PUT', 'guest-mode', body)};
}

async function prepareSync() {
  const {account, connection} = await connectFakeAccount(server, source);
  account.stays = [createSourceStay('2030-06-08', '2030-06-12')];
  const path = `/connections/${connection.id}/sync`;
  return {
    host: connection.host,
    property: await connection.findProperty(),
    execute: () => connection.request('POST', path),
  };
}

function deleteConnection({host, property}: DeletionTarget) {
  return server.request(
    'DELETE',
    `/connections/${property.connectionId}`,
    host,
  );
}

function deleteAccount({host}: DeletionTarget) {
  return server.request('DELETE', '/account', host);
}

async function waitForTwoBlockedTransactions() {
  await expect
    .poll(() =>
      server.dataSource.query(
        `SELECT pid FROM pg_stat_activity
         WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      ),
    )
    .toHaveLength(2);
}

// Each table name selects the write at which the first transaction is paused, with its row locks held.
describe.each([
  ['a connection', deleteConnection, 'provider_token'],
  ['an account', deleteAccount, 'magic_link_token'],
])('deleting %s', (_subject, sendDeletion, deletionTableName) => {
  it.each([
    ['the start of a run', prepareCheckout, 'checkout_run'],
    ['the alert for a silent TV', prepareSilenceAlert, 'alert'],
    ['an upload', prepareUpload, 'alert'],
    ['a retry request', prepareRetry, 'run_device'],
    ['an override', prepareOverride, 'checkout_override'],
    ['a late checkout', prepareLateCheckout, 'checkout_override'],
    ['a link', prepareLink, 'device'],
    ['the alert for missing rights', prepareSetupAlert, 'alert'],
    ['a guest mode change on the phone', prepareGuestModeOnPhone, 'alert'],
    ['a guest mode change on the TV', prepareGuestModeOnTv, 'alert'],
    ['a sync', prepareSync, 'reservation'],
  ])('waits for %s', async (_name, prepareOperation, tableName) => {
    const operation = await prepareOperation();
    const table = await blockWrites(server, tableName);
    const execution = operation.execute();
    await table.waitForBlockedWrite();

    const deletion = sendDeletion(operation);
    await waitForTwoBlockedTransactions();
    await table.releaseLock();

    const [response] = await Promise.all([deletion, execution]);
    expect(errorLines).toEqual([]);
    expect(response.status).toBe(204);
  });

  it.each([
    ['an upload', 404, prepareUpload],
    ['an upload that precedes its run', 404, prepareUploadBeforeRun],
    ['a retry request', 404, prepareRetry],
    ['an override', 404, prepareOverride],
    ['a late checkout', 404, prepareLateCheckout],
    ['a link', 404, prepareLink],
    ['a heartbeat', 204, prepareSetupAlert],
    ['a guest mode change on the phone', 404, prepareGuestModeOnPhone],
    ['a guest mode change on the TV', 204, prepareGuestModeOnTv],
    ['a sync', 404, prepareSync],
  ])(
    'makes %s wait, and then answers it with %i',
    async (_name, expectedStatus, prepareOperation) => {
      const operation = await prepareOperation();
      const table = await blockWrites(server, deletionTableName);
      const deletion = sendDeletion(operation);
      await table.waitForBlockedWrite();

      const execution = operation.execute();
      await waitForTwoBlockedTransactions();
      await table.releaseLock();

      expect(await Promise.all([deletion, execution])).toMatchObject([
        {status: 204},
        {status: expectedStatus},
      ]);
    },
  );
});

it('answers a credential test with 404 when the account is deleted before its token is stored', async () => {
  const host = await signInHost(server);
  vi.spyOn(source, 'readSnapshot').mockImplementationOnce(async context => {
    await server.request('DELETE', '/account', host);
    await context.tokenStore.updateToken('key', vi.fn());
    throw new Error('updateToken resolved for a deleted account');
  });

  const response = await server.request('POST', '/connections/test', {
    token: host.token,
    body: {provider: source.description.id, credential: {apiKey: 'key'}},
  });

  expect(response.status).toBe(404);
});

it('keeps the link of a TV that moves to another connection while its former one is deleted', async () => {
  const {host, property, tv, linkTv} = await createRental(server);
  const cabin = await createProperty(server, host);
  const runDevices = await blockWrites(server, 'run_device');
  const link = linkTv(tv, cabin);
  await runDevices.waitForBlockedWrite();

  const deletion = deleteConnection({host, property});
  await waitForTwoBlockedTransactions();
  await runDevices.releaseLock();
  await Promise.all([link, deletion]);

  expect((await tv.getSchedule()).property).toMatchObject({id: cabin.id});
});
