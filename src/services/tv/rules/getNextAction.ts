import type {
  ActiveStay,
  DeviceRecord,
  RunReference,
  StoredActivation,
  StoredClearRequest,
  StoredSchedule,
  StoredStay,
} from '../../../stores/StoredTvState';
import {MINUTE_MS} from '../../../utils/timeUnits';
import {createActiveStay, getClearTimeMs} from './activeStay';
import {getTimeline, type Timeline} from './timeline';

export const NOTICE_LEAD_MS = 15 * MINUTE_MS;

export interface PassAction {
  type: 'runPass';
  scope: 'everything' | 'failedItems';
  /** `beforeStay` is the pass or retry that a stay waits for. */
  reason: 'checkout' | 'hostRequest' | 'beforeStay';
  dueAtMs: number;
  /** The runs that get the result. Without any, the TV creates a run id (rule 13). */
  runs: RunReference[];
}

export type NextAction =
  | PassAction
  | {type: 'applyActivation'; activation: StoredActivation}
  | {type: 'skipRun'; run: RunReference}
  | {type: 'startStay'; activeStay: ActiveStay}
  | {type: 'showNotice'; checkoutAtMs: number};

/** Rule 11: the one decision about what is due, or null when nothing is. */
export function getNextAction(
  schedule: StoredSchedule | null,
  record: DeviceRecord,
  nowMs: number,
): NextAction | null {
  const timeline = getTimeline(schedule, record, nowMs);
  const {isManaged, activation} = timeline;
  if (schedule === null || !isManaged) {
    return null;
  }
  if (activation !== null && activation.id !== record.appliedActivationId) {
    return {type: 'applyActivation', activation};
  }

  const isOpen = (id: string): boolean => !record.answeredIds.includes(id);
  const requests = schedule.clearRequests.filter(({id}) => isOpen(id));
  const unreportedStays = timeline.stays.filter(
    stay =>
      stay.checkoutAtMs <= nowMs && !stay.isReported && isOpen(stay.runId),
  );

  const checkout = findCheckout(record, timeline, unreportedStays, nowMs);
  if (checkout !== null) {
    // Several missed checkouts and requests make one pass (rule 12).
    const passRequests = requests.filter(({kind}) => kind === 'fullPass');
    const runs = [...checkout.runs, ...passRequests.map(referToRequest)];
    return {...checkout, runs};
  }
  if (requests.length > 0) {
    return answerRequest(requests[0], record, timeline, nowMs);
  }
  if (unreportedStays.length > 0) {
    return {type: 'skipRun', run: referToStay(unreportedStays[0])};
  }
  return record.activeStay === null
    ? findStayStart(record, timeline, nowMs)
    : findNotice(record.activeStay, timeline, nowMs);
}

function findCheckout(
  record: DeviceRecord,
  timeline: Timeline,
  unreportedStays: StoredStay[],
  nowMs: number,
): PassAction | null {
  const missedRuns = unreportedStays.map(referToStay);
  if (record.activeStay === null || timeline.activeStay === null) {
    // The guest of a stay that this TV never started may still have used it.
    return record.isClearRequired && unreportedStays.length > 0
      ? createFullPass('checkout', unreportedStays[0].checkoutAtMs, missedRuns)
      : null;
  }
  const clearTimeMs = getClearTimeMs(record.activeStay, timeline, nowMs);
  if (clearTimeMs > nowMs) {
    return null;
  }
  const ownRun = referToStay(timeline.activeStay);
  if (!record.activeStay.isBooked) {
    return createFullPass('checkout', clearTimeMs, [{...ownRun, stayId: null}]);
  }
  // The run of a stay that only lost the room is not due yet.
  const hasEnded = timeline.activeStay.checkoutAtMs <= nowMs;
  const runs = hasEnded ? [ownRun] : missedRuns;
  return createFullPass('checkout', clearTimeMs, runs);
}

/** Rules 8, 12 and 16. A late request never clears what a later stay has signed in to. */
function answerRequest(
  request: StoredClearRequest,
  {activeStay, failedItems}: DeviceRecord,
  timeline: Timeline,
  nowMs: number,
): NextAction {
  const run = referToRequest(request);
  const hasLaterStayBegun =
    activeStay !== null &&
    (activeStay.startedAtMs > request.requestedAtMs ||
      (activeStay.isBooked &&
        (timeline.activeStay?.arrivalAtMs ?? nowMs) <= nowMs));
  if (request.kind === 'fullPass' && !hasLaterStayBegun) {
    return createFullPass('hostRequest', request.requestedAtMs, [run]);
  }
  if (failedItems === null) {
    return {type: 'skipRun', run};
  }
  const otherRuns = failedItems.runs.filter(({runId}) => runId !== run.runId);
  return {
    type: 'runPass',
    scope: 'failedItems',
    reason: 'hostRequest',
    dueAtMs: request.requestedAtMs,
    runs: [run, ...otherRuns],
  };
}

function findStayStart(
  {requestedStay, isClearRequired, failedItems}: DeviceRecord,
  {stayInProgress}: Timeline,
  nowMs: number,
): NextAction | null {
  const activeStay = stayInProgress
    ? createActiveStay(stayInProgress, nowMs)
    : requestedStay;
  if (activeStay === null) {
    return null;
  }
  const dueAtMs = stayInProgress?.arrivalAtMs ?? nowMs;
  if (isClearRequired) {
    return createFullPass('beforeStay', dueAtMs, []);
  }
  if (failedItems?.needsRetryBeforeStay) {
    const retry = createFullPass('beforeStay', dueAtMs, failedItems.runs);
    return {...retry, scope: 'failedItems'};
  }
  return {type: 'startStay', activeStay};
}

function findNotice(
  activeStay: ActiveStay,
  timeline: Timeline,
  nowMs: number,
): NextAction | null {
  const checkoutAtMs = getClearTimeMs(activeStay, timeline, nowMs);
  return nowMs >= checkoutAtMs - NOTICE_LEAD_MS &&
    activeStay.announcedCheckoutAtMs !== checkoutAtMs
    ? {type: 'showNotice', checkoutAtMs}
    : null;
}

function createFullPass(
  reason: PassAction['reason'],
  dueAtMs: number,
  runs: RunReference[],
): PassAction {
  return {type: 'runPass', scope: 'everything', reason, dueAtMs, runs};
}

function referToStay({id, runId, trigger}: StoredStay): RunReference {
  return {runId, stayId: id, clearRequestId: null, trigger};
}

function referToRequest({id, runId}: StoredClearRequest): RunReference {
  return {runId, stayId: null, clearRequestId: id, trigger: 'host'};
}
