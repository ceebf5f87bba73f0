import { range } from 'es-toolkit';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createPacer, messageAllowance, searchAllowance } from './places.pace';

const settings = { rateLimitFactor: 1 };
let workedMs = 0;

beforeEach(() => {
  vi.useFakeTimers();
  const fakeNow = performance.now.bind(performance);
  vi.spyOn(performance, 'now').mockImplementation(() => fakeNow() + workedMs);
});
afterEach(() => {
  vi.restoreAllMocks();
  vi.useRealTimers();
});

/** Work that takes so long on the stand-in clock. */
const taking = (ms: number) => () => (workedMs += ms);

test('twenty loops of costly calls get a small share of the time, and hold up nobody else', async () => {
  const paced = createPacer(searchAllowance, settings);
  const [start, workedBefore] = [performance.now(), workedMs];
  const reasons = new Set();
  const loops = range(20).map(async () => {
    while (performance.now() < start + 20_000)
      await paced('looper', taking(10)).catch(({ reason }) =>
        reasons.add(reason),
      );
  });
  await vi.advanceTimersByTimeAsync(10_000);
  await expect(paced('other', () => 'at once')).resolves.toBe('at once');
  await vi.runAllTimersAsync();
  await Promise.all(loops);

  expect(workedMs - workedBefore).toBeLessThan(1000);
  expect(reasons).toEqual(new Set(['rate_limited']));
});

test('a fast typist never waits', async () => {
  const paced = createPacer(searchAllowance, settings);
  for (const key of range(1000)) {
    const answer = paced('typist', taking(key % 10 === 0 ? 8 : 2));
    expect(vi.getTimerCount()).toBe(0);
    await answer;
    vi.advanceTimersByTime(66);
  }
});

test.each([10, 30, 70])(
  'twenty loops of %i ms messages take under a hundredth of the time',
  async messageMs => {
    const paced = createPacer(messageAllowance, settings);
    const [start, workedBefore] = [performance.now(), workedMs];
    const loops = range(20).map(async () => {
      while (performance.now() < start + 300_000)
        await paced('looper', taking(messageMs)).catch(() => {});
    });
    await vi.runAllTimersAsync();
    await Promise.all(loops);

    expect(workedMs - workedBefore).toBeLessThan(3000);
  },
);

test('a short message read at every keystroke never waits', async () => {
  const paced = createPacer(messageAllowance, settings);
  for (let key = 0; key < 1000; key++) {
    const answer = paced('editor', taking(3));
    expect(vi.getTimerCount()).toBe(0);
    await answer;
    vi.advanceTimersByTime(66);
  }
});

test('three long messages in a row, twice a minute, never wait', async () => {
  const paced = createPacer(messageAllowance, settings);
  for (const paste of range(30)) {
    const answer = paced('paster', taking(100));
    expect(vi.getTimerCount()).toBe(0);
    await answer;
    vi.advanceTimersByTime(paste % 3 === 2 ? 30_000 : 0);
  }
});

test.each([searchAllowance, messageAllowance])(
  'calls made one at a time are never refused, however costly (%#)',
  async allowance => {
    const paced = createPacer(allowance, settings);
    let answered = 0;
    const calls = (async () => {
      for (; answered < 20; answered++) await paced('script', taking(300));
    })();
    await vi.runAllTimersAsync();
    await calls;
    expect(answered).toBe(20);
  },
);
