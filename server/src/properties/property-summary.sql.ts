import {ONLINE_WINDOW_MS} from '../devices/device.mapper';

/** A TV that is switched off overnight is no problem; after a day it shows the manual reminder. */
const OFFLINE_PROBLEM_HOURS = 24;

/** One row for each property of the host $1 at the instant $2, with the columns of PropertySummaryDto. */
export const PROPERTY_SUMMARY_SQL = `
  SELECT property.id, property.name, property.group_name AS "groupName",
    property.connection_id AS "connectionId", property.time_zone AS "timeZone",
    devices.total_count AS "deviceCount", devices.online_count AS "onlineDeviceCount",
    stays.next_checkout_at AS "nextCheckoutAt",
    CASE
      WHEN devices.total_count = 0 THEN 'noDevices'
      WHEN devices.is_checking_out THEN 'checkingOut'
      WHEN stays.is_occupied THEN 'occupied'
      WHEN devices.has_pending_result THEN 'checkingOut'
      ELSE 'ready'
    END AS status,
    array_remove(ARRAY[
      CASE WHEN devices.has_partial_result THEN 'partialCheckout' END,
      CASE WHEN devices.has_silent THEN 'deviceSilent' END,
      CASE WHEN devices.has_missing_rights THEN 'setupIncomplete' END,
      CASE WHEN devices.has_offline THEN 'deviceOffline' END,
      CASE WHEN connection.status <> 'ok' THEN 'connectionFailing' END,
      CASE WHEN property.time_zone IS NULL THEN 'timeZoneMissing' END,
      CASE WHEN property.is_missing_from_source THEN 'missingFromSource' END
    ], NULL) AS problems
  FROM property
  JOIN connection ON connection.id = property.connection_id
  CROSS JOIN LATERAL (
    SELECT (array_agg(checkout_at ORDER BY starts_at, arrival_at, id))[1] AS next_checkout_at,
      bool_or(starts_at <= $2) AS is_occupied
    FROM reservation
    WHERE property_id = property.id AND checkout_at > $2 AND starts_at < checkout_at
  ) stays
  CROSS JOIN LATERAL (
    SELECT count(*)::int AS total_count,
      count(*) FILTER (WHERE presence.is_online)::int AS online_count,
      bool_or(presence.is_online AND state = 'checkingOut') AS is_checking_out,
      bool_or(guest_mode AND cardinality(missing_rights) > 0) AS has_missing_rights,
      bool_or(guest_mode AND coalesce(last_seen_at, linked_at) < $2 - interval '${OFFLINE_PROBLEM_HOURS} hours') AS has_offline,
      bool_or(guest_mode AND 'partial' = (
        SELECT result FROM run_device JOIN checkout_run ON checkout_run.id = run_id
        WHERE device_id = device.id AND checkout_run.property_id = device.property_id AND result IN ('ready', 'partial')
        ORDER BY run_device.started_at DESC LIMIT 1
      )) AS has_partial_result,
      bool_or(guest_mode AND pending.run_count > 0) AS has_pending_result,
      bool_or(guest_mode AND pending.is_alerted) AS has_silent
    FROM device
    CROSS JOIN LATERAL (SELECT last_seen_at >= $2 - interval '${ONLINE_WINDOW_MS} milliseconds' AS is_online) presence
    CROSS JOIN LATERAL (
      SELECT count(*) AS run_count, bool_or(is_silence_alerted) AS is_alerted
      FROM run_device JOIN checkout_run ON checkout_run.id = run_id
      WHERE device_id = device.id AND checkout_run.property_id = device.property_id AND result = 'pending'
    ) pending
    WHERE device.property_id = property.id
  ) devices
  WHERE property.host_id = $1`;

/** Returns an expression for `expression` in lower case and without accents. */
function foldText(expression: string): string {
  return `lower(regexp_replace(normalize(${expression}, NFD), '[\\u0300-\\u036f]', '', 'g'))`;
}

/**
 * One page of summaries. $3: search words; $4: connection id or null; $5: the previous page's
 * last sort key or null; $6: row count.
 *
 * Properties with problems come first. Within each section the rooms of a hotel share their
 * earliest checkout as a sort key, which keeps them adjacent. The sort key is a text array, so
 * that one comparison applies the cursor.
 */
export const PROPERTY_PAGE_SQL = `
  WITH summary AS (${PROPERTY_SUMMARY_SQL}
    AND ($4::uuid IS NULL OR property.connection_id = $4)
    AND NOT EXISTS (
      SELECT FROM unnest($3::text[]) AS word
      WHERE strpos(${foldText(`concat_ws(' ', property.group_name, property.name)`)}, ${foldText('word')}) = 0
    )
  ), keyed AS (
    SELECT summary.*, ARRAY[
      section, min(checkout_key) OVER (PARTITION BY section, group_key), group_key,
      checkout_key, lpad(length(name)::text, 4, '0'), left(name, 100), id::text
    ] AS "sortKey"
    FROM summary CROSS JOIN LATERAL (
      SELECT CASE WHEN cardinality(problems) > 0 THEN '0' ELSE '1' END AS section,
        coalesce(to_char("nextCheckoutAt" AT TIME ZONE 'UTC', 'YYYYMMDDHH24MISS'), '99999999999999') AS checkout_key,
        ${foldText('left(coalesce("groupName", name), 100)')} || ' ' || CASE WHEN "groupName" IS NULL THEN id ELSE "connectionId" END AS group_key
    ) keys
  )
  SELECT * FROM keyed
  WHERE $5::text[] IS NULL OR "sortKey" COLLATE "C" > $5
  ORDER BY "sortKey" COLLATE "C" LIMIT $6`;

/** Totals for each time zone and each next checkout that is near enough to be today. */
export const PROPERTY_TOTALS_SQL = `
  SELECT "timeZone", CASE WHEN "nextCheckoutAt" < $2 + interval '26 hours' THEN "nextCheckoutAt" END AS "nearCheckoutAt",
    count(*)::int AS "propertyCount", sum("deviceCount")::int AS "deviceCount",
    sum("onlineDeviceCount")::int AS "onlineDeviceCount",
    count(*) FILTER (WHERE cardinality(problems) > 0)::int AS "problemCount"
  FROM (${PROPERTY_SUMMARY_SQL}) summary GROUP BY 1, 2`;
