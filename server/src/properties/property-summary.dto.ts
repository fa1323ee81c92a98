import {ApiSchema} from '@nestjs/swagger';
import {
  EnumField,
  InstantField,
  IntegerField,
  TextField,
  UuidField,
} from '../common/fields';
import {createPageDto, PageQueryDto} from '../common/paging';

const PROPERTY_STATUSES = [
  'occupied',
  'checkingOut',
  'ready',
  'noDevices',
] as const;
const PROPERTY_PROBLEMS = [
  'partialCheckout',
  'deviceSilent',
  'setupIncomplete',
  'deviceOffline',
  'connectionFailing',
  'timeZoneMissing',
  'missingFromSource',
] as const;

export class PropertyListQueryDto extends PageQueryDto {
  @TextField({
    isOptional: true,
    maxLength: 200,
    description:
      'Words that must all occur in the name or the group name, in any case, with or without accents.',
  })
  search?: string;

  @UuidField({isOptional: true})
  connectionId?: string;
}

@ApiSchema({name: 'PropertySummary'})
export class PropertySummaryDto {
  @UuidField()
  id!: string;

  @TextField()
  name!: string;

  @TextField({isNullable: true})
  groupName!: string | null;

  @UuidField()
  connectionId!: string;

  @TextField({isNullable: true})
  timeZone!: string | null;

  @EnumField(PROPERTY_STATUSES, 'PropertyStatus')
  status!: (typeof PROPERTY_STATUSES)[number];

  @EnumField(PROPERTY_PROBLEMS, 'PropertyProblem', {isArray: true})
  problems!: (typeof PROPERTY_PROBLEMS)[number][];

  @IntegerField()
  deviceCount!: number;

  @IntegerField()
  onlineDeviceCount!: number;

  @InstantField({isNullable: true})
  nextCheckoutAt!: Date | null;
}

@ApiSchema({name: 'PropertySummaryPage'})
export class PropertySummaryPageDto extends createPageDto(PropertySummaryDto) {}

@ApiSchema({name: 'PropertyOverview'})
export class PropertyOverviewDto {
  @IntegerField()
  propertyCount!: number;

  @IntegerField({
    description:
      'Properties whose next checkout is today in their own time zone.',
  })
  leavingTodayCount!: number;

  @IntegerField()
  deviceCount!: number;

  @IntegerField()
  onlineDeviceCount!: number;

  @IntegerField({description: 'Properties with at least one problem.'})
  problemCount!: number;
}

export function toPropertySummaryDto(
  row: PropertySummaryDto,
): PropertySummaryDto {
  return {
    id: row.id,
    name: row.name,
    groupName: row.groupName,
    connectionId: row.connectionId,
    timeZone: row.timeZone,
    status: row.status,
    problems: row.problems,
    deviceCount: row.deviceCount,
    onlineDeviceCount: row.onlineDeviceCount,
    nextCheckoutAt: row.nextCheckoutAt,
  };
}
