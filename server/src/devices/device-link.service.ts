import {HttpStatus, Injectable} from '@nestjs/common';
import {Any, DataSource, type EntityManager} from 'typeorm';
import {withdrawDevices} from '../checkouts/run-withdrawal';
import {Clock} from '../clock/clock';
import {ApiException} from '../common/api-exception';
import {UPDATE_LOCK} from '../database/row-locks';
import {EventPublisher} from '../events/event-publisher';
import {findHostProperty} from '../properties/find-host-property';
import {preventPropertyDeletion} from '../properties/prevent-property-deletion';
import {Property} from '../properties/property.entity';
import {
  type RateLimitRule,
  RateLimitService,
} from '../rate-limits/rate-limit.service';
import {
  loadPropertyStays,
  type PropertyStays,
} from '../reservations/stay-timeline';
import {createActivation, getClearing} from './activation';
import {hashAdminPin} from './admin-pin';
import type {DeviceDto} from './device.dto';
import {Device} from './device.entity';
import {loadDeviceDto} from './device.mapper';
import type {
  LinkPreviewDto,
  LinkPreviewRequestDto,
  LinkRequestDto,
} from './device-link.dto';
import {LinkCodesService} from './link-codes.service';
import {lockHostDevice} from './lock-host-device';
import {SetupAlertsService} from './setup-alerts.service';

/** Admits 200 TVs, each with a few previews before its link. */
const ATTEMPTS_PER_HOST: RateLimitRule = {
  name: 'linkAttemptsPerHost',
  maxCount: 1000,
  windowSeconds: 3600,
};

const WRONG_CODES_PER_HOST: RateLimitRule = {
  name: 'wrongLinkCodesPerHost',
  maxCount: 30,
  windowSeconds: 600,
};

@Injectable()
export class DeviceLinkService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly events: EventPublisher,
    private readonly linkCodes: LinkCodesService,
    private readonly rateLimits: RateLimitService,
    private readonly setupAlerts: SetupAlertsService,
  ) {}

  previewLink(
    hostId: string,
    {code: typedCode, propertyId}: LinkPreviewRequestDto,
  ): Promise<LinkPreviewDto> {
    return this.runAttempt(hostId, async manager => {
      const {code, device} = await this.linkCodes.lockDeviceByCode(
        manager,
        typedCode,
      );
      const linkedProperty = await this.findLinkedProperty(
        manager,
        hostId,
        device,
      );
      return {
        code,
        model: device.model,
        missingRights: device.missingRights,
        linkedPropertyName: linkedProperty?.name ?? null,
        clearing: propertyId
          ? getClearing(
              device,
              await this.loadHostStays(manager, hostId, propertyId),
            )
          : null,
      };
    });
  }

  linkDevice(
    hostId: string,
    {code, propertyId, roomLabel, adminPin}: LinkRequestDto,
  ): Promise<DeviceDto> {
    return this.runAttempt(hostId, async manager => {
      await preventPropertyDeletion(manager, propertyId);
      const {device} = await this.linkCodes.lockDeviceByCode(manager, code);
      const linkedProperty = await this.findLinkedProperty(
        manager,
        hostId,
        device,
      );
      const stays = await this.loadHostStays(manager, hostId, propertyId);
      const now = this.clock.getNow();

      await this.linkCodes.consumeCodes(manager, device.id);
      await manager.update(Device, device.id, {
        ...createActivation(stays, now),
        propertyId,
        roomLabel: roomLabel ?? null,
        adminPinHash: hashAdminPin(adminPin),
        state: stays.currentStay ? 'occupied' : 'idle',
        isSetupAlertRaised: false,
        linkedAt: now,
      });
      if (linkedProperty && linkedProperty.id !== propertyId) {
        await withdrawDevices(manager, [device.id]);
        await this.events.publishToHost(
          manager,
          hostId,
          'runs',
          linkedProperty.id,
        );
        await this.events.publishToHost(
          manager,
          hostId,
          'properties',
          linkedProperty.id,
        );
      }
      await this.setupAlerts.raiseAlertIfDue(manager, device.id);
      await this.events.publishToDevices(manager, [device.id]);
      await this.events.publishToHost(
        manager,
        hostId,
        'properties',
        propertyId,
      );
      return loadDeviceDto(manager, device.id, now);
    });
  }

  async unlinkDevice(hostId: string, deviceId: string): Promise<void> {
    await this.dataSource.transaction(async manager => {
      const {propertyId} = await lockHostDevice(manager, hostId, deviceId);
      await this.unlinkDevices(manager, [deviceId]);
      await this.events.publishToHost(manager, hostId, 'runs', propertyId);
      await this.events.publishToHost(
        manager,
        hostId,
        'properties',
        propertyId,
      );
    });
  }

  async unlinkDevicesOfProperties(
    manager: EntityManager,
    propertyIds: string[],
  ): Promise<void> {
    // The lock waits for a TV's move to another property, and then omits that TV.
    const devices = await manager.find(Device, {
      select: {id: true},
      where: {propertyId: Any(propertyIds)},
      order: {id: 'ASC'},
      lock: UPDATE_LOCK,
    });
    await this.unlinkDevices(
      manager,
      devices.map(device => device.id),
    );
  }

  /** Keeps the PIN, so that a guest cannot open Admin on an unlinked TV (rule 21). */
  private async unlinkDevices(
    manager: EntityManager,
    deviceIds: string[],
  ): Promise<void> {
    await manager.update(
      Device,
      {id: Any(deviceIds)},
      {
        propertyId: null,
        roomLabel: null,
        state: 'unlinked',
        activationId: null,
        activationStayId: null,
      },
    );
    await withdrawDevices(manager, deviceIds);
    await this.events.publishToDevices(manager, deviceIds);
  }

  private async runAttempt<Result>(
    hostId: string,
    attempt: (manager: EntityManager) => Promise<Result>,
  ): Promise<Result> {
    await this.rateLimits.consumeAttempt(ATTEMPTS_PER_HOST, hostId);
    await this.rateLimits.assertAttemptsRemain(WRONG_CODES_PER_HOST, hostId);
    try {
      return await this.dataSource.transaction(attempt);
    } catch (error) {
      if (error instanceof ApiException && error.code === 'linkCodeUnknown') {
        await this.rateLimits.countAttempt(WRONG_CODES_PER_HOST, hostId);
      }
      throw error;
    }
  }

  /** A code moves a TV only within one account: a takeover would silently end its owner's sign-outs. */
  private async findLinkedProperty(
    manager: EntityManager,
    hostId: string,
    device: Device,
  ): Promise<Property | null> {
    const property = device.propertyId
      ? await manager.findOneBy(Property, {id: device.propertyId})
      : null;
    if (property && property.hostId !== hostId) {
      throw new ApiException(
        HttpStatus.CONFLICT,
        'deviceLinkedElsewhere',
        'The TV is linked to another account, which must unlink it first',
      );
    }
    return property;
  }

  private async loadHostStays(
    manager: EntityManager,
    hostId: string,
    propertyId: string,
  ): Promise<PropertyStays> {
    await findHostProperty(manager, hostId, propertyId);
    return loadPropertyStays(manager, propertyId, this.clock.getNow());
  }
}
