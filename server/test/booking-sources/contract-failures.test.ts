import {inspect} from 'node:util';
import {describe, expect} from 'vitest';
import {FakeIcalServer} from './fakes/fake-ical-server';
import {PRIVATE_MARKER} from './fakes/fake-provider-server';
import {API_SERVERS, createSourceTest, CURRENT_BOOKING} from './source-test';

describe.concurrent.each(
  Object.entries({ical: FakeIcalServer, ...API_SERVERS}),
)('%s', (_id, Server) => {
  const it = createSourceTest(Server);

  it('accepts a credential pasted with surrounding whitespace', ({
    server,
    connection,
  }) => {
    const entries = Object.entries(server.credential).map(([name, value]) => [
      name,
      ` ${value}\r\n`,
    ]);

    expect(
      connection.source.parseCredential(Object.fromEntries(entries)),
    ).toEqual(server.credential);
  });

  it('rejects an empty credential without a request', async ({
    server,
    connection,
  }) => {
    connection.credential = {};

    expect((await connection.readError()).failure).toMatch(
      /credentialRefused|feedUrlInvalid/,
    );
    expect(server.requests).toEqual([]);
  });

  it('describes the fields of its credential', ({server, connection}) => {
    const {fields} = connection.source.description;

    expect(fields.map(field => field.name)).toEqual(
      Object.keys(server.credential),
    );
  });

  it('reports a revoked credential', async ({server, connection}) => {
    await connection.readSnapshot();

    server.isCredentialRevoked = true;

    expect((await connection.readError()).failure).toBe('credentialRefused');
  });

  it.for([
    ['500', {status: 500}, /providerUnreachable/],
    ['429', {status: 429}, /providerRateLimited/],
    [
      '200 with HTML',
      {status: 200, body: '<html></html>'},
      /responseMalformed|feedIsWebPage/,
    ],
    [
      '200 with an error body',
      {status: 200, body: {success: false}},
      /responseMalformed/,
    ],
    ['200 with no body', {status: 200, body: ''}, /responseMalformed/],
  ] as const)(
    'fails the read on %s',
    async ([, reply, failure], {server, connection}) => {
      await connection.readSnapshot();

      server.replyOverride = reply;

      expect((await connection.readError()).failure).toMatch(failure);
    },
  );

  it.for([200, 401, 404, 429, 500])(
    'keeps body, URL and credential out of the error for status %i',
    async (status, {server, connection}) => {
      server.replyOverride = {status, body: PRIVATE_MARKER};

      const errorText = inspect(await connection.readError(), {
        depth: null,
        showHidden: true,
      });

      for (const secret of [
        PRIVATE_MARKER,
        server.origin,
        ...Object.values(server.credential),
      ]) {
        expect(errorText).not.toContain(secret);
      }
    },
  );

  it('retries after one server error', async ({server, connection}) => {
    server.addBooking(CURRENT_BOOKING);
    server.queueReply({status: 503});

    expect(await connection.readStays()).toHaveLength(1);
  });

  it('fails the read when the provider never answers', async ({
    server,
    connection,
  }) => {
    connection.options.timeoutMs = 50;
    server.beforeReply = () => new Promise(() => {});

    expect((await connection.readError()).failure).toBe('providerUnreachable');
  });
});
