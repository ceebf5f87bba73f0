import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { PaymentDeclined } from '../../../core/payment-processor';
import {
  ledgerProcessor,
  type Operation,
} from '../../../modules/payments/testing/ledger-processor';
import type { Chance } from './chance';
import type { TrialClock } from './trial-clock';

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

/** `silent`: the call takes effect, and the server times out waiting. */
const processorOdds = {
  sound: 89,
  unsent: 3,
  unanswered: 3,
  silent: 2,
  declined: 3,
};

/** Two server processes on one database, with one unreliable processor. */
export function startCluster(
  databaseUrl: string,
  clock: TrialClock,
  chance: Chance,
) {
  const ledger = ledgerProcessor();
  const ending = new AbortController();

  async function serveProcessor(
    instance: Instance,
    { id, operation, call }: ProcessorCall,
  ) {
    const luck = chance.pick(processorOdds);
    const isHarmless =
      luck === 'sound' ||
      luck === 'silent' ||
      (luck === 'declined' && operation === 'release');
    ledger.faults = isHarmless ? {} : { [operation]: luck };
    const reply = await ledger.processor[operation](call).then(
      answer => ({ answer }),
      error => ({
        error: error.message,
        declined: error instanceof PaymentDeclined,
      }),
    );
    if (instance.diesDuring === operation) instance.child.kill('SIGKILL');
    else if (luck !== 'silent') instance.child.send({ id, ...reply }, () => {});
  }

  function launch(): Instance {
    const child = fork(
      new URL('instance.ts', import.meta.url),
      [String(clock.nowMs())],
      {
        execArgv: ['--import', 'tsx'],
        env: {
          ...process.env,
          PORT: '0',
          DATABASE_URL: databaseUrl,
          RATE_LIMIT_FACTOR: '1000',
          LOG_LEVEL: 'error',
        },
      },
    );
    const instance: Instance = {
      child,
      ready: once(child, 'serving'),
      exited: once(child, 'exit'),
    };
    child.on('exit', () => {
      delete instance.url;
      if (!child.killed)
        ending.abort(new Error('An instance crashed by itself'));
    });
    child.on('message', (message: ProcessorCall | { url: string }) => {
      if ('operation' in message) return serveProcessor(instance, message);
      instance.url = message.url;
      return child.emit('serving');
    });
    return instance;
  }

  const instances = [launch(), launch()];
  clock.onTick(nowMs =>
    instances.forEach(({ child }) => child.send(nowMs, () => {})),
  );

  return {
    ledger,
    /** Of the instances that serve now. */
    urls() {
      ending.signal.throwIfAborted();
      return instances.flatMap(({ url }) => url ?? []);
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
