import {describe, expect, it} from 'vitest';
import {useTestServer} from '../support/test-server';
import {createTv} from '../support/tv-client';
import {prepareLink} from './link-fixtures';

const BULK_TEST_TIMEOUT_MS = 120_000;

const server = useTestServer();

describe('a link code', () => {
  it('expires after ten minutes', async () => {
    const {newTv, linkDevice} = await prepareLink(server);
    server.clock.advance({minutes: 10});

    const response = await linkDevice();

    expect(response.body).toMatchObject({
      statusCode: 410,
      code: 'linkCodeExpired',
    });
    expect((await newTv.getSchedule()).property).toBeNull();
  });

  it('is used once by concurrent attempts on two instances', async () => {
    const {host, body} = await prepareLink(server);
    const instances = [server, await server.startInstance()];

    const responses = await Promise.all(
      [0, 1, 0, 1, 0, 1].map(index =>
        instances[index].request('POST', '/link', {token: host.token, body}),
      ),
    );

    expect(responses.map(response => response.status).sort()).toEqual([
      201, 410, 410, 410, 410, 410,
    ]);
  });

  it('expires when the TV is linked by a newer code', async () => {
    const {newTv, linkDevice} = await prepareLink(server);
    await linkDevice({code: await newTv.createLinkCode()});

    expect((await linkDevice()).status).toBe(410);
  });

  it('cannot be guessed by repeated attempts', async () => {
    const {newTv, linkDevice} = await prepareLink(server);
    await Promise.all(
      Array.from({length: 30}, () => linkDevice({code: '00000000'})),
    );

    const response = await linkDevice();

    expect(response.status).toBe(429);
    expect((await newTv.getSchedule()).property).toBeNull();
  });

  it(
    'is accepted for each of 200 TVs in a row',
    {timeout: BULK_TEST_TIMEOUT_MS},
    async () => {
      const {linkDevice} = await prepareLink(server);

      const statuses = new Set();
      for (let index = 0; index < 200; index++) {
        const code = await (await createTv(server, null)).createLinkCode();
        statuses.add((await linkDevice({code})).status);
      }

      expect([...statuses]).toEqual([201]);
    },
  );
});
