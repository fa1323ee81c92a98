import type {Language} from '../../api/generated';
import {resolveLanguage} from '../../i18n/languages';
import type {LaunchableApp} from '../../native/tv/AppLauncher';
import type {StoredTvState} from '../../stores/StoredTvState';
import type {TvStatus} from '../../stores/TvStatusStore';
import type {
  ClearPassView,
  ReminderReason,
  StayView,
  TvScreen,
  TvViewState,
} from '../../stores/TvViewState';
import {getClearTimeMs} from './rules/activeStay';
import {getDeviceState} from './rules/getDeviceState';
import {getReminderReason, listMissingRights} from './rules/getReminderReason';
import {hasFailedAccounts} from './rules/recordResults';
import {getTimeline, type Timeline} from './rules/timeline';
import {getWatchingChoices} from './rules/watchingChoices';
import type {TvContext} from './TvContext';

const MAX_NAME_LENGTH = 20;

export function deriveViewState(context: TvContext): TvViewState {
  const state = context.stateStore.getState();
  const status = context.statusStore.getState();
  const clock = context.stateStore.readClock();
  const nowMs = clock.scheduleTimeMs;
  const {schedule, record} = state;
  const {failedItems, lastPass} = record;
  const property = schedule?.property ?? null;
  const timeline = getTimeline(schedule, record, nowMs);
  const reminderReason = getReminderReason(schedule, status.rights, clock);
  const screen = chooseScreen(status, timeline, reminderReason);

  return {
    screen,
    language: getLanguage(state, context.systemLocale),
    property: property && {
      name: property.name,
      groupName: property.groupName,
      roomLabel: schedule?.roomLabel ?? null,
      timeZone: property.timeZone,
      clockFormat: property.clockFormat,
    },
    photoUri: property?.photoId ? status.photoUri : null,
    stay: screen === 'guestHome' ? deriveStay(state, timeline, nowMs) : null,
    apps: listGridApps(state, status, timeline.isManaged),
    reminderReason: screen === 'guestModeOff' ? null : reminderReason,
    clearPass: deriveClearPass(status),
    lastResult: lastPass && {
      ...lastPass,
      result: failedItems ? 'partial' : 'ready',
    },
    unclearedItems: failedItems && {
      appLabels: failedItems.apps.map(app => app.label),
      hasAccounts: hasFailedAccounts(failedItems.accounts),
      isUnverified:
        failedItems.accounts === 'unknown' ||
        failedItems.apps.some(app => app.error === 'missingRights'),
    },
    watchingChoices:
      screen === 'roomReady' ? getWatchingChoices(record, timeline, nowMs) : [],
    admin: {
      // A linked TV always has a PIN, even while the keystore cannot be read.
      hasPin: status.hasPin || property !== null,
      pinLockedUntilMs: status.pinLockedUntilMs,
      isLinked: property !== null,
      guestMode: timeline.isManaged,
      deviceState: getDeviceState(state, status.pass !== null),
      serverStatus: status.serverStatus,
      missingRights: listMissingRights(status.rights),
      pendingUploadCount: state.uploads.length,
      appVersion: context.appVersion,
      deviceModel: context.deviceModel,
    },
  };
}

export function getLanguage(
  {schedule, record}: StoredTvState,
  systemLocale: string,
): Language {
  return (
    record.guestLanguage ??
    schedule?.property?.language ??
    resolveLanguage(systemLocale)
  );
}

function chooseScreen(
  status: TvStatus,
  timeline: Timeline,
  reminderReason: ReminderReason | null,
): TvScreen {
  if (status.pass !== null) {
    return 'checkoutProgress';
  }
  if (status.isWaiting) {
    return 'loading';
  }
  if (reminderReason === 'unlinked') {
    return 'unlinkedHome';
  }
  if (!timeline.isManaged) {
    return 'guestModeOff';
  }
  // A TV that cannot sign anyone out is never "ready", and still has to be usable.
  const canSignOut =
    reminderReason !== 'missingRights' && reminderReason !== 'untrustedClock';
  return timeline.activeStay === null && canSignOut ? 'roomReady' : 'guestHome';
}

function deriveStay(
  {schedule, record: {activeStay}}: StoredTvState,
  timeline: Timeline,
  nowMs: number,
): StayView | null {
  const stay = timeline.activeStay;
  if (activeStay === null || stay === null) {
    return null;
  }
  const bookedProperty = activeStay.isBooked ? schedule?.property : null;
  const hasArrived = stay.arrivalAtMs <= nowMs;
  const name = hasArrived ? stay.guestFirstName : null;
  return {
    id: stay.id,
    isBooked: activeStay.isBooked,
    hasArrived,
    guestFirstName: shortenName(name ?? '') || null,
    checkoutAtMs: getClearTimeMs(activeStay, timeline, nowMs),
    departureAtMs: stay.departureAtMs,
    wifi: bookedProperty?.wifi ?? null,
    hostNote: bookedProperty?.hostNote ?? null,
  };
}

/** Counts code points, so that no surrogate pair is split. */
function shortenName(name: string): string {
  return Array.from(name.trim()).slice(0, MAX_NAME_LENGTH).join('').trim();
}

/** Rule 16. Without rights every app fails, and excluding them would empty the grid. */
function listGridApps(
  {schedule, record}: StoredTvState,
  {apps}: TvStatus,
  isManaged: boolean,
): LaunchableApp[] {
  const excludedNames = [
    ...(schedule?.property?.hiddenPackageNames ?? []),
    ...(record.failedItems?.apps ?? [])
      .filter(app => app.error !== 'missingRights')
      .map(app => app.packageName),
  ];
  return (apps ?? [])
    .filter(app => !isManaged || !excludedNames.includes(app.packageName))
    .map(({packageName, label, bannerUri, iconUri}) => ({
      packageName,
      label,
      bannerUri,
      iconUri,
    }));
}

function deriveClearPass({pass, apps}: TvStatus): ClearPassView | null {
  return (
    pass && {
      ...pass,
      apps: pass.apps.map(row => {
        const app = apps?.find(other => other.packageName === row.packageName);
        return {
          ...row,
          bannerUri: app?.bannerUri ?? null,
          iconUri: app?.iconUri ?? null,
        };
      }),
    }
  );
}
