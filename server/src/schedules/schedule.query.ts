import type {SqlExecutor} from '../database/sql-executor';
import type {ClearRequestKind, DeviceRunResult} from '../checkouts/run-results';
import type {Device} from '../devices/device.entity';
import type {Property} from '../properties/property.entity';
import type {BookedTimes} from '../reservations/effective-checkout';
import type {Reservation} from '../reservations/reservation.entity';
import type {StayTimes} from '../reservations/stay-timeline';
import type {SchedulePropertyDto} from './schedule.dto';

// Every TV polls these two statements, so they bypass the query builder and entity hydration.

const HORIZON_MS = 30 * 24 * 60 * 60 * 1000;

const DEVICE_SQL = `
  SELECT guest_mode AS "guestMode", room_label AS "roomLabel", admin_pin_hash AS "adminPinHash",
    activation_id AS "activationId", activation_stay_id AS "activationStayId", active_stay_id AS "activeStayId",
    (SELECT json_build_object(
        'id', id, 'name', name, 'groupName', group_name, 'timeZone', time_zone, 'language', language,
        'clockFormat', clock_format, 'photoId', photo_id, 'wifiSsid', wifi_ssid,
        'encryptedWifiPassword', encrypted_wifi_password, 'hostNote', host_note,
        'hiddenPackageNames', hidden_package_names)
      FROM property WHERE id = device.property_id) AS property,
    (SELECT coalesce(json_agg(json_build_object(
        'runId', run_id, 'clearRequestId', clear_request_id, 'clearRequestKind', clear_request_kind,
        'clearRequestedAt', clear_requested_at) ORDER BY clear_requested_at), '[]')
      FROM run_device
      WHERE device_id = device.id AND (result = 'pending' OR clear_request_id IS NOT NULL)) AS "openRuns"
  FROM device WHERE id = $1`;

/** A stay that was signed out early remains until its booking ends, for "I'm still staying". */
const STAYS_SQL = `
  SELECT id, guest_first_name AS "guestFirstName", arrival_at AS "arrivalAt", starts_at AS "startsAt",
    departure_at AS "departureAt", late_checkout_at AS "lateCheckoutAt", ended_at AS "endedAt",
    checkout_at AS "checkoutAt", checkout_trigger AS "checkoutTrigger", run_id AS "runId",
    is_checkout_processed AS "isCheckoutProcessed",
    (SELECT result FROM run_device WHERE run_id = reservation.run_id AND device_id = $1) AS "deviceResult"
  FROM reservation
  WHERE property_id = $2 AND (
    id = $3 OR run_id = ANY($4) OR (
      checkout_at > $6 AND arrival_at <= $7
      AND (NOT is_checkout_processed OR least(ended_at, coalesce(late_checkout_at, departure_at)) > $5)
    )
  )`;

export type PropertyRow = Omit<SchedulePropertyDto, 'wifi'> &
  Pick<Property, 'wifiSsid' | 'encryptedWifiPassword'>;

/** A run that awaits this TV's result, or its answer to a clear request. */
type OpenRun = {runId: string} & (
  | {clearRequestId: null}
  | {
      clearRequestId: string;
      clearRequestKind: ClearRequestKind;
      clearRequestedAt: string;
    }
);

export interface DeviceRow extends Pick<
  Device,
  | 'guestMode'
  | 'roomLabel'
  | 'adminPinHash'
  | 'activationId'
  | 'activationStayId'
  | 'activeStayId'
> {
  property: PropertyRow | null;
  openRuns: OpenRun[];
}

export interface StayRow
  extends
    StayTimes,
    BookedTimes,
    Pick<
      Reservation,
      'guestFirstName' | 'checkoutTrigger' | 'runId' | 'isCheckoutProcessed'
    > {
  deviceResult: DeviceRunResult | null;
}

interface StayFilter {
  deviceId: string;
  propertyId: string;
  activeStayId: string | null;
  openRunIds: string[];
  now: Date;
}

export async function loadDeviceRow(
  manager: SqlExecutor,
  deviceId: string,
): Promise<DeviceRow> {
  const [row] = await manager.query<DeviceRow[]>(DEVICE_SQL, [deviceId]);
  return row;
}

export function loadStayRows(
  manager: SqlExecutor,
  {deviceId, propertyId, activeStayId, openRunIds, now}: StayFilter,
): Promise<StayRow[]> {
  const earliestCheckout = new Date(now.getTime() - HORIZON_MS);
  const latestArrival = new Date(now.getTime() + HORIZON_MS);
  return manager.query(STAYS_SQL, [
    deviceId,
    propertyId,
    activeStayId,
    openRunIds,
    now,
    earliestCheckout,
    latestArrival,
  ]);
}
