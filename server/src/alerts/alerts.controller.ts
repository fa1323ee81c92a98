import {Controller, Get, Query} from '@nestjs/common';
import {ApiOkResponse} from '@nestjs/swagger';
import {CurrentHostId, HostOnly} from '../auth/auth.decorators';
import {PageQueryDto} from '../common/paging';
import {AlertPageDto} from './alert.dto';
import {AlertsService} from './alerts.service';

@Controller('alerts')
@HostOnly()
export class AlertsController {
  constructor(private readonly alerts: AlertsService) {}

  @Get()
  @ApiOkResponse({type: AlertPageDto, description: 'Newest first.'})
  listAlerts(
    @CurrentHostId() hostId: string,
    @Query() query: PageQueryDto,
  ): Promise<AlertPageDto> {
    return this.alerts.listAlerts(hostId, query);
  }
}
