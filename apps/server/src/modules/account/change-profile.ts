import type { ProfileChange, User } from '@cargo-ride/contract';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../core/db/database';
import { photos } from '../../core/db/schema';
import { savePhoto } from './photos';
import { changeUser, lockUser, presentUser } from './users';

async function removePhoto(tx: Db, ownerId: string): Promise<null> {
  await tx
    .delete(photos)
    .where(and(eq(photos.ownerId, ownerId), eq(photos.kind, 'profile')));
  return null;
}

export const changeProfile = (
  db: Db,
  userId: string,
  { name, company, language, photoUrl }: ProfileChange,
  jpeg?: Buffer,
): Promise<User> =>
  db.transaction(async tx => {
    const user = await lockUser(tx, userId);
    if (jpeg) {
      user.photoUrl = await savePhoto(tx, {
        ownerId: userId,
        kind: 'profile',
        jpeg,
      });
    } else if (photoUrl === null) {
      user.photoUrl = await removePhoto(tx, userId);
    }
    return changeUser(tx, userId, {
      name,
      company: company === '' ? null : company,
      language,
      photoUrl: user.photoUrl,
    }).then(presentUser);
  });
