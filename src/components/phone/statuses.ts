import type {TFunction} from 'i18next';
import type {Device, PropertySummary, RunSummary} from '../../api/generated';
import type {Status} from './ListRow';

const STATUS_STYLES = {
  occupied: {icon: 'account', tone: 'accent'},
  checkingOut: {icon: 'progress-clock', tone: 'accent'},
  ready: {icon: 'check-circle', tone: 'success'},
  waiting: {icon: 'timer-sand', tone: 'accent'},
  noDevices: {icon: 'television-off', tone: 'neutral'},
  guestModeOff: {icon: 'account-off', tone: 'neutral'},
  failed: {icon: 'alert-circle', tone: 'error'},
  partialCheckout: {icon: 'alert', tone: 'warning'},
  deviceSilent: {icon: 'clock-alert', tone: 'warning'},
  setupIncomplete: {icon: 'wrench', tone: 'warning'},
  deviceOffline: {icon: 'cloud-off-outline', tone: 'warning'},
  connectionFailing: {icon: 'sync-alert', tone: 'warning'},
  timeZoneMissing: {icon: 'earth-off', tone: 'warning'},
  missingFromSource: {icon: 'help-circle', tone: 'warning'},
} satisfies Record<string, Omit<Status, 'label'>>;

export function getStatus(
  name: keyof typeof STATUS_STYLES,
  t: TFunction<'host'>,
): Status {
  return {...STATUS_STYLES[name], label: t(`status.${name}`)};
}

export function getPropertyStatus(
  property: PropertySummary,
  t: TFunction<'host'>,
): Status {
  return getStatus(property.problems[0] ?? property.status, t);
}

/** The status with the highest priority among those that apply to `device`. */
export function getDeviceStatus(device: Device, t: TFunction<'host'>): Status {
  if (!device.guestMode) {
    return getStatus('guestModeOff', t);
  }
  if (device.missingRights.length > 0) {
    return getStatus('setupIncomplete', t);
  }
  if (device.state === 'error') {
    return getStatus('partialCheckout', t);
  }
  if (!device.isOnline) {
    return getStatus('deviceOffline', t);
  }
  const {state} = device;
  return getStatus(
    state === 'occupied' || state === 'checkingOut' ? state : 'ready',
    t,
  );
}

export function getRunStatus(run: RunSummary, t: TFunction<'host'>): Status {
  const names = {
    running: 'waiting',
    ready: 'ready',
    partial: 'partialCheckout',
  } as const;
  return getStatus(names[run.result], t);
}
