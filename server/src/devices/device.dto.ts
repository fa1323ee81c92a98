import {ApiSchema} from '@nestjs/swagger';
import {
  BooleanField,
  EnumField,
  InstantField,
  ObjectField,
  TextField,
  UuidField,
} from '../common/fields';
import {
  DEVICE_STATES,
  type DeviceState,
  type MissingRight,
} from './device.entity';
import {
  AdminPinField,
  MissingRightsField,
  RoomLabelField,
} from './device-fields';

const LAST_RUN_RESULTS = ['pending', 'ready', 'partial'] as const;

@ApiSchema({name: 'DeviceLastRun'})
export class DeviceLastRunDto {
  @UuidField()
  runId!: string;

  @EnumField(LAST_RUN_RESULTS, 'LastRunResult')
  result!: (typeof LAST_RUN_RESULTS)[number];

  @InstantField({
    description:
      "When the TV finished; the run's start while its result is pending.",
  })
  at!: Date;
}

@ApiSchema({name: 'Device'})
export class DeviceDto {
  @UuidField()
  id!: string;

  @UuidField({isNullable: true})
  propertyId!: string | null;

  @TextField()
  model!: string;

  @TextField({isNullable: true})
  roomLabel!: string | null;

  @BooleanField()
  guestMode!: boolean;

  @EnumField(DEVICE_STATES, 'DeviceState')
  state!: DeviceState;

  @BooleanField()
  isOnline!: boolean;

  @InstantField({isNullable: true})
  lastSeenAt!: Date | null;

  @TextField()
  appVersion!: string;

  @MissingRightsField()
  missingRights!: MissingRight[];

  @BooleanField()
  hasDroppedUploads!: boolean;

  @ObjectField(() => DeviceLastRunDto, {isNullable: true})
  lastRun!: DeviceLastRunDto | null;
}

@ApiSchema({name: 'DeviceUpdate'})
export class DeviceUpdateDto {
  @RoomLabelField()
  roomLabel?: string | null;

  @BooleanField({isOptional: true})
  guestMode?: boolean;

  @AdminPinField({isOptional: true})
  adminPin?: string;
}
