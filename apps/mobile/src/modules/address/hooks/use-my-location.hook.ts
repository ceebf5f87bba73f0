import type { StopRole } from '@cargo-ride/contract';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { showToast } from '../../../shared/ui';
import { deviceQuery } from '../repositories/device.repository';
import { placeChosen } from '../store/draft.slice';
import { useBookingFlow } from './use-booking-flow.hook';

export interface MyLocation {
  isLocating: boolean;
  /** Fills the stop from a fresh fix. */
  pick: () => void;
}

export function useMyLocation(role: StopRole): MyLocation {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const flow = useBookingFlow();
  const { isFetching, refetch } = useQuery(deviceQuery);

  return {
    isLocating: isFetching,
    async pick() {
      const answer = await flow.unlessOvertaken(role, refetch());
      const { place, doubt, failure } = answer?.data ?? {};
      if (failure) showToast(t(`address.location.${failure}`), 'warning');
      if (!place) return;
      dispatch(placeChosen({ role, place, doubt }));
      flow.advance(role);
    },
  };
}
