import {TV_ROUTES} from '../../../dev/api/tvRoutes';
import {SECOND_MS} from '../../../src/utils/timeUnits';
import {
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

const getOverrides = (tv: TestTv) =>
  tv.server.getRequests(TV_ROUTES.createOverride).map(({body}) => body);

describe('"Check out now" (rule 7)', () => {
  it('clears an offline TV at once', async () => {
    const tv = await startLinkedTv([createStay('Ana', -5, 15)]);
    await tv.setOnline(false);

    await tv.runCommand(runtime => runtime.checkOutNow());

    expect(tv.signIns).toEqual([]);
    expect(tv.view.screen).toBe('roomReady');
  });

  it("sends the override, then the result of the stay's run", async () => {
    const ana = createStay('Ana', -5, 15);
    const tv = await startLinkedTv([ana]);
    await tv.setOnline(false);
    await tv.runCommand(runtime => runtime.checkOutNow());

    await tv.setOnline(true);

    const uploads = tv.server.requests.filter(({route}) =>
      /override|results/.test(route),
    );
    expect(uploads).toMatchObject([
      {body: {stayId: ana.id, source: 'guestNow', requestedAt: getInstant(0)}},
      {params: {id: ana.runId}, body: {stayId: ana.id, trigger: 'guest'}},
    ]);
  });

  it('sends one override for a double press', async () => {
    const tv = await startLinkedTv([createStay('Ana', -5, 15)]);

    await tv.runCommand(runtime =>
      Promise.all([runtime.checkOutNow(), runtime.checkOutNow()]),
    );

    expect(getOverrides(tv)).toHaveLength(1);
  });

  it('survives a schedule that was read before the override and arrives after its acknowledgement', async () => {
    const ana = createStay('Ana', -5, 15);
    const tv = await startLinkedTv([ana]);
    const pendingReplies: (() => void)[] = [];
    tv.server.setRoute(TV_ROUTES.getSchedule, () => {
      const reply = {...tv.routes.schedule, serverTime: getInstant(0)};
      return new Promise(resolve => pendingReplies.push(() => resolve(reply)));
    });
    await tv.updateSchedule({});
    await tv.runCommand(runtime => runtime.checkOutNow());

    pendingReplies[0]();
    await advanceTime();

    expect(tv.view.admin.pendingUploadCount).toBe(0);
    expect(tv.view.screen).toBe('roomReady');
  });

  it('does not hide a later sign-out by the host while it and "I\'m still staying" are queued', async () => {
    const ana = createStay('Ana', -5, 15);
    const tv = await startLinkedTv([ana]);
    tv.server.setFault({type: 'unreachable'}, TV_ROUTES.createOverride);
    await tv.runCommand(runtime => runtime.checkOutNow());
    await tv.runCommand(runtime => runtime.startWatching('stillStaying'));
    await tv.advanceToHour(1);

    await tv.updateSchedule({
      stays: [{...ana, checkoutAt: getInstant(1), trigger: 'host'}],
    });

    expect(tv.view.screen).toBe('roomReady');
  });

  it("takes precedence while it is queued, so the host's later sign-out does not clear the next viewer", async () => {
    const ana = createStay('Ana', -5, 15);
    const tv = await startLinkedTv([ana]);
    tv.server.setFault({type: 'unreachable'}, TV_ROUTES.createOverride);
    await tv.runCommand(runtime => runtime.checkOutNow());
    await tv.runCommand(runtime => runtime.startWatching('justWatching'));
    tv.device.signIn(NETFLIX);
    await tv.advanceToHour(1);

    await tv.updateSchedule({
      stays: [{...ana, checkoutAt: getInstant(1), trigger: 'host'}],
      activation: {id: ana.runId, stayId: null},
    });

    expect(tv.signIns).toEqual([NETFLIX]);
  });

  it('follows another TV of the property', async () => {
    const ana = createStay('Ana', -5, 15);
    const tv = await startLinkedTv([ana]);

    await tv.updateSchedule({
      stays: [{...ana, checkoutAt: getInstant(0), trigger: 'guest'}],
    });

    expect(tv.results).toMatchObject([
      {runId: ana.runId, trigger: 'guest', outcome: 'cleared'},
    ]);
  });
});

describe('a checkout time that the guest sets (rule 7)', () => {
  async function startOfflineTvWithCheckoutAt(
    hourOffset: number,
    stay = createStay('Ana', -5, 15),
  ) {
    const tv = await startLinkedTv([stay]);
    tv.server.setFault({type: 'unreachable'}, TV_ROUTES.createOverride);
    await tv.runCommand(runtime =>
      runtime.scheduleCheckout(getTimeMs(hourOffset)),
    );
    return tv;
  }

  it('applies before the server has it, after a restart too', async () => {
    const tv = await startOfflineTvWithCheckoutAt(3);

    await tv.restart();
    await tv.advanceToHour(3);

    expect(tv.signIns).toEqual([]);
  });

  it('moves later when the guest sets another', async () => {
    const tv = await startOfflineTvWithCheckoutAt(3);

    await tv.runCommand(runtime => runtime.scheduleCheckout(getTimeMs(9)));
    await tv.advanceToHour(8);

    expect(tv.view.stay?.checkoutAtMs).toBe(getTimeMs(9));
    expect(tv.signIns).toEqual([NETFLIX]);
  });

  it('is not sent once the guest has replaced it', async () => {
    const tv = await startOfflineTvWithCheckoutAt(3);
    await tv.runCommand(runtime => runtime.scheduleCheckout(getTimeMs(9)));

    tv.server.setFault(null, TV_ROUTES.createOverride);
    await tv.setOnline(true);
    await advanceTime(15 * SECOND_MS);

    expect(getOverrides(tv)).toMatchObject([{checkoutAt: getInstant(9)}]);
  });

  it('replaces a time that the server already has', async () => {
    const stay = {
      ...createStay('Ana', -5, 15),
      checkoutAt: getInstant(3),
      trigger: 'guest' as const,
    };
    const tv = await startOfflineTvWithCheckoutAt(9, stay);

    await tv.advanceToHour(4);
    await tv.updateSchedule({});

    expect(tv.signIns).toEqual([NETFLIX]);
  });

  it("never passes the booking's checkout", async () => {
    const tv = await startOfflineTvWithCheckoutAt(40);

    expect(tv.view.stay?.checkoutAtMs).toBe(getTimeMs(15));
  });

  it('is deleted by an extension', async () => {
    const ana = createStay('Ana', -5, 15);
    const tv = await startOfflineTvWithCheckoutAt(3, ana);

    await tv.updateSchedule({stays: [moveDeparture(ana, 39)]});

    expect(tv.view.stay?.checkoutAtMs).toBe(getTimeMs(39));
  });

  it("is overridden by another TV's later time while their order is unknown", async () => {
    const ana = createStay('Ana', -5, 15);
    const tv = await startOfflineTvWithCheckoutAt(3, ana);

    await tv.updateSchedule({
      stays: [{...ana, checkoutAt: getInstant(5), trigger: 'guest'}],
    });

    expect(tv.view.stay?.checkoutAtMs).toBe(getTimeMs(5));
  });

  it("does not delay the host's sign-out", async () => {
    const ana = createStay('Ana', -5, 15);
    const tv = await startOfflineTvWithCheckoutAt(3, ana);

    await tv.updateSchedule({
      stays: [{...ana, checkoutAt: getInstant(0), trigger: 'host'}],
    });

    expect(tv.signIns).toEqual([]);
  });

  it("is replaced by the server's schedule once it is acknowledged", async () => {
    const ana = createStay('Ana', -5, 15);
    const tv = await startOfflineTvWithCheckoutAt(3, ana);
    await tv.updateSchedule({
      stays: [{...ana, checkoutAt: getInstant(2), trigger: 'guest'}],
    });

    tv.server.setFault(null, TV_ROUTES.createOverride);
    await advanceTime(15 * SECOND_MS);

    expect(tv.view.stay?.checkoutAtMs).toBe(getTimeMs(2));
  });
});
