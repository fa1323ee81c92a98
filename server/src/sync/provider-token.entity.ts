import {Column, Entity, JoinColumn, ManyToOne, PrimaryColumn} from 'typeorm';
import {Host} from '../auth/host.entity';

/** It belongs to the host, because a credential is tested before its connection exists. */
@Entity('provider_token')
export class ProviderToken {
  @PrimaryColumn('uuid', {name: 'host_id'})
  hostId!: string;

  @ManyToOne(() => Host, {onDelete: 'CASCADE'})
  @JoinColumn({name: 'host_id'})
  host?: Host;

  @PrimaryColumn('text', {name: 'account_digest'})
  accountDigest!: string;

  @PrimaryColumn('text')
  key!: string;

  /** Null until the first token request succeeds. */
  @Column('text', {name: 'encrypted_token', nullable: true})
  encryptedToken!: string | null;

  /** In the future while an instance requests a token. */
  @Column('timestamptz', {name: 'locked_until'})
  lockedUntil!: Date;
}
