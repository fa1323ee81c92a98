import {Injectable} from '@nestjs/common';
import {DataSource, type EntityManager} from 'typeorm';
import {AlertsService} from '../alerts/alerts.service';
import {Clock} from '../clock/clock';
import {createNotFoundException} from '../common/api-exception';
import {EventPublisher} from '../events/event-publisher';
import {preventPropertyDeletion} from '../properties/prevent-property-deletion';
import {ReservationWriter} from '../reservations/reservation-writer.service';
import {DueRunsService} from './due-runs.service';
import {saveClearedPass, saveSkippedPass} from './result-storage';
import {findResultTarget, type ResultTarget} from './result-target';
import {RunDevice} from './run-device.entity';
import type {RunResultsDto} from './run-results.dto';

@Injectable()
export class RunResultsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly alerts: AlertsService,
    private readonly clock: Clock,
    private readonly dueRuns: DueRunsService,
    private readonly events: EventPublisher,
    private readonly reservationWriter: ReservationWriter,
  ) {}

  async saveResults(
    deviceId: string,
    runId: string,
    results: RunResultsDto,
  ): Promise<void> {
    const {manager} = this.dataSource;
    const target = await findResultTarget(
      this.dataSource,
      deviceId,
      runId,
      results,
      this.clock.getNow(),
    );
    if (target.isEarly) {
      await this.dataSource.transaction(transaction =>
        this.reservationWriter.reissueRunId(transaction, runId),
      );
    }
    if (target.stayId && target.isCheckoutOpen) {
      // The TV was faster than the periodic check; the run must list the property's other TVs too.
      await this.dueRuns.startRuns(manager, [target.stayId]);
    }

    if (results.outcome === 'skipped') {
      await saveSkippedPass(manager, target, results);
    } else {
      await this.dataSource.transaction(transaction =>
        this.saveAndAlert(transaction, target, results),
      );
    }
    // Outside the transaction, because NOTIFY would serialize the commits of a mass checkout.
    await this.events.publishToHost(
      manager,
      target.hostId,
      'runs',
      target.propertyId,
    );
  }

  /** Missing rights have their own alert, which is not repeated at every checkout. */
  private async saveAndAlert(
    manager: EntityManager,
    target: ResultTarget,
    results: RunResultsDto,
  ): Promise<void> {
    if (!(await preventPropertyDeletion(manager, target.propertyId))) {
      throw createNotFoundException('Run');
    }
    const {hasUnexpectedFailure} = await saveClearedPass(
      manager,
      target,
      results,
    );
    if (hasUnexpectedFailure) {
      const {hostId, propertyId, runId, deviceId} = target;
      const {roomLabel} = await manager.findOneByOrFail(RunDevice, {
        runId,
        deviceId,
      });
      await this.alerts.raiseAlert(manager, {
        hostId,
        type: 'partialCheckout',
        dedupeKey: runId,
        propertyId,
        runId,
        roomLabels: roomLabel ? [roomLabel] : [],
      });
    }
  }
}
