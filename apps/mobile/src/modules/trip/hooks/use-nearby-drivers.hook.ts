import { formatNear, type Point } from '@cargo-ride/contract';
import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import type { VehiclePin } from '../../../shared/map';
import { listNearbyDrivers } from '../repositories/nearby-driver.repository';

const refreshMs = 5_000;

/** Free drivers around a point, refreshed while the screen is on show. */
export function useNearbyDrivers(point?: Point): VehiclePin[] {
  const {
    data = [],
    dataUpdatedAt,
    isError,
    isPaused,
  } = useQuery({
    queryKey: ['nearby-drivers', point && formatNear(point)],
    queryFn: point
      ? ({ signal }) => listNearbyDrivers(point, signal)
      : skipToken,
    enabled: useIsFocused(),
    refetchInterval: refreshMs,
    gcTime: refreshMs,
  });
  // Pins that cannot be refreshed would promise vans that may have left.
  if (isError || isPaused) return [];
  return data.map(driver => ({ ...driver, at: dataUpdatedAt }));
}
