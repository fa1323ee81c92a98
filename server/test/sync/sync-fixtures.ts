import {randomUUID} from 'node:crypto';
import {expect, onTestFinished} from 'vitest';
import type {BookingSource} from '../../src/booking-sources/booking-source.types';
import {createBookingSources} from '../../src/booking-sources/create-booking-sources';
import {EventPublisher} from '../../src/events/event-publisher';
import {Property} from '../../src/properties/property.entity';
import {Reservation} from '../../src/reservations/reservation.entity';
import {SyncScheduler} from '../../src/sync/sync-scheduler.service';
import type {FakeProviderServer} from '../booking-sources/fakes/fake-provider-server';
import {openEventStream} from '../support/event-stream';
import {signInHost} from '../support/factories';
import {
  FakeAccount,
  type FakeBookingSource,
} from '../support/fake-booking-source';
import type {TestInstance} from '../support/test-instance';
import type {TestServer} from '../support/test-server';

export const FEED_PROPERTY = {
  name: 'Harbour House',
  timeZone: 'UTC',
  defaultCheckInTime: '15:00',
  defaultCheckoutTime: '11:00',
};

type Host = Awaited<ReturnType<typeof signInHost>>;

/** A saved connection, and what its host and TVs can do and see. */
export class TestConnection {
  constructor(
    private readonly server: TestServer,
    readonly host: Host,
    readonly id: string,
    readonly webhookPath: string,
  ) {}

  request(
    method: string,
    path: string,
    body?: unknown,
    instance: TestInstance = this.server,
  ) {
    return instance.request(method, path, {token: this.host.token, body});
  }

  async sync(instance?: TestInstance) {
    const response = await this.request(
      'POST',
      `/connections/${this.id}/sync`,
      undefined,
      instance,
    );
    expect(response.status).toBe(200);
    return response.body;
  }

  async getConnection() {
    return (await this.request('GET', `/connections/${this.id}`)).body;
  }

  findProperty(externalId?: string) {
    return this.server.dataSource.manager.findOneByOrFail(Property, {
      connectionId: this.id,
      ...(externalId && {externalId}),
    });
  }

  async getPropertyDetail(externalId?: string) {
    const {id} = await this.findProperty(externalId);
    return (await this.request('GET', `/properties/${id}`)).body;
  }

  /** Every stored reservation, ended ones included. */
  listReservations() {
    return this.server.dataSource.manager
      .createQueryBuilder(Reservation, 'reservation')
      .innerJoin(Property, 'property', 'property.id = reservation.propertyId')
      .where('property.connectionId = :id', {id: this.id})
      .orderBy('reservation.arrivalAt')
      .getMany();
  }

  async listCheckouts() {
    return (await this.listReservations()).map(stay =>
      stay.checkoutAt.toISOString(),
    );
  }

  /** The runs that exist once the due work is done. */
  async listRuns() {
    await runDueSyncs(this.server);
    return (await this.request('GET', '/runs')).body.items;
  }

  /** Links a TV, which reports the stay in progress as its active stay. */
  async linkTv(externalId?: string) {
    const {id: propertyId, currentStay} =
      await this.getPropertyDetail(externalId);
    const registration = await this.server.request('POST', '/devices', {
      body: {model: 'Chromecast', appVersion: '1.0.0'},
    });
    const {id, deviceToken: token} = registration.body;
    const {body: linkCode} = await this.server.request(
      'POST',
      `/devices/${id}/link-codes`,
      {token},
    );
    await this.request('POST', '/link', {
      code: linkCode.code,
      propertyId,
      adminPin: '1234',
    });
    const heartbeat = await this.server.request(
      'POST',
      `/devices/${id}/heartbeat`,
      {
        token,
        body: {
          appVersion: '1.0.0',
          state: currentStay ? 'occupied' : 'idle',
          activeStayId: currentStay?.id ?? null,
          isClearRequired: false,
          updateDeferred: false,
          missingRights: [],
          droppedUploadCount: 0,
        },
      },
    );
    expect(heartbeat.status).toBe(204);
    const getSchedule = async () =>
      (await this.server.request('GET', `/devices/${id}/schedule`, {token}))
        .body;
    return {id, token, propertyId, getSchedule};
  }

  /** The events that the host receives while `action` runs. */
  async collectHostEvents(action: () => Promise<unknown>) {
    // Events arrive in commit order, so a marker before and after delimits those of the action.
    const stream = await openEventStream(
      this.server,
      '/events',
      this.host.token,
    );
    const flushEvents = async () => {
      await this.server.app
        .get(EventPublisher)
        .publishAlert(this.server.dataSource.manager, this.host.id);
      await stream.waitForEvent('alertRaised');
      return stream.events.splice(0).filter(event => event.name === 'changed');
    };
    await flushEvents();
    await action();
    return flushEvents();
  }
}

export async function saveConnection(
  server: TestServer,
  body: object,
  existingHost?: Host,
) {
  const host = existingHost ?? (await signInHost(server));
  const response = await server.request('POST', '/connections', {
    token: host.token,
    body,
  });
  expect(response).toMatchObject({status: 201});
  const {id, webhookUrl} = response.body;
  return new TestConnection(
    server,
    host,
    id,
    webhookUrl && new URL(webhookUrl).pathname,
  );
}

export async function connectFakeAccount(
  server: TestServer,
  source: FakeBookingSource,
  data: Partial<FakeAccount> = {},
) {
  const apiKey = randomUUID();
  const account = source.addAccount(
    apiKey,
    Object.assign(new FakeAccount(), data),
  );
  const connection = await saveConnection(server, {
    provider: 'fake',
    credential: {apiKey},
  });
  return {account, connection, apiKey};
}

/** Starts `provider` for the current test, and makes its real adapter the only one in `sources`. */
export async function startProvider<Provider extends FakeProviderServer>(
  sources: BookingSource[],
  provider: Provider,
) {
  await provider.start();
  onTestFinished(() => provider.stop());
  const adapters = createBookingSources({
    allowedHosts: ['127.0.0.1'],
    baseUrls: {[provider.providerId]: provider.origin},
  });
  sources.splice(
    0,
    sources.length,
    ...adapters.filter(source => source.description.id === provider.providerId),
  );
  return provider;
}

export function createConnectionInput({
  providerId,
  credential,
}: FakeProviderServer) {
  return {
    provider: providerId,
    credential,
    ...(providerId === 'ical' && {property: FEED_PROPERTY}),
  };
}

export function connectProvider(
  server: TestServer,
  provider: FakeProviderServer,
) {
  return saveConnection(server, createConnectionInput(provider));
}

export function waitForSyncs(instance: TestInstance) {
  return instance.app.get(SyncScheduler).waitForActiveSyncs();
}

export async function runDueSyncs(instance: TestInstance) {
  await instance.runDueWork();
  await waitForSyncs(instance);
}

/** PostgreSQL gives a row a new `xmin` at each write. */
export function readRowVersions(server: TestServer, tableName: string) {
  return server.dataSource.query(
    `SELECT id, xmin::text FROM ${tableName} ORDER BY id`,
  );
}

export async function dumpDatabase(server: TestServer) {
  const tables = server.dataSource.entityMetadatas.map(({tableName}) =>
    server.dataSource.query(`SELECT * FROM "${tableName}"`),
  );
  return JSON.stringify(await Promise.all(tables));
}
