import {
  Column,
  Entity,
  Index,
  JoinColumn,
  ManyToOne,
  PrimaryGeneratedColumn,
} from 'typeorm';
import {Host} from '../auth/host.entity';
import type {ConnectionFailure} from '../booking-sources/booking-source.error';
import type {ConnectionKind} from '../booking-sources/booking-source.types';

export const CONNECTION_STATUSES = ['ok', 'failing', 'revoked'] as const;

export type ConnectionStatus = (typeof CONNECTION_STATUSES)[number];

@Entity('connection')
@Index(['hostId', 'accountDigest'], {unique: true})
export class Connection {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid', {name: 'host_id'})
  hostId!: string;

  @ManyToOne(() => Host, {onDelete: 'CASCADE'})
  @JoinColumn({name: 'host_id'})
  host?: Host;

  @Column('text')
  kind!: ConnectionKind;

  @Column('text')
  provider!: string;

  @Column('text')
  name!: string;

  @Column('text', {name: 'encrypted_credential'})
  encryptedCredential!: string;

  /** Digest of the provider and its account id, which can be a secret. */
  @Column('text', {name: 'account_digest'})
  accountDigest!: string;

  /** Stored in clear because the phone shows it again. It can only request a sync. */
  @Column('text', {name: 'webhook_token', nullable: true, unique: true})
  webhookToken!: string | null;

  @Column('text', {default: 'ok'})
  status!: ConnectionStatus;

  @Column('text', {nullable: true})
  failure!: ConnectionFailure | null;

  @Column('timestamptz', {name: 'failing_since', nullable: true})
  failingSince!: Date | null;

  @Column('integer', {name: 'skipped_record_count', default: 0})
  skippedRecordCount!: number;

  /** When the last successful sync began. */
  @Column('timestamptz', {name: 'last_sync_at', nullable: true})
  lastSyncAt!: Date | null;

  /** When the last sync began, successful or not. */
  @Column('timestamptz', {name: 'last_attempt_at'})
  lastAttemptAt!: Date;

  @Column('timestamptz', {name: 'next_poll_at'})
  nextPollAt!: Date;

  /** A sync is owed while this exceeds `servedRequestCount`. */
  @Column('integer', {name: 'sync_request_count', default: 0})
  syncRequestCount!: number;

  /** The value of `syncRequestCount` when the last ended sync began. */
  @Column('integer', {name: 'served_request_count', default: 0})
  servedRequestCount!: number;

  /** Identifies the sync in progress. Only that sync may store its result. */
  @Column('uuid', {name: 'lease_id', nullable: true})
  leaseId!: string | null;

  @Column('timestamptz', {name: 'lease_expires_at', nullable: true})
  leaseExpiresAt!: Date | null;

  @Column('timestamptz', {name: 'created_at'})
  createdAt!: Date;
}
