import type { DriverState, Offer } from '@cargo-ride/contract';
import { useIsWithin } from '../../../../shared/hooks/use-countdown.hook';
import { useIsLive } from '../../../../core/realtime/socket';
import type { PendingQuery } from '../../../../shared/ui';
import { useAppSelector } from '../../../../store/hooks';
import { useDriverState } from '../../hooks/use-driver-state.hook';
import { askToTrackAgain } from '../../repositories/position.repository';
import { unlessSuspended } from '../../rules/duty';
import {
  positionSlice,
  type LocationTrouble,
} from '../../store/position.slice';

interface DriverViewModel {
  query: PendingQuery;
  driver?: DriverState;
  /** Gone at its deadline, even if the server cannot say so. */
  offer?: Offer | null;
  isLive: boolean;
  trouble: LocationTrouble | null;
  trackAgain: () => void;
}

export function useDriverViewModel(): DriverViewModel {
  const query = useDriverState();
  const driver = unlessSuspended(query);
  const offerIsOpen = useIsWithin(0, driver?.offer?.expiresAt);
  return {
    query,
    driver,
    offer: offerIsOpen && !driver?.job ? driver?.offer : null,
    isLive: useIsLive(),
    trouble: useAppSelector(positionSlice.selectors.trouble),
    trackAgain: askToTrackAgain,
  };
}
