import type {RunResults} from '../../../api/generated';
import type {
  FailedItems,
  RunReference,
  StoredSchedule,
  StoredTvState,
} from '../../../stores/StoredTvState';
import type {PassProgress} from '../../../stores/TvStatusStore';
import {removeName} from './activeStay';
import type {PassAction} from './getNextAction';
import {getTimeline, hasDuration, type Timeline} from './timeline';

export interface PassResult extends Pick<PassProgress, 'apps' | 'accounts'> {
  startedAtMs: number;
  finishedAtMs: number;
  remainingAccounts: FailedItems['accounts'];
}

/** The state after a pass: the stay has ended, failures are noted, and the results are queued. */
export function recordPass(
  state: StoredTvState,
  action: PassAction,
  result: PassResult,
  nowMs: number,
  createUuid: () => string,
): StoredTvState {
  const isFullPass = action.scope === 'everything';
  const runs =
    action.runs.length > 0 ? action.runs : [createOwnRun(createUuid())];
  const answered = queueResults(
    state,
    runs,
    describePass(result),
    nowMs,
    createUuid,
  );
  const doneCount = result.apps.filter(app => app.status === 'done').length;
  const {lastPass, guestLanguage, failedItems} = state.record;
  const needsRetryBeforeStay =
    action.reason !== 'beforeStay' &&
    (isFullPass || Boolean(failedItems?.needsRetryBeforeStay));
  return {
    ...answered,
    record: {
      ...answered.record,
      ...(isFullPass && {activeStay: null, isClearRequired: false}),
      guestLanguage: action.reason === 'checkout' ? null : guestLanguage,
      failedItems: listFailedItems(result, runs, needsRetryBeforeStay),
      lastPass: {
        finishedAtMs: result.finishedAtMs,
        clearedAppCount:
          doneCount + (isFullPass ? 0 : (lastPass?.clearedAppCount ?? 0)),
      },
    },
  };
}

/** The state after telling the server that this TV has nothing to clear for `run`. */
export function recordSkippedRun(
  state: StoredTvState,
  run: RunReference,
  nowMs: number,
  createUuid: () => string,
): StoredTvState {
  const now = new Date(nowMs).toISOString();
  const outcome: Outcome = {
    outcome: 'skipped',
    startedAt: now,
    finishedAt: now,
    apps: [],
    accounts: null,
  };
  return queueResults(state, [run], outcome, nowMs, createUuid);
}

/** Rule 18. */
export function removeDepartedNames(
  schedule: StoredSchedule,
  timeline: Timeline,
  nowMs: number,
): StoredSchedule {
  const departedIds = timeline.stays
    .filter(stay => stay.checkoutAtMs <= nowMs)
    .map(stay => stay.id);
  const stays = schedule.stays.map(stay =>
    departedIds.includes(stay.id) ? removeName(stay) : stay,
  );
  return {...schedule, stays};
}

type Outcome = Omit<RunResults, keyof RunReference>;

function queueResults(
  state: StoredTvState,
  runs: RunReference[],
  outcome: Outcome,
  nowMs: number,
  createUuid: () => string,
): StoredTvState {
  const {schedule, record} = state;
  const timeline = getTimeline(schedule, record, nowMs);
  const lastStay = timeline.stays
    .filter(stay => hasDuration(stay) && stay.checkoutAtMs <= nowMs)
    .pop();
  const answeredIds = runs.map(run => run.clearRequestId ?? run.runId);
  return {
    ...state,
    schedule: schedule && removeDepartedNames(schedule, timeline, nowMs),
    record: {
      ...record,
      answeredIds: [...new Set([...record.answeredIds, ...answeredIds])],
      lastStay: lastStay
        ? {id: lastStay.id, checkoutAtMs: lastStay.checkoutAtMs}
        : record.lastStay,
    },
    uploads: [
      ...state.uploads,
      ...runs.map(({runId, ...reference}) => ({
        id: createUuid(),
        type: 'results' as const,
        runId,
        body: {...reference, ...outcome},
      })),
    ],
  };
}

function createOwnRun(runId: string): RunReference {
  return {runId, stayId: null, clearRequestId: null, trigger: 'schedule'};
}

function describePass(result: PassResult): Outcome {
  const {apps, accounts} = result;
  return {
    outcome: 'cleared',
    startedAt: new Date(result.startedAtMs).toISOString(),
    finishedAt: new Date(result.finishedAtMs).toISOString(),
    apps: apps.map(({packageName, label, status, error}) => ({
      packageName,
      label,
      status,
      error,
    })),
    accounts: accounts && {status: accounts.status, error: accounts.error},
  };
}

function listFailedItems(
  {apps, remainingAccounts}: PassResult,
  runs: RunReference[],
  needsRetryBeforeStay: boolean,
): FailedItems | null {
  const failedApps = apps.flatMap(({packageName, label, error}) =>
    error === null ? [] : [{packageName, label, error}],
  );
  if (failedApps.length === 0 && !hasFailedAccounts(remainingAccounts)) {
    return null;
  }
  return {
    apps: failedApps,
    accounts: remainingAccounts,
    runs: runs.map(run => ({...run, clearRequestId: null})),
    needsRetryBeforeStay,
  };
}

export function hasFailedAccounts(accounts: FailedItems['accounts']): boolean {
  return accounts === 'unknown' || accounts.length > 0;
}
