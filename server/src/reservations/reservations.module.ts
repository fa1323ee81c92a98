import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {CheckoutOverride} from './checkout-override.entity';
import {GuestOverridesService} from './guest-overrides.service';
import {LateCheckoutsService} from './late-checkouts.service';
import {Reservation} from './reservation.entity';
import {ReservationWriter} from './reservation-writer.service';
import {ReservationsController} from './reservations.controller';

@Module({
  imports: [TypeOrmModule.forFeature([Reservation, CheckoutOverride])],
  controllers: [ReservationsController],
  providers: [ReservationWriter, GuestOverridesService, LateCheckoutsService],
  exports: [ReservationWriter],
})
export class ReservationsModule {}
