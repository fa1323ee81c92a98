import {describe, expect, it} from 'vitest';
import {ANA, createRental, MATEO, runDueWorkAt} from '../support/rental';
import {useTestServer} from '../support/test-server';

const LATE_CHECKOUT = '2030-06-11T13:00:00.000Z';

const server = useTestServer();

async function prepareStay() {
  const rental = await createRental(server);
  const stay = await rental.bookStay();
  const path = `/reservations/${stay.id}/late-checkout`;
  return {
    ...rental,
    stay,
    path,
    setLateCheckout: (checkoutAt = LATE_CHECKOUT) =>
      rental.requestAsHost('PUT', path, {checkoutAt}),
    removeLateCheckout: () => rental.requestAsHost('DELETE', path),
    getCheckoutAt: async () =>
      (await rental.tv.getStays(stay.id))[0].checkoutAt,
  };
}

describe('a late checkout (rule 8)', () => {
  it('replaces the departure', async () => {
    const {getCheckoutAt, setLateCheckout} = await prepareStay();

    const response = await setLateCheckout();

    expect(response.body).toMatchObject({
      departureAt: LATE_CHECKOUT,
      checkoutAt: LATE_CHECKOUT,
      hasLateCheckout: true,
    });
    expect(await getCheckoutAt()).toBe(LATE_CHECKOUT);
  });

  it('starts no run at the booked departure', async () => {
    const {listRuns, setLateCheckout} = await prepareStay();
    await setLateCheckout();

    await runDueWorkAt(server, ANA.departureAt);

    expect(await listRuns()).toEqual([]);
  });

  it("drops the guest's pending scheduled time", async () => {
    const {tv, stay, getCheckoutAt, setLateCheckout} = await prepareStay();
    await tv.sendOverride(stay, 'guestScheduled', {
      checkoutAt: '2030-06-11T08:00:00Z',
    });

    await setLateCheckout();

    expect(await getCheckoutAt()).toBe(LATE_CHECKOUT);
  });

  it('survives a sync that keeps the departure', async () => {
    const {stay, changeStay, getCheckoutAt, setLateCheckout} =
      await prepareStay();
    await setLateCheckout();

    await changeStay(stay, {guestFirstName: 'Anna'});

    expect(await getCheckoutAt()).toBe(LATE_CHECKOUT);
  });

  it("survives a change of the property's default checkout time", async () => {
    const {stay, changeStay, getCheckoutAt, setLateCheckout} =
      await prepareStay();
    await setLateCheckout();

    await changeStay(stay, {
      departureAt: '2030-06-11T09:00:00Z',
      sourceDeparture: stay.sourceDeparture,
    });

    expect(await getCheckoutAt()).toBe(LATE_CHECKOUT);
  });

  it('ends when the booking system changes the departure', async () => {
    const {stay, changeStay, getCheckoutAt, setLateCheckout} =
      await prepareStay();
    await setLateCheckout();

    await changeStay(stay, {departureAt: '2030-06-11T11:00:00Z'});

    expect(await getCheckoutAt()).toBe('2030-06-11T11:00:00.000Z');
  });

  it('resumes a stay whose run has started', async () => {
    const {getCheckoutAt, setLateCheckout} = await prepareStay();
    await runDueWorkAt(server, '2030-06-11T10:05:00Z');

    await setLateCheckout();

    expect(await getCheckoutAt()).toBe(LATE_CHECKOUT);
  });

  it('can be removed', async () => {
    const {getCheckoutAt, removeLateCheckout, setLateCheckout} =
      await prepareStay();
    await setLateCheckout();

    await removeLateCheckout();

    expect(await getCheckoutAt()).toBe(ANA.departureAt);
  });

  it('is not removed when that would sign the guest out at once', async () => {
    const {getCheckoutAt, removeLateCheckout, setLateCheckout} =
      await prepareStay();
    await setLateCheckout();
    server.clock.setNow('2030-06-11T11:00:00Z');

    const response = await removeLateCheckout();

    expect(response.body.code).toBe('wouldEndCurrentStay');
    expect(await getCheckoutAt()).toBe(LATE_CHECKOUT);
  });

  it.each([
    ['at the departure', ANA.departureAt, 'lateCheckoutTooEarly'],
    ['after the next arrival', '2030-06-11T14:01:00Z', 'lateCheckoutOverlaps'],
  ])('is refused %s', async (_name, checkoutAt, expectedCode) => {
    const {bookStay, getCheckoutAt, setLateCheckout} = await prepareStay();
    await bookStay(MATEO);

    const response = await setLateCheckout(checkoutAt);

    expect(response.body.code).toBe(expectedCode);
    expect(await getCheckoutAt()).toBe(ANA.departureAt);
  });

  it('is refused after the guest has checked out', async () => {
    const {tv, stay, setLateCheckout} = await prepareStay();
    await tv.sendOverride(stay, 'guestNow');

    const response = await setLateCheckout();

    expect(response.body.code).toBe('stayChanged');
    expect(await tv.getStays()).toMatchObject([{departureAt: ANA.departureAt}]);
  });

  it('is refused for another host', async () => {
    const {path, getCheckoutAt} = await prepareStay();
    const other = await createRental(server);

    const response = await other.requestAsHost('PUT', path, {
      checkoutAt: LATE_CHECKOUT,
    });

    expect(response.status).toBe(404);
    expect(await getCheckoutAt()).toBe(ANA.departureAt);
  });
});
