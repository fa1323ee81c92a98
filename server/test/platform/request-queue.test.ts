import {expect, it} from 'vitest';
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

it('refuses TV requests with 503 while the queue is full', async () => {
  const {tv} = await createRental(server);
  const devices = await blockWrites(server, 'device');
  // Injected, because this many sockets can exceed the open-file limit.
  const heartbeats = Array.from(
    {length: MAX_QUEUE_LENGTH + REQUEST_COUNT},
    () =>
      server.app.inject({
        method: 'POST',
        url: `/devices/${tv.id}/heartbeat`,
        headers: {authorization: `Bearer ${tv.token}`},
        payload: IDLE_HEARTBEAT,
      }),
  );

  const firstResponse = await Promise.race(heartbeats);
  await devices.releaseLock();
  await Promise.all(heartbeats);

  expect(firstResponse.statusCode).toBe(503);
});
