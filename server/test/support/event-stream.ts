import {once} from 'node:events';
import {get, type IncomingMessage} from 'node:http';
import {createParser} from 'eventsource-parser';
import {expect, onTestFinished} from 'vitest';
import type {TestInstance} from './test-instance';

const POLL_INTERVAL_MS = 10;

/** Subscribes until the end of the current test. */
export async function openEventStream(
  server: TestInstance,
  path: string,
  token: string,
) {
  const request = get(server.url + path, {
    headers: {authorization: `Bearer ${token}`},
    agent: false,
  });
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  onTestFinished(() => void request.destroy());
  expect(response.statusCode).toBe(200);

  const events: {name?: string; data: unknown}[] = [];
  const parser = createParser({
    onEvent: ({event, data}) =>
      events.push({name: event, data: JSON.parse(data)}),
  });
  response.setEncoding('utf8').on('data', chunk => parser.feed(chunk));

  return {
    /** The received events that `waitForEvent` has not returned yet. */
    events,
    closed: new Promise(resolve => response.on('close', resolve)),
    /** Removes the oldest event called `name`, and returns its data. */
    async waitForEvent(name: string) {
      const listNames = () => events.map(event => event.name);
      await expect
        .poll(listNames, {interval: POLL_INTERVAL_MS})
        .toContain(name);
      return events.splice(listNames().indexOf(name), 1)[0].data;
    },
  };
}

export function openDeviceStream(
  server: TestInstance,
  device: {id: string; token: string},
) {
  return openEventStream(server, `/devices/${device.id}/events`, device.token);
}
