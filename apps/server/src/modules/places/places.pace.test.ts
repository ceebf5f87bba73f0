import { range } from 'es-toolkit';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createPacer } from './places.pace';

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
  const paced = createPacer({ rateLimitFactor: 1 });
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
  const paced = createPacer({ rateLimitFactor: 1 });
  for (const key of range(1000)) {
    const answer = paced('typist', taking(key % 10 === 0 ? 8 : 2));
    expect(vi.getTimerCount()).toBe(0);
    await answer;
    vi.advanceTimersByTime(66);
  }
});

test('calls made one at a time are never refused, however costly', async () => {
  const paced = createPacer({ rateLimitFactor: 1 });
  let answered = 0;
  const calls = (async () => {
    for (; answered < 20; answered++) await paced('script', taking(300));
  })();
  await vi.runAllTimersAsync();
  await calls;
  expect(answered).toBe(20);
});
