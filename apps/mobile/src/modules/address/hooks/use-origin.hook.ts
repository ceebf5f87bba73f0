import type { Point, StopRole } from '@cargo-ride/contract';
import { useQuery } from '@tanstack/react-query';
import { useAppSelector } from '../../../store/hooks';
import { deviceQuery } from '../repositories/device.repository';
import { selectDraft } from '../store/draft.slice';
import { useLikelyCity } from './use-likely-city.hook';

interface Origin {
  /** Where the customer or their goods are known to be. Distances are from here. */
  known?: Point;
  /** Where to look first: the same or, failing that, their likely city. */
  assumed?: Point;
}

export function useOrigin(role: StopRole): Origin {
  const { pickup, dropoff } = useAppSelector(selectDraft);
  const device = useQuery(deviceQuery).data?.place;
  const city = useLikelyCity();
  const known =
    role === 'dropoff'
      ? (pickup.chosen?.place ?? device)
      : (device ?? dropoff.chosen?.place);
  return { known, assumed: known ?? city?.centre };
}
