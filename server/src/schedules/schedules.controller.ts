import {Controller, Get, Param, Query} from '@nestjs/common';
import {ApiOkResponse} from '@nestjs/swagger';
import {DeviceOnly} from '../auth/auth.decorators';
import {ScheduleDto, ScheduleQueryDto} from './schedule.dto';
import {SchedulesService} from './schedules.service';

@Controller()
export class SchedulesController {
  constructor(private readonly schedules: SchedulesService) {}

  @Get('devices/:id/schedule')
  @DeviceOnly()
  @ApiOkResponse({type: ScheduleDto})
  getSchedule(
    @Param('id') deviceId: string,
    @Query() query: ScheduleQueryDto,
  ): Promise<ScheduleDto> {
    return this.schedules.getSchedule(deviceId, query.activeStayId);
  }
}
