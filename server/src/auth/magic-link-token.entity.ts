import {Column, Entity, PrimaryColumn} from 'typeorm';

/** Holds an address, not a host id: the account exists only once a link has been opened. */
@Entity()
export class MagicLinkToken {
  @PrimaryColumn('text')
  tokenHash!: string;

  @Column('text')
  email!: string;

  @Column('timestamptz')
  expiresAt!: Date;
}
