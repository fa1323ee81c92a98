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
  runDevices: RunDevice[],
  now: Date,
): Pick<RunSummaryDto, 'result' | 'finishedAt'> {
  if (runDevices.some(runDevice => runDevice.result === 'pending')) {
    const deadline = new Date(run.startedAt.getTime() + REPORT_TIMEOUT_MS);
    return now < deadline
      ? {result: 'running', finishedAt: null}
      : {result: 'partial', finishedAt: deadline};
  }
  const isPartial = runDevices.some(
    runDevice => runDevice.result === 'partial' || !hasReported(runDevice),
  );
  const finishTimesMs = runDevices.map(
    runDevice => runDevice.finishedAt?.getTime() ?? 0,
  );
  return {
    result: isPartial ? 'partial' : 'ready',
    finishedAt: new Date(Math.max(run.startedAt.getTime(), ...finishTimesMs)),
  };
}

export function toRunSummaryDto(
  run: CheckoutRun,
  runDevices: RunDevice[],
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
    ...getRunOutcome(run, runDevices, now),
    deviceCount: runDevices.length,
    reportedDeviceCount: runDevices.filter(hasReported).length,
    failedAppCount: runDevices.reduce(
      (count, runDevice) => count + runDevice.failedAppCount,
      0,
    ),
  };
}

export function toRunDeviceDto(
  runDevice: RunDevice,
  apps: AppClearResult[],
): RunDeviceDto {
  return {
    deviceId: runDevice.deviceId,
    roomLabel: runDevice.roomLabel,
    model: runDevice.device.model,
    result: runDevice.result,
    finishedAt: runDevice.finishedAt,
    isRetryPending:
      runDevice.clearRequestId !== null &&
      runDevice.clearRequestKind === 'retry',
    apps: apps.map(({packageName, label, status, error}) => ({
      packageName,
      label,
      status,
      error,
    })),
    accounts: runDevice.accountsStatus && {
      status: runDevice.accountsStatus,
      error: runDevice.accountsError,
    },
  };
}
