import {DAY_MS} from '../common/time-units';

export const CLEAR_STATUSES = [
  'pending',
  'clearing',
  'done',
  'failed',
] as const;
export type ClearStatus = (typeof CLEAR_STATUSES)[number];

export const CLEAR_ERRORS = ['timeout', 'refused', 'missingRights'] as const;
export type ClearError = (typeof CLEAR_ERRORS)[number];

export const CLEAR_REQUEST_KINDS = ['fullPass', 'retry'] as const;
export type ClearRequestKind = (typeof CLEAR_REQUEST_KINDS)[number];

export const PASS_OUTCOMES = ['cleared', 'skipped'] as const;
export type PassOutcome = (typeof PASS_OUTCOMES)[number];

/**
 * `skipped`: the TV had nothing to clear. `withdrawn`: it was unlinked or left guest mode before
 * it reported, so it may still hold the guest's sign-ins.
 */
export const DEVICE_RUN_RESULTS = [
  'pending',
  'ready',
  'partial',
  'skipped',
  'withdrawn',
] as const;
export type DeviceRunResult = (typeof DEVICE_RUN_RESULTS)[number];

export const RUN_RESULTS = ['running', 'ready', 'partial'] as const;
export type RunResult = (typeof RUN_RESULTS)[number];

/** After this long without a TV's report, its run is `partial` (rule 17). */
export const REPORT_TIMEOUT_MS = DAY_MS;
