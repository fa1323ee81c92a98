import type {
  HostNotification,
  Notifier,
} from '../../../src/native/phone/Notifier';
import type {Unsubscribe} from '../../../src/native/Subscription';

export class FakeNotifier implements Notifier {
  /** Every notification shown since the last cancellation, repeats included. */
  notifications: HostNotification[] = [];
  isPermissionGranted = true;
  initialUrl: string | null = null;
  private readonly pressListeners = new Set<(url: string) => void>();

  constructor(
    private readonly onShow?: (notification: HostNotification) => void,
  ) {}

  async requestPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async showNotification(notification: HostNotification): Promise<void> {
    this.notifications.push(notification);
    this.onShow?.(notification);
  }

  async cancelAllNotifications(): Promise<void> {
    this.notifications = [];
  }

  async getInitialUrl(): Promise<string | null> {
    return this.initialUrl;
  }

  subscribeToPresses(listener: (url: string) => void): Unsubscribe {
    this.pressListeners.add(listener);
    return () => this.pressListeners.delete(listener);
  }

  pressNotification(notification: HostNotification): void {
    this.pressListeners.forEach(listener => listener(notification.url));
  }
}
