import {TV_ROUTES} from '../../../dev/api/tvRoutes';
import {MINUTE_MS, SECOND_MS} from '../../../src/utils/timeUnits';
import {
  createLinkedSchedule,
  createStay,
  getInstant,
  getTimeMs,
  moveDeparture,
} from './support/scheduleFactories';
import {
  advanceTime,
  NETFLIX,
  setUpFakeTime,
  startLinkedTv,
  TestTv,
} from './support/TestTv';

setUpFakeTime();

const ana = createStay('Ana', -5, 2);

const countRequests = (tv: TestTv, route: string) =>
  tv.server.getRequests(route).length;

describe('schedule sync', () => {
  it('does not poll while the event stream is open', async () => {
    const tv = await startLinkedTv([ana]);
    const requestCount = countRequests(tv, TV_ROUTES.getSchedule);

    await advanceTime(45 * SECOND_MS);

    expect(countRequests(tv, TV_ROUTES.getSchedule)).toBe(requestCount);
  });

  it('polls every 15 s while the event stream is down', async () => {
    const tv = await startLinkedTv([ana]);
    tv.server.setFault({type: 'unreachable'}, 'events');

    await tv.updateSchedule({stays: [moveDeparture(ana, 26)]});
    await advanceTime(15 * SECOND_MS);

    expect(tv.view.stay?.checkoutAtMs).toBe(getTimeMs(26));
  });

  it('repeats a failed request although the event stream is open', async () => {
    const tv = await startLinkedTv([ana]);
    tv.server.setFault(
      {type: 'refuse', statusCode: 503},
      TV_ROUTES.getSchedule,
    );
    await tv.updateSchedule({stays: [moveDeparture(ana, 26)]});
    await advanceTime(10 * SECOND_MS);

    tv.server.setFault(null, TV_ROUTES.getSchedule);
    await advanceTime(5 * SECOND_MS);

    expect(tv.view.stay?.checkoutAtMs).toBe(getTimeMs(26));
  });

  it('keeps the schedule when a reply is malformed', async () => {
    const tv = await startLinkedTv([ana]);
    tv.server.setRoute(TV_ROUTES.getSchedule, () => ({stays: 'none'}));

    await tv.updateSchedule({});

    expect(tv.view.stay?.id).toBe(ana.id);
    expect(tv.view.admin.serverStatus).toBe('unreachable');
  });

  it('sends a heartbeat each minute', async () => {
    const tv = await startLinkedTv([ana]);
    const requestCount = countRequests(tv, TV_ROUTES.sendHeartbeat);

    await advanceTime(3 * MINUTE_MS);

    expect(countRequests(tv, TV_ROUTES.sendHeartbeat)).toBe(requestCount + 3);
  });

  it('leaves no timer or connection after it stops', async () => {
    const tv = await startLinkedTv([ana]);

    tv.runtime.stop();

    expect(jest.getTimerCount()).toBe(0);
    expect(tv.server.getOpenStreamCount()).toBe(0);
  });
});

describe('a slow server', () => {
  it('does not delay a checkout that is on time', async () => {
    const tv = await startLinkedTv([ana]);
    tv.server.setFault({type: 'delay', delayMs: MINUTE_MS});

    await tv.advanceToHour(2);

    expect(tv.view.screen).toBe('roomReady');
  });

  it('gets a request again after its 10 s timeout', async () => {
    const tv = await startLinkedTv([ana]);
    tv.server.setFault(
      {type: 'delay', delayMs: MINUTE_MS},
      TV_ROUTES.getSchedule,
    );
    await tv.updateSchedule({stays: [moveDeparture(ana, 26)]});

    tv.server.setFault(null, TV_ROUTES.getSchedule);
    await advanceTime(11 * SECOND_MS);

    expect(tv.view.stay?.checkoutAtMs).toBe(getTimeMs(26));
  });
});

describe('an unreachable server', () => {
  it("gets the result under the schedule's run id after a restart and a reconnection (rule 13)", async () => {
    const tv = await startLinkedTv([ana]);
    await tv.setOnline(false);
    await tv.advanceToHour(3);
    await tv.restart();

    await tv.setOnline(true);

    expect(tv.results).toMatchObject([
      {
        runId: ana.runId,
        stayId: ana.id,
        outcome: 'cleared',
        startedAt: getInstant(2),
      },
    ]);
  });

  it('causes the manual reminder after 24 h, until it answers again', async () => {
    const tv = await startLinkedTv([createStay('Ana', -5, 100)]);
    await tv.setOnline(false);
    const reasons = [];

    await tv.advanceToHour(23.9);
    reasons.push(tv.view.reminderReason);
    await tv.advanceToHour(24);
    reasons.push(tv.view.reminderReason);
    await tv.setOnline(true);
    reasons.push(tv.view.reminderReason);

    expect(reasons).toEqual([null, 'offline', null]);
  });

  it('leaves a new TV usable', async () => {
    const tv = new TestTv();
    tv.server.setFault({type: 'unreachable'});

    await tv.powerOn();

    expect(tv.view).toMatchObject({
      screen: 'unlinkedHome',
      admin: {serverStatus: 'unreachable'},
    });
  });

  it("gets a new TV's registration once it answers again", async () => {
    const tv = new TestTv();
    tv.server.setFault({type: 'unreachable'});
    await tv.powerOn();

    tv.server.setFault(null);
    await advanceTime(15 * SECOND_MS);

    expect(tv.view.admin.serverStatus).toBe('connected');
  });

  it('is not reported as a crash', async () => {
    const tv = await startLinkedTv([ana]);

    await tv.setOnline(false);
    await advanceTime(2 * MINUTE_MS);

    expect(tv.crashReporter.reports).toEqual([]);
  });
});

describe('a refused upload (rule 13)', () => {
  async function refuseResults(statusCode: number) {
    const tv = await startLinkedTv([ana]);
    tv.server.setFault(
      {type: 'refuse', statusCode},
      TV_ROUTES.uploadRunResults,
    );
    await tv.advanceToHour(2);
    return tv;
  }

  it.each([408, 429, 500, 503])(
    'is sent again after a %i',
    async statusCode => {
      const tv = await refuseResults(statusCode);
      const pendingCount = tv.view.admin.pendingUploadCount;

      tv.server.setFault(null, TV_ROUTES.uploadRunResults);
      await advanceTime(15 * SECOND_MS);

      expect(pendingCount).toBe(1);
      expect(tv.view.admin.pendingUploadCount).toBe(0);
      expect(tv.results.at(-1)).toEqual(tv.results[0]);
    },
  );

  it.each([400, 404, 409])('is dropped after a %i', async statusCode => {
    const tv = await refuseResults(statusCode);

    await advanceTime(2 * MINUTE_MS);

    expect(tv.results).toHaveLength(1);
    expect(tv.view.admin.pendingUploadCount).toBe(0);
  });

  it('is flagged in one heartbeat', async () => {
    const tv = await refuseResults(400);

    await advanceTime(3 * MINUTE_MS);

    const counts = tv.server
      .getRequests<{droppedUploadCount: number}>(TV_ROUTES.sendHeartbeat)
      .map(({body}) => body.droppedUploadCount);
    expect(counts.filter(count => count > 0)).toEqual([1]);
  });
});

describe('a refused token (401)', () => {
  async function refuseToken() {
    const tv = await startLinkedTv([ana]);
    tv.routes.deleteDevices();
    await advanceTime();
    return tv;
  }

  it('unlinks the TV without clearing it', async () => {
    const tv = await refuseToken();

    expect(tv.view).toMatchObject({
      screen: 'unlinkedHome',
      admin: {serverStatus: 'refused'},
    });
    expect(tv.signIns).toEqual([NETFLIX]);
  });

  it('is replaced, so that the host can link the TV again', async () => {
    const tv = await refuseToken();
    await advanceTime(15 * SECOND_MS);

    await tv.updateSchedule(createLinkedSchedule([ana]));

    expect(tv.view).toMatchObject({
      screen: 'guestHome',
      admin: {serverStatus: 'connected'},
    });
    expect(countRequests(tv, TV_ROUTES.registerDevice)).toBe(2);
  });

  it('limits the rate of registrations when every token is refused', async () => {
    const tv = await startLinkedTv([ana]);
    tv.server.setFault({type: 'refuse', statusCode: 401}, 'events');
    tv.server.setFault(
      {type: 'refuse', statusCode: 401},
      TV_ROUTES.getSchedule,
    );
    tv.server.setFault(
      {type: 'refuse', statusCode: 401},
      TV_ROUTES.sendHeartbeat,
    );

    await advanceTime(MINUTE_MS);

    expect(countRequests(tv, TV_ROUTES.registerDevice)).toBeLessThan(15);
  });
});
