import {
  Body,
  Controller,
  Delete,
  Get,
  Param,
  Patch,
  Put,
  Req,
  StreamableFile,
} from '@nestjs/common';
import {ApiBody, ApiConsumes, ApiOkResponse} from '@nestjs/swagger';
import type {FastifyRequest} from 'fastify';
import {CurrentHostId, DeviceOnly, HostOnly} from '../auth/auth.decorators';
import {
  GuestScreenDto,
  GuestScreenUpdateDto,
  PhotoUploadDto,
} from './guest-screen.dto';
import {GuestScreensService} from './guest-screens.service';
import {readPhotoUpload} from './read-photo-upload';

@Controller()
export class GuestScreensController {
  constructor(private readonly guestScreens: GuestScreensService) {}

  @Get('properties/:id/guest-screen')
  @HostOnly()
  @ApiOkResponse({type: GuestScreenDto})
  getGuestScreen(
    @CurrentHostId() hostId: string,
    @Param('id') propertyId: string,
  ): Promise<GuestScreenDto> {
    return this.guestScreens.getGuestScreen(hostId, propertyId);
  }

  @Patch('properties/:id/guest-screen')
  @HostOnly()
  @ApiOkResponse({type: GuestScreenDto})
  updateGuestScreen(
    @CurrentHostId() hostId: string,
    @Param('id') propertyId: string,
    @Body() body: GuestScreenUpdateDto,
  ): Promise<GuestScreenDto> {
    return this.guestScreens.updateGuestScreen(hostId, propertyId, body);
  }

  @Put('properties/:id/photo')
  @HostOnly()
  @ApiConsumes('multipart/form-data')
  @ApiBody({type: PhotoUploadDto})
  @ApiOkResponse({type: GuestScreenDto})
  uploadPropertyPhoto(
    @CurrentHostId() hostId: string,
    @Param('id') propertyId: string,
    @Req() request: FastifyRequest,
  ): Promise<GuestScreenDto> {
    return this.guestScreens.replacePhoto(hostId, propertyId, () =>
      readPhotoUpload(request),
    );
  }

  @Delete('properties/:id/photo')
  @HostOnly()
  @ApiOkResponse({type: GuestScreenDto})
  deletePropertyPhoto(
    @CurrentHostId() hostId: string,
    @Param('id') propertyId: string,
  ): Promise<GuestScreenDto> {
    return this.guestScreens.deletePhoto(hostId, propertyId);
  }

  @Get('devices/:id/photo')
  @DeviceOnly()
  @ApiOkResponse({
    content: {'image/jpeg': {schema: {type: 'string', format: 'binary'}}},
  })
  async getDevicePhoto(@Param('id') deviceId: string): Promise<StreamableFile> {
    return new StreamableFile(
      await this.guestScreens.getDevicePhoto(deviceId),
      {type: 'image/jpeg'},
    );
  }
}
