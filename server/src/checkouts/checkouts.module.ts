import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {ReservationsModule} from '../reservations/reservations.module';
import {AppClearResult} from './app-clear-result.entity';
import {CheckoutRun} from './checkout-run.entity';
import {CheckoutsController} from './checkouts.controller';
import {ClearRequestsService} from './clear-requests.service';
import {DueRunsService} from './due-runs.service';
import {RunDevice} from './run-device.entity';
import {RunResultsService} from './run-results.service';
import {RunsService} from './runs.service';
import {SilentDevicesService} from './silent-devices.service';

@Module({
  imports: [
    TypeOrmModule.forFeature([CheckoutRun, RunDevice, AppClearResult]),
    ReservationsModule,
  ],
  controllers: [CheckoutsController],
  providers: [
    ClearRequestsService,
    DueRunsService,
    RunResultsService,
    RunsService,
    SilentDevicesService,
  ],
})
export class CheckoutsModule {}
