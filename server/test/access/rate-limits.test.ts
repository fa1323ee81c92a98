import {describe, expect, it} from 'vitest';
import {MagicLinkToken} from '../../src/auth/magic-link-token.entity';
import type {TestInstance} from '../support/test-instance';
import {useTestServer} from '../support/test-server';

const LIMIT_PER_ADDRESS = 30;
const LIMIT_PER_EMAIL = 5;

// The forwarded addresses are documentation addresses, and appear only as header values.
async function requestLink(
  instance: TestInstance,
  email: string,
  forwardedFor: string,
) {
  return (
    await instance.request('POST', '/auth/magic', {
      body: {email},
      headers: {'x-forwarded-for': forwardedFor},
    })
  ).status;
}

function exhaustAddressLimit(instance: TestInstance, forwardedFor: string) {
  return Promise.all(
    Array.from({length: LIMIT_PER_ADDRESS}, (_, index) =>
      requestLink(instance, `host${index}@example.com`, forwardedFor),
    ),
  );
}

describe('behind a trusted proxy', () => {
  const server = useTestServer(() => ({
    environment: {TRUSTED_PROXIES: '127.0.0.1'},
  }));

  it.each([
    ['the same client', '192.0.2.1', '192.0.2.1', 429],
    ['another client', '192.0.2.1', '192.0.2.2', 204],
    [
      'the same client with a header of its own',
      '192.0.2.1',
      '192.0.2.2, 192.0.2.1',
      429,
    ],
    ['the same IPv6 network', '2001:db8::1', '2001:db8::2', 429],
  ])(
    'answers %s after a client has reached its limit',
    async (_name, limitedAddress, nextAddress, expectedStatus) => {
      await exhaustAddressLimit(server, limitedAddress);

      expect(await requestLink(server, 'next@example.com', nextAddress)).toBe(
        expectedStatus,
      );
    },
  );

  it('shares the limit of an e-mail address between two instances', async () => {
    const instances = [server, await server.startInstance()];

    const statuses = await Promise.all(
      Array.from({length: 8}, (_, index) =>
        requestLink(
          instances[index % 2],
          'host@example.com',
          `192.0.2.${index}`,
        ),
      ),
    );

    expect(statuses.sort()).toEqual([204, 204, 204, 204, 204, 429, 429, 429]);
    expect(await server.dataSource.manager.count(MagicLinkToken)).toBe(
      LIMIT_PER_EMAIL,
    );
  });
});

describe('without a trusted proxy', () => {
  const server = useTestServer();

  it('ignores the forwarded address', async () => {
    await exhaustAddressLimit(server, '192.0.2.1');

    expect(await requestLink(server, 'next@example.com', '192.0.2.2')).toBe(
      429,
    );
  });
});
