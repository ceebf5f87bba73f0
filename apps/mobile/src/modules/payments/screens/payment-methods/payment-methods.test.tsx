import { endpoints, type Debt, type PaymentMethod } from '@cargo-ride/contract';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking, Platform, Settings } from 'react-native';
import { serverUrlOf } from '../../../../core/api/server-url';
import { renderWithProviders } from '../../../../testing/render';
import {
  noAnswer,
  refusal,
  signInAs,
  standInServer,
} from '../../../../testing/stand-in-server';
import { PayerSheet } from '../../components/payer-sheet.component';
import { aCity, aDemoService } from '../../testing/a-service';
import { PaymentMethodsScreen } from './payment-methods.screen';

const visa: PaymentMethod = {
  id: 'method-1',
  type: 'card',
  label: 'Visa 4242',
  isDefault: true,
};
const fee: Debt = {
  id: 'debt-1',
  kind: 'cancel_fee',
  amount: 800,
  currency: 'EUR',
  owedSince: '2026-01-01T00:00:00.000Z',
  isWithTrip: false,
};

async function openScreen(
  paymentMethods: PaymentMethod[],
  service = aDemoService(),
) {
  await signInAs();
  standInServer.on(endpoints.getService, () => service);
  standInServer.on(endpoints.listPaymentMethods, () => ({
    paymentMethods: [...paymentMethods],
  }));
  renderWithProviders(
    <>
      <PaymentMethodsScreen />
      <PayerSheet />
    </>,
  );
}

const button = (name: string | RegExp) => screen.findByRole('button', { name });

const tell = (emitter: { addEventListener: unknown }, news: unknown) =>
  act(async () =>
    jest
      .mocked(emitter.addEventListener as () => void)
      .mock.calls.at(-1)![1](news),
  );
const followLink = (step: string) =>
  tell(Linking, { url: `cargoride://payment/${step}` });

/** Taps Add a card twice, and leaves the payer at the page. */
async function beginToAddCard() {
  const saved: PaymentMethod[] = [];
  const url = '/stand-in/1';
  standInServer.on(endpoints.beginMethodSetup, () => ({ token: 'one', url }));
  standInServer.fail(
    endpoints.addPaymentMethod,
    refusal('payer_action_required', { url }),
  );
  await openScreen(saved);
  const add = await button('Add a card');
  fireEvent.press(add);
  fireEvent.press(add);
  await screen.findByText('Approve in your browser');
  expect(jest.mocked(Linking.openURL).mock.calls).toEqual([[serverUrlOf(url)]]);
  return () =>
    standInServer.on(endpoints.addPaymentMethod, () => (saved[0] = visa));
}

beforeEach(() => void jest.spyOn(Linking, 'openURL').mockResolvedValue(true));

it('saves one card through the browser, though the payer looks in early and a reply is lost', async () => {
  const approve = await beginToAddCard();
  expect(screen.queryByText(/not approved/)).toBeNull();
  await tell(AppState, 'active');
  await screen.findByText(/not approved/);
  standInServer.fail(endpoints.addPaymentMethod, noAnswer());
  await followLink('done');
  await screen.findByText(/could not reach/, {}, { timeout: 10_000 });

  approve();
  fireEvent.press(await button('I have approved'));

  await button('Visa 4242, Default');
  expect(Linking.openURL).toHaveBeenCalledTimes(1);
  expect(standInServer.callsTo(endpoints.beginMethodSetup)).toHaveLength(1);
});

it('lets a payer who cancelled begin again', async () => {
  await beginToAddCard();
  await followLink('cancelled');

  await waitFor(async () => expect(await button('Add a card')).toBeEnabled());
  expect(standInServer.callsTo(endpoints.addPaymentMethod)).toHaveLength(1);
});

it.each([
  ['ios', 1, 1],
  ['ios', 0, 0],
  ['android', 1, 0],
] as const)(
  'pays what is owed, on %s where PassKit says %i',
  async (os, answer, applePayRows) => {
    jest.mocked(Settings).get.mockReturnValue(answer);
    const platform = jest.replaceProperty(Platform, 'OS', os);
    const owed = { debts: [fee, { ...fee, id: 'debt-2' }], blocksOrders: true };
    standInServer.on(endpoints.listDebts, () => ({ ...owed }));
    standInServer.on(endpoints.payDebts, () =>
      Object.assign(owed, { debts: [] }),
    );
    await openScreen([visa]);

    await screen.findByText(/You owe €16.00.*to order again/);
    fireEvent.press(await button('Pay now'));
    const card = await screen.findByRole('radio', { name: 'Visa 4242' });
    expect(screen.queryAllByText('Apple Pay')).toHaveLength(applePayRows);
    fireEvent.press(card);

    await waitFor(() => expect(screen.queryByText(/You owe/)).toBeNull());
    expect(standInServer.callsTo(endpoints.payDebts)).toMatchObject([
      { body: { debtIds: ['debt-1', 'debt-2'], paymentMethodId: visa.id } },
    ]);
    platform.restore();
  },
);

it('lists cash alone where the city takes it and there is no processor', async () => {
  await openScreen(
    [],
    aDemoService({
      demo: null,
      methodTypes: [],
      cities: [{ ...aCity, cashAllowed: true }],
    }),
  );

  await screen.findByText('Accepted in Lokkilahti');
  expect(screen.queryByRole('button')).toBeNull();
});

it('waits while offline, and loads by itself on return', async () => {
  onlineManager.setOnline(false);
  await openScreen([visa]);
  await screen.findByText('Waiting for a connection');

  act(() => onlineManager.setOnline(true));

  expect(await screen.findByText('Visa 4242')).toBeOnTheScreen();
});
