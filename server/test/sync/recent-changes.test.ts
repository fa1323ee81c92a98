import {describe, expect, it, onTestFinished, vi} from 'vitest';
import {Connection} from '../../src/connections/connection.entity';
import {
  MIN_PROPERTY_COUNT,
  RecentChangesService,
} from '../../src/sync/recent-changes.service';
import {SyncQueue} from '../../src/sync/sync-queue.service';
import {FakeBeds24Server} from '../booking-sources/fakes/fake-beds24-server';
import {FakeHostawayServer} from '../booking-sources/fakes/fake-hostaway-server';
import type {FakeRequest} from '../booking-sources/fakes/fake-provider.types';
import {useProviderServer} from './booking-fixtures';
import {connectProvider, startProvider, waitForSyncs} from './sync-fixtures';

const {sources, server} = useProviderServer();

// The clock starts on 2030-06-10 at 12:00 UTC.
const DATES = {arrivalDate: '2030-06-08', departureDate: '2030-06-12'};
const CHECKOUT = '2030-06-12T11:00:00.000Z';
const EXTENSION = {departureDate: '2030-06-13'};
const EXTENDED_CHECKOUT = '2030-06-13T11:00:00.000Z';

function isRecentRequest({query}: FakeRequest) {
  return query.get('limit') === '20';
}

function isListingRequest({path}: FakeRequest) {
  return path.endsWith('/listings');
}

/** Connects a Hostaway account in which unit n has booking n, in progress. The last unit is vacant. */
async function connectAccount(unitCount = 2 * MIN_PROPERTY_COUNT) {
  const hostaway = await startProvider(sources, new FakeHostawayServer());
  for (let id = 1; id < unitCount; id++) {
    hostaway.addUnit({id, timeZone: 'UTC'});
    hostaway.addBooking({id, unitId: id, ...DATES});
  }
  hostaway.addUnit({id: unitCount, timeZone: 'UTC'});
  const connection = await connectProvider(server, hostaway);
  hostaway.requests.length = 0;

  return {
    hostaway,
    connection,
    sendWebhook: () => server.request('POST', connection.webhookPath),
    /** The first step of a webhook, without the complete sync that follows it. */
    async importRecentChanges() {
      await server.app
        .get(SyncQueue)
        .requestSync({id: connection.id, hostId: connection.host.id});
      await server.app
        .get(RecentChangesService)
        .importRecentChanges(connection.id);
    },
    async getCheckout(unitId: number) {
      const {currentStay} = await connection.getPropertyDetail(String(unitId));
      return currentStay?.checkoutAt;
    },
  };
}

/** Starts a complete sync, and holds its result once it has read the bookings. */
async function startHeldSync({
  hostaway,
  connection,
}: Awaited<ReturnType<typeof connectAccount>>) {
  hostaway.requests.length = 0;
  const releaseReply = hostaway.holdNextReply(isListingRequest);
  const reply = connection.sync();
  await expect.poll(() => hostaway.requests).toHaveLength(2);
  return async () => {
    releaseReply();
    await reply;
    await waitForSyncs(server);
  };
}

/** Starts an import of recent changes, and holds the provider's reply. */
async function startHeldImport({
  hostaway,
  importRecentChanges,
}: Awaited<ReturnType<typeof connectAccount>>) {
  const releaseReply = hostaway.holdNextReply(isRecentRequest);
  const result = importRecentChanges();
  await expect.poll(() => hostaway.requests).toHaveLength(1);
  return async () => {
    releaseReply();
    await result;
  };
}

describe('a webhook', () => {
  it('stores an extension while a sync is still reading', async () => {
    const account = await connectAccount();
    const finishSync = await startHeldSync(account);
    account.hostaway.updateBooking(30, EXTENSION);

    await account.sendWebhook();

    await expect.poll(() => account.getCheckout(30)).toBe(EXTENDED_CHECKOUT);
    await finishSync();
  });

  it('stores more changes than one page of recent bookings holds', async () => {
    const {hostaway, sendWebhook, getCheckout} = await connectAccount();
    for (let id = 1; id <= 30; id++) {
      hostaway.updateBooking(id, EXTENSION);
    }

    await sendWebhook();
    await waitForSyncs(server);

    expect(await getCheckout(1)).toBe(EXTENDED_CHECKOUT);
  });

  it('stores an extension when the read of recent bookings fails', async () => {
    const {hostaway, sendWebhook, getCheckout} = await connectAccount();
    hostaway.updateBooking(30, EXTENSION);
    hostaway.queueReply({status: 400}, isRecentRequest);

    await sendWebhook();
    await waitForSyncs(server);

    expect(await getCheckout(30)).toBe(EXTENDED_CHECKOUT);
  });

  it('costs a small account only its complete sync', async () => {
    const {hostaway, sendWebhook} = await connectAccount(
      MIN_PROPERTY_COUNT - 1,
    );

    await sendWebhook();
    await waitForSyncs(server);

    expect(hostaway.requests).toHaveLength(2);
  });

  it('starts no import for a provider that cannot list recent changes', async () => {
    const beds24 = await startProvider(sources, new FakeBeds24Server());
    const connection = await connectProvider(server, beds24);
    const importSpy = vi.spyOn(
      server.app.get(RecentChangesService),
      'importRecentChanges',
    );
    onTestFinished(() => importSpy.mockRestore());

    const response = await server.request('POST', connection.webhookPath);
    await waitForSyncs(server);

    expect(response.status).toBe(200);
    expect(importSpy).not.toHaveBeenCalled();
  });
});

describe('an import of recent changes', () => {
  it('sends one request', async () => {
    const {hostaway, importRecentChanges} = await connectAccount();

    await importRecentChanges();

    expect(hostaway.requests).toHaveLength(1);
  });

  it('moves the stay of a room move', async () => {
    const {hostaway, importRecentChanges, getCheckout} = await connectAccount();
    hostaway.updateBooking(30, {unitId: 40});

    await importRecentChanges();

    expect([await getCheckout(30), await getCheckout(40)]).toEqual([
      undefined,
      CHECKOUT,
    ]);
  });

  it('keeps a stay that moves to a unit that no sync has imported', async () => {
    const {hostaway, importRecentChanges, getCheckout} = await connectAccount();
    hostaway.addUnit({id: 41});
    hostaway.updateBooking(30, {unitId: 41});

    await importRecentChanges();

    expect(await getCheckout(30)).toBe(CHECKOUT);
  });

  it('does not treat a stay beyond its page as missing when another overlaps it', async () => {
    const {hostaway, importRecentChanges, getCheckout} = await connectAccount();
    hostaway.updateBooking(1, {unitId: 30, ...EXTENSION});
    server.clock.advance({hours: 1});

    await importRecentChanges();

    expect(await getCheckout(30)).toBe(CHECKOUT);
  });

  it('is not reverted by a sync that read before the change', async () => {
    const account = await connectAccount();
    const finishSync = await startHeldSync(account);
    account.hostaway.updateBooking(30, EXTENSION);
    await account.importRecentChanges();
    // The following sync fails, so it cannot repair an outdated write.
    account.hostaway.replyOverride = {status: 400};

    await finishSync();

    expect(await account.getCheckout(30)).toBe(EXTENDED_CHECKOUT);
  });

  it("does not keep a sync in progress from storing another property's change", async () => {
    const account = await connectAccount();
    account.hostaway.updateBooking(35, EXTENSION);
    for (let id = 1; id <= 20; id++) {
      account.hostaway.updateBooking(id, {firstName: 'Mateo'});
    }
    const finishSync = await startHeldSync(account);
    await account.importRecentChanges();
    account.hostaway.replyOverride = {status: 400};

    await finishSync();

    expect(await account.getCheckout(35)).toBe(EXTENDED_CHECKOUT);
  });

  it('is followed by another sync when a sync in progress skips its property', async () => {
    const account = await connectAccount();
    account.hostaway.updateBooking(30, EXTENSION);
    account.hostaway.addBooking({
      id: 100,
      unitId: 30,
      arrivalDate: '2030-06-20',
      departureDate: '2030-06-22',
    });
    const finishImport = await startHeldImport(account);
    const finishSync = await startHeldSync(account);

    await finishImport();
    await finishSync();

    const {upcomingStays} = await account.connection.getPropertyDetail('30');
    expect(upcomingStays).toHaveLength(1);
  });

  it('is discarded when a later sync has ended during its read', async () => {
    const account = await connectAccount();
    account.hostaway.updateBooking(30, {status: 'cancelled'});
    const finishImport = await startHeldImport(account);
    account.hostaway.updateBooking(30, {status: 'confirmed'});
    await account.connection.sync();

    await finishImport();

    expect(await account.getCheckout(30)).toBe(CHECKOUT);
  });

  it('is discarded when the credential is replaced during its read', async () => {
    const account = await connectAccount();
    account.hostaway.updateBooking(30, EXTENSION);
    const finishImport = await startHeldImport(account);
    await server.dataSource.manager.update(Connection, account.connection.id, {
      encryptedCredential: 'replaced',
    });

    await finishImport();

    expect(await account.getCheckout(30)).toBe(CHECKOUT);
  });

  it('is repeated once for a burst that arrives during its read', async () => {
    const account = await connectAccount();
    const finishImport = await startHeldImport(account);

    await Promise.all([1, 2, 3].map(() => account.importRecentChanges()));
    await finishImport();

    expect(account.hostaway.requests).toHaveLength(2);
  });
});
