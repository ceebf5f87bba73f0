import { endpoints, type ProfileChange, type User } from '@cargo-ride/contract';
import { noop } from '@tanstack/react-query';
import { request } from '../../../core/api/request';
import type { Photo } from '../../../core/device/photo-picker';
import { profileQuery } from '../../../core/query/profile.query';
import { queryClient } from '../../../core/query/query-client';
import { endSession } from '../../../core/session/session';

function cacheProfile(user: User): void {
  queryClient.setQueryData(profileQuery.queryKey, user);
}

export const changeProfile = (change: ProfileChange): Promise<void> =>
  request(endpoints.changeProfile, { body: change }).then(cacheProfile);

export const uploadPhoto = ({ base64 }: Photo): Promise<void> =>
  request(endpoints.setPhoto, { body: { base64 } }).then(cacheProfile);

/** The phone forgets the user even when the server cannot be told. */
export async function signOut(): Promise<void> {
  await request(endpoints.signOut).catch(noop);
  await endSession();
}

export async function deleteProfile(): Promise<void> {
  await request(endpoints.deleteProfile);
  await endSession();
}
