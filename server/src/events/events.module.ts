import {Global, Module} from '@nestjs/common';
import {EventListener} from './event-listener';
import {EventPublisher} from './event-publisher';
import {EventsController} from './events.controller';
import {StreamRegistry} from './stream-registry';

@Global()
@Module({
  controllers: [EventsController],
  providers: [EventPublisher, EventListener, StreamRegistry],
  exports: [EventPublisher, StreamRegistry],
})
export class EventsModule {}
