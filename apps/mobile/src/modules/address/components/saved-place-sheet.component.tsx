import type { PlacedStop, SavedPlace } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
import { errorText } from '../../../shared/i18n';
import { Button, Notice, Sheet, Text } from '../../../shared/ui';
import { usePlaceSaving } from '../hooks/use-place-saving.hook';
import { detailsOf, joinParts, writeWithTown } from '../rules/address-text';
import { PlaceNameField } from './place-name-field.component';

export interface SavedPlaceSheetProps {
  /** Opens the sheet. */
  stop?: PlacedStop;
  /** The place at that door, which saving replaces. */
  saved?: SavedPlace;
  onClose: () => void;
}

/** Names a stop in the middle of a booking. */
export function SavedPlaceSheet({
  stop,
  ...props
}: SavedPlaceSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      open={!!stop}
      onClose={props.onClose}
      title={t(props.saved ? 'address.saved.edit' : 'address.saved.add')}
    >
      {stop && <NamingForm {...props} stop={stop} />}
    </Sheet>
  );
}

function NamingForm({
  stop,
  saved,
  onClose,
}: SavedPlaceSheetProps & { stop: PlacedStop }): ReactElement {
  const { t } = useTranslation();
  const details = detailsOf(stop, useFormat());
  const { control, isSaving, error, save } = usePlaceSaving(onClose, saved);

  return (
    <>
      <Text color="textSecondary">
        {joinParts([writeWithTown(stop.place), details])}
      </Text>
      <PlaceNameField control={control} />
      {error && <Notice tone="danger" text={errorText(error)} />}
      <Button
        label={t('common.save')}
        loading={isSaving}
        onPress={() => save(stop)}
      />
    </>
  );
}
