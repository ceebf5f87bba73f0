import { endpoints, timing, type PaymentMethod } from '@cargo-ride/contract';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { storage } from '../../../../core/device/storage';
import { queryClient } from '../../../../core/query/query-client';
import { i18n } from '../../../../shared/i18n';
import { renderWithProviders } from '../../../../testing/render';
import {
  noAnswer,
  refusal,
  signInAs,
  standInServer,
} from '../../../../testing/stand-in-server';
import { createStore, restoreStore } from '../../../../store/store';
import { placeChosen, selectDraft, textOf } from '../../../address';
import { aHouse } from '../../../address/testing/a-place';
import { HomeScreen } from '../../../home/screens/home/home.screen';
import { anOrder } from '../../../orders/testing/an-order';
import { goodsNoteTyped, presetCounted } from '../../store/booking.slice';
import { aQuote } from '../../testing/a-quote';
import { QuoteScreen } from './quote.screen';

const Stack = createNativeStackNavigator();
const button = (name: string | RegExp) =>
  screen.findByRole('button', { name, disabled: false });
async function press(name: string | RegExp) {
  const control = await button(name);
  await act(async () => fireEvent.press(control));
}
const dropoffAt = (street: string) =>
  placeChosen({ role: 'dropoff', place: aHouse(street, '9') });
const ordersSent = () =>
  standInServer.callsTo(endpoints.createOrder).map(({ body }) => body);

const visa = {
  id: 'visa',
  type: 'card',
  label: 'Visa',
  isDefault: true,
} as const;
const haveMethods = (...paymentMethods: PaymentMethod[]) =>
  standInServer.on(endpoints.listPaymentMethods, () => ({ paymentMethods }));

beforeEach(() => {
  let quotes = 0;
  standInServer.on(endpoints.createQuote, () => ({
    ...aQuote({ id: `quote-${++quotes}` }),
    paymentTypes: ['card', 'cash'],
  }));
  haveMethods();
});

async function showQuote() {
  await signInAs();
  const store = createStore();
  await restoreStore(store);
  store.dispatch(
    placeChosen({ role: 'pickup', place: aHouse('Bulevardi', '12') }),
  );
  store.dispatch(dropoffAt('Siilitie'));
  const screens = (first: string) => (
    <Stack.Navigator initialRouteName={first}>
      <Stack.Screen name="Quote" component={QuoteScreen} />
      <Stack.Screen name="Tabs" component={HomeScreen} />
      <Stack.Screen name="Trip">{() => <Text>Trip</Text>}</Stack.Screen>
    </Stack.Navigator>
  );
  const { unmount } = renderWithProviders(screens('Quote'), store);
  return {
    store,
    goHome() {
      unmount();
      renderWithProviders(screens('Tabs'), store);
    },
  };
}

async function openQuote() {
  await showQuote();
  return button('Request small van · €10.00');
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
  await openQuote();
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

  await press(/^Request/);
  await screen.findByText(/could not reach the server/);
  expect(new Set(wasStored)).toEqual(new Set([true]));

  standInServer.fail(endpoints.createOrder, refusal('payment_declined'));
  await press(/^Request/);
  await screen.findByText('Choose another method');
  expect(keys().size).toBe(1);

  await press(/^Request/);
  await waitFor(() => expect(keys().size).toBe(2));
});

it('shows a driver who comes online, and moves to that class at the same prices', async () => {
  jest.useFakeTimers();
  await openQuote();
  standInServer.on(endpoints.getQuoteEtas, () => ({
    etas: [{ classId: 'van', etaS: 240 }],
  }));

  await act(() => jest.advanceTimersByTimeAsync(10_000));

  await screen.findByRole('radio', {
    name: /^Van, €15.00, 4.min away/,
    checked: true,
  });
  expect(standInServer.callsTo(endpoints.createQuote)).toHaveLength(1);
});

it('asks before ordering for a load that fits no class', async () => {
  const { store } = await showQuote();
  standInServer.on(endpoints.createOrder, () => anOrder());
  act(() => void store.dispatch(presetCounted({ code: 'pallet', count: 9 })));

  await press(/^Request van/);
  await screen.findByText('This may not fit');
  expect(ordersSent()).toEqual([]);

  await press('Request anyway');
  await screen.findByText('Trip');
  expect(ordersSent()).toMatchObject([{ goodsNote: '9 EUR pallets' }]);
});

it('cuts nothing from a description that the load makes too long', async () => {
  const { store } = await showQuote();
  act(() => {
    store.dispatch(goodsNoteTyped('x'.repeat(200)));
    store.dispatch(presetCounted({ code: 'box', count: 1 }));
  });

  await press(/^Request/);
  await screen.findByText(/^Shorten the description/);
  expect(ordersSent()).toEqual([]);
});

describe('the payment', () => {
  it('is not cash just because the methods did not load', async () => {
    standInServer.fail(
      endpoints.listPaymentMethods,
      refusal('invalid_request'),
    );
    await showQuote();
    await screen.findByText('Your payment methods could not be loaded.');
    expect(screen.queryByText('Cash')).toBeNull();

    haveMethods(visa);
    await press(i18n.t('common.retry'));
    await button('Payment method: Visa');
  });

  it('gives way to the next method when it was removed elsewhere, for the next tap', async () => {
    haveMethods(visa);
    await openQuote();
    haveMethods({ ...visa, id: 'amex', label: 'Amex' });
    standInServer.on(endpoints.createOrder, ({ body }) => {
      if (body.paymentMethodId === 'visa') throw refusal('not_found');
      return anOrder();
    });

    await press(/^Request/);
    await screen.findByText(/method has been removed/);
    await button('Payment method: Amex');
    expect(screen.queryByText('Trip')).toBeNull();

    await press(/^Request/);
    await screen.findByText('Trip');
  });
});

describe('when a request became an order but its reply was lost', () => {
  async function loseReply() {
    const app = await showQuote();
    standInServer.fail(endpoints.createOrder, noAnswer());
    await press(/^Request/);
    await screen.findByText(/could not reach the server/);

    const stops = standInServer.callsTo(endpoints.createQuote)[0]!.body;
    const orders = [anOrder({ ...stops, paymentType: 'cash' })];
    standInServer.on(endpoints.listOrders, () => ({
      orders,
      nextCursor: null,
    }));
    standInServer.on(endpoints.createOrder, () => anOrder({ id: 'order-2' }));
    const dropoffText = () => textOf(selectDraft(app.store.getState()).dropoff);
    return { ...app, dropoffText };
  }
  const quotesOrdered = () => [
    ...new Set(ordersSent().map(({ quoteId }) => quoteId)),
  ];

  it('a changed booking is told so and kept, and takes a tap of its own', async () => {
    const { store, dropoffText } = await loseReply();
    act(() => void store.dispatch(dropoffAt('Torikatu')));

    await press(/^Request/);
    await screen.findByText('Your earlier request went through');
    expect(quotesOrdered()).toEqual(['quote-1']);
    expect(dropoffText()).toBe('Torikatu 9');

    await press('Go on with this booking');
    await press(/^Request/);
    await screen.findByText('Trip');
    expect(quotesOrdered()).toEqual(['quote-1', 'quote-2']);
  });

  it('the same booking on a newer quote opens that order', async () => {
    await loseReply();
    await act(() => queryClient.refetchQueries({ queryKey: ['quote'] }));
    await waitFor(() =>
      expect(queryClient.getQueryData(['quote-etas', 'quote-2'])).toBeDefined(),
    );

    await press(/^Request/);
    await screen.findByText('Trip');
    expect(quotesOrdered()).toEqual(['quote-1']);
  });

  it.each([
    ['Siilitie', ''],
    ['Torikatu', 'Torikatu 9'],
  ])('Home leaves of a booking to %s "%s"', async (street, left) => {
    const { store, goHome, dropoffText } = await loseReply();
    act(() => void store.dispatch(dropoffAt(street)));
    goHome();

    await waitFor(() =>
      expect(store.getState().booking.unanswered).toBeUndefined(),
    );
    expect(dropoffText()).toBe(left);
  });
});
