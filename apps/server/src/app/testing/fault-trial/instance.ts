// One server process. Its clock and its processor live in the parent, and so survive a kill.
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { sampleRegions } from '@cargo-ride/geo/testing';
import { openCore } from '../../../core/core';
import { PaymentDeclined } from '../../../core/payment-processor';
import { readSettings } from '../../../core/settings';
import { createDemoServices } from '../../../demo/demo-services';
import { createStandInProcessor } from '../../../demo/stand-in-processor';
import type { Operation } from '../../../modules/payments/testing/ledger-processor';
import { createModules } from '../../modules';
import { startServer } from '../../start-server';

/** The trial's clock runs fast, and frequent sweeps race with more requests. */
const sweepHaste = 5;

let nowMs = Number(process.argv[2]);
const replies = new EventEmitter().setMaxListeners(0);
process.on('message', (message: number | { id: string }) => {
  if (typeof message === 'number') nowMs = message;
  else replies.emit(message.id, message);
});
process.on('disconnect', () => process.exit());

const inParent = (operation: Operation) => async (call: object) => {
  const id = randomUUID();
  process.send!({ id, operation, call });
  const [{ answer, error, declined }] = await once(replies, id);
  if (error) throw declined ? new PaymentDeclined(error) : new Error(error);
  return answer;
};

const core = await openCore({
  settings: readSettings(),
  clock: { now: () => new Date(nowMs) },
});
const modules = createModules(core, {
  ...(await createDemoServices(await sampleRegions())),
  processor: {
    ...createStandInProcessor(),
    authorize: inParent('authorize'),
    capture: inParent('capture'),
    release: inParent('release'),
  },
});
for (const job of modules.flatMap(({ jobs }) => jobs ?? []))
  job.everyS /= sweepHaste;
const { url } = await startServer(core, modules);
process.send!({ url });
