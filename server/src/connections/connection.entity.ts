import {
  Column,
  Entity,
  Index,
  ForeignKey,
  PrimaryGeneratedColumn,
} from 'typeorm';
import {Host} from '../auth/host.entity';
import type {ConnectionFailure} from '../booking-sources/booking-source.error';
import type {ConnectionKind} from '../booking-sources/booking-source.types';

export const CONNECTION_STATUSES = ['ok', 'failing', 'revoked'] as const;

export type ConnectionStatus = (typeof CONNECTION_STATUSES)[number];

@Entity()
@Index(['hostId', 'accountDigest'], {unique: true})
export class Connection {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => Host, {onDelete: 'CASCADE'})
  hostId!: string;

  @Column('text')
  kind!: ConnectionKind;

  @Column('text')
  provider!: string;

  @Column('text')
  name!: string;

  @Column('text')
  encryptedCredential!: string;

  /** Digest of the provider and its account id, which can be a secret. */
  @Column('text')
  accountDigest!: string;

  /** Stored in clear because the phone shows it again. It can only request a sync. */
  @Column('text', {nullable: true, unique: true})
  webhookToken!: string | null;

  @Column('text', {default: 'ok'})
  status!: ConnectionStatus;

  @Column('text', {nullable: true})
  failure!: ConnectionFailure | null;

  @Column('timestamptz', {nullable: true})
  failingSince!: Date | null;

  @Column('integer', {default: 0})
  skippedRecordCount!: number;

  /** When the last successful sync began. */
  @Column('timestamptz', {nullable: true})
  lastSyncAt!: Date | null;

  /** When the last sync began, successful or not. */
  @Column('timestamptz')
  lastAttemptAt!: Date;

  @Column('timestamptz')
  nextPollAt!: Date;

  /** A sync is owed while this exceeds `servedRequestCount`. */
  @Column('integer', {default: 0})
  syncRequestCount!: number;

  /** The value of `syncRequestCount` when the last ended sync began. */
  @Column('integer', {default: 0})
  servedRequestCount!: number;

  /** Incremented by each import that changes a stay. */
  @Column('integer', {default: 0})
  importVersion!: number;

  /** Identifies the sync in progress. Only that sync may store its result. */
  @Column('uuid', {nullable: true})
  leaseId!: string | null;

  @Column('timestamptz', {nullable: true})
  leaseExpiresAt!: Date | null;

  @Column('timestamptz')
  createdAt!: Date;
}
