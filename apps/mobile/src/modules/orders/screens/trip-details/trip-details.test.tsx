import { endpoints, type Order, type Payment } from '@cargo-ride/contract';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import type { StackRoutes } from '../../../../navigation/routes';
import { renderWithProviders } from '../../../../testing/render';
import { signInAs, standInServer } from '../../../../testing/stand-in-server';
import { aDemoService } from '../../../payments/testing/a-service';
import {
  aDeliveredOrder,
  anAcceptedOrder,
  anOperator,
  orderId,
} from '../../testing/an-order';
import { TripDetailsScreen } from './trip-details.screen';

const Stack = createNativeStackNavigator<StackRoutes>();

async function openDetails(order: Order) {
  await signInAs({ company: 'Test Shop Oy' });
  standInServer.on(endpoints.getService, () =>
    aDemoService({ operator: anOperator }),
  );
  standInServer.on(endpoints.getOrder, () => order);
  renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen
        name="TripDetails"
        component={TripDetailsScreen}
        initialParams={{ orderId }}
      />
    </Stack.Navigator>,
  );
  await screen.findByText('Timeline');
}

const press = async (name: string) =>
  fireEvent.press(await screen.findByRole('button', { name }));
const local = (time: string) => new Date(time).toISOString();
const paid: Payment = {
  id: 'payment-1',
  orderId,
  kind: 'fare',
  amount: 1900,
  state: 'captured',
  error: null,
  methodLabel: 'Visa 4242',
};

async function sharedReceipt(payment: Payment) {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction' });
  await openDetails(
    aDeliveredOrder({
      payments: [payment],
      endedAt: local('2027-01-10T00:20'),
    }),
  );
  await press('Share receipt');
  return share.mock.lastCall![0].message;
}

it('shares a receipt with its number, both parties, the card and the VAT', async () => {
  expect(await sharedReceipt(paid)).toBe(`Receipt 1042
10 Jan 2027, 00:20

Seller: Test Seller Oy
Business ID: 1234567-1
Satamakatu 1, Helsinki
Buyer: Test Shop Oy

Goods transport (Bulevardi 12 → Siilitie 9): €19.00

Visa 4242 (Paid): €19.00

Without VAT: €15.14
VAT 25.5%: €3.86
Total: €19.00`);
});

it('takes a refund off the total and the VAT', async () => {
  expect(await sharedReceipt({ ...paid, refunded: 900 }))
    .toContain(`Visa 4242 (Refunded): -€9.00

Without VAT: €7.97
VAT 25.5%: €2.03
Total: €10.00`);
});

it("dates what happened after midnight, and keeps a deleted driver's plate", async () => {
  await openDetails(
    aDeliveredOrder({
      driver: null,
      requestedAt: local('2027-01-09T23:50'),
      endedAt: local('2027-01-10T00:20'),
    }),
  );
  for (const text of ['23:50', '10 Jan 2027, 00:20', 'TST-123'])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

it('opens the dialer and the composer for the relay number', async () => {
  await openDetails(anAcceptedOrder());
  await press('Call');
  await press('SMS');
  expect(jest.mocked(Linking.openURL).mock.calls).toEqual([
    ['tel:+358457000001'],
    ['sms:+358457000001'],
  ]);
});

it("corrects a stop's details while the order is active", async () => {
  const order = anAcceptedOrder({
    dropoff: { lat: 60, lng: 25, address: 'Siilitie 9', unit: 'B 7' },
  });
  standInServer.on(endpoints.correctStop, () => ({
    ...order,
    version: 3,
    dropoff: { ...order.dropoff, note: 'Code 1379' },
  }));
  await openDetails(order);
  await press('Edit drop-off details');
  fireEvent.changeText(await screen.findByLabelText(/^Note/), 'Code 1379');
  await press('Save');

  await waitFor(() =>
    expect(screen.getByText(/B 7\sCode 1379/)).toBeOnTheScreen(),
  );
  expect(
    standInServer.callsTo(endpoints.correctStop).map(({ body }) => body),
  ).toEqual([{ role: 'dropoff', unit: 'B 7', note: 'Code 1379' }]);
});

it("leaves out the driver's advice on an approximate pin", async () => {
  const order = aDeliveredOrder();
  await openDetails({
    ...order,
    dropoff: { ...order.dropoff, precision: 'interpolated' },
  });
  expect(screen.queryByText(/pin is approximate/)).toBeNull();
});
