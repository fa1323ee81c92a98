import {MINUTE_MS} from '../../../src/utils/timeUnits';
import {ADMIN_PIN, createPinHash, START_MS} from './support/scheduleFactories';
import {
  advanceTime,
  setUpFakeTime,
  startLinkedTv,
  startUnlinkedTv,
  TestTv,
} from './support/TestTv';

setUpFakeTime();

async function enterWrongPins(tv: TestTv, attemptCount: number) {
  for (let index = 1; index < attemptCount; index++) {
    await tv.runtime.verifyPin('0000');
  }
  return tv.runtime.verifyPin('0000');
}

describe('the admin PIN (rule 21)', () => {
  it('does not exist on a TV that was never linked', async () => {
    const tv = await startUnlinkedTv();

    expect(tv.view.admin.hasPin).toBe(false);
  });

  it('is accepted offline, after a restart', async () => {
    const tv = await startLinkedTv([]);
    await tv.setOnline(false);
    await tv.restart();

    expect(await tv.runtime.verifyPin(ADMIN_PIN)).toEqual({status: 'accepted'});
  });

  it('counts down the attempts', async () => {
    const tv = await startLinkedTv([]);

    expect(await enterWrongPins(tv, 2)).toEqual({
      status: 'rejected',
      remainingAttemptCount: 3,
    });
  });

  it('refuses the correct PIN after five wrong ones, after a restart too', async () => {
    const tv = await startLinkedTv([]);
    await enterWrongPins(tv, 5);

    await tv.restart();

    const lockedUntilMs = START_MS + MINUTE_MS;
    expect(tv.view.admin.pinLockedUntilMs).toBe(lockedUntilMs);
    expect(await tv.runtime.verifyPin(ADMIN_PIN)).toEqual({
      status: 'locked',
      lockedUntilMs,
    });
  });

  it('doubles the second lock', async () => {
    const tv = await startLinkedTv([]);
    await enterWrongPins(tv, 5);
    await advanceTime(MINUTE_MS);

    expect(await enterWrongPins(tv, 5)).toEqual({
      status: 'locked',
      lockedUntilMs: Date.now() + 2 * MINUTE_MS,
    });
  });

  it('restores all attempts after the correct PIN', async () => {
    const tv = await startLinkedTv([]);
    await enterWrongPins(tv, 4);

    await tv.runtime.verifyPin(ADMIN_PIN);

    expect(await enterWrongPins(tv, 1)).toEqual({
      status: 'rejected',
      remainingAttemptCount: 4,
    });
  });

  it('accepts a new PIN from the host during a lock', async () => {
    const tv = await startLinkedTv([]);
    await enterWrongPins(tv, 5);

    await tv.updateSchedule({adminPinHash: createPinHash('7733')});

    expect(await tv.runtime.verifyPin('7733')).toEqual({status: 'accepted'});
  });

  it('remains after the server has deleted the TV', async () => {
    const tv = await startLinkedTv([]);

    tv.routes.deleteDevices();
    await advanceTime(MINUTE_MS);

    expect(tv.view.admin).toMatchObject({isLinked: false, hasPin: true});
  });
});
