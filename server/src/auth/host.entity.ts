import {Column, Entity, PrimaryGeneratedColumn} from 'typeorm';

@Entity()
export class Host {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  /** In lower case. */
  @Column('text', {unique: true})
  email!: string;

  @Column('timestamptz')
  createdAt!: Date;
}
