import { endpoints } from '@cargo-ride/contract';
import { describe, expect, test, vi } from 'vitest';
import { signInCodes } from '../../core/db/schema';
import type { ApiClient } from '../../testing/api-client';
import { newPhone, useTestServer } from '../../testing/test-server';

const rightCode = '271828';
const request = (api: ApiClient, phone: string, from = '') =>
  api.send(
    endpoints.requestCode,
    { body: { phone } },
    { headers: { 'X-Forwarded-For': from } },
  );
const verify = (api: ApiClient, phone: string, code = rightCode) =>
  api.send(endpoints.verifyCode, { body: { phone, code } });

/** How many of `times` parallel calls get each status. */
async function tally(
  times: number,
  call: (index: number) => Promise<Response>,
) {
  const counts: Record<number, number> = {};
  const calls = Array.from({ length: times }, (_, index) => call(index));
  for (const { status } of await Promise.all(calls)) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

const send = vi.fn(async () => {});
const services = { codeSender: { newCode: () => rightCode, send } };

describe('signing in', () => {
  const server = useTestServer({ services, env: { LOG_LEVEL: 'silent' } });

  async function phoneWithCode() {
    const phone = newPhone();
    await request(server, phone);
    return phone;
  }

  test.each([
    ['040 123 4567', '+358401234567'],
    ['+358 (0)40-123 4568', '+358401234568'],
    ['00358401234569', '+358401234569'],
    ['+370 612 34567', '+37061234567'],
    ['8 612 34568', '+37061234568'],
  ])('%s signs in as %s', async (typed, phone) => {
    await request(server, typed);
    const { user } = await server.call(endpoints.verifyCode, {
      body: { phone, code: rightCode, language: 'lt' },
    });
    expect(user).toMatchObject({
      phone,
      name: '',
      language: 'lt',
      roles: ['customer'],
    });
  });

  test('a known phone gets the same reply as a new one, and its own account', async () => {
    const { id, phone } = await server.signIn();
    const known = await request(server, phone);
    const unknown = await request(server, newPhone());
    expect(await known.text()).toBe(await unknown.text());
    expect(await (await verify(server, phone)).json()).toMatchObject({
      user: { id },
    });
  });

  test('the text is in the language asked for, and the code is stored hashed', async () => {
    const phone = newPhone();
    await server.call(endpoints.requestCode, {
      body: { phone, language: 'fi' },
    });
    expect(send).toHaveBeenLastCalledWith({
      phone,
      text: expect.stringMatching(/271828.*koodisi/),
    });
    const stored = await server.db.select().from(signInCodes);
    expect(JSON.stringify(stored)).not.toContain(rightCode);
  });

  test('a code may be pasted with its spaces', async () => {
    expect(
      (await verify(server, await phoneWithCode(), ' 271 828\n')).status,
    ).toBe(200);
  });

  test('a wrong code gives 401, and the right one still works', async () => {
    const phone = await phoneWithCode();
    const wrong = await verify(server, phone, '000000');
    expect(wrong.status).toBe(401);
    expect(await wrong.json()).toMatchObject({ reason: 'wrong_code' });
    expect((await verify(server, phone)).status).toBe(200);
  });

  test('a code works once, even when raced', async () => {
    const phone = await phoneWithCode();
    expect(await tally(4, () => verify(server, phone))).toEqual({
      200: 1,
      401: 3,
    });
  });

  test('a code lasts five minutes', async () => {
    const [early, late] = [await phoneWithCode(), await phoneWithCode()];
    server.clock.advance(299);
    expect((await verify(server, early)).status).toBe(200);
    server.clock.advance(1);
    expect((await verify(server, late)).status).toBe(401);
  });

  test('five failures lock the phone, whatever RATE_LIMIT_FACTOR is and despite a resend', async () => {
    const phone = await phoneWithCode();
    expect(await tally(12, () => verify(server, phone, '000000'))).toEqual({
      401: 5,
      429: 7,
    });

    server.clock.advance(840);
    await request(server, phone);
    const locked = await verify(server, phone);
    expect(locked.headers.get('Retry-After')).toBe('60');
    expect(await locked.json()).toMatchObject({
      reason: 'too_many_attempts',
      retryAfterS: 60,
    });

    server.clock.advance(60);
    expect((await verify(server, phone)).status).toBe(200);
  });

  test('a failed send is told as such', async () => {
    send.mockRejectedValueOnce(new Error('The gateway is down'));
    const response = await request(server, newPhone());
    expect(await response.json()).toMatchObject({ reason: 'sms_unavailable' });
  });
});

describe('limits on sending', () => {
  const env = { RATE_LIMIT_FACTOR: '0.25' };
  const direct = useTestServer({ services, env });
  const proxied = useTestServer({
    services,
    env: { ...env, TRUSTED_PROXIES: '1' },
  });

  test('one phone is limited from every address', async () => {
    const phone = newPhone();
    expect(
      await tally(4, n => request(proxied, phone, `192.0.2.${n}`)),
    ).toEqual({ 200: 2, 429: 2 });
  });

  test('forwarded addresses are ignored by default', async () => {
    expect(
      await tally(27, n => request(direct, newPhone(), `192.0.2.${n}`)),
    ).toEqual({ 200: 25, 429: 2 });
  });

  test('the addresses of one IPv6 network count as one', async () => {
    expect(
      await tally(27, n => request(proxied, newPhone(), `2001:db8:0:1::${n}`)),
    ).toEqual({ 200: 25, 429: 2 });
    expect((await request(proxied, newPhone(), '2001:db8:0:2::1')).status).toBe(
      200,
    );
  });

  test("behind a proxy, only the proxy's own entry counts", async () => {
    expect(
      await tally(27, n =>
        request(proxied, newPhone(), `192.0.2.${n}, 198.51.100.1`),
      ),
    ).toEqual({ 200: 25, 429: 2 });
    expect((await request(proxied, newPhone(), '198.51.100.2')).status).toBe(
      200,
    );
  });
});
