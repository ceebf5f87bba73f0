import { endpoints, serverTimeHeader } from '@cargo-ride/contract';
import { describe, expect, test } from 'vitest';
import { useTestServer } from '../../testing/test-server';

const server = useTestServer();

test('OpenAPI describes every endpoint of the contract, with its statuses', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  for (const { path, method, summary } of Object.values(endpoints)) {
    expect(paths[path]?.[method]?.summary).toBe(summary);
  }
  const statuses = Object.keys(paths['/orders'].post.responses);
  expect(statuses.join(' ')).toBe(
    '201 400 401 402 403 404 409 413 429 500 503',
  );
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

test.each([
  ['an unknown path', 404, 'not_found', '/nowhere'],
  ['a malformed id', 404, 'not_found', '/orders/7'],
  ['a broken escape', 404, 'not_found', '/orders/%E4%'],
  ['a long query', 400, 'invalid_request', `/places?q=${'a'.repeat(201)}`],
  ['a parameter given twice', 400, 'invalid_request', '/places?q=a&q=b'],
  ['a huge URL', 413, 'payload_too_large', `/places?q=${'a'.repeat(20_000)}`],
])('%s gets %i with the reason %s', async (_, status, reason, path) => {
  const headers = { Authorization: `Bearer ${(await server.signIn()).token}` };
  const response = await fetch(server.url + path, { headers });
  expect(response.status).toBe(status);
  expect(await response.json()).toEqual({
    reason,
    message: expect.any(String),
  });
});

test('null stands for a field left out, unless it has a meaning', async () => {
  const user = await server.signIn({ name: 'Aino' });
  const change = (body: object) => user.call(endpoints.changeProfile, { body });
  expect(await change({ name: null, company: 'Oy' })).toMatchObject({
    name: 'Aino',
    company: 'Oy',
  });
  expect(await change({ name: null, company: null })).toMatchObject({
    name: 'Aino',
    company: null,
  });
  await expect(
    user.call(endpoints.parseMessage, { body: { text: null, near: null } }),
  ).rejects.toThrow(/^text: [^;]*$/);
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

  test('the thirteenth sign-in call from one address must wait', async () => {
    const refresh = () =>
      limited.send(endpoints.refreshSession, { body: { refreshToken: 'old' } });
    for (let call = 0; call < 12; call++)
      expect((await refresh()).status).toBe(401);
    expect((await refresh()).status).toBe(429);
  });

  test("a user's second socket must wait", async () => {
    const user = await limited.signIn();
    await user.connect();
    await expect(user.connect()).rejects.toThrow('rate_limited');
  });

  test("a user's seventh socket event is refused", async () => {
    const socket = await (await limited.signIn()).connect();
    const send = () => socket.emitWithAck('driver:online', { online: true });
    for (let event = 0; event < 6; event++) await send();
    expect(await send()).toMatchObject({ ok: false, reason: 'rate_limited' });
  });
});

test.each([
  ['text/plain', '{"name":"Aino"}'],
  ['application/x-www-form-urlencoded', '{"name":"Aino"}'],
  ['application/json', ''],
])('a body of %s, `%s`, is read as JSON', async (type, body) => {
  const user = await server.signIn({ name: 'Aino' });
  const headers = { 'Content-Type': type };
  const reply = await user.send(endpoints.changeProfile, { body }, { headers });
  expect(await reply.json()).toMatchObject({ name: 'Aino' });
});
