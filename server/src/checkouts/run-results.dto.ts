import {ApiSchema} from '@nestjs/swagger';
import {
  EnumField,
  InstantField,
  ObjectField,
  UuidField,
} from '../common/fields';
import {
  AppLabelField,
  MAX_APP_COUNT,
  PackageNameField,
} from '../devices/device-fields';
import {
  CHECKOUT_TRIGGERS,
  type CheckoutTrigger,
} from '../reservations/reservation.entity';
import {
  CLEAR_ERRORS,
  CLEAR_STATUSES,
  type ClearError,
  type ClearStatus,
  PASS_OUTCOMES,
  type PassOutcome,
} from './run-results';

class ItemResultDto {
  @EnumField(CLEAR_STATUSES, 'ClearStatus')
  status!: ClearStatus;

  @EnumField(CLEAR_ERRORS, 'ClearError', {isNullable: true})
  error!: ClearError | null;
}

@ApiSchema({name: 'AccountsResult'})
export class AccountsResultDto extends ItemResultDto {}

@ApiSchema({name: 'AppResult'})
export class AppResultDto extends ItemResultDto {
  @PackageNameField()
  packageName!: string;

  @AppLabelField()
  label!: string;
}

@ApiSchema({name: 'RunResults'})
export class RunResultsDto {
  @UuidField({
    isNullable: true,
    description: 'Null for a pass outside a booked stay.',
  })
  stayId!: string | null;

  @UuidField({isNullable: true})
  clearRequestId!: string | null;

  @EnumField(CHECKOUT_TRIGGERS, 'CheckoutTrigger')
  trigger!: CheckoutTrigger;

  @InstantField()
  startedAt!: Date;

  @InstantField()
  finishedAt!: Date;

  @EnumField(PASS_OUTCOMES, 'PassOutcome', {
    description:
      '`skipped`: the TV had nothing to clear, or dropped a late run.',
  })
  outcome!: PassOutcome;

  @ObjectField(() => AppResultDto, {
    isArray: true,
    maxItems: MAX_APP_COUNT,
    description: 'A retry lists only the retried apps.',
  })
  apps!: AppResultDto[];

  @ObjectField(() => AccountsResultDto, {isNullable: true})
  accounts!: AccountsResultDto | null;
}
