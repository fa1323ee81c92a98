import {
  Column,
  Entity,
  ForeignKey,
  Index,
  PrimaryGeneratedColumn,
} from 'typeorm';
import {Host} from './host.entity';

@Entity()
export class Session {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Index()
  @Column('uuid')
  @ForeignKey(() => Host, {onDelete: 'CASCADE'})
  hostId!: string;

  @Column('text', {unique: true})
  tokenHash!: string;

  @Index()
  @Column('timestamptz')
  expiresAt!: Date;
}
