import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  Patch,
  Post,
} from '@nestjs/common';
import {
  ApiCreatedResponse,
  ApiNoContentResponse,
  ApiOkResponse,
} from '@nestjs/swagger';
import {CurrentHostId, HostOnly} from '../auth/auth.decorators';
import {DeviceDto, DeviceUpdateDto} from './device.dto';
import {
  ClearingDto,
  LinkPreviewDto,
  LinkPreviewRequestDto,
  LinkRequestDto,
} from './device-link.dto';
import {DeviceLinkService} from './device-link.service';
import {DeviceSettingsService} from './device-settings.service';

@Controller()
@HostOnly()
export class HostDevicesController {
  constructor(
    private readonly links: DeviceLinkService,
    private readonly settings: DeviceSettingsService,
  ) {}

  @Post('link/preview')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({type: LinkPreviewDto})
  previewLink(
    @CurrentHostId() hostId: string,
    @Body() body: LinkPreviewRequestDto,
  ): Promise<LinkPreviewDto> {
    return this.links.previewLink(hostId, body);
  }

  @Post('link')
  @ApiCreatedResponse({type: DeviceDto})
  linkDevice(
    @CurrentHostId() hostId: string,
    @Body() body: LinkRequestDto,
  ): Promise<DeviceDto> {
    return this.links.linkDevice(hostId, body);
  }

  @Delete('devices/:id/link')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  unlinkDevice(
    @CurrentHostId() hostId: string,
    @Param('id') id: string,
  ): Promise<void> {
    return this.links.unlinkDevice(hostId, id);
  }

  @Patch('devices/:id')
  @ApiOkResponse({type: DeviceDto})
  updateDevice(
    @CurrentHostId() hostId: string,
    @Param('id') id: string,
    @Body() body: DeviceUpdateDto,
  ): Promise<DeviceDto> {
    return this.settings.updateDevice(hostId, id, body);
  }

  @Get('devices/:id/guest-mode-preview')
  @ApiOkResponse({type: ClearingDto})
  previewGuestMode(
    @CurrentHostId() hostId: string,
    @Param('id') id: string,
  ): Promise<ClearingDto> {
    return this.settings.previewGuestMode(hostId, id);
  }
}
