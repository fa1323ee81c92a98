import {type DynamicModule, Module} from '@nestjs/common';
import {Clock} from './clock';
import {Ticker} from './ticker';

@Module({})
export class ClockModule {
  static register(clock: Clock): DynamicModule {
    return {
      module: ClockModule,
      global: true,
      providers: [{provide: Clock, useValue: clock}, Ticker],
      exports: [Clock, Ticker],
    };
  }
}
