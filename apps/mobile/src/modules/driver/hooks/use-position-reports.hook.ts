import { useEffect } from 'react';
import { useIsLive } from '../../../shared/hooks/use-is-live.hook';
import { useAppSelector, useAppStore } from '../../../store/hooks';
import { reportFix } from '../repositories/driver.repository';
import { positionSlice, type TimedFix } from '../store/position.slice';

const { selectors } = positionSlice;

/** Sends the latest fix at a steady beat, and none twice, so that a stalled receiver does not look alive. */
export function usePositionReports(active: boolean, intervalS: number): void {
  const store = useAppStore();
  const hasFix = useAppSelector(selectors.hasFix);
  const isLive = useIsLive();

  useEffect(() => {
    if (!active || !hasFix || !isLive) return;
    let reported: TimedFix | null = null;
    function report(): void {
      const fix = selectors.fix(store.getState());
      if (fix && fix !== reported) void reportFix(fix);
      reported = fix;
    }
    report();
    const timer = setInterval(report, intervalS * 1000);
    return () => clearInterval(timer);
  }, [active, hasFix, isLive, intervalS, store]);
}
