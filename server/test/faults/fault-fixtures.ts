import {expect, onTestFinished} from 'vitest';
import {FakeHostawayServer} from '../booking-sources/fakes/fake-hostaway-server';
import {signInHost} from '../support/factories';
import type {TestInstance} from '../support/test-instance';
import type {TestServer} from '../support/test-server';
import {createTv} from '../support/tv-client';
import {PROCESS_APPLICATION_NAME} from './process-instance';

export const EXTENDED_CHECKOUT = '2030-06-12T10:00:00.000Z';

/** A Hostaway account with Ana's stay in progress. `environment` points a process at it. */
export async function startProvider() {
  const provider = await new FakeHostawayServer().start();
  onTestFinished(() => provider.stop());
  provider.addUnit({id: 1});
  provider.addBooking({
    id: 1,
    unitId: 1,
    arrivalDate: '2030-06-08',
    departureDate: '2030-06-11',
  });
  const environment = {
    PROVIDER_BASE_URLS: JSON.stringify({hostaway: provider.origin}),
  };
  return {provider, environment};
}

/** Connects `provider` through `instance`, and links a TV to its property. */
export async function connectProvider(
  server: TestServer,
  instance: TestInstance,
  provider: FakeHostawayServer,
) {
  const {token} = await signInHost(server);
  const connection = await instance.request('POST', '/connections', {
    token,
    body: {provider: provider.providerId, credential: provider.credential},
  });
  const properties = await instance.request('GET', '/properties', {token});
  const tv = await createTv(server, properties.body.items[0]);
  return {
    tv,
    extendStay: () => provider.updateBooking(1, {departureDate: '2030-06-12'}),
    sendWebhook: (receiver: TestInstance) =>
      receiver.request('POST', new URL(connection.body.webhookUrl).pathname),
    getCheckouts: async () =>
      (await tv.getStays()).map(
        (stay: {checkoutAt: string}) => stay.checkoutAt,
      ),
  };
}

/** Ends every connection of the processes to the test's database, as a restart of PostgreSQL does. */
export async function terminateConnections(server: TestServer) {
  const connections = await server.dataSource.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = $1`,
    [PROCESS_APPLICATION_NAME],
  );
  expect(connections).not.toEqual([]);
}

export function listJobs(server: TestServer) {
  return server.dataSource.query(
    'SELECT last_error AS "lastError" FROM graphile_worker.jobs',
  );
}

/** Returns the recipients of all mail, once the queue is empty and so can send no more. */
export async function waitForMailRecipients(server: TestServer) {
  await expect.poll(() => listJobs(server)).toEqual([]);
  return server.inbox.messages.map(message => message.to);
}
