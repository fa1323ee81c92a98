import {type DynamicModule, Module} from '@nestjs/common';
import {AccountModule} from './account/account.module';
import {AlertsModule} from './alerts/alerts.module';
import {AuthModule} from './auth/auth.module';
import type {BookingSource} from './booking-sources/booking-source.types';
import {BookingSourcesModule} from './booking-sources/booking-sources.module';
import {CheckoutsModule} from './checkouts/checkouts.module';
import type {Clock} from './clock/clock';
import {ClockModule} from './clock/clock.module';
import {ConfigModule} from './config/config.module';
import type {Settings} from './config/settings';
import {ConnectionsModule} from './connections/connections.module';
import {CryptoModule} from './crypto/crypto.module';
import {DatabaseModule} from './database/database.module';
import {DevicesModule} from './devices/devices.module';
import {EventsModule} from './events/events.module';
import {GuestScreensModule} from './guest-screens/guest-screens.module';
import {HealthController} from './health/health.controller';
import {JobsModule} from './jobs/jobs.module';
import {LandingPagesController} from './landing-pages/landing-pages.controller';
import {MailModule} from './mail/mail.module';
import {ManualStaysModule} from './manual-stays/manual-stays.module';
import {PropertiesModule} from './properties/properties.module';
import {RateLimitsModule} from './rate-limits/rate-limits.module';
import {ReservationsModule} from './reservations/reservations.module';
import {RetentionModule} from './retention/retention.module';
import {SchedulesModule} from './schedules/schedules.module';
import {SyncModule} from './sync/sync.module';

/** What an entry point passes in. */
export interface AppOptions {
  settings: Settings;
  clock: Clock;
  bookingSources: BookingSource[];
}

@Module({})
export class AppModule {
  static register({
    settings,
    clock,
    bookingSources,
  }: AppOptions): DynamicModule {
    return {
      module: AppModule,
      imports: [
        // Global modules, whose services any feature can inject.
        ConfigModule.register(settings),
        ClockModule.register(clock),
        BookingSourcesModule.register(bookingSources),
        DatabaseModule,
        CryptoModule,
        EventsModule,
        JobsModule,
        RateLimitsModule,
        MailModule,
        AlertsModule,

        AuthModule,
        AccountModule,
        ConnectionsModule,
        SyncModule,
        PropertiesModule,
        GuestScreensModule,
        ReservationsModule,
        ManualStaysModule,
        DevicesModule,
        SchedulesModule,
        CheckoutsModule,
        RetentionModule,
      ],
      controllers: [HealthController, LandingPagesController],
    };
  }
}
