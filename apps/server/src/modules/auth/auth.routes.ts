import { endpoints } from '@cargo-ride/contract';
import type { Core } from '../../core/core';
import { done, route, type RouteOptions } from '../../core/http/route';
import type { ServerModule } from '../../core/module';
import { dropSignedOutSockets } from '../../core/realtime/socket-sessions';
import { findOrCreateUser } from '../account/users';
import { forgetOldAttempts } from './attempts';
import type { CodeSender } from './code-sender';
import { forgetOldCodes, redeemCode, sendCode } from './codes';
import {
  endSession,
  forgetOldSessions,
  refreshSession,
  startSession,
} from './sessions';

const byAddress: RouteOptions = { budget: 'signInCallsByAddress' };

export const authModule = (
  core: Core,
  codeSender: CodeSender,
): ServerModule => ({
  routes: [
    route(
      endpoints.requestCode,
      async ({ body, clientAddress }) => {
        await sendCode(core, codeSender, { ...body, clientAddress });
        return done;
      },
      byAddress,
    ),
    route(
      endpoints.verifyCode,
      async ({ body: { phone, code, language } }) => {
        await redeemCode(core, phone, code);
        const newUser = { phone, language, createdAt: core.clock.now() };
        return startSession(core, await findOrCreateUser(core.db, newUser));
      },
      byAddress,
    ),
    route(
      endpoints.refreshSession,
      ({ body }) => refreshSession(core, body),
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
    { name: 'old sessions', everyS: 3600, run: () => forgetOldSessions(core) },
    {
      name: 'signed-out sockets',
      everyS: 30,
      run: () => dropSignedOutSockets(core),
    },
  ],
});
