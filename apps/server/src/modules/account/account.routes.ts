import { endpoints, type ProfileChange, type User } from '@cargo-ride/contract';
import type { Core } from '../../core/core';
import type { Db } from '../../core/db/database';
import { route } from '../../core/http/route';
import type { EraseUser, ServerModule } from '../../core/module';
import { deleteProfile } from './delete-profile';
import {
  encodePhoto,
  photoFiles,
  removeProfilePhoto,
  savePhoto,
} from './photos';
import { changeUser, lockUser, presentUser, readUser } from './users';

const changeProfile = (
  db: Db,
  userId: string,
  { name, company, language, ...change }: ProfileChange,
  jpeg?: Buffer,
): Promise<User> =>
  db.transaction(async tx => {
    let { photoUrl } = await lockUser(tx, userId);
    if (jpeg) {
      photoUrl = await savePhoto(tx, userId, 'profile', jpeg);
    } else if (change.photoUrl === null) {
      await removeProfilePhoto(tx, userId);
      photoUrl = null;
    }
    return changeUser(tx, userId, {
      name,
      company: company === '' ? null : company,
      language,
      photoUrl,
    }).then(presentUser);
  });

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
        async ({ userId, body }) => {
          const jpeg = await encodePhoto(Buffer.from(body.base64, 'base64'));
          return changeProfile(db, userId, body, jpeg);
        },
        { budget: 'photosByUser' },
      ),
      route(endpoints.deleteProfile, ({ userId }) =>
        deleteProfile(core, userId, erasers),
      ),
    ],
    files: photoFiles(db),
  };
}
