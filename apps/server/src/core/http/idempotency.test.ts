import { endpoints } from '@cargo-ride/contract';
import { expect, test, vi } from 'vitest';
import { useTestServer, type TestUser } from '../../testing/test-server';
import { RefusalError } from '../refusal';
import { createOnce } from './idempotency';

const server = useTestServer();
const place = { label: 'Tie 1', lat: 60, lng: 25, precision: 'house' } as const;
const save = (user: TestUser, name = 'Home') =>
  user.call(
    endpoints.savePlace,
    { body: { name, place } },
    { idempotencyKey: 'key' },
  );

test('parallel and later repeats make one row and get one reply', async () => {
  const user = await server.signIn();
  const [first, ...twins] = await Promise.all([
    save(user),
    save(user),
    save(user),
  ]);
  expect([...twins, await save(user)]).toEqual([first, first, first]);
  expect((await user.call(endpoints.getAddressBook)).saved).toEqual([first]);
});

test('the order of fields does not make it another request', async () => {
  const user = await server.signIn();
  const first = await save(user);
  const body = { place, name: 'Home' };
  expect(
    await user.call(endpoints.savePlace, { body }, { idempotencyKey: 'key' }),
  ).toEqual(first);
});

test('the same key with another body is refused for a week', async () => {
  const user = await server.signIn();
  await save(user);
  await expect(save(user, 'Work')).rejects.toMatchObject({
    status: 409,
    reason: 'idempotency_key_reused',
  });

  server.clock.advance(7 * 24 * 3600);
  await server.runJobs();
  expect(await save(user, 'Work')).toMatchObject({ name: 'Work' });
});

test("one user's key never replays another's reply", async () => {
  const first = await save(await server.signIn());
  expect((await save(await server.signIn())).id).not.toBe(first.id);
});

test.each([
  ['a crash', new Error('Killed')],
  ['a timeout', new RefusalError('payment_unavailable', '')],
  ['a decline', new RefusalError('payment_declined', '')],
])('a retry after %s resumes the same creation', async (_, error) => {
  const request = {
    userId: (await server.signIn()).id,
    key: 'key',
    content: 1,
  };
  const create = vi.fn().mockRejectedValueOnce(error).mockResolvedValue({});
  await expect(createOnce(server.core, request, create)).rejects.toBe(error);
  await createOnce(server.core, request, create);
  const [[firstId], [secondId]] = create.mock.calls;
  expect(secondId).toBe(firstId);
});

test('a refusal frees its key for another request', async () => {
  const request = {
    userId: (await server.signIn()).id,
    key: 'key',
    content: 1,
  };
  const decline = () =>
    Promise.reject(new RefusalError('payment_declined', 'No'));
  await expect(createOnce(server.core, request, decline)).rejects.toThrow('No');
  expect(
    await createOnce(server.core, { ...request, content: 2 }, () => ({
      made: 2,
    })),
  ).toEqual({ made: 2 });
});
