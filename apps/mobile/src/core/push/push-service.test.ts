import { endpoints } from '@cargo-ride/contract';
import { signInAs, standInServer } from '../../testing/stand-in-server';
import { pushService } from './push-service';

test('a token is logged, and given to the server', async () => {
  await signInAs();
  standInServer.on(endpoints.registerDevice, () => ({ ok: true }));

  await pushService.register('token-1');

  expect(pushService.tokenLog).toEqual(['token-1']);
  expect(standInServer.callsTo(endpoints.registerDevice)).toMatchObject([
    { body: { pushToken: 'token-1', platform: 'ios' } },
  ]);
});
