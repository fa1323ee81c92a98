import {HttpStatus} from '@nestjs/common';
import {
  Any,
  type EntityManager,
  IsNull,
  LessThanOrEqual,
  MoreThan,
  Not,
} from 'typeorm';
import type {SourceSnapshot} from '../booking-sources/booking-source.types';
import {ApiException} from '../common/api-exception';
import {Property} from '../properties/property.entity';
import {Reservation} from '../reservations/reservation.entity';
import {isSameFeedStay} from '../sync/match-stays';
import {Connection} from './connection.entity';

type Account = Pick<
  Connection,
  'id' | 'hostId' | 'kind' | 'provider' | 'accountDigest'
>;

/** A second connection to one account would import each of its properties twice. */
export async function assertAccountNotConnected(
  manager: EntityManager,
  account: Account,
  snapshot: SourceSnapshot,
): Promise<void> {
  const others = await manager.find(Connection, {
    select: {id: true, accountDigest: true},
    where: {
      id: Not(account.id),
      hostId: account.hostId,
      provider: account.provider,
    },
  });
  const isConnected =
    others.some(other => other.accountDigest === account.accountDigest) ||
    (account.kind !== 'calendarFeed' &&
      (await hasListedProperty(manager, others, snapshot)));
  if (isConnected) {
    throw new ApiException(
      HttpStatus.CONFLICT,
      'connectionExists',
      'credential belongs to an account that is already connected',
    );
  }
}

/** Another account's or listing's stays would displace the present guests and clear their TVs. */
export async function assertSameAccount(
  manager: EntityManager,
  account: Account,
  snapshot: SourceSnapshot,
  now: Date,
): Promise<void> {
  const isSameAccount =
    account.kind === 'calendarFeed'
      ? await listsCurrentStay(manager, account, snapshot, now)
      : (await hasListedProperty(manager, [account], snapshot)) ||
        !(await manager.existsBy(Property, {connectionId: account.id}));
  if (!isSameAccount) {
    throw new ApiException(
      HttpStatus.UNPROCESSABLE_ENTITY,
      'credentialOfOtherAccount',
      'credential belongs to another account or listing than the connection',
    );
  }
}

function hasListedProperty(
  manager: EntityManager,
  connections: {id: string}[],
  snapshot: SourceSnapshot,
): Promise<boolean> {
  return manager.existsBy(Property, {
    connectionId: Any(connections.map(connection => connection.id)),
    externalId: Any(snapshot.properties.map(property => property.externalId)),
  });
}

/** A feed does not name its listing. Between stays any feed is accepted, as no guest is affected. */
async function listsCurrentStay(
  manager: EntityManager,
  account: Account,
  snapshot: SourceSnapshot,
  now: Date,
): Promise<boolean> {
  const property = await manager.findOneByOrFail(Property, {
    connectionId: account.id,
  });
  const currentStays = await manager.findBy(Reservation, {
    propertyId: property.id,
    externalId: Not(IsNull()),
    startsAt: LessThanOrEqual(now),
    checkoutAt: MoreThan(now),
  });
  return currentStays.every(stored =>
    snapshot.stays.some(
      source =>
        source.externalId === stored.externalId ||
        isSameFeedStay(source, stored, property.timeZone),
    ),
  );
}
