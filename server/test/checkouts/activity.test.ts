import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {createProperty} from '../support/factories';
import {ANA, createRental, createRentalAtCheckout} from '../support/rental';
import {useTestServer} from '../support/test-server';
import {createAppResult, createTv} from '../support/tv-client';

const server = useTestServer();

describe('the list of runs', () => {
  it('pages through runs of the same instant without gaps, newest first', async () => {
    const {tv, requestAsHost} = await createRental(server);
    const olderIds = [randomUUID(), randomUUID(), randomUUID()]
      .sort()
      .reverse();
    const newestId = randomUUID();
    await Promise.all(olderIds.map(runId => tv.uploadResults({runId})));
    server.clock.advance({hours: 1});
    await tv.uploadResults({runId: newestId});

    const firstPage = (await requestAsHost('GET', '/runs?limit=2')).body;
    const secondPage = (
      await requestAsHost('GET', `/runs?limit=2&cursor=${firstPage.nextCursor}`)
    ).body;

    expect(
      [...firstPage.items, ...secondPage.items].map(run => run.id),
    ).toEqual([newestId, ...olderIds]);
    expect(secondPage.nextCursor).toBeNull();
  });

  it('filters by property', async () => {
    const {host, requestAsHost} = await createRentalAtCheckout(server);
    const cabin = await createProperty(server, host, {name: 'Cabin'});
    await (await createTv(server, cabin)).uploadResults({runId: randomUUID()});

    const response = await requestAsHost('GET', `/runs?propertyId=${cabin.id}`);

    expect(response.body.items).toMatchObject([
      {propertyName: 'Cabin', timeZone: 'Europe/Lisbon'},
    ]);
  });

  it("omits other hosts' runs", async () => {
    await createRentalAtCheckout(server);

    const other = await createRental(server);

    expect(await other.listRuns()).toEqual([]);
  });
});

describe("a run's detail", () => {
  it('has the result of each TV and app', async () => {
    const {tv, secondTv, stay, getRun} = await createRentalAtCheckout(server);
    const apps = [
      createAppResult('Netflix', 'refused'),
      createAppResult('YouTube'),
    ];
    await tv.uploadResults(stay, {apps});

    const {devices} = await getRun(stay.runId);

    const common = {model: 'Chromecast', isRetryPending: false};
    expect(devices).toEqual([
      {
        ...common,
        deviceId: secondTv.id,
        roomLabel: 'Bedroom',
        result: 'pending',
        finishedAt: null,
        apps: [],
        accounts: null,
      },
      {
        ...common,
        deviceId: tv.id,
        roomLabel: 'Loft',
        result: 'partial',
        finishedAt: ANA.departureAt,
        apps,
        accounts: {status: 'done', error: null},
      },
    ]);
  });

  it.each([
    ['GET', ''],
    ['POST', '/retry'],
  ])('is hidden from another host (%s)', async (method, path) => {
    const {stay} = await createRentalAtCheckout(server);
    const other = await createRental(server);

    const response = await other.requestAsHost(
      method,
      `/runs/${stay.runId}${path}`,
    );

    expect(response.status).toBe(404);
  });

  it("is not shown as a TV's last run to its next host", async () => {
    const {tv, stay, requestAsHost} = await createRentalAtCheckout(server);
    await tv.uploadResults(stay);
    await requestAsHost('DELETE', `/devices/${tv.id}/link`);
    const next = await createRental(server);

    const response = await next.linkTv(tv);

    expect(response.body).toMatchObject({id: tv.id, lastRun: null});
  });
});
