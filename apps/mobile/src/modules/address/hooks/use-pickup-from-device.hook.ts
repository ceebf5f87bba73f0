import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { deviceQuery } from '../repositories/device.repository';
import { deviceLocated, selectDraft } from '../store/draft.slice';

/** Once the customer has moved on from this screen, a fix only fills an empty pickup. */
export function usePickupFromDevice(): void {
  const dispatch = useDispatch();
  const { pickup } = useSelector(selectDraft);
  const isFocused = useIsFocused();
  const { data, isFetching } = useQuery({
    ...deviceQuery,
    // Coming back renews an old fix, but does not ask again for a refused one.
    enabled: ({ state }) => isFocused || !state.data?.place,
  });
  // A fix that is being renewed may be yesterday's, so it is no pickup.
  const { place, doubt } = (!isFetching && data) || {};
  const isDue =
    pickup.source === 'device' &&
    pickup.place !== place &&
    (isFocused || !pickup.place);

  useEffect(() => {
    if (isDue) dispatch(deviceLocated({ place, doubt }));
  }, [isDue, place, doubt, dispatch]);
}
