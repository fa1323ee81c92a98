import {Injectable, Logger} from '@nestjs/common';
import {DataSource, LessThan} from 'typeorm';
import {BookingSourceError} from '../booking-sources/booking-source.error';
import type {SourceStay} from '../booking-sources/booking-source.types';
import {Connection} from '../connections/connection.entity';
import {UPDATE_LOCK} from '../database/row-locks';
import {SourceReader} from './source-reader.service';
import {StayImporter} from './stay-importer.service';
import {SyncQueue} from './sync-queue.service';
import {findListedProperties, lockProperties} from './synced-properties';

/** The bookings of a smaller account fit on one page, so its complete sync is as fast. */
export const MIN_PROPERTY_COUNT = 20;

/**
 * Imports the bookings that changed last, ahead of the complete sync that a webhook requests.
 * It takes no lease, so it does not wait for a poll that is reading a large account's pages.
 */
@Injectable()
export class RecentChangesService {
  private readonly logger = new Logger(RecentChangesService.name);
  private readonly activeIds = new Set<string>();
  private readonly pendingIds = new Set<string>();

  constructor(
    private readonly dataSource: DataSource,
    private readonly queue: SyncQueue,
    private readonly reader: SourceReader,
    private readonly importer: StayImporter,
  ) {}

  /** Never rejects. The calls that arrive during a connection's import cause one more import. */
  async importRecentChanges(connectionId: string): Promise<void> {
    this.pendingIds.add(connectionId);
    if (this.activeIds.has(connectionId)) {
      return;
    }
    this.activeIds.add(connectionId);
    while (this.pendingIds.delete(connectionId)) {
      await this.runImport(connectionId).catch((error: unknown) =>
        this.logFailure(connectionId, error),
      );
    }
    this.activeIds.delete(connectionId);
  }

  private async runImport(connectionId: string): Promise<void> {
    const {manager} = this.dataSource;
    const [connection, properties] = await Promise.all([
      manager.findOneBy(Connection, {id: connectionId, status: 'ok'}),
      findListedProperties(manager, connectionId),
    ]);
    if (connection === null || properties.length < MIN_PROPERTY_COUNT) {
      return;
    }
    const stays = await this.reader.readRecentStays(connection, properties);
    if (stays.length > 0) {
      await this.storeStays(connection, stays);
    }
  }

  /** Discards `stays` if the complete sync has ended, or the credential changed, during their read. */
  private storeStays(
    connection: Connection,
    stays: SourceStay[],
  ): Promise<void> {
    const externalIds = new Set(stays.map(stay => stay.propertyExternalId));
    return this.dataSource.transaction(async manager => {
      const lockedConnection = await manager.findOne(Connection, {
        where: {
          id: connection.id,
          encryptedCredential: connection.encryptedCredential,
          servedRequestCount: LessThan(connection.syncRequestCount),
        },
        lock: UPDATE_LOCK,
      });
      if (lockedConnection === null) {
        return;
      }
      const properties = await lockProperties(manager, connection.id);
      const hasChanged = await this.importer.importStays(manager, {
        connection,
        properties: properties.filter(property =>
          externalIds.has(property.externalId),
        ),
        stays,
        isComplete: () => false,
      });
      if (hasChanged) {
        // A sync in progress skips the changed properties, so another must follow it.
        await this.queue.requestSyncUnlessLocked(manager, connection.id);
      }
    });
  }

  /** The complete sync records a provider's failure on the connection. */
  private logFailure(connectionId: string, error: unknown): void {
    if (error instanceof BookingSourceError) {
      this.logger.warn({connectionId, message: error.message});
    } else {
      this.logger.error({
        connectionId,
        error,
        message: 'Import of recent changes failed unexpectedly',
      });
    }
  }
}
