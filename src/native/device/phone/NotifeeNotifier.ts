import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {Notifier} from '../../phone/Notifier';
import {PressRelay} from './PressRelay';

const CHANNEL_ID = 'alerts';

/** Call it once, outside React: notifee requires its background handler when the bundle loads. */
export function createNotifeeNotifier(): Notifier {
  const pressRelay = new PressRelay();

  async function handleEvent({type, detail}: Event): Promise<void> {
    const url = getUrl(detail.notification);
    if (type === EventType.PRESS && url !== null) {
      pressRelay.emitPress(url);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async requestPermission() {
      const {authorizationStatus} = await notifee.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },

    async showNotification({id, title, body, url, channelName}) {
      // Creating an existing channel updates its name, which follows the language.
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.HIGH,
      });
      await notifee.displayNotification({
        id,
        title: formatText(title),
        body: formatText(body),
        data: {url},
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'ic_notification',
          pressAction: {id: 'default'},
        },
        ios: {sound: 'default'},
      });
    },

    cancelAllNotifications: () => notifee.cancelAllNotifications(),

    async getInitialUrl() {
      const initialNotification = await notifee.getInitialNotification();
      return getUrl(initialNotification?.notification);
    },

    subscribeToPresses: listener => pressRelay.subscribe(listener),
  };
}

function getUrl(notification: Notification | undefined): string | null {
  const url = notification?.data?.url;
  return typeof url === 'string' ? url : null;
}

/** On Android, notifee renders HTML, and a property's name must stay text. */
function formatText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}
