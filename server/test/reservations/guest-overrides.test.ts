import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {CheckoutOverride} from '../../src/reservations/checkout-override.entity';
import {ANA, createRental} from '../support/rental';
import {TEST_START_TIME, useTestServer} from '../support/test-server';

const EVENING = '2030-06-10T20:00:00.000Z';
const MORNING = '2030-06-11T08:00:00.000Z';
const EXTENDED_DEPARTURE = '2030-06-12T10:00:00.000Z';

const server = useTestServer();

async function prepareStay() {
  const rental = await createRental(server);
  const stay = await rental.bookStay();
  return {
    ...rental,
    stay,
    scheduleCheckout: (checkoutAt: string | null, values = {}) =>
      rental.tv.sendOverride(stay, 'guestScheduled', {checkoutAt, ...values}),
    getListedStay: async () => (await rental.tv.getStays(stay.id))[0],
  };
}

describe('rule 7', () => {
  it('ends the stay on every TV at "Check out now"', async () => {
    const {tv, addTv, stay} = await prepareStay();
    const secondTv = await addTv('Bedroom');

    await tv.sendOverride(stay, 'guestNow');

    expect(await secondTv.getStays()).toMatchObject([
      {checkoutAt: TEST_START_TIME, trigger: 'guest', runId: stay.runId},
    ]);
  });

  it('moves the checkout to a scheduled time', async () => {
    const {getListedStay, scheduleCheckout} = await prepareStay();

    await scheduleCheckout(EVENING);

    expect(await getListedStay()).toMatchObject({
      departureAt: ANA.departureAt,
      checkoutAt: EVENING,
      trigger: 'guest',
    });
  });

  it('replaces a scheduled time with a later one', async () => {
    const {getListedStay, scheduleCheckout} = await prepareStay();
    await scheduleCheckout(EVENING);

    await scheduleCheckout(MORNING);

    expect((await getListedStay()).checkoutAt).toBe(MORNING);
  });

  it('orders scheduled times by request, not by upload', async () => {
    const {getListedStay, scheduleCheckout} = await prepareStay();
    server.clock.advance({hours: 1});
    await scheduleCheckout(MORNING);

    await scheduleCheckout(EVENING, {requestedAt: TEST_START_TIME});

    expect((await getListedStay()).checkoutAt).toBe(MORNING);
  });

  it("never moves the checkout past the booking's", async () => {
    const {getListedStay, scheduleCheckout} = await prepareStay();

    await scheduleCheckout(EXTENDED_DEPARTURE);

    expect(await getListedStay()).toMatchObject({
      checkoutAt: ANA.departureAt,
      trigger: 'schedule',
    });
  });

  it('drops a pending scheduled time at an extension', async () => {
    const {stay, changeStay, getListedStay, scheduleCheckout} =
      await prepareStay();
    await scheduleCheckout(EVENING);

    await changeStay(stay, {departureAt: EXTENDED_DEPARTURE});

    expect((await getListedStay()).checkoutAt).toBe(EXTENDED_DEPARTURE);
  });

  it('does not restore a dropped time at a second extension', async () => {
    const {stay, changeStay, getListedStay, scheduleCheckout} =
      await prepareStay();
    await scheduleCheckout(EVENING);
    await changeStay(stay, {departureAt: EXTENDED_DEPARTURE});
    server.clock.setNow(MORNING);

    await changeStay(stay, {departureAt: '2030-06-13T10:00:00Z'});

    expect((await getListedStay()).checkoutAt).toBe('2030-06-13T10:00:00.000Z');
  });

  it('drops a time that an offline TV scheduled before the extension', async () => {
    const {stay, changeStay, getListedStay, scheduleCheckout} =
      await prepareStay();
    server.clock.advance({hours: 1});
    await changeStay(stay, {departureAt: EXTENDED_DEPARTURE});

    await scheduleCheckout(EVENING, {requestedAt: TEST_START_TIME});

    expect((await getListedStay()).checkoutAt).toBe(EXTENDED_DEPARTURE);
  });

  it('honors a time that is scheduled after the extension', async () => {
    const {stay, changeStay, getListedStay, scheduleCheckout} =
      await prepareStay();
    await changeStay(stay, {departureAt: EXTENDED_DEPARTURE});

    await scheduleCheckout(EVENING);

    expect((await getListedStay()).checkoutAt).toBe(EVENING);
  });

  it('keeps a scheduled checkout that happened before the extension', async () => {
    const {stay, changeStay, getListedStay, scheduleCheckout} =
      await prepareStay();
    await scheduleCheckout(EVENING);
    server.clock.setNow(MORNING);

    await changeStay(stay, {departureAt: EXTENDED_DEPARTURE});

    expect((await getListedStay()).checkoutAt).toBe(EVENING);
  });

  it("checks out at the server's time when the TV's clock is ahead", async () => {
    const {tv, stay, getListedStay} = await prepareStay();

    await tv.sendOverride(stay, 'guestNow', {requestedAt: EVENING});

    expect((await getListedStay()).checkoutAt).toBe(TEST_START_TIME);
  });
});

describe('rule 13', () => {
  it('stores concurrent duplicates of an override once', async () => {
    const {tv, stay} = await prepareStay();
    const clients = [tv, tv.connectTo(await server.startInstance())];
    const id = randomUUID();

    const responses = await Promise.all(
      [0, 1, 0, 1].map(index =>
        clients[index].sendOverride(stay, 'guestNow', {id}),
      ),
    );

    expect(responses.map(response => response.status)).toEqual([
      204, 204, 204, 204,
    ]);
    expect(await server.dataSource.manager.count(CheckoutOverride)).toBe(1);
  });

  it('does not end a resumed stay when its checkout is uploaded again', async () => {
    const {tv, stay, getListedStay} = await prepareStay();
    const id = randomUUID();
    await tv.sendOverride(stay, 'guestNow', {id});
    await tv.sendOverride(stay, 'guestResumed');

    await tv.sendOverride(stay, 'guestNow', {id});

    expect((await getListedStay()).checkoutAt).toBe(ANA.departureAt);
  });

  it('makes one run of concurrent checkouts on two TVs', async () => {
    const {tv, stay, addTv, listRuns} = await prepareStay();
    const secondTv = await addTv('Bedroom');

    await Promise.all([
      tv.sendOverride(stay, 'guestNow'),
      secondTv.sendOverride(stay, 'guestNow'),
    ]);
    await server.runDueWork();

    expect(await listRuns()).toMatchObject([
      {id: stay.runId, trigger: 'guest', deviceCount: 2},
    ]);
  });

  it('loses neither an override nor a concurrent booking change', async () => {
    const {tv, stay, changeStay, getListedStay} = await prepareStay();

    await Promise.all([
      tv.sendOverride(stay, 'guestNow'),
      changeStay(stay, {departureAt: EXTENDED_DEPARTURE}),
    ]);

    expect(await getListedStay()).toMatchObject({
      departureAt: EXTENDED_DEPARTURE,
      checkoutAt: TEST_START_TIME,
    });
  });
});

describe('"I\'m still staying" (rule 19)', () => {
  it('resumes the stay with a new run id', async () => {
    const {tv, stay, getListedStay} = await prepareStay();
    await tv.sendOverride(stay, 'guestNow');
    server.clock.advance({minutes: 10});

    await tv.sendOverride(stay, 'guestResumed');

    const listedStay = await getListedStay();
    expect(listedStay).toMatchObject({
      guestFirstName: 'Ana',
      checkoutAt: ANA.departureAt,
      trigger: 'schedule',
    });
    expect(listedStay.runId).not.toBe(stay.runId);
  });

  it('does not resume a cancelled stay', async () => {
    const {tv, stay, changeStay, getListedStay} = await prepareStay();
    await changeStay(stay, {status: 'cancelled'});
    server.clock.advance({minutes: 10});

    await tv.sendOverride(stay, 'guestResumed');

    expect(await getListedStay()).toMatchObject({
      checkoutAt: TEST_START_TIME,
      runId: stay.runId,
    });
  });
});

describe('a refused override', () => {
  it.each([null, '2030-06-10T11:00:00Z'])(
    'has the scheduled time %s',
    async checkoutAt => {
      const {scheduleCheckout} = await prepareStay();

      const response = await scheduleCheckout(checkoutAt);

      expect(response.body).toMatchObject({
        statusCode: 400,
        fields: {checkoutAt: expect.any(String)},
      });
      expect(await server.dataSource.manager.count(CheckoutOverride)).toBe(0);
    },
  );

  it("names another property's stay", async () => {
    const {stay} = await prepareStay();
    const other = await createRental(server);

    const response = await other.tv.sendOverride(stay, 'guestNow');

    expect(response.status).toBe(404);
    expect(await server.dataSource.manager.count(CheckoutOverride)).toBe(0);
  });
});
