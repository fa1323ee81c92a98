import {ApiSchema} from '@nestjs/swagger';
import {InstantField, TextField, UuidField} from '../common/fields';

@ApiSchema({name: 'Account'})
export class AccountDto {
  @UuidField()
  id!: string;

  @TextField()
  email!: string;

  @InstantField()
  createdAt!: Date;
}
