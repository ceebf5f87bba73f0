import { endpoints } from '@cargo-ride/contract';
import { screen } from '@testing-library/react-native';
import { setGenericPassword } from 'react-native-keychain';
import { storage } from '../core/device/storage';
import { SessionNavigator } from '../navigation/session.navigator';
// All that 0.1.0 kept on a phone with a booking half made, on the sample towns.
import released from '../testing/phone-0.1.0.json';
import { renderWithProviders } from '../testing/render';
import {
  noAnswer,
  standInServer,
  standInTokens,
} from '../testing/stand-in-server';
import { startUp } from './start-up';

test("0.1.0's keychain and stored state open whole, with no server to ask", async () => {
  jest.useFakeTimers();
  Object.values(endpoints).forEach(it => standInServer.fail(it, noAnswer()));
  await storage.setMany(released);
  await setGenericPassword('session', JSON.stringify(standInTokens), {
    service: 'cargo-ride.session',
  });

  const store = await startUp();
  renderWithProviders(<SessionNavigator />, store);

  expect(await screen.findByText(/Finding a driver/)).toBeOnTheScreen();
  expect(screen.getByText('Shop')).toBeOnTheScreen();
  expect(screen.getAllByText(/Siilitie 9 B 4/)).not.toHaveLength(0);
  expect(JSON.stringify(store.getState().draft.dropoff)).toContain(
    'ovikoodi 1379',
  );
});
