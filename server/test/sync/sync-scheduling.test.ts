import {describe, expect, it, vi} from 'vitest';
import {BookingSourceError} from '../../src/booking-sources/booking-source.error';
import {Connection} from '../../src/connections/connection.entity';
import {openEventStream} from '../support/event-stream';
import {
  createSourceProperty,
  createSourceStay,
  FAKE_POLL_INTERVAL_MS,
  type FakeAccount,
  FakeBookingSource,
} from '../support/fake-booking-source';
import {useTestServer} from '../support/test-server';
import {
  connectFakeAccount,
  readRowVersions,
  runDueSyncs,
  waitForSyncs,
} from './sync-fixtures';

const source = new FakeBookingSource();
const server = useTestServer(() => ({bookingSources: [source]}));

const STAY = createSourceStay('2030-06-08', '2030-06-12');
const CHECKOUT = '2030-06-12T11:00:00.000Z';
const EXTENDED_STAY = createSourceStay('2030-06-08', '2030-06-13');
const EXTENDED_CHECKOUT = '2030-06-13T11:00:00.000Z';

/** `readCount` starts at zero, after the first sync. */
async function connectAccount(data: Partial<FakeAccount> = {}) {
  const result = await connectFakeAccount(server, source, {
    stays: [STAY],
    ...data,
  });
  result.account.readCount = 0;
  return result;
}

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

describe('polling', () => {
  it.each([
    {hasTv: true, elapsedMs: FAKE_POLL_INTERVAL_MS - 1, readCount: 0},
    {hasTv: true, elapsedMs: FAKE_POLL_INTERVAL_MS, readCount: 1},
    {hasTv: false, elapsedMs: 14 * 60_000, readCount: 0},
    {hasTv: false, elapsedMs: 15 * 60_000, readCount: 1},
  ])(
    'makes $readCount reads after $elapsedMs ms when hasTv is $hasTv',
    async ({hasTv, elapsedMs, readCount}) => {
      const {account, connection} = await connectAccount();
      if (hasTv) {
        await connection.linkTv();
      }
      server.clock.advance({milliseconds: elapsedMs});

      await runDueSyncs(server);

      expect(account.readCount).toBe(readCount);
    },
  );

  it('reads once when two instances find the poll due', async () => {
    const {account} = await connectAccount();
    const otherInstance = await server.startInstance();
    server.clock.advance({hours: 1});

    await Promise.all([runDueSyncs(server), runDueSyncs(otherInstance)]);

    expect(account.readCount).toBe(1);
  });

  it('writes no row and sends no event when nothing changed', async () => {
    const {connection} = await connectAccount();
    const readVersions = () =>
      Promise.all([
        readRowVersions(server, 'reservation'),
        readRowVersions(server, 'property'),
      ]);
    const versions = await readVersions();
    server.clock.advance({hours: 1});

    const events = await connection.collectHostEvents(() => connection.sync());

    expect(events).toEqual([]);
    expect(await readVersions()).toEqual(versions);
  });

  it('syncs other connections while more providers hang than the pool has connections', async () => {
    const releaseReplies = [];
    for (let index = 0; index < 12; index++) {
      releaseReplies.push((await connectAccount()).account.holdNextReply());
    }
    const {account, connection} = await connectAccount();
    account.stays = [EXTENDED_STAY];
    server.clock.advance({hours: 1});

    await server.runDueWork();

    await expect
      .poll(() => connection.listCheckouts())
      .toEqual([EXTENDED_CHECKOUT]);
    releaseReplies.forEach(releaseReply => releaseReply());
    await waitForSyncs(server);
  });

  it('imports 2,000 properties in less than twice the queries of 200', async () => {
    const countQueries = async (propertyCount: number) => {
      const ids = Array.from(
        {length: propertyCount},
        (_, index) => `unit-${index}`,
      );
      const {account, connection} = await connectAccount({
        properties: [],
        stays: [],
      });
      account.properties = ids.map(externalId =>
        createSourceProperty({externalId}),
      );
      account.stays = ids.map(id => ({
        ...STAY,
        externalId: id,
        propertyExternalId: id,
      }));
      const logQuery = vi.spyOn(server.dataSource.logger, 'logQuery');
      await connection.sync();
      const queryCount = logQuery.mock.calls.length;
      logQuery.mockRestore();
      expect(await connection.listReservations()).toHaveLength(propertyCount);
      return queryCount;
    };

    expect(await countQueries(2000)).toBeLessThan(
      2 * (await countQueries(200)),
    );
  });
});

describe('the pre-checkout sync', () => {
  async function connectBeforeCheckout(data: Partial<FakeAccount> = {}) {
    server.clock.setNow('2030-06-12T10:55:00Z');
    return connectAccount(data);
  }

  it('does not start earlier than 30 s before the checkout', async () => {
    const {account} = await connectBeforeCheckout();
    server.clock.setNow('2030-06-12T10:59:29Z');

    await runDueSyncs(server);

    expect(account.readCount).toBe(0);
  });

  it('finds an extension that no poll has seen', async () => {
    const {account, connection} = await connectBeforeCheckout();
    account.stays = [EXTENDED_STAY];
    server.clock.setNow('2030-06-12T10:59:30Z');

    await runDueSyncs(server);

    expect(await connection.listCheckouts()).toEqual([EXTENDED_CHECKOUT]);
  });

  it('reads once for all checkouts of a connection', async () => {
    const {account} = await connectBeforeCheckout({
      properties: [
        createSourceProperty(),
        createSourceProperty({externalId: 'studio'}),
      ],
      stays: [STAY, {...STAY, externalId: 'b', propertyExternalId: 'studio'}],
    });

    for (const time of ['10:59:30', '10:59:31', '10:59:59']) {
      server.clock.setNow(`2030-06-12T${time}Z`);
      await runDueSyncs(server);
    }

    expect(account.readCount).toBe(1);
  });

  it('does not delay the run when it hangs', async () => {
    const {account, connection} = await connectBeforeCheckout();
    await connection.linkTv();
    const releaseReply = account.holdNextReply();
    server.clock.setNow('2030-06-12T10:59:30Z');
    await server.runDueWork();
    server.clock.setNow(CHECKOUT);

    await server.runDueWork();

    expect((await connection.request('GET', '/runs')).body.items).toHaveLength(
      1,
    );
    releaseReply();
    await waitForSyncs(server);
  });
});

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

describe('a failure', () => {
  const FAILURES = [
    {failure: 'providerUnreachable', status: 'failing'},
    {failure: 'credentialRefused', status: 'revoked'},
  ] as const;

  it.each(FAILURES)(
    '$failure gives $status and keeps the schedule',
    async ({failure, status}) => {
      const {account, connection} = await connectAccount();
      account.error = new BookingSourceError(failure);

      expect(await connection.sync()).toMatchObject({status, failure});
      expect(await connection.listCheckouts()).toEqual([CHECKOUT]);
    },
  );

  it.each(FAILURES)(
    '$failure ends by itself when the provider answers again',
    async ({failure}) => {
      const {account, connection} = await connectAccount();
      account.error = new BookingSourceError(failure);
      await connection.sync();
      account.error = null;
      server.clock.advance({minutes: 15});

      await runDueSyncs(server);

      expect(await connection.getConnection()).toMatchObject({
        status: 'ok',
        failure: null,
      });
    },
  );

  it('delays the next poll as long as the provider asks', async () => {
    const {account, connection} = await connectAccount();
    account.error = new BookingSourceError('providerRateLimited', {
      retryAfterMs: 300_000,
    });
    await connection.sync();
    server.clock.advance({seconds: 299});

    await runDueSyncs(server);

    expect(account.readCount).toBe(1);
  });

  it.each([
    {syncCount: 2, alertCount: 0},
    {syncCount: 6, alertCount: 1},
  ])(
    'raises $alertCount alerts over $syncCount syncs, 10 minutes apart',
    async ({syncCount, alertCount}) => {
      const {account, connection} = await connectAccount();
      account.error = new BookingSourceError('providerUnreachable');

      for (let syncIndex = 0; syncIndex < syncCount; syncIndex++) {
        await connection.sync();
        server.clock.advance({minutes: 10});
      }

      expect(
        (await connection.request('GET', '/alerts')).body.items,
      ).toHaveLength(alertCount);
    },
  );

  it('is announced to the phone', async () => {
    const {account, connection} = await connectAccount();
    account.error = new BookingSourceError('providerUnreachable');

    const events = await connection.collectHostEvents(() => connection.sync());

    expect(events).toContainEqual({
      name: 'changed',
      data: {topic: 'connections', propertyId: null},
    });
  });

  it('of one record is reported, and the rest is imported', async () => {
    const {account, connection} = await connectAccount({stays: []});
    account.stays = [STAY];
    account.skippedRecords = [
      {recordType: 'stay', recordId: 'b', invalidFields: ['departure']},
    ];

    expect(await connection.sync()).toMatchObject({
      status: 'ok',
      skippedRecordCount: 1,
    });
    expect(await connection.listCheckouts()).toEqual([CHECKOUT]);
  });
});
