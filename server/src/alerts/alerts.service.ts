import {Injectable} from '@nestjs/common';
import {DataSource, type EntityManager, type SelectQueryBuilder} from 'typeorm';
import {Host} from '../auth/host.entity';
import {Clock} from '../clock/clock';
import {
  createPage,
  decodeCursor,
  type PageQueryDto,
  TIME_CURSOR_SCHEMA,
} from '../common/paging';
import {Settings} from '../config/settings';
import {EventPublisher} from '../events/event-publisher';
import {MailService} from '../mail/mail.service';
import {createAlertContent} from './alert-mail';
import {type AlertPageDto, toAlertDto} from './alert.dto';
import {Alert} from './alert.entity';

type NewAlert = Pick<Alert, 'hostId' | 'type' | 'dedupeKey'> &
  Partial<Pick<Alert, 'propertyId' | 'runId' | 'connectionId' | 'roomLabels'>>;

function selectAlerts(manager: EntityManager): SelectQueryBuilder<Alert> {
  return manager
    .createQueryBuilder(Alert, 'alert')
    .leftJoinAndSelect('alert.property', 'property')
    .leftJoinAndSelect('alert.connection', 'connection');
}

@Injectable()
export class AlertsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly settings: Settings,
    private readonly clock: Clock,
    private readonly events: EventPublisher,
    private readonly mail: MailService,
  ) {}

  /** Stores, mails and publishes the alert, unless the host has one of this `type` and `dedupeKey`. */
  async raiseAlert(manager: EntityManager, newAlert: NewAlert): Promise<void> {
    const insertion = await manager
      .createQueryBuilder()
      .insert()
      .into(Alert)
      .values({...newAlert, createdAt: this.clock.getNow()})
      .orIgnore()
      .execute();
    const [insertedRow]: {id: string}[] = insertion.raw;
    if (!insertedRow) {
      return;
    }
    const alert = await selectAlerts(manager)
      .where({id: insertedRow.id})
      .getOneOrFail();
    const host = await manager.findOneByOrFail(Host, {id: alert.hostId});
    await this.mail.queueMail(
      manager,
      host.email,
      createAlertContent(toAlertDto(alert), this.settings.publicUrl),
    );
    await this.events.publishAlert(manager, host.id);
  }

  async listAlerts(
    hostId: string,
    {cursor, limit}: PageQueryDto,
  ): Promise<AlertPageDto> {
    const query = selectAlerts(this.dataSource.manager)
      .where({hostId})
      .orderBy({'alert.createdAt': 'DESC', 'alert.id': 'DESC'})
      .limit(limit + 1);
    const sortKey = decodeCursor(cursor, TIME_CURSOR_SCHEMA);
    if (sortKey) {
      const [createdAt, id] = sortKey;
      query.andWhere('(alert.createdAt, alert.id) < (:createdAt, :id)', {
        createdAt,
        id,
      });
    }
    return createPage(
      await query.getMany(),
      limit,
      alert => [alert.createdAt, alert.id],
      toAlertDto,
    );
  }
}
