import {SETUP_ACCOUNT} from '../../../dev/fakes/tv/FakeDeviceCleaner';
import {HOUR_MS, MINUTE_MS} from '../../../src/utils/timeUnits';
import {
  createProperty,
  createStay,
  getInstant,
  getTimeMs,
  moveDeparture,
} from './support/scheduleFactories';
import {
  advanceTime,
  GUEST_ACCOUNT,
  HULU,
  NETFLIX,
  setUpFakeTime,
  startLinkedTv,
  TestTv,
} from './support/TestTv';

setUpFakeTime();

describe('a scheduled checkout (rule 11)', () => {
  it('keeps the sign-ins until the last millisecond of the stay', async () => {
    const tv = await startLinkedTv([createStay('Ana', -5, 2)]);

    await tv.advanceToHour(2 - 1 / HOUR_MS);

    expect(tv.signIns).toEqual([NETFLIX]);
    expect(tv.view.stay?.guestFirstName).toBe('Ana');
  });

  it('clears apps and accounts by the alarm alone', async () => {
    const tv = await startLinkedTv([createStay('Ana', -5, 2)]);
    tv.device.addAccount(GUEST_ACCOUNT);

    await tv.advanceToHour(2);

    expect(tv.signIns).toEqual([]);
    expect(tv.accounts).toEqual([SETUP_ACCOUNT]);
  });

  it('goes from Guest Home through the progress to Room Ready', async () => {
    const tv = await startLinkedTv([createStay('Ana', -5, 2)]);

    await tv.advanceToHour(2);

    expect(tv.screens.slice(-3)).toEqual([
      'guestHome',
      'checkoutProgress',
      'roomReady',
    ]);
  });

  it('keeps the result for Room Ready', async () => {
    const tv = await startLinkedTv([createStay('Ana', -5, 2)]);

    await tv.advanceToHour(2);

    expect(tv.view.lastResult).toEqual({
      result: 'ready',
      finishedAtMs: getTimeMs(2),
      clearedAppCount: 10,
    });
  });

  it('comes to the front over a running app', async () => {
    const tv = await startLinkedTv([createStay('Ana', -5, 2)]);
    await tv.runCommand(runtime => runtime.launchApp(NETFLIX));

    await tv.advanceToHour(2);

    expect(tv.foregroundApp).toBeNull();
  });

  it('clears between two stays without a gap', async () => {
    const tv = await startLinkedTv([
      createStay('Ana', -5, 2),
      createStay('Mateo', 2, 30),
    ]);

    await tv.advanceToHour(2);

    expect(tv.signIns).toEqual([]);
    expect(tv.view.stay?.guestFirstName).toBe('Mateo');
  });

  it('runs one pass however many events arrive', async () => {
    const tv = await startLinkedTv([createStay('Ana', -5, 2)], {
      clearDelayMs: 100,
    });

    await tv.advanceToHour(2);
    tv.system.emitEvent('resumed');
    tv.system.emitEvent('timeChanged');
    await tv.updateSchedule({});
    await advanceTime(MINUTE_MS);

    expect(tv.results).toHaveLength(1);
  });

  it('is on time in a zone that the TV does not know', async () => {
    const tv = await startLinkedTv([createStay('Ana', -5, 2)]);
    await tv.updateSchedule({
      property: createProperty({timeZone: 'Europe/Unknown'}),
    });

    await tv.advanceToHour(2);

    expect(tv.results).toMatchObject([
      {outcome: 'cleared', startedAt: getInstant(2)},
    ]);
  });

  it('reports the active stay in heartbeats', async () => {
    const ana = createStay('Ana', -5, 2);

    const tv = await startLinkedTv([ana]);

    expect(tv.lastHeartbeat).toMatchObject({
      state: 'occupied',
      activeStayId: ana.id,
    });
  });
});

describe('a changed booking', () => {
  it('moves the checkout to the extended departure', async () => {
    const ana = createStay('Ana', -5, 2);
    const tv = await startLinkedTv([ana]);

    await tv.updateSchedule({stays: [moveDeparture(ana, 26)]});
    await tv.advanceToHour(3);

    expect(tv.view.stay?.checkoutAtMs).toBe(getTimeMs(26));
    expect(tv.signIns).toEqual([NETFLIX]);
  });

  it('clears at once when the active stay is cancelled', async () => {
    const ana = createStay('Ana', -5, 2);
    const tv = await startLinkedTv([ana]);

    await tv.updateSchedule({stays: [moveDeparture(ana, 0)]});

    expect(tv.signIns).toEqual([]);
  });

  it('clears nothing when a later stay is cancelled', async () => {
    const ana = createStay('Ana', -5, 2);
    const tv = await startLinkedTv([ana, createStay('Mateo', 6, 30)]);

    await tv.updateSchedule({stays: [createStay(null, 0, 0), ana]});

    expect(tv.signIns).toEqual([NETFLIX]);
  });

  it('keeps a stay that is missing from the schedule until its last known checkout', async () => {
    const ana = createStay('Ana', -5, 2);
    const tv = await startLinkedTv([ana]);
    await tv.updateSchedule({stays: [moveDeparture(ana, 4)]});

    await tv.updateSchedule({stays: []});
    await tv.advanceToHour(3.9);
    const signInsBefore = tv.signIns;
    await tv.advanceToHour(4);

    expect(signInsBefore).toEqual([NETFLIX]);
    expect(tv.signIns).toEqual([]);
  });

  it('ends a missing stay when another one arrives', async () => {
    const tv = await startLinkedTv([createStay('Ana', -5, 20)]);
    await tv.updateSchedule({stays: [createStay('Mateo', 1, 30)]});

    await tv.advanceToHour(1);

    expect(tv.signIns).toEqual([]);
    expect(tv.view.stay?.guestFirstName).toBe('Mateo');
  });
});

describe('a checkout that moves into the future after its run (rule 9)', () => {
  it('resumes the stay', async () => {
    const ana = createStay('Ana', -5, 2);
    const tv = await startLinkedTv([ana]);
    await tv.advanceToHour(3);

    await tv.updateSchedule({stays: [moveDeparture(ana, 26)]});

    expect(tv.view.stay).toMatchObject({
      guestFirstName: 'Ana',
      checkoutAtMs: getTimeMs(26),
    });
  });

  it('runs again at the new time, under the new run id', async () => {
    const ana = createStay('Ana', -5, 2);
    const extendedAna = moveDeparture(ana, 26);
    const tv = await startLinkedTv([ana]);
    await tv.advanceToHour(3);
    await tv.updateSchedule({stays: [extendedAna]});

    await tv.advanceToHour(26);

    expect(tv.results.map(result => result.runId)).toEqual([
      ana.runId,
      extendedAna.runId,
    ]);
  });

  it('does not resume it when the next guest has checked in', async () => {
    const [ana, mateo] = [createStay('Ana', -5, 2), createStay('Mateo', 6, 30)];
    const tv = await startLinkedTv([ana, mateo]);
    await tv.advanceToHour(4);
    await tv.runCommand(runtime => runtime.startWatching('checkingIn'));
    tv.device.signIn(HULU);

    await tv.updateSchedule({stays: [moveDeparture(ana, 5), mateo]});
    await tv.advanceToHour(7);

    expect(tv.view.stay?.id).toBe(mateo.id);
    expect(tv.signIns).toEqual([HULU]);
  });

  it('clears a stay that an offline TV started while the earlier guest still had the room', async () => {
    const [ana, mateo] = [createStay('Ana', -5, 2), createStay('Mateo', 6, 50)];
    const tv = await startLinkedTv([ana, mateo]);
    await tv.setOnline(false);
    await tv.updateSchedule({
      stays: [moveDeparture(ana, 10), {...mateo, arrivalAt: getInstant(10)}],
    });
    await tv.advanceToHour(7);
    tv.device.signIn(HULU);
    await tv.advanceToHour(11);

    await tv.setOnline(true);

    expect(tv.signIns).toEqual([]);
    expect(tv.view.stay?.id).toBe(mateo.id);
  });
});

describe('the notice before a checkout', () => {
  it('shows once, 15 minutes ahead', async () => {
    const tv = await startLinkedTv([createStay('Ana', -5, 2)]);
    await tv.advanceToHour(1.74);
    const noticesBefore = tv.launcher.store.getState().notices;

    await tv.advanceToHour(1.75);
    await advanceTime(5 * MINUTE_MS);

    expect(noticesBefore).toEqual([]);
    expect(tv.launcher.store.getState().notices).toEqual([
      'Checkout at 22:00: this TV will sign out of all apps.',
    ]);
  });

  it("uses the guest's language and the property's zone", async () => {
    const tv = await startLinkedTv([createStay('Ana', -5, 2)]);
    await tv.updateSchedule({
      property: createProperty({timeZone: 'Europe/Berlin'}),
    });
    await tv.runCommand(runtime => runtime.setGuestLanguage('de'));

    await tv.advanceToHour(1.75);

    expect(tv.launcher.store.getState().notices[0]).toContain(
      'Check-out um 23:00',
    );
  });
});

describe("the departed guest's name (rule 18)", () => {
  const readStorage = (tv: TestTv) => [...tv.storage.items.values()].join();

  it('leaves the storage of an offline TV when the run ends', async () => {
    const tv = await startLinkedTv([
      createStay('Anastasia', -5, 2),
      createStay('Mateo', 6, 30),
    ]);
    await tv.setOnline(false);

    await tv.advanceToHour(2);

    expect(readStorage(tv)).not.toContain('Anastasia');
    expect(readStorage(tv)).toContain('Mateo');
  });

  it('does not return with a schedule that still holds it', async () => {
    const tv = await startLinkedTv([createStay('Anastasia', -5, 2)]);
    await tv.advanceToHour(2);

    await tv.updateSchedule({});

    expect(readStorage(tv)).not.toContain('Anastasia');
  });
});
