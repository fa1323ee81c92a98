import {Body, Controller, Get, Param, Patch, Query} from '@nestjs/common';
import {ApiOkResponse} from '@nestjs/swagger';
import {CurrentHostId, HostOnly} from '../auth/auth.decorators';
import {PropertiesService} from './properties.service';
import {PropertyDetailDto, PropertyUpdateDto} from './property-detail.dto';
import {PropertyListService} from './property-list.service';
import {
  PropertyListQueryDto,
  PropertyOverviewDto,
  PropertySummaryPageDto,
} from './property-summary.dto';

@Controller('properties')
@HostOnly()
export class PropertiesController {
  constructor(
    private readonly properties: PropertiesService,
    private readonly propertyList: PropertyListService,
  ) {}

  @Get()
  @ApiOkResponse({
    type: PropertySummaryPageDto,
    description: 'Problems first, then by next checkout.',
  })
  listProperties(
    @CurrentHostId() hostId: string,
    @Query() query: PropertyListQueryDto,
  ): Promise<PropertySummaryPageDto> {
    return this.propertyList.listProperties(hostId, query);
  }

  @Get('overview')
  @ApiOkResponse({type: PropertyOverviewDto})
  getPropertyOverview(
    @CurrentHostId() hostId: string,
  ): Promise<PropertyOverviewDto> {
    return this.propertyList.getOverview(hostId);
  }

  @Get(':id')
  @ApiOkResponse({type: PropertyDetailDto})
  getProperty(
    @CurrentHostId() hostId: string,
    @Param('id') propertyId: string,
  ): Promise<PropertyDetailDto> {
    return this.properties.getProperty(hostId, propertyId);
  }

  @Patch(':id')
  @ApiOkResponse({type: PropertyDetailDto})
  updateProperty(
    @CurrentHostId() hostId: string,
    @Param('id') propertyId: string,
    @Body() body: PropertyUpdateDto,
  ): Promise<PropertyDetailDto> {
    return this.properties.updateProperty(hostId, propertyId, body);
  }
}
