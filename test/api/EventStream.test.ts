import {InMemoryApiServer} from '../../dev/api/InMemoryApiServer';
import {
  CONNECTION_LIFETIME_MS,
  EventStream,
  IDLE_TIMEOUT_MS,
  MAX_RECONNECT_DELAY_MS,
  OPEN_TIMEOUT_MS,
} from '../../src/api/EventStream';

const PING_INTERVAL_MS = 25_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function connectStream(server = new InMemoryApiServer()) {
  const callbacks = {
    onOpen: jest.fn(),
    onClose: jest.fn(),
    onEvent: jest.fn(),
    onUnauthorized: jest.fn(),
  };
  const openConnection = jest.spyOn(server.eventStreamTransport, 'open');
  const stream = new EventStream({
    transport: server.eventStreamTransport,
    url: server.url,
    token: 'token',
    ...callbacks,
  });
  stream.connect();
  await jest.advanceTimersByTimeAsync(0);
  return {server, stream, openConnection, ...callbacks};
}

function createFaultyServer(fault) {
  const server = new InMemoryApiServer();
  server.setFault(fault);
  return server;
}

test('delivers events and omits pings', async () => {
  const {server, onEvent} = await connectStream();

  server.sendEvent('ping');
  server.sendEvent('changed', {topic: 'runs'});

  expect(onEvent.mock.calls).toEqual([['changed', '{"topic":"runs"}']]);
});

test('reports an open connection again after an outage', async () => {
  const {server, onOpen} = await connectStream();

  server.setFault({type: 'unreachable'});
  server.setFault(null);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(onOpen).toHaveBeenCalledTimes(2);
});

test('doubles the reconnect delay after each failure', async () => {
  const {openConnection} = await connectStream(
    createFaultyServer({type: 'unreachable'}),
  );

  await jest.advanceTimersByTimeAsync(15_000);

  // Delays of at most 1, 2, 4 and 8 s, and at least half of that.
  expect(openConnection).toHaveBeenCalledTimes(5);
});

test('reconnects within the maximum delay after a long outage', async () => {
  const {server, onOpen} = await connectStream(
    createFaultyServer({type: 'unreachable'}),
  );
  await jest.advanceTimersByTimeAsync(3_600_000);

  server.setFault(null);
  await jest.advanceTimersByTimeAsync(MAX_RECONNECT_DELAY_MS);

  expect(onOpen).toHaveBeenCalledTimes(1);
});

test('closes a connection that never opens', async () => {
  const {onClose} = await connectStream(
    createFaultyServer({type: 'delay', delayMs: Infinity}),
  );

  await jest.advanceTimersByTimeAsync(OPEN_TIMEOUT_MS);

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('closes a connection that stays idle', async () => {
  const {onClose} = await connectStream();

  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('replaces a healthy connection at the end of its lifetime', async () => {
  const {server, openConnection, onClose} = await connectStream();
  setInterval(() => server.sendEvent('ping'), PING_INTERVAL_MS);

  await jest.advanceTimersByTimeAsync(CONNECTION_LIFETIME_MS);

  expect(openConnection).toHaveBeenCalledTimes(2);
  expect(server.getOpenStreamCount()).toBe(1);
  expect(onClose).not.toHaveBeenCalled();
});

test('stops when the token is refused', async () => {
  const {openConnection, onUnauthorized} = await connectStream(
    createFaultyServer({type: 'refuse', statusCode: 401}),
  );

  await jest.advanceTimersByTimeAsync(CONNECTION_LIFETIME_MS);

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
  expect(openConnection).toHaveBeenCalledTimes(1);
});

test('leaves no connection or timer after stop', async () => {
  const {server, stream} = await connectStream();

  stream.stop();

  expect(server.getOpenStreamCount()).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
});
