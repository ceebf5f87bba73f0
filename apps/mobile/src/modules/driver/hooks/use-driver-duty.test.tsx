import {
  endpoints,
  metresBetween,
  type DriverState,
  type Fix,
  type Job,
} from '@cargo-ride/contract';
import notifee from '@notifee/react-native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import Geolocation, {
  type GeoPosition,
} from 'react-native-geolocation-service';
import { askForLocation } from '../../../core/device/location-permission';
import { renderWithProviders } from '../../../testing/render';
import {
  refusal,
  signInAs,
  standInServer,
} from '../../../testing/stand-in-server';
import { standInSocket } from '../../../testing/stand-in-socket';
import {
  aDriver,
  anOrder,
  orderId,
  secondsFromNow,
} from '../../orders/testing/an-order';
import { aCity, aDemoService } from '../../payments/testing/a-service';
import { DriverScreen } from '../screens/driver/driver.screen';
import { useDriverDuty } from './use-driver-duty.hook';

jest.mock('../../../core/device/location-permission');

const job: Job = {
  ...anOrder({ status: 'accepted' }),
  amount: 1900,
  customerName: 'Test Customer',
  nextSteps: ['arrived', 'cancel'],
};
const idle: DriverState = {
  online: true,
  cityId: aCity.id,
  classCode: 'van',
  vehicle: aDriver.vehicle,
  ratingAvg: null,
  offer: null,
  job: null,
};

const Stack = createNativeStackNavigator();

function App() {
  useDriverDuty();
  return (
    <Stack.Navigator>
      <Stack.Screen name="Tabs" component={DriverScreen} />
    </Stack.Navigator>
  );
}

/** In steps, so that what one timer renders can start the next. */
async function wait(seconds: number) {
  for (let step = 0; step < seconds * 4; step++) {
    await act(() => jest.advanceTimersByTimeAsync(250));
  }
}

const serve = (changes: Partial<DriverState>) =>
  standInServer.on(endpoints.getDriverState, () => ({ ...idle, ...changes }));

async function startApp(
  state: Partial<DriverState>,
  service = aDemoService({ demo: null }),
) {
  serve(state);
  standInServer.on(endpoints.getService, () => service);
  renderWithProviders(<App />);
  await wait(1);
}

async function hearOfChange() {
  standInSocket.receive('driver:changed');
  await wait(1);
}

function gpsReads(coords: Partial<GeoPosition['coords']>) {
  const [onPosition] = jest.mocked(Geolocation.watchPosition).mock.lastCall!;
  act(() =>
    onPosition({
      coords: { latitude: 60, longitude: 25, heading: 90, speed: 8, ...coords },
    } as GeoPosition),
  );
}

const reports = () =>
  standInSocket.sent
    .filter(({ event }) => event === 'driver:location')
    .map(({ payload }) => payload as Fix);

beforeEach(async () => {
  await signInAs({ roles: ['customer', 'driver'] });
  jest.mocked(askForLocation).mockResolvedValue(true);
  jest.useFakeTimers();
});

it.each([
  ['every 10 s while idle', {}, 3],
  ['every 4 s on a job', { job }, 6],
])('reports at once and then %s, even when parked', async (_, state, count) => {
  await startApp(state);
  gpsReads({});
  await wait(20);
  expect(reports()).toEqual(
    Array(count).fill({ lat: 60, lng: 25, heading: 90, speed: 8 }),
  );
});

it('keeps its heading on stopping', async () => {
  await startApp({ job });
  gpsReads({});
  gpsReads({ heading: -1, speed: 0 });
  await wait(4);
  expect(reports().at(-1)).toMatchObject({ heading: 90, speed: 0 });
});

it("runs Android's foreground service only while on duty", async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await startApp({});
  expect(jest.mocked(notifee.displayNotification).mock.calls).toMatchObject([
    [{ android: { asForegroundService: true } }],
  ]);

  serve({ online: false });
  fireEvent.press(screen.getByRole('switch', { name: 'Online' }));
  await wait(1);
  expect(standInSocket.sent).toEqual([
    { event: 'driver:online', payload: { online: false } },
  ]);
  expect(notifee.stopForegroundService).toHaveBeenCalled();
  expect(Geolocation.clearWatch).toHaveBeenCalled();
  platform.restore();
});

it('never tracks a customer', async () => {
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
  expect(screen.getByText(/Offers need your position/)).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await wait(1);
  gpsReads({});
  expect(screen.queryByText(/Offers need your position/)).toBeNull();
});

it('takes an offer away at its deadline, though the link is down', async () => {
  await startApp({
    offer: {
      ...job,
      orderId,
      pickupDistanceM: 900,
      expiresAt: secondsFromNow(20),
    },
  });
  expect(screen.getByText('900 m to the pickup')).toBeOnTheScreen();

  standInSocket.drop();
  await wait(20);
  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
});

it('takes one step for a double tap', async () => {
  const loaded = {
    job: {
      ...job,
      status: 'picked_up',
      nextSteps: ['delivered'],
    } satisfies Job,
  };
  standInServer.on(endpoints.takeJobStep, () => ({ ...idle, ...loaded }));
  await startApp({
    job: { ...job, status: 'arrived', nextSteps: ['picked_up'] },
  });
  await wait(1);

  serve(loaded);
  fireEvent.press(screen.getByRole('button', { name: 'Picked up' }));
  await wait(0.25);
  fireEvent.press(screen.getByRole('button', { name: 'Delivered' }));
  await wait(1);

  expect(standInServer.callsTo(endpoints.takeJobStep)).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'Delivered' })).toBeEnabled();
});

it('says so when the customer cancels', async () => {
  await startApp({ job });
  serve({ job: null });
  await hearOfChange();
  expect(screen.getByText('The job was cancelled')).toBeOnTheScreen();
});

it("in the demo, drives from the driver's city to the pickup without GPS", async () => {
  await startApp({ job }, aDemoService());
  await wait(56);
  expect(metresBetween(reports()[0]!, aCity.centre)).toBeLessThan(100);
  expect(metresBetween(reports().at(-1)!, job.pickup)).toBeLessThan(1);
  expect(Geolocation.watchPosition).not.toHaveBeenCalled();
});
