import {Controller, Get, HttpStatus} from '@nestjs/common';
import {ApiOkResponse, ApiSchema} from '@nestjs/swagger';
import {DataSource} from 'typeorm';
import {Public} from '../auth/auth.decorators';
import {ApiException} from '../common/api-exception';
import {TextField} from '../common/fields';

@ApiSchema({name: 'Health'})
class HealthDto {
  @TextField()
  status!: 'ok';
}

@Controller('health')
export class HealthController {
  constructor(private readonly dataSource: DataSource) {}

  @Get()
  @Public()
  @ApiOkResponse({type: HealthDto})
  async getHealth(): Promise<HealthDto> {
    try {
      await this.dataSource.query('SELECT 1');
    } catch {
      throw new ApiException(
        HttpStatus.SERVICE_UNAVAILABLE,
        'databaseUnavailable',
        'PostgreSQL does not answer',
      );
    }
    return {status: 'ok'};
  }
}
