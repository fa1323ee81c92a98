import {
  createSourceStay,
  type FakeAccount,
  FakeBookingSource,
} from '../support/fake-booking-source';
import {useTestServer} from '../support/test-server';
import {connectFakeAccount} from './sync-fixtures';

export const STAY = createSourceStay('2030-06-08', '2030-06-12');
export const CHECKOUT = '2030-06-12T11:00:00.000Z';
export const EXTENDED_STAY = createSourceStay('2030-06-08', '2030-06-13');
export const EXTENDED_CHECKOUT = '2030-06-13T11:00:00.000Z';

export function useSchedulingServer() {
  const source = new FakeBookingSource();
  const server = useTestServer(() => ({bookingSources: [source]}));

  /** `readCount` starts at zero, after the first sync. */
  async function connectAccount(data: Partial<FakeAccount> = {}) {
    const result = await connectFakeAccount(server, source, {
      stays: [STAY],
      ...data,
    });
    result.account.readCount = 0;
    return result;
  }

  return {server, connectAccount};
}
