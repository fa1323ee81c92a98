import {Module} from '@nestjs/common';
import {ReservationsModule} from '../reservations/reservations.module';
import {ManualStaysController} from './manual-stays.controller';
import {ManualStaysService} from './manual-stays.service';

@Module({
  imports: [ReservationsModule],
  controllers: [ManualStaysController],
  providers: [ManualStaysService],
})
export class ManualStaysModule {}
