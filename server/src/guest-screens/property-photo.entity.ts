import {Column, Entity, ForeignKey, PrimaryColumn} from 'typeorm';
import {Property} from '../properties/property.entity';

/** A table of its own, so that reading a property never loads its JPEG data. */
@Entity()
export class PropertyPhoto {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Property, {onDelete: 'CASCADE'})
  propertyId!: string;

  @Column('bytea')
  image!: Buffer;

  @Column('bytea')
  thumbnail!: Buffer;
}
