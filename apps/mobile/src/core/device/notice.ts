import type { NotificationAndroid } from '@notifee/react-native';

/** What a notification says. One with an earlier one's `id` replaces it. */
export interface Notice {
  id?: string;
  title: string;
  body: string;
  /** It waits for an answer: it sounds with the app open and through Focus, and goes after this long. */
  urgentForS?: number;
}

/** Our icon in the status bar, and a tap that opens the app. */
export const androidAppearance: NotificationAndroid = {
  smallIcon: 'ic_notification',
  pressAction: { id: 'default' },
};
