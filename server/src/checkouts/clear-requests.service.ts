import {randomUUID} from 'node:crypto';
import {HttpStatus, Injectable} from '@nestjs/common';
import {
  Any,
  DataSource,
  type EntityManager,
  IsNull,
  MoreThan,
  Not,
} from 'typeorm';
import {Clock} from '../clock/clock';
import {ApiException} from '../common/api-exception';
import {UPDATE_LOCK} from '../database/row-locks';
import {Device} from '../devices/device.entity';
import {EventPublisher} from '../events/event-publisher';
import {findHostProperty} from '../properties/find-host-property';
import {preventPropertyDeletion} from '../properties/prevent-property-deletion';
import type {Property} from '../properties/property.entity';
import {ReservationWriter} from '../reservations/reservation-writer.service';
import {loadPropertyStays} from '../reservations/stay-timeline';
import {CheckoutRun} from './checkout-run.entity';
import type {RunDetailDto} from './run.dto';
import {RunDevice} from './run-device.entity';
import {RunsService} from './runs.service';

/** Within this time, a second unanswered request is a double tap or a retransmission. */
const DUPLICATE_REQUEST_WINDOW_MS = 15_000;

/** The host's "Sign out now" (rule 8) and "Try again" (rule 16). */
@Injectable()
export class ClearRequestsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly events: EventPublisher,
    private readonly reservationWriter: ReservationWriter,
    private readonly runs: RunsService,
  ) {}

  /** `seenStayId` keeps an outdated screen from signing out a guest who has arrived since. */
  async signOutProperty(
    hostId: string,
    propertyId: string,
    seenStayId: string | null,
  ): Promise<void> {
    await this.dataSource.transaction(async manager => {
      const property = await findHostProperty(
        manager,
        hostId,
        propertyId,
        UPDATE_LOCK,
      );
      const now = this.clock.getNow();
      const {currentStay} = await loadPropertyStays(manager, propertyId, now);
      if ((currentStay?.id ?? null) !== seenStayId) {
        throw new ApiException(
          HttpStatus.CONFLICT,
          'stayChanged',
          'reservationId is not the stay in progress',
        );
      }

      if (currentStay) {
        const [stay] = await this.reservationWriter.lockReservations(manager, {
          id: currentStay.id,
        });
        await this.reservationWriter.saveOverride(manager, stay, {
          id: randomUUID(),
          deviceId: null,
          source: 'hostNow',
          requestedAt: now,
          checkoutAt: null,
        });
      } else {
        await this.requestFullPass(manager, property, now);
      }
    });
  }

  async retryRun(hostId: string, runId: string): Promise<RunDetailDto> {
    const {propertyId} = await this.runs.findHostRun(hostId, runId);
    await this.dataSource.transaction(async manager => {
      await preventPropertyDeletion(manager, propertyId);
      const deviceIds = (
        await this.findGuestModeDevices(manager, propertyId)
      ).map(device => device.id);
      const {affected} = await manager.update(
        RunDevice,
        {
          runId,
          deviceId: Any(deviceIds),
          result: 'partial',
          clearRequestId: IsNull(),
        },
        {
          clearRequestId: randomUUID(),
          clearRequestKind: 'retry',
          clearRequestedAt: this.clock.getNow(),
        },
      );
      if (affected) {
        await this.events.publishToDevices(manager, deviceIds);
        await this.events.publishToHost(manager, hostId, 'runs', propertyId);
      }
    });
    return this.runs.getRun(hostId, runId);
  }

  private async requestFullPass(
    manager: EntityManager,
    property: Property,
    now: Date,
  ): Promise<void> {
    const devices = await this.findGuestModeDevices(manager, property.id);
    if (devices.length === 0) {
      throw new ApiException(
        HttpStatus.CONFLICT,
        'noGuestModeDevices',
        'The property has no TV in guest mode',
      );
    }
    const deviceIds = devices.map(device => device.id);
    const isDuplicate = await manager.existsBy(RunDevice, {
      deviceId: Any(deviceIds),
      clearRequestId: Not(IsNull()),
      clearRequestKind: 'fullPass',
      clearRequestedAt: MoreThan(
        new Date(now.getTime() - DUPLICATE_REQUEST_WINDOW_MS),
      ),
    });
    if (isDuplicate) {
      return;
    }

    const runId = randomUUID();
    const request = {
      clearRequestId: randomUUID(),
      clearRequestKind: 'fullPass',
      clearRequestedAt: now,
    } as const;
    await manager.insert(CheckoutRun, {
      id: runId,
      propertyId: property.id,
      trigger: 'host',
      startedAt: now,
    });
    await manager.insert(
      RunDevice,
      devices.map(({id, roomLabel}) => ({
        runId,
        deviceId: id,
        roomLabel,
        startedAt: now,
        pendingSince: now,
        ...request,
      })),
    );
    await this.events.publishToDevices(manager, deviceIds);
    await this.events.publishToHost(
      manager,
      property.hostId,
      'runs',
      property.id,
    );
  }

  private findGuestModeDevices(
    manager: EntityManager,
    propertyId: string,
  ): Promise<Pick<Device, 'id' | 'roomLabel'>[]> {
    return manager.find(Device, {
      select: {id: true, roomLabel: true},
      where: {propertyId, guestMode: true},
    });
  }
}
