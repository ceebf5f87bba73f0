import notifee, { AndroidForegroundServiceType } from '@notifee/react-native';
import { setImmediate as settle } from 'node:timers/promises';
import { Platform } from 'react-native';
import { keepRunningInBackground } from './foreground-service';

const notice = { title: 'Online', body: 'Sharing your position' };
const turnOf = call => call.mock.invocationCallOrder[0];

test('Android runs a foreground service of type location', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  keepRunningInBackground(notice);
  await settle();

  expect(
    jest.mocked(notifee.displayNotification).mock.calls[0][0],
  ).toMatchObject({
    ...notice,
    android: {
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
      ],
    },
  });
  expect(notifee.stopForegroundService).not.toHaveBeenCalled();
});

test('a service stopped at once is not left running', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  keepRunningInBackground(notice)();
  await settle();

  expect(turnOf(notifee.stopForegroundService)).toBeGreaterThan(
    turnOf(notifee.displayNotification),
  );
});

test('iOS needs no service', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  keepRunningInBackground(notice);
  await settle();

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});
