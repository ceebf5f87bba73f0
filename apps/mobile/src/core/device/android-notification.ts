import type { NotificationAndroid } from '@notifee/react-native';

/** Our icon in the status bar, and a tap that opens the app. */
export const androidAppearance: NotificationAndroid = {
  smallIcon: 'ic_notification',
  pressAction: { id: 'default' },
};
