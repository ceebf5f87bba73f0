import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Stack } from '../../../../shared/ui';
import { LanguageChoice } from '../../../settings/components/language-choice.component';
import { ProfileFields } from '../../../settings/components/profile-fields.component';
import { ProfileSubmit } from '../../../settings/components/profile-submit.component';
import { useProfileForm } from '../../../settings/hooks/use-profile-form.hook';
import { signOut } from '../../../settings/repositories/account.repository';

export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useProfileForm();
  return (
    <Screen
      title={t('signIn.setupTitle')}
      background="card"
      onBack={signOut}
      footer={<ProfileSubmit form={form} label={t('signIn.finishSetup')} />}
    >
      <Stack gap={5}>
        <ProfileFields form={form} />
        <LanguageChoice />
      </Stack>
    </Screen>
  );
}
