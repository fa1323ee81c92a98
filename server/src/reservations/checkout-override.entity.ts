import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {Reservation} from './reservation.entity';

export const GUEST_OVERRIDE_SOURCES = [
  'guestNow',
  'guestScheduled',
  'guestResumed',
] as const;
export type GuestOverrideSource = (typeof GUEST_OVERRIDE_SOURCES)[number];

/** `extension` records that the departure moved later, which voids a pending `guestScheduled`. */
export type OverrideSource = GuestOverrideSource | 'hostNow' | 'extension';

/** An append-only log, because an offline TV uploads its entries out of order. */
@Entity()
export class CheckoutOverride {
  @PrimaryColumn('uuid')
  id!: string;

  /** Orders the entries that have the same `requestedAt`. */
  @Column({type: 'bigint', generated: 'increment'})
  sequenceNumber!: string;

  @Index()
  @Column('uuid')
  @ForeignKey(() => Reservation, {onDelete: 'CASCADE'})
  reservationId!: string;

  @Column('uuid', {nullable: true})
  deviceId!: string | null;

  @Column('text')
  source!: OverrideSource;

  @Column('timestamptz')
  requestedAt!: Date;

  /** Set only for `guestScheduled`, where null restores the booking's own checkout. */
  @Column('timestamptz', {nullable: true})
  checkoutAt!: Date | null;
}
