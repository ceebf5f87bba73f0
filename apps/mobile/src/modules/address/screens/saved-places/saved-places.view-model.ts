import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { showError, type PendingQuery } from '../../../../shared/ui';
import type { PlaceToSave } from '../../components/saved-place-sheet.component';
import {
  addressBookQuery,
  clearRecentPlaces,
} from '../../repositories/address-book.repository';
import { knownOptions, type PlaceOption } from '../../rules/place-options';

interface SavedPlacesViewModel {
  query: PendingQuery;
  lists?: { saved: PlaceOption[]; recent: PlaceOption[] };
  edit: (option: PlaceOption) => void;
  editing: { entry?: PlaceToSave; onClose: () => void };
  clearRecent: () => void;
}

export function useSavedPlacesViewModel(): SavedPlacesViewModel {
  const query = useQuery(addressBookQuery);
  const book = query.data;
  const [entry, setEntry] = useState<PlaceToSave>();
  const clearing = useMutation({
    mutationFn: clearRecentPlaces,
    onError: showError,
  });

  return {
    query,
    lists: book && {
      saved: knownOptions({ ...book, recent: [] }),
      recent: knownOptions({ ...book, saved: [] }),
    },
    edit: ({ key, stop }) =>
      setEntry(
        book?.saved.find(({ id }) => id === key) ?? { ...stop, name: '' },
      ),
    editing: { entry, onClose: () => setEntry(undefined) },
    clearRecent: clearing.mutate,
  };
}
