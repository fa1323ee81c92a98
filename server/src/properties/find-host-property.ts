import type {EntityManager, FindOneOptions} from 'typeorm';
import {createNotFoundException} from '../common/api-exception';
import {Property} from './property.entity';

export async function findHostProperty(
  manager: EntityManager,
  hostId: string,
  propertyId: string,
  lock?: FindOneOptions['lock'],
): Promise<Property> {
  const property = await manager.findOne(Property, {
    where: {id: propertyId, hostId},
    lock,
  });
  if (!property) {
    throw createNotFoundException('Property');
  }
  return property;
}
