import {Column, Entity, ForeignKey, PrimaryColumn} from 'typeorm';
import {Host} from '../auth/host.entity';

/** It belongs to the host, because a credential is tested before its connection exists. */
@Entity()
export class ProviderToken {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Host, {onDelete: 'CASCADE'})
  hostId!: string;

  @PrimaryColumn('text')
  accountDigest!: string;

  @PrimaryColumn('text')
  key!: string;

  /** Null until the first token request succeeds. */
  @Column('text', {nullable: true})
  encryptedToken!: string | null;

  /** In the future while an instance requests a token. */
  @Column('timestamptz')
  lockedUntil!: Date;
}
