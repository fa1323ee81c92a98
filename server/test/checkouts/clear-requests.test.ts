import {describe, expect, it} from 'vitest';
import {openDeviceStream} from '../support/event-stream';
import {ANA, createRental, createRentalAtCheckout} from '../support/rental';
import {TEST_START_TIME, useTestServer} from '../support/test-server';
import {createAppResult} from '../support/tv-client';

const server = useTestServer();

async function prepareSignOut() {
  const rental = await createRental(server);
  const path = `/properties/${rental.property.id}/sign-out`;
  return {
    ...rental,
    path,
    signOut: (reservationId: string | null) =>
      rental.requestAsHost('POST', path, {reservationId}),
  };
}

/** A run in which "Loft" failed and "Bedroom" succeeded. */
async function preparePartialRun() {
  const rental = await createRentalAtCheckout(server);
  await rental.tv.uploadResults(rental.stay, {
    apps: [createAppResult('Netflix', 'timeout')],
  });
  await rental.secondTv.uploadResults(rental.stay);
  server.clock.advance({minutes: 5});
  return {
    ...rental,
    retryRun: () =>
      rental.requestAsHost('POST', `/runs/${rental.stay.runId}/retry`),
  };
}

describe('"Sign out now" during a stay (rule 8)', () => {
  it('ends the stay with a run of the host', async () => {
    const {tv, bookStay, listRuns, signOut} = await prepareSignOut();
    const stay = await bookStay();

    await signOut(stay.id);
    await server.runDueWork();

    expect(await tv.getSchedule()).toMatchObject({
      stays: [{checkoutAt: TEST_START_TIME, trigger: 'host'}],
      clearRequests: [],
    });
    expect(await listRuns()).toMatchObject([{id: stay.runId, trigger: 'host'}]);
  });

  it('spares a guest who arrived after the host last looked', async () => {
    const {tv, bookStay, signOut} = await prepareSignOut();
    await bookStay();

    const response = await signOut(null);

    expect(response.body).toMatchObject({statusCode: 409, code: 'stayChanged'});
    expect(await tv.getSchedule()).toMatchObject({
      stays: [{checkoutAt: ANA.departureAt}],
      clearRequests: [],
    });
  });

  it('is refused for another host', async () => {
    const {tv, path, bookStay} = await prepareSignOut();
    const stay = await bookStay();
    const other = await createRental(server);

    const response = await other.requestAsHost('POST', path, {
      reservationId: stay.id,
    });

    expect(response.status).toBe(404);
    expect(await tv.getStays()).toMatchObject([{checkoutAt: ANA.departureAt}]);
  });
});

describe('"Sign out now" between stays (rule 8)', () => {
  it('notifies the TV', async () => {
    const {tv, signOut} = await prepareSignOut();
    const stream = await openDeviceStream(server, tv);

    await signOut(null);

    expect(await stream.waitForEvent('scheduleChanged')).toEqual({});
  });

  it('requests a full pass', async () => {
    const {tv, listRuns, signOut} = await prepareSignOut();

    await signOut(null);

    const [run] = await listRuns();
    expect(run).toMatchObject({trigger: 'host', result: 'running'});
    expect((await tv.getSchedule()).clearRequests).toEqual([
      {
        id: expect.any(String),
        runId: run.id,
        kind: 'fullPass',
        requestedAt: TEST_START_TIME,
      },
    ]);
  });

  it.each(['cleared', 'skipped'])(
    'removes the request when the TV answers "%s"',
    async outcome => {
      const {tv, listRuns, signOut} = await prepareSignOut();
      await signOut(null);
      const [{id, runId}] = (await tv.getSchedule()).clearRequests;

      await tv.uploadResults({runId}, {clearRequestId: id, outcome});

      expect((await tv.getSchedule()).clearRequests).toEqual([]);
      expect(await listRuns()).toMatchObject([{result: 'ready'}]);
    },
  );

  it('makes one run of a double tap', async () => {
    const {listRuns, signOut} = await prepareSignOut();

    await Promise.all([signOut(null), signOut(null)]);

    expect(await listRuns()).toHaveLength(1);
  });

  it('is withdrawn when the TV is unlinked', async () => {
    const {tv, requestAsHost, signOut} = await prepareSignOut();
    await signOut(null);

    await requestAsHost('DELETE', `/devices/${tv.id}/link`);

    expect((await tv.getSchedule()).clearRequests).toEqual([]);
  });

  it('is refused without a guest-mode TV', async () => {
    const {tv, listRuns, requestAsHost, signOut} = await prepareSignOut();
    await requestAsHost('PATCH', `/devices/${tv.id}`, {guestMode: false});

    const response = await signOut(null);

    expect(response.body.code).toBe('noGuestModeDevices');
    expect(await listRuns()).toEqual([]);
  });
});

describe('"Try again" (rule 16)', () => {
  it('asks only the TVs that failed', async () => {
    const {tv, secondTv, stay, retryRun} = await preparePartialRun();

    const response = await retryRun();

    expect(response.body.devices).toMatchObject([
      {roomLabel: 'Bedroom', isRetryPending: false},
      {roomLabel: 'Loft', isRetryPending: true},
    ]);
    expect((await tv.getSchedule()).clearRequests).toMatchObject([
      {runId: stay.runId, kind: 'retry'},
    ]);
    expect((await secondTv.getSchedule()).clearRequests).toEqual([]);
  });

  it('keeps one request when it is repeated', async () => {
    const {tv, retryRun} = await preparePartialRun();
    await retryRun();
    const {clearRequests} = await tv.getSchedule();

    await retryRun();

    expect((await tv.getSchedule()).clearRequests).toEqual(clearRequests);
  });

  it('is not answered by a duplicate of the first upload', async () => {
    const {tv, stay, retryRun} = await preparePartialRun();
    await retryRun();

    await tv.uploadResults(stay, {
      apps: [createAppResult('Netflix', 'timeout')],
      finishedAt: ANA.departureAt,
    });

    expect((await tv.getSchedule()).clearRequests).toHaveLength(1);
  });

  it('makes the run ready when the retry succeeds', async () => {
    const {tv, stay, getRun, retryRun} = await preparePartialRun();
    await retryRun();
    const [{id, runId}] = (await tv.getSchedule()).clearRequests;

    await tv.uploadResults(
      {runId},
      {clearRequestId: id, apps: [createAppResult('Netflix')], accounts: null},
    );

    expect(await getRun(stay.runId)).toMatchObject({
      result: 'ready',
      devices: [{isRetryPending: false}, {isRetryPending: false}],
    });
  });

  it('does not ask a TV that was unlinked', async () => {
    const {tv, requestAsHost, retryRun} = await preparePartialRun();
    await requestAsHost('DELETE', `/devices/${tv.id}/link`);

    await retryRun();

    expect((await tv.getSchedule()).clearRequests).toEqual([]);
  });
});
