import { endpoints } from '@cargo-ride/contract';
import type { Core } from '../../core/core';
import type { Db } from '../../core/db/database';
import type { UserRow } from '../../core/db/schema';
import { done, route } from '../../core/http/route';
import type { EraseUser, ServerModule } from '../../core/module';
import { deleteProfile } from './delete-profile';
import { registerDevice } from './devices';
import { encodePhoto, photoFiles, savePhoto } from './photos';
import { changeUser, lockUser, presentUser, readUser } from './users';

async function setProfilePhoto(
  db: Db,
  userId: string,
  base64: string,
): Promise<UserRow> {
  const jpeg = await encodePhoto(Buffer.from(base64, 'base64'));
  return db.transaction(async tx => {
    await lockUser(tx, userId);
    const photoUrl = await savePhoto(tx, {
      ownerId: userId,
      kind: 'profile',
      jpeg,
    });
    return changeUser(tx, userId, { photoUrl });
  });
}

export function accountModule(core: Core, erasers: EraseUser[]): ServerModule {
  const { db } = core;
  return {
    routes: [
      route(endpoints.getProfile, ({ userId }) =>
        readUser(db, userId).then(presentUser),
      ),
      route(endpoints.changeProfile, ({ userId, body }) => {
        const company = body.company === '' ? null : body.company;
        return changeUser(db, userId, { ...body, company }).then(presentUser);
      }),
      route(
        endpoints.setPhoto,
        ({ userId, body }) =>
          setProfilePhoto(db, userId, body.base64).then(presentUser),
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
