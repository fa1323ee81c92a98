import {Column, Entity, JoinColumn, ManyToOne, PrimaryColumn} from 'typeorm';

import {RunDevice} from './run-device.entity';
import type {ClearError, ClearStatus} from './run-results';

@Entity('app_clear_result')
export class AppClearResult {
  @PrimaryColumn('uuid')
  runId!: string;

  @PrimaryColumn('uuid')
  deviceId!: string;

  @ManyToOne(() => RunDevice, {onDelete: 'CASCADE'})
  @JoinColumn([
    {name: 'run_id', referencedColumnName: 'runId'},
    {name: 'device_id', referencedColumnName: 'deviceId'},
  ])
  runDevice?: RunDevice;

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
