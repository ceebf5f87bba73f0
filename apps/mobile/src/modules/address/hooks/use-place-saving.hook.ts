import {
  newSavedPlaceSchema,
  type NewSavedPlace,
  type PlacedStop,
  type SavedPlace,
} from '@cargo-ride/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { placeSaver } from '../repositories/address-book.repository';

const nameSchema = newSavedPlaceSchema.pick({ name: true });

export interface PlaceSaving {
  control: Control<Pick<NewSavedPlace, 'name'>>;
  isRenamed: boolean;
  isSaving: boolean;
  error: Error | null;
  /** Does nothing until the place has a name. */
  save: (stop: PlacedStop) => void;
}

/** Names a stop and saves it once, however often Save is tapped. */
export function usePlaceSaving(
  onSuccess: () => void,
  saved?: SavedPlace,
): PlaceSaving {
  const [mutationFn] = useState(() => placeSaver(saved?.id));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(nameSchema),
    defaultValues: { name: saved?.name ?? '' },
  });
  const saving = useMutation({ mutationFn });

  return {
    control,
    isRenamed: formState.isDirty,
    isSaving: saving.isPending,
    error: saving.error,
    save: stop =>
      void handleSubmit(({ name }) =>
        saving.mutate({ ...stop, name }, { onSuccess }),
      )(),
  };
}
