import { endpoints } from '@cargo-ride/contract';
import { act, render, screen } from '@testing-library/react-native';
import { saveCredentials } from '../core/session/credentials';
import { endSession } from '../core/session/session';
import {
  standInServer,
  standInTokens,
  standInUser,
} from '../testing/stand-in-server';

test('the phone app starts on Home from the keychain, and leaves at sign-out', async () => {
  jest.useFakeTimers();
  standInServer.on(endpoints.getProfile, () => standInUser);
  await saveCredentials(standInTokens);

  // Loading the module is what starts the app.
  const { App } = require('./app.component');
  render(<App />);
  expect(
    await screen.findByRole('button', { name: 'Where to?' }),
  ).toBeOnTheScreen();

  await act(() => endSession());
  expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen();
});
