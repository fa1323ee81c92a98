import type {EntityManager} from 'typeorm';
import type {Property} from '../properties/property.entity';

/** The columns of a property that a sync reads. */
export type SyncedProperty = Pick<
  Property,
  | 'id'
  | 'externalId'
  | 'name'
  | 'groupName'
  | 'timeZone'
  | 'defaultCheckInTime'
  | 'defaultCheckoutTime'
  | 'hasHostSettings'
  | 'isMissingFromSource'
  | 'importVersion'
>;

const SELECT_PROPERTIES = `
  SELECT id, external_id AS "externalId", name, group_name AS "groupName", time_zone AS "timeZone",
    default_check_in_time AS "defaultCheckInTime", default_checkout_time AS "defaultCheckoutTime",
    has_host_settings AS "hasHostSettings", is_missing_from_source AS "isMissingFromSource",
    import_version AS "importVersion"
  FROM property WHERE connection_id = $1`;

export function findListedProperties(
  manager: EntityManager,
  connectionId: string,
): Promise<SyncedProperty[]> {
  return manager.query(`${SELECT_PROPERTIES} AND NOT is_missing_from_source`, [
    connectionId,
  ]);
}

/** The lock keeps a host's change of the time settings from interleaving with the comparison. */
export function lockProperties(
  manager: EntityManager,
  connectionId: string,
): Promise<SyncedProperty[]> {
  return manager.query(`${SELECT_PROPERTIES} ORDER BY id FOR NO KEY UPDATE`, [
    connectionId,
  ]);
}
