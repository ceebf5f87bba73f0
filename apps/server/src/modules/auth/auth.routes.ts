import { endpoints } from '@cargo-ride/contract';
import { eq } from 'drizzle-orm';
import type { Core } from '../../core/core';
import {
  knownAskers,
  reviewCodes,
  signInAttempts,
  signInCodes,
} from '../../core/db/schema';
import { route, type Route } from '../../core/http/route';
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
    route(endpoints.revokeSession, ({ body }) =>
      revokeSession(core, body.refreshToken),
    ),
  ].map((open): Route => ({ ...open, budget: 'signInCallsByAddress' }));

  return {
    routes: [
      ...openRoutes,
      route(endpoints.signOut, ({ sessionId }) => endSession(core, sessionId)),
      route(endpoints.registerDevice, ({ body, ...caller }) =>
        registerDevice(core.db, caller, body),
      ),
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
