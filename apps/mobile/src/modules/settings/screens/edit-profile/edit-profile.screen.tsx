import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardGuard, Screen } from '../../../../shared/ui';
import { ProfileFields } from '../../components/profile-fields.component';
import { ProfileSubmit } from '../../components/profile-submit.component';
import { useEditProfileViewModel } from './edit-profile.view-model';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { form, goBack } = useEditProfileViewModel();
  return (
    <Screen
      title={t('settings.profile.edit')}
      background="card"
      onBack={goBack}
      footer={<ProfileSubmit form={form} label={t('common.save')} />}
    >
      <ProfileFields form={form} />
      <DiscardGuard when={form.hasUnsavedChanges} />
    </Screen>
  );
}
