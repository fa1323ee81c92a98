import {ApiSchema} from '@nestjs/swagger';
import {
  CLEAR_REQUEST_KINDS,
  type ClearRequestKind,
} from '../checkouts/run-results';
import {
  BooleanField,
  EnumField,
  InstantField,
  IntegerField,
  ObjectField,
  TextField,
  UuidField,
} from '../common/fields';
import {
  CLOCK_FORMATS,
  type ClockFormat,
  type Language,
  LANGUAGES,
} from '../common/locale';
import {WifiDto} from '../guest-screens/wifi.dto';
import {
  CHECKOUT_TRIGGERS,
  type CheckoutTrigger,
} from '../reservations/reservation.entity';

export class ScheduleQueryDto {
  @UuidField({
    isOptional: true,
    description: 'This stay is listed even if it has ended.',
  })
  activeStayId?: string;
}

@ApiSchema({
  name: 'AdminPinHash',
  description: "PBKDF2-HMAC-SHA256 of the PIN's digits.",
})
class AdminPinHashDto {
  @TextField()
  saltHex!: string;

  @IntegerField()
  iterationCount!: number;

  @TextField()
  hashHex!: string;
}

@ApiSchema({name: 'ScheduleProperty'})
export class SchedulePropertyDto {
  @UuidField()
  id!: string;

  @TextField()
  name!: string;

  @TextField({isNullable: true})
  groupName!: string | null;

  @TextField({isNullable: true})
  timeZone!: string | null;

  @EnumField(LANGUAGES, 'Language')
  language!: Language;

  @EnumField(CLOCK_FORMATS, 'ClockFormat')
  clockFormat!: ClockFormat;

  @UuidField({isNullable: true})
  photoId!: string | null;

  @ObjectField(() => WifiDto, {
    isNullable: true,
    description: 'Null unless a listed stay has yet to end.',
  })
  wifi!: WifiDto | null;

  @TextField({isNullable: true})
  hostNote!: string | null;

  @TextField({isArray: true})
  hiddenPackageNames!: string[];
}

@ApiSchema({
  name: 'Activation',
  description: 'The latest link or enabling of guest mode.',
})
class ActivationDto {
  @UuidField()
  id!: string;

  @UuidField({
    isNullable: true,
    description: 'The stay that was in progress at that moment.',
  })
  stayId!: string | null;
}

@ApiSchema({name: 'Stay'})
export class StayDto {
  @UuidField()
  id!: string;

  @TextField({isNullable: true, description: 'Null once the stay has ended.'})
  guestFirstName!: string | null;

  @InstantField()
  arrivalAt!: Date;

  @InstantField({description: "The booking's own end, late checkout included."})
  departureAt!: Date;

  @InstantField({description: 'The effective checkout.'})
  checkoutAt!: Date;

  @UuidField()
  runId!: string;

  @EnumField(CHECKOUT_TRIGGERS, 'CheckoutTrigger')
  trigger!: CheckoutTrigger;

  @BooleanField({
    description: 'The stay has ended, and this TV owes no result for runId.',
  })
  isReported!: boolean;
}

@ApiSchema({name: 'ClearRequest'})
export class ClearRequestDto {
  @UuidField()
  id!: string;

  @UuidField()
  runId!: string;

  @EnumField(CLEAR_REQUEST_KINDS, 'ClearRequestKind')
  kind!: ClearRequestKind;

  @InstantField()
  requestedAt!: Date;
}

@ApiSchema({name: 'Schedule'})
export class ScheduleDto {
  @InstantField()
  serverTime!: Date;

  @BooleanField()
  guestMode!: boolean;

  @TextField({isNullable: true})
  roomLabel!: string | null;

  @ObjectField(() => AdminPinHashDto, {isNullable: true})
  adminPinHash!: AdminPinHashDto | null;

  @ObjectField(() => SchedulePropertyDto, {isNullable: true})
  property!: SchedulePropertyDto | null;

  @ObjectField(() => ActivationDto, {isNullable: true})
  activation!: ActivationDto | null;

  @ObjectField(() => StayDto, {
    isArray: true,
    description: 'In checkoutAt order.',
  })
  stays!: StayDto[];

  @ObjectField(() => ClearRequestDto, {
    isArray: true,
    description: 'Each is listed until a result names its id.',
  })
  clearRequests!: ClearRequestDto[];
}
