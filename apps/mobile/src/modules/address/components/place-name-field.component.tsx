import { maxLength } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../../shared/ui';
import type { PlaceSaving } from '../hooks/use-place-saving.hook';

export function PlaceNameField({
  control,
}: Pick<PlaceSaving, 'control'>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormField
      control={control}
      name="name"
      label={t('address.saved.name')}
      placeholder={t('address.saved.namePlaceholder')}
      invalidText={t('address.saved.nameMissing')}
      maxLength={maxLength.name}
    />
  );
}
