import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackScreenProps } from '../../../../navigation/routes';
import { DiscardGuard } from '../../../../shared/ui';
import { ProfileFrame } from '../../components/profile-frame.component';
import { useProfileForm } from '../../hooks/use-profile-form.hook';

export function EditProfileScreen({
  navigation,
}: StackScreenProps<'EditProfile'>): ReactElement {
  const { t } = useTranslation();
  const form = useProfileForm();
  return (
    <ProfileFrame
      form={form}
      title={t('settings.profile.edit')}
      saveLabel={t('common.save')}
      onBack={navigation.goBack}
    >
      <DiscardGuard when={form.hasChanges} isSaved={form.isSaved} />
    </ProfileFrame>
  );
}
