import type {SqlExecutor} from '../database/sql-executor';
import type {HeartbeatDto} from './device-report.dto';
import {ONLINE_WINDOW_MS} from './device.mapper';

/** The link decides whether a TV is `unlinked`, because a heartbeat can be older than the link. */
const HEARTBEAT_SQL = `
  WITH updated AS (
    UPDATE device SET
      last_seen_at = $2, app_version = $3, active_stay_id = $5, is_clear_required = $6,
      update_deferred = $7, missing_rights = $8,
      state = CASE WHEN device.property_id IS NULL OR $4 = 'unlinked' THEN device.state ELSE $4 END,
      upload_dropped_at = CASE WHEN $9 > 0 THEN $2 ELSE device.upload_dropped_at END,
      is_setup_alert_raised = device.is_setup_alert_raised AND cardinality($8::text[]) > 0
    FROM device previous
    WHERE device.id = $1 AND previous.id = $1
    RETURNING
      device.property_id AS "propertyId",
      device.guest_mode AND cardinality(device.missing_rights) > 0 AND NOT device.is_setup_alert_raised AS "isSetupAlertDue",
      previous.last_seen_at < $10 OR $9 > 0
        OR (device.state, device.app_version, device.missing_rights) <> (previous.state, previous.app_version, previous.missing_rights)
        AS "hasVisibleChange"
  )
  SELECT updated.*, host_id AS "hostId" FROM updated JOIN property ON property.id = "propertyId"`;

interface HeartbeatEffects {
  propertyId: string;
  hostId: string;
  isSetupAlertDue: boolean;
  hasVisibleChange: boolean;
}

/** Returns undefined for a TV that is not linked. */
export async function storeHeartbeat(
  manager: SqlExecutor,
  deviceId: string,
  heartbeat: HeartbeatDto,
  now: Date,
): Promise<HeartbeatEffects | undefined> {
  const [effects] = await manager.query<HeartbeatEffects[]>(HEARTBEAT_SQL, [
    deviceId,
    now,
    heartbeat.appVersion,
    heartbeat.state,
    heartbeat.activeStayId,
    heartbeat.isClearRequired,
    heartbeat.updateDeferred,
    heartbeat.missingRights,
    heartbeat.droppedUploadCount,
    new Date(now.getTime() - ONLINE_WINDOW_MS),
  ]);
  return effects;
}
