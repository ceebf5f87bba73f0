// One server process. Its clock and its PayPal live in the parent, and so survive a kill.
import { loadRegions } from '@cargo-ride/geo/region';
import { openCore } from '../../../core/core';
import { readSettings } from '../../../core/settings';
import { createDemoServices } from '../../../demo/demo-services';
import { createPayPal } from '../../../modules/payments/paypal/paypal';
import { createModules } from '../../modules';
import { startServer } from '../../start-server';

/** The trial's clock runs fast, and frequent sweeps race with more requests. */
const sweepHaste = 5;
const payPalTimeoutS = 2;

let nowMs = Number(process.argv[2]);
process.on('message', (ms: number) => (nowMs = ms));
process.on('disconnect', () => process.exit());

const core = await openCore({
  settings: readSettings(),
  clock: { now: () => new Date(nowMs) },
});
const modules = createModules(core, {
  ...(await createDemoServices(await loadRegions(process.argv[3]!))),
  processor: createPayPal(core.settings, payPalTimeoutS),
});
for (const job of modules.flatMap(({ jobs }) => jobs ?? []))
  job.everyS /= sweepHaste;
const { url } = await startServer(core, modules);
process.send!(url);
