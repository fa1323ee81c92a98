import type {EntityManager} from 'typeorm';
import {createNotFoundException} from '../common/api-exception';
import {UPDATE_LOCK} from '../database/row-locks';
import {Host} from './host.entity';

/** Serializes the changes of one host's connections and the deletion of the account. */
export async function lockHost(
  manager: EntityManager,
  hostId: string,
): Promise<Host> {
  const host = await manager.findOne(Host, {
    where: {id: hostId},
    lock: UPDATE_LOCK,
  });
  if (!host) {
    throw createNotFoundException('Account');
  }
  return host;
}
