import {describe, expect, it} from 'vitest';
import {MAX_QUEUE_LENGTH} from '../../src/http/queue-tv-requests';
import {blockWrites} from '../support/block-writes';
import {createRental} from '../support/rental';
import {useTestServer} from '../support/test-server';
import {IDLE_HEARTBEAT} from '../support/tv-client';

const REQUEST_COUNT = 30;

const server = useTestServer();

it('answers a host while more TV requests wait than the pool has connections', async () => {
  const {tv, requestAsHost} = await createRental(server);
  const devices = await blockWrites(server, 'device');
  const heartbeats = Promise.all(
    Array.from({length: REQUEST_COUNT}, () => tv.sendHeartbeat()),
  );
  await devices.waitForBlockedWrite();

  const response = await requestAsHost('GET', '/properties');
  await devices.releaseLock();

  expect(response.status).toBe(200);
  expect((await heartbeats).map(heartbeat => heartbeat.status)).toEqual(
    Array(REQUEST_COUNT).fill(204),
  );
});

describe('a full queue', () => {
  /** Returns when the server has refused a heartbeat. */
  async function fillQueue() {
    const {tv} = await createRental(server);
    const devices = await blockWrites(server, 'device');
    // Injected, because this many sockets can exceed the open-file limit.
    const injectRequest = (
      method: 'GET' | 'POST',
      path: string,
      payload?: object,
    ) =>
      server.app.inject({
        method,
        url: `/devices/${tv.id}/${path}`,
        headers: {authorization: `Bearer ${tv.token}`},
        payload,
      });
    const heartbeats = Array.from(
      {length: MAX_QUEUE_LENGTH + REQUEST_COUNT},
      () => injectRequest('POST', 'heartbeat', IDLE_HEARTBEAT),
    );
    await Promise.race(heartbeats);

    return {
      injectRequest,
      async drainQueue() {
        await devices.releaseLock();
        await Promise.all(heartbeats);
      },
    };
  }

  it('refuses a write with 503', async () => {
    const {injectRequest, drainQueue} = await fillQueue();

    const response = await injectRequest('POST', 'heartbeat', IDLE_HEARTBEAT);
    await drainQueue();

    expect(response.statusCode).toBe(503);
  });

  it('admits a schedule request', async () => {
    const {injectRequest, drainQueue} = await fillQueue();

    const response = injectRequest('GET', 'schedule');
    // Requests reach the queue in order, so this refusal follows the schedule request's arrival.
    await injectRequest('POST', 'heartbeat', IDLE_HEARTBEAT);
    await drainQueue();

    expect((await response).statusCode).toBe(200);
  });
});
