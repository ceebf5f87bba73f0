import { endpoints } from '@cargo-ride/contract';
import notifee from '@notifee/react-native';
import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { renderHookWithProviders } from '../../../testing/render';
import { signInAs, standInServer } from '../../../testing/stand-in-server';
import { standInSocket } from '../../../testing/stand-in-socket';
import { aDeliveredOrder, anAcceptedOrder, anOrder } from '../testing/an-order';
import { useOrderUpdates } from './use-order-updates.hook';

it('notifies once for each step that the customer did not take', async () => {
  await signInAs();
  standInServer.on(endpoints.listOrders, () => ({
    orders: [],
    nextCursor: null,
  }));
  AppState.currentState = 'background';
  renderHookWithProviders(useOrderUpdates);
  await waitFor(() => expect(standInSocket.isConnected()).toBe(true));

  for (const order of [
    anOrder(),
    anAcceptedOrder(),
    anAcceptedOrder(),
    aDeliveredOrder(),
    anAcceptedOrder(),
  ]) {
    standInSocket.receive('order:update', order);
  }

  const titles = () =>
    jest
      .mocked(notifee.displayNotification)
      .mock.calls.map(([{ title }]) => title);
  await waitFor(() =>
    expect(titles()).toEqual(['Driver on the way', 'Delivered']),
  );
});
