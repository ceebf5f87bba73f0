import type { DriverState } from '@cargo-ride/contract';
import {
  queryOptions,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { profileQuery } from '../../../core/query/profile.query';
import { queryClient } from '../../../core/query/query-client';
import { showError } from '../../../shared/ui';
import { getDriverState } from '../repositories/driver.repository';

export const driverStateQuery = queryOptions({
  queryKey: ['driver'],
  queryFn: ({ signal }) => getDriverState(signal),
});

export const refreshDriverState = (): Promise<void> =>
  queryClient.invalidateQueries(driverStateQuery);

/** Stays without data for a user who is not a driver. */
export function useDriverState(): UseQueryResult<DriverState> {
  const roles = useQuery(profileQuery).data?.roles ?? [];
  return useQuery({ ...driverStateQuery, enabled: roles.includes('driver') });
}

/** Something the driver does. It counts as done only once the screen shows its result. */
export const useDriverAction = <Input>(
  act: (input: Input) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> =>
  useMutation({
    mutationFn: act,
    onSuccess: refreshDriverState,
    onError(error) {
      showError(error);
      void refreshDriverState();
    },
  });
