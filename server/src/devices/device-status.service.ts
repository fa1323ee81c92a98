import {Injectable} from '@nestjs/common';
import {DataSource} from 'typeorm';
import {Clock} from '../clock/clock';
import {EventPublisher} from '../events/event-publisher';
import {storeHeartbeat} from './heartbeat-storage';
import type {HeartbeatDto, ReportedAppDto} from './device-report.dto';
import {lockLinkedDevice} from './lock-host-device';
import {SetupAlertsService} from './setup-alerts.service';

const APPS_SQL = `
  WITH updated AS (UPDATE device SET apps = $2 WHERE id = $1 AND apps <> $2 RETURNING property_id AS "propertyId")
  SELECT * FROM updated WHERE "propertyId" IS NOT NULL`;

/** Stores what a TV reports about itself. An unchanged report costs one statement and no event. */
@Injectable()
export class DeviceStatusService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly events: EventPublisher,
    private readonly setupAlerts: SetupAlertsService,
  ) {}

  async saveHeartbeat(
    deviceId: string,
    heartbeat: HeartbeatDto,
  ): Promise<void> {
    const effects = await storeHeartbeat(
      this.dataSource,
      deviceId,
      heartbeat,
      this.clock.getNow(),
    );
    if (effects?.isSetupAlertDue) {
      await this.dataSource.transaction(async manager => {
        if (await lockLinkedDevice(manager, deviceId)) {
          await this.setupAlerts.raiseAlertIfDue(manager, deviceId);
        }
      });
    }
    if (effects?.hasVisibleChange) {
      await this.events.publishToHost(
        this.dataSource,
        effects.hostId,
        'properties',
        effects.propertyId,
      );
    }
  }

  async saveApps(deviceId: string, apps: ReportedAppDto[]): Promise<void> {
    const [change] = await this.dataSource.query<{propertyId: string}[]>(
      APPS_SQL,
      [deviceId, JSON.stringify(apps)],
    );
    if (change) {
      await this.events.publishToPropertyHosts(
        this.dataSource.manager,
        [change.propertyId],
        'properties',
      );
    }
  }
}
