import { countryOfPhone, type ServedCity } from '@cargo-ride/contract';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { profileQuery } from '../../../core/query/profile.query';
import { serviceQuery } from '../../../core/query/service.query';

/** For a customer who cannot be located: a served city, in their number's country if any is. */
export function useLikelyCity(): ServedCity | undefined {
  const cities = useQuery(serviceQuery()).data?.cities ?? [];
  const phone = useQuery(profileQuery).data?.phone;
  const home = useMemo(() => phone && countryOfPhone(phone), [phone]);
  return cities.find(({ country }) => country && country === home) ?? cities[0];
}
