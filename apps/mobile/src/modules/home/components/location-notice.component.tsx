import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocationFailure } from '../../../core/device/location';
import { openSystemSettings } from '../../../core/device/system-settings';
import { Notice } from '../../../shared/ui';

export function LocationNotice({
  failure,
}: {
  failure: LocationFailure;
}): ReactElement {
  const { t } = useTranslation();
  const mend = failure === 'denied' ? openSystemSettings : undefined;
  return (
    <Notice
      tone="warning"
      text={t(`address.location.${failure}`)}
      action={mend && { label: t('home.openSettings'), onPress: mend }}
    />
  );
}
