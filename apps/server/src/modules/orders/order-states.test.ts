import { orderStatusSchema } from '@cargo-ride/contract';
import { expect, test } from 'vitest';
import { allows, type OrderEvent } from './order-states';

test.each<[OrderEvent, string]>([
  ['start_matching', 'requested'],
  ['accept', 'matching'],
  ['time_out', 'matching'],
  ['arrive', 'accepted'],
  ['pick_up', 'arrived'],
  ['deliver', 'picked_up'],
  ['driver_cancel', 'accepted arrived'],
  ['customer_cancel', 'requested matching accepted arrived'],
  ['system_cancel', 'requested matching accepted arrived picked_up'],
])('%s is allowed only from: %s', (event, statuses) => {
  const allowed = orderStatusSchema.options.filter(status =>
    allows(status, event),
  );
  expect(allowed.join(' ')).toBe(statuses);
});
