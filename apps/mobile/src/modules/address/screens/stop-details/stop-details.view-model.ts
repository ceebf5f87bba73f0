import type { Point, StopRole } from '@cargo-ride/contract';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { Camera } from '../../../../shared/map';
import type { PlaceToSave } from '../../components/saved-place-sheet.component';
import { useBookingFlow } from '../../hooks/use-booking-flow.hook';
import {
  useDetailsForm,
  type DetailsForm,
} from '../../hooks/use-details-form.hook';
import { useOrigin } from '../../hooks/use-origin.hook';
import { usePin, type Pin } from '../../hooks/use-pin.hook';
import { addressBookQuery } from '../../repositories/address-book.repository';
import { isSameAddress } from '../../rules/address-text';
import type { Doubt, DraftStop } from '../../rules/draft';
import { bothCountries } from '../../rules/overview';
import { searchTermsOf } from '../../rules/search-terms';
import { pinConfirmed, selectDraft } from '../../store/draft.slice';

interface StopDetailsViewModel {
  camera: Camera;
  pin: Pin;
  doubt?: Doubt;
  control: DetailsForm['control'];
  /** The middle of a town is no door, and a pin needs its name. */
  isReady: boolean;
  confirm: () => void;
  search: () => void;
  isSaved: boolean;
  startSaving: () => void;
  saving: { entry?: PlaceToSave; onClose: () => void };
}

function openingView(
  { place }: DraftStop,
  origin?: Point,
): typeof bothCountries {
  if (place)
    return { centre: place, zoom: place.precision === 'area' ? 13 : 16.5 };
  return origin ? { centre: origin, zoom: 15 } : bothCountries;
}

export function useStopDetailsViewModel(role: StopRole): StopDetailsViewModel {
  const dispatch = useDispatch();
  const flow = useBookingFlow();
  const stop = useSelector(selectDraft)[role];
  const { near } = searchTermsOf(stop, useOrigin(role).assumed);
  // Read once: a late fix must not move the map under a finger.
  const [camera] = useState(() => openingView(stop, near));
  const pin = usePin(stop, camera.centre);
  const form = useDetailsForm(role, stop);

  const [entry, setEntry] = useState<PlaceToSave>();
  const saved = useQuery(addressBookQuery).data?.saved.find(({ place }) =>
    isSameAddress(place, { ...pin.place, unit: stop.place?.unit }),
  );

  return {
    camera,
    pin,
    doubt: stop.doubt,
    control: form.control,
    isReady: !pin.isNaming && (pin.isMoved || pin.place.precision !== 'area'),
    confirm: form.submitTo(({ unit }) => {
      dispatch(
        pinConfirmed({
          role,
          place: { ...pin.place, unit },
          anchor: pin.anchor,
        }),
      );
      flow.leave(role);
    }),
    search: () => flow.edit(role),
    isSaved: !!saved,
    startSaving: form.submitTo(({ unit, ...details }) =>
      setEntry({
        id: saved?.id,
        name: saved?.name ?? '',
        place: { ...pin.place, unit },
        ...details,
      }),
    ),
    saving: { entry, onClose: () => setEntry(undefined) },
  };
}
