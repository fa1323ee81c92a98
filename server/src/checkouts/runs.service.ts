import {Injectable} from '@nestjs/common';
import {Any, DataSource, type SelectQueryBuilder} from 'typeorm';
import {Clock} from '../clock/clock';
import {createNotFoundException} from '../common/api-exception';
import {groupBy} from '../common/group-by';
import {
  createPage,
  decodeCursor,
  type Page,
  TIME_CURSOR_SCHEMA,
} from '../common/paging';
import {findHostProperty} from '../properties/find-host-property';
import {AppClearResult} from './app-clear-result.entity';
import {CheckoutRun} from './checkout-run.entity';
import type {RunDetailDto, RunQueryDto, RunSummaryDto} from './run.dto';
import {toRunDeviceDto, toRunSummaryDto} from './run.mapper';
import {RunDevice} from './run-device.entity';

/** The host's Activity. */
@Injectable()
export class RunsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async listRuns(
    hostId: string,
    {propertyId, cursor, limit}: RunQueryDto,
  ): Promise<Page<RunSummaryDto>> {
    const {manager} = this.dataSource;
    const query = this.selectHostRuns(hostId)
      .orderBy({'run.startedAt': 'DESC', 'run.id': 'DESC'})
      .limit(limit + 1);
    if (propertyId) {
      await findHostProperty(manager, hostId, propertyId);
      query.andWhere({propertyId});
    }
    const position = decodeCursor(cursor, TIME_CURSOR_SCHEMA);
    if (position) {
      const [startedAt, id] = position;
      query.andWhere('(run.startedAt, run.id) < (:startedAt, :id)', {
        startedAt,
        id,
      });
    }

    const runs = await query.getMany();
    const runDevicesByRunId = groupBy(
      await manager.findBy(RunDevice, {runId: Any(runs.map(run => run.id))}),
      runDevice => runDevice.runId,
    );
    const now = this.clock.getNow();
    return createPage(
      runs,
      limit,
      run => [run.startedAt, run.id],
      run => toRunSummaryDto(run, runDevicesByRunId.get(run.id) ?? [], now),
    );
  }

  async getRun(hostId: string, runId: string): Promise<RunDetailDto> {
    const {manager} = this.dataSource;
    const run = await this.findHostRun(hostId, runId);
    const runDevices = await manager.find(RunDevice, {
      where: {runId},
      relations: {device: true},
      order: {roomLabel: 'ASC', deviceId: 'ASC'},
    });
    const apps = await manager.find(AppClearResult, {
      where: {runId},
      order: {label: 'ASC', packageName: 'ASC'},
    });
    const appsByDeviceId = groupBy(apps, app => app.deviceId);
    return {
      ...toRunSummaryDto(run, runDevices, this.clock.getNow()),
      devices: runDevices.map(runDevice =>
        toRunDeviceDto(runDevice, appsByDeviceId.get(runDevice.deviceId) ?? []),
      ),
    };
  }

  async findHostRun(hostId: string, runId: string): Promise<CheckoutRun> {
    const run = await this.selectHostRuns(hostId)
      .andWhere({id: runId})
      .getOne();
    if (!run) {
      throw createNotFoundException('Run');
    }
    return run;
  }

  private selectHostRuns(hostId: string): SelectQueryBuilder<CheckoutRun> {
    return this.dataSource
      .createQueryBuilder(CheckoutRun, 'run')
      .innerJoinAndSelect('run.property', 'property')
      .where('property.hostId = :hostId', {hostId});
  }
}
