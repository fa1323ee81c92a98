import {describe, expect, it} from 'vitest';
import {createSourceStay} from '../support/fake-booking-source';
import {TEST_START_TIME} from '../support/test-server';
import {readRowVersions, runDueSyncs} from './sync-fixtures';
import {
  CURRENT_STAY,
  CURRENT_CHECKOUT,
  FUTURE_STAY,
  createMateoStay,
  useStayServer,
} from './stay-fixtures';

const {server, connectStays} = useStayServer();

describe('a reported stay', () => {
  it.each(['cancelled', 'checkedOut'] as const)(
    'ends at once when it is %s in mid-stay',
    async status => {
      const {connection, syncStays} = await connectStays(CURRENT_STAY);
      await connection.linkTv();
      server.clock.advance({hours: 1});

      await syncStays({...CURRENT_STAY, status});

      expect(await connection.listRuns()).toMatchObject([
        {startedAt: '2030-06-10T13:00:00.000Z'},
      ]);
    },
  );

  it('starts no run when it is cancelled before arrival', async () => {
    const nextStay = createMateoStay('2030-06-12', '2030-06-14');
    const {connection, syncStays} = await connectStays(CURRENT_STAY, nextStay);
    await connection.linkTv();

    await syncStays(CURRENT_STAY, {...nextStay, status: 'cancelled'});

    expect(await connection.listRuns()).toEqual([]);
    expect(await connection.getPropertyDetail()).toMatchObject({
      currentStay: {guestFirstName: 'Ana'},
      upcomingStays: [],
    });
  });

  it('keeps its end when later syncs repeat the cancellation', async () => {
    const {connection, syncStays} = await connectStays(CURRENT_STAY);
    await syncStays({...CURRENT_STAY, status: 'cancelled'});
    server.clock.advance({hours: 1});

    await connection.sync();

    expect(await connection.listCheckouts()).toEqual([TEST_START_TIME]);
  });

  it('resumes when the source confirms it again', async () => {
    const {connection, syncStays} = await connectStays(CURRENT_STAY);
    await syncStays({...CURRENT_STAY, status: 'cancelled'});
    server.clock.advance({minutes: 5});

    await syncStays(CURRENT_STAY);

    expect(await connection.listReservations()).toMatchObject([
      {status: 'confirmed', checkoutAt: new Date(CURRENT_CHECKOUT)},
    ]);
  });

  it('does not take the TVs from a later stay when the source confirms it again', async () => {
    const mateoStay = createMateoStay('2030-06-10', '2030-06-11');
    const {connection, syncStays} = await connectStays(CURRENT_STAY);
    await syncStays({...CURRENT_STAY, status: 'cancelled'}, mateoStay);
    server.clock.setNow('2030-06-10T18:00:00Z');

    await syncStays(CURRENT_STAY, mateoStay);

    expect(
      (await connection.getPropertyDetail()).currentStay.guestFirstName,
    ).toBe('Mateo');
  });

  it('resumes when it is extended after its departure', async () => {
    const {connection, syncStays} = await connectStays(CURRENT_STAY);
    server.clock.setNow('2030-06-12T11:30:00Z');

    await syncStays(createSourceStay('2030-06-08', '2030-06-13'));

    expect(await connection.listCheckouts()).toEqual([
      '2030-06-13T11:00:00.000Z',
    ]);
  });

  it('ends at once when its departure moves into the past', async () => {
    const {connection, syncStays} = await connectStays(CURRENT_STAY);
    await connection.linkTv();
    server.clock.advance({hours: 1});

    await syncStays(createSourceStay('2030-06-08', '2030-06-10'));

    expect(await connection.listRuns()).toHaveLength(1);
  });

  it('arrives at the front-desk check-in', async () => {
    const stay = createSourceStay('2030-06-10', '2030-06-12');
    const {connection, syncStays} = await connectStays(stay);

    await syncStays({...stay, checkedInAt: '2030-06-10T11:58:00Z'});

    expect((await connection.getPropertyDetail()).currentStay.arrivalAt).toBe(
      '2030-06-10T11:58:00.000Z',
    );
  });

  it('ends, and is booked anew, when its arrival moves to a future day', async () => {
    const {connection, syncStays} = await connectStays(CURRENT_STAY);
    server.clock.advance({hours: 1});

    await syncStays(createSourceStay('2030-06-11', '2030-06-12'));
    await connection.sync();

    expect(await connection.listCheckouts()).toEqual([
      '2030-06-10T13:00:00.000Z',
      CURRENT_CHECKOUT,
    ]);
  });

  it('continues when its arrival is corrected to a later day that has passed', async () => {
    const {connection, syncStays} = await connectStays(CURRENT_STAY);

    await syncStays(createSourceStay('2030-06-09', '2030-06-12'));

    expect(await connection.listCheckouts()).toEqual([CURRENT_CHECKOUT]);
  });

  it('continues when its arrival moves to later on the same day', async () => {
    const stay = createSourceStay('2030-06-10', '2030-06-12', {
      arrival: {date: '2030-06-10', time: '10:00'},
    });
    const {connection, syncStays} = await connectStays(stay);

    await syncStays({...stay, arrival: {date: '2030-06-10', time: '18:00'}});

    expect((await connection.getPropertyDetail()).currentStay).toMatchObject({
      checkoutAt: CURRENT_CHECKOUT,
    });
  });

  it('is unchanged by an unknown status', async () => {
    const {connection, syncStays} = await connectStays(FUTURE_STAY);
    const versions = await readRowVersions(server, 'reservation');

    await syncStays({...FUTURE_STAY, status: 'unknown'});

    expect(await readRowVersions(server, 'reservation')).toEqual(versions);
    expect(await connection.listReservations()).toHaveLength(1);
  });

  it('waits for the stay that started, although its own arrival is earlier', async () => {
    const {connection, syncStays} = await connectStays(CURRENT_STAY);
    server.clock.advance({hours: 1});

    await syncStays(CURRENT_STAY, createMateoStay('2030-06-07', '2030-06-14'));

    expect(await connection.getPropertyDetail()).toMatchObject({
      currentStay: {guestFirstName: 'Ana', checkoutAt: CURRENT_CHECKOUT},
      upcomingStays: [{guestFirstName: 'Mateo', arrivalAt: CURRENT_CHECKOUT}],
    });
  });

  it('is not imported when it has already ended', async () => {
    const {connection} = await connectStays(
      createSourceStay('2030-06-08', '2030-06-10'),
    );

    expect(await connection.listReservations()).toEqual([]);
  });

  it('does not get its purged name back', async () => {
    const {connection} = await connectStays(CURRENT_STAY);
    server.clock.setNow('2030-06-13T11:01:00Z');
    await runDueSyncs(server);

    await connection.sync();

    expect(await connection.listReservations()).toMatchObject([
      {guestFirstName: null},
    ]);
  });

  it("keeps the host's late checkout while the source's departure is the same", async () => {
    const {connection, syncStays} = await connectStays(CURRENT_STAY);
    const [{id}] = await connection.listReservations();
    await connection.request('PUT', `/reservations/${id}/late-checkout`, {
      checkoutAt: '2030-06-12T14:00:00Z',
    });
    server.clock.setNow('2030-06-12T12:00:00Z');

    await syncStays({...CURRENT_STAY, guestFirstName: 'Anna'});

    expect(await connection.listCheckouts()).toEqual([
      '2030-06-12T14:00:00.000Z',
    ]);
  });
});
