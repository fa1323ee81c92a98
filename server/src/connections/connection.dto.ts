import {ApiSchema} from '@nestjs/swagger';
import {
  CONNECTION_FAILURES,
  type ConnectionFailure,
} from '../booking-sources/booking-source.error';
import type {ConnectionKind} from '../booking-sources/booking-source.types';
import {
  BooleanField,
  EnumField,
  InstantField,
  IntegerField,
  TextField,
  UuidField,
} from '../common/fields';
import {createPageDto} from '../common/paging';
import {CONNECTION_STATUSES, type ConnectionStatus} from './connection.entity';
import {CONNECTION_KINDS} from './provider.dto';

@ApiSchema({name: 'Connection'})
export class ConnectionDto {
  @UuidField()
  id!: string;

  @EnumField(CONNECTION_KINDS, 'ConnectionKind')
  kind!: ConnectionKind;

  @TextField()
  provider!: string;

  @TextField({
    description: 'In English; the provider list has the translations.',
  })
  providerName!: string;

  @TextField()
  name!: string;

  @EnumField(CONNECTION_STATUSES, 'ConnectionStatus')
  status!: ConnectionStatus;

  @EnumField(CONNECTION_FAILURES, 'ConnectionFailure', {isNullable: true})
  failure!: ConnectionFailure | null;

  @InstantField({isNullable: true, description: 'The last successful sync.'})
  lastSyncAt!: Date | null;

  @IntegerField()
  propertyCount!: number;

  @IntegerField()
  deviceCount!: number;

  @IntegerField({description: 'Malformed records in the last successful sync.'})
  skippedRecordCount!: number;

  @TextField({isNullable: true})
  webhookUrl!: string | null;
}

@ApiSchema({name: 'ConnectionPage'})
export class ConnectionPageDto extends createPageDto(ConnectionDto) {}

@ApiSchema({name: 'ConnectionTestResult'})
export class ConnectionTestResultDto {
  @BooleanField()
  isOk!: boolean;

  @EnumField(CONNECTION_FAILURES, 'ConnectionFailure', {isNullable: true})
  failure!: ConnectionFailure | null;

  @IntegerField()
  propertyCount!: number;

  @IntegerField({description: 'Confirmed stays that have not ended.'})
  reservationCount!: number;
}
