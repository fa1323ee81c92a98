import {ApiProperty, ApiSchema} from '@nestjs/swagger';

import {getBookedEnd} from './effective-checkout';
import {
  type Reservation,
  RESERVATION_STATUSES,
  type ReservationStatus,
} from './reservation.entity';

@ApiSchema({name: 'Reservation'})
export class ReservationDto {
  @ApiProperty({format: 'uuid'})
  id!: string;

  @ApiProperty({type: String, nullable: true})
  guestFirstName!: string | null;

  @ApiProperty({format: 'date-time'})
  arrivalAt!: string;

  @ApiProperty({
    format: 'date-time',
    description: "The booking's end, late checkout included.",
  })
  departureAt!: string;

  @ApiProperty({format: 'date-time', description: 'The effective checkout.'})
  checkoutAt!: string;

  @ApiProperty({enum: RESERVATION_STATUSES, enumName: 'ReservationStatus'})
  status!: ReservationStatus;

  @ApiProperty()
  isManual!: boolean;

  @ApiProperty()
  hasLateCheckout!: boolean;
}

export function toReservationDto(reservation: Reservation): ReservationDto {
  return {
    id: reservation.id,
    guestFirstName: reservation.guestFirstName,
    arrivalAt: reservation.arrivalAt.toISOString(),
    departureAt: getBookedEnd(reservation).toISOString(),
    checkoutAt: reservation.checkoutAt.toISOString(),
    status: reservation.status,
    isManual: reservation.externalId === null,
    hasLateCheckout: reservation.lateCheckoutAt !== null,
  };
}
