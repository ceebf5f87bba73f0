import { endpoints, type ProfileChange } from '@cargo-ride/contract';
import { isTransient } from '../../../core/api/api-error';
import { request } from '../../../core/api/request';
import type { Photo } from '../../../core/device/photo-picker';
import { profileQuery } from '../../../core/query/profile.query';
import { queryClient } from '../../../core/query/query-client';
import { activeSession, endSession } from '../../../core/session/session';

/** One call, so that all of the change is kept or none. */
export async function changeProfile(
  change: ProfileChange,
  photo?: Photo | null,
): Promise<void> {
  const user = await (photo
    ? request(endpoints.setPhoto, { body: { ...change, base64: photo.base64 } })
    : request(endpoints.changeProfile, {
        body: { ...change, photoUrl: photo },
      }));
  queryClient.setQueryData(profileQuery.queryKey, user);
}

export async function deleteProfile(): Promise<void> {
  // Shows that the sign-in is alive, so that its end can only be the deletion's doing.
  await request(endpoints.getProfile);
  const session = activeSession();
  if (!session) return;
  // The socket may tell of that end before the reply does, or instead of it.
  session.farewell = 'deleted';
  try {
    await request(endpoints.deleteProfile);
    await endSession('deleted');
  } catch (error) {
    if (!isTransient(error)) session.farewell = undefined;
    throw error;
  }
}
