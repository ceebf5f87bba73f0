import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackScreenProps } from '../../../../navigation/routes';
import { Button, DiscardGuard, IconButton } from '../../../../shared/ui';
import { SavedPlaceSheet } from '../../components/saved-place-sheet.component';
import { StopEditorFrame } from '../../components/stop-editor-frame.component';
import { useStopDetailsViewModel } from './stop-details.view-model';

export function StopDetailsScreen({
  route,
}: StackScreenProps<'StopDetails'>): ReactElement {
  const { t } = useTranslation();
  const { role } = route.params;
  const { editor, saving, ...model } = useStopDetailsViewModel(role);

  return (
    <StopEditorFrame
      editor={editor}
      caption={t(`common.stops.${role}`)}
      onSeeOthers={model.search}
      action={
        <IconButton
          icon={saving.saved ? 'star' : 'star-outline'}
          color="link"
          label={t(saving.saved ? 'address.saved.edit' : 'address.saved.add')}
          disabled={!editor.isReady}
          onPress={model.startSaving}
        />
      }
      footer={
        <Button
          label={t(`address.details.confirm.${role}`)}
          disabled={!editor.isReady}
          onPress={model.confirm}
        />
      }
    >
      <SavedPlaceSheet {...saving} />
      <DiscardGuard when={editor.isChanged && !editor.isFinished} />
    </StopEditorFrame>
  );
}
