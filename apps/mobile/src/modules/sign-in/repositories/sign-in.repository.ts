import { endpoints, type RequestOf } from '@cargo-ride/contract';
import { request } from '../../../core/api/request';
import { profileQuery } from '../../../core/query/profile.query';
import { queryClient } from '../../../core/query/query-client';
import { beginSession } from '../../../core/session/session';

type CodeRequest = RequestOf<typeof endpoints.requestCode>['body'];
type CodeCheck = RequestOf<typeof endpoints.verifyCode>['body'];

export async function sendCode(body: CodeRequest): Promise<void> {
  await request(endpoints.requestCode, { body });
}

export async function signIn(body: CodeCheck): Promise<void> {
  const { user, ...tokens } = await request(endpoints.verifyCode, { body });
  queryClient.setQueryData(profileQuery.queryKey, user);
  await beginSession(tokens);
}
