import type {SqlExecutor} from '../database/sql-executor';
import type {ResultTarget} from './result-target';
import type {RunResultsDto} from './run-results.dto';

const SKIP_SQL = `
  UPDATE run_device SET
    result = CASE WHEN result IN ('pending', 'withdrawn') THEN 'skipped' ELSE result END,
    finished_at = coalesce(finished_at, $3),
    clear_request_id = nullif(clear_request_id, $4)
  WHERE run_id = $1 AND device_id = $2`;

/** Also locks the TV's row, which serializes its duplicate uploads. */
const JOIN_RUN_SQL = `
  WITH new_run AS (
    INSERT INTO checkout_run (id, property_id, reservation_id, trigger, started_at)
    VALUES ($1, $3, $4, $5, $6)
    ON CONFLICT DO NOTHING
  )
  INSERT INTO run_device AS part (run_id, device_id, room_label, started_at, finished_at)
  VALUES ($1, $2, $7, $6, $8)
  ON CONFLICT (run_id, device_id) DO UPDATE SET
    finished_at = CASE part.result WHEN 'skipped' THEN $8 ELSE greatest(part.finished_at, $8) END,
    clear_request_id = nullif(part.clear_request_id, $9)`;

/** For each item the later report wins, and at the same instant the successful one. */
const SAVE_ITEMS_SQL = `
  WITH accounts AS (
    UPDATE run_device SET accounts_status = $8, accounts_error = $9, accounts_finished_at = $3
    WHERE run_id = $1 AND device_id = $2 AND $8::text IS NOT NULL
      AND (accounts_status IS NULL OR ($3, $8 = 'done') > (accounts_finished_at, accounts_status = 'done'))
  )
  INSERT INTO app_clear_result AS stored (run_id, device_id, finished_at, package_name, label, status, error)
  SELECT DISTINCT ON (package_name) $1::uuid, $2::uuid, $3::timestamptz, app.*
  FROM unnest($4::text[], $5::text[], $6::text[], $7::text[]) AS app (package_name, label, status, error)
  ORDER BY package_name, status = 'done'
  ON CONFLICT (run_id, device_id, package_name) DO UPDATE SET
    label = excluded.label, status = excluded.status, error = excluded.error, finished_at = excluded.finished_at
  WHERE (excluded.finished_at, excluded.status = 'done') > (stored.finished_at, stored.status = 'done')`;

const SETTLE_SQL = `
  WITH failed_app AS (
    SELECT count(*) AS total, count(*) FILTER (WHERE error IS DISTINCT FROM 'missingRights') AS unexpected
    FROM app_clear_result WHERE run_id = $1 AND device_id = $2 AND status <> 'done'
  ), settled AS (
    UPDATE run_device SET
      failed_app_count = total,
      result = CASE WHEN total > 0 OR accounts_status <> 'done' THEN 'partial' ELSE 'ready' END
    FROM failed_app
    WHERE run_id = $1 AND device_id = $2
    RETURNING unexpected > 0 OR (accounts_status <> 'done' AND accounts_error IS DISTINCT FROM 'missingRights') AS has_failure
  )
  SELECT has_failure IS TRUE AS "hasUnexpectedFailure" FROM settled`;

/** Answers a pending run or a clear request, and never replaces a result. */
export async function saveSkippedPass(
  manager: SqlExecutor,
  {runId, deviceId}: ResultTarget,
  results: RunResultsDto,
): Promise<void> {
  await manager.query(SKIP_SQL, [
    runId,
    deviceId,
    results.finishedAt,
    results.clearRequestId,
  ]);
}

/** Merges a pass into the TV's stored result. A failure is unexpected unless missing rights explain it. */
export async function saveClearedPass(
  manager: SqlExecutor,
  target: ResultTarget,
  results: RunResultsDto,
): Promise<{hasUnexpectedFailure: boolean}> {
  const {runId, deviceId, propertyId, stayId, roomLabel} = target;
  const {trigger, startedAt, finishedAt, clearRequestId, apps, accounts} =
    results;
  await manager.query(JOIN_RUN_SQL, [
    runId,
    deviceId,
    propertyId,
    stayId,
    trigger,
    startedAt,
    roomLabel,
    finishedAt,
    clearRequestId,
  ]);
  await manager.query(SAVE_ITEMS_SQL, [
    runId,
    deviceId,
    finishedAt,
    apps.map(app => app.packageName),
    apps.map(app => app.label),
    apps.map(app => app.status),
    apps.map(app => app.error),
    accounts?.status ?? null,
    accounts?.error ?? null,
  ]);
  const [settlement] = await manager.query<{hasUnexpectedFailure: boolean}[]>(
    SETTLE_SQL,
    [runId, deviceId],
  );
  return settlement;
}
