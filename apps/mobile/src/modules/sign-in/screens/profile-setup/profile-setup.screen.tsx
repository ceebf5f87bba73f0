import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '../../../../core/session/sign-out';
import { Screen, Stack } from '../../../../shared/ui';
import {
  LanguageChoice,
  ProfileFields,
  ProfileSubmit,
  useProfileForm,
} from '../../../settings';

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
      <Stack gap={4}>
        <ProfileFields form={form} />
        <LanguageChoice />
      </Stack>
    </Screen>
  );
}
