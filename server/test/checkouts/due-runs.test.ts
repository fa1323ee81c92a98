import {describe, expect, it} from 'vitest';
import {CheckoutRun} from '../../src/checkouts/checkout-run.entity';
import {RunDevice} from '../../src/checkouts/run-device.entity';
import {ReservationWriter} from '../../src/reservations/reservation-writer.service';
import {openEventStream} from '../support/event-stream';
import {createProperty} from '../support/factories';
import {
  ANA,
  createRental,
  createRentalAtCheckout,
  MATEO,
  runDueWorkAt,
} from '../support/rental';
import {useTestServer} from '../support/test-server';

const server = useTestServer();

/** Copies the rental's stay into `count` new properties with one TV each. */
async function insertPropertiesWithStay(
  rental: Awaited<ReturnType<typeof createRental>>,
  count: number,
) {
  const stay = await rental.bookStay();
  const rows: {id: string}[] = await server.dataSource.query(
    `WITH copy AS (
       INSERT INTO property (host_id, connection_id, external_id, name, default_check_in_time, default_checkout_time)
       SELECT $1, $2, index, index, '15:00', '11:00' FROM generate_series(1, $3) AS index RETURNING id
     )
     INSERT INTO device (token_hash, property_id, model, app_version, created_at, linked_at)
     SELECT id, id, 'Chromecast', '1.0.0', $4, $4 FROM copy RETURNING property_id AS id`,
    [
      rental.host.id,
      rental.property.connectionId,
      count,
      server.clock.getNow(),
    ],
  );
  const inputs = rows.map(({id}) => ({...stay, id: undefined, propertyId: id}));
  await server.dataSource.transaction(manager =>
    server.app.get(ReservationWriter).saveReservations(manager, inputs),
  );
}

describe('a run', () => {
  it('does not start before the checkout', async () => {
    const {bookStay, listRuns} = await createRental(server);
    await bookStay();

    await runDueWorkAt(server, '2030-06-11T09:59:59.999Z');

    expect(await listRuns()).toEqual([]);
  });

  it("starts at the checkout, with the schedule's id and every TV", async () => {
    const {stay, listRuns} = await createRentalAtCheckout(server);

    expect(await listRuns()).toMatchObject([
      {
        id: stay.runId,
        trigger: 'schedule',
        startedAt: ANA.departureAt,
        finishedAt: null,
        result: 'running',
        deviceCount: 2,
        reportedDeviceCount: 0,
      },
    ]);
  });

  it('is announced to the host', async () => {
    const {host, property, bookStay} = await createRental(server);
    await bookStay();
    const stream = await openEventStream(
      await server.startInstance(),
      '/events',
      host.token,
    );

    await runDueWorkAt(server, ANA.departureAt);

    expect(await stream.waitForEvent('changed')).toEqual({
      topic: 'runs',
      propertyId: property.id,
    });
  });

  it('skips a TV with guest mode off', async () => {
    const {addTv, bookStay, getRun} = await createRental(server);
    await addTv('Office', {guestMode: false});
    const stay = await bookStay();

    await runDueWorkAt(server, ANA.departureAt);

    expect((await getRun(stay.runId)).devices).toMatchObject([
      {roomLabel: 'Loft'},
    ]);
  });

  it('is not created for a property without a guest-mode TV', async () => {
    const {tv, bookStay, listRuns, requestAsHost} = await createRental(server);
    await requestAsHost('PATCH', `/devices/${tv.id}`, {guestMode: false});
    await bookStay();

    await runDueWorkAt(server, ANA.departureAt);

    expect(await listRuns()).toEqual([]);
  });

  it('is created once for each of 1,200 simultaneous checkouts on two instances', async () => {
    await insertPropertiesWithStay(await createRental(server), 1199);
    const secondInstance = await server.startInstance();
    server.clock.setNow(ANA.departureAt);

    await Promise.all([server.runDueWork(), secondInstance.runDueWork()]);

    expect(await server.dataSource.manager.count(CheckoutRun)).toBe(1200);
    expect(await server.dataSource.manager.count(RunDevice)).toBe(1200);
  });
});

describe('rule 2', () => {
  it('starts a run when the stay in progress is cancelled', async () => {
    const {bookStay, changeStay, listRuns} = await createRental(server);
    const stay = await changeStay(await bookStay(), {status: 'cancelled'});

    await server.runDueWork();

    expect(await listRuns()).toMatchObject([
      {id: stay.runId, result: 'running'},
    ]);
  });

  it('starts no run for a cancelled future stay, even at its departure', async () => {
    const {bookStay, changeStay, listRuns} = await createRental(server);
    await changeStay(await bookStay(MATEO), {status: 'cancelled'});

    await runDueWorkAt(server, MATEO.departureAt);

    expect(await listRuns()).toEqual([]);
  });

  it('starts a run for a cancelled future stay only on the TV that holds it', async () => {
    const {tv, addTv, bookStay, changeStay, getRun} =
      await createRental(server);
    await addTv('Bedroom');
    const stay = await bookStay(MATEO);
    await tv.sendHeartbeat({state: 'occupied', activeStayId: stay.id});

    await changeStay(stay, {status: 'cancelled'});
    await server.runDueWork();

    expect((await getRun(stay.runId)).devices).toMatchObject([
      {roomLabel: 'Loft', result: 'pending'},
    ]);
  });

  it('starts no run for a stay that was first seen after its departure', async () => {
    const {bookStay, listRuns} = await createRental(server);
    await bookStay({departureAt: '2030-06-10T10:00:00Z'});

    await server.runDueWork();

    expect(await listRuns()).toEqual([]);
  });
});

describe('rule 5', () => {
  it('starts no run for a stay that lay within another', async () => {
    const {bookStay, listRuns} = await createRental(server);
    const stay = await bookStay();
    await bookStay({
      arrivalAt: '2030-06-10T14:00:00Z',
      departureAt: ANA.departureAt,
    });

    await runDueWorkAt(server, ANA.departureAt);

    expect(await listRuns()).toMatchObject([{id: stay.runId}]);
  });

  it('starts a run for each of two overlapping stays', async () => {
    const {bookStay, listRuns} = await createRental(server);
    const firstStay = await bookStay();
    const secondStay = await bookStay({
      ...MATEO,
      arrivalAt: '2030-06-10T14:00:00Z',
    });

    await runDueWorkAt(server, MATEO.departureAt);

    expect(await listRuns()).toMatchObject([
      {id: secondStay.runId},
      {id: firstStay.runId},
    ]);
  });
});

describe('a run ends as partial without the result of a TV', () => {
  it.each([
    ['that is unlinked', 'DELETE', '/link', undefined],
    ['whose guest mode is turned off', 'PATCH', '', {guestMode: false}],
  ])('%s', async (_name, method, path, body) => {
    const {tv, secondTv, stay, getRun, requestAsHost} =
      await createRentalAtCheckout(server);
    await tv.uploadResults(stay);

    await requestAsHost(method, `/devices/${secondTv.id}${path}`, body);

    expect(await getRun(stay.runId)).toMatchObject({
      result: 'partial',
      reportedDeviceCount: 1,
      devices: [{roomLabel: 'Bedroom', result: 'withdrawn'}, {result: 'ready'}],
    });
  });

  it('that moves to another property', async () => {
    const {host, tv, secondTv, stay, getRun, linkTv} =
      await createRentalAtCheckout(server);
    const cabin = await createProperty(server, host);
    await tv.uploadResults(stay);

    await linkTv(secondTv, cabin);

    expect((await getRun(stay.runId)).result).toBe('partial');
  });
});
