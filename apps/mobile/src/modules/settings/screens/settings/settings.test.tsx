import { endpoints } from '@cargo-ride/contract';
import notifee, { AuthorizationStatus } from '@notifee/react-native';
import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { activeSession } from '../../../../core/session/session';
import { renderWithProviders } from '../../../../testing/render';
import {
  noAnswer,
  refusal,
  signInAs,
  standInServer,
} from '../../../../testing/stand-in-server';
import { SettingsScreen } from './settings.screen';

async function confirm(action: string, question: string) {
  renderWithProviders(<SettingsScreen />);
  fireEvent.press(screen.getByRole('button', { name: action }));
  const sheet = within(await screen.findByLabelText(question));
  fireEvent.press(sheet.getByRole('button', { name: action }));
}

beforeEach(() => signInAs());

test('sign-out works even when the server cannot be reached', async () => {
  standInServer.fail(endpoints.signOut, noAnswer());

  await confirm('Sign out', 'Sign out?');

  await waitFor(() => expect(activeSession()).toBeNull());
});

test.each([
  [/You have an active order/, refusal('active_order')],
  [/could not reach the server/, noAnswer()],
])('a failed deletion says %s and signs nobody out', async (message, error) => {
  standInServer.fail(endpoints.deleteProfile, error);

  await confirm('Delete profile', 'Delete your profile?');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(activeSession()).not.toBeNull();
});

test('notifications that the system blocks stay off, with a way to its settings', async () => {
  const denied = { authorizationStatus: AuthorizationStatus.DENIED };
  jest.mocked(notifee.getNotificationSettings).mockResolvedValueOnce(denied);
  jest.mocked(notifee.requestPermission).mockResolvedValueOnce(denied);
  renderWithProviders(<SettingsScreen />);

  fireEvent.press(screen.getByRole('switch', { name: 'Notifications' }));

  expect(
    await screen.findByRole('button', { name: 'Open settings' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('switch', { name: 'Notifications' }),
  ).not.toBeChecked();
});
