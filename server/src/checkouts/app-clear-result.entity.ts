import {Column, Entity, ForeignKey, PrimaryColumn} from 'typeorm';
import {RunDevice} from './run-device.entity';
import type {ClearError, ClearStatus} from './run-results';

@Entity()
@ForeignKey(() => RunDevice, ['runId', 'deviceId'], ['runId', 'deviceId'], {
  onDelete: 'CASCADE',
})
export class AppClearResult {
  @PrimaryColumn('uuid')
  runId!: string;

  @PrimaryColumn('uuid')
  deviceId!: string;

  @PrimaryColumn('text')
  packageName!: string;

  @Column('text')
  label!: string;

  @Column('text')
  status!: ClearStatus;

  @Column('text', {nullable: true})
  error!: ClearError | null;

  /** The end of the pass that reported this status. The later report wins. */
  @Column('timestamptz')
  finishedAt!: Date;
}
