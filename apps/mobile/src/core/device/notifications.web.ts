import type { Notice } from './notice';

// Safari on an iPhone has no such API.
const isSupported = 'Notification' in window;
const shown = new Set<Notification>();

export const areNotificationsAllowed = async (): Promise<boolean> =>
  isSupported && Notification.permission === 'granted';

export const askForNotifications = async (): Promise<boolean> =>
  isSupported && (await Notification.requestPermission()) === 'granted';

export async function showNotification(
  { id, title, body }: Notice,
  channelName: string,
): Promise<void> {
  const notification = new Notification(title, {
    body,
    tag: id ?? channelName,
  });
  shown.add(notification);
  notification.onclose = () => shown.delete(notification);
}

export const clearNotifications = async (): Promise<void> =>
  shown.forEach(notification => notification.close());
