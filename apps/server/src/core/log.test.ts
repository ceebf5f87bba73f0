import { endpoints } from '@cargo-ride/contract';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { useTestServer } from '../testing/test-server';
import { users } from './db/schema';
import { createLog } from './log';

let logged = '';
const log = createLog('debug', { write: line => (logged += line) });
const server = useTestServer({ log });
beforeEach(() => void (logged = ''));

const phone = '+358401230000';
const twin = { phone, createdAt: new Date() };

test('a request is logged by its route, without its URL or token', async () => {
  const { call, token } = await server.signIn();
  await call(endpoints.searchPlaces, {
    query: { q: 'Bulevardi', near: '60.41234,25.9' },
  });
  await fetch(`${server.url}/Bulevardi`);
  expect(logged).toContain('"method":"GET","route":"/places","status":200');
  for (const secret of [token, 'Bulevardi', '60.41234'])
    expect(logged).not.toContain(secret);
});

test.each([
  [
    'a duplicate row',
    '"constraint":"users_phone_unique"',
    () => server.db.insert(users).values([twin, twin]),
  ],
  [
    'a value of the wrong type',
    'invalid input syntax for type uuid',
    () =>
      server.db
        .select()
        .from(users)
        .where(eq(users.id, `"a"\n    at ${phone}`)),
  ],
  [
    'a row without a column',
    'insert into',
    () => server.db.insert(users).values({ phone }),
  ],
  ['broken JSON', 'log.test.ts', async () => JSON.parse(phone)],
])('the error of %s is logged without its values', async (_, clue, fail) => {
  await fail().catch(err => log.error({ err }, 'Failed'));
  expect(logged).toContain(clue);
  expect(logged).not.toContain(phone);
});
