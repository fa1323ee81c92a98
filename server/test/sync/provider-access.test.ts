import {describe, expect, it, vi} from 'vitest';
import type {
  AccessToken,
  BookingSource,
} from '../../src/booking-sources/booking-source.types';
import {ProviderRequestLimiter} from '../../src/sync/provider-request-limiter.service';
import {ProviderToken} from '../../src/sync/provider-token.entity';
import {ProviderTokensService} from '../../src/sync/provider-tokens.service';
import {FakeGuestyServer} from '../booking-sources/fakes/fake-guesty-server';
import {signInHost} from '../support/factories';
import type {TestInstance} from '../support/test-instance';
import {useTestServer} from '../support/test-server';
import {
  connectProvider,
  createConnectionInput,
  runDueSyncs,
  saveConnection,
  startProvider,
} from './sync-fixtures';

const sources: BookingSource[] = [];
const server = useTestServer(() => ({bookingSources: sources}));

const TOKEN: AccessToken = {value: 'token', expiresAtMs: 2, renewableAtMs: 1};

function createTokenStore(instance: TestInstance, host: {id: string}) {
  return instance.app
    .get(ProviderTokensService)
    .createTokenStore(host.id, 'account');
}

describe('provider tokens', () => {
  it('serve the test, the save and the syncs of every instance with one token request', async () => {
    const guesty = await startProvider(sources, new FakeGuestyServer());
    const host = await signInHost(server);

    await server.request('POST', '/connections/test', {
      token: host.token,
      body: createConnectionInput(guesty),
    });
    const connection = await saveConnection(
      server,
      createConnectionInput(guesty),
      host,
    );
    await connection.sync(await server.startInstance());

    expect(
      guesty.requests.filter(request => request.isTokenRequest),
    ).toHaveLength(1);
  });

  it('are updated by one instance at a time', async () => {
    const host = await signInHost(server);
    const instances = [server, await server.startInstance(), server];
    const requestToken = vi.fn(async () => TOKEN);

    await Promise.all(
      instances.map(instance =>
        createTokenStore(instance, host).updateToken(
          'key',
          async stored => stored ?? requestToken(),
        ),
      ),
    );

    expect(requestToken).toHaveBeenCalledOnce();
  });

  it('can be updated again after a failed update', async () => {
    const store = createTokenStore(server, await signInHost(server));
    await expect(
      store.updateToken('key', () => Promise.reject(new Error('Refused'))),
    ).rejects.toThrow('Refused');

    await store.updateToken('key', async () => TOKEN);

    expect(await store.readToken('key')).toEqual(TOKEN);
  });

  it('are deleted with their connection', async () => {
    const connection = await connectProvider(
      server,
      await startProvider(sources, new FakeGuestyServer()),
    );

    await connection.request('DELETE', `/connections/${connection.id}`);

    expect(await server.dataSource.manager.count(ProviderToken)).toBe(0);
  });

  it('are purged after a day only when no connection uses them', async () => {
    const connection = await connectProvider(
      server,
      await startProvider(sources, new FakeGuestyServer()),
    );
    await createTokenStore(server, await signInHost(server)).updateToken(
      'key',
      async () => TOKEN,
    );
    await server.dataSource.query(
      "UPDATE provider_token SET locked_until = now() - interval '25 hours'",
    );

    await runDueSyncs(server);

    expect(await server.dataSource.manager.find(ProviderToken)).toMatchObject([
      {hostId: connection.host.id},
    ]);
  });
});

describe('request limits', () => {
  it('admit only the quota across instances', async () => {
    const quota = {key: 'address', requestCount: 3, windowMs: 3_600_000};
    const otherInstance = await server.startInstance();
    const limiters = [server, otherInstance, server, otherInstance, server].map(
      instance => instance.app.get(ProviderRequestLimiter),
    );

    const results = await Promise.allSettled(
      limiters.map(limiter => limiter.acquirePermit(quota)),
    );

    expect(
      results.filter(result => result.status === 'rejected'),
    ).toMatchObject([
      {reason: {failure: 'providerRateLimited'}},
      {reason: {failure: 'providerRateLimited'}},
    ]);
  });

  it('wait for the next window when it is near', async () => {
    const quota = {key: 'account', requestCount: 1, windowMs: 1000};
    const limiter = server.app.get(ProviderRequestLimiter);
    await limiter.acquirePermit(quota);

    await expect(limiter.acquirePermit(quota)).resolves.toBeUndefined();
  });
});
