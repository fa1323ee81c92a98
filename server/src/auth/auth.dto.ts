import {ApiSchema} from '@nestjs/swagger';
import {EmailField, TextField} from '../common/fields';

@ApiSchema({name: 'MagicLinkRequest'})
export class MagicLinkRequestDto {
  @EmailField()
  email!: string;
}

@ApiSchema({name: 'MagicLinkVerification'})
export class MagicLinkVerificationDto {
  @TextField({minLength: 1, maxLength: 200})
  token!: string;
}

@ApiSchema({name: 'Session'})
export class SessionDto {
  @TextField()
  sessionToken!: string;
}
