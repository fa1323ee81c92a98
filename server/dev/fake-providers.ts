import {FakeApaleoServer} from '../test/booking-sources/fakes/fake-apaleo-server';
import {FakeBeds24Server} from '../test/booking-sources/fakes/fake-beds24-server';
import {FakeCloudbedsServer} from '../test/booking-sources/fakes/fake-cloudbeds-server';
import {FakeGuestyServer} from '../test/booking-sources/fakes/fake-guesty-server';
import {FakeHostawayServer} from '../test/booking-sources/fakes/fake-hostaway-server';
import {FakeIcalServer} from '../test/booking-sources/fakes/fake-ical-server';

/** A stand-in on loopback for each booking system. The real adapters read from them. */
export class FakeProviders {
  readonly feed = new FakeIcalServer();
  readonly rentals = new FakeGuestyServer();
  readonly hotel = new FakeCloudbedsServer();

  private readonly servers = [
    this.feed,
    this.rentals,
    this.hotel,
    new FakeApaleoServer(),
    new FakeBeds24Server(),
    new FakeHostawayServer(),
  ];

  async start(): Promise<void> {
    await Promise.all(this.servers.map(server => server.start()));
  }

  getBaseUrls(): Record<string, string> {
    return Object.fromEntries(
      this.servers.map(server => [server.providerId, server.origin]),
    );
  }
}
