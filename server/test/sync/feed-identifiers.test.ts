import {describe, expect, it} from 'vitest';
import {useProviderServer} from './booking-fixtures';

const {server, connectMarchBooking} = useProviderServer();

/** Ana's stay is in progress. The feed lists a second event with her arrival date, and then drops hers. */
async function replaceEventInTwoSyncs(firstName: string) {
  const {provider, connection} = await connectMarchBooking();
  const [stay] = await connection.listReservations();
  provider.addBooking({
    id: 2,
    unitId: 1,
    firstName,
    arrivalDate: '2027-03-04',
    departureDate: '2027-03-08',
  });
  server.clock.advance({minutes: 2});
  await connection.sync();
  provider.removeBooking(1);
  server.clock.advance({minutes: 2});
  await connection.sync();
  return {connection, stay};
}

describe('a feed that lists the new UID before it drops the old one (rule 4)', () => {
  it('continues the stay with the new departure', async () => {
    const {connection, stay} = await replaceEventInTwoSyncs('Ana');

    server.clock.advance({minutes: 2});
    await connection.sync();

    expect(await connection.getPropertyDetail()).toMatchObject({
      currentStay: {id: stay.id, checkoutAt: '2027-03-08T11:00:00.000Z'},
      upcomingStays: [],
    });
  });

  it('starts no run', async () => {
    const {connection} = await replaceEventInTwoSyncs('Ana');

    expect(await connection.listRuns()).toEqual([]);
  });

  it('signs the guest out when the new event has another name', async () => {
    const {connection} = await replaceEventInTwoSyncs('Mateo');

    expect(await connection.listRuns()).toHaveLength(1);
  });
});
