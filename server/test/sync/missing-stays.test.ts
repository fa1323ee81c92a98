import {describe, expect, it} from 'vitest';
import {TEST_START_TIME} from '../support/test-server';
import {
  CURRENT_STAY,
  CURRENT_CHECKOUT,
  FUTURE_STAY,
  createMateoStay,
  useStayServer,
} from './stay-fixtures';

const {server, connectStays} = useStayServer();

describe('a missing stay', () => {
  it('is never dropped once it has started', async () => {
    const {connection, syncStays} = await connectStays(CURRENT_STAY);

    for (let syncIndex = 0; syncIndex < 4; syncIndex++) {
      server.clock.advance({hours: 1});
      await syncStays();
    }

    expect(await connection.listCheckouts()).toEqual([CURRENT_CHECKOUT]);
  });

  it.each([
    {outcome: 'dropped', syncMinutes: [0, 30, 60], status: 'cancelled'},
    {outcome: 'kept', syncMinutes: [0, 1, 2, 59], status: 'confirmed'},
    {outcome: 'kept', syncMinutes: [0, 120], status: 'confirmed'},
  ])(
    'that has not started is $outcome after syncs at minutes $syncMinutes',
    async ({syncMinutes, status}) => {
      const {connection, syncStays} = await connectStays(FUTURE_STAY);

      for (const minutes of syncMinutes) {
        server.clock.setNow(TEST_START_TIME);
        server.clock.advance({minutes});
        await syncStays();
      }

      expect(await connection.listReservations()).toMatchObject([{status}]);
    },
  );

  it('is counted from zero after it reappears', async () => {
    const {connection, syncStays} = await connectStays(FUTURE_STAY);
    await syncStays();
    await syncStays();
    await syncStays(FUTURE_STAY);
    server.clock.advance({hours: 2});

    await syncStays();

    expect(await connection.listReservations()).toMatchObject([
      {status: 'confirmed'},
    ]);
  });

  it('ends when an overlapping stay arrives, and not before', async () => {
    const {connection, syncStays} = await connectStays(CURRENT_STAY);

    await syncStays(createMateoStay('2030-06-11', '2030-06-14'));

    expect(await connection.listCheckouts()).toEqual([
      '2030-06-11T15:00:00.000Z',
      '2030-06-14T11:00:00.000Z',
    ]);
  });

  it('gets its departure back when the overlapping stay is cancelled', async () => {
    const mateoStay = createMateoStay('2030-06-11', '2030-06-14');
    const {connection, syncStays} = await connectStays(CURRENT_STAY);
    await syncStays(mateoStay);

    await syncStays({...mateoStay, status: 'cancelled'});

    expect((await connection.getPropertyDetail()).currentStay.checkoutAt).toBe(
      CURRENT_CHECKOUT,
    );
  });

  it('is not ended by an overlapping stay that was signed out', async () => {
    const {connection, syncStays} = await connectStays(CURRENT_STAY);
    const {id, currentStay} = await connection.getPropertyDetail();
    await connection.request('POST', `/properties/${id}/sign-out`, {
      reservationId: currentStay.id,
    });
    server.clock.setNow('2030-06-10T16:00:00Z');
    await syncStays(CURRENT_STAY, createMateoStay('2030-06-10', '2030-06-14'));

    await syncStays(CURRENT_STAY);

    expect(
      (await connection.getPropertyDetail()).currentStay.guestFirstName,
    ).toBe('Mateo');
  });

  it('is not ended while an unidentified record could be that stay', async () => {
    const {account, connection, syncStays} = await connectStays(CURRENT_STAY);
    account.skippedRecords = [
      {recordType: 'stay', recordId: null, invalidFields: ['id']},
    ];

    await syncStays(createMateoStay('2030-06-09', '2030-06-14'));

    expect(
      (await connection.getPropertyDetail()).currentStay.guestFirstName,
    ).toBe('Ana');
  });
});
