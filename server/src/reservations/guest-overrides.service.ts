import {Injectable} from '@nestjs/common';
import {DataSource} from 'typeorm';
import {Clock} from '../clock/clock';
import {
  createInvalidInputException,
  createNotFoundException,
} from '../common/api-exception';
import {Device} from '../devices/device.entity';
import {preventPropertyDeletion} from '../properties/prevent-property-deletion';
import type {OverrideRequestDto} from './checkout-override.dto';
import {getPlannedEnd} from './effective-checkout';
import {ReservationWriter} from './reservation-writer.service';

@Injectable()
export class GuestOverridesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly writer: ReservationWriter,
  ) {}

  async createOverride(
    deviceId: string,
    request: OverrideRequestDto,
  ): Promise<void> {
    const {id, stayId, source, requestedAt, checkoutAt} = request;
    const isScheduled = source === 'guestScheduled';
    if (isScheduled && (checkoutAt === null || checkoutAt <= requestedAt)) {
      throw createInvalidInputException({
        checkoutAt:
          'checkoutAt must be after requestedAt for source guestScheduled',
      });
    }

    await this.dataSource.transaction(async manager => {
      const {propertyId} = await manager.findOneByOrFail(Device, {
        id: deviceId,
      });
      const [stay] =
        propertyId && (await preventPropertyDeletion(manager, propertyId))
          ? await this.writer.lockReservations(manager, {
              id: stayId,
              propertyId,
            })
          : [];
      if (!stay) {
        throw createNotFoundException('Stay');
      }
      const now = this.clock.getNow();
      const isEarlyCheckout =
        isScheduled && checkoutAt !== null && checkoutAt < getPlannedEnd(stay);
      await this.writer.saveOverride(manager, stay, {
        id,
        deviceId,
        source,
        // A TV whose clock is ahead must neither delay the other TVs nor outrank later requests.
        requestedAt: requestedAt < now ? requestedAt : now,
        checkoutAt: isEarlyCheckout ? checkoutAt : null,
      });
    });
  }
}
