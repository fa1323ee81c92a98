import {ApiSchema} from '@nestjs/swagger';
import {TextField} from '../common/fields';

@ApiSchema({name: 'Wifi'})
export class WifiDto {
  @TextField({minLength: 1, maxLength: 32})
  ssid!: string;

  @TextField({
    isNullable: true,
    isVerbatim: true,
    maxLength: 64,
    description: 'Null for an open network.',
  })
  password!: string | null;
}
