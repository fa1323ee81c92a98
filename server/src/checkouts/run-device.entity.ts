import {
  Column,
  Entity,
  ForeignKey,
  Index,
  JoinColumn,
  ManyToOne,
  PrimaryColumn,
} from 'typeorm';
import {Device} from '../devices/device.entity';
import {CheckoutRun} from './checkout-run.entity';
import type {
  ClearError,
  ClearRequestKind,
  ClearStatus,
  DeviceRunResult,
} from './run-results';

/** One TV's part in a run. */
@Entity()
@Index(['deviceId', 'startedAt'])
@Index(['deviceId'], {
  where: "result = 'pending' OR clear_request_id IS NOT NULL",
})
@Index(['pendingSince'], {
  where: "result = 'pending' AND NOT is_silence_alerted",
})
export class RunDevice {
  @PrimaryColumn('uuid')
  @ForeignKey(() => CheckoutRun, {onDelete: 'CASCADE'})
  runId!: string;

  @PrimaryColumn('uuid')
  deviceId!: string;

  @ManyToOne(() => Device, {onDelete: 'CASCADE'})
  @JoinColumn()
  device!: Device;

  /** A copy: the TV can later belong to another host, whose label must stay private. */
  @Column('text', {nullable: true})
  roomLabel!: string | null;

  /** A copy of the run's, so that one index finds a TV's latest run. */
  @Column('timestamptz')
  startedAt!: Date;

  /** When the server requested this TV's result, which can be long after a backdated `startedAt`. */
  @Column('timestamptz', {nullable: true})
  pendingSince!: Date | null;

  @Column('timestamptz', {nullable: true})
  finishedAt!: Date | null;

  @Column('text', {default: 'pending'})
  result!: DeviceRunResult;

  @Column('integer', {default: 0})
  failedAppCount!: number;

  @Column('text', {nullable: true})
  accountsStatus!: ClearStatus | null;

  @Column('text', {nullable: true})
  accountsError!: ClearError | null;

  @Column('timestamptz', {nullable: true})
  accountsFinishedAt!: Date | null;

  /** The host's request that the TV has not answered yet. */
  @Column('uuid', {nullable: true})
  clearRequestId!: string | null;

  @Column('text', {nullable: true})
  clearRequestKind!: ClearRequestKind | null;

  @Column('timestamptz', {nullable: true})
  clearRequestedAt!: Date | null;

  /** The alert of rule 17 was raised. */
  @Column('boolean', {default: false})
  isSilenceAlerted!: boolean;
}
