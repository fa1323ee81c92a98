import type {Unsubscribe} from '../Subscription';

export interface HostNotification {
  /** A second notification with the same `id` replaces the first. */
  id: string;
  title: string;
  body: string;
  /** The `afterstay://` link that a press opens. */
  url: string;
  /** The name of the Android notification channel, in the host's language. */
  channelName: string;
}

export interface Notifier {
  /** Asks the host if the system has not asked yet. Resolves to whether notifications show. */
  requestPermission(): Promise<boolean>;
  showNotification(notification: HostNotification): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** The `url` of the notification whose press started the app, or null. */
  getInitialUrl(): Promise<string | null>;
  subscribeToPresses(listener: (url: string) => void): Unsubscribe;
}
