import {Injectable} from '@nestjs/common';
import type {SqlExecutor} from '../database/sql-executor';
import {
  EVENT_CHANNEL,
  type HostTopic,
  type StreamNotification,
} from './stream-event';

/** Publishes to the streams of all instances, when the transaction of `manager` commits. */
@Injectable()
export class EventPublisher {
  async publishToDevices(
    manager: SqlExecutor,
    deviceIds: string[],
  ): Promise<void> {
    await this.notify(
      manager,
      deviceIds.map(recipientId => ({
        recipientId,
        event: {name: 'scheduleChanged'},
      })),
    );
  }

  async publishToPropertyDevices(
    manager: SqlExecutor,
    propertyIds: string[],
  ): Promise<void> {
    const devices = await manager.query<{id: string}[]>(
      'SELECT id FROM device WHERE property_id = ANY($1)',
      [propertyIds],
    );
    await this.publishToDevices(
      manager,
      devices.map(device => device.id),
    );
  }

  async publishToHost(
    manager: SqlExecutor,
    hostId: string,
    topic: HostTopic,
    propertyId: string | null = null,
  ): Promise<void> {
    await this.notify(manager, [
      {
        recipientId: hostId,
        event: {name: 'changed', data: {topic, propertyId}},
      },
    ]);
  }

  /** Sends each host one event, which names the property only when just one of theirs changed. */
  async publishToPropertyHosts(
    manager: SqlExecutor,
    propertyIds: string[],
    topic: HostTopic,
  ): Promise<void> {
    const hosts = await manager.query<
      {hostId: string; propertyId: string | null}[]
    >(
      `SELECT host_id AS "hostId", CASE WHEN count(*) = 1 THEN min(id::text) END AS "propertyId"
       FROM property WHERE id = ANY($1) GROUP BY host_id`,
      [propertyIds],
    );
    await this.notify(
      manager,
      hosts.map(({hostId, propertyId}) => ({
        recipientId: hostId,
        event: {name: 'changed', data: {topic, propertyId}},
      })),
    );
  }

  async publishAlert(manager: SqlExecutor, hostId: string): Promise<void> {
    await this.notify(manager, [
      {recipientId: hostId, event: {name: 'alertRaised'}},
    ]);
  }

  /** `recipientId` is the id of a device, a host or a session. */
  async closeStreams(manager: SqlExecutor, recipientId: string): Promise<void> {
    await this.notify(manager, [{recipientId, event: 'close'}]);
  }

  private async notify(
    manager: SqlExecutor,
    notifications: StreamNotification[],
  ): Promise<void> {
    if (notifications.length > 0) {
      await manager.query(
        'SELECT count(pg_notify($1, payload)) FROM unnest($2::text[]) AS payload',
        [
          EVENT_CHANNEL,
          notifications.map(notification => JSON.stringify(notification)),
        ],
      );
    }
  }
}
