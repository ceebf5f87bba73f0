import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type NotificationSettings,
} from '@notifee/react-native';
import { androidAppearance, type Notice } from './notice';

// A tap only opens the app, but notifee wants a handler all the same.
notifee.onBackgroundEvent(async () => {});

const isAllowed = ({ authorizationStatus }: NotificationSettings): boolean =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

export const areNotificationsAllowed = (): Promise<boolean> =>
  notifee.getNotificationSettings().then(isAllowed);

export const askForNotifications = (): Promise<boolean> =>
  notifee.requestPermission().then(isAllowed);

/** `channelName` is what Android's settings call these notifications. */
export async function showNotification(
  { id, urgentForS, ...text }: Notice,
  channelName: string,
): Promise<void> {
  const channelId = await notifee.createChannel({
    id: 'orders',
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    ...text,
    // notifee refuses an `id` that is present but undefined.
    ...(id && { id }),
    android: {
      ...androidAppearance,
      channelId,
      ...(urgentForS && { timeoutAfter: urgentForS * 1000 }),
    },
    ios: {
      sound: 'default',
      interruptionLevel: urgentForS ? 'timeSensitive' : 'active',
    },
  });
}

export const clearNotifications = (): Promise<void> =>
  notifee.cancelAllNotifications();
