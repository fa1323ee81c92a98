import type {TFunction} from 'i18next';
import type {
  Connection,
  ConnectionKind,
  ConnectionStatus,
} from '../../../api/generated';
import type {IconName} from '../../../components/Icon';
import type {Status} from '../../../components/phone/ListRow';
import type {PropertyTime} from '../../../hooks/phone/usePropertyTime';

export const KIND_ICONS: Record<ConnectionKind, IconName> = {
  channelManager: 'swap-horizontal',
  his: 'office-building-outline',
  calendarFeed: 'calendar-month-outline',
};

const STATUS_STYLES: Record<ConnectionStatus, Omit<Status, 'label'>> = {
  ok: {icon: 'check-circle', tone: 'success'},
  failing: {icon: 'sync-alert', tone: 'warning'},
  revoked: {icon: 'key-remove', tone: 'error'},
};

export function getConnectionStatus(
  {status}: Connection,
  t: TFunction<'setup'>,
): Status {
  return {...STATUS_STYLES[status], label: t(`connection.status.${status}`)};
}

export function describeLastSync(
  {lastSyncAt}: Connection,
  time: PropertyTime,
  t: TFunction<'setup'>,
): string {
  return lastSyncAt
    ? t('connection.synced', {age: time.formatAge(lastSyncAt)})
    : t('connection.notSynced');
}

/** The provider's name, or its type where the connection already has the provider's name. */
export function describeSource(
  connection: Connection,
  t: TFunction<'setup'>,
): string {
  return connection.kind === 'calendarFeed' ||
    connection.name === connection.providerName
    ? t(`kinds.${connection.kind}.name`)
    : connection.providerName;
}
