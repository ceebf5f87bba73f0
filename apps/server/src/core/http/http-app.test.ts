import { endpoints, serverTimeHeader } from '@cargo-ride/contract';
import { describe, expect, test } from 'vitest';
import { useTestServer } from '../../testing/test-server';
import { users } from '../db/schema';
import { createLog } from '../log';

const logLines: string[] = [];
const server = useTestServer({
  log: createLog('debug', { write: line => logLines.push(line) }),
});

test('OpenAPI describes every endpoint of the contract, with its statuses', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  for (const { path, method, summary } of Object.values(endpoints)) {
    expect(paths[path]?.[method]?.summary).toBe(summary);
  }
  const statuses = Object.keys(paths['/orders'].post.responses);
  expect(statuses.join(' ')).toBe('201 400 401 402 404 409 413 429 500 503');
});

test.each(['/health', '/me', '/nowhere'])(
  '%s has security headers and the time, and is not cached',
  async path => {
    const { headers } = await fetch(server.url + path);
    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': expect.stringContaining("default-src 'self'"),
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'DENY',
    });
    expect(Number(headers.get(serverTimeHeader))).toBe(
      server.clock.now().getTime(),
    );
  },
);

test('an unknown path is refused like any other call', async () => {
  const response = await fetch(`${server.url}/nowhere`);
  expect(response.status).toBe(404);
  expect(await response.json()).toMatchObject({ reason: 'not_found' });
});

test.each([
  ['with a byte-order mark', 200, Buffer.from('\ufeff{"name":"Päivi"}')],
  ['in Latin-1', 400, Buffer.from('{"name":"Päivi"}', 'latin1')],
  ['streamed past the limit', 413, new Blob([' '.repeat(70_000)]).stream()],
])('a body %s answers %i', async (_, status, body) => {
  const headers = { Authorization: `Bearer ${(await server.signIn()).token}` };
  const response = await fetch(`${server.url}/me`, {
    method: 'PATCH',
    headers,
    body,
    duplex: 'half',
  });
  expect(response.status).toBe(status);
});

test('logs hold no tokens, phones or addresses, even from a failed query', async () => {
  const { call, phone, token } = await server.signIn();
  await call(endpoints.searchPlaces, { query: { q: 'Bulevardi' } });
  await server.db
    .insert(users)
    .values({ phone, createdAt: new Date() })
    .catch(err => server.core.log.error({ err }, 'Failed'));

  const logged = logLines.join('');
  expect(logged).toContain('"route":"/places"');
  expect(logged).toContain('users_phone_unique');
  for (const secret of [phone, token, 'Bulevardi'])
    expect(logged).not.toContain(secret);
});

describe('rate limits, at a hundredth', () => {
  const limited = useTestServer({ env: { RATE_LIMIT_FACTOR: '0.01' } });

  test("a user's seventh call must wait, while their typing and other users go on", async () => {
    const user = await limited.signIn();
    for (let call = 0; call < 6; call++) await user.call(endpoints.getProfile);
    const refused = await user.send(endpoints.getProfile);
    expect(refused.status).toBe(429);
    expect(await refused.json()).toMatchObject({
      reason: 'rate_limited',
      retryAfterS: Number(refused.headers.get('Retry-After')),
    });
    expect((await user.send(endpoints.searchPlaces)).status).toBe(200);
    expect(
      (await (await limited.signIn()).send(endpoints.getProfile)).status,
    ).toBe(200);
  });

  test("a user's seventh socket event is refused", async () => {
    const socket = await (await limited.signIn()).connect();
    const send = () => socket.emitWithAck('driver:online', { online: true });
    for (let event = 0; event < 6; event++) await send();
    expect(await send()).toMatchObject({ ok: false, reason: 'rate_limited' });
  });
});
