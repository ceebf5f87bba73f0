import { endpoints } from '@cargo-ride/contract';
import { eq } from 'drizzle-orm';
import type { Core } from '../../core/core';
import {
  knownAskers,
  reviewCodes,
  signInAttempts,
  signInCodes,
} from '../../core/db/schema';
import { done, route, type Route } from '../../core/http/route';
import type { ServerModule } from '../../core/module';
import { dropSignedOutSockets } from '../../core/realtime/socket-sessions';
import { findOrCreateUser } from '../account/users';
import { identifyAsker, rememberAsker } from './askers';
import type { CodeSender } from './code-sender';
import { redeemCode } from './redeem-code';
import { sendCode } from './send-code';
import {
  endSession,
  forgetOldSessions,
  refreshSession,
  registerDevice,
  revokeSession,
  startSession,
} from './sessions';

export function authModule(core: Core, codeSender: CodeSender): ServerModule {
  const openRoutes = [
    route(endpoints.requestCode, async ({ body, clientAddress }) => {
      const asker = await identifyAsker(core, body, clientAddress);
      await sendCode(core, codeSender, asker, body.language);
      return done;
    }),
    route(endpoints.verifyCode, async ({ body, clientAddress }) => {
      const { phone, language } = body;
      const asker = await identifyAsker(core, body, clientAddress);
      await redeemCode(core, asker, body);
      const newUser = { phone, language, createdAt: core.clock.now() };
      const user = await findOrCreateUser(core.db, newUser);
      const session = await startSession(core, user);
      await rememberAsker(core, asker, user.id);
      return session;
    }),
    route(endpoints.refreshSession, ({ body }) => refreshSession(core, body)),
    route(endpoints.revokeSession, async ({ body }) => {
      await revokeSession(core, body.refreshToken);
      return done;
    }),
  ].map((open): Route => ({ ...open, budget: 'signInCallsByAddress' }));

  return {
    routes: [
      ...openRoutes,
      route(endpoints.signOut, async ({ sessionId }) => {
        await endSession(core, sessionId);
        return done;
      }),
      route(endpoints.registerDevice, async ({ body, ...caller }) => {
        await registerDevice(core.db, caller, body);
        return done;
      }),
    ],
    jobs: [
      {
        name: 'old sessions',
        everyS: 3600,
        run: () => forgetOldSessions(core),
      },
      {
        name: 'signed-out sockets',
        everyS: 30,
        run: () => dropSignedOutSockets(core),
      },
    ],
    expiring: [
      signInCodes.expiresAt,
      reviewCodes.expiresAt,
      signInAttempts.resetsAt,
      knownAskers.expiresAt,
    ],
    eraseUser: (tx, userId) =>
      tx.delete(knownAskers).where(eq(knownAskers.userId, userId)),
  };
}
