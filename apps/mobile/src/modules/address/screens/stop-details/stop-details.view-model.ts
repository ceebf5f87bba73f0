import type { PlacedStop, StopRole } from '@cargo-ride/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import type { SavedPlaceSheetProps } from '../../components/saved-place-sheet.component';
import { useBookingFlow } from '../../hooks/use-booking-flow.hook';
import { useOrigin } from '../../hooks/use-origin.hook';
import {
  useStopEditor,
  type StopEditor,
} from '../../hooks/use-stop-editor.hook';
import { addressBookQuery } from '../../repositories/address-book.repository';
import { savedAt } from '../../rules/same-door';
import { searchTermsOf } from '../../rules/search-terms';
import { placeChosen, selectDraft } from '../../store/draft.slice';

interface StopDetailsViewModel {
  editor: StopEditor;
  confirm: () => void;
  search: () => void;
  startSaving: () => void;
  saving: SavedPlaceSheetProps;
}

export function useStopDetailsViewModel(role: StopRole): StopDetailsViewModel {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const flow = useBookingFlow();
  const field = useAppSelector(selectDraft)[role];
  const { near } = searchTermsOf(field, useOrigin(role).assumed);
  const editor = useStopEditor(field.chosen, near);

  const [toSave, setToSave] = useState<PlacedStop>();
  const book = useQuery(addressBookQuery).data;
  const saved =
    book && savedAt(book.saved, { ...editor.place, unit: editor.unit.trim() });

  return {
    editor,
    confirm: editor.submitTo(stop => {
      dispatch(placeChosen({ role, ...stop }));
      editor.finish(() => flow.leave(role));
    }),
    // In place of this screen, which holds the stop as it was when opened.
    search: () =>
      navigation.dispatch(StackActions.popTo('AddressSearch', { field: role })),
    startSaving: editor.submitTo(setToSave),
    saving: { stop: toSave, saved, onClose: () => setToSave(undefined) },
  };
}
