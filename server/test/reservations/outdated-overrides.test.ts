import {describe, expect, it} from 'vitest';
import {ANA, createRental, MATEO, runDueWorkAt} from '../support/rental';
import {useTestServer} from '../support/test-server';

const server = useTestServer();

describe('an override that would end a stay before its arrival', () => {
  it.each([
    ['guestNow', null],
    ['guestScheduled', '2030-06-11T12:00:00Z'],
  ])('leaves the booking intact (%s)', async (source, checkoutAt) => {
    const {tv, bookStay} = await createRental(server);
    const stay = await bookStay(MATEO);

    await tv.sendOverride(stay, source, {checkoutAt});

    expect(await tv.getStays()).toMatchObject([
      {arrivalAt: MATEO.arrivalAt, checkoutAt: MATEO.departureAt},
    ]);
  });

  it('is void once the arrival moves past it', async () => {
    const {tv, bookStay, changeStay} = await createRental(server);
    const stay = await bookStay(MATEO);
    await tv.sendOverride(stay, 'guestScheduled', {
      checkoutAt: '2030-06-12T08:00:00Z',
    });

    await changeStay(stay, {arrivalAt: '2030-06-13T14:00:00Z'});

    expect(await tv.getStays()).toMatchObject([
      {checkoutAt: MATEO.departureAt},
    ]);
  });
});

describe("a scheduled time that restores the booking's checkout", () => {
  it('does not block a late checkout that is granted after the run', async () => {
    const {tv, bookStay, requestAsHost} = await createRental(server);
    const stay = await bookStay();
    await tv.sendOverride(stay, 'guestScheduled', {
      checkoutAt: ANA.departureAt,
    });
    await runDueWorkAt(server, '2030-06-11T10:05:00Z');

    const response = await requestAsHost(
      'PUT',
      `/reservations/${stay.id}/late-checkout`,
      {checkoutAt: '2030-06-11T13:00:00Z'},
    );

    expect(response.body.checkoutAt).toBe('2030-06-11T13:00:00.000Z');
  });

  it('replaces an earlier scheduled time', async () => {
    const {tv, bookStay} = await createRental(server);
    const stay = await bookStay();
    await tv.sendOverride(stay, 'guestScheduled', {
      checkoutAt: '2030-06-11T06:00:00Z',
    });

    await tv.sendOverride(stay, 'guestScheduled', {
      checkoutAt: ANA.departureAt,
    });

    expect(await tv.getStays()).toMatchObject([
      {checkoutAt: ANA.departureAt, trigger: 'schedule'},
    ]);
  });
});
