import {
  endpoints,
  type CodeCheck,
  type CodeRequest,
} from '@cargo-ride/contract';
import { request } from '../../../core/api/request';
import { storage } from '../../../core/device/storage';
import { newId } from '../../../core/ids';
import { profileQuery } from '../../../core/query/profile.query';
import { queryClient } from '../../../core/query/query-client';
import { beginSession } from '../../../core/session/session';

const deviceKeyName = 'device-key';

/** It outlives each sign-in, so that the server can tell this phone from a stranger's. */
async function readDeviceKey(): Promise<string> {
  const deviceKey = (await storage.getItem(deviceKeyName)) ?? newId();
  await storage.setItem(deviceKeyName, deviceKey);
  return deviceKey;
}

export async function sendCode(asked: CodeRequest): Promise<void> {
  const body = { ...asked, deviceKey: await readDeviceKey() };
  await request(endpoints.requestCode, { body });
}

export async function signIn(check: CodeCheck): Promise<void> {
  const body = { ...check, deviceKey: await readDeviceKey() };
  const { user, ...tokens } = await request(endpoints.verifyCode, { body });
  queryClient.setQueryData(profileQuery.queryKey, user);
  await beginSession(tokens);
}
