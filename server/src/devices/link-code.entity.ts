import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {Device} from './device.entity';

@Entity()
export class LinkCode {
  @PrimaryColumn('text')
  code!: string;

  @Index()
  @Column('uuid')
  @ForeignKey(() => Device, {onDelete: 'CASCADE'})
  deviceId!: string;

  @Column('timestamptz')
  expiresAt!: Date;

  @Column('timestamptz', {nullable: true})
  usedAt!: Date | null;
}
