import {
  Column,
  Entity,
  ForeignKey,
  Index,
  JoinColumn,
  ManyToOne,
  PrimaryGeneratedColumn,
  Unique,
} from 'typeorm';
import {Host} from '../auth/host.entity';
import {Connection} from '../connections/connection.entity';
import {Property} from '../properties/property.entity';

export const ALERT_TYPES = [
  'partialCheckout',
  'deviceSilent',
  'setupIncomplete',
  'connectionFailing',
] as const;
export type AlertType = (typeof ALERT_TYPES)[number];

@Entity()
@Unique(['hostId', 'type', 'dedupeKey'])
@Index(['hostId', 'createdAt', 'id'])
export class Alert {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => Host, {onDelete: 'CASCADE'})
  hostId!: string;

  @Column('text')
  type!: AlertType;

  /** Identifies the incident, so that it is reported once. */
  @Column('text')
  dedupeKey!: string;

  @Index()
  @Column('uuid', {nullable: true})
  propertyId!: string | null;

  @ManyToOne(() => Property, {onDelete: 'CASCADE'})
  @JoinColumn()
  property?: Property | null;

  @Index()
  @Column('uuid', {nullable: true})
  connectionId!: string | null;

  @ManyToOne(() => Connection, {onDelete: 'CASCADE'})
  @JoinColumn()
  connection?: Connection | null;

  @Column('uuid', {nullable: true})
  runId!: string | null;

  @Column('text', {array: true, default: '{}'})
  roomLabels!: string[];

  @Column('timestamptz')
  createdAt!: Date;
}
