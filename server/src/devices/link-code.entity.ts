import {
  Column,
  Entity,
  Index,
  JoinColumn,
  ManyToOne,
  PrimaryColumn,
} from 'typeorm';

import {Device} from './device.entity';

@Entity('link_code')
export class LinkCode {
  @PrimaryColumn('text')
  code!: string;

  @Index()
  @Column('uuid')
  deviceId!: string;

  @ManyToOne(() => Device, {onDelete: 'CASCADE'})
  @JoinColumn()
  device?: Device;

  @Column('timestamptz')
  expiresAt!: Date;

  @Column('timestamptz', {nullable: true})
  usedAt!: Date | null;
}
