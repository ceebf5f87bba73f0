import { endpoints, timing, type Order } from '@cargo-ride/contract';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { StackRoutes } from '../../../../navigation/routes';
import { renderWithProviders } from '../../../../testing/render';
import { animateCamera, layOutMap } from '../../../../testing/stand-in-maps';
import {
  refusal,
  signInAs,
  standInServer,
} from '../../../../testing/stand-in-server';
import { standInSocket } from '../../../../testing/stand-in-socket';
import { useOrderUpdates } from '../../../orders/hooks/use-order-updates.hook';
import {
  aDeliveredOrder,
  anAcceptedOrder,
  anOrder,
  aPosition,
  orderId,
  secondsFromNow,
} from '../../../orders/testing/an-order';
import { TripCompleteScreen } from '../trip-complete/trip-complete.screen';
import { TripScreen } from './trip.screen';

const Stack = createNativeStackNavigator<StackRoutes>();

function App() {
  useOrderUpdates();
  return (
    <Stack.Navigator>
      <Stack.Screen
        name="Trip"
        component={TripScreen}
        initialParams={{ orderId }}
      />
      <Stack.Screen name="TripComplete" component={TripCompleteScreen} />
    </Stack.Navigator>
  );
}

async function openTrip(order: Order) {
  await signInAs();
  standInServer.on(endpoints.getOrder, () => order);
  renderWithProviders(<App />);
  await screen.findByTestId('map');
  layOutMap();
}

const press = async (name: string, disabled = false) =>
  fireEvent.press(await screen.findByRole('button', { name, disabled }));
const vanLatitude = () =>
  screen.getByLabelText('Vehicle').props.coordinate.latitude;

beforeEach(() => jest.useFakeTimers());

it('glides through scripted fixes, and skips the one that comes late', async () => {
  const fixes = [
    aPosition({ lat: 60.002, etaS: 240, at: secondsFromNow(4) }),
    aPosition({ lat: 60.004, etaS: 120, at: secondsFromNow(8) }),
    aPosition({ lat: 60.003, etaS: 180, at: secondsFromNow(6) }),
  ];
  await openTrip(anAcceptedOrder());

  const seen = fixes.flatMap(fix => {
    standInSocket.receive('driver:location', fix);
    act(() => jest.advanceTimersByTime(1));
    return [2000, 2000].map(ms => {
      act(() => jest.advanceTimersByTime(ms));
      return vanLatitude().toFixed(3);
    });
  });

  expect(seen).toEqual([
    '60.001',
    '60.002',
    '60.003',
    '60.004',
    '60.004',
    '60.004',
  ]);
  expect(screen.getByText('2 min away')).toBeOnTheScreen();
});

it('zooms in on the pickup only once the van is drawn there', async () => {
  const order = anAcceptedOrder();
  await openTrip(order);

  const [onTheWay, there] = [4, 8].map(seconds => {
    standInSocket.receive(
      'driver:location',
      aPosition({ lat: order.pickup.lat, at: secondsFromNow(seconds) }),
    );
    act(() => jest.advanceTimersByTime(1));
    return animateCamera.mock.lastCall[0].zoom;
  });

  expect(there - onTheWay).toBeGreaterThan(1);
});

it('marks the last position while reconnecting, and catches up on return', async () => {
  await openTrip(anAcceptedOrder());
  standInSocket.drop();
  expect(
    screen.getByText(/Reconnecting.*last known position/),
  ).toBeOnTheScreen();
  expect(vanLatitude()).toBe(60);

  standInServer.on(endpoints.getOrder, () =>
    anAcceptedOrder({ version: 3, status: 'arrived' }),
  );
  standInSocket.restore();
  await screen.findByText('Driver has arrived');
  expect(screen.queryByText(/Reconnecting/)).toBeNull();
});

it("takes the ETA away once the driver's phone has gone quiet", async () => {
  await openTrip(anAcceptedOrder());
  expect(screen.getByText('5 min away')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime((timing.fixLifetimeS + 1) * 1000));

  expect(screen.queryByText('5 min away')).toBeNull();
  expect(screen.getByText(/last known position/)).toBeOnTheScreen();
});

it('tells of another order in a toast that opens it', async () => {
  await openTrip(anAcceptedOrder());
  const other = anOrder({ id: 'order-2', status: 'no_driver_found' });
  standInServer.on(endpoints.getOrder, () => other);

  standInSocket.receive('order:update', other);
  await screen.findByText('No driver found · Siilitie 9');
  await press('Open');

  expect(
    await screen.findByRole('heading', { name: 'No driver found' }),
  ).toBeOnTheScreen();
});

it('drops an update older than the one on screen', async () => {
  await openTrip(anOrder());
  standInSocket.receive(
    'order:update',
    anAcceptedOrder({ version: 3, status: 'arrived' }),
  );
  standInSocket.receive('order:update', anAcceptedOrder());
  expect(await screen.findByText('Driver has arrived')).toBeOnTheScreen();
});

it("counts down by the server's clock when the phone's is an hour slow", async () => {
  standInServer.leadMs = 3_600_000;
  await openTrip(anOrder({ matchingEndsAt: secondsFromNow(3600 + 90) }));
  expect(screen.getByRole('timer')).toHaveTextContent('1:30');

  act(() => jest.advanceTimersByTime(31_300));
  expect(screen.getByRole('timer')).toHaveTextContent('0:59');
});

it('asks again when the fee has risen since it was shown', async () => {
  standInServer.on(endpoints.getCancelFee, () => ({ fee: 0 }));
  standInServer.on(endpoints.cancelOrder, ({ body }) => {
    if (body.acceptedFee !== 400) throw refusal('fee_changed', { fee: 400 });
    return anOrder({
      version: 3,
      status: 'cancelled',
      cancelledBy: 'customer',
      cancelFee: 400,
    });
  });
  await openTrip(anAcceptedOrder());

  await press('Cancel');
  await press('Cancel for free');
  await screen.findByText(/fee has changed/);
  await press('Cancel and pay €4.00');
  await waitFor(() =>
    expect(screen.getByText('Cancelled by you')).toBeOnTheScreen(),
  );
});

it('follows the order behind the open sheet, and takes no tap meant for the old fee', async () => {
  standInServer.on(endpoints.getCancelFee, () => ({ fee: 0 }));
  await openTrip(anAcceptedOrder());
  await press('Cancel');
  await screen.findByRole('button', {
    name: 'Cancel for free',
    disabled: false,
  });

  standInServer.on(endpoints.getCancelFee, () => ({ fee: 800 }));
  standInSocket.receive(
    'order:update',
    anAcceptedOrder({ version: 3, status: 'arrived' }),
  );
  await press('Cancel and pay €8.00', true);

  expect(screen.getByText(/fee has changed/)).toBeOnTheScreen();
  expect(standInServer.callsTo(endpoints.cancelOrder)).toEqual([]);
});

it('counts the wait until the driver falls silent, and then says that cancelling is free', async () => {
  const waiting = {
    since: secondsFromNow(-14 * 60),
    until: secondsFromNow(300),
  };
  await openTrip(
    anAcceptedOrder({
      status: 'arrived',
      driverPosition: aPosition({ waiting }),
    }),
  );
  expect(screen.getByText('€0.80')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(400_000));
  for (const text of ['Waiting 19:00', '€1.80', /cancel for free/])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

it('offers no Retry while the goods are in the van', async () => {
  await openTrip(
    anOrder({
      status: 'cancelled',
      cancelledBy: 'system',
      pickedUpAt: secondsFromNow(-60),
    }),
  );
  expect(screen.getByText(/driver had your goods/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

it('offers Retry when the driver cancels', async () => {
  await openTrip(anOrder({ status: 'cancelled', cancelledBy: 'driver' }));
  expect(screen.getByText('Cancelled by driver')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

it('goes on to the rating once delivered', async () => {
  await openTrip(anAcceptedOrder());
  standInSocket.receive('order:update', aDeliveredOrder());
  expect(await screen.findByText('How was your driver?')).toBeOnTheScreen();
});
