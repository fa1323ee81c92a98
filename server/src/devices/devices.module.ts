import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {Device} from './device.entity';
import {DeviceLinkService} from './device-link.service';
import {DeviceSettingsService} from './device-settings.service';
import {DeviceSetupService} from './device-setup.service';
import {DeviceStatusService} from './device-status.service';
import {HostDevicesController} from './host-devices.controller';
import {LinkCode} from './link-code.entity';
import {LinkCodesService} from './link-codes.service';
import {SetupAlertsService} from './setup-alerts.service';
import {TvDevicesController} from './tv-devices.controller';

@Module({
  imports: [TypeOrmModule.forFeature([Device, LinkCode])],
  controllers: [HostDevicesController, TvDevicesController],
  providers: [
    DeviceLinkService,
    DeviceSettingsService,
    DeviceSetupService,
    DeviceStatusService,
    LinkCodesService,
    SetupAlertsService,
  ],
  exports: [DeviceLinkService],
})
export class DevicesModule {}
