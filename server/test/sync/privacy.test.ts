import {describe, expect, it} from 'vitest';
import type {BookingSource} from '../../src/booking-sources/booking-source.types';
import {PinoLogger} from '../../src/http/pino-logger';
import {FakeApaleoServer} from '../booking-sources/fakes/fake-apaleo-server';
import {FakeBeds24Server} from '../booking-sources/fakes/fake-beds24-server';
import {FakeCloudbedsServer} from '../booking-sources/fakes/fake-cloudbeds-server';
import {FakeGuestyServer} from '../booking-sources/fakes/fake-guesty-server';
import {FakeHostawayServer} from '../booking-sources/fakes/fake-hostaway-server';
import {FakeIcalServer} from '../booking-sources/fakes/fake-ical-server';
import {
  type FakeProviderServer,
  PRIVATE_MARKER,
} from '../booking-sources/fakes/fake-provider-server';
import {useTestServer} from '../support/test-server';
import {
  connectProvider,
  createConnectionInput,
  dumpDatabase,
  startProvider,
  waitForSyncs,
} from './sync-fixtures';

const sources: BookingSource[] = [];
const logLines: string[] = [];
const logger = new PinoLogger('debug', {write: line => logLines.push(line)});
const server = useTestServer(() => ({bookingSources: sources, logger}));

/** Takes a connection through successful, partial and failed syncs, and returns all its output. */
async function collectOutput(provider: FakeProviderServer) {
  logLines.length = 0;
  provider.addUnit({id: 1});
  provider.addBooking({
    id: 1,
    unitId: 1,
    arrivalDate: '2030-06-08',
    departureDate: '2030-06-12',
  });
  const connection = await connectProvider(server, provider);
  const {id: propertyId} = await connection.findProperty();
  await connection.request('PATCH', `/properties/${propertyId}`, {
    timeZone: 'Europe/Lisbon',
  });
  const tv = await connection.linkTv();
  const replies = [
    (
      await connection.request(
        'POST',
        '/connections/test',
        createConnectionInput(provider),
      )
    ).body,
  ];

  provider.addBooking({
    id: 2,
    unitId: 1,
    arrivalDate: '2030-06-20',
    departureDate: PRIVATE_MARKER,
  });
  replies.push(await connection.sync());
  for (const status of [200, 400]) {
    provider.replyOverride = {status, body: `<html>${PRIVATE_MARKER}</html>`};
    replies.push(await connection.sync());
  }
  await server.request('POST', connection.webhookPath ?? '/webhooks/none', {
    body: {guest: PRIVATE_MARKER},
  });
  await waitForSyncs(server);

  for (const path of [
    '/connections',
    '/properties',
    `/properties/${propertyId}`,
    '/runs',
    '/alerts',
  ]) {
    replies.push((await connection.request('GET', path)).body);
  }
  replies.push(await tv.getSchedule());
  return {
    database: await dumpDatabase(server),
    logs: logLines.join(''),
    replies: JSON.stringify(replies),
  };
}

describe.each([
  FakeIcalServer,
  FakeHostawayServer,
  FakeGuestyServer,
  FakeBeds24Server,
  FakeApaleoServer,
  FakeCloudbedsServer,
])('$name', Provider => {
  it('passes only the first name and times to the database, the logs and the replies', async () => {
    const provider = await startProvider(sources, new Provider());

    const {database, logs, replies} = await collectOutput(provider);

    expect(database).toContain('"Ana"');
    expect(logs).toContain('Booking source read failed');
    expect(logs).not.toContain('Ana');
    expect(database + logs + replies).not.toContain(PRIVATE_MARKER);
  });

  it('has no credential or access token in clear in the database, the logs or the replies', async () => {
    const provider = await startProvider(sources, new Provider());

    const output = Object.values(await collectOutput(provider)).join('');

    // The fake providers' secrets and tokens are UUIDs.
    const sentText = JSON.stringify([
      provider.credential,
      provider.requests.map(request => request.headers),
    ]);
    const secrets = new Set(
      sentText.match(/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g),
    );
    expect(secrets.size).toBeGreaterThan(0);
    expect([...secrets].filter(secret => output.includes(secret))).toEqual([]);
  });
});
