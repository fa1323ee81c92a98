import {Injectable} from '@nestjs/common';
import {DataSource, type EntityManager} from 'typeorm';
import {withdrawDevices} from '../checkouts/run-withdrawal';
import {Clock} from '../clock/clock';
import {EventPublisher} from '../events/event-publisher';
import {loadPropertyStays} from '../reservations/stay-timeline';
import {createActivation, getClearing} from './activation';
import {hashAdminPin} from './admin-pin';
import type {DeviceDto, DeviceUpdateDto} from './device.dto';
import {Device} from './device.entity';
import {loadDeviceDto} from './device.mapper';
import type {ClearingDto} from './device-link.dto';
import type {GuestModeRequestDto} from './device-report.dto';
import {
  type LinkedDevice,
  lockHostDevice,
  lockLinkedDevice,
} from './lock-host-device';
import {SetupAlertsService} from './setup-alerts.service';

type SettingChanges = Partial<
  Pick<
    Device,
    | 'roomLabel'
    | 'adminPinHash'
    | 'guestMode'
    | 'guestModeChangedAt'
    | 'activationId'
    | 'activationStayId'
  >
>;

/** A linked TV's label, PIN and guest mode, changed on the phone or on the TV's Admin screen. */
@Injectable()
export class DeviceSettingsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly events: EventPublisher,
    private readonly setupAlerts: SetupAlertsService,
  ) {}

  updateDevice(
    hostId: string,
    deviceId: string,
    {roomLabel, adminPin, guestMode}: DeviceUpdateDto,
  ): Promise<DeviceDto> {
    return this.dataSource.transaction(async manager => {
      const device = await lockHostDevice(manager, hostId, deviceId);
      const now = this.clock.getNow();
      const isEnabling = guestMode === true && !device.guestMode;
      await this.applyChanges(manager, device, {
        roomLabel: roomLabel === undefined ? device.roomLabel : roomLabel,
        ...(adminPin !== undefined && {adminPinHash: hashAdminPin(adminPin)}),
        ...(guestMode !== undefined && {guestMode, guestModeChangedAt: now}),
        ...(isEnabling &&
          createActivation(
            await loadPropertyStays(manager, device.propertyId, now),
            now,
          )),
      });
      return loadDeviceDto(manager, deviceId, now);
    });
  }

  previewGuestMode(hostId: string, deviceId: string): Promise<ClearingDto> {
    return this.dataSource.transaction(async manager => {
      const device = await lockHostDevice(manager, hostId, deviceId);
      return getClearing(
        device,
        await loadPropertyStays(
          manager,
          device.propertyId,
          this.clock.getNow(),
        ),
      );
    });
  }

  /** The TV may have queued this request while offline, so a newer change takes precedence. */
  async setGuestMode(
    deviceId: string,
    {guestMode, activationId, stayId, requestedAt}: GuestModeRequestDto,
  ): Promise<void> {
    await this.dataSource.transaction(async manager => {
      const device = await lockLinkedDevice(manager, deviceId);
      if (
        !device ||
        (device.guestModeChangedAt !== null &&
          requestedAt < device.guestModeChangedAt)
      ) {
        await this.events.publishToDevices(manager, [deviceId]);
        return;
      }
      const now = this.clock.getNow();
      await this.applyChanges(manager, device, {
        guestMode,
        guestModeChangedAt: requestedAt < now ? requestedAt : now,
        ...(guestMode && {activationId, activationStayId: stayId}),
      });
    });
  }

  private async applyChanges(
    manager: EntityManager,
    device: LinkedDevice,
    changes: SettingChanges,
  ): Promise<void> {
    await manager.update(Device, device.id, changes);
    if (changes.guestMode === false) {
      await withdrawDevices(manager, [device.id]);
      await this.events.publishToPropertyHosts(
        manager,
        [device.propertyId],
        'runs',
      );
    }
    await this.setupAlerts.raiseAlertIfDue(manager, device.id);
    await this.events.publishToDevices(manager, [device.id]);
    await this.events.publishToPropertyHosts(
      manager,
      [device.propertyId],
      'properties',
    );
  }
}
