import { noop } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAppSelector } from '../../../store/hooks';
import { addRecentPlaces } from '../repositories/address-book.repository';
import { settledStopOf } from '../rules/draft';
import { selectDraft } from '../store/draft.slice';

/** Puts the stops that the customer chose among the recent places. */
export function useRememberStops(enabled: boolean): void {
  const { pickup, dropoff } = useAppSelector(selectDraft);

  useEffect(() => {
    if (!enabled) return;
    const chosen = [pickup, dropoff]
      .filter(stop => !stop.followsDevice)
      .flatMap(stop => settledStopOf(stop) ?? []);
    // A missed recent place is not worth interrupting a booking for.
    addRecentPlaces(chosen).catch(noop);
  }, [enabled, pickup, dropoff]);
}
