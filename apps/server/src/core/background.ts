import type { Log } from './log';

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
