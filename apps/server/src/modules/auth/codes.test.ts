import { randomUUID } from 'node:crypto';
import { endpoints } from '@cargo-ride/contract';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { signInCodes } from '../../core/db/schema';
import type { ApiClient } from '../../testing/api-client';
import { newPhone, useTestServer } from '../../testing/test-server';
import { setReviewCode } from './stored-codes';

const rightCode = '271828';
const request = (api: ApiClient, phone: string, from = '') =>
  api.send(
    endpoints.requestCode,
    { body: { phone } },
    { headers: { 'X-Forwarded-For': from } },
  );
const verify = (api: ApiClient, phone: string, code = rightCode, from = '') =>
  api.send(
    endpoints.verifyCode,
    { body: { phone, code } },
    { headers: { 'X-Forwarded-For': from } },
  );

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
const newCode = vi.fn(() => rightCode);
const services = { codeSender: { newCode, send } };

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

  test('a right code whose reply was lost works again, with its retry key alone', async () => {
    const phone = await phoneWithCode();
    const verifyWith = (retryKey?: string) =>
      server.send(endpoints.verifyCode, {
        body: { phone, code: rightCode, retryKey },
      });
    const retryKey = randomUUID();
    expect((await verifyWith(retryKey)).status).toBe(200);
    expect((await verifyWith(retryKey)).status).toBe(200);
    expect((await verifyWith(randomUUID())).status).toBe(401);
    expect((await verifyWith()).status).toBe(401);
  });

  test('a failed resend leaves the code that did arrive working', async () => {
    const phone = await phoneWithCode();
    newCode.mockReturnValueOnce('999999');
    send.mockRejectedValueOnce(new Error('The gateway is down'));
    expect((await request(server, phone)).status).toBe(503);
    expect((await verify(server, phone)).status).toBe(200);
  });

  test('no code is sent that would expire before the lock ends', async () => {
    const phone = await phoneWithCode();
    await tally(5, () => verify(server, phone, '000000'));
    send.mockClear();
    server.clock.advance(60);
    expect(await (await request(server, phone)).json()).toMatchObject({
      reason: 'too_many_attempts',
      retryAfterS: 840,
    });
    expect(send).not.toHaveBeenCalled();
  });

  test.each([
    ['+2348021234567', 'phone_country_not_served'],
    ['+870773111632', 'phone_country_not_served'],
    ['+447400123456', 'phone_country_not_served'],
    ['+358600123456', 'phone_not_mobile'],
    ['09 310 1691', 'phone_not_mobile'],
    ['+370 5 211 2000', 'phone_not_mobile'],
    ['+372 5123 4567', undefined],
    ['+45 32 12 34 56', undefined],
    ['+358 457 3451234', undefined],
  ])('a code to %s meets %s', async (phone, reason) => {
    send.mockClear();
    expect((await (await request(server, phone)).json()).reason).toBe(reason);
    expect(send).toHaveBeenCalledTimes(reason ? 0 : 1);
  });

  test("a reviewer's code needs no text, keeps the limit on wrong codes, and ends", async () => {
    const [phone, code] = [newPhone(), '314159'];
    await setReviewCode(server.core, { phone, code, days: 2 });
    send.mockClear();
    expect((await request(server, phone)).status).toBe(200);
    expect(send).not.toHaveBeenCalled();
    expect((await verify(server, phone, code)).status).toBe(200);
    expect((await verify(server, phone, code)).status).toBe(200);
    expect((await verify(server, newPhone(), code)).status).toBe(401);
    expect(await tally(7, () => verify(server, phone, '000000'))).toEqual({
      401: 5,
      429: 2,
    });

    server.clock.advance(2 * 24 * 3600);
    expect((await verify(server, phone, code)).status).toBe(401);
  });
});

describe("a stranger's tries", () => {
  const server = useTestServer({ services, env: { TRUSTED_PROXIES: '1' } });
  const owner = '192.0.2.1';
  const stranger = (n = 0) => `198.51.100.${n}`;

  async function askAndGuess(phone: string, from: string) {
    await request(server, phone, from);
    return tally(6, () => verify(server, phone, '000000', from));
  }

  test("leave the owner's code working, and soon reach no code at all", async () => {
    const phone = newPhone();
    await request(server, phone, owner);
    await verify(server, phone, '000000', stranger());
    expect((await verify(server, phone, rightCode, stranger())).status).toBe(
      401,
    );
    expect(
      await tally(9, n => verify(server, phone, '000000', stranger(n))),
    ).toEqual({ 401: 3, 429: 6 });
    expect((await verify(server, phone, rightCode, owner)).status).toBe(200);
  });

  test('at a code that the stranger asked for lock out the stranger alone', async () => {
    const phone = newPhone();
    await request(server, phone, owner);
    expect(await askAndGuess(phone, stranger())).toEqual({ 401: 5, 429: 1 });
    expect((await verify(server, phone, rightCode, owner)).status).toBe(200);
  });

  test('gain nothing from new device keys', async () => {
    const phone = newPhone();
    const guess = async () => {
      const body = { phone, code: '000000', deviceKey: randomUUID() };
      await server.send(endpoints.requestCode, { body });
      return server.send(endpoints.verifyCode, { body });
    };
    expect(await tally(7, guess)).toEqual({ 401: 5, 429: 2 });
  });

  test('from many addresses number ten in half an hour, and spare a device that has signed in', async () => {
    const phone = newPhone();
    const body = { phone, code: rightCode, deviceKey: randomUUID() };
    const signIn = async () => {
      await server.call(endpoints.requestCode, { body });
      return (await server.send(endpoints.verifyCode, { body })).status;
    };
    await signIn();

    let guesses = 0;
    for (let n = 0; n < 6; n++) {
      await request(server, phone, stranger(n));
    }
    for (let n = 0; n < 6; n++) {
      guesses += (await askAndGuess(phone, stranger(n)))[401] ?? 0;
    }
    expect(guesses).toBe(10);
    expect(await signIn()).toBe(200);
  });

  test('do not stop a program whose address changes before it answers', async () => {
    const phone = newPhone();
    await request(server, phone, owner);
    expect((await verify(server, phone, rightCode, '192.0.2.2')).status).toBe(
      200,
    );
    expect((await verify(server, phone, rightCode, owner)).status).toBe(401);
  });
});

describe("the service's allowances", () => {
  const server = useTestServer({
    services,
    env: {
      RATE_LIMIT_FACTOR: '0.03',
      TRUSTED_PROXIES: '1',
      SMS_COUNTRIES: 'fi; ee',
      LOG_LEVEL: 'silent',
    },
  });
  beforeEach(() => server.clock.advance(3600));

  test('a failed send costs nothing', async () => {
    const phone = newPhone();
    const failToSend = async () => {
      send.mockRejectedValueOnce(new Error('The gateway is down'));
      return (await (await request(server, phone)).json()).reason;
    };
    for (let n = 0; n < 4; n++)
      expect(await failToSend()).toBe('sms_unavailable');
    expect((await request(server, phone)).status).toBe(200);
  });

  test('numbers abroad share a small one, in the countries that are listed', async () => {
    expect(
      await tally(3, n => request(server, `+3725123456${n}`, `192.0.2.${n}`)),
    ).toEqual({ 200: 1, 429: 2 });
    expect((await request(server, '+37061234567')).status).toBe(409);
  });

  test('new numbers share a ceiling, which spares those that have signed in', async () => {
    const { phone } = await server.signIn();
    expect(
      await tally(32, n => request(server, newPhone(), `192.0.2.${n}`)),
    ).toEqual({ 200: 30, 429: 2 });
    expect(await (await request(server, newPhone())).json()).toMatchObject({
      reason: 'sms_allowance_spent',
    });
    expect((await request(server, phone)).status).toBe(200);
  });
});

describe('limits on sending', () => {
  const env = { RATE_LIMIT_FACTOR: '0.25' };
  const direct = useTestServer({
    services,
    env: { ...env, TRUSTED_PROXIES: '0' },
  });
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

  test('forwarded addresses are ignored where no proxy is trusted', async () => {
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
