import {TV_ROUTES} from '../../../dev/api/tvRoutes';
import {TV_STATE_KEY} from '../../../src/stores/TvStateStorage';
import {MINUTE_MS} from '../../../src/utils/timeUnits';
import {
  ADMIN_PIN,
  createPinHash,
  createStay,
  getTimeMs,
} from './support/scheduleFactories';
import {HULU, setUpFakeTime, startLinkedTv} from './support/TestTv';

setUpFakeTime();

const ana = createStay('Ana', -5, 2);
const mateo = createStay('Mateo', 6, 30);

describe("the TV's storage", () => {
  it('shows the stored schedule without waiting for the network', async () => {
    const tv = await startLinkedTv([ana]);
    tv.server.setFault({type: 'delay', delayMs: MINUTE_MS});

    await tv.restart();

    expect(tv.view.stay?.guestFirstName).toBe('Ana');
  });

  it('holds the PIN hash and the device token in secure storage only', async () => {
    const tv = await startLinkedTv([ana]);

    const plainText = [...tv.storage.items.values()].join();
    const secureText = [...tv.secureStorage.items.values()].join();
    for (const secret of [createPinHash(ADMIN_PIN).hashHex, 'device-token-1']) {
      expect(plainText).not.toContain(secret);
      expect(secureText).toContain(secret);
    }
  });

  describe.each([
    ['truncated', '{"version":1,"sche'],
    ['of another version', '{"version":2}'],
  ])('when it is %s', (_, text) => {
    async function bootWithInvalidState() {
      const tv = await startLinkedTv([ana]);
      await tv.setOnline(false);
      tv.cutPower();
      tv.storage.items.set(TV_STATE_KEY, text);
      await tv.powerOn();
      return tv;
    }

    it('causes the manual reminder', async () => {
      const tv = await bootWithInvalidState();

      expect(tv.view.reminderReason).toBe('unlinked');
    });

    it('causes an error report', async () => {
      const tv = await bootWithInvalidState();

      expect(tv.crashReporter.reports).toMatchObject([
        {operation: 'storage.read'},
      ]);
    });
  });

  it('clears sign-ins of unknown origin after losing the record', async () => {
    const tv = await startLinkedTv([ana, mateo]);
    tv.cutPower();
    tv.storage.items.set(TV_STATE_KEY, 'unreadable');
    jest.setSystemTime(getTimeMs(7));

    await tv.powerOn();

    expect(tv.signIns).toEqual([]);
    expect(tv.view.stay?.id).toBe(mateo.id);
  });

  it("keeps the guest's sign-ins when only the schedule is unreadable", async () => {
    const tv = await startLinkedTv([ana, mateo]);
    await tv.advanceToHour(7);
    tv.device.signIn(HULU);
    tv.cutPower();
    const state = JSON.parse(tv.storage.items.get(TV_STATE_KEY)!);
    tv.storage.items.set(
      TV_STATE_KEY,
      JSON.stringify({...state, schedule: {stays: 3}}),
    );

    await tv.powerOn();

    expect(tv.signIns).toEqual([HULU]);
    expect(tv.view.stay?.id).toBe(mateo.id);
  });

  it('stores a result before it is uploaded', async () => {
    const tv = await startLinkedTv([ana]);
    const setItem = tv.storage.setItem.bind(tv.storage);
    tv.storage.setItem = (key, value) =>
      value.includes('"outcome":"cleared"')
        ? new Promise(() => {})
        : setItem(key, value);

    await tv.advanceToHour(2);

    expect(tv.signIns).toEqual([]);
    expect(tv.results).toEqual([]);
  });

  it('keeps the registration across a restart', async () => {
    const tv = await startLinkedTv([ana]);

    await tv.restart();

    expect(tv.server.getRequests(TV_ROUTES.registerDevice)).toHaveLength(1);
  });

  it('checks out without registering again while the keystore fails', async () => {
    const tv = await startLinkedTv([ana]);
    tv.secureStorage.getItem = () =>
      Promise.reject(new Error('Keystore failure'));

    await tv.restart();
    await tv.advanceToHour(2);

    expect(tv.signIns).toEqual([]);
    expect(tv.server.getRequests(TV_ROUTES.registerDevice)).toHaveLength(1);
  });
});
