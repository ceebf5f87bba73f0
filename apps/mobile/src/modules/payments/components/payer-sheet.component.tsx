import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openPayerPage } from '../../../core/device/payer-page';
import { Button, ErrorNotice, Sheet, Text } from '../../../shared/ui';
import { payerVisitQuery } from '../repositories/with-payer';

/** Stands over any screen while its payment waits for the payer. */
export function PayerSheet(): ReactElement {
  const { t } = useTranslation();
  const visit = useQuery(payerVisitQuery).data;
  return (
    <Sheet
      open={!!visit}
      onClose={() => visit?.cancel()}
      title={t('payments.payer.title')}
    >
      <Text color="textSecondary">{t('payments.payer.text')}</Text>
      <ErrorNotice error={visit?.failure} />
      <Button
        icon="open-outline"
        label={t('payments.payer.open')}
        onPress={() => visit?.url && openPayerPage(visit.url)}
      />
      <Button
        variant="secondary"
        label={t('payments.payer.check')}
        loading={visit?.isChecking}
        onPress={() => visit?.check()}
      />
    </Sheet>
  );
}
