import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { SheetControl } from '../../../../shared/ui';
import {
  usePlaceSaving,
  type PlaceSaving,
} from '../../hooks/use-place-saving.hook';
import {
  useStopEditor,
  type StopEditor,
} from '../../hooks/use-stop-editor.hook';
import {
  addressBookQuery,
  removeSavedPlace,
} from '../../repositories/address-book.repository';
import { fromMemory } from '../../rules/choice';

interface SavedPlaceViewModel {
  editor: StopEditor;
  saving: PlaceSaving;
  /** A recent place is being saved for the first time. */
  isNew: boolean;
  hasUnsavedChanges: boolean;
  isRemoving: boolean;
  error: Error | null;
  addressSheet: SheetControl;
  changeAddress: () => void;
  save: () => void;
  remove: () => void;
}

export function useSavedPlaceViewModel(id: string): SavedPlaceViewModel {
  const navigation = useNavigation();
  const client = useQueryClient();
  // Read once, from the list that led here: a refresh must not undo an edit.
  const [book] = useState(() => client.getQueryData(addressBookQuery.queryKey));
  const saved = book?.saved.find(entry => entry.id === id);
  const stop = saved ?? book?.recent.find(entry => entry.id === id);

  const editor = useStopEditor(stop && fromMemory(stop));
  const onSuccess = (): void => editor.finish(navigation.goBack);
  const saving = usePlaceSaving(onSuccess, saved);
  const removal = useMutation({
    mutationFn: () => removeSavedPlace(id),
    onSuccess,
  });
  const [isSearching, setIsSearching] = useState(false);

  return {
    editor,
    saving,
    isNew: !saved,
    hasUnsavedChanges:
      (editor.isChanged || saving.isRenamed) && !editor.isFinished,
    isRemoving: removal.isPending,
    error: saving.error ?? removal.error,
    addressSheet: { open: isSearching, onClose: () => setIsSearching(false) },
    changeAddress: () => setIsSearching(true),
    save: editor.submitTo(saving.save),
    remove: removal.mutate,
  };
}
