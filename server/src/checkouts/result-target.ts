import type {SqlExecutor} from '../database/sql-executor';
import {createNotFoundException} from '../common/api-exception';
import type {RunResultsDto} from './run-results.dto';

/** A TV's clock can lead the server's by the round trip of a request, which times out after this. */
const MAX_CLOCK_LEAD_MS = 10_000;

/** A stay is found by its run id first, so that no TV can take the id of another property's run. */
const CONTEXT_SQL = `
  SELECT device.property_id AS "devicePropertyId", device.room_label AS "roomLabel",
    property.id AS "propertyId", property.host_id AS "hostId",
    EXISTS (SELECT FROM run_device WHERE run_id = $2 AND device_id = $1) AS "isParticipant",
    stay.id AS "stayId", stay.run_id AS "currentRunId", stay.checkout_at AS "checkoutAt",
    NOT stay.is_checkout_processed AS "isCheckoutOpen"
  FROM device
  LEFT JOIN checkout_run run ON run.id = $2
  LEFT JOIN reservation stay ON stay.id = coalesce((SELECT id FROM reservation WHERE run_id = $2), $3)
  JOIN property ON property.id = coalesce(run.property_id, stay.property_id, device.property_id)
  WHERE device.id = $1 AND (stay.id IS NULL OR stay.property_id = property.id)`;

type ContextRow = {
  devicePropertyId: string | null;
  roomLabel: string | null;
  propertyId: string;
  hostId: string;
  isParticipant: boolean;
} & (
  | {stayId: null}
  | {
      stayId: string;
      currentRunId: string;
      checkoutAt: Date;
      isCheckoutOpen: boolean;
    }
);

/** Where a TV's upload is stored. */
export interface ResultTarget {
  runId: string;
  deviceId: string;
  roomLabel: string | null;
  propertyId: string;
  hostId: string;
  stayId: string | null;
  /** The stay's checkout has not been processed, so its run may not exist yet. */
  isCheckoutOpen: boolean;
  /** `runId` belongs to a checkout that is still ahead, for which this result must not count. */
  isEarly: boolean;
}

/** Throws 404 unless the run is of the TV's property, or the TV took part in it before it was unlinked. */
export async function findResultTarget(
  manager: SqlExecutor,
  deviceId: string,
  runId: string,
  results: RunResultsDto,
  now: Date,
): Promise<ResultTarget> {
  const [row] = await manager.query<ContextRow[]>(CONTEXT_SQL, [
    deviceId,
    runId,
    results.stayId,
  ]);
  const isOwnProperty =
    row !== undefined && row.devicePropertyId === row.propertyId;
  if (!isOwnProperty && !row?.isParticipant) {
    throw createNotFoundException('Run');
  }

  const {roomLabel, propertyId, hostId, stayId} = row;
  const target = {
    runId,
    deviceId,
    roomLabel,
    propertyId,
    hostId,
    stayId,
    isCheckoutOpen: false,
    isEarly: false,
  };
  if (row.stayId === null || !isOwnProperty) {
    return target;
  }
  // A skipped pass is stored only in a run that has started, so it has no tolerance.
  const toleranceMs = results.outcome === 'skipped' ? 0 : MAX_CLOCK_LEAD_MS;
  if (row.checkoutAt.getTime() > now.getTime() + toleranceMs) {
    return {...target, isEarly: runId === row.currentRunId};
  }
  // Rule 13: a pass that began after the current checkout is that checkout's, whichever id the TV knew.
  const isCurrentCheckout =
    results.clearRequestId === null && results.startedAt >= row.checkoutAt;
  return {
    ...target,
    runId: isCurrentCheckout ? row.currentRunId : runId,
    isCheckoutOpen: row.isCheckoutOpen,
  };
}
