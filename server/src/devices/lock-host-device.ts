import type {EntityManager} from 'typeorm';
import {createNotFoundException} from '../common/api-exception';
import {UPDATE_LOCK} from '../database/row-locks';
import {Property} from '../properties/property.entity';
import {Device} from './device.entity';

export type LinkedDevice = Device & {propertyId: string};

export function lockDevice(
  manager: EntityManager,
  id: string,
): Promise<Device | null> {
  return manager.findOne(Device, {
    where: {id},
    lock: UPDATE_LOCK,
  });
}

export function isLinked(device: Device | null): device is LinkedDevice {
  return device !== null && device.propertyId !== null;
}

/** Throws 404 unless the TV is linked to a property of the host. */
export async function lockHostDevice(
  manager: EntityManager,
  hostId: string,
  id: string,
): Promise<LinkedDevice> {
  const device = await lockDevice(manager, id);
  if (
    !isLinked(device) ||
    !(await manager.existsBy(Property, {id: device.propertyId, hostId}))
  ) {
    throw createNotFoundException('Device');
  }
  return device;
}
