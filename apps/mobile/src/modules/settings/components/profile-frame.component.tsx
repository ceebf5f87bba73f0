import { maxLength } from '@cargo-ride/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  ErrorNotice,
  FormField,
  Notice,
  Row,
  Screen,
  Stack,
} from '../../../shared/ui';
import type { ProfileForm } from '../hooks/use-profile-form.hook';

interface ProfileFrameProps {
  form: ProfileForm;
  title: string;
  saveLabel: string;
  onBack: () => void;
  children: ReactNode;
}

/** The profile's form as a whole screen, for setting it up and for editing it. */
export function ProfileFrame({
  form,
  saveLabel,
  children,
  ...header
}: ProfileFrameProps): ReactElement {
  const footer = (
    <>
      <ErrorNotice error={form.error} />
      <Button label={saveLabel} loading={form.isSaving} onPress={form.save} />
    </>
  );
  return (
    <Screen {...header} background="card" footer={footer}>
      <Stack gap={4}>
        <ProfileFields form={form} />
        {children}
      </Stack>
    </Screen>
  );
}

function ProfileFields({ form }: { form: ProfileForm }): ReactElement {
  const { t } = useTranslation();
  const { control, photoUri, photoFailure } = form;
  return (
    <>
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
    </>
  );
}
