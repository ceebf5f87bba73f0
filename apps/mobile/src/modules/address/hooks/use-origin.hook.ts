import {
  countryOfPhone,
  type Point,
  type StopRole,
} from '@cargo-ride/contract';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { profileQuery } from '../../../core/query/profile.query';
import { serviceQuery } from '../../../core/query/service.query';
import { useAppSelector } from '../../../store/hooks';
import { deviceQuery } from '../repositories/device.repository';
import { selectDraft } from '../store/draft.slice';

interface Origin {
  /** Where the customer or their goods are known to be. Distances are from here. */
  known?: Point;
  /** The centre of a served city, in the country of their number if any is. */
  likelyCity?: Point;
  /** Where to look first: the known point, or else the likely city. */
  assumed?: Point;
}

export function useOrigin(role: StopRole): Origin {
  const { pickup, dropoff } = useAppSelector(selectDraft);
  const device = useQuery(deviceQuery).data?.fix?.place;
  const cities = useQuery(serviceQuery()).data?.cities ?? [];
  const phone = useQuery(profileQuery).data?.phone;
  const home = useMemo(() => phone && countryOfPhone(phone), [phone]);

  const city =
    cities.find(({ country }) => home && country === home) ?? cities[0];
  const known =
    role === 'dropoff'
      ? (pickup.chosen?.place ?? device)
      : (device ?? dropoff.chosen?.place);
  return { known, likelyCity: city?.centre, assumed: known ?? city?.centre };
}
