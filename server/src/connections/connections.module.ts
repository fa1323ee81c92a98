import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {DevicesModule} from '../devices/devices.module';
import {SyncModule} from '../sync/sync.module';
import {ConnectionQueries} from './connection-queries.service';
import {ConnectionTester} from './connection-tester.service';
import {Connection} from './connection.entity';
import {ConnectionsController} from './connections.controller';
import {ConnectionsService} from './connections.service';
import {ProvidersController} from './providers.controller';

@Module({
  imports: [TypeOrmModule.forFeature([Connection]), DevicesModule, SyncModule],
  controllers: [ConnectionsController, ProvidersController],
  providers: [ConnectionQueries, ConnectionTester, ConnectionsService],
  exports: [ConnectionsService],
})
export class ConnectionsModule {}
