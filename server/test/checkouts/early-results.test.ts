import {describe, expect, it} from 'vitest';
import {ANA, createRental, runDueWorkAt} from '../support/rental';
import {useTestServer} from '../support/test-server';
import {SKIPPED_PASS} from '../support/tv-client';

const server = useTestServer();

describe('a result that arrives before the checkout (rule 13)', () => {
  it.each([
    ['an override that another TV replaced', {}],
    ['a system clock that is a day ahead', {startedAt: '2030-06-11T12:00:00Z'}],
  ])('leaves the TV pending at the checkout, after %s', async (_name, pass) => {
    const {tv, bookStay, listRuns} = await createRental(server);
    const stay = await bookStay();
    await tv.uploadResults(stay, pass);

    await runDueWorkAt(server, ANA.departureAt);

    expect(await listRuns()).toContainEqual(
      expect.objectContaining({startedAt: ANA.departureAt, result: 'running'}),
    );
  });

  it('is stored once when it is uploaded twice', async () => {
    const {tv, bookStay, listRuns} = await createRental(server);
    const stay = await bookStay();
    const pass = {startedAt: '2030-06-11T12:00:00Z'};
    await tv.uploadResults(stay, pass);

    await tv.uploadResults(stay, pass);

    expect(await listRuns()).toMatchObject([{id: stay.runId}]);
  });

  it('makes a TV that skipped a second early answer a new run id', async () => {
    const {tv, bookStay} = await createRental(server);
    const stay = await bookStay();
    server.clock.setNow('2030-06-11T09:59:59Z');
    await tv.uploadResults(stay, {...SKIPPED_PASS, startedAt: ANA.departureAt});

    await runDueWorkAt(server, ANA.departureAt);

    expect(await tv.getStays()).toMatchObject([
      {isReported: false, runId: expect.not.stringContaining(stay.runId)},
    ]);
  });
});
