import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { fareOf } from './fare';

const tariff = { baseFare: 300, perKm: 120, perMin: 20 };

test('acceptance check 3: 10 km and 20 min at × 1.5 quote 2,850', () => {
  expect(fareOf(tariff, { distanceM: 10_000, durationS: 1200 }, 1.5)).toEqual({
    amount: 2850,
    breakdown: [
      { kind: 'base', amount: 300 },
      { kind: 'distance', amount: 1200 },
      { kind: 'time', amount: 400 },
      { kind: 'vehicle', amount: 950 },
    ],
    holdAmount: 3420,
  });
});

test('an exact half rounds up, where floats would round it down', () => {
  expect(fareOf(tariff, { distanceM: 2250, durationS: 240 }, 1.15).amount).toBe(
    748,
  );
});

describe('any fare', () => {
  // Round figures make exact halves, which arbitrary ones almost never do.
  const upTo = (max: number, step: number) =>
    fc.oneof(
      fc.nat(max),
      fc.nat(20).map(steps => steps * step),
    );
  const cases = fc.record({
    baseFare: upTo(100_000, 50),
    perKm: upTo(10_000, 10),
    perMin: upTo(10_000, 5),
    distanceM: upTo(5_000_000, 250),
    durationS: upTo(200_000, 30),
    thousandths: upTo(9900, 50).map(extra => 100 + extra),
    furtherM: fc.nat(100),
  });
  const priced = given => fareOf(given, given, given.thousandths / 1000);
  const holds = check => () =>
    fc.assert(
      fc.property(cases, given => void check(priced(given), given)),
      { seed: 1, numRuns: 2000 },
    );

  test(
    'is the exact fraction, rounded half up',
    holds(({ amount }, given) => {
      const fraction = (top: number, bottom = 1) => [
        BigInt(top),
        BigInt(bottom),
      ];
      const plus = ([a, b], [c, d]) => [a * d + c * b, b * d];
      const times = ([a, b], [c, d]) => [a * c, b * d];
      const terms = [
        fraction(given.baseFare),
        times(fraction(given.perKm), fraction(given.distanceM, 1000)),
        times(fraction(given.perMin), fraction(given.durationS, 60)),
      ];
      const [top, bottom] = times(
        terms.reduce(plus),
        fraction(given.thousandths, 1000),
      );
      const twiceTheError = 2n * (BigInt(amount) * bottom - top);

      expect(twiceTheError).toBeGreaterThan(-bottom);
      expect(twiceTheError).toBeLessThanOrEqual(bottom);
    }),
  );

  test(
    'is the sum of its lines, each within a cent of its formula',
    holds(({ amount, breakdown }, given) => {
      const [, distance, time] = breakdown;

      expect(sumBy(breakdown, line => line.amount)).toBe(amount);
      expect(
        Math.abs(distance.amount - (given.perKm * given.distanceM) / 1000),
      ).toBeLessThan(1);
      expect(
        Math.abs(time.amount - (given.perMin * given.durationS) / 60),
      ).toBeLessThan(1);
    }),
  );

  test(
    'never falls as the distance grows',
    holds(({ amount }, given) => {
      const further = priced({
        ...given,
        distanceM: given.distanceM + given.furtherM,
      });

      expect(further.amount).toBeGreaterThanOrEqual(amount);
    }),
  );

  test(
    'is held at 120%, rounded up',
    holds(({ amount, holdAmount }) => {
      expect(holdAmount * 5).toBeGreaterThanOrEqual(amount * 6);
      expect((holdAmount - 1) * 5).toBeLessThan(amount * 6);
    }),
  );
});
