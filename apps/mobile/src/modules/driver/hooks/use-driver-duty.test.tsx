import { endpoints, simulateDriveEndpoint } from '@cargo-ride/contract';
import notifee from '@notifee/react-native';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { fireEvent, screen } from '@testing-library/react-native';
import { AppState, Platform, Vibration } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { askForLocation } from '../../../core/device/location-permission';
import { queryClient } from '../../../core/query/query-client';
import {
  refusal,
  signInAs,
  standInServer,
} from '../../../testing/stand-in-server';
import { standInSocket } from '../../../testing/stand-in-socket';
import { orderId, secondsFromNow } from '../../orders/testing/an-order';
import { aCity, aDemoService } from '../../payments/testing/a-service';
import { driverStateQuery } from '../repositories/driver.repository';
import {
  gpsReads,
  hearOfChange,
  idle,
  job,
  reports,
  serve,
  startApp,
  wait,
} from '../testing/driver-app';

jest.mock('../../../core/device/location-permission');

const anOffer = () => ({
  ...job,
  orderId,
  goodsNote: '1 sofa',
  pickupDistanceM: 900,
  expiresAt: secondsFromNow(20),
});

beforeEach(async () => {
  await signInAs({ roles: ['customer', 'driver'] });
  jest.mocked(askForLocation).mockResolvedValue(true);
  AppState.currentState = 'active';
  jest.useFakeTimers();
});

it.each([
  ['every 10 s while idle', {}, 3],
  ['every 4 s on a job', { job }, 6],
])(
  'reports at once and then %s, from behind other apps too',
  async (_, state, count) => {
    await startApp(state);
    AppState.currentState = 'background';
    for (let seconds = 0; seconds < 20; seconds += 2) {
      gpsReads({ accuracy: 12 });
      await wait(2);
    }
    expect(reports()).toEqual(
      Array(count).fill({
        lat: 60,
        lng: 25,
        heading: 90,
        speed: 8,
        accuracyM: 12,
      }),
    );
  },
);

it('falls silent with a stalled receiver, and tells the driver', async () => {
  await startApp({ job });
  gpsReads({});
  await wait(15);
  standInSocket.drop();
  standInSocket.restore();
  await wait(16);

  expect(reports()).toHaveLength(1);
  expect(screen.getByText(/cannot find your position/)).toBeOnTheScreen();
});

it('keeps its heading on stopping', async () => {
  await startApp({ job });
  gpsReads({});
  gpsReads({ heading: -1, speed: 0 });
  await wait(4);
  expect(reports().at(-1)).toMatchObject({ heading: 90, speed: 0 });
});

it("runs Android's foreground service, and keeps the screen on, only while on duty", async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await startApp({});
  expect(jest.mocked(notifee.displayNotification).mock.calls).toMatchObject([
    [{ android: { asForegroundService: true } }],
  ]);

  expect(activateKeepAwake).toHaveBeenCalled();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  serve({ online: false });
  fireEvent.press(screen.getByRole('switch', { name: 'Online' }));
  await wait(1);
  expect(standInSocket.sent).toEqual([
    { event: 'driver:online', payload: { online: false } },
  ]);
  expect(notifee.stopForegroundService).toHaveBeenCalled();
  expect(Geolocation.clearWatch).toHaveBeenCalled();
  expect(deactivateKeepAwake).toHaveBeenCalled();
  platform.restore();
});

it('never tracks a customer, even one who was a driver', async () => {
  queryClient.setQueryData(driverStateQuery.queryKey, idle);
  await signInAs({ roles: ['customer'] });
  await startApp({});
  expect(Geolocation.watchPosition).not.toHaveBeenCalled();
});

it('stops tracking a driver who is suspended', async () => {
  await startApp({});
  standInServer.fail(endpoints.getDriverState, refusal('not_a_driver'));
  await hearOfChange();
  expect(Geolocation.clearWatch).toHaveBeenCalled();
});

it('says that offers need a position, and starts once allowed', async () => {
  jest.mocked(askForLocation).mockResolvedValueOnce(false);
  await startApp({});
  expect(screen.getByText(/need your position/)).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await wait(1);
  gpsReads({});
  expect(screen.queryByText(/need your position/)).toBeNull();
});

it('takes an offer away at its deadline, though the link is down', async () => {
  await startApp({ offer: anOffer() });
  expect(screen.getByText('900 m to the pickup')).toBeOnTheScreen();

  standInSocket.drop();
  await wait(20);
  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
});

it('sounds an offer with the app open, shows its goods, and takes no tap meant for something else', async () => {
  await startApp({});
  const offer = anOffer();
  serve({ offer });
  standInSocket.receive('offer', offer);
  await wait(0.25);

  expect(Vibration.vibrate).toHaveBeenCalled();
  expect(jest.mocked(notifee.displayNotification).mock.calls).toMatchObject([
    [
      {
        ios: { sound: 'default', interruptionLevel: 'timeSensitive' },
        android: { timeoutAfter: 20_000 },
      },
    ],
  ]);
  expect(screen.getByText('1 sofa')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
  await wait(0.75);
  expect(screen.getByRole('button', { name: 'Accept' })).toBeEnabled();
});

it('says so when the customer cancels', async () => {
  await startApp({ job });
  serve({ job: null });
  await hearOfChange();
  expect(screen.getByText('The job was cancelled')).toBeOnTheScreen();
});

it("in the demo, plays the server's drive from the driver's city without GPS", async () => {
  const fixes = [60.1, 60.2, 60.3].map(lat => ({
    lat,
    lng: 25,
    heading: 0,
    speed: 12,
  }));
  standInServer.on(simulateDriveEndpoint, () => ({ fixes }));
  await startApp({ job }, aDemoService());
  await wait(6);

  const [call] = standInServer.callsTo(simulateDriveEndpoint);
  expect(Number(call.query.lat)).toBeCloseTo(aCity.centre.lat);
  expect(reports()).toEqual(fixes.slice(1));
  expect(Geolocation.watchPosition).not.toHaveBeenCalled();
});
