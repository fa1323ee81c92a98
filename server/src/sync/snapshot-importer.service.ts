import {Injectable} from '@nestjs/common';
import type {EntityManager} from 'typeorm';
import type {SourceSnapshot} from '../booking-sources/booking-source.types';
import type {Connection} from '../connections/connection.entity';
import {EventPublisher} from '../events/event-publisher';
import {planPropertyChanges} from './plan-property-changes';
import {StayImporter} from './stay-importer.service';
import {lockProperties, type SyncedProperty} from './synced-properties';

/** Writes the difference between a snapshot and the stored rows, in a fixed number of queries. */
@Injectable()
export class SnapshotImporter {
  constructor(
    private readonly events: EventPublisher,
    private readonly stayImporter: StayImporter,
  ) {}

  /**
   * `connection` is the row as it was before `snapshot` was read. `manager` must be in a
   * transaction that has locked or created it.
   */
  async importSnapshot(
    manager: EntityManager,
    connection: Connection,
    snapshot: SourceSnapshot,
  ): Promise<void> {
    const {properties, changedProperties} = planPropertyChanges(
      await lockProperties(manager, connection.id),
      snapshot,
      connection.kind === 'calendarFeed',
    );
    if (changedProperties.length > 0) {
      await upsertProperties(manager, connection, changedProperties);
      await this.events.publishToPropertyDevices(
        manager,
        changedProperties.map(property => property.id),
      );
      await this.events.publishToHost(manager, connection.hostId, 'properties');
      await this.events.publishToHost(
        manager,
        connection.hostId,
        'connections',
      );
    }

    const listedIds = new Set(
      snapshot.properties.map(property => property.externalId),
    );
    const hasUnidentifiedStay = snapshot.skippedRecords.some(
      record => record.recordType === 'stay' && record.recordId === null,
    );
    await this.stayImporter.importStays(manager, {
      connection,
      properties,
      stays: snapshot.stays,
      isComplete: property =>
        !hasUnidentifiedStay &&
        (listedIds.has(property.externalId) || property.isMissingFromSource),
    });
  }
}

async function upsertProperties(
  manager: EntityManager,
  connection: Connection,
  properties: SyncedProperty[],
): Promise<void> {
  await manager.query(
    `INSERT INTO property (host_id, connection_id, id, external_id, name, group_name, time_zone,
       default_check_in_time, default_checkout_time, is_missing_from_source)
     SELECT $1, $2, source.* FROM json_to_recordset($3) AS source (
       id uuid, "externalId" text, name text, "groupName" text, "timeZone" text,
       "defaultCheckInTime" text, "defaultCheckoutTime" text, "isMissingFromSource" boolean)
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, group_name = excluded.group_name,
       time_zone = excluded.time_zone, default_check_in_time = excluded.default_check_in_time,
       default_checkout_time = excluded.default_checkout_time,
       is_missing_from_source = excluded.is_missing_from_source`,
    [connection.hostId, connection.id, JSON.stringify(properties)],
  );
}
