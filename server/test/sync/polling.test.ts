import {describe, expect, it, vi} from 'vitest';
import {
  createSourceProperty,
  FAKE_POLL_INTERVAL_MS,
  type FakeAccount,
} from '../support/fake-booking-source';
import {readRowVersions, runDueSyncs, waitForSyncs} from './sync-fixtures';
import {
  STAY,
  CHECKOUT,
  EXTENDED_STAY,
  EXTENDED_CHECKOUT,
  useSchedulingServer,
} from './scheduling-fixtures';

const {server, connectAccount} = useSchedulingServer();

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
