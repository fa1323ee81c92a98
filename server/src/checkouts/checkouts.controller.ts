import {
  Body,
  Controller,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  Post,
  Query,
} from '@nestjs/common';
import {ApiNoContentResponse, ApiOkResponse} from '@nestjs/swagger';
import {
  CurrentDeviceId,
  CurrentHostId,
  DeviceOnly,
  HostOnly,
} from '../auth/auth.decorators';
import {ClearRequestsService} from './clear-requests.service';
import {
  RunDetailDto,
  RunQueryDto,
  RunSummaryPageDto,
  SignOutRequestDto,
} from './run.dto';
import {RunResultsDto} from './run-results.dto';
import {RunResultsService} from './run-results.service';
import {RunsService} from './runs.service';

@Controller()
export class CheckoutsController {
  constructor(
    private readonly clearRequests: ClearRequestsService,
    private readonly results: RunResultsService,
    private readonly runs: RunsService,
  ) {}

  @Get('runs')
  @HostOnly()
  @ApiOkResponse({type: RunSummaryPageDto})
  listRuns(
    @CurrentHostId() hostId: string,
    @Query() query: RunQueryDto,
  ): Promise<RunSummaryPageDto> {
    return this.runs.listRuns(hostId, query);
  }

  @Get('runs/:id')
  @HostOnly()
  @ApiOkResponse({type: RunDetailDto})
  getRun(
    @CurrentHostId() hostId: string,
    @Param('id') id: string,
  ): Promise<RunDetailDto> {
    return this.runs.getRun(hostId, id);
  }

  @Post('runs/:id/retry')
  @HostOnly()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({type: RunDetailDto})
  retryRun(
    @CurrentHostId() hostId: string,
    @Param('id') id: string,
  ): Promise<RunDetailDto> {
    return this.clearRequests.retryRun(hostId, id);
  }

  @Post('runs/:id/results')
  @DeviceOnly()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  uploadRunResults(
    @CurrentDeviceId() deviceId: string,
    @Param('id') id: string,
    @Body() body: RunResultsDto,
  ): Promise<void> {
    return this.results.saveResults(deviceId, id, body);
  }

  @Post('properties/:id/sign-out')
  @HostOnly()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  signOutProperty(
    @CurrentHostId() hostId: string,
    @Param('id') id: string,
    @Body() body: SignOutRequestDto,
  ): Promise<void> {
    return this.clearRequests.signOutProperty(hostId, id, body.reservationId);
  }
}
