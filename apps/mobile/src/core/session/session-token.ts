import { endpoints } from '@cargo-ride/contract';
import { ApiError, reasonOf } from '../api/api-error';
import { exchange } from '../api/transport';
import { newId } from '../ids';
import { saveCredentials, type Credentials } from './credentials';
import { activeSession, endSession, type ActiveSession } from './session';

function assertActive(session: ActiveSession | null): asserts session {
  if (!session || session !== activeSession()) {
    throw new ApiError({ reason: 'unauthenticated', message: 'Signed out' });
  }
}

function keep(session: ActiveSession, credentials: Credentials): Promise<void> {
  assertActive(session);
  session.credentials = credentials;
  return saveCredentials(credentials);
}

async function tradeRefreshToken(session: ActiveSession): Promise<void> {
  // Stored first, so that after a lost reply the server can tell our second
  // try from a stolen token's reuse.
  const retryKey = session.credentials.retryKey ?? newId();
  await keep(session, { ...session.credentials, retryKey });

  try {
    const { user, ...tokens } = await exchange(endpoints.refreshSession, {
      body: { refreshToken: session.credentials.refreshToken, retryKey },
    });
    await keep(session, tokens);
  } catch (error) {
    assertActive(session);
    if (reasonOf(error) === 'unauthenticated')
      await endSession(session.farewell ?? 'ended');
    throw error;
  }
}

/** Callers share one renewal. Only the server's refusal ends the session. */
export function renewTokens(session: ActiveSession): Promise<void> {
  session.renewal ??= tradeRefreshToken(session).finally(() => {
    session.renewal = undefined;
  });
  return session.renewal;
}

/** Sends with the session's token, and once more if that had expired. */
export async function withSessionToken<Reply>(
  send: (token: string) => Promise<Reply>,
): Promise<Reply> {
  const session = activeSession();
  assertActive(session);

  const token = session.credentials.sessionToken;
  const reply = await send(token).catch(async (error: unknown) => {
    if (reasonOf(error) !== 'unauthenticated') throw error;
    if (session.credentials.sessionToken === token) await renewTokens(session);
    return send(session.credentials.sessionToken);
  });

  // A reply that outlives its sign-in must not reach the next user's cache.
  assertActive(session);
  return reply;
}
