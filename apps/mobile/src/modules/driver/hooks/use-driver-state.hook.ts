import type { DriverState } from '@cargo-ride/contract';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { profileQuery } from '../../../core/query/profile.query';
import { showError } from '../../../shared/ui';
import {
  driverStateQuery,
  refreshDriverState,
} from '../repositories/driver.repository';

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
