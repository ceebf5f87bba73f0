// One server process. Its processor lives in the parent, whose books survive a kill.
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
import { fastClock } from './fast-clock';

const replies = new EventEmitter();
process.on('message', (reply: { id: string }) => replies.emit(reply.id, reply));
process.on('disconnect', () => process.exit());

const inParent = (operation: Operation) => async (call: object) => {
  const id = randomUUID();
  process.send!({ id, operation, call });
  const [{ answer, error, declined }] = await once(replies, id);
  if (error) throw declined ? new PaymentDeclined(error) : new Error(error);
  return answer;
};

const core = await openCore({ settings: readSettings(), clock: fastClock(Number(process.argv[2])) });
const modules = createModules(core, {
  ...(await createDemoServices(await sampleRegions())),
  processor: {
    ...createStandInProcessor(),
    authorize: inParent('authorize'),
    capture: inParent('capture'),
    release: inParent('release'),
  },
});
const { url } = await startServer(core, modules);
process.send!({ url });
