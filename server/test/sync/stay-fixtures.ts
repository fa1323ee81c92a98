import type {SourceStay} from '../../src/booking-sources/booking-source.types';
import {
  createSourceStay,
  FakeBookingSource,
} from '../support/fake-booking-source';
import {useTestServer} from '../support/test-server';
import {connectFakeAccount} from './sync-fixtures';

// The clock starts on 2030-06-10 at 12:00 UTC.
export const CURRENT_STAY = createSourceStay('2030-06-08', '2030-06-12');
export const CURRENT_CHECKOUT = '2030-06-12T11:00:00.000Z';
export const FUTURE_STAY = createSourceStay('2030-06-20', '2030-06-22');

export function createMateoStay(arrivalDate: string, departureDate: string) {
  return createSourceStay(arrivalDate, departureDate, {
    externalId: 'b',
    guestFirstName: 'Mateo',
  });
}

export function useStayServer() {
  const source = new FakeBookingSource();
  const server = useTestServer(() => ({bookingSources: [source]}));

  async function connectStays(...stays: SourceStay[]) {
    const {account, connection} = await connectFakeAccount(server, source, {
      stays,
    });
    const syncStays = (...nextStays: SourceStay[]) => {
      account.stays = nextStays;
      return connection.sync();
    };
    return {account, connection, syncStays};
  }

  return {source, server, connectStays};
}
