import { setTimeout } from 'node:timers/promises';
import { throttle } from 'es-toolkit';
import type { Log } from './log';

/** Periodic work. Every instance runs it, so it must be safe beside itself. */
export interface Job {
  name: string;
  /** The pause between the end of one run and the start of the next. */
  everyS: number;
  run(): Promise<unknown>;
}

const reportEveryMs = 30_000;

async function repeat(job: Job, log: Log, signal: AbortSignal): Promise<void> {
  // An outage would otherwise fill the log with one error.
  const report = throttle(
    (err: unknown) => log.error({ err, job: job.name }, 'A job failed'),
    reportEveryMs,
    { edges: ['leading'], signal },
  );
  while (!signal.aborted) {
    await job.run().catch(report);
    await setTimeout(job.everyS * 1000, null, { signal }).catch(() => {});
  }
}

/** Runs the job now and then periodically. Stopping waits for a run in hand. */
export function startJob(job: Job, log: Log): () => Promise<void> {
  const stopping = new AbortController();
  const loop = repeat(job, log, stopping.signal);
  return () => {
    stopping.abort();
    return loop;
  };
}

/** Work that no caller waits for, but that shutdown does. */
export interface Background {
  /** A failure is logged. */
  track(work: Promise<unknown>): void;
  settled(): Promise<void>;
}

export function createBackground(log: Log): Background {
  const running = new Set<Promise<unknown>>();
  return {
    track(work) {
      const tracked = work
        .catch(err => log.error({ err }, 'Background work failed'))
        .finally(() => running.delete(tracked));
      running.add(tracked);
    },
    async settled() {
      while (running.size > 0) await Promise.all(running);
    },
  };
}
