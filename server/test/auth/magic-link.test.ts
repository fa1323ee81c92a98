import {describe, expect, it} from 'vitest';
import {Host} from '../../src/auth/host.entity';
import {MagicLinkToken} from '../../src/auth/magic-link-token.entity';
import {Session} from '../../src/auth/session.entity';
import {signInHost} from '../support/factories';
import {PUBLIC_URL, useTestServer} from '../support/test-server';

const server = useTestServer();

function requestLink(email = 'host@example.com') {
  return server.request('POST', '/auth/magic', {body: {email}});
}

async function receiveToken(email?: string) {
  await requestLink(email);
  await server.runDueJobs();
  return new URL(server.inbox.messages.at(-1)!.links[0]).searchParams.get(
    'token',
  )!;
}

function verifyToken(token: string) {
  return server.request('POST', '/auth/verify', {body: {token}});
}

describe('requesting a link', () => {
  it('mails one link to the sign-in page', async () => {
    const token = await receiveToken();

    expect(server.inbox.messages).toMatchObject([
      {to: 'host@example.com', links: [`${PUBLIC_URL}/sign-in?token=${token}`]},
    ]);
  });

  it('creates no account before the link is opened', async () => {
    await requestLink();

    expect(await server.dataSource.manager.count(Host)).toBe(0);
  });

  it.each([
    'host',
    'a@example.com, b@example.com',
    '"a,b"@example.com',
    'a@example.com\r\nBcc: b@example.com',
  ])('refuses the address %j', async email => {
    const response = await requestLink(email);

    expect(response.body).toMatchObject({
      statusCode: 400,
      fields: {email: expect.any(String)},
    });
    expect(await server.dataSource.manager.count(MagicLinkToken)).toBe(0);
  });

  it('keeps the token out of the database while the mail is queued', async () => {
    await requestLink();
    const storedRows = await server.dataSource.query(
      'SELECT payload, token.* FROM graphile_worker._private_jobs, magic_link_token token',
    );
    await server.runDueJobs();

    const token = server.inbox.messages[0].links[0].split('token=')[1];
    expect(storedRows).toHaveLength(1);
    expect(JSON.stringify(storedRows)).not.toContain(token);
  });

  it('delivers the mail once after the SMTP server is back', async () => {
    server.inbox.isAvailable = false;
    await requestLink();
    await server.runDueJobs();
    expect(server.inbox.messages).toEqual([]);

    server.inbox.isAvailable = true;
    await server.dataSource.query(
      'SELECT FROM graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), run_at => now())',
    );
    await server.runDueJobs();
    await server.runDueJobs();

    expect(server.inbox.messages).toHaveLength(1);
  });
});

describe('verifying a link', () => {
  it('starts a session for the mailed address', async () => {
    const {body} = await verifyToken(await receiveToken());

    const account = await server.request('GET', '/account', {
      token: body.sessionToken,
    });
    expect(account.body.email).toBe('host@example.com');
  });

  it('finds the existing account whatever the letter case and outer spaces', async () => {
    const host = await signInHost(server, 'host@example.com');

    const {body} = await verifyToken(await receiveToken(' Host@Example.COM '));

    const account = await server.request('GET', '/account', {
      token: body.sessionToken,
    });
    expect(account.body.id).toBe(host.id);
  });

  it('accepts exactly one of many concurrent verifications', async () => {
    const token = await receiveToken();

    const responses = await Promise.all(
      Array.from({length: 6}, () => verifyToken(token)),
    );

    expect(responses.map(response => response.status).sort()).toEqual([
      200, 410, 410, 410, 410, 410,
    ]);
    expect(await server.dataSource.manager.count(Session)).toBe(1);
  });

  it('creates one account when two links of a new address are opened at once', async () => {
    const tokens = [await receiveToken(), await receiveToken()];

    const responses = await Promise.all(tokens.map(verifyToken));

    expect(responses.map(response => response.status)).toEqual([200, 200]);
    expect(await server.dataSource.manager.count(Host)).toBe(1);
  });

  it('refuses a link after 15 minutes', async () => {
    const token = await receiveToken();
    server.clock.advance({minutes: 15});

    const response = await verifyToken(token);

    expect(response.body).toMatchObject({
      statusCode: 410,
      code: 'signInLinkExpired',
    });
    expect(await server.dataSource.manager.count(Session)).toBe(0);
  });

  it('accepts a link whose page a mail scanner has opened', async () => {
    const token = await receiveToken();
    await server.request('GET', `/sign-in?token=${token}`);

    const response = await verifyToken(token);

    expect(response.status).toBe(200);
  });
});
