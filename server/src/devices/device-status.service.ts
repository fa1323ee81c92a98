import {Injectable} from '@nestjs/common';
import {DataSource} from 'typeorm';
import {Clock} from '../clock/clock';
import {EventPublisher} from '../events/event-publisher';
import {ONLINE_WINDOW_MS} from './device.mapper';
import type {HeartbeatDto, ReportedAppDto} from './device-report.dto';
import {SetupAlertsService} from './setup-alerts.service';

/** The link decides whether a TV is `unlinked`, because a heartbeat can be older than the link. */
const HEARTBEAT_SQL = `
  WITH updated AS (
    UPDATE device SET
      last_seen_at = $2, app_version = $3, active_stay_id = $5, is_clear_required = $6,
      update_deferred = $7, missing_rights = $8,
      state = CASE WHEN device.property_id IS NULL OR $4 = 'unlinked' THEN device.state ELSE $4 END,
      upload_dropped_at = CASE WHEN $9 > 0 THEN $2 ELSE device.upload_dropped_at END,
      is_setup_alert_raised = device.is_setup_alert_raised AND cardinality($8::text[]) > 0
    FROM device previous
    WHERE device.id = $1 AND previous.id = $1
    RETURNING
      device.property_id AS "propertyId",
      device.guest_mode AND cardinality(device.missing_rights) > 0 AND NOT device.is_setup_alert_raised AS "isSetupAlertDue",
      previous.last_seen_at < $10 OR $9 > 0
        OR (device.state, device.app_version, device.missing_rights) <> (previous.state, previous.app_version, previous.missing_rights)
        AS "hasVisibleChange"
  )
  SELECT * FROM updated WHERE "propertyId" IS NOT NULL`;

const APPS_SQL = `
  WITH updated AS (UPDATE device SET apps = $2 WHERE id = $1 AND apps <> $2 RETURNING property_id AS "propertyId")
  SELECT * FROM updated WHERE "propertyId" IS NOT NULL`;

interface HeartbeatEffects {
  propertyId: string;
  isSetupAlertDue: boolean;
  hasVisibleChange: boolean;
}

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
    const now = this.clock.getNow();
    const [effects] = await this.dataSource.query<
      (HeartbeatEffects | undefined)[]
    >(HEARTBEAT_SQL, [
      deviceId,
      now,
      heartbeat.appVersion,
      heartbeat.state,
      heartbeat.activeStayId,
      heartbeat.isClearRequired,
      heartbeat.updateDeferred,
      heartbeat.missingRights,
      heartbeat.droppedUploadCount,
      new Date(now.getTime() - ONLINE_WINDOW_MS),
    ]);
    if (effects?.isSetupAlertDue) {
      await this.dataSource.transaction(manager =>
        this.setupAlerts.raiseAlertIfDue(manager, deviceId),
      );
    }
    if (effects?.hasVisibleChange) {
      await this.events.publishToPropertyHosts(
        this.dataSource.manager,
        [effects.propertyId],
        'properties',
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
