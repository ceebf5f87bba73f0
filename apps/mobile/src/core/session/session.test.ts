import { endpoints } from '@cargo-ride/contract';
import { setGenericPassword, getGenericPassword } from 'react-native-keychain';
import {
  noAnswer,
  refusal,
  signInAs,
  standInServer,
  standInTokens,
  standInUser,
} from '../../testing/stand-in-server';
import { request } from '../api/request';
import { readSecret } from '../device/keychain';
import { storage } from '../device/storage';
import {
  activeSession,
  beginSession,
  endSession,
  restoreSession,
} from './session';

const renewed = { sessionToken: 'new-session', refreshToken: 'new-refresh' };
const readProfile = () => request(endpoints.getProfile);
const allowRenewal = () =>
  standInServer.on(endpoints.refreshSession, () => ({
    ...renewed,
    user: standInUser,
  }));

beforeEach(() => signInAs());

describe('the keychain', () => {
  test('alone holds the tokens, readable while the phone is locked', async () => {
    const ordinary = await storage.getMany(await storage.getAllKeys());

    expect(JSON.stringify(ordinary)).not.toContain('stand-in');
    expect(setGenericPassword).toHaveBeenCalledWith(
      expect.any(String),
      JSON.stringify(standInTokens),
      expect.objectContaining({
        accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      }),
    );
  });

  test('brings the session back after a restart', async () => {
    await restoreSession();

    expect(activeSession()?.credentials).toEqual(standInTokens);
  });

  test('does not sign in a new install with what the old one left', async () => {
    await storage.clear();
    await restoreSession();

    expect(activeSession()).toBeNull();
  });

  test('leads to sign-in when it cannot be read', async () => {
    jest
      .mocked(getGenericPassword)
      .mockRejectedValueOnce(new Error('key invalidated'));
    await restoreSession();

    expect(activeSession()).toBeNull();
  });
});

describe('an expired token', () => {
  beforeEach(() =>
    standInServer.on(endpoints.getProfile, ({ token }) => {
      if (token !== renewed.sessionToken) throw refusal('unauthenticated');
      return standInUser;
    }),
  );

  test('is renewed once for all the calls that meet it', async () => {
    allowRenewal();

    const replies = await Promise.all([readProfile(), readProfile()]);

    expect(replies).toEqual([standInUser, standInUser]);
    expect(standInServer.callsTo(endpoints.refreshSession)).toHaveLength(1);
    expect(await readSecret('session')).toBe(JSON.stringify(renewed));
  });

  test('ends the session when the server refuses to renew it', async () => {
    standInServer.fail(endpoints.refreshSession, refusal('unauthenticated'));

    await expect(readProfile()).rejects.toMatchObject({
      reason: 'unauthenticated',
    });

    expect(activeSession()).toBeNull();
    expect(await readSecret('session')).toBeNull();
  });

  test('survives a lost reply and a restart, by repeating its retry key', async () => {
    standInServer.fail(endpoints.refreshSession, noAnswer());
    await expect(readProfile()).rejects.toMatchObject({
      reason: 'unreachable',
    });

    await restoreSession();
    allowRenewal();

    await expect(readProfile()).resolves.toEqual(standInUser);
    const [first, second] = standInServer.callsTo(endpoints.refreshSession);
    expect(first.body.retryKey).toEqual(expect.any(String));
    expect(second.body).toEqual(first.body);
  });

  test('is not stored again after a sign-out during its renewal', async () => {
    standInServer.on(endpoints.refreshSession, async () => {
      await endSession();
      return { ...renewed, user: standInUser };
    });

    await expect(readProfile()).rejects.toMatchObject({
      reason: 'unauthenticated',
    });

    expect(await readSecret('session')).toBeNull();
  });
});

test('a late reply never reaches the next user', async () => {
  standInServer.on(endpoints.getProfile, async () => {
    await endSession();
    await beginSession(renewed);
    return standInUser;
  });

  await expect(readProfile()).rejects.toMatchObject({
    reason: 'unauthenticated',
  });

  expect(activeSession()?.credentials).toEqual(renewed);
});
