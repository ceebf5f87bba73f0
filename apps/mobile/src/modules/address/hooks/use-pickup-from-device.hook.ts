import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { deviceQuery } from '../repositories/device.repository';
import { deviceLocated, selectDraft } from '../store/draft.slice';

/** Once the customer has moved on from this screen, a fix only fills an empty pickup. */
export function usePickupFromDevice(): void {
  const dispatch = useDispatch();
  const { source, place } = useSelector(selectDraft).pickup;
  const device = useQuery(deviceQuery).data;
  const isFocused = useIsFocused();
  const isDue =
    source === 'device' && place !== device?.place && (isFocused || !place);

  useEffect(() => {
    if (device && isDue) dispatch(deviceLocated(device));
  }, [device, isDue, dispatch]);
}
