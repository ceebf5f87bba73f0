import type { ReactElement } from 'react';
import { errorText } from '../../../shared/i18n';
import { Button, Notice } from '../../../shared/ui';
import type { ProfileForm } from '../hooks/use-profile-form.hook';

interface ProfileSubmitProps {
  form: ProfileForm;
  label: string;
}

export function ProfileSubmit({
  form,
  label,
}: ProfileSubmitProps): ReactElement {
  return (
    <>
      {form.error && <Notice tone="danger" text={errorText(form.error)} />}
      <Button label={label} loading={form.isSaving} onPress={form.save} />
    </>
  );
}
