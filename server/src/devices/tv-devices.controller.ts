import {
  Body,
  Controller,
  HttpCode,
  HttpStatus,
  Ip,
  Param,
  Post,
  Put,
} from '@nestjs/common';
import {ApiCreatedResponse, ApiNoContentResponse} from '@nestjs/swagger';
import {DeviceOnly, Public} from '../auth/auth.decorators';
import {
  AppReportDto,
  GuestModeRequestDto,
  HeartbeatDto,
} from './device-report.dto';
import {DeviceSettingsService} from './device-settings.service';
import {
  DeviceRegistrationDto,
  DeviceRegistrationRequestDto,
  LinkCodeDto,
  SetupMailRequestDto,
} from './device-setup.dto';
import {DeviceSetupService} from './device-setup.service';
import {DeviceStatusService} from './device-status.service';
import {LinkCodesService} from './link-codes.service';

@Controller('devices')
export class TvDevicesController {
  constructor(
    private readonly linkCodes: LinkCodesService,
    private readonly settings: DeviceSettingsService,
    private readonly setup: DeviceSetupService,
    private readonly status: DeviceStatusService,
  ) {}

  @Post()
  @Public()
  @ApiCreatedResponse({type: DeviceRegistrationDto})
  registerDevice(
    @Body() body: DeviceRegistrationRequestDto,
    @Ip() clientAddress: string,
  ): Promise<DeviceRegistrationDto> {
    return this.setup.registerDevice(body, clientAddress);
  }

  @Post(':id/link-codes')
  @DeviceOnly()
  @ApiCreatedResponse({type: LinkCodeDto})
  createLinkCode(@Param('id') id: string): Promise<LinkCodeDto> {
    return this.linkCodes.createLinkCode(id);
  }

  @Post(':id/setup-mail')
  @DeviceOnly()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  requestSetupMail(
    @Param('id') id: string,
    @Body() body: SetupMailRequestDto,
    @Ip() clientAddress: string,
  ): Promise<void> {
    return this.setup.requestSetupMail(id, body.email, clientAddress);
  }

  @Post(':id/heartbeat')
  @DeviceOnly()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  sendHeartbeat(
    @Param('id') id: string,
    @Body() body: HeartbeatDto,
  ): Promise<void> {
    return this.status.saveHeartbeat(id, body);
  }

  @Put(':id/apps')
  @DeviceOnly()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  reportApps(
    @Param('id') id: string,
    @Body() body: AppReportDto,
  ): Promise<void> {
    return this.status.saveApps(id, body.apps);
  }

  @Put(':id/guest-mode')
  @DeviceOnly()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  setGuestMode(
    @Param('id') id: string,
    @Body() body: GuestModeRequestDto,
  ): Promise<void> {
    return this.settings.setGuestMode(id, body);
  }
}
