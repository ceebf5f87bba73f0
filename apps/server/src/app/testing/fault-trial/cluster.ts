import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { PaymentDeclined } from '../../../core/payment-processor';
import { ledgerProcessor, type Fault, type Operation } from '../../../modules/payments/testing/ledger-processor';
import type { Chance } from './chance';
import { fastClock } from './fast-clock';

interface ProcessorCall {
  id: string;
  operation: Operation;
  call: never;
}

interface Instance {
  child: ChildProcess;
  ready: Promise<unknown>;
  exited: Promise<unknown>;
  /** Set while it serves. */
  url?: string;
  /** It dies once the processor has acted on this call, and before it hears so. */
  diesDuring?: Operation;
}

const processorOdds = { sound: 89, unsent: 3, unanswered: 3, silent: 2, declined: 3 };

/** Two server processes on one database, with one unreliable processor. */
export async function startCluster(databaseUrl: string, chance: Chance) {
  const startMs = Date.now();
  const ledger = ledgerProcessor();

  async function serveProcessor(instance: Instance, { id, operation, call }: ProcessorCall) {
    const luck = chance.pick(processorOdds);
    const isHarmless = luck === 'sound' || luck === 'silent' || (luck === 'declined' && operation === 'release');
    ledger.faults = isHarmless ? {} : { [operation]: luck satisfies Fault };
    const reply = await ledger.processor[operation](call).then(
      answer => ({ answer }),
      error => ({ error: error.message, declined: error instanceof PaymentDeclined }),
    );
    if (instance.diesDuring === operation) instance.child.kill('SIGKILL');
    else if (luck !== 'silent') instance.child.send({ id, ...reply }, () => {});
  }

  function launch(): Instance {
    const child = fork(new URL('instance.ts', import.meta.url), [String(startMs)], {
      execArgv: ['--import', 'tsx'],
      env: { ...process.env, PORT: '0', DATABASE_URL: databaseUrl, RATE_LIMIT_FACTOR: '1000', LOG_LEVEL: 'error' },
    });
    const instance: Instance = { child, ready: once(child, 'serving'), exited: once(child, 'exit') };
    child.on('exit', () => delete instance.url);
    child.on('message', (message: ProcessorCall | { url: string }) => {
      if ('operation' in message) return serveProcessor(instance, message);
      instance.url = message.url;
      child.emit('serving');
    });
    return instance;
  }

  const instances = [launch(), launch()];
  await Promise.all(instances.map(({ ready }) => ready));

  return {
    ledger,
    clock: fastClock(startMs),
    urls: () => instances.flatMap(({ url }) => url ?? []),

    /** Kills the instances in turn, mostly at the worst moment, and starts another. */
    async kill(turn: number) {
      const index = turn % instances.length;
      const victim = instances[index]!;
      await victim.ready;
      const moment = chance.pick({ any: 2, authorize: 1, capture: 1, release: 1 });
      if (moment !== 'any') {
        victim.diesDuring = moment;
        await Promise.race([victim.exited, setTimeout(2000)]);
      }
      victim.child.kill('SIGKILL');
      await victim.exited;
      if (victim.child.signalCode !== 'SIGKILL') throw new Error('An instance crashed by itself');
      instances[index] = launch();
    },

    async stop() {
      for (const { child } of instances) child.kill('SIGKILL');
      await Promise.all(instances.map(({ exited }) => exited));
    },
  };
}
export type Cluster = Awaited<ReturnType<typeof startCluster>>;
