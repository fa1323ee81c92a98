import {Column, Entity, PrimaryColumn} from 'typeorm';

/** A counter. rate-limiter-flexible defines the columns and their order. */
@Entity()
export class RateLimit {
  @PrimaryColumn('varchar', {length: 255})
  key!: string;

  @Column('integer', {default: 0})
  points!: number;

  /** Milliseconds since the epoch, by the system clock. */
  @Column('bigint', {nullable: true})
  expire!: string | null;
}
