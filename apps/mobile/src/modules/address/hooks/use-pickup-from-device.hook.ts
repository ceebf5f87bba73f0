import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { addressBookQuery } from '../repositories/address-book.repository';
import { deviceQuery } from '../repositories/device.repository';
import { stopAtDevice } from '../rules/device-stop';
import { deviceLocated, selectDraft } from '../store/draft.slice';

/** Once the customer has moved on from this screen, a fix only fills an empty pickup. */
export function usePickupFromDevice(): void {
  const dispatch = useAppDispatch();
  const { pickup } = useAppSelector(selectDraft);
  const isFocused = useIsFocused();
  const saved = useQuery(addressBookQuery).data?.saved;
  const { data, isFetching } = useQuery({
    ...deviceQuery,
    // Coming back renews an old fix, but does not ask again for a refused one.
    enabled: ({ state }) => isFocused || !state.data?.place,
  });
  // A fix that is being renewed may be yesterday's, so it is no pickup.
  const { place, doubt } = (!isFetching && data) || {};
  const stop = useMemo(
    () => place && stopAtDevice({ place, doubt }, saved),
    [place, doubt, saved],
  );
  const isDue =
    pickup.followsDevice &&
    pickup.chosen !== stop &&
    (isFocused || !pickup.chosen);

  useEffect(() => {
    if (isDue) dispatch(deviceLocated(stop));
  }, [isDue, stop, dispatch]);
}
