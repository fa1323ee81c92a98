import {ApiSchema} from '@nestjs/swagger';
import {
  BooleanField,
  EnumField,
  InstantField,
  TextField,
  UuidField,
} from '../common/fields';
import {getBookedEnd} from './effective-checkout';
import {
  type Reservation,
  RESERVATION_STATUSES,
  type ReservationStatus,
} from './reservation.entity';

@ApiSchema({name: 'Reservation'})
export class ReservationDto {
  @UuidField()
  id!: string;

  @TextField({isNullable: true})
  guestFirstName!: string | null;

  @InstantField()
  arrivalAt!: Date;

  @InstantField({description: "The booking's end, late checkout included."})
  departureAt!: Date;

  @InstantField({description: 'The effective checkout.'})
  checkoutAt!: Date;

  @EnumField(RESERVATION_STATUSES, 'ReservationStatus')
  status!: ReservationStatus;

  @BooleanField()
  isManual!: boolean;

  @BooleanField()
  hasLateCheckout!: boolean;
}

export function toReservationDto(reservation: Reservation): ReservationDto {
  return {
    id: reservation.id,
    guestFirstName: reservation.guestFirstName,
    arrivalAt: reservation.arrivalAt,
    departureAt: getBookedEnd(reservation),
    checkoutAt: reservation.checkoutAt,
    status: reservation.status,
    isManual: reservation.externalId === null,
    hasLateCheckout: reservation.lateCheckoutAt !== null,
  };
}
