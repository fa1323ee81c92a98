import {
  Column,
  Entity,
  ForeignKey,
  Index,
  PrimaryGeneratedColumn,
} from 'typeorm';
import {Property} from '../properties/property.entity';

export const DEVICE_STATES = [
  'unlinked',
  'idle',
  'occupied',
  'checkingOut',
  'ready',
  'error',
] as const;
export type DeviceState = (typeof DEVICE_STATES)[number];

export const MISSING_RIGHTS = ['clearApps', 'removeAccounts'] as const;
export type MissingRight = (typeof MISSING_RIGHTS)[number];

export interface AdminPinHash {
  saltHex: string;
  iterationCount: number;
  hashHex: string;
}

interface InstalledApp {
  packageName: string;
  label: string;
  isCleared: boolean;
}

/** No column that a heartbeat writes is indexed, so PostgreSQL can update the row in place. */
@Entity()
export class Device {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('text', {unique: true})
  tokenHash!: string;

  @Index()
  @Column('uuid', {nullable: true})
  @ForeignKey(() => Property, {onDelete: 'SET NULL'})
  propertyId!: string | null;

  @Column('text')
  model!: string;

  @Column('text', {nullable: true})
  roomLabel!: string | null;

  @Column('boolean', {default: true})
  guestMode!: boolean;

  @Column('timestamptz', {nullable: true})
  guestModeChangedAt!: Date | null;

  /** Changes at each link and each enabling of guest mode (rule 15). */
  @Column('uuid', {nullable: true})
  activationId!: string | null;

  /** The stay that was in progress at the activation. */
  @Column('uuid', {nullable: true})
  activationStayId!: string | null;

  @Column('jsonb', {nullable: true})
  adminPinHash!: AdminPinHash | null;

  @Column('text', {default: 'unlinked'})
  state!: DeviceState;

  @Column('text')
  appVersion!: string;

  /** A reservation's id, or the id that the TV gave an unbooked stay. */
  @Column('uuid', {nullable: true})
  activeStayId!: string | null;

  @Column('boolean', {default: false})
  isClearRequired!: boolean;

  @Column('boolean', {default: false})
  updateDeferred!: boolean;

  @Column('text', {array: true, default: '{}'})
  missingRights!: MissingRight[];

  /** Reset when the rights return, so that each loss of rights alerts once. */
  @Column('boolean', {default: false})
  isSetupAlertRaised!: boolean;

  @Column('timestamptz', {nullable: true})
  uploadDroppedAt!: Date | null;

  @Column('jsonb', {default: []})
  apps!: InstalledApp[];

  @Column('timestamptz', {nullable: true})
  lastSeenAt!: Date | null;

  /** The latest link; null for a TV that was never linked. */
  @Column('timestamptz', {nullable: true})
  linkedAt!: Date | null;

  @Column('timestamptz')
  createdAt!: Date;
}
