import {describe, expect, it} from 'vitest';
import {
  ANA,
  createRental,
  createRentalAtCheckout,
  MATEO,
  runDueWorkAt,
} from '../support/rental';
import {useTestServer} from '../support/test-server';
import {FAILED_PASS, SKIPPED_PASS} from '../support/tv-client';

const server = useTestServer();

describe('a property after its checkout', () => {
  it('is not ready while a TV has not reported', async () => {
    const {tv, stay, getProperty} = await createRentalAtCheckout(server);

    await tv.uploadResults(stay);

    expect((await getProperty()).status).toBe('checkingOut');
  });

  it('is ready when every TV has reported', async () => {
    const {tv, secondTv, stay, getProperty} =
      await createRentalAtCheckout(server);

    await tv.uploadResults(stay);
    await secondTv.uploadResults(stay);

    expect((await getProperty()).status).toBe('ready');
  });

  it('stays flagged when the TV with uncleared apps skips the next run', async () => {
    const {tv, bookStay, getProperty} = await createRental(server);
    const stay = await bookStay();
    const nextStay = await bookStay(MATEO);
    await runDueWorkAt(server, ANA.departureAt);
    await tv.uploadResults(stay, FAILED_PASS);
    await runDueWorkAt(server, MATEO.departureAt);

    await tv.uploadResults(nextStay, SKIPPED_PASS);

    expect((await getProperty()).problems).toContain('partialCheckout');
  });
});

describe("a property's next checkout", () => {
  it('is that of the stay that has the TVs (rule 5)', async () => {
    const {bookStay, getProperty} = await createRental(server);
    await bookStay();

    await bookStay({
      arrivalAt: '2030-06-10T14:00:00Z',
      departureAt: '2030-06-10T20:00:00Z',
    });

    expect((await getProperty()).nextCheckoutAt).toBe(ANA.departureAt);
  });

  it('is not that of a stay that another displaces at its arrival (rule 3)', async () => {
    const {bookStay, getProperty} = await createRental(server);

    await bookStay({...MATEO, endedAt: new Date(MATEO.arrivalAt)});

    expect(await getProperty()).toMatchObject({
      nextCheckoutAt: null,
      upcomingStays: [],
    });
  });
});
