import type {AppClearResult} from './app-clear-result.entity';
import type {CheckoutRun} from './checkout-run.entity';
import type {RunDeviceDto, RunSummaryDto} from './run.dto';
import type {RunDevice} from './run-device.entity';
import {REPORT_TIMEOUT_MS} from './run-results';

function hasReported({result}: RunDevice): boolean {
  return result !== 'pending' && result !== 'withdrawn';
}

function getRunOutcome(
  run: CheckoutRun,
  parts: RunDevice[],
  now: Date,
): Pick<RunSummaryDto, 'result' | 'finishedAt'> {
  if (parts.some(part => part.result === 'pending')) {
    const deadline = new Date(run.startedAt.getTime() + REPORT_TIMEOUT_MS);
    return now < deadline
      ? {result: 'running', finishedAt: null}
      : {result: 'partial', finishedAt: deadline};
  }
  const isPartial = parts.some(
    part => part.result === 'partial' || !hasReported(part),
  );
  const finishTimesMs = parts.map(part => part.finishedAt?.getTime() ?? 0);
  return {
    result: isPartial ? 'partial' : 'ready',
    finishedAt: new Date(Math.max(run.startedAt.getTime(), ...finishTimesMs)),
  };
}

export function toRunSummaryDto(
  run: CheckoutRun,
  parts: RunDevice[],
  now: Date,
): RunSummaryDto {
  return {
    id: run.id,
    propertyId: run.propertyId,
    propertyName: run.property.name,
    groupName: run.property.groupName,
    timeZone: run.property.timeZone,
    trigger: run.trigger,
    startedAt: run.startedAt,
    ...getRunOutcome(run, parts, now),
    deviceCount: parts.length,
    reportedDeviceCount: parts.filter(hasReported).length,
    failedAppCount: parts.reduce(
      (count, part) => count + part.failedAppCount,
      0,
    ),
  };
}

export function toRunDeviceDto(
  part: RunDevice,
  apps: AppClearResult[],
): RunDeviceDto {
  return {
    deviceId: part.deviceId,
    roomLabel: part.roomLabel,
    model: part.device.model,
    result: part.result,
    finishedAt: part.finishedAt,
    isRetryPending:
      part.clearRequestId !== null && part.clearRequestKind === 'retry',
    apps: apps.map(({packageName, label, status, error}) => ({
      packageName,
      label,
      status,
      error,
    })),
    accounts: part.accountsStatus && {
      status: part.accountsStatus,
      error: part.accountsError,
    },
  };
}
