import {ApiPropertyOptional, ApiSchema} from '@nestjs/swagger';
import {IntegerField, TextField} from '../common/fields';

@ApiSchema({name: 'ApiError'})
export class ApiErrorDto {
  @IntegerField({minimum: 400, maximum: 599})
  statusCode!: number;

  @TextField({
    description: 'A stable camelCase identifier, which clients translate.',
  })
  code!: string;

  @TextField()
  message!: string;

  @ApiPropertyOptional({
    type: 'object',
    additionalProperties: {type: 'string'},
    description: 'A message for each invalid field.',
  })
  fields?: Record<string, string>;
}
