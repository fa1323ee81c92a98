import {
  Column,
  Entity,
  ForeignKey,
  Index,
  JoinColumn,
  ManyToOne,
  PrimaryColumn,
} from 'typeorm';
import {Property} from '../properties/property.entity';
import {
  type CheckoutTrigger,
  Reservation,
} from '../reservations/reservation.entity';

/** A run's result is derived from its `RunDevice` rows, so concurrent TVs share no row to update. */
@Entity()
@Index(['propertyId', 'startedAt'])
@Index(['startedAt', 'id'])
export class CheckoutRun {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  propertyId!: string;

  @ManyToOne(() => Property, {onDelete: 'CASCADE'})
  @JoinColumn()
  property!: Property;

  @Index()
  @Column('uuid', {nullable: true})
  @ForeignKey(() => Reservation, {onDelete: 'SET NULL'})
  reservationId!: string | null;

  @Column('text')
  trigger!: CheckoutTrigger;

  @Column('timestamptz')
  startedAt!: Date;
}
