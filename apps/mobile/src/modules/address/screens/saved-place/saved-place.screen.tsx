import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackScreenProps } from '../../../../navigation/routes';
import { errorText } from '../../../../shared/i18n';
import {
  Button,
  DiscardGuard,
  IconButton,
  Notice,
  Row,
} from '../../../../shared/ui';
import { AddressSheet } from '../../components/address-sheet.component';
import { PlaceNameField } from '../../components/place-name-field.component';
import { StopEditorFrame } from '../../components/stop-editor-frame.component';
import { useSavedPlaceViewModel } from './saved-place.view-model';

export function SavedPlaceScreen({
  route,
}: StackScreenProps<'SavedPlace'>): ReactElement {
  const { t } = useTranslation();
  const { editor, saving, ...model } = useSavedPlaceViewModel(route.params.id);

  return (
    <StopEditorFrame
      editor={editor}
      caption={t(model.isNew ? 'address.saved.add' : 'address.saved.edit')}
      onSeeOthers={model.changeAddress}
      action={
        <IconButton
          icon="search"
          color="link"
          label={t('address.saved.changeAddress')}
          onPress={model.changeAddress}
        />
      }
      footer={
        <>
          {model.error && (
            <Notice tone="danger" text={errorText(model.error)} />
          )}
          <Row gap={5}>
            {!model.isNew && (
              <Button
                variant="dangerLink"
                label={t('common.remove')}
                loading={model.isRemoving}
                onPress={model.remove}
              />
            )}
            <Button
              fill
              label={t('common.save')}
              disabled={!editor.isReady}
              loading={saving.isSaving}
              onPress={model.save}
            />
          </Row>
        </>
      }
    >
      <PlaceNameField control={saving.control} />
      <AddressSheet
        {...model.addressSheet}
        near={editor.place}
        onPick={editor.replaceAddress}
      />
      <DiscardGuard when={model.hasUnsavedChanges} />
    </StopEditorFrame>
  );
}
