import { endpoints } from '@cargo-ride/contract';
import type { Core } from '../../core/core';
import { done, route } from '../../core/http/route';
import type { EraseUser, ServerModule } from '../../core/module';
import { changeProfile } from './change-profile';
import { deleteProfile } from './delete-profile';
import { registerDevice } from './devices';
import { encodePhoto, photoFiles } from './photos';
import { presentUser, readUser } from './users';

export function accountModule(core: Core, erasers: EraseUser[]): ServerModule {
  const { db } = core;
  return {
    routes: [
      route(endpoints.getProfile, ({ userId }) =>
        readUser(db, userId).then(presentUser),
      ),
      route(endpoints.changeProfile, ({ userId, body }) =>
        changeProfile(db, userId, body),
      ),
      route(
        endpoints.setPhoto,
        async ({ userId, body }) =>
          changeProfile(
            db,
            userId,
            body,
            await encodePhoto(Buffer.from(body.base64, 'base64')),
          ),
        { budget: 'photosByUser' },
      ),
      route(endpoints.deleteProfile, async ({ userId }) => {
        await deleteProfile(core, userId, erasers);
        return done;
      }),
      route(endpoints.registerDevice, async ({ body, ...caller }) => {
        await registerDevice(db, caller, body);
        return done;
      }),
    ],
    files: photoFiles(db),
  };
}
