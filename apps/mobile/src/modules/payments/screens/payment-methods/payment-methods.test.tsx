import { endpoints, type PaymentMethod } from '@cargo-ride/contract';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderWithProviders } from '../../../../testing/render';
import { signInAs, standInServer } from '../../../../testing/stand-in-server';
import { aCity, aDemoService } from '../../testing/a-service';
import { PaymentMethodsScreen } from './payment-methods.screen';

const applePay: PaymentMethod = {
  id: 'method-1',
  type: 'apple_pay',
  label: 'Apple Pay',
  isDefault: true,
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
  renderWithProviders(<PaymentMethodsScreen />);
}

it('adds Apple Pay on iOS through a sheet labelled as a stand-in', async () => {
  const saved: PaymentMethod[] = [];
  standInServer.on(endpoints.addPaymentMethod, () => (saved[0] = applePay));
  await openScreen(saved);

  fireEvent.press(await screen.findByRole('button', { name: 'Add Apple Pay' }));
  await screen.findByText(/stand-in for Apple Pay/);
  fireEvent.press(screen.getByRole('button', { name: 'Approve' }));

  await screen.findByRole('button', { name: 'Apple Pay, Default' });
  expect(standInServer.callsTo(endpoints.addPaymentMethod)).toMatchObject([
    { body: { type: 'apple_pay', token: 'test_apple_pay' } },
  ]);
});

it('shows no Apple Pay on Android, even one saved from an iPhone', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await openScreen([applePay]);

  await screen.findByText('No payment methods yet');
  await screen.findByText('Add a card');
  expect(screen.queryByText(/Apple Pay/)).toBeNull();
  platform.restore();
});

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
  await openScreen([applePay]);
  await screen.findByText('Waiting for a connection');

  act(() => onlineManager.setOnline(true));

  expect(await screen.findByText('Apple Pay')).toBeOnTheScreen();
});
