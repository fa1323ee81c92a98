import {randomUUID} from 'node:crypto';
import {Injectable} from '@nestjs/common';
import {DataSource, type EntityManager, type FindOneOptions} from 'typeorm';
import {lockHost} from '../auth/lock-host';
import type {
  Credential,
  ProviderDescription,
  SourceSnapshot,
} from '../booking-sources/booking-source.types';
import {Clock} from '../clock/clock';
import {
  createInvalidInputException,
  createNotFoundException,
} from '../common/api-exception';
import {CredentialCipher} from '../crypto/credential-cipher';
import {createToken} from '../crypto/tokens';
import {DELETE_LOCK, UPDATE_LOCK} from '../database/row-locks';
import {DeviceLinkService} from '../devices/device-link.service';
import {EventPublisher} from '../events/event-publisher';
import {Property} from '../properties/property.entity';
import {getHealthAfterSuccess} from '../sync/connection-health';
import {ProviderToken} from '../sync/provider-token.entity';
import {SnapshotImporter} from '../sync/snapshot-importer.service';
import {SyncScheduler} from '../sync/sync-scheduler.service';
import {assertAccountNotConnected, assertSameAccount} from './account-checks';
import type {ConnectionInputDto} from './connection-input.dto';
import {ConnectionQueries} from './connection-queries.service';
import {ConnectionTester} from './connection-tester.service';
import type {ConnectionDto} from './connection.dto';
import {Connection} from './connection.entity';

@Injectable()
export class ConnectionsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly cipher: CredentialCipher,
    private readonly events: EventPublisher,
    private readonly deviceLinks: DeviceLinkService,
    private readonly importer: SnapshotImporter,
    private readonly scheduler: SyncScheduler,
    private readonly queries: ConnectionQueries,
    private readonly tester: ConnectionTester,
  ) {}

  /** The read that verifies the credential is also the first sync. */
  async createConnection(
    hostId: string,
    input: ConnectionInputDto,
  ): Promise<ConnectionDto> {
    const source = this.tester.getSource(input.provider);
    const {description} = source;
    if (description.requiresProperty && input.property === undefined) {
      throw createInvalidInputException({
        property: `property is required for provider ${description.id}`,
      });
    }
    const feedProperty = description.requiresProperty
      ? input.property
      : undefined;
    const startedAt = this.clock.getNow();
    const {credential, accountDigest, snapshot} =
      await this.tester.verifyCredential(hostId, source, input.credential);

    const connection = this.dataSource.manager.create(Connection, {
      id: randomUUID(),
      hostId,
      kind: description.kind,
      provider: description.id,
      name: feedProperty?.name ?? getAccountName(description, snapshot),
      encryptedCredential: this.cipher.encrypt(JSON.stringify(credential)),
      accountDigest,
      webhookToken: description.webhookHelp && createToken(),
      createdAt: startedAt,
      ...getHealthAfterSuccess(snapshot, startedAt),
    });
    await this.dataSource.transaction(async manager => {
      await lockHost(manager, hostId);
      await assertAccountNotConnected(manager, connection, snapshot);
      await manager.insert(Connection, connection);
      if (feedProperty !== undefined) {
        const [{externalId}] = snapshot.properties;
        await manager.insert(Property, {
          ...feedProperty,
          hostId,
          connectionId: connection.id,
          externalId,
          hasHostSettings: true,
        });
      }
      await this.importer.importSnapshot(manager, connection, snapshot);
      await this.publishChange(manager, hostId);
    });
    return this.queries.getConnection(hostId, connection.id);
  }

  async replaceCredential(
    hostId: string,
    id: string,
    input: Credential,
  ): Promise<ConnectionDto> {
    const {provider} = await findHostConnection(
      this.dataSource.manager,
      hostId,
      id,
    );
    const {credential, accountDigest, snapshot} =
      await this.tester.verifyCredential(
        hostId,
        this.tester.getSource(provider),
        input,
      );

    await this.dataSource.transaction(async manager => {
      await lockHost(manager, hostId);
      const connection = await findHostConnection(
        manager,
        hostId,
        id,
        UPDATE_LOCK,
      );
      await assertAccountNotConnected(
        manager,
        {...connection, accountDigest},
        snapshot,
      );
      await assertSameAccount(
        manager,
        connection,
        snapshot,
        this.clock.getNow(),
      );
      // Revoking the lease discards the result of a sync that is still using the old credential.
      await manager.update(Connection, id, {
        encryptedCredential: this.cipher.encrypt(JSON.stringify(credential)),
        accountDigest,
        leaseId: null,
        leaseExpiresAt: null,
      });
    });
    return this.syncConnection(hostId, id);
  }

  async syncConnection(hostId: string, id: string): Promise<ConnectionDto> {
    await this.scheduler.syncAndWait(hostId, id);
    return this.queries.getConnection(hostId, id);
  }

  async deleteConnection(hostId: string, id: string): Promise<void> {
    await this.dataSource.transaction(async manager => {
      const {accountDigest} = await findHostConnection(
        manager,
        hostId,
        id,
        UPDATE_LOCK,
      );
      const properties = await manager.find(Property, {
        select: {id: true},
        where: {connectionId: id},
        order: {id: 'ASC'},
        lock: DELETE_LOCK,
      });
      await this.deviceLinks.unlinkDevicesOfProperties(
        manager,
        properties.map(property => property.id),
      );
      await manager.delete(ProviderToken, {hostId, accountDigest});
      await manager.delete(Connection, id);
      await this.publishChange(manager, hostId);
      await this.events.publishToHost(manager, hostId, 'runs');
    });
  }

  private async publishChange(
    manager: EntityManager,
    hostId: string,
  ): Promise<void> {
    await this.events.publishToHost(manager, hostId, 'connections');
    await this.events.publishToHost(manager, hostId, 'properties');
  }
}

async function findHostConnection(
  manager: EntityManager,
  hostId: string,
  id: string,
  lock?: FindOneOptions['lock'],
): Promise<Connection> {
  const connection = await manager.findOne(Connection, {
    where: {id, hostId},
    lock,
  });
  if (connection === null) {
    throw createNotFoundException('Connection');
  }
  return connection;
}

/** An account with a single hotel is named after it. */
function getAccountName(
  provider: ProviderDescription,
  {properties}: SourceSnapshot,
): string {
  const [groupName, ...otherGroupNames] = new Set(
    properties.map(property => property.groupName),
  );
  return groupName && otherGroupNames.length === 0
    ? groupName
    : provider.name.en;
}
