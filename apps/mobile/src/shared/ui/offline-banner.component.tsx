import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../core/network';
import { Notice } from './notice.component';

/** Draws nothing while the phone is online. */
export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const online = useIsOnline();
  return (
    !online && (
      <Notice tone="warning" icon="cloud-offline" text={t('common.offline')} />
    )
  );
}
