import {Injectable} from '@nestjs/common';
import type {EntityManager} from 'typeorm';
import type {SourceStay} from '../booking-sources/booking-source.types';
import {Clock} from '../clock/clock';
import {groupBy} from '../common/group-by';
import {DAY_MS} from '../common/time-units';
import type {Connection} from '../connections/connection.entity';
import {ReservationWriter} from '../reservations/reservation-writer.service';
import {Reservation} from '../reservations/reservation.entity';
import {planStayChanges} from './plan-stay-changes';
import type {SyncedProperty} from './synced-properties';

/** For this long after its departure, a late extension resumes a stay instead of creating one. */
const ENDED_STAY_LOOKBACK_MS = 2 * DAY_MS;

interface StayImport {
  /** The connection as it was before `stays` were read. */
  connection: Connection;
  /** The properties to compare, locked by the caller. */
  properties: SyncedProperty[];
  stays: SourceStay[];
  /** Whether a stay of `property` that is not in `stays` is missing from the source. */
  isComplete(property: SyncedProperty): boolean;
}

/** Writes the difference between a source's stays and the stored ones, in a fixed number of queries. */
@Injectable()
export class StayImporter {
  constructor(
    private readonly clock: Clock,
    private readonly writer: ReservationWriter,
  ) {}

  /** Returns whether a stay changed. The transaction of `manager` must have locked or created the connection. */
  async importStays(
    manager: EntityManager,
    {connection, properties, stays, isComplete}: StayImport,
  ): Promise<boolean> {
    // Where a concurrent import has written since the read began, `stays` may be the older data.
    const currentProperties = properties.filter(
      property => property.importVersion <= connection.importVersion,
    );
    const now = this.clock.getNow();
    const storedStays = groupBy(
      await loadImportedStays(manager, currentProperties, now),
      stay => stay.propertyId,
    );
    const sourceStays = groupBy(stays, stay => stay.propertyExternalId);
    const changedStays = currentProperties.flatMap(property =>
      planStayChanges({
        property,
        storedStays: storedStays.get(property.id) ?? [],
        sourceStays: sourceStays.get(property.externalId) ?? [],
        isFeed: connection.kind === 'calendarFeed',
        isComplete: isComplete(property),
        now,
      }),
    );
    if (changedStays.length > 0) {
      await this.writer.saveReservations(manager, changedStays);
      await incrementImportVersion(
        manager,
        connection.id,
        changedStays.map(stay => stay.propertyId),
      );
    }
    return changedStays.length > 0;
  }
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

async function incrementImportVersion(
  manager: EntityManager,
  connectionId: string,
  changedPropertyIds: string[],
): Promise<void> {
  await manager.query(
    `WITH incremented AS (
       UPDATE connection SET import_version = import_version + 1 WHERE id = $1 RETURNING import_version)
     UPDATE property SET import_version = incremented.import_version FROM incremented WHERE id = ANY ($2)`,
    [connectionId, changedPropertyIds],
  );
}
