import {
  endpoints,
  type DriverState,
  type Fix,
  type Job,
} from '@cargo-ride/contract';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import Geolocation, {
  type GeoPosition,
} from 'react-native-geolocation-service';
import { renderWithProviders } from '../../../testing/render';
import { standInServer } from '../../../testing/stand-in-server';
import { standInSocket } from '../../../testing/stand-in-socket';
import { aDriver, anOrder } from '../../orders/testing/an-order';
import { aCity, aDemoService } from '../../payments/testing/a-service';
import { useDriverDuty } from '../hooks/use-driver-duty.hook';
import { useDriverNews } from '../hooks/use-driver-news.hook';
import { DriverScreen } from '../screens/driver/driver.screen';

export const job: Job = {
  ...anOrder({ status: 'accepted' }),
  amount: 1900,
  cashToCollect: null,
  waiting: null,
  reportable: [],
  customerName: 'Test Customer',
  nextSteps: ['arrived', 'cancel'],
};
export const idle: DriverState = {
  online: true,
  cityId: aCity.id,
  classCode: 'van',
  vehicle: aDriver.vehicle,
  ratingAvg: null,
  offer: null,
  job: null,
};

const Stack = createNativeStackNavigator();

export function DriverApp() {
  useDriverNews();
  useDriverDuty();
  return (
    <Stack.Navigator>
      <Stack.Screen name="Tabs" component={DriverScreen} />
    </Stack.Navigator>
  );
}

/** In steps, so that what one timer renders can start the next. */
export async function wait(seconds: number) {
  for (let step = 0; step < seconds * 4; step++) {
    await act(() => jest.advanceTimersByTimeAsync(250));
  }
}

export const serve = (changes: Partial<DriverState>) =>
  standInServer.on(endpoints.getDriverState, () => ({ ...idle, ...changes }));

export async function startApp(
  state: Partial<DriverState>,
  service = aDemoService({ demo: null }),
) {
  serve(state);
  standInServer.on(endpoints.getService, () => service);
  renderWithProviders(<DriverApp />);
  await wait(1);
}

export async function hearOfChange() {
  standInSocket.receive('driver:changed');
  await wait(1);
}

export function gpsReads(coords: Partial<GeoPosition['coords']>) {
  const [onPosition] = jest.mocked(Geolocation.watchPosition).mock.lastCall!;
  act(() =>
    onPosition({
      coords: { latitude: 60, longitude: 25, heading: 90, speed: 8, ...coords },
    } as GeoPosition),
  );
}

export const reports = () =>
  standInSocket.sent
    .filter(({ event }) => event === 'driver:location')
    .map(({ payload }) => payload as Fix);

/** Once the button has rested. */
export async function press(name: string) {
  await wait(1);
  fireEvent.press(screen.getByRole('button', { name }));
  await wait(1);
}
