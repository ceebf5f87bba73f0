import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openDialer, openLink } from '../../../core/device/links';
import { serviceQuery } from '../../../core/query/service.query';
import { useFormat } from '../../../shared/format';
import { Divider, ListRow } from '../../../shared/ui';

/** Rows for support and the privacy policy, once the operator has set them. */
export function OperatorLinks(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const operator = useQuery(serviceQuery()).data?.operator;
  if (!operator) return null;
  return (
    <>
      <Divider />
      <ListRow
        icon="call-outline"
        title={t('settings.support')}
        subtitle={format.phone(operator.supportPhone)}
        onPress={() => openDialer(operator.supportPhone)}
      />
      <Divider />
      <ListRow
        icon="shield-checkmark-outline"
        title={t('settings.privacy')}
        subtitle={operator.name}
        onPress={() => openLink(operator.privacyUrl)}
      />
    </>
  );
}
