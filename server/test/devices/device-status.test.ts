import {describe, expect, it} from 'vitest';
import {EventPublisher} from '../../src/events/event-publisher';
import {openEventStream} from '../support/event-stream';
import {createRental} from '../support/rental';
import {useTestServer} from '../support/test-server';
import {createTv} from '../support/tv-client';

const NO_RIGHTS = {missingRights: ['clearApps', 'removeAccounts']};

const server = useTestServer();

/** Events arrive in order, so all that `action` caused precede the marker that is published after it. */
async function countChangeEvents(
  host: {id: string; token: string},
  action: () => Promise<unknown>,
) {
  const stream = await openEventStream(server, '/events', host.token);
  await stream.waitForEvent('ping');
  await action();
  await server.app
    .get(EventPublisher)
    .publishAlert(server.dataSource.manager, host.id);
  await stream.waitForEvent('alertRaised');
  return stream.events.filter(event => event.name === 'changed').length;
}

describe('heartbeats', () => {
  it("show the TV's state to the host", async () => {
    const {tv, getDevices} = await createRental(server);
    server.clock.setNow('2030-06-10T13:00:00Z');

    await tv.sendHeartbeat({state: 'occupied', appVersion: '1.1.0'});

    expect(await getDevices()).toMatchObject([
      {
        state: 'occupied',
        appVersion: '1.1.0',
        isOnline: true,
        lastSeenAt: '2030-06-10T13:00:00.000Z',
      },
    ]);
  });

  it('leave a TV offline when none arrives for three minutes', async () => {
    const {tv, getDevices} = await createRental(server);
    await tv.sendHeartbeat();

    server.clock.advance({minutes: 3, seconds: 1});

    expect(await getDevices()).toMatchObject([{isOnline: false}]);
  });

  it('do not mark a linked TV as unlinked', async () => {
    const {tv, getDevices} = await createRental(server);

    await tv.sendHeartbeat({state: 'unlinked'});

    expect(await getDevices()).toMatchObject([{state: 'idle'}]);
  });

  it('keep a dropped upload flagged after the next heartbeat', async () => {
    const {tv, getDevices} = await createRental(server);

    await tv.sendHeartbeat({droppedUploadCount: 1});
    await tv.sendHeartbeat();

    expect(await getDevices()).toMatchObject([{hasDroppedUploads: true}]);
  });

  it.each([
    ['nothing visible changed', {isClearRequired: true}, 1, 0],
    ['the state changed', {state: 'occupied'}, 1, 1],
    ['the TV was offline', {}, 10, 1],
  ])(
    'notify the host as needed when %s',
    async (_name, values, elapsedMinutes, expectedEventCount) => {
      const {host, tv} = await createRental(server);
      server.clock.advance({minutes: elapsedMinutes});

      const eventCount = await countChangeEvents(host, () =>
        tv.sendHeartbeat(values),
      );

      expect(eventCount).toBe(expectedEventCount);
    },
  );
});

describe('missing rights', () => {
  it('alert the host once, also for concurrent heartbeats', async () => {
    const {tv, listAlerts} = await createRental(server);

    await Promise.all([1, 2, 3, 4].map(() => tv.sendHeartbeat(NO_RIGHTS)));
    await server.runDueJobs();

    expect(await listAlerts()).toMatchObject([
      {type: 'setupIncomplete', roomLabels: ['Loft']},
    ]);
    expect(server.inbox.messages).toHaveLength(1);
  });

  it('alert again when they were granted and then lost', async () => {
    const {tv, listAlerts} = await createRental(server);
    await tv.sendHeartbeat(NO_RIGHTS);
    await tv.sendHeartbeat();

    await tv.sendHeartbeat(NO_RIGHTS);

    expect(await listAlerts()).toHaveLength(2);
  });

  it('alert the host who links such a TV', async () => {
    const {property, listAlerts, linkTv} = await createRental(server);
    const newTv = await createTv(server, null);
    await newTv.sendHeartbeat(NO_RIGHTS);

    await linkTv(newTv);

    expect(await listAlerts()).toMatchObject([
      {type: 'setupIncomplete', propertyId: property.id},
    ]);
  });

  it('raise no alert while guest mode is off', async () => {
    const {addTv, listAlerts} = await createRental(server);
    const ordinaryTv = await addTv('Office', {guestMode: false});

    await ordinaryTv.sendHeartbeat(NO_RIGHTS);

    expect(await listAlerts()).toEqual([]);
  });
});

describe('app reports', () => {
  const apps = [
    {packageName: 'com.netflix.ninja', label: 'Netflix', isCleared: true},
  ];

  it('reach the guest screen settings', async () => {
    const {tv, property, requestAsHost} = await createRental(server);

    await tv.request('PUT', 'apps', {apps});

    expect(
      (await requestAsHost('GET', `/properties/${property.id}/guest-screen`))
        .body.apps,
    ).toEqual(apps);
  });

  it('notify the host once when they are repeated', async () => {
    const {host, tv} = await createRental(server);

    const eventCount = await countChangeEvents(host, async () => {
      await tv.request('PUT', 'apps', {apps});
      await tv.request('PUT', 'apps', {apps});
    });

    expect(eventCount).toBe(1);
  });
});
