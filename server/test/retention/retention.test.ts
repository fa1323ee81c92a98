import {expect, it} from 'vitest';
import {MagicLinkToken} from '../../src/auth/magic-link-token.entity';
import {Session} from '../../src/auth/session.entity';
import {Device} from '../../src/devices/device.entity';
import {LinkCode} from '../../src/devices/link-code.entity';
import {RateLimit} from '../../src/rate-limits/rate-limit.entity';
import {Reservation} from '../../src/reservations/reservation.entity';
import {createProperty, signInHost} from '../support/factories';
import {
  createSourceStay,
  FakeBookingSource,
} from '../support/fake-booking-source';
import {insertDevice, insertStay} from '../support/row-factories';
import {useTestServer} from '../support/test-server';

const source = new FakeBookingSource();
const server = useTestServer(() => ({bookingSources: [source]}));

async function readGuestNameAt(now: string) {
  server.clock.setNow(now);
  await server.runDueWork();
  const [stay] = await server.dataSource.manager.find(Reservation);
  return stay.guestFirstName;
}

it('removes the name of a guest 24 hours after the departure', async () => {
  await insertStay(
    server,
    await createProperty(server, await signInHost(server)),
  );

  expect(await readGuestNameAt('2030-06-12T09:59Z')).toBe('Ana');
  expect(await readGuestNameAt('2030-06-12T10:00Z')).toBeNull();
});

it('removes the name of a guest 24 hours after a cancellation', async () => {
  const property = await createProperty(server, await signInHost(server));
  await insertStay(server, property, {
    departureAt: new Date('2030-07-01T10:00Z'),
    endedAt: server.clock.getNow(),
    status: 'cancelled',
  });

  expect(await readGuestNameAt('2030-06-11T12:00Z')).toBeNull();
});

it('does not restore a removed name that the booking system still reports', async () => {
  const {token} = await signInHost(server);
  source.addAccount('key').stays = [
    createSourceStay('2030-06-08', '2030-06-11'),
  ];
  const {body: connection} = await server.request('POST', '/connections', {
    token,
    body: {provider: 'fake', credential: {apiKey: 'key'}},
  });
  await readGuestNameAt('2030-06-12T11:00Z');

  await server.request('POST', `/connections/${connection.id}/sync`, {token});

  expect(await server.dataSource.manager.find(Reservation)).toMatchObject([
    {guestFirstName: null},
  ]);
});

it('deletes only the expired sign-in tokens', async () => {
  await server.request('POST', '/auth/magic', {
    body: {email: 'early@example.com'},
  });
  server.clock.advance({minutes: 15});
  await server.request('POST', '/auth/magic', {
    body: {email: 'late@example.com'},
  });

  await server.runDueWork();

  expect(await server.dataSource.manager.find(MagicLinkToken)).toMatchObject([
    {email: 'late@example.com'},
  ]);
});

it('deletes only the expired sessions', async () => {
  await signInHost(server);
  server.clock.advance({days: 90});
  const activeHost = await signInHost(server);

  await server.runDueWork();

  expect(await server.dataSource.manager.find(Session)).toMatchObject([
    {hostId: activeHost.id},
  ]);
});

it.each(['magic_link_token', 'session'])(
  'does not wait for an expired %s row that the deletion of an account has locked',
  async tableName => {
    const {email} = await signInHost(server);
    await server.request('POST', '/auth/magic', {body: {email}});
    server.clock.advance({days: 90});

    const remainingRows = await server.dataSource.transaction(async manager => {
      await manager.query(`SELECT FROM ${tableName} FOR UPDATE`);
      await server.runDueWork();
      return manager.query(`SELECT FROM ${tableName}`);
    });

    expect(remainingRows).toHaveLength(1);
  },
);

it('deletes a link code one day after it expired', async () => {
  const {id: deviceId} = await insertDevice(server, null);
  await server.dataSource.manager.insert(LinkCode, [
    {code: 'AAAAAAAA', deviceId, expiresAt: new Date('2030-06-09T12:00Z')},
    {code: 'BBBBBBBB', deviceId, expiresAt: new Date('2030-06-09T12:01Z')},
  ]);

  await server.runDueWork();

  expect(await server.dataSource.manager.find(LinkCode)).toMatchObject([
    {code: 'BBBBBBBB'},
  ]);
});

it.each([
  ['never linked and unseen for 30 days', {}, 0],
  [
    'never linked but seen recently',
    {lastSeenAt: new Date('2030-07-09T12:00Z')},
    1,
  ],
  ['linked once', {linkedAt: new Date('2030-06-10T12:00Z')}, 1],
])(
  'purges by its use a TV that was %s',
  async (_name, values, expectedCount) => {
    await insertDevice(server, null, values);
    server.clock.advance({days: 30});

    await server.runDueWork();

    expect(await server.dataSource.manager.count(Device)).toBe(expectedCount);
  },
);

it('deletes only the rate limit counters of past windows', async () => {
  await server.dataSource.manager.insert(RateLimit, [
    {key: 'past', expire: '1000'},
    {key: 'current', expire: String(Number.MAX_SAFE_INTEGER)},
  ]);

  await server.runDueWork();

  expect(await server.dataSource.manager.find(RateLimit)).toMatchObject([
    {key: 'current'},
  ]);
});
