import {Injectable} from '@nestjs/common';
import {DataSource, type EntityManager} from 'typeorm';
import {BookingSourceRegistry} from '../booking-sources/booking-source.registry';
import {Clock} from '../clock/clock';
import {createInvalidInputException} from '../common/api-exception';
import {Connection} from '../connections/connection.entity';
import {UPDATE_LOCK} from '../database/row-locks';
import {Device} from '../devices/device.entity';
import {loadDeviceDtos} from '../devices/device.mapper';
import {EventPublisher} from '../events/event-publisher';
import {toReservationDto} from '../reservations/reservation.dto';
import {loadPropertyStays} from '../reservations/stay-timeline';
import {PropertyRescheduler} from '../sync/property-rescheduler.service';
import {findHostProperty} from './find-host-property';
import type {PropertyDetailDto, PropertyUpdateDto} from './property-detail.dto';
import {
  type PropertySummaryDto,
  toPropertySummaryDto,
} from './property-summary.dto';
import {PROPERTY_SUMMARY_SQL} from './property-summary.sql';
import {Property} from './property.entity';

const MAX_UPCOMING_STAY_COUNT = 20;
const TIME_SETTINGS = [
  'timeZone',
  'defaultCheckInTime',
  'defaultCheckoutTime',
] as const;

@Injectable()
export class PropertiesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly bookingSources: BookingSourceRegistry,
    private readonly rescheduler: PropertyRescheduler,
    private readonly events: EventPublisher,
  ) {}

  /** Reads one snapshot, so that the status agrees with the stays and the TVs. */
  getProperty(hostId: string, propertyId: string): Promise<PropertyDetailDto> {
    return this.dataSource.transaction('REPEATABLE READ', async manager =>
      this.loadDetail(
        manager,
        await findHostProperty(manager, hostId, propertyId),
      ),
    );
  }

  async updateProperty(
    hostId: string,
    propertyId: string,
    update: PropertyUpdateDto,
  ): Promise<PropertyDetailDto> {
    await this.dataSource.transaction(async manager => {
      // Before the property's lock, because a sync locks the connection first.
      if (update.name !== undefined) {
        await this.renameFeed(
          manager,
          await findHostProperty(manager, hostId, propertyId),
          update.name,
        );
      }
      const storedProperty = await findHostProperty(
        manager,
        hostId,
        propertyId,
        UPDATE_LOCK,
      );
      const property = {...storedProperty, ...update};

      const hasNewTimes = TIME_SETTINGS.some(
        key => property[key] !== storedProperty[key],
      );
      await manager.update(Property, propertyId, {
        ...update,
        hasHostSettings: property.hasHostSettings || hasNewTimes,
      });
      if (hasNewTimes) {
        await this.rescheduler.rescheduleProperty(manager, property);
      }
      await this.events.publishToPropertyDevices(manager, [propertyId]);
      await this.events.publishToHost(
        manager,
        hostId,
        'properties',
        propertyId,
      );
    });
    return this.getProperty(hostId, propertyId);
  }

  /** A feed's connection has the name of its one property. */
  private async renameFeed(
    manager: EntityManager,
    property: Property,
    name: string,
  ): Promise<void> {
    if (name === property.name) {
      return;
    }
    const {affected} = await manager.update(
      Connection,
      {id: property.connectionId, kind: 'calendarFeed'},
      {name},
    );
    if (!affected) {
      throw createInvalidInputException({
        name: 'name comes from the booking system, and can be changed only there',
      });
    }
    await this.events.publishToHost(manager, property.hostId, 'connections');
  }

  private async loadDetail(
    manager: EntityManager,
    property: Property,
  ): Promise<PropertyDetailDto> {
    const now = this.clock.getNow();
    const [summary] = await manager.query<PropertySummaryDto[]>(
      `${PROPERTY_SUMMARY_SQL} AND property.id = $3`,
      [property.hostId, now, property.id],
    );
    const {id, provider, status, lastSyncAt} = await manager.findOneByOrFail(
      Connection,
      {id: property.connectionId},
    );
    const {currentStay, upcomingStays} = await loadPropertyStays(
      manager,
      property.id,
      now,
    );
    const devices = await manager.find(Device, {
      where: {propertyId: property.id},
      order: {linkedAt: 'ASC', id: 'ASC'},
    });
    const providerName = this.bookingSources.getProviderName(provider);
    return {
      ...toPropertySummaryDto(summary),
      defaultCheckInTime: property.defaultCheckInTime,
      defaultCheckoutTime: property.defaultCheckoutTime,
      connection: {id, provider, providerName, status, lastSyncAt},
      currentStay: currentStay && toReservationDto(currentStay),
      upcomingStays: upcomingStays
        .slice(0, MAX_UPCOMING_STAY_COUNT)
        .map(toReservationDto),
      devices: await loadDeviceDtos(manager, devices, now),
    };
  }
}
