import {describe, expect, it} from 'vitest';
import {Device} from '../../src/devices/device.entity';
import {PUBLIC_URL, useTestServer} from '../support/test-server';
import {createTv, TvClient} from '../support/tv-client';

const BULK_TEST_TIMEOUT_MS = 120_000;

const server = useTestServer();

function registerDevice(values = {}) {
  return server.request('POST', '/devices', {
    body: {model: 'Chromecast', appVersion: '1.0.0', ...values},
  });
}

async function registerDevices(count: number) {
  const statuses = new Set();
  for (let index = 0; index < count; index++) {
    statuses.add((await registerDevice()).status);
  }
  return [...statuses];
}

describe('registration', () => {
  it('gives a new TV a token and an empty schedule', async () => {
    const {body} = await registerDevice();

    const schedule = await new TvClient(
      server,
      body.id,
      body.deviceToken,
    ).getSchedule();

    expect(schedule).toMatchObject({
      property: null,
      activation: null,
      adminPinHash: null,
      stays: [],
      clearRequests: [],
    });
  });

  it('does not store the token', async () => {
    const {body} = await registerDevice();

    const devices = await server.dataSource.manager.find(Device);

    expect(JSON.stringify(devices)).not.toContain(body.deviceToken);
  });

  it('refuses a blank model', async () => {
    const response = await registerDevice({model: ' '});

    expect(response.body).toMatchObject({
      statusCode: 400,
      fields: {model: expect.any(String)},
    });
    expect(await server.dataSource.manager.count(Device)).toBe(0);
  });

  it(
    'admits 500 TVs from one address, and then refuses',
    {timeout: BULK_TEST_TIMEOUT_MS},
    async () => {
      expect(await registerDevices(500)).toEqual([201]);

      const response = await registerDevice();

      expect(response.body.code).toBe('rateLimited');
      expect(await server.dataSource.manager.count(Device)).toBe(500);
    },
  );
});

describe('link codes', () => {
  it('issues a code for ten minutes, with the address for its QR code', async () => {
    const tv = await createTv(server, null);

    const {body} = await tv.request('POST', 'link-codes');

    expect(body).toEqual({
      code: expect.any(String),
      expiresAt: '2030-06-10T12:10:00.000Z',
      url: `${PUBLIC_URL}/link/${body.code}`,
    });
  });

  it('uses eight characters without look-alikes', async () => {
    const tv = await createTv(server, null);

    const codes = await Promise.all(
      Array.from({length: 50}, () => tv.createLinkCode()),
    );

    expect(codes.filter(code => !/^[^0O1IL2Z5S8BUV]{8}$/.test(code))).toEqual(
      [],
    );
  });
});

describe('setup mail', () => {
  it('sends the setup steps to the typed address', async () => {
    const tv = await createTv(server, null);

    await tv.request('POST', 'setup-mail', {email: ' Host@Example.com '});
    await server.runDueJobs();

    expect(server.inbox.messages).toMatchObject([
      {to: 'host@example.com', text: expect.stringContaining('Scan the code')},
    ]);
  });

  it('sends one recipient at most three mails an hour, from any TVs', async () => {
    const tvs = await Promise.all(
      [1, 2, 3, 4].map(() => createTv(server, null)),
    );

    const responses = await Promise.all(
      tvs.map(tv =>
        tv.request('POST', 'setup-mail', {email: 'host@example.com'}),
      ),
    );
    await server.runDueJobs();

    expect(responses.map(response => response.status).sort()).toEqual([
      204, 204, 204, 429,
    ]);
    expect(server.inbox.messages).toHaveLength(3);
  });
});
