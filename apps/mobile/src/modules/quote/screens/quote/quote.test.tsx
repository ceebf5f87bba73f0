import { endpoints, timing } from '@cargo-ride/contract';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { storage } from '../../../../core/device/storage';
import { renderWithProviders } from '../../../../testing/render';
import {
  noAnswer,
  refusal,
  signInAs,
  standInServer,
} from '../../../../testing/stand-in-server';
import { createStore, restoreStore } from '../../../../store/store';
import { placeChosen } from '../../../address';
import { aHouse } from '../../../address/testing/a-place';
import { aQuote } from '../../testing/a-quote';
import { QuoteScreen } from './quote.screen';

const Stack = createNativeStackNavigator();

async function openQuote() {
  await signInAs();
  standInServer.on(endpoints.createQuote, () => aQuote());
  standInServer.on(endpoints.listPaymentMethods, () => ({
    paymentMethods: [],
  }));
  const store = createStore();
  await restoreStore(store);
  store.dispatch(
    placeChosen({ role: 'pickup', place: aHouse('Bulevardi', '12') }),
  );
  store.dispatch(
    placeChosen({ role: 'dropoff', place: aHouse('Siilitie', '9') }),
  );
  renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="Quote" component={QuoteScreen} />
    </Stack.Navigator>,
    store,
  );
  return screen.findByRole('button', {
    name: 'Request small van · €10.00',
    disabled: false,
  });
}

it('renews an expiring quote by itself, and says that the price changed', async () => {
  jest.useFakeTimers();
  await openQuote();
  standInServer.on(endpoints.createQuote, () =>
    aQuote({ id: 'quote-2', baseFare: 1200 }),
  );

  await act(() => jest.advanceTimersByTimeAsync(timing.quoteLifetimeS * 1000));

  await screen.findByText('The price changed from €10.00 to €12.00.');
  expect(standInServer.callsTo(endpoints.createQuote)).toHaveLength(2);
  expect(standInServer.callsTo(endpoints.createOrder)).toEqual([]);
});

it("stores an order's key before sending it, and repeats it until answered", async () => {
  const request = await openQuote();
  const wasStored: boolean[] = [];
  standInServer.on(endpoints.createOrder, async ({ idempotencyKey }) => {
    wasStored.push(
      (await storage.getItem('persist:booking'))!.includes(idempotencyKey!),
    );
    throw noAnswer();
  });
  const keys = () =>
    new Set(
      standInServer
        .callsTo(endpoints.createOrder)
        .map(call => call.idempotencyKey),
    );

  fireEvent.press(request);
  await screen.findByText(/could not reach the server/);
  expect(new Set(wasStored)).toEqual(new Set([true]));

  standInServer.fail(endpoints.createOrder, refusal('payment_declined'));
  fireEvent.press(request);
  await screen.findByText('Choose another method');
  expect(keys().size).toBe(1);

  fireEvent.press(request);
  await waitFor(() => expect(keys().size).toBe(2));
});
