import {ApiSchema} from '@nestjs/swagger';
import {
  BooleanField,
  EnumField,
  InstantField,
  IntegerField,
  ObjectField,
  TextField,
  UuidField,
} from '../common/fields';
import {createPageDto, PageQueryDto} from '../common/paging';
import {
  CHECKOUT_TRIGGERS,
  type CheckoutTrigger,
} from '../reservations/reservation.entity';
import {
  DEVICE_RUN_RESULTS,
  type DeviceRunResult,
  RUN_RESULTS,
  type RunResult,
} from './run-results';
import {AccountsResultDto, AppResultDto} from './run-results.dto';

export class RunQueryDto extends PageQueryDto {
  @UuidField({isOptional: true})
  propertyId?: string;
}

@ApiSchema({name: 'SignOutRequest'})
export class SignOutRequestDto {
  @UuidField({
    isNullable: true,
    description: 'The stay in progress that the host saw; null between stays.',
  })
  reservationId!: string | null;
}

@ApiSchema({name: 'RunSummary'})
export class RunSummaryDto {
  @UuidField()
  id!: string;

  @UuidField()
  propertyId!: string;

  @TextField()
  propertyName!: string;

  @TextField({isNullable: true})
  groupName!: string | null;

  @TextField({isNullable: true})
  timeZone!: string | null;

  @EnumField(CHECKOUT_TRIGGERS, 'CheckoutTrigger')
  trigger!: CheckoutTrigger;

  @InstantField()
  startedAt!: Date;

  @InstantField({isNullable: true})
  finishedAt!: Date | null;

  @EnumField(RUN_RESULTS, 'RunResult')
  result!: RunResult;

  @IntegerField()
  deviceCount!: number;

  @IntegerField()
  reportedDeviceCount!: number;

  @IntegerField()
  failedAppCount!: number;
}

@ApiSchema({name: 'RunSummaryPage'})
export class RunSummaryPageDto extends createPageDto(RunSummaryDto) {}

@ApiSchema({name: 'RunDevice'})
export class RunDeviceDto {
  @UuidField()
  deviceId!: string;

  @TextField({isNullable: true})
  roomLabel!: string | null;

  @TextField()
  model!: string;

  @EnumField(DEVICE_RUN_RESULTS, 'DeviceRunResult')
  result!: DeviceRunResult;

  @InstantField({isNullable: true})
  finishedAt!: Date | null;

  @BooleanField()
  isRetryPending!: boolean;

  @ObjectField(() => AppResultDto, {isArray: true})
  apps!: AppResultDto[];

  @ObjectField(() => AccountsResultDto, {isNullable: true})
  accounts!: AccountsResultDto | null;
}

@ApiSchema({name: 'RunDetail'})
export class RunDetailDto extends RunSummaryDto {
  @ObjectField(() => RunDeviceDto, {isArray: true})
  devices!: RunDeviceDto[];
}
