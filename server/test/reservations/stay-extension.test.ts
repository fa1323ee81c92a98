import {describe, expect, it} from 'vitest';
import {
  ANA,
  createRental,
  createRentalAtCheckout,
  MATEO,
  runDueWorkAt,
} from '../support/rental';
import {useTestServer} from '../support/test-server';

const EXTENSION = {departureAt: '2030-06-12T10:00:00.000Z'};

const server = useTestServer();

it('marks a stay whose departure moves later as extended', async () => {
  const {bookStay, changeStay} = await createRental(server);

  const extendedStay = await changeStay(await bookStay(), EXTENSION);

  expect(extendedStay.status).toBe('extended');
});

describe('rule 13', () => {
  it('reissues the run id when the checkout moves later', async () => {
    const {bookStay, changeStay} = await createRental(server);
    const stay = await bookStay();

    const extendedStay = await changeStay(stay, EXTENSION);

    expect(extendedStay.runId).not.toBe(stay.runId);
  });

  it('keeps the run id when the checkout moves earlier', async () => {
    const {tv, bookStay, changeStay} = await createRental(server);
    const stay = await bookStay();

    await changeStay(stay, {departureAt: '2030-06-11T08:00:00Z'});

    expect(await tv.getStays()).toMatchObject([
      {runId: stay.runId, checkoutAt: '2030-06-11T08:00:00.000Z'},
    ]);
  });
});

describe('rule 9', () => {
  it('resumes a stay that is extended after its run', async () => {
    const {tv, stay, changeStay} = await createRentalAtCheckout(server);
    await tv.uploadResults(stay);

    await changeStay(stay, EXTENSION);

    expect(await tv.getStays()).toMatchObject([
      {
        guestFirstName: 'Ana',
        checkoutAt: EXTENSION.departureAt,
        isReported: false,
      },
    ]);
  });

  it('gives the resumed stay a second run', async () => {
    const {stay, changeStay, listRuns} = await createRentalAtCheckout(server);
    const {runId} = await changeStay(stay, EXTENSION);

    await runDueWorkAt(server, EXTENSION.departureAt);

    expect(await listRuns()).toMatchObject([
      {id: runId, result: 'running', deviceCount: 2},
      {id: stay.runId},
    ]);
  });

  it('stops waiting for a TV that missed the first run', async () => {
    const {tv, stay, changeStay, getRun} = await createRentalAtCheckout(server);
    await tv.uploadResults(stay);

    await changeStay(stay, EXTENSION);

    expect(await getRun(stay.runId)).toMatchObject({
      result: 'ready',
      devices: [
        {roomLabel: 'Bedroom', result: 'skipped'},
        {roomLabel: 'Loft', result: 'ready'},
      ],
    });
  });

  it('does not resume a stay once a later one has started', async () => {
    const {tv, stay, bookStay, changeStay} =
      await createRentalAtCheckout(server);
    await bookStay(MATEO);
    server.clock.setNow('2030-06-11T15:00:00Z');

    await changeStay(stay, EXTENSION);

    expect(await tv.getStays()).toMatchObject([
      {checkoutAt: ANA.departureAt, runId: stay.runId},
      MATEO,
    ]);
  });

  it('does not resume a stay once the next guest has checked in early on a TV', async () => {
    const {tv, stay, bookStay, changeStay} =
      await createRentalAtCheckout(server);
    const nextStay = await bookStay(MATEO);
    server.clock.setNow('2030-06-11T12:00:00Z');
    await tv.sendHeartbeat({state: 'occupied', activeStayId: nextStay.id});

    await changeStay(stay, EXTENSION);

    expect(await tv.getStays()).toMatchObject([
      {checkoutAt: ANA.departureAt},
      MATEO,
    ]);
  });

  it('resumes a stay ahead of a later one that has not started', async () => {
    const {tv, stay, bookStay, changeStay} =
      await createRentalAtCheckout(server);
    await bookStay(MATEO);
    server.clock.setNow('2030-06-11T12:00:00Z');

    await changeStay(stay, EXTENSION);

    expect(await tv.getStays()).toMatchObject([
      {checkoutAt: EXTENSION.departureAt},
      {guestFirstName: 'Mateo', arrivalAt: EXTENSION.departureAt},
    ]);
  });

  it('starts no second run for a later departure that is also past', async () => {
    const {stay, changeStay, listRuns} = await createRentalAtCheckout(server);
    server.clock.setNow('2030-06-11T13:00:00Z');

    await changeStay(stay, {departureAt: '2030-06-11T12:00:00Z'});
    await server.runDueWork();

    expect(await listRuns()).toMatchObject([{id: stay.runId}]);
  });
});
