import {
  Column,
  Entity,
  ForeignKey,
  Index,
  PrimaryGeneratedColumn,
  Unique,
} from 'typeorm';
import {Host} from '../auth/host.entity';
import type {ClockFormat, Language} from '../common/locale';
import {Connection} from '../connections/connection.entity';

/** For a name that the host enters. */
export const MAX_PROPERTY_NAME_LENGTH = 100;

/** One bookable unit: a house, an apartment or a hotel room. */
@Entity()
@Unique(['connectionId', 'externalId'])
export class Property {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Index()
  @Column('uuid')
  @ForeignKey(() => Host, {onDelete: 'CASCADE'})
  hostId!: string;

  @Column('uuid')
  @ForeignKey(() => Connection, {onDelete: 'CASCADE'})
  connectionId!: string;

  @Column('text')
  externalId!: string;

  @Column('text')
  name!: string;

  /** The hotel or multi-unit listing that this unit belongs to. */
  @Column('text', {nullable: true})
  groupName!: string | null;

  /** An IANA name; null until the booking system or the host gives one. */
  @Column('text', {nullable: true})
  timeZone!: string | null;

  /** HH:mm in `timeZone`. */
  @Column('text')
  defaultCheckInTime!: string;

  /** HH:mm in `timeZone`. */
  @Column('text')
  defaultCheckoutTime!: string;

  /** When true, a sync keeps the time zone and the default times. */
  @Column('boolean', {default: false})
  hasHostSettings!: boolean;

  @Column('boolean', {default: false})
  isMissingFromSource!: boolean;

  /** The connection's `importVersion` after the last import that changed a stay of this property. */
  @Column('integer', {default: 0})
  importVersion!: number;

  @Column('text', {default: 'en'})
  language!: Language;

  @Column('text', {default: '24h'})
  clockFormat!: ClockFormat;

  @Column('text', {nullable: true})
  wifiSsid!: string | null;

  /** Null for an open network. */
  @Column('text', {nullable: true})
  encryptedWifiPassword!: string | null;

  @Column('text', {nullable: true})
  hostNote!: string | null;

  @Column('text', {array: true, default: '{}'})
  hiddenPackageNames!: string[];

  /** Changes with each upload, so that a TV knows when its cached photo is outdated. */
  @Column('uuid', {nullable: true})
  photoId!: string | null;
}
