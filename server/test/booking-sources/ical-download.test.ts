import {gzipSync} from 'node:zlib';
import {describe, expect} from 'vitest';
import {createCalendar, FakeIcalServer} from './fakes/fake-ical-server';
import {createSourceTest, CURRENT_BOOKING} from './source-test';

const MAX_FEED_BYTES = 5 * 1024 * 1024;

const it = createSourceTest(FakeIcalServer);

describe('feed URLs', () => {
  it.for([
    'webcal://calendar.example/Feed.ics?s=AbC',
    'WEBCALS://Calendar.Example/Feed.ics?s=AbC',
    'http://calendar.example/Feed.ics?s=AbC',
    '\u00a0 https://calendar.example/Feed.ics?s=AbC#top\n',
  ])('normalizes %j to HTTPS', (feedUrl, {connection}) => {
    expect(connection.source.parseCredential({feedUrl})).toEqual({
      feedUrl: 'https://calendar.example/Feed.ics?s=AbC',
    });
  });

  it.for(['my calendar', 'ftp://calendar.example/feed.ics', 'https://'])(
    'rejects %j',
    (feedUrl, {connection}) => {
      expect(() => connection.source.parseCredential({feedUrl})).toThrow(
        'feedUrlInvalid',
      );
    },
  );
});

describe('private addresses', () => {
  it.for(['127.0.0.1', 'localhost'])(
    'refuses %s unless it is allowed',
    async (host, {server, connection}) => {
      connection.options.allowedHosts = [];
      connection.credential = {
        feedUrl: server.credential.feedUrl.replace('127.0.0.1', host),
      };

      expect((await connection.readError()).failure).toBe('feedAddressBlocked');
      expect(server.requests).toEqual([]);
    },
  );

  it('refuses a redirect from an allowed host', async ({
    server,
    connection,
    onTestFinished,
  }) => {
    const privateServer = await new FakeIcalServer().start();
    onTestFinished(() => privateServer.stop());
    connection.options.allowedHosts = [new URL(server.origin).host];
    server.queueReply({
      status: 302,
      headers: {location: privateServer.credential.feedUrl},
    });

    expect((await connection.readError()).failure).toBe('feedAddressBlocked');
    expect(privateServer.requests).toEqual([]);
  });
});

describe('feed responses', () => {
  it('follows a relative redirect', async ({server, connection}) => {
    server.addBooking(CURRENT_BOOKING);
    const location = new URL(server.credential.feedUrl).pathname;
    server.queueReply({status: 301, headers: {location}});

    expect(await connection.readStays()).toHaveLength(1);
  });

  it('ends a redirect loop', async ({server, connection}) => {
    server.replyOverride = {status: 302, headers: {location: '/again'}};

    expect((await connection.readError()).failure).toBe('feedNotFound');
  });

  it.for([404, 410])(
    'reports status %i as a missing feed',
    async (status, {server, connection}) => {
      server.replyOverride = {status};

      expect((await connection.readError()).failure).toBe('feedNotFound');
    },
  );

  it('reports a web page', async ({server, connection}) => {
    server.replyOverride = {
      status: 200,
      body: '\n<!DOCTYPE html><title>Log in</title>',
    };

    expect((await connection.readError()).failure).toBe('feedIsWebPage');
  });

  it('rejects a truncated feed', async ({server, connection}) => {
    server.replyOverride = {
      status: 200,
      body: createCalendar([]).replace('END:VCALENDAR', ''),
    };

    expect((await connection.readError()).failure).toBe('responseMalformed');
  });

  it('accepts a feed of exactly 5 MB', async ({server, connection}) => {
    server.replyOverride = {
      status: 200,
      body: createCalendar([]).padEnd(MAX_FEED_BYTES, '\n'),
    };

    expect(await connection.readStays()).toEqual([]);
  });

  it('rejects a feed over 5 MB', async ({server, connection}) => {
    server.replyOverride = {
      status: 200,
      body: createCalendar([]).padEnd(MAX_FEED_BYTES + 1, '\n'),
    };

    expect((await connection.readError()).failure).toBe('feedTooLarge');
  });

  it('applies the size limit after decompression', async ({
    server,
    connection,
  }) => {
    const body = gzipSync(createCalendar([]).padEnd(MAX_FEED_BYTES + 1, '\n'));
    server.replyOverride = {
      status: 200,
      body,
      headers: {'content-encoding': 'gzip'},
    };

    expect((await connection.readError()).failure).toBe('feedTooLarge');
  });
});
