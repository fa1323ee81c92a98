import {Injectable, Logger} from '@nestjs/common';
import {DataSource, type EntityManager} from 'typeorm';
import {AlertsService} from '../alerts/alerts.service';
import {BookingSourceError} from '../booking-sources/booking-source.error';
import {Clock} from '../clock/clock';
import {Connection} from '../connections/connection.entity';
import {EventPublisher} from '../events/event-publisher';
import {
  type ConnectionHealth,
  getHealthAfterFailure,
  getHealthAfterSuccess,
  isAlertDue,
} from './connection-health';
import {SnapshotImporter} from './snapshot-importer.service';
import {SourceReader} from './source-reader.service';
import {type SyncLease, SyncQueue} from './sync-queue.service';

interface SyncOutcome {
  /** A request arrived during the sync, which may have read the source before that change. */
  isRequestedAgain: boolean;
}

/** Runs one leased sync. It holds no database connection while it waits for the provider. */
@Injectable()
export class SyncRunner {
  private readonly logger = new Logger(SyncRunner.name);

  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly alerts: AlertsService,
    private readonly events: EventPublisher,
    private readonly queue: SyncQueue,
    private readonly reader: SourceReader,
    private readonly importer: SnapshotImporter,
  ) {}

  async runSync(lease: SyncLease): Promise<SyncOutcome> {
    const initial = await this.dataSource.manager.findOneBy(Connection, {
      id: lease.connectionId,
    });
    if (initial === null) {
      return {isRequestedAgain: false};
    }
    const startedAt = this.clock.getNow();
    try {
      const snapshot = await this.reader.readConnection(initial);
      if (snapshot.skippedRecords.length > initial.skippedRecordCount) {
        this.logger.warn({
          connectionId: initial.id,
          skippedRecords: snapshot.skippedRecords,
          message: 'Sync skipped malformed records',
        });
      }
      return await this.storeResult(
        lease,
        initial.syncRequestCount,
        async manager => {
          await this.importer.importSnapshot(manager, initial, snapshot);
          return getHealthAfterSuccess(snapshot, startedAt);
        },
      );
    } catch (error) {
      const sourceError = this.logFailure(initial, error);
      return this.storeResult(
        lease,
        initial.syncRequestCount,
        async (_manager, connection) =>
          getHealthAfterFailure(
            connection,
            sourceError,
            startedAt,
            this.clock.getNow(),
          ),
      );
    }
  }

  /** Stores the result and releases the lease atomically, unless the lease was lost. */
  private storeResult(
    lease: SyncLease,
    servedRequestCount: number,
    applyResult: (
      manager: EntityManager,
      connection: Connection,
    ) => Promise<ConnectionHealth>,
  ): Promise<SyncOutcome> {
    return this.dataSource.transaction(async manager => {
      const connection = await this.queue.lockLeasedConnection(manager, lease);
      if (connection === null) {
        return {isRequestedAgain: false};
      }
      const health = await applyResult(manager, connection);
      await manager.update(Connection, connection.id, {
        ...health,
        servedRequestCount,
        leaseId: null,
        leaseExpiresAt: null,
      });
      await this.notifyHost(manager, connection, health);
      return {
        isRequestedAgain: connection.syncRequestCount > servedRequestCount,
      };
    });
  }

  private async notifyHost(
    manager: EntityManager,
    previous: Connection,
    health: ConnectionHealth,
  ): Promise<void> {
    const {id: connectionId, hostId} = previous;
    if (
      health.failure !== previous.failure ||
      health.skippedRecordCount !== previous.skippedRecordCount
    ) {
      await this.events.publishToHost(manager, hostId, 'connections');
    }
    if (health.status !== previous.status) {
      await this.events.publishToHost(manager, hostId, 'properties');
    }
    if (isAlertDue(health, this.clock.getNow())) {
      const dedupeKey = `${connectionId}:${health.failingSince?.toISOString()}`;
      await this.alerts.raiseAlert(manager, {
        hostId,
        type: 'connectionFailing',
        dedupeKey,
        connectionId,
      });
    }
  }

  /** An unexpected error also marks the connection, because its stays are no longer followed. */
  private logFailure(
    {id: connectionId, provider}: Connection,
    error: unknown,
  ): BookingSourceError {
    if (error instanceof BookingSourceError) {
      this.logger.warn({connectionId, provider, message: error.message});
      return error;
    }
    this.logger.error({
      connectionId,
      provider,
      error,
      message: 'Sync failed unexpectedly',
    });
    return new BookingSourceError('providerUnreachable');
  }
}
