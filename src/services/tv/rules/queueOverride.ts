import type {
  LocalOverride,
  StoredStay,
  StoredTvState,
} from '../../../stores/StoredTvState';

export interface GuestRequest {
  id: string;
  stay: StoredStay;
  source: LocalOverride['source'];
  /** Null unless `source` is `guestScheduled`. */
  checkoutAtMs: number | null;
}

/** The state with an override that applies on this TV and is queued for the server. */
export function queueOverride(
  {record, uploads}: StoredTvState,
  {id, stay, source, checkoutAtMs}: GuestRequest,
  nowMs: number,
): Pick<StoredTvState, 'record' | 'uploads'> {
  const previous = record.localOverrides.slice(-1)[0];
  // The server orders overrides by this time, so no two may share it.
  const requestedAtMs = Math.max(nowMs, (previous?.requestedAtMs ?? 0) + 1);
  const replacedIds = listReplacedUploadIds(
    record.localOverrides.filter(({stayId}) => stayId === stay.id),
    source,
  );
  const localOverrides = [
    // The server may have a replaced override already, so it stays until the new one is settled.
    ...record.localOverrides.map(override =>
      replacedIds.includes(override.uploadId)
        ? {...override, uploadId: id}
        : override,
    ),
    {
      uploadId: id,
      stayId: stay.id,
      source,
      requestedAtMs,
      checkoutAtMs: checkoutAtMs ?? requestedAtMs,
      previousCheckoutAtMs: stay.checkoutAtMs,
      previousDepartureAtMs: stay.departureAtMs,
    },
  ];
  const body = {
    id,
    stayId: stay.id,
    source,
    requestedAt: new Date(requestedAtMs).toISOString(),
    checkoutAt:
      checkoutAtMs === null ? null : new Date(checkoutAtMs).toISOString(),
  };
  return {
    record: {...record, localOverrides},
    uploads: [
      ...uploads.filter(upload => !replacedIds.includes(upload.id)),
      {id, type: 'override', body},
    ],
  };
}

/** A replaced override is not sent: arriving late, it would sign out the property's other TVs. */
function listReplacedUploadIds(
  overrides: LocalOverride[],
  source: LocalOverride['source'],
): string[] {
  if (source === 'guestResumed') {
    return overrides.map(({uploadId}) => uploadId);
  }
  const previous = overrides.slice(-1)[0];
  return source === 'guestScheduled' && previous?.source === source
    ? [previous.uploadId]
    : [];
}
