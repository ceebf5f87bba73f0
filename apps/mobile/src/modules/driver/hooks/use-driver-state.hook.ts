import type { DriverState } from '@cargo-ride/contract';
import {
  queryOptions,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { profileQuery } from '../../../core/query/profile.query';
import { keptOffline, queryClient } from '../../../core/query/query-client';
import { showError } from '../../../shared/ui';
import { getDriverState } from '../repositories/driver.repository';

export const driverStateQuery = queryOptions({
  ...keptOffline,
  queryKey: ['driver'],
  queryFn: ({ signal }) => getDriverState(signal),
  // The waiting clock runs only as far as the server has heard from this phone.
  refetchInterval: ({ state }) => (state.data?.job?.waiting ? 30_000 : false),
});

export const refreshDriverState = (): Promise<void> =>
  queryClient.invalidateQueries(driverStateQuery);

/** Stays without data for a user who is not a driver, whatever the phone has kept. */
export function useDriverState(): UseQueryResult<DriverState | undefined> {
  const isDriver = !!useQuery(profileQuery).data?.roles.includes('driver');
  return useQuery({
    ...driverStateQuery,
    enabled: isDriver,
    select: state => (isDriver ? state : undefined),
  });
}

export const useHasJob = (): boolean => !!useDriverState().data?.job;

/** Something the driver does. It counts as done only once the screen shows its result. */
export const useDriverAction = <Input>(
  act: (input: Input) => Promise<unknown>,
  tell: (error: Error) => void = showError,
): UseMutationResult<unknown, Error, Input> =>
  useMutation({
    mutationFn: act,
    onSuccess: refreshDriverState,
    onError(error) {
      tell(error);
      void refreshDriverState();
    },
  });
