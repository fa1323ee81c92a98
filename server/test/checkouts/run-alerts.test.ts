import {describe, expect, it} from 'vitest';
import {withdrawDevices} from '../../src/checkouts/run-withdrawal';
import {
  ANA,
  createRental,
  createRentalAtCheckout,
  MATEO,
  runDueWorkAt,
} from '../support/rental';
import {useTestServer} from '../support/test-server';
import {createAppResult, FAILED_PASS} from '../support/tv-client';

const DAY_AFTER_CHECKOUT = '2030-06-12T10:00:00.000Z';

const server = useTestServer();

describe('a partial checkout', () => {
  it('alerts the host without waiting for the other TVs', async () => {
    const {tv, stay, listAlerts} = await createRentalAtCheckout(server);

    await tv.uploadResults(stay, FAILED_PASS);

    expect(await listAlerts()).toMatchObject([
      {type: 'partialCheckout', runId: stay.runId, roomLabels: ['Loft']},
    ]);
  });

  it('sends one mail for concurrent and duplicate uploads', async () => {
    const {tv, secondTv, stay} = await createRentalAtCheckout(server);

    await Promise.all(
      [tv, secondTv, tv, secondTv].map(client =>
        client.uploadResults(stay, FAILED_PASS),
      ),
    );
    await server.runDueJobs();

    expect(server.inbox.messages).toHaveLength(1);
  });

  it('raises no alert when missing rights are the only cause', async () => {
    const {tv, secondTv, stay, getRun, listAlerts} =
      await createRentalAtCheckout(server);

    await tv.uploadResults(stay, {
      apps: [createAppResult('Netflix', 'missingRights')],
      accounts: {status: 'failed', error: 'missingRights'},
    });
    await secondTv.uploadResults(stay);

    expect((await getRun(stay.runId)).result).toBe('partial');
    expect(await listAlerts()).toEqual([]);
  });
});

describe('TVs that have not reported (rule 17)', () => {
  it('leave the run running, without an alert, for 24 hours', async () => {
    const {stay, getRun, listAlerts} = await createRentalAtCheckout(server);

    await runDueWorkAt(server, '2030-06-12T09:59:59Z');

    expect((await getRun(stay.runId)).result).toBe('running');
    expect(await listAlerts()).toEqual([]);
  });

  it('make the run partial after 24 hours', async () => {
    const {stay, getRun} = await createRentalAtCheckout(server);

    await runDueWorkAt(server, DAY_AFTER_CHECKOUT);

    expect(await getRun(stay.runId)).toMatchObject({
      result: 'partial',
      finishedAt: DAY_AFTER_CHECKOUT,
    });
  });

  it('are named in one alert after 24 hours, on two instances', async () => {
    const {stay, listAlerts} = await createRentalAtCheckout(server);
    const secondInstance = await server.startInstance();
    server.clock.setNow(DAY_AFTER_CHECKOUT);

    await Promise.all([server.runDueWork(), secondInstance.runDueWork()]);

    expect(await listAlerts()).toMatchObject([
      {
        type: 'deviceSilent',
        runId: stay.runId,
        roomLabels: ['Bedroom', 'Loft'],
      },
    ]);
  });

  it.each([
    ['2030-06-11T12:59:59Z', []],
    ['2030-06-11T13:00:00Z', [{type: 'deviceSilent', roomLabels: ['Bedroom']}]],
  ])(
    'alert the host from one hour before the next arrival (at %s)',
    async (now, expectedAlerts) => {
      const {tv, stay, bookStay, listAlerts} =
        await createRentalAtCheckout(server);
      await bookStay(MATEO);
      await tv.uploadResults(stay);

      await runDueWorkAt(server, now);

      expect(await listAlerts()).toMatchObject(expectedAlerts);
    },
  );

  it('are alerted without waiting for a TV that an unlink has locked', async () => {
    const {tv, listAlerts} = await createRentalAtCheckout(server);

    await server.dataSource.transaction(async manager => {
      await withdrawDevices(manager, [tv.id]);
      await runDueWorkAt(server, DAY_AFTER_CHECKOUT);
    });

    expect(await listAlerts()).toMatchObject([{roomLabels: ['Bedroom']}]);
  });

  it('do not alert again after 24 hours', async () => {
    const {bookStay} = await createRentalAtCheckout(server);
    await bookStay(MATEO);
    await runDueWorkAt(server, MATEO.arrivalAt);

    await runDueWorkAt(server, DAY_AFTER_CHECKOUT);

    expect(server.inbox.messages).toHaveLength(1);
  });

  it('do not alert before a cancelled arrival', async () => {
    const {bookStay, changeStay, listAlerts} =
      await createRentalAtCheckout(server);
    server.clock.advance({minutes: 1});
    await changeStay(await bookStay(MATEO), {status: 'cancelled'});

    await runDueWorkAt(server, MATEO.arrivalAt);

    expect(await listAlerts()).toEqual([]);
  });

  it('get time for their pass when the next guest arrives at the checkout', async () => {
    const {bookStay, listAlerts} = await createRentalAtCheckout(server);
    await bookStay({...MATEO, arrivalAt: ANA.departureAt});

    await runDueWorkAt(server, '2030-06-11T10:01:00Z');

    expect(await listAlerts()).toEqual([]);
  });

  it('amend the run with late results', async () => {
    const {tv, secondTv, stay, getRun} = await createRentalAtCheckout(server);
    await runDueWorkAt(server, '2030-06-15T10:00:00Z');

    await tv.uploadResults(stay);
    await secondTv.uploadResults(stay);

    expect((await getRun(stay.runId)).result).toBe('ready');
  });
});

describe('a checkout that becomes known hours later, just before the next arrival', () => {
  async function shortenStayAt(now: string) {
    const rental = await createRental(server);
    const stay = await rental.bookStay();
    await rental.bookStay(MATEO);
    await rental.changeStay(stay, {departureAt: '2030-06-12T10:00:00Z'});
    server.clock.setNow(now);
    await rental.changeStay(stay, {departureAt: ANA.departureAt});
    await server.runDueWork();
    return rental;
  }

  it('raises no alert while the TVs run their pass', async () => {
    const {listAlerts} = await shortenStayAt('2030-06-11T13:30:00Z');

    await runDueWorkAt(server, '2030-06-11T13:34:59Z');

    expect(await listAlerts()).toEqual([]);
  });

  it('alerts the host after five minutes without a result', async () => {
    const {listAlerts} = await shortenStayAt('2030-06-11T13:30:00Z');

    await runDueWorkAt(server, '2030-06-11T13:35:00Z');

    expect(await listAlerts()).toMatchObject([{type: 'deviceSilent'}]);
  });
});
