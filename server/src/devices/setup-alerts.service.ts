import {randomUUID} from 'node:crypto';
import {Injectable} from '@nestjs/common';
import type {EntityManager} from 'typeorm';
import {AlertsService} from '../alerts/alerts.service';

const CLAIM_ALERT_SQL = `
  WITH claimed AS (
    UPDATE device SET is_setup_alert_raised = true
    FROM property
    WHERE device.id = $1 AND property.id = device.property_id
      AND guest_mode AND cardinality(missing_rights) > 0 AND NOT is_setup_alert_raised
    RETURNING property.host_id AS "hostId", property.id AS "propertyId", device.room_label AS "roomLabel"
  )
  SELECT * FROM claimed`;

@Injectable()
export class SetupAlertsService {
  constructor(private readonly alerts: AlertsService) {}

  /** Alerts the host of a guest-mode TV that lacks rights, once until the rights return. */
  async raiseAlertIfDue(
    manager: EntityManager,
    deviceId: string,
  ): Promise<void> {
    const [claim] = await manager.query<
      {hostId: string; propertyId: string; roomLabel: string | null}[]
    >(CLAIM_ALERT_SQL, [deviceId]);
    if (claim) {
      await this.alerts.raiseAlert(manager, {
        hostId: claim.hostId,
        type: 'setupIncomplete',
        // The claim on the device's row has already removed duplicates.
        dedupeKey: randomUUID(),
        propertyId: claim.propertyId,
        roomLabels: claim.roomLabel ? [claim.roomLabel] : [],
      });
    }
  }
}
