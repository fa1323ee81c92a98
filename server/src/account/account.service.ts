import {Injectable} from '@nestjs/common';
import {DataSource} from 'typeorm';
import {Host} from '../auth/host.entity';
import {lockHost} from '../auth/lock-host';
import {MagicLinkToken} from '../auth/magic-link-token.entity';
import {createNotFoundException} from '../common/api-exception';
import {Connection} from '../connections/connection.entity';
import {DELETE_LOCK} from '../database/row-locks';
import {DeviceLinkService} from '../devices/device-link.service';
import {EventPublisher} from '../events/event-publisher';
import {Property} from '../properties/property.entity';
import type {AccountDto} from './account.dto';

@Injectable()
export class AccountService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly deviceLinks: DeviceLinkService,
    private readonly events: EventPublisher,
  ) {}

  async getAccount(hostId: string): Promise<AccountDto> {
    const host = await this.dataSource.manager.findOneBy(Host, {id: hostId});
    if (!host) {
      throw createNotFoundException('Account');
    }
    return {id: host.id, email: host.email, createdAt: host.createdAt};
  }

  /** Unlinks the host's TVs; the foreign keys then delete all other data with the host. */
  async deleteAccount(hostId: string): Promise<void> {
    await this.dataSource.transaction(async manager => {
      // The locks, taken in the order that a sync uses, keep a sync or a link from adding rows meanwhile.
      const {email} = await lockHost(manager, hostId);
      const lockedRows = {
        select: {id: true},
        where: {hostId},
        order: {id: 'ASC'},
        lock: DELETE_LOCK,
      } as const;
      await manager.find(Connection, lockedRows);
      const properties = await manager.find(Property, lockedRows);
      await this.deviceLinks.unlinkDevicesOfProperties(
        manager,
        properties.map(property => property.id),
      );
      await manager.delete(MagicLinkToken, {email});
      await manager.delete(Host, hostId);
      await this.events.closeStreams(manager, hostId);
    });
  }
}
