import { endpoints } from '@cargo-ride/contract';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { renderHookWithProviders } from '../../testing/render';
import {
  noAnswer,
  refusal,
  signInAs,
  standInServer,
  standInUser,
} from '../../testing/stand-in-server';
import { standInSocket } from '../../testing/stand-in-socket';
import { activeSession } from '../session/session';
import {
  sendEvent,
  useIsLive,
  useOnSocketConnect,
  useServerEvent,
} from './socket';

const onConnect = jest.fn();
const onChanged = jest.fn();
const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

async function connect() {
  await signInAs();
  jest.useFakeTimers();
  const view = renderHookWithProviders(function useSocket() {
    useOnSocketConnect(onConnect);
    useServerEvent('driver:changed', onChanged);
    return useIsLive();
  });
  await wait(0);
  return view;
}

function expireToken() {
  standInSocket.refuseHandshake = token =>
    token === 'renewed' ? undefined : 'unauthenticated';
  standInSocket.drop('io server disconnect');
}

test('a listener outlasts a reconnection', async () => {
  const { result } = await connect();

  standInSocket.drop();
  expect(result.current).toBe(false);
  standInSocket.restore();
  standInSocket.receive('driver:changed');

  expect(result.current).toBe(true);
  expect(onConnect).toHaveBeenCalledTimes(2);
  expect(onChanged).toHaveBeenCalledTimes(1);
});

test("a refused event rejects with the server's reason", async () => {
  await connect();
  standInSocket.acknowledge = () => ({
    ok: false,
    reason: 'offer_gone',
    message: '',
  });

  await expect(
    sendEvent('offer:accept', { offerId: '1' }),
  ).rejects.toMatchObject({ reason: 'offer_gone' });
});

test('an event sent while disconnected fails, and is never sent late', async () => {
  await connect();
  standInSocket.drop();

  await expect(
    sendEvent('driver:online', { online: true }),
  ).rejects.toMatchObject({ reason: 'unreachable' });
  standInSocket.restore();

  expect(standInSocket.sent).toEqual([]);
});

test('it comes back after its token expires, even if a renewal is lost', async () => {
  const { result } = await connect();
  standInServer.fail(endpoints.refreshSession, noAnswer());
  expireToken();
  await wait(1000);
  expect(result.current).toBe(false);

  standInServer.on(endpoints.refreshSession, () => ({
    sessionToken: 'renewed',
    refreshToken: 'next',
    user: standInUser,
  }));
  await wait(5000);

  expect(result.current).toBe(true);
});

test('a sign-in that the server has ended is ended here too', async () => {
  await connect();
  standInServer.fail(endpoints.refreshSession, refusal('unauthenticated'));

  expireToken();
  await wait(1000);

  expect(activeSession()).toBeNull();
});

test('it backs off while refused, and stops once closed', async () => {
  const { unmount } = await connect();
  standInSocket.refuseHandshake = jest.fn(() => 'database_unavailable');
  standInSocket.drop('io server disconnect');

  await wait(500 + 1000 + 2000 + 4000);
  unmount();
  await wait(60_000);

  expect(standInSocket.refuseHandshake).toHaveBeenCalledTimes(4);
});

test("it follows the phone's network at once", async () => {
  const { result } = await connect();

  act(() => onlineManager.setOnline(false));
  expect(result.current).toBe(false);

  act(() => onlineManager.setOnline(true));
  expect(result.current).toBe(true);
});

test('it reconnects when the phone moves from Wi-Fi to mobile data', async () => {
  await connect();
  const [report] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  for (const type of ['wifi', 'wifi', 'cellular']) {
    act(() => report({ type, isConnected: true }));
  }
  expect(onConnect).toHaveBeenCalledTimes(2);
});

test('it reconnects once when reports go unanswered', async () => {
  await connect();
  standInSocket.acknowledge = () => {
    throw new Error('operation has timed out');
  };
  const report = () => sendEvent('driver:online', { online: true });
  await act(() => Promise.allSettled([report(), report()]));
  expect(onConnect).toHaveBeenCalledTimes(2);
});
