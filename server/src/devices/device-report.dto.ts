import {ApiSchema} from '@nestjs/swagger';
import {
  BooleanField,
  EnumField,
  InstantField,
  IntegerField,
  ObjectField,
  UuidField,
} from '../common/fields';
import {
  DEVICE_STATES,
  type DeviceState,
  type MissingRight,
} from './device.entity';
import {
  AppLabelField,
  AppVersionField,
  MAX_APP_COUNT,
  MissingRightsField,
  PackageNameField,
} from './device-fields';

@ApiSchema({name: 'Heartbeat'})
export class HeartbeatDto {
  @AppVersionField()
  appVersion!: string;

  @EnumField(DEVICE_STATES, 'DeviceState')
  state!: DeviceState;

  @UuidField({isNullable: true})
  activeStayId!: string | null;

  @BooleanField()
  isClearRequired!: boolean;

  @BooleanField()
  updateDeferred!: boolean;

  @MissingRightsField()
  missingRights!: MissingRight[];

  @IntegerField({
    description: 'Uploads dropped since the last acknowledged heartbeat.',
  })
  droppedUploadCount!: number;
}

@ApiSchema({name: 'ReportedApp'})
export class ReportedAppDto {
  @PackageNameField()
  packageName!: string;

  @AppLabelField()
  label!: string;

  @BooleanField()
  isCleared!: boolean;
}

@ApiSchema({name: 'AppReport'})
export class AppReportDto {
  @ObjectField(() => ReportedAppDto, {isArray: true, maxItems: MAX_APP_COUNT})
  apps!: ReportedAppDto[];
}

@ApiSchema({name: 'GuestModeRequest'})
export class GuestModeRequestDto {
  @BooleanField()
  guestMode!: boolean;

  @UuidField({description: 'Chosen by the TV, and used when enabling.'})
  activationId!: string;

  @UuidField({isNullable: true})
  stayId!: string | null;

  @InstantField()
  requestedAt!: Date;
}
