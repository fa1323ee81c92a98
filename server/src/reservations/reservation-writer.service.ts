import {randomUUID} from 'node:crypto';
import {Injectable} from '@nestjs/common';
import {Any, type EntityManager, type FindOptionsWhere} from 'typeorm';
import {withdrawSupersededRuns} from '../checkouts/run-withdrawal';
import {Clock} from '../clock/clock';
import {groupBy} from '../common/group-by';
import {UPDATE_LOCK} from '../database/row-locks';
import {EventPublisher} from '../events/event-publisher';
import {CheckoutOverride} from './checkout-override.entity';
import {
  type Booking,
  copyCheckout,
  deriveReservation,
  hasVisibleChange,
  mergeBooking,
  type ReservationInput,
} from './derive-reservation';
import {getPlannedEnd} from './effective-checkout';
import {Reservation} from './reservation.entity';
import {findBlockedResumptions} from './stay-resumption';

/** Keeps a statement below PostgreSQL's limit of 65,535 parameters. */
const BATCH_ROW_COUNT = 1000;

type NewOverride = Omit<CheckoutOverride, 'sequenceNumber'>;

/** The only writer of a reservation's times. Each method needs the caller's transaction. */
@Injectable()
export class ReservationWriter {
  constructor(
    private readonly clock: Clock,
    private readonly events: EventPublisher,
  ) {}

  /** The lock keeps a sync, a TV and the host from deriving a checkout from stale values. */
  lockReservations(
    manager: EntityManager,
    where: FindOptionsWhere<Reservation>,
  ): Promise<Reservation[]> {
    return manager.find(Reservation, {
      where,
      order: {id: 'ASC'},
      lock: UPDATE_LOCK,
    });
  }

  /** Inserts or updates `inputs`, and returns the saved rows in the same order. */
  async saveReservations(
    manager: EntityManager,
    inputs: ReservationInput[],
  ): Promise<Reservation[]> {
    const savedRows: Reservation[] = [];
    const storedRows = await this.lockReservations(manager, {
      id: Any(inputs.flatMap(input => input.id ?? [])),
    });
    const storedById = new Map(storedRows.map(row => [row.id, row]));
    for (let index = 0; index < inputs.length; index += BATCH_ROW_COUNT) {
      const bookings = inputs
        .slice(index, index + BATCH_ROW_COUNT)
        .map(input =>
          mergeBooking(
            input,
            input.id ? storedById.get(input.id) : undefined,
            this.clock.getNow(),
          ),
        );
      savedRows.push(
        ...(await this.writeBookings(manager, bookings, storedById)),
      );
    }
    return savedRows;
  }

  /** `stored` comes from `lockReservations`. */
  async saveLateCheckout(
    manager: EntityManager,
    stored: Reservation,
    lateCheckoutAt: Date | null,
  ): Promise<Reservation> {
    const [saved] = await this.writeBookings(
      manager,
      [{...stored, lateCheckoutAt}],
      new Map([[stored.id, stored]]),
    );
    return saved;
  }

  /** `stored` comes from `lockReservations`. An override with a known id is ignored. */
  async saveOverride(
    manager: EntityManager,
    stored: Reservation,
    override: Omit<NewOverride, 'reservationId'>,
  ): Promise<void> {
    await this.insertOverrides(manager, [
      {...override, reservationId: stored.id},
    ]);
    await this.writeBookings(manager, [stored], new Map([[stored.id, stored]]));
  }

  /** Gives the stay of `runId` a new run id, unless its run has started. */
  async reissueRunId(manager: EntityManager, runId: string): Promise<void> {
    const [stay] = await this.lockReservations(manager, {
      runId,
      isCheckoutProcessed: false,
    });
    if (stay) {
      await manager.update(Reservation, stay.id, {runId: randomUUID()});
      await this.events.publishToPropertyDevices(manager, [stay.propertyId]);
    }
  }

  private async writeBookings(
    manager: EntityManager,
    bookings: Booking[],
    storedById: Map<string, Reservation>,
  ): Promise<Reservation[]> {
    const now = this.clock.getNow();
    await this.recordExtensions(manager, bookings, storedById, now);
    const overridesById = await this.loadOverrides(
      manager,
      bookings.map(booking => booking.id),
    );
    const rows = bookings.map(booking =>
      deriveReservation(
        booking,
        storedById.get(booking.id),
        overridesById.get(booking.id) ?? [],
        now,
      ),
    );

    const blockedIds = await findBlockedResumptions(
      manager,
      rows,
      storedById,
      now,
    );
    const supersededRunIds: string[] = [];
    for (const row of rows) {
      const stored = storedById.get(row.id);
      if (stored && blockedIds.has(row.id)) {
        Object.assign(row, copyCheckout(stored));
      } else if (stored?.isCheckoutProcessed && stored.runId !== row.runId) {
        supersededRunIds.push(stored.runId);
      }
    }
    await manager.upsert(Reservation, rows, ['id']);

    const propertyIds = rows
      .filter(row => hasVisibleChange(row, storedById.get(row.id)))
      .map(row => row.propertyId);
    if (supersededRunIds.length > 0) {
      await withdrawSupersededRuns(manager, supersededRunIds, now);
      await this.events.publishToPropertyHosts(manager, propertyIds, 'runs');
    }
    await this.events.publishToPropertyDevices(manager, propertyIds);
    await this.events.publishToPropertyHosts(
      manager,
      propertyIds,
      'properties',
    );
    return rows;
  }

  private async recordExtensions(
    manager: EntityManager,
    bookings: Booking[],
    storedById: Map<string, Reservation>,
    now: Date,
  ): Promise<void> {
    const extendedBookings = bookings.filter(booking => {
      const stored = storedById.get(booking.id);
      return (
        stored !== undefined && getPlannedEnd(booking) > getPlannedEnd(stored)
      );
    });
    await this.insertOverrides(
      manager,
      extendedBookings.map(({id}) => ({
        id: randomUUID(),
        reservationId: id,
        deviceId: null,
        source: 'extension',
        requestedAt: now,
        checkoutAt: null,
      })),
    );
  }

  private async insertOverrides(
    manager: EntityManager,
    overrides: NewOverride[],
  ): Promise<void> {
    await manager
      .createQueryBuilder()
      .insert()
      .into(CheckoutOverride)
      .values(overrides)
      .orIgnore()
      .updateEntity(false)
      .execute();
  }

  private async loadOverrides(
    manager: EntityManager,
    reservationIds: string[],
  ): Promise<Map<string, CheckoutOverride[]>> {
    const overrides = await manager.find(CheckoutOverride, {
      where: {reservationId: Any(reservationIds)},
      order: {requestedAt: 'ASC', sequenceNumber: 'ASC'},
    });
    return groupBy(overrides, override => override.reservationId);
  }
}
