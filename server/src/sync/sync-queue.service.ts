import {randomUUID} from 'node:crypto';
import {Injectable} from '@nestjs/common';
import {DataSource, type EntityManager, LessThan} from 'typeorm';
import {Connection} from '../connections/connection.entity';
import {UPDATE_LOCK} from '../database/row-locks';

const LEASE_DURATION = '15 seconds';
const POLL_INTERVAL_WITHOUT_DEVICES = '15 minutes';
const PRE_CHECKOUT_LEAD = '30 seconds';

// Leases measure whether an instance is alive, so they use the database's time, not `Clock`.
const IS_UNLEASED = '(lease_id IS NULL OR lease_expires_at < now())';
const IS_REQUESTED = 'sync_request_count > served_request_count';
const IS_POLL_DUE = `next_poll_at <= :now AND (
  status <> 'ok'
  OR last_attempt_at <= CAST(:now AS timestamptz) - interval '${POLL_INTERVAL_WITHOUT_DEVICES}'
  OR EXISTS (
    SELECT FROM property JOIN device ON device.property_id = property.id
    WHERE property.connection_id = due.id))`;
const IS_PRE_CHECKOUT_SYNC_DUE = `due.id IN (
  SELECT property.connection_id
  FROM reservation
  JOIN property ON property.id = reservation.property_id
  JOIN connection source ON source.id = property.connection_id
  WHERE reservation.external_id IS NOT NULL AND NOT reservation.is_checkout_processed
    AND reservation.checkout_at > :now
    AND reservation.checkout_at <= CAST(:now AS timestamptz) + interval '${PRE_CHECKOUT_LEAD}'
    AND source.last_attempt_at < reservation.checkout_at - interval '${PRE_CHECKOUT_LEAD}')`;

/** The right to sync a connection, until the lease is released or expires. */
export interface SyncLease {
  connectionId: string;
  leaseId: string;
  hasWebhook: boolean;
}

export interface SyncRequest {
  connectionId: string;
  provider: string;
  /** The request's sequence number on its connection. */
  requestNumber: number;
}

/**
 * Decides which instance syncs a connection. Requests are a counter on the connection's row, so
 * a burst costs one sync, and a request stays owed until a sync that began after it has ended.
 */
@Injectable()
export class SyncQueue {
  constructor(private readonly dataSource: DataSource) {}

  /** Returns null when no connection matches. */
  async requestSync(
    where: {id: string; hostId: string} | {webhookToken: string},
  ): Promise<SyncRequest | null> {
    const result = await this.dataSource
      .createQueryBuilder()
      .update(Connection)
      .set({syncRequestCount: () => 'sync_request_count + 1'})
      .where(where)
      .returning(
        'id AS "connectionId", provider, sync_request_count AS "requestNumber"',
      )
      .execute();
    return (result.raw as SyncRequest[])[0] ?? null;
  }

  /**
   * For a caller that holds a property's lock, which a sync takes after the connection's, so
   * waiting could deadlock. A locked connection has a sync under way or owed, which sees the caller's change.
   */
  async requestSyncUnlessLocked(
    manager: EntityManager,
    connectionId: string,
  ): Promise<void> {
    await manager.query(
      `UPDATE connection SET sync_request_count = sync_request_count + 1
       WHERE id IN (SELECT id FROM connection WHERE id = $1 FOR NO KEY UPDATE SKIP LOCKED)`,
      [connectionId],
    );
  }

  /** False once the request is served or the connection is deleted. */
  isRequestPending(
    connectionId: string,
    requestNumber: number,
  ): Promise<boolean> {
    return this.dataSource.manager.existsBy(Connection, {
      id: connectionId,
      servedRequestCount: LessThan(requestNumber),
    });
  }

  /** Returns null when nothing is requested, or another sync is in progress. */
  async claimRequestedSync(connectionId: string): Promise<SyncLease | null> {
    const leases = await this.claimLeases(
      `id = :connectionId AND ${IS_REQUESTED} AND ${IS_UNLEASED}`,
      {connectionId},
    );
    return leases[0] ?? null;
  }

  /** `providerIds` leaves the connections of a newer release's providers to its instances. */
  claimDueSyncs(
    providerIds: string[],
    now: Date,
    limit: number,
  ): Promise<SyncLease[]> {
    return this.claimLeases(
      `id = ANY (ARRAY(
        SELECT id FROM connection due
        WHERE provider = ANY (:providerIds) AND ${IS_UNLEASED}
          AND (${IS_REQUESTED} OR (${IS_POLL_DUE}) OR ${IS_PRE_CHECKOUT_SYNC_DUE})
        ORDER BY ${IS_REQUESTED} DESC, next_poll_at
        LIMIT :limit
        FOR NO KEY UPDATE SKIP LOCKED))`,
      {providerIds, now, limit},
    );
  }

  async renewLeases(leases: SyncLease[]): Promise<void> {
    if (leases.length === 0) {
      return;
    }
    // A locked row is being written by its sync; waiting for it would delay the other renewals.
    await this.dataSource.query(
      `UPDATE connection SET lease_expires_at = now() + interval '${LEASE_DURATION}'
       WHERE id IN (
         SELECT id FROM connection WHERE id = ANY ($1) AND lease_id = ANY ($2)
         FOR NO KEY UPDATE SKIP LOCKED)`,
      [
        leases.map(lease => lease.connectionId),
        leases.map(lease => lease.leaseId),
      ],
    );
  }

  /** Returns null when the lease was lost, or the connection deleted. */
  lockLeasedConnection(
    manager: EntityManager,
    {connectionId, leaseId}: SyncLease,
  ): Promise<Connection | null> {
    return manager.findOne(Connection, {
      where: {id: connectionId, leaseId},
      lock: UPDATE_LOCK,
    });
  }

  private async claimLeases(
    condition: string,
    parameters: Record<string, unknown>,
  ): Promise<SyncLease[]> {
    const result = await this.dataSource
      .createQueryBuilder()
      .update(Connection)
      .set({
        leaseId: randomUUID(),
        leaseExpiresAt: () => `now() + interval '${LEASE_DURATION}'`,
      })
      .where(condition, parameters)
      .returning(
        'id AS "connectionId", lease_id AS "leaseId", webhook_token IS NOT NULL AS "hasWebhook"',
      )
      .execute();
    return result.raw as SyncLease[];
  }
}
