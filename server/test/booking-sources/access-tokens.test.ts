import {describe, expect} from 'vitest';
import {HOUR_MS} from '../../src/common/time-units';
import type {FakeProviderServer} from './fakes/fake-provider-server';
import {API_SERVERS, createSourceTest, NOW} from './source-test';

const {hostaway, guesty, apaleo} = API_SERVERS;

function countTokenRequests(server: FakeProviderServer) {
  return server.requests.filter(request => request.isTokenRequest).length;
}

describe.concurrent.each(Object.entries({hostaway, guesty, apaleo}))(
  '%s tokens',
  (_id, Server) => {
    const it = createSourceTest(Server);

    it('reuses the stored token', async ({server, connection}) => {
      await connection.readSnapshot();
      await connection.readSnapshot();

      expect(countTokenRequests(server)).toBe(1);
    });

    it('requests one token for concurrent reads', async ({
      server,
      connection,
    }) => {
      await Promise.all([connection.readSnapshot(), connection.readSnapshot()]);

      expect(countTokenRequests(server)).toBe(1);
    });

    it('renews a token whose lifetime has passed', async ({
      server,
      connection,
    }) => {
      await connection.readSnapshot();

      connection.now = new Date('2028-03-05T12:00:00Z');
      await connection.readSnapshot();

      expect(countTokenRequests(server)).toBe(2);
    });

    it('renews a refused token once for concurrent reads', async ({
      server,
      connection,
    }) => {
      await connection.readSnapshot();

      server.expireTokens();
      await Promise.all([connection.readSnapshot(), connection.readSnapshot()]);

      expect(countTokenRequests(server)).toBe(2);
    });

    it('does not use a stored token for a wrong secret', async ({
      server,
      connection,
    }) => {
      await connection.readSnapshot();

      connection.credential = {...server.credential, clientSecret: 'wrong'};

      expect((await connection.readError()).failure).toBe('credentialRefused');
    });

    it('does not repeat a failed token request', async ({
      server,
      connection,
    }) => {
      server.replyOverride = {status: 500};

      await connection.readError();

      expect(countTokenRequests(server)).toBe(1);
    });
  },
);

describe('guesty token quota', () => {
  const it = createSourceTest(guesty);

  it('requests at most five tokens in a day of refusals', async ({
    server,
    connection,
  }) => {
    server.beforeReply = async () => server.expireTokens();

    for (let hour = 0; hour <= 24; hour++) {
      connection.now = new Date(NOW.getTime() + hour * HOUR_MS);
      await connection.readError();
    }

    expect(countTokenRequests(server)).toBeLessThanOrEqual(5);
  });
});
