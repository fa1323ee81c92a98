import type {Schedule} from '../../../api/generated';
import type {
  StoredSchedule,
  StoredTvState,
} from '../../../stores/StoredTvState';
import {removeName} from './activeStay';
import {removeDepartedNames} from './recordResults';
import {getTimeline} from './timeline';

/**
 * The state with the server's `reply` as its schedule.
 *
 * A reply can be older than an acknowledgement that arrived before it. A local
 * change is therefore kept unless its upload had left the queue already in
 * `stateAtRequest`, which is the state when the schedule was requested.
 */
export function applySchedule(
  state: StoredTvState,
  stateAtRequest: StoredTvState,
  reply: Schedule,
): Pick<StoredTvState, 'schedule' | 'record'> {
  const schedule = convertSchedule(reply);
  const {activeStay, localOverrides, localGuestMode, answeredIds} =
    state.record;
  const settledUploadIds = listSettledUploadIds(stateAtRequest);
  const isUnsettled = ({uploadId}: {uploadId: string}): boolean =>
    !settledUploadIds.includes(uploadId);
  const listedStay = schedule.stays.find(
    ({id}) => id === activeStay?.lastKnown.id,
  );
  const listedIds = [
    ...schedule.stays.map(stay => stay.runId),
    ...schedule.clearRequests.map(request => request.id),
  ];

  const record = {
    ...state.record,
    activeStay:
      activeStay && listedStay
        ? {...activeStay, lastKnown: removeName(listedStay)}
        : activeStay,
    localOverrides: localOverrides.filter(isUnsettled),
    localGuestMode:
      localGuestMode && isUnsettled(localGuestMode) ? localGuestMode : null,
    answeredIds: answeredIds.filter(id => listedIds.includes(id)),
  };
  const timeline = getTimeline(schedule, record, schedule.serverTimeMs);
  return {
    schedule: removeDepartedNames(schedule, timeline, schedule.serverTimeMs),
    record,
  };
}

function listSettledUploadIds({record, uploads}: StoredTvState): string[] {
  const {localOverrides, localGuestMode} = record;
  return [...localOverrides, ...(localGuestMode ? [localGuestMode] : [])]
    .map(change => change.uploadId)
    .filter(uploadId => !uploads.some(({id}) => id === uploadId));
}

/** Names each field, because the reply also holds the PIN hash, which belongs in secure storage. */
function convertSchedule(reply: Schedule): StoredSchedule {
  return {
    serverTimeMs: Date.parse(reply.serverTime),
    guestMode: reply.guestMode,
    roomLabel: reply.roomLabel,
    property: reply.property,
    activation: reply.activation,
    stays: reply.stays.map(stay => ({
      id: stay.id,
      guestFirstName: stay.guestFirstName,
      arrivalAtMs: Date.parse(stay.arrivalAt),
      departureAtMs: Date.parse(stay.departureAt),
      checkoutAtMs: Date.parse(stay.checkoutAt),
      runId: stay.runId,
      trigger: stay.trigger,
      isReported: stay.isReported,
    })),
    clearRequests: reply.clearRequests.map(request => ({
      id: request.id,
      runId: request.runId,
      kind: request.kind,
      requestedAtMs: Date.parse(request.requestedAt),
    })),
  };
}
