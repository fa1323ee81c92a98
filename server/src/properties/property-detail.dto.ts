import {ApiSchema} from '@nestjs/swagger';
import {
  EnumField,
  InstantField,
  ObjectField,
  TextField,
  TimeOfDayField,
  TimeZoneField,
  UuidField,
} from '../common/fields';
import {
  CONNECTION_STATUSES,
  type ConnectionStatus,
} from '../connections/connection.entity';
import {DeviceDto} from '../devices/device.dto';
import {ReservationDto} from '../reservations/reservation.dto';
import {PropertySummaryDto} from './property-summary.dto';
import {MAX_PROPERTY_NAME_LENGTH} from './property.entity';

@ApiSchema({name: 'PropertyConnection'})
class PropertyConnectionDto {
  @UuidField()
  id!: string;

  @TextField()
  provider!: string;

  @TextField()
  providerName!: string;

  @EnumField(CONNECTION_STATUSES, 'ConnectionStatus')
  status!: ConnectionStatus;

  @InstantField({isNullable: true})
  lastSyncAt!: Date | null;
}

@ApiSchema({name: 'PropertyDetail'})
export class PropertyDetailDto extends PropertySummaryDto {
  @TimeOfDayField()
  defaultCheckInTime!: string;

  @TimeOfDayField()
  defaultCheckoutTime!: string;

  @ObjectField(() => PropertyConnectionDto)
  connection!: PropertyConnectionDto;

  @ObjectField(() => ReservationDto, {isNullable: true})
  currentStay!: ReservationDto | null;

  @ObjectField(() => ReservationDto, {isArray: true})
  upcomingStays!: ReservationDto[];

  @ObjectField(() => DeviceDto, {isArray: true})
  devices!: DeviceDto[];
}

@ApiSchema({name: 'PropertyUpdate'})
export class PropertyUpdateDto {
  @TextField({
    isOptional: true,
    minLength: 1,
    maxLength: MAX_PROPERTY_NAME_LENGTH,
    description:
      'Only for a calendar feed; a booking system names its own properties.',
  })
  name?: string;

  @TimeZoneField({isOptional: true})
  timeZone?: string;

  @TimeOfDayField({isOptional: true})
  defaultCheckInTime?: string;

  @TimeOfDayField({isOptional: true})
  defaultCheckoutTime?: string;
}
