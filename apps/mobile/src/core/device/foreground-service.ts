import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { androidAppearance, type Notice } from './notice';

let lastChange = Promise.resolve();

/** Starts and stops take turns, so that a stop never overtakes its start. */
function inTurn(change: () => Promise<void>): void {
  lastChange = lastChange.then(change).catch(console.warn);
}

async function startService({ title, body }: Notice): Promise<void> {
  // The service lives as long as its task, so the task never settles.
  notifee.registerForegroundService(() => new Promise(() => {}));
  const channelId = await notifee.createChannel({
    id: 'driving',
    name: title,
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: channelId,
    title,
    body,
    android: {
      ...androidAppearance,
      channelId,
      ongoing: true,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
      ],
    },
  });
}

/**
 * Keeps Android from pausing the app until the returned function is called.
 * On iOS, `trackDevice` alone keeps it running.
 */
export function keepRunningInBackground(notice: Notice): () => void {
  if (Platform.OS !== 'android') return () => {};

  inTurn(() => startService(notice));
  return () => inTurn(() => notifee.stopForegroundService());
}
