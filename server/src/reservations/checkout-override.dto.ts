import {ApiSchema} from '@nestjs/swagger';
import {EnumField, InstantField, UuidField} from '../common/fields';
import {
  GUEST_OVERRIDE_SOURCES,
  type GuestOverrideSource,
} from './checkout-override.entity';

@ApiSchema({name: 'OverrideRequest'})
export class OverrideRequestDto {
  @UuidField({description: 'Chosen by the TV. A repeated id is ignored.'})
  id!: string;

  @UuidField()
  stayId!: string;

  @EnumField(GUEST_OVERRIDE_SOURCES, 'OverrideSource')
  source!: GuestOverrideSource;

  @InstantField()
  requestedAt!: Date;

  @InstantField({
    isNullable: true,
    description: 'Required for guestScheduled, otherwise ignored.',
  })
  checkoutAt!: Date | null;
}

@ApiSchema({name: 'LateCheckoutRequest'})
export class LateCheckoutRequestDto {
  @InstantField()
  checkoutAt!: Date;
}
