import type {EntityManager} from 'typeorm';
import {createNotFoundException} from '../common/api-exception';
import {UPDATE_LOCK} from '../database/row-locks';
import {preventPropertyDeletion} from '../properties/prevent-property-deletion';
import {Property} from '../properties/property.entity';
import {Device} from './device.entity';

export type LinkedDevice = Device & {propertyId: string};

/** Returns null for a TV that is not linked, or whose link changes during the call. */
export async function lockLinkedDevice(
  manager: EntityManager,
  id: string,
): Promise<LinkedDevice | null> {
  const propertyId = (await manager.findOneBy(Device, {id}))?.propertyId;
  if (!propertyId) {
    return null;
  }
  await preventPropertyDeletion(manager, propertyId);
  const device = await manager.findOne(Device, {
    where: {id, propertyId},
    lock: UPDATE_LOCK,
  });
  return device && {...device, propertyId};
}

/** Throws 404 unless the TV is linked to a property of the host. */
export async function lockHostDevice(
  manager: EntityManager,
  hostId: string,
  id: string,
): Promise<LinkedDevice> {
  const device = await lockLinkedDevice(manager, id);
  if (
    !device ||
    !(await manager.existsBy(Property, {id: device.propertyId, hostId}))
  ) {
    throw createNotFoundException('Device');
  }
  return device;
}
