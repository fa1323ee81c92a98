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
import {
  ApiCreatedResponse,
  ApiNoContentResponse,
  ApiOkResponse,
} from '@nestjs/swagger';
import {CurrentHostId, HostOnly} from '../auth/auth.decorators';
import {ReservationDto} from '../reservations/reservation.dto';
import {ManualStayInputDto} from './manual-stay.dto';
import {ManualStaysService} from './manual-stays.service';

@HostOnly()
@Controller()
export class ManualStaysController {
  constructor(private readonly manualStays: ManualStaysService) {}

  @Post('properties/:id/manual-stays')
  @ApiCreatedResponse({type: ReservationDto})
  createManualStay(
    @CurrentHostId() hostId: string,
    @Param('id') propertyId: string,
    @Body() body: ManualStayInputDto,
  ): Promise<ReservationDto> {
    return this.manualStays.createManualStay(hostId, propertyId, body);
  }

  @Put('manual-stays/:id')
  @ApiOkResponse({type: ReservationDto})
  updateManualStay(
    @CurrentHostId() hostId: string,
    @Param('id') id: string,
    @Body() body: ManualStayInputDto,
  ): Promise<ReservationDto> {
    return this.manualStays.updateManualStay(hostId, id, body);
  }

  @Delete('manual-stays/:id')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  cancelManualStay(
    @CurrentHostId() hostId: string,
    @Param('id') id: string,
  ): Promise<void> {
    return this.manualStays.cancelManualStay(hostId, id);
  }
}
