import {
  Body,
  Controller,
  Delete,
  HttpCode,
  HttpStatus,
  Param,
  Post,
  Put,
} from '@nestjs/common';
import {ApiNoContentResponse, ApiOkResponse} from '@nestjs/swagger';
import {CurrentHostId, DeviceOnly, HostOnly} from '../auth/auth.decorators';
import {
  LateCheckoutRequestDto,
  OverrideRequestDto,
} from './checkout-override.dto';
import {GuestOverridesService} from './guest-overrides.service';
import {LateCheckoutsService} from './late-checkouts.service';
import {ReservationDto} from './reservation.dto';

@Controller()
export class ReservationsController {
  constructor(
    private readonly guestOverrides: GuestOverridesService,
    private readonly lateCheckouts: LateCheckoutsService,
  ) {}

  @Post('devices/:id/override')
  @DeviceOnly()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  createOverride(
    @Param('id') deviceId: string,
    @Body() body: OverrideRequestDto,
  ): Promise<void> {
    return this.guestOverrides.createOverride(deviceId, body);
  }

  @Put('reservations/:id/late-checkout')
  @HostOnly()
  @ApiOkResponse({type: ReservationDto})
  setLateCheckout(
    @CurrentHostId() hostId: string,
    @Param('id') id: string,
    @Body() body: LateCheckoutRequestDto,
  ): Promise<ReservationDto> {
    return this.lateCheckouts.setLateCheckout(hostId, id, body.checkoutAt);
  }

  @Delete('reservations/:id/late-checkout')
  @HostOnly()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  removeLateCheckout(
    @CurrentHostId() hostId: string,
    @Param('id') id: string,
  ): Promise<void> {
    return this.lateCheckouts.removeLateCheckout(hostId, id);
  }
}
