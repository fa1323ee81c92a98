import {describe, expect, it} from 'vitest';
import {Connection} from '../../src/connections/connection.entity';
import {openEventStream} from '../support/event-stream';
import {createSourceProperty} from '../support/fake-booking-source';
import {runDueSyncs, waitForSyncs} from './sync-fixtures';
import {
  EXTENDED_STAY,
  EXTENDED_CHECKOUT,
  useSchedulingServer,
} from './scheduling-fixtures';

const {server, connectAccount} = useSchedulingServer();

/** Starts a sync on the main instance, and leaves it waiting for the provider's reply. */
async function startHeldSync({
  account,
  connection,
}: Awaited<ReturnType<typeof connectAccount>>) {
  const releaseReply = account.holdNextReply();
  await server.request('POST', connection.webhookPath);
  await expect.poll(() => account.readCount).toBe(1);
  return async () => {
    releaseReply();
    await waitForSyncs(server);
  };
}

function expireLeases() {
  return server.dataSource.query(
    "UPDATE connection SET lease_expires_at = now() - interval '1 second'",
  );
}

describe('a webhook', () => {
  it.each([
    {contentType: 'application/json', body: '{"truncated'},
    {contentType: 'application/x-www-form-urlencoded', body: 'a=1'},
    {contentType: 'application/xml', body: '<event/>'},
    {contentType: 'not a type', body: 'x'.repeat(2_000_000)},
  ])(
    'starts a sync with content type $contentType',
    async ({contentType, body}) => {
      const {account, connection} = await connectAccount();

      const response = await server.request('POST', connection.webhookPath, {
        body,
        headers: {'content-type': contentType},
      });
      await waitForSyncs(server);

      expect(response.status).toBe(200);
      expect(account.readCount).toBe(1);
    },
  );

  it('gives 404 for an unknown token', async () => {
    const {account} = await connectAccount();

    const response = await server.request('POST', '/webhooks/unknown');

    expect(response.status).toBe(404);
    expect(account.readCount).toBe(0);
  });

  it('reaches a TV that is connected to another instance', async () => {
    const {account, connection} = await connectAccount();
    const tv = await connection.linkTv();
    const stream = await openEventStream(
      await server.startInstance(),
      `/devices/${tv.id}/events`,
      tv.token,
    );
    account.stays = [EXTENDED_STAY];

    await server.request('POST', connection.webhookPath);

    await stream.waitForEvent('scheduleChanged');
    expect((await tv.getSchedule()).stays).toMatchObject([
      {checkoutAt: EXTENDED_CHECKOUT},
    ]);
  });

  it('causes exactly one more sync when a burst arrives during a sync', async () => {
    const {account, connection, apiKey} = await connectAccount();
    const otherInstance = await server.startInstance();
    const finishSync = await startHeldSync({account, connection, apiKey});
    account.stays = [EXTENDED_STAY];

    await Promise.all(
      [server, otherInstance, server, otherInstance].map(instance =>
        instance.request('POST', connection.webhookPath),
      ),
    );
    await finishSync();
    await waitForSyncs(otherInstance);

    expect(account.readCount).toBe(2);
    expect(await connection.listCheckouts()).toEqual([EXTENDED_CHECKOUT]);
  });
});

describe('the lease', () => {
  it('makes a sync request wait for a sync that begins after it', async () => {
    const connected = await connectAccount();
    const {account, connection} = connected;
    const otherInstance = await server.startInstance();
    const finishSync = await startHeldSync(connected);
    account.properties = [
      createSourceProperty(),
      createSourceProperty({externalId: 'studio'}),
    ];

    const reply = connection.sync(otherInstance);
    await expect
      .poll(() =>
        server.dataSource.manager.existsBy(Connection, {syncRequestCount: 2}),
      )
      .toBe(true);
    await finishSync();

    expect((await reply).propertyCount).toBe(2);
  });

  it('passes to another instance when it expires', async () => {
    const connected = await connectAccount();
    const otherInstance = await server.startInstance();
    const finishSync = await startHeldSync(connected);
    connected.account.stays = [EXTENDED_STAY];
    await expireLeases();

    await runDueSyncs(otherInstance);

    expect(await connected.connection.listCheckouts()).toEqual([
      EXTENDED_CHECKOUT,
    ]);
    await finishSync();
  });

  it('keeps its former holder from storing an outdated snapshot', async () => {
    const connected = await connectAccount();
    const otherInstance = await server.startInstance();
    const finishSync = await startHeldSync(connected);
    connected.account.stays = [EXTENDED_STAY];
    await expireLeases();
    await runDueSyncs(otherInstance);

    await finishSync();

    expect(await connected.connection.listCheckouts()).toEqual([
      EXTENDED_CHECKOUT,
    ]);
  });

  it('is renewed while its sync is in progress', async () => {
    const connected = await connectAccount();
    const otherInstance = await server.startInstance();
    const finishSync = await startHeldSync(connected);
    await expireLeases();

    await server.runDueWork();
    await runDueSyncs(otherInstance);

    expect(connected.account.readCount).toBe(1);
    await finishSync();
  });
});
