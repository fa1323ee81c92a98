import {type DynamicModule, Module} from '@nestjs/common';
import {BookingSourceRegistry} from './booking-source.registry';
import type {BookingSource} from './booking-source.types';

@Module({})
export class BookingSourcesModule {
  static register(sources: BookingSource[]): DynamicModule {
    return {
      module: BookingSourcesModule,
      global: true,
      providers: [
        {
          provide: BookingSourceRegistry,
          useValue: new BookingSourceRegistry(sources),
        },
      ],
      exports: [BookingSourceRegistry],
    };
  }
}
