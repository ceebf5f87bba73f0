import { mapValues } from 'es-toolkit';
import { expect, test } from 'vitest';
import { hasPostgres } from '../testing/test-database';
import { runTrial } from './testing/fault-trial/run-trial';

test.runIf(hasPostgres)(
  'races, repeats, a failing PayPal and killed instances lose no order and no money',
  { timeout: 10 * 60_000 },
  async () => {
    const { orders, holds, faults } = await runTrial({
      orders: 60,
      kills: 3,
      crowd: 10,
      seed: 1,
    });

    expect(faults).toEqual(mapValues(faults, () => []));
    expect(orders).toHaveLength(60);
    expect(holds.map(({ hold }) => hold?.status)).toEqual(
      expect.arrayContaining(['CAPTURED', 'VOIDED']),
    );
  },
);
