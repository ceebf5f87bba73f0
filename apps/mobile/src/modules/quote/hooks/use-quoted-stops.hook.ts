import type { PlacedStop, StopRole } from '@cargo-ride/contract';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { selectDraft, settledStopOf } from '../../address';

export type QuotedStops = Record<StopRole, PlacedStop>;

/** Both stops. Coming back with one half edited closes the screen, as its quote is gone. */
export function useQuotedStops(): QuotedStops | undefined {
  const navigation = useNavigation();
  const draft = useSelector(selectDraft);
  const pickup = settledStopOf(draft.pickup);
  const dropoff = settledStopOf(draft.dropoff);
  const isStranded = useIsFocused() && !(pickup && dropoff);

  useEffect(() => {
    if (isStranded && navigation.isFocused()) navigation.goBack();
  }, [isStranded, navigation]);

  return pickup && dropoff && { pickup, dropoff };
}
