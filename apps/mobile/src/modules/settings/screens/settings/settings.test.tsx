import { endpoints } from '@cargo-ride/contract';
import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { onlineManager } from '@tanstack/react-query';
import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { readSecret } from '../../../../core/device/keychain';
import { activeSession } from '../../../../core/session/session';
import { renewTokens } from '../../../../core/session/session-token';
import { keepSendingSignOuts } from '../../../../core/session/sign-out';
import { renderWithProviders } from '../../../../testing/render';
import {
  noAnswer,
  refusal,
  signInAs,
  standInServer,
  standInTokens,
} from '../../../../testing/stand-in-server';
import { job, serve } from '../../../driver/testing/driver-app';
import { ratingQueueSlice } from '../../../orders/store/rating-queue.slice';
import { SettingsScreen } from './settings.screen';

async function confirm(action: string, question: string) {
  const { store } = renderWithProviders(<SettingsScreen />);
  fireEvent.press(screen.getByRole('button', { name: action }));
  const sheet = within(await screen.findByLabelText(question));
  fireEvent.press(
    await sheet.findByRole('button', { name: action, disabled: false }),
  );
  return store;
}

beforeEach(() => signInAs());

test('a sign-out made offline reaches the server when the connection returns', async () => {
  const stopSending = keepSendingSignOuts();
  onlineManager.setOnline(false);
  standInServer.fail(endpoints.revokeSession, noAnswer());
  await confirm('Sign out', 'Sign out?');
  await waitFor(() =>
    expect(standInServer.callsTo(endpoints.revokeSession)).toHaveLength(1),
  );
  expect(activeSession()).toBeNull();

  standInServer.on(endpoints.revokeSession, () => ({ ok: true }));
  act(() => onlineManager.setOnline(true));
  await waitFor(async () => expect(await readSecret('sign-outs')).toBeNull());
  expect(standInServer.callsTo(endpoints.revokeSession)[1].body).toEqual({
    refreshToken: standInTokens.refreshToken,
  });
  stopSending();
});

test('sign-out warns of a job in hand, and of a rating that is still waiting', async () => {
  await signInAs({ roles: ['customer', 'driver'] });
  serve({ job });
  const { store } = renderWithProviders(<SettingsScreen />);
  const rating = {
    orderId: '1',
    rating: { stars: 4 },
    idempotencyKey: 'key',
    isEdit: false,
  };
  act(() => store.dispatch(ratingQueueSlice.actions.queued(rating)));
  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  expect(await screen.findByText(/You are on a job/)).toBeOnTheScreen();
  expect(screen.getByText(/rating has not been sent/)).toBeOnTheScreen();
});

test.each([
  ['comes after the socket has told of it', () => ({ ok: true as const })],
  ['is lost', () => Promise.reject(noAnswer())],
])('a deletion is told as one when its reply %s', async (_, reply) => {
  standInServer.fail(endpoints.refreshSession, refusal('unauthenticated'));
  standInServer.on(endpoints.deleteProfile, async () => {
    await act(() => renewTokens(activeSession()!).catch(() => {}));
    return reply();
  });
  const store = await confirm('Delete profile', 'Delete your profile?');
  await waitFor(() =>
    expect(store.getState().session.farewell).toBe('deleted'),
  );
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
