import type {EntityManager} from 'typeorm';
import {DAY_MS, MINUTE_MS} from '../common/time-units';
import type {DeviceDto, DeviceLastRunDto} from './device.dto';
import {Device} from './device.entity';

/** Three heartbeat intervals. */
export const ONLINE_WINDOW_MS = 3 * MINUTE_MS;
const DROPPED_UPLOAD_WINDOW_MS = 7 * DAY_MS;

/** A skipped or withdrawn run changed nothing on the TV, and a run of its former property is not this host's. */
const LAST_RUNS_SQL = `
  SELECT device.id AS "deviceId", last_run.*
  FROM device
  CROSS JOIN LATERAL (
    SELECT part.run_id AS "runId", part.result, coalesce(part.finished_at, part.started_at) AS at
    FROM run_device part
    JOIN checkout_run run ON run.id = part.run_id AND run.property_id = device.property_id
    WHERE part.device_id = device.id AND part.result NOT IN ('skipped', 'withdrawn')
    ORDER BY part.started_at DESC
    LIMIT 1
  ) last_run
  WHERE device.id = ANY($1)`;

function isWithin(instant: Date | null, windowMs: number, now: Date): boolean {
  return instant !== null && now.getTime() - instant.getTime() <= windowMs;
}

export async function loadDeviceDtos(
  manager: EntityManager,
  devices: Device[],
  now: Date,
): Promise<DeviceDto[]> {
  const rows = await manager.query<(DeviceLastRunDto & {deviceId: string})[]>(
    LAST_RUNS_SQL,
    [devices.map(device => device.id)],
  );
  const lastRuns = new Map(
    rows.map(({deviceId, ...lastRun}) => [deviceId, lastRun]),
  );
  return devices.map(device => ({
    id: device.id,
    propertyId: device.propertyId,
    model: device.model,
    roomLabel: device.roomLabel,
    guestMode: device.guestMode,
    state: device.state,
    isOnline: isWithin(device.lastSeenAt, ONLINE_WINDOW_MS, now),
    lastSeenAt: device.lastSeenAt,
    appVersion: device.appVersion,
    missingRights: device.missingRights,
    hasDroppedUploads: isWithin(
      device.uploadDroppedAt,
      DROPPED_UPLOAD_WINDOW_MS,
      now,
    ),
    lastRun: lastRuns.get(device.id) ?? null,
  }));
}

export async function loadDeviceDto(
  manager: EntityManager,
  deviceId: string,
  now: Date,
): Promise<DeviceDto> {
  const [dto] = await loadDeviceDtos(
    manager,
    [await manager.findOneByOrFail(Device, {id: deviceId})],
    now,
  );
  return dto;
}
