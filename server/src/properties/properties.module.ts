import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {SyncModule} from '../sync/sync.module';
import {PropertiesController} from './properties.controller';
import {PropertiesService} from './properties.service';
import {PropertyListService} from './property-list.service';
import {Property} from './property.entity';
import {TimeZonesController} from './time-zones.controller';

@Module({
  imports: [TypeOrmModule.forFeature([Property]), SyncModule],
  controllers: [PropertiesController, TimeZonesController],
  providers: [PropertiesService, PropertyListService],
})
export class PropertiesModule {}
