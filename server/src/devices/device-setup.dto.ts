import {ApiSchema} from '@nestjs/swagger';
import {EmailField, InstantField, TextField, UuidField} from '../common/fields';
import {AppVersionField} from './device-fields';

const MAX_MODEL_LENGTH = 200;

@ApiSchema({name: 'DeviceRegistrationRequest'})
export class DeviceRegistrationRequestDto {
  @TextField({minLength: 1, maxLength: MAX_MODEL_LENGTH})
  model!: string;

  @AppVersionField()
  appVersion!: string;
}

@ApiSchema({name: 'DeviceRegistration'})
export class DeviceRegistrationDto {
  @UuidField()
  id!: string;

  @TextField()
  deviceToken!: string;
}

@ApiSchema({name: 'LinkCode'})
export class LinkCodeDto {
  @TextField()
  code!: string;

  @InstantField()
  expiresAt!: Date;

  @TextField({description: 'The content of the QR code.'})
  url!: string;
}

@ApiSchema({name: 'SetupMailRequest'})
export class SetupMailRequestDto {
  @EmailField()
  email!: string;
}
