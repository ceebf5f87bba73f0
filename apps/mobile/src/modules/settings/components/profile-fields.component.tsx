import { maxLength } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  FormField,
  Notice,
  Row,
  Stack,
} from '../../../shared/ui';
import type { ProfileForm } from '../hooks/use-profile-form.hook';

export function ProfileFields({ form }: { form: ProfileForm }): ReactElement {
  const { t } = useTranslation();
  const { control, photoUri, photoFailure } = form;
  return (
    <Stack gap={4}>
      <Row gap={4}>
        <Avatar name={t('settings.photo.label')} uri={photoUri} size={80} />
        <Row fill wrap>
          <Button
            variant="link"
            icon="camera-outline"
            label={t(photoUri ? 'settings.photo.change' : 'settings.photo.add')}
            onPress={form.choosePhoto}
          />
          {!!photoUri && (
            <Button
              variant="link"
              icon="trash-outline"
              label={t('settings.photo.remove')}
              onPress={form.removePhoto}
            />
          )}
        </Row>
      </Row>
      {photoFailure && (
        <Notice tone="danger" text={t(`settings.photo.${photoFailure}`)} />
      )}
      <FormField
        control={control}
        name="name"
        label={t('settings.profile.name')}
        invalidText={t('settings.profile.nameMissing')}
        autoComplete="name"
        autoCapitalize="words"
        maxLength={maxLength.name}
        onSubmitEditing={form.save}
      />
      <FormField
        control={control}
        name="company"
        label={t('settings.profile.company')}
        placeholder={t('common.optional')}
        invalidText={t('refusals.invalid_request')}
        autoCapitalize="words"
        maxLength={maxLength.name}
        onSubmitEditing={form.save}
      />
    </Stack>
  );
}
