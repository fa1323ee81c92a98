import {Module} from '@nestjs/common';
import {DevicesModule} from '../devices/devices.module';
import {AccountController} from './account.controller';
import {AccountService} from './account.service';

@Module({
  imports: [DevicesModule],
  controllers: [AccountController],
  providers: [AccountService],
})
export class AccountModule {}
