import {ApiSchema} from '@nestjs/swagger';
import {EnumField, InstantField, TextField, UuidField} from '../common/fields';
import {createPageDto} from '../common/paging';
import {ALERT_TYPES, type Alert, type AlertType} from './alert.entity';

@ApiSchema({name: 'Alert'})
export class AlertDto {
  @UuidField()
  id!: string;

  @EnumField(ALERT_TYPES, 'AlertType')
  type!: AlertType;

  @InstantField()
  createdAt!: Date;

  @UuidField({isNullable: true})
  propertyId!: string | null;

  @TextField({
    isNullable: true,
    description: 'For a hotel room, it starts with the name of the hotel.',
  })
  propertyName!: string | null;

  @UuidField({isNullable: true})
  runId!: string | null;

  @UuidField({isNullable: true})
  connectionId!: string | null;

  @TextField({isNullable: true})
  connectionName!: string | null;

  @TextField({isArray: true})
  roomLabels!: string[];
}

@ApiSchema({name: 'AlertPage'})
export class AlertPageDto extends createPageDto(AlertDto) {}

/** `alert` must have its property and connection loaded. */
export function toAlertDto(alert: Alert): AlertDto {
  const {property, connection} = alert;
  return {
    id: alert.id,
    type: alert.type,
    createdAt: alert.createdAt,
    propertyId: alert.propertyId,
    propertyName: property
      ? [property.groupName, property.name].filter(Boolean).join(' · ')
      : null,
    runId: alert.runId,
    connectionId: alert.connectionId,
    connectionName: connection?.name ?? null,
    roomLabels: alert.roomLabels,
  };
}
