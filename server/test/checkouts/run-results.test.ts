import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {AppClearResult} from '../../src/checkouts/app-clear-result.entity';
import {CheckoutRun} from '../../src/checkouts/checkout-run.entity';
import {
  ANA,
  createRental,
  createRentalAtCheckout,
  runDueWorkAt,
} from '../support/rental';
import {useTestServer} from '../support/test-server';
import {createAppResult, FAILED_PASS, SKIPPED_PASS} from '../support/tv-client';

const RETRIED_PASS = {apps: [createAppResult('Netflix')], accounts: null};

const server = useTestServer();

describe('results', () => {
  it('leave the run running until every TV has reported', async () => {
    const {tv, stay, getRun} = await createRentalAtCheckout(server);

    await tv.uploadResults(stay);

    expect(await getRun(stay.runId)).toMatchObject({
      result: 'running',
      finishedAt: null,
      deviceCount: 2,
      reportedDeviceCount: 1,
    });
  });

  it('end the run with the last TV', async () => {
    const {tv, secondTv, stay, getRun} = await createRentalAtCheckout(server);
    await tv.uploadResults(stay);
    server.clock.advance({seconds: 20});

    await secondTv.uploadResults(stay);

    expect(await getRun(stay.runId)).toMatchObject({
      result: 'ready',
      finishedAt: '2030-06-11T10:00:20.000Z',
      failedAppCount: 0,
    });
  });

  it.each([
    ['an app failed', FAILED_PASS, 1],
    [
      'an app did not finish',
      {apps: [{...createAppResult('Netflix'), status: 'clearing'}]},
      1,
    ],
    [
      'an app is listed as both done and failed',
      {
        apps: [
          createAppResult('Netflix'),
          createAppResult('Netflix', 'refused'),
        ],
      },
      1,
    ],
    [
      'the accounts remain',
      {accounts: {status: 'failed', error: 'refused'}},
      0,
    ],
  ])('make the run partial when %s', async (_name, values, failedAppCount) => {
    const {tv, secondTv, stay, getRun} = await createRentalAtCheckout(server);

    await tv.uploadResults(stay, values);
    await secondTv.uploadResults(stay);

    expect(await getRun(stay.runId)).toMatchObject({
      result: 'partial',
      failedAppCount,
    });
  });

  it('make a TV without apps ready', async () => {
    const {tv, stay, getDevices} = await createRentalAtCheckout(server);

    await tv.uploadResults(stay, {apps: []});

    expect(await getDevices()).toContainEqual(
      expect.objectContaining({
        id: tv.id,
        lastRun: {runId: stay.runId, result: 'ready', at: ANA.departureAt},
      }),
    );
  });

  it('settle a pending TV as skipped', async () => {
    const {tv, secondTv, stay, getRun} = await createRentalAtCheckout(server);
    await tv.uploadResults(stay);

    await secondTv.uploadResults(stay, SKIPPED_PASS);

    expect(await getRun(stay.runId)).toMatchObject({
      result: 'ready',
      devices: [{result: 'skipped'}, {result: 'ready'}],
    });
  });

  it('are never replaced by a skipped pass', async () => {
    const {secondTv, stay, getRun} = await createRentalAtCheckout(server);
    await secondTv.uploadResults(stay, FAILED_PASS);

    await secondTv.uploadResults(stay, SKIPPED_PASS);

    expect((await getRun(stay.runId)).devices[0].result).toBe('partial');
  });

  it('are accepted from a TV that was unlinked in mid-run', async () => {
    const {secondTv, stay, getRun, requestAsHost} =
      await createRentalAtCheckout(server);
    await requestAsHost('DELETE', `/devices/${secondTv.id}/link`);

    await secondTv.uploadResults(stay);

    expect((await getRun(stay.runId)).devices[0]).toMatchObject({
      roomLabel: 'Bedroom',
      result: 'ready',
    });
  });
});

describe('a retry (rule 16)', () => {
  it('amends only the items that it lists', async () => {
    const {secondTv, stay, getRun} = await createRentalAtCheckout(server);
    await secondTv.uploadResults(stay, FAILED_PASS);
    server.clock.advance({minutes: 5});

    await secondTv.uploadResults(stay, RETRIED_PASS);

    expect((await getRun(stay.runId)).devices[0]).toMatchObject({
      result: 'ready',
      apps: [createAppResult('Netflix'), createAppResult('YouTube')],
      accounts: {status: 'done', error: null},
    });
  });

  it('is not undone by a duplicate of the first upload', async () => {
    const {secondTv, stay, getRun} = await createRentalAtCheckout(server);
    const firstUpload = {
      ...FAILED_PASS,
      accounts: {status: 'failed', error: 'timeout'},
      finishedAt: ANA.departureAt,
    };
    await secondTv.uploadResults(stay, firstUpload);
    server.clock.advance({minutes: 5});
    await secondTv.uploadResults(stay);

    await secondTv.uploadResults(stay, firstUpload);

    expect((await getRun(stay.runId)).devices[0]).toMatchObject({
      result: 'ready',
      finishedAt: '2030-06-11T10:05:00.000Z',
    });
  });
});

describe('rule 13', () => {
  it('stores duplicate uploads of five TVs once, while two instances start the run', async () => {
    const {tv, addTv, bookStay, listRuns} = await createRental(server);
    const tvs = [
      tv,
      ...(await Promise.all(['A', 'B', 'C', 'D'].map(label => addTv(label)))),
    ];
    const apps = Array.from({length: 25}, (_, index) =>
      createAppResult(`App${index}`),
    );
    const stay = await bookStay();
    const secondInstance = await server.startInstance();
    server.clock.setNow(ANA.departureAt);

    const [responses] = await Promise.all([
      Promise.all(
        tvs
          .flatMap(client => [client, client.connectTo(secondInstance)])
          .map(client => client.uploadResults(stay, {apps})),
      ),
      server.runDueWork(),
      secondInstance.runDueWork(),
    ]);

    expect(responses.filter(response => response.status !== 204)).toEqual([]);
    expect(await listRuns()).toMatchObject([{result: 'ready', deviceCount: 5}]);
    expect(await server.dataSource.manager.count(AppClearResult)).toBe(125);
  });

  it('waits for the other TVs when one reports before the periodic check', async () => {
    const {tv, addTv, bookStay, listRuns} = await createRental(server);
    await addTv('Bedroom');
    const stay = await bookStay();
    server.clock.setNow(ANA.departureAt);

    await tv.uploadResults(stay);

    expect(await listRuns()).toMatchObject([
      {result: 'running', deviceCount: 2, reportedDeviceCount: 1},
    ]);
  });

  it('adds the other TVs to a run that a TV with a fast clock opened', async () => {
    const {tv, addTv, bookStay, listRuns} = await createRental(server);
    await addTv('Bedroom');
    const stay = await bookStay();
    server.clock.setNow('2030-06-11T09:59:59Z');
    await tv.uploadResults(stay, {startedAt: ANA.departureAt});

    await runDueWorkAt(server, ANA.departureAt);

    expect(await listRuns()).toMatchObject([
      {result: 'running', deviceCount: 2, reportedDeviceCount: 1},
    ]);
  });

  it('keeps the pass of an offline TV on an old schedule apart from the extended checkout', async () => {
    const {tv, bookStay, changeStay, listRuns} = await createRental(server);
    const stay = await bookStay();
    const extendedStay = await changeStay(stay, {
      departureAt: '2030-06-12T10:00:00Z',
    });
    await runDueWorkAt(server, '2030-06-12T10:00:00Z');

    await tv.uploadResults(stay, {
      startedAt: ANA.departureAt,
      finishedAt: ANA.departureAt,
    });

    expect(await listRuns()).toMatchObject([
      {id: extendedStay.runId, result: 'running'},
      {id: stay.runId, result: 'ready'},
    ]);
  });

  it('stores a pass with an outdated id under the current run when it began after the checkout', async () => {
    const {tv, bookStay, changeStay, listRuns} = await createRental(server);
    const stay = await bookStay();
    const extendedStay = await changeStay(stay, {
      departureAt: '2030-06-12T10:00:00Z',
    });
    server.clock.setNow('2030-06-12T11:00:00Z');

    await tv.uploadResults(stay);

    expect(await listRuns()).toMatchObject([
      {id: extendedStay.runId, result: 'ready'},
    ]);
  });

  it('creates a run with only this TV for a pass outside a booked stay', async () => {
    const {tv, addTv, listRuns} = await createRental(server);
    await addTv('Bedroom');
    const runId = randomUUID();

    await tv.uploadResults({runId}, {trigger: 'guest'});

    expect(await listRuns()).toMatchObject([
      {id: runId, trigger: 'guest', result: 'ready', deviceCount: 1},
    ]);
  });

  it('creates no run for a skipped pass', async () => {
    const {tv, listRuns} = await createRental(server);

    const response = await tv.uploadResults(
      {runId: randomUUID()},
      SKIPPED_PASS,
    );

    expect(response.status).toBe(204);
    expect(await listRuns()).toEqual([]);
  });
});

describe("another property's TV", () => {
  it('cannot report to a run', async () => {
    const {stay} = await createRentalAtCheckout(server);
    const other = await createRental(server);

    const response = await other.tv.uploadResults(stay);

    expect(response.status).toBe(404);
    expect(await server.dataSource.manager.count(AppClearResult)).toBe(0);
  });

  it('cannot take the id of a run that has not started', async () => {
    const {runId} = await (await createRental(server)).bookStay();
    const other = await createRental(server);

    const response = await other.tv.uploadResults({runId});

    expect(response.status).toBe(404);
    expect(await server.dataSource.manager.count(CheckoutRun)).toBe(0);
  });
});
