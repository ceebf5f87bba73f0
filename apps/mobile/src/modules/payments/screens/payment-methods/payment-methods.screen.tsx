import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  Icon,
  ListCard,
  ListRow,
  QueryPlaceholder,
  Screen,
} from '../../../../shared/ui';
import { AddMethodRows } from '../../components/add-method-rows.component';
import { DebtNotice } from '../../components/debt-notice.component';
import { MethodSheet } from '../../components/method-sheet.component';
import { paymentIcons } from '../../rules/payment-types';
import { usePaymentMethodsViewModel } from './payment-methods.view-model';

export function PaymentMethodsScreen(): ReactElement {
  const { t } = useTranslation();
  const { methods, cashCity, methodTypes, opened, setOpened } =
    usePaymentMethodsViewModel();
  if (!methods.data) {
    return (
      <Screen title={t('payments.title')}>
        <QueryPlaceholder query={methods} />
      </Screen>
    );
  }
  const canAdd = methodTypes.length > 0;
  const hasWayToPay = methods.data.length > 0 || !!cashCity;
  return (
    <Screen title={t('payments.title')}>
      <DebtNotice />
      {!hasWayToPay && (
        <EmptyState
          icon="card-outline"
          title={t('payments.empty.title')}
          text={t(canAdd ? 'payments.empty.add' : 'payments.empty.cashOnly')}
        />
      )}
      {hasWayToPay && (
        <ListCard>
          {methods.data.map(method => (
            <ListRow
              key={method.id}
              icon={paymentIcons[method.type]}
              title={method.label}
              subtitle={method.isDefault ? t('payments.default') : undefined}
              trailing={
                <Icon name="ellipsis-horizontal" color="textSecondary" />
              }
              onPress={() => setOpened(method)}
            />
          ))}
          {!!cashCity && (
            <ListRow
              icon={paymentIcons.cash}
              title={t('payments.types.cash')}
              subtitle={t('payments.cashIn', { city: cashCity })}
            />
          )}
        </ListCard>
      )}
      {canAdd && (
        <ListCard>
          <AddMethodRows allowedTypes={methodTypes} />
        </ListCard>
      )}
      <MethodSheet method={opened} onClose={() => setOpened()} />
    </Screen>
  );
}
