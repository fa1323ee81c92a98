import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import type {SourceTime} from '../booking-sources/booking-source.types';
import {Property} from '../properties/property.entity';

export const RESERVATION_STATUSES = [
  'confirmed',
  'extended',
  'cancelled',
] as const;
export type ReservationStatus = (typeof RESERVATION_STATUSES)[number];

export const CHECKOUT_TRIGGERS = ['schedule', 'guest', 'host'] as const;
export type CheckoutTrigger = (typeof CHECKOUT_TRIGGERS)[number];

/** Times are written only by `ReservationWriter`, which derives the columns from `startsAt` on. */
@Entity()
@Index(['propertyId', 'externalId'])
@Index(['propertyId', 'checkoutAt'])
@Index(['checkoutAt'], {where: 'NOT is_checkout_processed'})
export class Reservation {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => Property, {onDelete: 'CASCADE'})
  propertyId!: string;

  /** Null for a manual stay. */
  @Column('text', {nullable: true})
  externalId!: string | null;

  @Column('text', {nullable: true})
  guestFirstName!: string | null;

  @Column('jsonb')
  sourceArrival!: SourceTime;

  @Column('jsonb')
  sourceDeparture!: SourceTime;

  @Column('timestamptz')
  arrivalAt!: Date;

  @Column('timestamptz')
  departureAt!: Date;

  @Column('timestamptz', {nullable: true})
  lateCheckoutAt!: Date | null;

  /** When the stay was cancelled, moved, checked out at the front desk or displaced. */
  @Column('timestamptz', {nullable: true})
  endedAt!: Date | null;

  @Column('text')
  status!: ReservationStatus;

  @Column('timestamptz', {nullable: true})
  missingSince!: Date | null;

  @Column('integer', {default: 0})
  missingSyncCount!: number;

  /**
   * `arrivalAt`, or the later instant at which the stay became known or resumed. It orders
   * overlapping stays (rule 5). A stay with `checkoutAt` before `startsAt` never started.
   */
  @Column('timestamptz')
  startsAt!: Date;

  /** The effective checkout (rule 7). */
  @Column('timestamptz')
  checkoutAt!: Date;

  @Column('text')
  checkoutTrigger!: CheckoutTrigger;

  @Index()
  @Column('uuid')
  runId!: string;

  /** The run of `runId` was created, or no TV needed one. */
  @Column('boolean', {default: false})
  isCheckoutProcessed!: boolean;
}
