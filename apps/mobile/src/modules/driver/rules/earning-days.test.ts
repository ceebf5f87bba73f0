import type { Earning } from '@cargo-ride/contract';
import { earningDays } from './earning-days';

const earnings = [
  ['2027-01-10T00:05', 1200],
  ['2027-01-09T23:55', 800],
  ['2027-01-09T08:00', 1950],
].map(
  ([local, amount]) =>
    ({
      endedAt: new Date(local).toISOString(),
      amount,
      currency: 'EUR',
    }) as Earning,
);
const totals = (hasMore: boolean) =>
  earningDays(earnings, hasMore).map(({ total }) => total);

it("adds up each of the phone's own days", () => {
  expect(totals(false)).toEqual([1200, 2750]);
});

it('shows no total for a day that may go on in the next page', () => {
  expect(totals(true)).toEqual([1200]);
});
