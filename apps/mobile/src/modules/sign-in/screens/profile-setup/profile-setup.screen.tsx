import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '../../../../core/session/sign-out';
import {
  LanguageChoice,
  ProfileFrame,
  useProfileForm,
} from '../../../settings';

export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useProfileForm();
  return (
    <ProfileFrame
      form={form}
      title={t('signIn.setupTitle')}
      saveLabel={t('signIn.finishSetup')}
      onBack={signOut}
    >
      <LanguageChoice />
    </ProfileFrame>
  );
}
