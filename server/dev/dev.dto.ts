import {EnumField, InstantField} from '../src/common/fields';

const BOOKING_ACTIONS = ['extend', 'cancel', 'restart'] as const;

export class ClockChangeDto {
  @InstantField()
  now!: Date;
}

export class BookingChangeDto {
  @EnumField(BOOKING_ACTIONS, 'BookingAction')
  action!: (typeof BOOKING_ACTIONS)[number];
}

export interface DevState {
  now: Date;
  clockOffsetMs: number;
  hostEmail: string;
  demoPropertyId: string | null;
  demoPropertyName: string | null;
  /** Ana's latest stay, also after it has ended. */
  demoStay: {
    guestFirstName: string | null;
    arrivalAt: Date;
    departureAt: Date;
    checkoutAt: Date;
  } | null;
}
