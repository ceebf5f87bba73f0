import { addSeconds, systemClock, type Clock } from '../core/clock';

/** Follows `base`, ahead of it by all that it was advanced. */
export function movableClock(base: Clock = systemClock) {
  let aheadS = 0;
  return {
    now: () => addSeconds(base.now(), aheadS),
    advance(seconds: number) {
      aheadS += seconds;
    },
  };
}
