import {Controller, Get, Query} from '@nestjs/common';
import {ApiOkResponse} from '@nestjs/swagger';
import {HostOnly} from '../auth/auth.decorators';
import {BookingSourceRegistry} from '../booking-sources/booking-source.registry';
import {ProviderListDto, ProviderQueryDto, toProviderDto} from './provider.dto';

@HostOnly()
@Controller('providers')
export class ProvidersController {
  constructor(private readonly registry: BookingSourceRegistry) {}

  @Get()
  @ApiOkResponse({type: ProviderListDto})
  listProviders(@Query() {language}: ProviderQueryDto): ProviderListDto {
    return {
      items: this.registry
        .listSources()
        .map(source => toProviderDto(source.description, language)),
    };
  }
}
