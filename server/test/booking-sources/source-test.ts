import {test} from 'vitest';
import {BookingSourceError} from '../../src/booking-sources/booking-source.error';
import type {
  AccessToken,
  Credential,
  KnownStay,
  RequestQuota,
  SourceSnapshot,
  SourceTime,
  TokenStore,
} from '../../src/booking-sources/booking-source.types';
import {
  type BookingSourceOptions,
  createBookingSources,
} from '../../src/booking-sources/create-booking-sources';
import {FakeApaleoServer} from './fakes/fake-apaleo-server';
import {FakeBeds24Server} from './fakes/fake-beds24-server';
import {FakeCloudbedsServer} from './fakes/fake-cloudbeds-server';
import {FakeGuestyServer} from './fakes/fake-guesty-server';
import {FakeHostawayServer} from './fakes/fake-hostaway-server';
import type {FakeProviderServer} from './fakes/fake-provider-server';

export const API_SERVERS = {
  hostaway: FakeHostawayServer,
  guesty: FakeGuestyServer,
  beds24: FakeBeds24Server,
  apaleo: FakeApaleoServer,
  cloudbeds: FakeCloudbedsServer,
};

export const NOW = new Date('2027-03-05T12:00:00Z');

/** A booking in unit 1 that is in progress at `NOW`. */
export const CURRENT_BOOKING = {
  id: 1,
  unitId: 1,
  arrivalDate: '2027-03-04',
  departureDate: '2027-03-07',
};

class FakeTokenStore implements TokenStore {
  private readonly tokens = new Map<string, AccessToken>();
  private lock: Promise<unknown> = Promise.resolve();

  async readToken(key: string) {
    return this.tokens.get(key) ?? null;
  }

  updateToken(
    key: string,
    update: (token: AccessToken | null) => Promise<AccessToken>,
  ) {
    const result = this.lock.then(async () => {
      const token = await update(this.tokens.get(key) ?? null);
      this.tokens.set(key, token);
      return token;
    });
    this.lock = result.catch(() => {});
    return result;
  }
}

/** Reads one fake server, and keeps the confirmed stays between reads as the sync does. */
export class TestConnection {
  readonly acquiredQuotas: RequestQuota[] = [];
  now = NOW;
  credential: Credential;
  options: BookingSourceOptions = {allowedHosts: ['127.0.0.1']};
  private readonly tokenStore = new FakeTokenStore();
  private readonly knownStays = new Map<string, KnownStay>();

  constructor(private readonly server: FakeProviderServer) {
    this.credential = server.credential;
  }

  get source() {
    const {providerId, origin} = this.server;
    const sources = createBookingSources({
      ...this.options,
      baseUrls: {[providerId]: origin},
    });
    return sources.find(source => source.description.id === providerId)!;
  }

  async readSnapshot(): Promise<SourceSnapshot> {
    const snapshot = await this.source.readSnapshot({
      credential: this.source.parseCredential(this.credential),
      now: this.now,
      tokenStore: this.tokenStore,
      requestLimiter: {
        acquirePermit: async quota => void this.acquiredQuotas.push(quota),
      },
      knownStays: [...this.knownStays.values()],
      countConnections: async () => 1,
    });
    for (const stay of snapshot.stays) {
      if (stay.status === 'confirmed') {
        this.knownStays.set(stay.externalId, stay);
      } else if (stay.status !== 'unknown') {
        this.knownStays.delete(stay.externalId);
      }
    }
    return snapshot;
  }

  /** Returns each stay in a form that is the same for every provider. */
  async readStays() {
    const {stays} = await this.readSnapshot();
    return stays.map(stay => ({
      id: stay.externalId,
      unit: stay.propertyExternalId,
      name: stay.guestFirstName,
      status: stay.status,
      arrivalDate: getDate(stay.arrival),
      departureDate: getDate(stay.departure),
    }));
  }

  async readError(): Promise<BookingSourceError> {
    const result = await this.readSnapshot().catch((error: unknown) => error);
    if (!(result instanceof BookingSourceError)) {
      throw new Error('Expected readSnapshot to throw BookingSourceError', {
        cause: result,
      });
    }
    return result;
  }
}

function getDate(time: SourceTime): string {
  return 'date' in time ? time.date : time.instant.slice(0, 10);
}

/** Returns a `test` whose fixtures are a running server with unit 1 and a connection to it. */
export function createSourceTest(Server: new () => FakeProviderServer) {
  return test.extend<{server: FakeProviderServer; connection: TestConnection}>({
    // eslint-disable-next-line no-empty-pattern -- Vitest requires a destructured first parameter.
    server: async ({}, use) => {
      const server = await new Server().start();
      server.addUnit({id: 1});
      await use(server);
      await server.stop();
    },
    connection: ({server}, use) => use(new TestConnection(server)),
  });
}
