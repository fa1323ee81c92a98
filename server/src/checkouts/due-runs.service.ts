import {Injectable, type OnModuleInit} from '@nestjs/common';
import {DataSource, type EntityManager} from 'typeorm';
import {Clock} from '../clock/clock';
import {Ticker} from '../clock/ticker';
import {EventPublisher} from '../events/event-publisher';

const CHECK_INTERVAL_MS = 1000;
const BATCH_STAY_COUNT = 500;

/** Skips the stays of a property that is being deleted. */
const LOCK_DUE_STAYS_SQL = `
  SELECT reservation.id FROM reservation JOIN property ON property.id = property_id
  WHERE NOT is_checkout_processed AND checkout_at <= $1
  ORDER BY checkout_at
  LIMIT ${BATCH_STAY_COUNT}
  FOR KEY SHARE OF property SKIP LOCKED FOR NO KEY UPDATE OF reservation SKIP LOCKED`;

/**
 * A stay that never had the TVs (cancelled before its arrival, or covered by an earlier stay under
 * rule 5) concerns only a TV that holds it. A run without TVs is not created. A run can exist
 * already, because a TV's result can arrive just before the server's clock reaches the checkout.
 * The first subquery locks each stay's property before the stay (see row-locks.ts).
 */
const START_RUNS_SQL = `
  WITH due AS (
    UPDATE reservation SET is_checkout_processed = true
    WHERE id = ANY($1) AND NOT is_checkout_processed AND checkout_at <= $2
      AND EXISTS (SELECT FROM property WHERE id = property_id FOR KEY SHARE)
    RETURNING id, property_id, run_id, checkout_trigger, arrival_at, starts_at, checkout_at
  ), part AS (
    SELECT due.*, device.id AS device_id, device.room_label
    FROM due
    JOIN device ON device.property_id = due.property_id AND device.guest_mode
    WHERE device.active_stay_id = due.id OR (
      due.starts_at <= due.checkout_at AND NOT EXISTS (
        SELECT FROM reservation earlier
        WHERE earlier.property_id = due.property_id AND earlier.checkout_at >= due.checkout_at
          AND (earlier.starts_at, earlier.arrival_at, earlier.id) < (due.starts_at, due.arrival_at, due.id)
      )
    )
  ), new_run AS (
    INSERT INTO checkout_run (id, property_id, reservation_id, trigger, started_at)
    SELECT DISTINCT run_id, property_id, id, checkout_trigger, checkout_at FROM part
    ON CONFLICT DO NOTHING
  ), new_part AS (
    INSERT INTO run_device (run_id, device_id, room_label, started_at, pending_since)
    SELECT run_id, device_id, room_label, checkout_at, $2 FROM part
    ON CONFLICT DO NOTHING
  )
  SELECT DISTINCT property_id AS "propertyId" FROM due`;

/** Records a run for each checkout that is reached. The TVs act on their own alarms. */
@Injectable()
export class DueRunsService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly events: EventPublisher,
    private readonly ticker: Ticker,
  ) {}

  onModuleInit(): void {
    this.ticker.register('startDueRuns', CHECK_INTERVAL_MS, () =>
      this.startDueRuns(),
    );
  }

  /** Ignores a stay whose checkout is not reached, or is processed already. */
  async startRuns(manager: EntityManager, stayIds: string[]): Promise<void> {
    const rows = await manager.query<{propertyId: string}[]>(START_RUNS_SQL, [
      stayIds,
      this.clock.getNow(),
    ]);
    await this.events.publishToPropertyHosts(
      manager,
      rows.map(row => row.propertyId),
      'runs',
    );
  }

  private async startDueRuns(): Promise<void> {
    let stayCount: number;
    do {
      stayCount = await this.dataSource.transaction(async manager => {
        const stays = await manager.query<{id: string}[]>(LOCK_DUE_STAYS_SQL, [
          this.clock.getNow(),
        ]);
        if (stays.length > 0) {
          await this.startRuns(
            manager,
            stays.map(stay => stay.id),
          );
        }
        return stays.length;
      });
    } while (stayCount === BATCH_STAY_COUNT);
  }
}
