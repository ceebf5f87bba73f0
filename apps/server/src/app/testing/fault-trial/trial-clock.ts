import { EventEmitter, once } from 'node:events';

export const tickS = 0.5;

/** Moves only when told to, so a slow machine misses no deadline that a fast one meets. */
export function trialClock() {
  const ticks = new EventEmitter().setMaxListeners(0);
  let nowMs = Date.now();

  async function until(ms: number) {
    while (nowMs < ms) await once(ticks, 'tick');
  }

  return {
    nowMs: () => nowMs,
    tick: () => ticks.emit('tick', (nowMs += tickS * 1000)),
    onTick: (listener: (nowMs: number) => void) => ticks.on('tick', listener),
    until,
    sleep: (seconds: number) => until(nowMs + seconds * 1000),

    /** Asks every 5 s, and gives up after half an hour, leaving the audit to name what is stuck. */
    async poll(isDone: () => Promise<unknown>) {
      const deadline = nowMs + 1_800_000;
      while (nowMs < deadline && !(await isDone())) await until(nowMs + 5000);
    },
  };
}
export type TrialClock = ReturnType<typeof trialClock>;
