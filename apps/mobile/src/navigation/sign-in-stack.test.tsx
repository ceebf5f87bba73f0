import { endpoints } from '@cargo-ride/contract';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readSecret } from '../core/device/keychain';
import { SessionNavigator } from './session.navigator';
import { renderWithProviders } from '../testing/render';
import {
  noAnswer,
  refusal,
  standInCode,
  standInServer,
  standInTokens,
} from '../testing/stand-in-server';

const button = (name: string) => screen.getByRole('button', { name });

async function sendCodeTo(phone: string) {
  renderWithProviders(<SessionNavigator />);
  fireEvent.changeText(await screen.findByLabelText('Phone number'), phone);
  await act(async () =>
    fireEvent(screen.getByLabelText('Phone number'), 'submitEditing'),
  );
}

async function enterCode(code: string) {
  const field = await screen.findByLabelText('Code');
  await act(async () => fireEvent.changeText(field, code));
}

test.each([
  ['040 123 4567', '+358401234567'],
  ['+370 612 34567', '+37061234567'],
  ['00358-40-1234567', '+358401234567'],
])('%s is sent as %s', async (typed, phone) => {
  await sendCodeTo(typed);
  await screen.findByLabelText('Code');

  expect(standInServer.callsTo(endpoints.requestCode)).toMatchObject([
    { body: { phone, language: 'en' } },
  ]);
});

test('text that is no phone number is explained, and stays', async () => {
  await sendCodeTo('040 1');

  expect(await screen.findByText(/Enter a number such as/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('040 1');
  expect(standInServer.callsTo(endpoints.requestCode)).toEqual([]);
});

test('a wrong code can be retried, and the right one fills the keychain', async () => {
  await sendCodeTo('040 123 4567');

  await enterCode('000000');
  await screen.findByText(/That code is wrong/);
  await waitFor(() => expect(button('Sign in')).toBeEnabled());
  await enterCode(` ${standInCode} `);

  expect(await screen.findByText('Set up your profile')).toBeOnTheScreen();
  expect(await readSecret('session')).toBe(JSON.stringify(standInTokens));
});

test('too many tries start a countdown, after which sign-in works', async () => {
  jest.useFakeTimers();
  standInServer.fail(
    endpoints.verifyCode,
    refusal('too_many_attempts', { retryAfterS: 90 }),
  );
  await sendCodeTo('040 123 4567');
  await enterCode('000000');

  await screen.findByText(/Try again in 1:30/);
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  await screen.findByText(/Try again in 1:00/);
  expect(button('Sign in')).toBeDisabled();
  expect(button('Send a new code')).toBeDisabled();

  await act(() => jest.advanceTimersByTimeAsync(61_000));
  expect(button('Sign in')).toBeEnabled();
  expect(screen.queryByText(/Too many tries/)).toBeNull();
});

test('offline, a banner shows and nothing is queued', async () => {
  onlineManager.setOnline(false);
  await sendCodeTo('040 123 4567');
  expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
  expect(button('Send code')).toBeDisabled();

  await act(async () => onlineManager.setOnline(true));

  expect(button('Send code')).toBeEnabled();
  expect(standInServer.callsTo(endpoints.requestCode)).toEqual([]);
});

test('an unreachable server is named beside the button', async () => {
  standInServer.fail(endpoints.requestCode, noAnswer());

  await sendCodeTo('040 123 4567');

  expect(
    await screen.findByText(/could not reach the server/),
  ).toBeOnTheScreen();
});

test('a refused number is told why', async () => {
  standInServer.fail(endpoints.requestCode, refusal('phone_not_mobile'));
  await sendCodeTo('09 310 1691');
  expect(await screen.findByText(/mobile numbers only/)).toBeOnTheScreen();
});

test('a code whose reply was lost is sent again with the same keys', async () => {
  standInServer.fail(endpoints.verifyCode, noAnswer());
  await sendCodeTo('040 123 4567');
  await enterCode(standInCode);
  await screen.findByText(/could not reach the server/);
  await act(async () => fireEvent.press(button('Sign in')));

  await waitFor(() =>
    expect(standInServer.callsTo(endpoints.verifyCode)).toHaveLength(2),
  );
  const [first, second] = standInServer.callsTo(endpoints.verifyCode);
  const [asked] = standInServer.callsTo(endpoints.requestCode);
  expect(second.body).toEqual(first.body);
  expect(first.body).toMatchObject({
    retryKey: expect.any(String),
    deviceKey: asked.body.deviceKey,
  });
});
