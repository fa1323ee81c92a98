import {expect, it} from 'vitest';
import {blockWrites} from '../support/block-writes';
import {createRental} from '../support/rental';
import {useTestServer} from '../support/test-server';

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
