import { fork, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { cachedRegionsDir } from '@cargo-ride/geo/testing';
import type { Operation } from '../../../modules/payments/paypal/testing/operations';
import { bundleOf } from '../../../testing/bundle';
import type { Stage } from './stage';

interface Instance {
  child: ChildProcess;
  /** Tells PayPal which instance calls. */
  clientId: string;
  ready: Promise<unknown>;
  exited: Promise<unknown>;
  /** Set while it serves. */
  url?: string;
  /** It dies once PayPal has acted on this call, and before it hears so. */
  diesDuring?: Operation;
}

const payPalOdds = {
  sound: 168,
  unsent: 4,
  unanswered: 6,
  silent: 2,
  down: 2,
  declined: 6,
  pending: 5,
  challenged: 7,
};
export const latestWebhookS = 90;
const decidesEveryMs = 60_000;

/** Two server processes on one database, with one unreliable PayPal. */
export function startCluster(
  databaseUrl: string,
  { clock, chance, payPal }: Stage,
) {
  const ending = new AbortController();

  function launch(): Instance {
    const clientId = randomUUID();
    const child = fork(
      bundleOf('app/testing/fault-trial/instance'),
      [String(clock.nowMs()), cachedRegionsDir('sample')],
      {
        execArgv: [],
        env: {
          ...process.env,
          ...payPal.settingsFor('http://127.0.0.1', clientId),
          PORT: '0',
          DATABASE_URL: databaseUrl,
          RATE_LIMIT_FACTOR: '1000',
          LOG_LEVEL: 'error',
        },
      },
    );
    const instance: Instance = {
      child,
      clientId,
      ready: once(child, 'message'),
      exited: once(child, 'exit'),
    };
    child.on('exit', () => {
      delete instance.url;
      if (!child.killed)
        ending.abort(new Error('An instance crashed by itself'));
    });
    child.on('message', (url: string) => (instance.url = url));
    return instance;
  }

  const instances = [launch(), launch()];
  const urls = () => instances.flatMap(({ url }) => url ?? []);

  payPal.faultOf = (operation, caller) => {
    const instance = instances.find(({ clientId }) => clientId === caller);
    if (instance?.diesDuring === operation) {
      instance.child.kill('SIGKILL');
      return 'silent';
    }
    const luck = chance.pick(payPalOdds);
    return luck === 'sound' ? undefined : luck;
  };

  /** Each comes never, once or twice, late and so out of order. */
  function sendWebhooks() {
    for (const event of payPal.outbox.splice(0)) {
      for (let copies = chance.oneOf([0, 1, 2])!; copies > 0; copies--) {
        void clock
          .sleep(chance.upTo(latestWebhookS))
          .then(() => payPal.deliver(chance.oneOf(urls())!, event))
          .catch(() => {});
      }
    }
  }

  let decidesAt = 0;
  clock.onTick(nowMs => {
    instances.forEach(({ child }) => child.send(nowMs, () => {}));
    sendWebhooks();
    if (nowMs < decidesAt) return;
    decidesAt = nowMs + decidesEveryMs;
    payPal.decide(chance.upTo(1) < 0.8);
  });

  return {
    /** Of the instances that serve now. */
    urls() {
      ending.signal.throwIfAborted();
      return urls();
    },

    /** Kills the instances in turn, mostly at the worst moment, and starts another. */
    async kill(turn: number) {
      const index = turn % instances.length;
      const victim = instances[index]!;
      await Promise.all(instances.map(({ ready }) => ready));
      const moment = chance.pick({
        any: 2,
        authorize: 1,
        capture: 1,
        release: 1,
      });
      if (moment !== 'any') victim.diesDuring = moment;
      await Promise.race([
        victim.exited,
        setTimeout(moment === 'any' ? chance.upTo(1000) : 2000),
      ]);
      victim.child.kill('SIGKILL');
      await victim.exited;
      if (!ending.signal.aborted) instances[index] = launch();
    },

    async stop() {
      ending.abort();
      for (const { child } of instances) child.kill('SIGKILL');
      await Promise.all(instances.map(({ exited }) => exited));
    },
  };
}
export type Cluster = ReturnType<typeof startCluster>;
