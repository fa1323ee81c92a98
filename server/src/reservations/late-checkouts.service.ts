import {HttpStatus, Injectable} from '@nestjs/common';
import {DataSource, type EntityManager, LessThan, MoreThan, Not} from 'typeorm';
import {Clock} from '../clock/clock';
import {ApiException, createNotFoundException} from '../common/api-exception';
import {preventPropertyDeletion} from '../properties/prevent-property-deletion';
import {Property} from '../properties/property.entity';
import {type ReservationDto, toReservationDto} from './reservation.dto';
import {Reservation} from './reservation.entity';
import {ReservationWriter} from './reservation-writer.service';
import {compareStays, hasDuration} from './stay-timeline';

/** The host's late checkout (rule 8). */
@Injectable()
export class LateCheckoutsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly writer: ReservationWriter,
  ) {}

  setLateCheckout(
    hostId: string,
    reservationId: string,
    checkoutAt: Date,
  ): Promise<ReservationDto> {
    return this.dataSource.transaction(async manager => {
      const stay = await this.lockHostReservation(
        manager,
        hostId,
        reservationId,
      );
      if (checkoutAt <= stay.departureAt || checkoutAt <= this.clock.getNow()) {
        throw new ApiException(
          HttpStatus.BAD_REQUEST,
          'lateCheckoutTooEarly',
          'checkoutAt must be in the future and after the departure',
        );
      }
      if (await this.hasLaterArrivalBefore(manager, stay, checkoutAt)) {
        throw new ApiException(
          HttpStatus.CONFLICT,
          'lateCheckoutOverlaps',
          'checkoutAt must not be after the next arrival',
        );
      }

      const saved = await this.writer.saveLateCheckout(
        manager,
        stay,
        checkoutAt,
      );
      if (saved.checkoutAt <= this.clock.getNow()) {
        throw new ApiException(
          HttpStatus.CONFLICT,
          'stayChanged',
          'The stay was cancelled or signed out',
        );
      }
      return toReservationDto(saved);
    });
  }

  async removeLateCheckout(
    hostId: string,
    reservationId: string,
  ): Promise<void> {
    await this.dataSource.transaction(async manager => {
      const stay = await this.lockHostReservation(
        manager,
        hostId,
        reservationId,
      );
      const now = this.clock.getNow();
      if (stay.departureAt <= now && stay.checkoutAt > now) {
        throw new ApiException(
          HttpStatus.CONFLICT,
          'wouldEndCurrentStay',
          'The departure has passed, so the removal would sign the guest out at once',
        );
      }
      await this.writer.saveLateCheckout(manager, stay, null);
    });
  }

  private async lockHostReservation(
    manager: EntityManager,
    hostId: string,
    id: string,
  ): Promise<Reservation> {
    const unlocked = await manager.findOneBy(Reservation, {id});
    if (
      !unlocked ||
      !(await manager.existsBy(Property, {id: unlocked.propertyId, hostId})) ||
      !(await preventPropertyDeletion(manager, unlocked.propertyId))
    ) {
      throw createNotFoundException('Reservation');
    }
    const [stay] = await this.writer.lockReservations(manager, {id});
    return stay;
  }

  private async hasLaterArrivalBefore(
    manager: EntityManager,
    stay: Reservation,
    instant: Date,
  ): Promise<boolean> {
    const otherStays = await manager.findBy(Reservation, {
      id: Not(stay.id),
      propertyId: stay.propertyId,
      arrivalAt: LessThan(instant),
      checkoutAt: MoreThan(this.clock.getNow()),
    });
    return otherStays.some(
      other => hasDuration(other) && compareStays(stay, other) < 0,
    );
  }
}
