import type { Clock } from '../../../core/clock';

export const speedUp = 10;

/** Processes that share `startMs` agree on the time. */
export const fastClock = (startMs: number): Clock => ({
  now: () => new Date(startMs + (Date.now() - startMs) * speedUp),
});
