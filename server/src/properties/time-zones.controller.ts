import {Controller, Get} from '@nestjs/common';
import {ApiOkResponse, ApiSchema} from '@nestjs/swagger';
import {timeZonesNames} from '@vvo/tzdb';
import {HostOnly} from '../auth/auth.decorators';
import {TextField} from '../common/fields';

@ApiSchema({name: 'TimeZoneList'})
class TimeZoneListDto {
  @TextField({isArray: true})
  items!: string[];
}

/** Hermes, the phone's JavaScript engine, cannot list time zones, and Node lists obsolete names. */
@Controller('time-zones')
@HostOnly()
export class TimeZonesController {
  @Get()
  @ApiOkResponse({type: TimeZoneListDto})
  listTimeZones(): TimeZoneListDto {
    return {items: timeZonesNames};
  }
}
