import {Mutex} from 'async-mutex';
import {isAxiosError} from 'axios';
import type {TFunction} from 'i18next';
import {z} from 'zod';
import {listAlerts, type Alert} from '../../api/generated';
import type {HostNotification} from '../../native/phone/Notifier';
import type {PhoneDependencies} from '../../native/phone/PhoneDependencies';
import {buildAppUrl, type ScreenLink} from '../../navigation/AppLink';
import {DAY_MS} from '../../utils/timeUnits';
import {
  createHostSession,
  restoreHostSession,
  type HostSession,
} from './HostSession';
import {OptionalStoredValue} from '../../stores/OptionalStoredValue';

/** Older alerts reached the host by e-mail, and a new phone must not replay them. */
export const MAX_ALERT_AGE_MS = DAY_MS;
const MAX_STORED_ID_COUNT = 500;

// The event stream and the background task can run at once in one process.
const checkMutex = new Mutex();

/** The background task: it needs no screen. */
export async function checkForAlerts(
  dependencies: PhoneDependencies,
): Promise<void> {
  const session = createHostSession(dependencies);
  await restoreHostSession(session);
  await notifyNewAlerts(session);
}

/** Shows each recent alert once. It never rejects: the next check repeats what failed. */
export async function notifyNewAlerts(session: HostSession): Promise<void> {
  try {
    await checkMutex.runExclusive(() => showUnseenAlerts(session));
  } catch (error) {
    if (!isAxiosError(error)) {
      session.dependencies.crashReporter.reportError(error, 'alerts.check');
    }
  }
}

async function showUnseenAlerts({
  dependencies,
  client,
  translator,
  sessionStore,
}: HostSession): Promise<void> {
  if (sessionStore.getState().sessionToken === null) {
    return;
  }
  const {data: page} = await listAlerts({client});
  const storedIds = new OptionalStoredValue(
    dependencies,
    'shownAlertIds',
    z.array(z.string()),
  );
  const shownIds = (await storedIds.readValue()) ?? [];
  const unseenAlerts = page.items.filter(
    alert =>
      !shownIds.includes(alert.id) &&
      dependencies.getNowMs() - Date.parse(alert.createdAt) < MAX_ALERT_AGE_MS,
  );

  const t = translator.getFixedT(null, 'host');
  for (const alert of unseenAlerts.reverse()) {
    await dependencies.notifier.showNotification(buildNotification(alert, t));
    shownIds.push(alert.id);
    await storedIds.writeValue(shownIds.slice(-MAX_STORED_ID_COUNT));
  }
}

function buildNotification(
  alert: Alert,
  t: TFunction<'host'>,
): HostNotification {
  const name = alert.propertyName ?? alert.connectionName;
  const subject =
    alert.roomLabels.length > 0
      ? `${name} (${alert.roomLabels.join(', ')})`
      : name;
  return {
    id: alert.id,
    title: t(`alerts.${alert.type}.title`, {subject}),
    body: t(`alerts.${alert.type}.body`),
    url: buildAppUrl(getAlertLink(alert)),
    channelName: t('alerts.channel'),
  };
}

function getAlertLink({runId, propertyId, connectionId}: Alert): ScreenLink {
  if (runId) {
    return {type: 'runs', id: runId};
  }
  return propertyId
    ? {type: 'properties', id: propertyId}
    : {type: 'connections', id: connectionId ?? ''};
}
