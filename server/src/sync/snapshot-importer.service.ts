import {Injectable} from '@nestjs/common';
import type {EntityManager} from 'typeorm';
import type {SourceSnapshot} from '../booking-sources/booking-source.types';
import {Clock} from '../clock/clock';
import {groupBy} from '../common/group-by';
import type {Connection} from '../connections/connection.entity';
import {EventPublisher} from '../events/event-publisher';
import {ReservationWriter} from '../reservations/reservation-writer.service';
import {Reservation} from '../reservations/reservation.entity';
import {
  planPropertyChanges,
  type SyncedProperty,
} from './plan-property-changes';
import {planStayChanges} from './plan-stay-changes';

/** For this long after its departure, a late extension resumes a stay instead of creating one. */
const ENDED_STAY_LOOKBACK_MS = 2 * 24 * 60 * 60_000;

/** Writes the difference between a snapshot and the stored rows, in a fixed number of queries. */
@Injectable()
export class SnapshotImporter {
  constructor(
    private readonly clock: Clock,
    private readonly events: EventPublisher,
    private readonly writer: ReservationWriter,
  ) {}

  /** `manager` must be in a transaction that has locked or created `connection`. */
  async importSnapshot(
    manager: EntityManager,
    connection: Connection,
    snapshot: SourceSnapshot,
  ): Promise<void> {
    const isFeed = connection.kind === 'calendarFeed';
    const {properties, changedProperties} = planPropertyChanges(
      await lockProperties(manager, connection.id),
      snapshot,
      isFeed,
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

    const now = this.clock.getNow();
    const storedStays = groupBy(
      await loadImportedStays(manager, properties, now),
      stay => stay.propertyId,
    );
    const sourceStays = groupBy(
      snapshot.stays,
      stay => stay.propertyExternalId,
    );
    const listedIds = new Set(
      snapshot.properties.map(property => property.externalId),
    );
    const hasUnidentifiedStay = snapshot.skippedRecords.some(
      record => record.recordType === 'stay' && record.recordId === null,
    );

    const changedStays = properties.flatMap(property =>
      planStayChanges({
        property,
        storedStays: storedStays.get(property.id) ?? [],
        sourceStays: sourceStays.get(property.externalId) ?? [],
        isFeed,
        isComplete:
          !hasUnidentifiedStay &&
          (listedIds.has(property.externalId) || property.isMissingFromSource),
        now,
      }),
    );
    if (changedStays.length > 0) {
      await this.writer.saveReservations(manager, changedStays);
    }
  }
}

/** The lock keeps a host's change of the time settings from interleaving with the comparison. */
function lockProperties(
  manager: EntityManager,
  connectionId: string,
): Promise<SyncedProperty[]> {
  return manager.query<SyncedProperty[]>(
    `SELECT id, external_id AS "externalId", name, group_name AS "groupName", time_zone AS "timeZone",
       default_check_in_time AS "defaultCheckInTime", default_checkout_time AS "defaultCheckoutTime",
       has_host_settings AS "hasHostSettings", is_missing_from_source AS "isMissingFromSource"
     FROM property WHERE connection_id = $1 ORDER BY id FOR NO KEY UPDATE`,
    [connectionId],
  );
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

function loadImportedStays(
  manager: EntityManager,
  properties: SyncedProperty[],
  now: Date,
): Promise<Reservation[]> {
  return manager
    .createQueryBuilder(Reservation, 'reservation')
    .where('property_id = ANY (:propertyIds)', {
      propertyIds: properties.map(property => property.id),
    })
    .andWhere('external_id IS NOT NULL')
    .andWhere('COALESCE(late_checkout_at, departure_at) > :cutoff', {
      cutoff: new Date(now.getTime() - ENDED_STAY_LOOKBACK_MS),
    })
    .getMany();
}
