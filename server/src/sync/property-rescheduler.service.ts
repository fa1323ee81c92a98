import {HttpStatus, Injectable} from '@nestjs/common';
import {type EntityManager, MoreThan} from 'typeorm';
import {Clock} from '../clock/clock';
import {ApiException} from '../common/api-exception';
import type {Property} from '../properties/property.entity';
import type {ReservationInput} from '../reservations/derive-reservation';
import {ReservationWriter} from '../reservations/reservation-writer.service';
import {Reservation} from '../reservations/reservation.entity';
import {hasStarted} from './plan-reported-stay';
import {resolveStayTimes} from './resolve-stay-times';
import {SyncQueue} from './sync-queue.service';

@Injectable()
export class PropertyRescheduler {
  constructor(
    private readonly clock: Clock,
    private readonly queue: SyncQueue,
    private readonly writer: ReservationWriter,
  ) {}

  /** Applies a new time zone or default times. `manager` must hold the lock of `property`. */
  async rescheduleProperty(
    manager: EntityManager,
    property: Property,
  ): Promise<void> {
    const now = this.clock.getNow();
    const stays = await manager.findBy(Reservation, {
      propertyId: property.id,
      checkoutAt: MoreThan(now),
    });
    await this.writer.saveReservations(
      manager,
      stays.flatMap(stay => rescheduleStay(stay, property, now)),
    );
    // Stays that needed a time zone were not imported.
    await this.queue.requestSyncUnlessLocked(manager, property.connectionId);
  }
}

/** Returns nothing when the stay's instants remain the same. */
function rescheduleStay(
  stay: Reservation,
  property: Property,
  now: Date,
): ReservationInput[] {
  const times =
    resolveStayTimes(stay.sourceArrival, stay.sourceDeparture, property) ??
    stay;
  const isInProgress = hasStarted(stay, now);
  const arrivalAt = isInProgress ? stay.arrivalAt : times.arrivalAt;
  const {departureAt} = times;
  if (
    arrivalAt.getTime() === stay.arrivalAt.getTime() &&
    departureAt.getTime() === stay.departureAt.getTime()
  ) {
    return [];
  }
  if (isInProgress && (stay.lateCheckoutAt ?? departureAt) <= now) {
    throw new ApiException(
      HttpStatus.CONFLICT,
      'wouldEndCurrentStay',
      `The settings would move the current stay's departure into the past, to ${departureAt.toISOString()}`,
    );
  }
  return [{...stay, arrivalAt, departureAt}];
}
