import {ApiProperty, ApiSchema} from '@nestjs/swagger';
import {ValidateBy} from 'class-validator';
import {z} from 'zod';
import type {Credential} from '../booking-sources/booking-source.types';
import {
  ObjectField,
  TextField,
  TimeOfDayField,
  TimeZoneField,
} from '../common/fields';
import {MAX_PROPERTY_NAME_LENGTH} from '../properties/property.entity';

const MAX_CREDENTIAL_VALUE_LENGTH = 4000;
const MAX_PROVIDER_ID_LENGTH = 40;

const credentialSchema = z.record(
  z.string(),
  z.string().max(MAX_CREDENTIAL_VALUE_LENGTH),
);

@ApiSchema({name: 'FeedProperty'})
class FeedPropertyDto {
  @TextField({minLength: 1, maxLength: MAX_PROPERTY_NAME_LENGTH})
  name!: string;

  @TimeZoneField()
  timeZone!: string;

  @TimeOfDayField()
  defaultCheckInTime!: string;

  @TimeOfDayField()
  defaultCheckoutTime!: string;
}

@ApiSchema({name: 'CredentialInput'})
export class CredentialInputDto {
  @ApiProperty({
    type: 'object',
    additionalProperties: {
      type: 'string',
      maxLength: MAX_CREDENTIAL_VALUE_LENGTH,
    },
    description: "The value of each of the provider's fields, by name.",
  })
  @ValidateBy(
    {
      name: 'isCredential',
      validator: {validate: value => credentialSchema.safeParse(value).success},
    },
    {
      message: `credential must be an object of strings of at most ${MAX_CREDENTIAL_VALUE_LENGTH} characters`,
    },
  )
  credential!: Credential;
}

@ApiSchema({name: 'ConnectionInput'})
export class ConnectionInputDto extends CredentialInputDto {
  @TextField({minLength: 1, maxLength: MAX_PROVIDER_ID_LENGTH})
  provider!: string;

  @ObjectField(() => FeedPropertyDto, {isOptional: true})
  property?: FeedPropertyDto;
}
