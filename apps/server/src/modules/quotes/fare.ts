import type { QuoteOption, Route, Tariff } from '@cargo-ride/contract';

type Fare = Pick<QuoteOption, 'amount' | 'breakdown' | 'holdAmount'>;

// In these parts of a cent, both a metre and a second cost a whole number.
const parts = 60_000n;
const thousandths = 1000n;
const holdPercent = 120n;

const halfUp = (numerator: bigint, denominator: bigint): number =>
  Number((2n * numerator + denominator) / (2n * denominator));

const roundedUp = (numerator: bigint, denominator: bigint): number =>
  Number((numerator + denominator - 1n) / denominator);

/**
 * (baseFare + perKm × km + perMin × min) × multiplier, exactly, rounded once.
 * The multiplier has at most three decimals.
 */
export function fareOf(
  { baseFare, perKm, perMin }: Pick<Tariff, 'baseFare' | 'perKm' | 'perMin'>,
  { distanceM, durationS }: Pick<Route, 'distanceM' | 'durationS'>,
  multiplier: number,
): Fare {
  const withDistance =
    BigInt(baseFare) * parts +
    (BigInt(perKm) * BigInt(distanceM) * parts) / 1000n;
  const withTime =
    withDistance + (BigInt(perMin) * BigInt(durationS) * parts) / 60n;
  const factor = BigInt(Math.round(multiplier * Number(thousandths)));
  const amount = halfUp(withTime * factor, parts * thousandths);

  // Each line is the step between rounded running totals, so the lines add up.
  const afterDistance = halfUp(withDistance, parts);
  const afterTime = halfUp(withTime, parts);
  return {
    amount,
    breakdown: [
      { kind: 'base', amount: baseFare },
      { kind: 'distance', amount: afterDistance - baseFare },
      { kind: 'time', amount: afterTime - afterDistance },
      { kind: 'vehicle', amount: amount - afterTime },
    ],
    holdAmount: roundedUp(BigInt(amount) * holdPercent, 100n),
  };
}
