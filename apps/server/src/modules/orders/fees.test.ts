import { waitingCharge } from '@cargo-ride/contract';
import { expect, test } from 'vitest';
import { standardTariff as tariff } from '../cities/standard-terms';
import { cancellationFee } from './fees';

const at = (seconds: number | null) =>
  seconds === null ? null : new Date(seconds * 1000);

test.each([
  { acceptedS: null, arrivedS: null, nowS: 1000, fee: 0 },
  { acceptedS: 0, arrivedS: null, nowS: 120, fee: 0 },
  { acceptedS: 0, arrivedS: null, nowS: 120.001, fee: 400 },
  { acceptedS: 0, arrivedS: 10, nowS: 11, fee: 800 },
  { acceptedS: 0, arrivedS: 500, nowS: 1000, fee: 800 },
])(
  'accepted at $acceptedS s, arrived at $arrivedS s: cancelling at $nowS s costs $fee',
  ({ acceptedS, arrivedS, nowS, fee }) => {
    const order = {
      tariff,
      acceptedAt: at(acceptedS),
      arrivedAt: at(arrivedS),
    };
    expect(cancellationFee(order, at(nowS)!)).toBe(fee);
  },
);

test.each([
  { waitFreeSec: 600, waitedS: 0, charge: 0 },
  { waitFreeSec: 600, waitedS: 659.999, charge: 0 },
  { waitFreeSec: 600, waitedS: 660, charge: 20 },
  { waitFreeSec: 600, waitedS: 959, charge: 100 },
  { waitFreeSec: 90, waitedS: 149, charge: 0 },
  { waitFreeSec: 90, waitedS: 150, charge: 20 },
])(
  'a wait of $waitedS s with $waitFreeSec s free costs $charge',
  ({ waitFreeSec, waitedS, charge }) => {
    expect(waitingCharge({ ...tariff, waitFreeSec }, waitedS)).toBe(charge);
  },
);
