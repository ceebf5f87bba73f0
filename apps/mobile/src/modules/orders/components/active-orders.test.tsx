import { endpoints, type Order } from '@cargo-ride/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '../../../core/query/query-client';
import { renderWithProviders } from '../../../testing/render';
import { signInAs, standInServer } from '../../../testing/stand-in-server';
import { anAcceptedOrder } from '../testing/an-order';
import { ActiveOrders } from './active-orders.component';

const list = (...orders: Order[]) =>
  standInServer.on(endpoints.listOrders, () => ({ orders, nextCursor: null }));
const catchUp = () => act(() => queryClient.invalidateQueries());

async function endWhileAway(ending: Partial<Order>) {
  await signInAs();
  list(anAcceptedOrder());
  renderWithProviders(<ActiveOrders />);
  await screen.findByText('Driver on the way');
  list();
  standInServer.on(endpoints.getOrder, () =>
    anAcceptedOrder({
      version: 9,
      endedAt: new Date().toISOString(),
      ...ending,
    }),
  );
  await catchUp();
  await waitFor(() =>
    expect(screen.queryByText('Driver on the way')).toBeNull(),
  );
}

it.each<[string, Partial<Order>]>([
  ['Delivered', { status: 'delivered' }],
  ['Cancelled by driver', { status: 'cancelled', cancelledBy: 'driver' }],
])('keeps "%s" on Home until it is seen', async (stage, ending) => {
  await endWhileAway(ending);
  await catchUp();
  expect(screen.getByText(stage)).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));
  await catchUp();
  await waitFor(() => expect(screen.queryByText(stage)).toBeNull());
});

it("does not tell of the customer's own cancellation", async () => {
  await endWhileAway({ status: 'cancelled', cancelledBy: 'customer' });
  expect(screen.queryByRole('button')).toBeNull();
});
