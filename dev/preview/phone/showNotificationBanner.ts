import type {HostNotification} from '../../../src/native/phone/Notifier';

const BANNER_DURATION_MS = 8_000;

export function showNotificationBanner(
  notification: HostNotification,
  onPress: () => void,
): void {
  const banner = document.createElement('button');
  banner.className = 'notification';
  banner.append(
    Object.assign(document.createElement('strong'), {
      textContent: notification.title,
    }),
    notification.body,
  );
  banner.onclick = () => {
    banner.remove();
    onPress();
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}
