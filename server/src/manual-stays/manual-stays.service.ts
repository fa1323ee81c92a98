import {HttpStatus, Injectable} from '@nestjs/common';
import {DataSource, type EntityManager, IsNull, MoreThan} from 'typeorm';
import {Clock} from '../clock/clock';
import {ApiException, createNotFoundException} from '../common/api-exception';
import {UPDATE_LOCK} from '../database/row-locks';
import {findHostProperty} from '../properties/find-host-property';
import type {Property} from '../properties/property.entity';
import type {ReservationInput} from '../reservations/derive-reservation';
import {getBookedEnd} from '../reservations/effective-checkout';
import {ReservationWriter} from '../reservations/reservation-writer.service';
import {
  type ReservationDto,
  toReservationDto,
} from '../reservations/reservation.dto';
import {Reservation} from '../reservations/reservation.entity';
import {cancelStay, hasStarted} from '../sync/plan-reported-stay';
import {resolveLocalTime, type StayPeriod} from '../sync/resolve-stay-times';
import type {ManualStayInputDto} from './manual-stay.dto';

/** Stays that no booking system knows. They have no `externalId`, so a sync never reads them. */
@Injectable()
export class ManualStaysService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly writer: ReservationWriter,
  ) {}

  createManualStay(
    hostId: string,
    propertyId: string,
    input: ManualStayInputDto,
  ): Promise<ReservationDto> {
    return this.dataSource.transaction(async manager => {
      // The lock serializes the overlap checks of one property.
      const property = await findHostProperty(
        manager,
        hostId,
        propertyId,
        UPDATE_LOCK,
      );
      const now = this.clock.getNow();
      const stay = parseStay(input, property, now);
      await assertNoNewOverlap(manager, stay, null, now);
      return this.saveStay(manager, stay);
    });
  }

  updateManualStay(
    hostId: string,
    id: string,
    input: ManualStayInputDto,
  ): Promise<ReservationDto> {
    return this.dataSource.transaction(async manager => {
      const {property, stored} = await lockManualStay(manager, hostId, id);
      const now = this.clock.getNow();
      if (stored.checkoutAt <= now) {
        throw new ApiException(
          HttpStatus.CONFLICT,
          'stayEnded',
          'The stay has ended and cannot be edited',
        );
      }
      const stay = {...parseStay(input, property, now), id};
      // That edit would have to clear the present guest's TVs, which only a cancellation may do.
      if (hasStarted(stored, now) && stay.arrivalAt > now) {
        throw new ApiException(
          HttpStatus.CONFLICT,
          'stayStarted',
          'The arrival of a stay in progress cannot move into the future',
        );
      }
      await assertNoNewOverlap(manager, stay, stored, now);
      return this.saveStay(manager, stay);
    });
  }

  async cancelManualStay(hostId: string, id: string): Promise<void> {
    await this.dataSource.transaction(async manager => {
      const {stored} = await lockManualStay(manager, hostId, id);
      const now = this.clock.getNow();
      if (getBookedEnd(stored) > now) {
        await this.saveStay(manager, cancelStay(stored, now));
      }
    });
  }

  private async saveStay(
    manager: EntityManager,
    stay: ReservationInput,
  ): Promise<ReservationDto> {
    const [reservation] = await this.writer.saveReservations(manager, [stay]);
    return toReservationDto(reservation);
  }
}

async function lockManualStay(
  manager: EntityManager,
  hostId: string,
  id: string,
): Promise<{property: Property; stored: Reservation}> {
  const unlocked = await manager.findOneBy(Reservation, {
    id,
    externalId: IsNull(),
  });
  if (unlocked === null) {
    throw createNotFoundException('Manual stay');
  }
  const property = await findHostProperty(
    manager,
    hostId,
    unlocked.propertyId,
    UPDATE_LOCK,
  );
  return {property, stored: await manager.findOneByOrFail(Reservation, {id})};
}

function parseStay(
  input: ManualStayInputDto,
  {id: propertyId, timeZone}: Property,
  now: Date,
): ReservationInput {
  if (timeZone === null) {
    throw new ApiException(
      HttpStatus.CONFLICT,
      'timeZoneMissing',
      'The property has no timeZone',
    );
  }
  const arrivalAt = resolveLocalTime(
    input.arrivalDate,
    input.arrivalTime,
    timeZone,
  );
  const departureAt = resolveLocalTime(
    input.departureDate,
    input.departureTime,
    timeZone,
  );
  if (departureAt <= arrivalAt) {
    throw new ApiException(
      HttpStatus.BAD_REQUEST,
      'departureBeforeArrival',
      'The departure must be after the arrival',
    );
  }
  if (departureAt <= now) {
    throw new ApiException(
      HttpStatus.BAD_REQUEST,
      'departureInPast',
      'The departure must be in the future',
    );
  }
  return {
    propertyId,
    externalId: null,
    guestFirstName: input.guestFirstName ?? null,
    sourceArrival: {date: input.arrivalDate, time: input.arrivalTime},
    sourceDeparture: {date: input.departureDate, time: input.departureTime},
    arrivalAt,
    departureAt,
  };
}

/** A sync can import a stay on top of a manual one; an edit within its old period stays possible. */
async function assertNoNewOverlap(
  manager: EntityManager,
  stay: ReservationInput,
  previous: StayPeriod | null,
  now: Date,
): Promise<void> {
  if (
    previous !== null &&
    stay.arrivalAt >= previous.arrivalAt &&
    stay.departureAt <= previous.departureAt
  ) {
    return;
  }
  const stays = await manager.findBy(Reservation, {
    propertyId: stay.propertyId,
    checkoutAt: MoreThan(now),
  });
  if (
    stays.some(
      other =>
        other.id !== stay.id &&
        other.arrivalAt < stay.departureAt &&
        getBookedEnd(other) > stay.arrivalAt,
    )
  ) {
    throw new ApiException(
      HttpStatus.CONFLICT,
      'stayOverlaps',
      'The stay overlaps another stay of the property',
    );
  }
}
