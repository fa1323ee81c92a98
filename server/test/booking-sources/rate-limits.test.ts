import {describe, expect, onTestFinished, test} from 'vitest';
import {HOUR_MS} from '../../src/common/time-units';
import {getPollIntervalMs} from '../../src/booking-sources/api/poll-interval';
import {FakeIcalServer} from './fakes/fake-ical-server';
import {API_SERVERS, createSourceTest, TestConnection} from './source-test';

const {hostaway, guesty, beds24, apaleo, cloudbeds} = API_SERVERS;

describe.each([
  ['ical', FakeIcalServer, 120_000],
  ['hostaway', hostaway, 5_000],
  ['guesty', guesty, 14_400],
  ['beds24', beds24, 60_000],
  ['apaleo', apaleo, 5_000],
  ['cloudbeds', cloudbeds, 10_000],
] as const)('%s poll interval', (_id, Server, expectedMs) => {
  const it = createSourceTest(Server);

  it(`is ${expectedMs} ms for a small account`, async ({connection}) => {
    expect((await connection.readSnapshot()).pollIntervalMs).toBe(expectedMs);
  });
});

describe('poll interval', () => {
  const it = createSourceTest(guesty);

  it('grows with the number of pages', async ({server, connection}) => {
    for (let id = 2; id <= 250; id++) {
      server.addUnit({id});
    }

    expect((await connection.readSnapshot()).pollIntervalMs).toBe(28_800);
  });

  test('is at most 60 s', async () => {
    const limit = {scope: 'account', requestCount: 5, windowMs: 1_000} as const;

    expect(
      await getPollIntervalMs(1_000, [limit], {
        countConnections: async () => 1,
      }),
    ).toBe(60_000);
  });

  test('keeps the polls of all connections within half the limit of the address', async () => {
    const limit = {
      scope: 'address',
      requestCount: 200,
      windowMs: 10_000,
    } as const;

    expect(
      await getPollIntervalMs(2, [limit], {countConnections: async () => 500}),
    ).toBe(100_000);
  });
});

describe('request limits', () => {
  const it = createSourceTest(cloudbeds);

  it('acquires a permit for every attempt', async ({server, connection}) => {
    server.queueReply({status: 500});

    await connection.readSnapshot();

    expect(connection.acquiredQuotas).toHaveLength(server.requests.length);
  });

  it('requests fixed windows that fit the sliding limit', async ({
    connection,
  }) => {
    await connection.readSnapshot();

    expect(connection.acquiredQuotas[0]).toMatchObject({
      requestCount: 1,
      windowMs: 250,
    });
  });

  it('keeps the credential out of the quota key', async ({
    server,
    connection,
  }) => {
    await connection.readSnapshot();

    expect(connection.acquiredQuotas[0].key).not.toContain(
      server.credential.apiKey,
    );
  });

  test('two Hostaway accounts share only the limit per address', async () => {
    const servers = await Promise.all([
      new hostaway().start(),
      new hostaway().start(),
    ]);
    servers.forEach(server => onTestFinished(() => server.stop()));
    const connections = servers.map(server => new TestConnection(server));

    await Promise.all(connections.map(connection => connection.readSnapshot()));

    const keys = connections.flatMap(({acquiredQuotas}) =>
      acquiredQuotas.map(quota => quota.key),
    );
    expect(new Set(keys).size).toBe(3);
  });
});

describe('throttled responses', () => {
  const it = createSourceTest(cloudbeds);

  it('retries after a short Retry-After', async ({server, connection}) => {
    server.queueReply({status: 429, headers: {'retry-after': '0'}});

    expect((await connection.readSnapshot()).properties).toHaveLength(1);
  });

  it('stops at once without Retry-After', async ({server, connection}) => {
    server.replyOverride = {status: 429};

    expect((await connection.readError()).retryAfterMs).toBe(60_000);
    expect(server.requests).toHaveLength(1);
  });

  it.for<[string, string, () => string]>([
    ['retry-after', 'seconds', () => '7200'],
    [
      'retry-after',
      'an HTTP date',
      () => new Date(Date.now() + 2 * HOUR_MS).toUTCString(),
    ],
    [
      'x-ratelimit-retry-after',
      'Unix time',
      () => String(Math.round(Date.now() / 1000) + 7200),
    ],
    ['x-fivemincreditlimit-resetsin', 'seconds', () => '7200'],
    ['x-five-min-limit-resets-in', 'seconds', () => '7200'],
  ])('reads %s as %s', async ([name, , getValue], {server, connection}) => {
    server.replyOverride = {status: 429, headers: {[name]: getValue()}};

    const {retryAfterMs} = await connection.readError();

    expect(Number(retryAfterMs) / HOUR_MS).toBeCloseTo(2, 1);
  });
});
