import { endpoints, type Session } from '@cargo-ride/contract';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { devices, sessions } from '../../core/db/schema';
import { apiClient, signInByCode } from '../../testing/api-client';
import { newPhone, useTestServer } from '../../testing/test-server';

const server = useTestServer();
const unauthenticated = { status: 401, reason: 'unauthenticated' };

const signIn = (phone = newPhone()) => signInByCode(server.url, phone);
const as = (session: Session) => apiClient(server.url, session.sessionToken);
const works = async (session: Session) =>
  (await as(session).send(endpoints.getProfile)).ok;
const refresh = ({ refreshToken }: Session, retryKey?: string) =>
  server.call(endpoints.refreshSession, { body: { refreshToken, retryKey } });

test('a session token lasts an hour, and refreshing gives a new one', async () => {
  const first = await signIn();
  server.clock.advance(3600);
  expect(await works(first)).toBe(false);
  await expect(as(first).connect()).rejects.toThrow('unauthenticated');
  expect(await works(await refresh(first))).toBe(true);
});

test('a refresh token ends its sign-in, long after the session token expired', async () => {
  const session = await signIn();
  server.clock.advance(2 * 3600);
  const revoke = () =>
    server.call(endpoints.revokeSession, {
      body: { refreshToken: session.refreshToken },
    });
  await revoke();
  await expect(refresh(session)).rejects.toMatchObject(unauthenticated);
  await expect(revoke()).resolves.toEqual({ ok: true });
});

test('neither token stands in for the other', async () => {
  const session = await signIn();
  const swapped = {
    ...session,
    sessionToken: session.refreshToken,
    refreshToken: session.sessionToken,
  };
  expect(await works(swapped)).toBe(false);
  await expect(refresh(swapped)).rejects.toMatchObject(unauthenticated);
});

test.each([0, 1])(
  'of two refreshes within the grace, reply %i can be kept',
  async kept => {
    const first = await signIn();
    const replies = await Promise.all([refresh(first), refresh(first)]);
    server.clock.advance(3600);
    expect(await works(await refresh(replies[kept]))).toBe(true);

    server.clock.advance(31);
    await expect(refresh(replies[1 - kept])).rejects.toMatchObject(
      unauthenticated,
    );
  },
);

test('reuse after the grace ends that sign-in and its sockets, and no other', async () => {
  const first = await signIn();
  const otherDevice = await signIn(first.user.phone);
  const second = await refresh(first, 'the owner');
  const socket = await as(second).connect();

  server.clock.advance(31);
  await expect(refresh(first, 'someone else')).rejects.toMatchObject(
    unauthenticated,
  );
  expect(await works(second)).toBe(false);
  await expect(refresh(second)).rejects.toMatchObject(unauthenticated);
  await expect.poll(() => socket.connected).toBe(false);
  expect(await works(otherDevice)).toBe(true);
});

test('a refresh whose reply was lost can be retried a day later, until the next one', async () => {
  const first = await signIn();
  await refresh(first, 'lost');
  server.clock.advance(24 * 3600);
  const second = await refresh(first, 'lost');
  expect(await works(second)).toBe(true);

  await refresh(second, 'next');
  await expect(refresh(first, 'lost')).rejects.toMatchObject(unauthenticated);
});

test('signing out ends the tokens, sockets and device at once', async () => {
  const session = await signIn();
  const socket = await as(session).connect();
  const search = () => as(session).call(endpoints.searchPlaces, { query: {} });
  const countDevices = () =>
    server.db.$count(devices, eq(devices.userId, session.user.id));
  await search();
  for (const pushToken of ['old', 'new']) {
    await as(session).call(endpoints.registerDevice, {
      body: { pushToken, platform: 'ios' },
    });
  }
  expect(await countDevices()).toBe(1);

  await as(session).call(endpoints.signOut);
  await expect(search()).rejects.toMatchObject(unauthenticated);
  await expect(refresh(session)).rejects.toMatchObject(unauthenticated);
  await expect.poll(() => socket.connected).toBe(false);
  expect(await countDevices()).toBe(0);
});

test('a socket is closed even if news of its sign-out never arrives', async () => {
  const ended = await signIn();
  const socket = await as(ended).connect();
  const bystander = await as(await signIn()).connect();
  await server.db.delete(sessions).where(eq(sessions.userId, ended.user.id));
  await server.runJobs();
  await expect.poll(() => socket.connected).toBe(false);
  expect(bystander.connected).toBe(true);
});

test('a sign-in left unused for 90 days ends and is forgotten', async () => {
  const session = await signIn();
  server.clock.advance(90 * 24 * 3600);
  await expect(refresh(session)).rejects.toMatchObject(unauthenticated);
  await server.runJobs();
  expect(await server.db.$count(sessions)).toBe(0);
});
