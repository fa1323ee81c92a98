import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {GuestScreensController} from './guest-screens.controller';
import {GuestScreensService} from './guest-screens.service';
import {PropertyPhoto} from './property-photo.entity';

@Module({
  imports: [TypeOrmModule.forFeature([PropertyPhoto])],
  controllers: [GuestScreensController],
  providers: [GuestScreensService],
})
export class GuestScreensModule {}
