import type {BookingSource} from '../../src/booking-sources/booking-source.types';
import {FakeIcalServer} from '../booking-sources/fakes/fake-ical-server';
import type {FakeProviderServer} from '../booking-sources/fakes/fake-provider-server';
import {useTestServer} from '../support/test-server';
import {connectProvider, startProvider} from './sync-fixtures';

export function useProviderServer() {
  const sources: BookingSource[] = [];
  const server = useTestServer(() => ({bookingSources: sources}));

  /** Connects one unit in UTC with Ana's booking 1, and links a TV. */
  async function connectBooking(
    provider: FakeProviderServer,
    now: string,
    arrivalDate: string,
    departureDate: string,
  ) {
    server.clock.setNow(now);
    await startProvider(sources, provider);
    provider.addUnit({id: 1, timeZone: 'UTC'});
    provider.addBooking({id: 1, unitId: 1, arrivalDate, departureDate});
    const connection = await connectProvider(server, provider);
    return {provider, connection, tv: await connection.linkTv()};
  }

  function connectMarchBooking(
    provider: FakeProviderServer = new FakeIcalServer(),
  ) {
    return connectBooking(
      provider,
      '2027-03-05T12:00:00Z',
      '2027-03-04',
      '2027-03-07',
    );
  }

  return {sources, server, connectBooking, connectMarchBooking};
}
