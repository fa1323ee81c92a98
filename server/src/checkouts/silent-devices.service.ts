import {Injectable, type OnModuleInit} from '@nestjs/common';
import {DataSource, type EntityManager} from 'typeorm';
import {AlertsService} from '../alerts/alerts.service';
import {Clock} from '../clock/clock';
import {Ticker} from '../clock/ticker';
import {HOUR_MS, MINUTE_MS} from '../common/time-units';
import {EventPublisher} from '../events/event-publisher';
import {REPORT_TIMEOUT_MS} from './run-results';

const CHECK_INTERVAL_MS = 5000;
const BATCH_RUN_COUNT = 200;
const ARRIVAL_LEAD_MS = HOUR_MS;
/** Lets the TVs finish their pass when the next arrival is near, or the checkout is backdated. */
const MINIMUM_SILENCE_MS = 5 * MINUTE_MS;

/** Skips the runs of a property that is being deleted, and the TVs that are reporting or being unlinked. */
const CLAIM_SILENT_RUNS_SQL = `
  WITH silent_run AS (
    SELECT run.id, property_id FROM checkout_run run JOIN property ON property.id = property_id
    WHERE run.id IN (SELECT run_id FROM run_device WHERE result = 'pending' AND NOT is_silence_alerted AND pending_since <= $1)
      AND (started_at <= $2 OR EXISTS (
        SELECT FROM reservation next_stay
        WHERE next_stay.property_id = run.property_id AND next_stay.checkout_at > run.started_at
          AND next_stay.id IS DISTINCT FROM run.reservation_id
          AND next_stay.starts_at <= least(next_stay.checkout_at, $3)
      ))
    LIMIT ${BATCH_RUN_COUNT}
    FOR KEY SHARE OF property SKIP LOCKED FOR NO KEY UPDATE OF run SKIP LOCKED
  ), locked_part AS (
    SELECT run_id, device_id, property_id FROM run_device JOIN silent_run ON silent_run.id = run_id
    WHERE result = 'pending' AND NOT is_silence_alerted
    FOR NO KEY UPDATE OF run_device SKIP LOCKED
  ), silent_part AS (
    UPDATE run_device part SET is_silence_alerted = true
    FROM locked_part
    WHERE part.run_id = locked_part.run_id AND part.device_id = locked_part.device_id
    RETURNING part.run_id, property_id, room_label
  )
  SELECT run_id AS "runId", property.id AS "propertyId", property.host_id AS "hostId",
    array_remove(array_agg(room_label ORDER BY room_label), NULL) AS "roomLabels"
  FROM silent_part JOIN property ON property.id = silent_part.property_id
  GROUP BY run_id, property.id`;

interface SilentRun {
  runId: string;
  propertyId: string;
  hostId: string;
  roomLabels: string[];
}

/** Rule 17: one alert for all TVs of a run that have not reported. */
@Injectable()
export class SilentDevicesService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly alerts: AlertsService,
    private readonly clock: Clock,
    private readonly events: EventPublisher,
    private readonly ticker: Ticker,
  ) {}

  onModuleInit(): void {
    this.ticker.register('alertSilentDevices', CHECK_INTERVAL_MS, () =>
      this.dataSource.transaction(manager => this.raiseAlerts(manager)),
    );
  }

  private async raiseAlerts(manager: EntityManager): Promise<void> {
    const nowMs = this.clock.getNow().getTime();
    const runs = await manager.query<SilentRun[]>(CLAIM_SILENT_RUNS_SQL, [
      new Date(nowMs - MINIMUM_SILENCE_MS),
      new Date(nowMs - REPORT_TIMEOUT_MS),
      new Date(nowMs + ARRIVAL_LEAD_MS),
    ]);
    for (const run of runs) {
      await this.alerts.raiseAlert(manager, {
        ...run,
        type: 'deviceSilent',
        dedupeKey: run.runId,
      });
      await this.events.publishToHost(
        manager,
        run.hostId,
        'runs',
        run.propertyId,
      );
    }
  }
}
