import {
  Any,
  type EntityManager,
  type FindOptionsWhere,
  IsNull,
  Not,
} from 'typeorm';
import {RunDevice} from './run-device.entity';

/** A run must not wait for a result that no TV will send. A result that still arrives is stored. */
async function withdrawRunDevices(
  manager: EntityManager,
  where: FindOptionsWhere<RunDevice>,
  outcome: Pick<RunDevice, 'result' | 'finishedAt'>,
): Promise<void> {
  await manager.update(RunDevice, {...where, result: 'pending'}, outcome);
  await manager.update(
    RunDevice,
    {...where, clearRequestId: Not(IsNull())},
    {clearRequestId: null},
  );
}

/** For TVs that were unlinked, moved to another property or taken out of guest mode. */
export function withdrawDevices(
  manager: EntityManager,
  deviceIds: string[],
): Promise<void> {
  return withdrawRunDevices(
    manager,
    {deviceId: Any(deviceIds)},
    {result: 'withdrawn', finishedAt: null},
  );
}

/** For runs whose stay resumed (rule 9). */
export function withdrawSupersededRuns(
  manager: EntityManager,
  runIds: string[],
  now: Date,
): Promise<void> {
  return withdrawRunDevices(
    manager,
    {runId: Any(runIds)},
    {result: 'skipped', finishedAt: now},
  );
}
