import {
  maxLength,
  newSavedPlaceSchema,
  type NewSavedPlace,
} from '@cargo-ride/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../../shared/i18n';
import { Button, FormField, Notice, Sheet, Text } from '../../../shared/ui';
import {
  addSavedPlace,
  removeSavedPlace,
  replaceSavedPlace,
} from '../repositories/address-book.repository';
import { joinParts, writeAddress } from '../rules/address-text';

/** Without an id, it is not saved yet. */
export type PlaceToSave = NewSavedPlace & { id?: string };

interface SavedPlaceSheetProps {
  entry?: PlaceToSave;
  onClose: () => void;
}

export function SavedPlaceSheet({
  entry,
  onClose,
}: SavedPlaceSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      open={!!entry}
      onClose={onClose}
      title={t(entry?.id ? 'address.saved.edit' : 'address.saved.add')}
    >
      {entry && <SavedPlaceForm entry={entry} onClose={onClose} />}
    </Sheet>
  );
}

const nameSchema = newSavedPlaceSchema.pick({ name: true });

function SavedPlaceForm({
  entry: { id, ...entry },
  onClose,
}: Required<SavedPlaceSheetProps>): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(nameSchema),
    defaultValues: { name: entry.name },
  });
  const saving = useMutation({
    mutationFn: (named: NewSavedPlace) =>
      id ? replaceSavedPlace({ ...named, id }) : addSavedPlace(named),
    onSuccess: onClose,
  });
  const removal = useMutation({
    mutationFn: removeSavedPlace,
    onSuccess: onClose,
  });
  const save = handleSubmit(({ name }) => saving.mutate({ ...entry, name }));
  const error = saving.error ?? removal.error;

  return (
    <>
      <Text color="textSecondary">
        {joinParts([writeAddress(entry.place), entry.place.town, entry.note])}
      </Text>
      <FormField
        control={control}
        name="name"
        label={t('address.saved.name')}
        placeholder={t('address.saved.namePlaceholder')}
        invalidText={t('address.saved.nameMissing')}
        maxLength={maxLength.name}
      />
      {error && <Notice tone="danger" text={errorText(error)} />}
      <Button
        label={t('common.save')}
        loading={saving.isPending}
        onPress={save}
      />
      {id && (
        <Button
          variant="dangerLink"
          label={t('common.remove')}
          loading={removal.isPending}
          onPress={() => removal.mutate(id)}
        />
      )}
    </>
  );
}
