import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {ReservationsModule} from '../reservations/reservations.module';
import {PropertyRescheduler} from './property-rescheduler.service';
import {ProviderRequestLimiter} from './provider-request-limiter.service';
import {ProviderToken} from './provider-token.entity';
import {ProviderTokensService} from './provider-tokens.service';
import {RecentChangesService} from './recent-changes.service';
import {SnapshotImporter} from './snapshot-importer.service';
import {SourceReader} from './source-reader.service';
import {StayImporter} from './stay-importer.service';
import {SyncQueue} from './sync-queue.service';
import {SyncRunner} from './sync-runner.service';
import {SyncScheduler} from './sync-scheduler.service';
import {WebhooksController} from './webhooks.controller';

@Module({
  imports: [TypeOrmModule.forFeature([ProviderToken]), ReservationsModule],
  controllers: [WebhooksController],
  providers: [
    PropertyRescheduler,
    ProviderRequestLimiter,
    ProviderTokensService,
    RecentChangesService,
    SnapshotImporter,
    SourceReader,
    StayImporter,
    SyncQueue,
    SyncRunner,
    SyncScheduler,
  ],
  exports: [PropertyRescheduler, SnapshotImporter, SourceReader, SyncScheduler],
})
export class SyncModule {}
