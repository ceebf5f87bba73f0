import { endpoints } from '@cargo-ride/contract';
import type { Core } from '../../core/core';
import { done, route, type RouteOptions } from '../../core/http/route';
import type { ServerModule } from '../../core/module';
import { dropSignedOutSockets } from '../../core/realtime/socket-sessions';
import { findOrCreateUser } from '../account/users';
import {
  eraseAskers,
  forgetOldAskers,
  identifyAsker,
  rememberAsker,
} from './askers';
import { forgetOldAttempts } from './attempts';
import type { CodeSender } from './code-sender';
import { redeemCode } from './redeem-code';
import { sendCode } from './send-code';
import {
  endSession,
  forgetOldSessions,
  refreshSession,
  revokeSession,
  startSession,
} from './sessions';
import { forgetOldCodes } from './stored-codes';

const byAddress: RouteOptions = { budget: 'signInCallsByAddress' };

export const authModule = (
  core: Core,
  codeSender: CodeSender,
): ServerModule => ({
  routes: [
    route(
      endpoints.requestCode,
      async ({ body, clientAddress }) => {
        const asker = await identifyAsker(core, body, clientAddress);
        await sendCode(core, codeSender, asker, body.language);
        return done;
      },
      byAddress,
    ),
    route(
      endpoints.verifyCode,
      async ({ body, clientAddress }) => {
        const { phone, language } = body;
        const asker = await identifyAsker(core, body, clientAddress);
        await redeemCode(core, asker, body);
        const newUser = { phone, language, createdAt: core.clock.now() };
        const user = await findOrCreateUser(core.db, newUser);
        const session = await startSession(core, user);
        await rememberAsker(core, asker, user.id);
        return session;
      },
      byAddress,
    ),
    route(
      endpoints.refreshSession,
      ({ body }) => refreshSession(core, body),
      byAddress,
    ),
    route(
      endpoints.revokeSession,
      async ({ body }) => {
        await revokeSession(core, body.refreshToken);
        return done;
      },
      byAddress,
    ),
    route(endpoints.signOut, async ({ sessionId }) => {
      await endSession(core, sessionId);
      return done;
    }),
  ],
  jobs: [
    { name: 'old codes', everyS: 60, run: () => forgetOldCodes(core) },
    { name: 'old attempts', everyS: 60, run: () => forgetOldAttempts(core) },
    { name: 'old askers', everyS: 3600, run: () => forgetOldAskers(core) },
    { name: 'old sessions', everyS: 3600, run: () => forgetOldSessions(core) },
    {
      name: 'signed-out sockets',
      everyS: 30,
      run: () => dropSignedOutSockets(core),
    },
  ],
  eraseUser: eraseAskers,
});
